import type { WeekText } from "@/src/shared/domain/content";

export const FIRST_TRIMESTER: readonly WeekText[] = [
  {
    week: 4,
    babyHeading: { en: "The very beginning", ro: "Totul pornește de aici" },
    baby: {
      en: "Pregnancy is counted from the first day of her last period, so the clock starts about two weeks before conception. By around week 4, the embryo has settled into the wall of the womb. A yolk sac feeds it for now, and its outer cells are on their way to becoming the placenta.",
      ro: "Sarcina se socotește din prima zi a ultimei menstruații, deci numărătoarea începe cu vreo două săptămâni înainte de concepție. În jurul săptămânii 4, embrionul s-a prins deja de peretele uterului. Deocamdată îl hrănește un săculeț, sacul vitelin, iar din celulele de la exterior se va forma placenta.",
    },
    partner: {
      en: "A missed period is usually the first clue, and she may have no other yet. There is nothing to see: with a first baby, a bump seldom shows before week 12.",
      ro: "De obicei, primul semn e menstruația care întârzie, și poate fi singurul o vreme. Nu se vede încă nimic: la primul copil, burtica apare rareori înainte de săptămâna 12.",
    },
    partnerFeelings: {
      en: "She may be delighted at breakfast and full of doubt by evening, even if this was long hoped for. One does not cancel the other, in her or in you.",
      ro: "Poate fi fericită dimineața și plină de îndoieli seara, chiar și după o lungă așteptare. Bucuria și teama încap împreună, și la ea, și la tine.",
    },
    dadActionHeading: { en: "Ask how the news has landed", ro: "Întreab-o cum a primit vestea" },
    dadAction: {
      en: "Find twenty minutes without phones and ask, “What’s been going through your head?” Let her get to the end before you offer a plan. Then give your own honest answer, even if it is “I don’t know yet.”",
      ro: "Găsește douăzeci de minute fără telefoane și întreab-o: „La ce te tot gândești de când am aflat?” Las-o să termine înainte să propui vreun plan. Apoi răspunde și tu sincer, chiar dacă răspunsul e „încă nu știu”.",
    },
    selfCare: false,
    aroundNow: {
      en: "After a positive test, the next step is contacting her doctor or midwife. They will advise on folic acid, vitamins and any medicines she takes. Alcohol is best avoided completely.",
      ro: "După un test pozitiv, pasul următor e să ia legătura cu medicul. Va primi îndrumări despre acidul folic, vitamine și medicamentele pe care le ia deja. Alcoolul e de evitat cu totul.",
    },
    toastHeading: null,
    toast: null,
    sources: ["CDC-ALC", "FEEL", "MAYO1", "NHS-EARLY", "NHS-WK"],
  },
  {
    week: 5,
    babyHeading: { en: "A heart gets started", ro: "Inima pornește la drum" },
    baby: {
      en: "Some time this week or next, a very simple heart begins to beat. Neither of you will know the moment it happens. Along the embryo’s back, a groove is folding over into the neural tube, which will become the brain at one end and the spinal cord along the rest.",
      ro: "Săptămâna aceasta sau următoarea, o inimă încă foarte simplă începe să bată. Niciunul dintre voi nu va ști clipa. Pe spatele embrionului, un șanț se închide treptat și devine tubul neural: dintr-un capăt se va forma creierul, iar din rest, măduva spinării.",
    },
    partner: {
      en: "Her hormones are climbing fast, whether or not she feels it. Any bleeding or brown watery loss, pain low on one side or pain at the tip of a shoulder means phoning her doctor at once.",
      ro: "Hormonii cresc repede, fie că ea simte ceva, fie că nu. La orice sângerare sau scurgere maronie apoasă, durere jos, într-o parte a burții, sau durere în vârful umărului, sunați imediat medicul.",
    },
    partnerFeelings: {
      en: "It may not feel real to her yet. A line on a test is very little to go on, and seeming unmoved says nothing about how much she cares.",
      ro: "Poate că încă nu-i vine să creadă. Are doar două liniuțe pe un test, iar dacă pare detașată, nu înseamnă că nu-i pasă.",
    },
    dadActionHeading: { en: "Save the number you would ring", ro: "Salvează numărul la care ai suna" },
    dadAction: {
      en: "Find out who she should ring with a worry at this stage, including at night and at weekends. Save the number in your own phone, under a name you could find half asleep. If she ever feels too unwell to look it up, you already have it.",
      ro: "Află unde poate suna dacă o îngrijorează ceva, inclusiv noaptea și în weekend. Salvează numărul și în telefonul tău, cu un nume pe care l-ai găsi și pe jumătate adormit. Dacă vreodată îi e prea rău ca să-l caute, îl ai tu.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["CDC-HEAR", "EMBRYO", "FEEL", "MAMA", "MAYO1", "NHS-WK"],
  },
  {
    week: 6,
    babyHeading: { en: "Buds for arms and legs", ro: "Muguri de mâini și picioare" },
    baby: {
      en: "Small buds have appeared where the arms and legs will be, and two dimples mark the places for the ears. The neural tube, the start of the brain and spinal cord, closes around now. When the heart can first be picked up on a scan, it is beating about 110 times a minute.",
      ro: "Acolo unde vor fi mâinile și picioarele au apărut niște muguri, iar două gropițe arată locul urechilor. Tubul neural, din care se formează creierul și măduva, se închide cam acum. Când poate fi surprinsă prima dată la ecograf, inima bate de aproximativ 110 ori pe minut.",
    },
    partner: {
      en: "Nausea often starts about now and, despite the name “morning sickness”, it keeps no hours. She may also be far more tired than her day seems to explain.",
      ro: "Grețurile încep adesea în perioada aceasta și, deși li se spune „matinale”, nu țin cont de oră. O poate doborî și oboseala, chiar după o zi ușoară.",
    },
    partnerFeelings: {
      en: "Fear of miscarriage is common, and often unspoken. You cannot promise her it won’t happen, but you can listen. If she asks: a stressful day, exercise and sex do not cause it.",
      ro: "Teama de a pierde sarcina e frecventă și rămâne adesea nespusă. Nu-i poți promite nimic, dar o poți asculta. Dacă te întreabă: o zi stresantă, mișcarea sau sexul nu duc la pierderea sarcinii.",
    },
    dadActionHeading: { en: "Take over the cooking", ro: "Treci tu la aragaz" },
    dadAction: {
      en: "Ask which foods she can face and which smells she can’t, then make dinner from that list, with the window open. Expect the list to change by Thursday. If she leaves what she asked for an hour ago, clear the plate without comment.",
      ro: "Întreab-o ce poate mânca și ce mirosuri nu suportă, apoi gătește cina după lista ei, cu geamul deschis. Până joi, lista se poate schimba. Dacă nu se atinge de ce a cerut acum o oră, strânge farfuria fără comentarii.",
    },
    selfCare: false,
    aroundNow: {
      en: "Some clinics do an early scan between weeks 6 and 10; others wait until later. Her own doctor or midwife will say whether she needs one.",
      ro: "Unele clinici fac o primă ecografie între săptămânile 6 și 10, altele așteaptă mai mult. Medicul ei îi va spune dacă și când e nevoie.",
    },
    toastHeading: null,
    toast: null,
    sources: ["ARC", "FEEL", "LOSS-MYTH", "MAYO1", "NHS-SICK", "NHS-WK"],
  },
  {
    week: 7,
    babyHeading: { en: "The brain races ahead", ro: "Creierul o ia înainte" },
    baby: {
      en: "The brain is growing faster than the rest of the body, which gives the embryo a high, rounded forehead. Eyelids are just beginning. At the ends of the limb buds you could now make out where the hands and feet will be, and deep inside, the lungs have made a start.",
      ro: "Creierul crește mai repede decât restul corpului, așa că embrionul are o frunte înaltă și bombată. Pleoapele abia se conturează. La capătul mugurilor se deosebesc deja viitoarele palme și tălpi, iar înăuntru au început să se formeze plămânii.",
    },
    partner: {
      en: "Up to nine in ten women have some nausea, and a few become seriously ill. If she is vomiting and can’t keep fluids down, has very dark urine or hardly any, or feels faint, phone her doctor or midwife now.",
      ro: "Până la nouă din zece femei au grețuri, iar la unele ajung să fie grave. Dacă varsă până și lichidele, are urina foarte închisă la culoare, abia urinează sau îi vine să leșine, sunați imediat medicul.",
    },
    partnerFeelings: {
      en: "Her mood may turn quickly, and tears can surprise her as much as you. Whatever set them off is still real, so ask about that before mentioning hormones.",
      ro: "Starea i se poate schimba repede, iar lacrimile o pot surprinde și pe ea. Motivul lor e totuși real, așa că întreabă ce s-a întâmplat, fără să dai vina pe hormoni.",
    },
    dadActionHeading: { en: "Book your own check-up", ro: "Programează-te și tu la un control" },
    dadAction: {
      en: "She has months of appointments ahead, and it is easy to forget that you have a body too. Ring your doctor and book the visit you have been putting off: the knee, the blood pressure, the bad sleep. Free mornings are easier to find now than they will be.",
      ro: "Pe ea o așteaptă luni de controale și e ușor să uiți de sănătatea ta. Sună la medicul de familie pentru ce tot amâni: genunchiul, tensiunea, somnul prost. O dimineață liberă se găsește mai ușor acum decât după naștere.",
    },
    selfCare: true,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["EMBRYO", "FEEL2", "NHS-HG", "NHS-VOMIT", "NHS-WK"],
  },
  {
    week: 8,
    babyHeading: { en: "Every essential organ has begun", ro: "Organele esențiale prind contur" },
    baby: {
      en: "All the essential organs have now started to form, though each has a long way to go. The arms are lengthening ahead of the legs, and the head is beginning to lift from its tight curl. A scan might even catch the first movements, about two months before she could feel any.",
      ro: "Toate organele esențiale au început să se formeze, deși fiecare mai are cale lungă. Brațele se lungesc înaintea picioarelor, iar capul începe să se ridice din piept. La ecografie s-ar putea zări chiar primele mișcări, cu cel puțin două luni înainte ca ea să le simtă.",
    },
    partner: {
      en: "She may be queasy all day, then up at night for the toilet, so even a long sleep comes in pieces. None of it shows, and at work she may be hiding it.",
      ro: "Poate îi e greață toată ziua, iar noaptea o trezesc drumurile la baie, așa că doarme pe bucăți. Din afară nu se vede nimic, iar la serviciu poate se preface că e bine.",
    },
    partnerFeelings: {
      en: "Feeling ill day after day can wear anyone’s mood down. She can want this baby and hate this part, and it may help to say so without being cheered up.",
      ro: "Când ți-e rău zi de zi, îți scade și moralul. Poate să-și dorească acest copil și totuși să nu suporte perioada asta. Las-o să se plângă, fără să încerci s-o înveselești.",
    },
    dadActionHeading: { en: "Gather your family’s medical history", ro: "Află istoricul medical al familiei tale" },
    dadAction: {
      en: "Her clinic may ask about your side too, and she can’t answer for you. Ask the relative who remembers everything about inherited conditions, or anything a baby in the family was born with. You needn’t say why. Send her the answers in one message.",
      ro: "Medicul poate întreba și despre familia ta, iar ea nu are de unde să știe. Întreabă ruda care ține minte tot dacă au existat boli ereditare sau copii născuți cu probleme de sănătate. Nu trebuie să spui de ce. Trimite-i partenerei răspunsurile într-un mesaj.",
    },
    selfCare: false,
    aroundNow: {
      en: "The first full appointment often falls in weeks 8 to 10 and can take an hour, with questions and blood and urine tests. Her clinic sets the date; ask her whether she would like you there.",
      ro: "Prima consultație amănunțită are loc adesea în săptămânile 8-10, cu multe întrebări și analize de sânge și urină. Data o stabilește medicul ei. Întreab-o dacă vrea să mergeți împreună.",
    },
    toastHeading: null,
    toast: null,
    sources: ["EMBRYO", "FEEL-UK", "HSE-MOVE", "NHS-PLAN", "NHS-WK", "RO-CNAS", "US-MSD"],
  },
  {
    week: 9,
    babyHeading: { en: "The fastest heartbeat", ro: "Inima bate cel mai repede" },
    baby: {
      en: "The heart reaches its top speed around now, about 170 beats a minute, or nearly three every second. It will be slower by the birth. A face is coming together, with eyelids, a mouth and a tongue. Grooves on each hand show where the fingers will part, and toes are appearing.",
      ro: "Inima ajunge acum la viteza ei maximă: în jur de 170 de bătăi pe minut, aproape trei pe secundă. Până la naștere se va mai domoli. Chipul capătă pleoape, gură și limbă. Pe mâini, niște șanțuri fine arată unde se vor despărți degetele, iar cele de la picioare abia apar.",
    },
    partner: {
      en: "Her breasts may be larger and her waistband tighter, well before there is a bump. She may still feel sick much of the time, with no idea when it will stop.",
      ro: "Sânii i se pot mări, iar pantalonii o pot strânge în talie cu mult înainte să aibă burtică. E posibil să-i fie în continuare rău, fără să știe cât o să mai dureze.",
    },
    partnerFeelings: {
      en: "With tests coming up, she may be worrying about the baby’s health, perhaps with a search page open at midnight. Ask what she has read, so she isn’t alone with it.",
      ro: "Se apropie analizele și poate își face griji pentru sănătatea copilului, căutând răspunsuri pe telefon la miezul nopții. Întreab-o ce a citit, ca să nu rămână singură cu gândurile.",
    },
    dadActionHeading: { en: "Make home and car smoke-free", ro: "Scoate fumul din casă și din mașină" },
    dadAction: {
      en: "Second-hand smoke affects the baby too, so set the rule this week: nobody smokes indoors or in the car. Be the one who tells friends and relatives. If the smoker is you, the rule is a good start, and your doctor can help you stop.",
      ro: "Fumul altora îl afectează și pe copil, așa că pune regula de săptămâna aceasta: nu se fumează în casă și în mașină. Spune-le tu rudelor și prietenilor. Dacă fumătorul ești tu, regula e un început bun, iar medicul te poate ajuta să te lași.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["FEEL2", "MAYO1", "NHS-WK", "SMOKE", "SMOKE2"],
  },
  {
    week: 10,
    babyHeading: { en: "From embryo to fetus", ro: "Embrionul devine făt" },
    baby: {
      en: "About now, doctors stop saying “embryo” and start saying “fetus”, the word you will see in her notes until the birth. The elbows can bend, and on a scan the movements look like sudden little jerks. The head still dominates; the rest of the body will catch up over the coming months.",
      ro: "Cam de acum, medicii nu mai spun „embrion”, ci „făt”, cuvântul pe care îl vei vedea în acte până la naștere. Coatele se pot îndoi, iar la ecografie mișcările arată ca niște mici tresăriri. Capul iese încă în evidență; restul corpului îl va ajunge din urmă în lunile următoare.",
    },
    partner: {
      en: "The hormone progesterone relaxes her gut, which can bring bloating, wind and heartburn. Clothes that fitted in the morning may feel tight by the evening.",
      ro: "Progesteronul relaxează mușchii tubului digestiv, de unde balonarea, gazele și arsurile la stomac. Hainele care îi veneau bine dimineața o pot strânge până seara.",
    },
    partnerFeelings: {
      en: "Her interest in sex may rise, fall or disappear, and it can change from week to week. It is no verdict on you. Ask what kind of closeness she would like.",
      ro: "Cheful de sex poate crește, scădea sau dispărea, și se poate schimba de la o săptămână la alta. N-o lua personal. Întreab-o ce fel de apropiere i-ar face bine.",
    },
    dadActionHeading: { en: "Clear your diary for the scan", ro: "Eliberează-ți programul pentru ecografie" },
    dadAction: {
      en: "If she would like you at the next scan, get the date from her and book half a day off. Clinics run late, and whatever you hear, you will both want some time afterwards. “A medical appointment” is all you need to say at work for now.",
      ro: "Dacă vrea să fii cu ea la următoarea ecografie, află data și ia-ți liber o jumătate de zi. Programările mai întârzie și, orice ați afla, vă va prinde bine puțin timp împreună după aceea. La serviciu ajunge să spui că mergi la medic.",
    },
    selfCare: false,
    aroundNow: {
      en: "The dating scan usually falls between weeks 10 and 14. A blood test called NIPT is possible from now; it estimates a chance and is not a diagnosis. Her clinic will explain what it offers.",
      ro: "Ecografia care datează sarcina se face de obicei între săptămânile 10 și 14. De acum e posibil și testul de sânge NIPT, care estimează un risc, fără să pună un diagnostic. Medicul ei îi va explica opțiunile.",
    },
    toastHeading: null,
    toast: null,
    sources: ["ARC", "FEEL", "MAYO1", "MAYO2", "NHS-PLAN", "NHS-WK"],
  },
  {
    week: 11,
    babyHeading: { en: "Kicks nobody can feel", ro: "Dă din picioare, pe ascuns" },
    baby: {
      en: "The baby is growing quickly and already kicking, far too faintly for her to notice. Buds for the first teeth are forming inside the gums. The eyelids have closed and will stay that way until around the start of the third trimester. The genitals are developing too, though they won’t be clear for some weeks.",
      ro: "Bebelușul crește repede și dă deja din picioare, mult prea ușor ca ea să simtă. În gingii se formează mugurii dinților de lapte. Pleoapele s-au închis și vor rămâne așa până spre începutul ultimului trimestru. Se dezvoltă și organele genitale, dar se vor distinge abia peste câteva săptămâni.",
    },
    partner: {
      en: "She may feel pulling or aching around her belly as things stretch. Neither of you has to judge what is ordinary: strong or lasting pain, or any bleeding, means phoning her doctor or midwife now.",
      ro: "Poate simți că o trage sau o doare burta, pe măsură ce țesuturile se întind. Nu trebuie să hotărâți voi ce e normal: la o durere puternică sau care nu trece și la orice sângerare, sunați imediat medicul.",
    },
    partnerFeelings: {
      en: "Waiting for a scan can make the days long. She may want to talk through every possibility, or about anything else at all. Ask which it is today.",
      ro: "Zilele dinaintea ecografiei pot trece greu. Poate vrea să discutați toate variantele sau, dimpotrivă, să vorbiți despre orice altceva. Întreab-o cum e azi.",
    },
    dadActionHeading: { en: "Agree who hears, and when", ro: "Hotărâți cui îi spuneți și când" },
    dadAction: {
      en: "Make one short list together: who hears first, who can wait, and whether anything goes online. There is no correct week for this. A useful test is whom you would want beside you if the news turned hard. Where you differ, go at the slower person’s pace.",
      ro: "Faceți împreună o listă scurtă: cine află primul, cine mai așteaptă și dacă postați ceva. Nu există o săptămână „corectă”. Gândiți-vă pe cine ați vrea aproape și dacă veștile ar fi proaste. Unde nu cădeți de acord, mergeți în ritmul celui mai precaut.",
    },
    selfCare: false,
    aroundNow: {
      en: "In weeks 11 to 14 her clinic may offer a scan and blood test that together estimate the chance of Down’s syndrome and two other conditions. It is not a diagnosis, and she can decline.",
      ro: "În săptămânile 11-13, medicul îi poate propune morfologia de prim trimestru și dublul test. Împreună estimează riscul de sindrom Down și de alte două afecțiuni. Nu pun un diagnostic, iar ea alege dacă le face.",
    },
    toastHeading: null,
    toast: null,
    sources: ["CDC-HEAR", "EMBRYO", "MAYO1", "NHS-WK", "RO-DIGI", "TOMMYS-TEST"],
  },
  {
    week: 12,
    babyHeading: { en: "Someone you can recognise", ro: "Un omuleț pe ecran" },
    baby: {
      en: "On a scan around now you may see a profile, arms and legs, and the quick flicker of the heart. For many fathers it is the first time any of this feels real. The skeleton is starting to harden into bone, the muscles and organs have grown, and fingernails are forming.",
      ro: "La o ecografie făcută acum se pot vedea profilul, mâinile, picioarele și pâlpâitul rapid al inimii. Pentru mulți tați, abia atunci totul devine real. Scheletul începe să se întărească, mușchii și organele au crescut, iar la degetele mâinilor se formează unghiile.",
    },
    partner: {
      en: "Sickness may begin to ease and her appetite may come back. It does not stop to order at week 12, though: for many women it takes until weeks 16 to 20.",
      ro: "Grețurile pot începe să cedeze, iar pofta de mâncare să revină. Nu se opresc însă la comandă în săptămâna 12: la multe femei țin până în săptămânile 16-20.",
    },
    partnerFeelings: {
      en: "She may feel relief, or find that the worry has not shifted, especially after an earlier loss. The risk of miscarriage is lower from here, though not gone. Let her celebrate at her own pace.",
      ro: "Poate răsuflă ușurată sau poate grija rămâne, mai ales dacă a mai pierdut o sarcină. De acum riscul e mai mic, dar nu dispare. Las-o să se bucure în ritmul ei.",
    },
    dadActionHeading: { en: "Tell one friend how you really are", ro: "Spune-i unui prieten cum îți e" },
    dadAction: {
      en: "Most questions in the coming months will be about her. Choose one person you trust, check she is happy for them to know, and tell them how it is for you: the good part and the part that keeps you awake. It is often easier to say on a walk.",
      ro: "În lunile următoare, lumea te va întreba mai ales de ea. Alege un prieten de încredere și, dacă ea e de acord să afle și el vestea, spune-i cum îți e ție: ce te bucură și ce te ține treaz. La o plimbare se vorbește mai ușor.",
    },
    selfCare: true,
    aroundNow: {
      en: "If the dating scan is this week, the due date may move. Go by the date her clinic gives you, and update it in the app if it differs.",
      ro: "Dacă ecografia e săptămâna aceasta, data probabilă a nașterii se poate schimba. Ia-te după data stabilită de medicul ei și, dacă diferă, modific-o și în aplicație.",
    },
    toastHeading: { en: "To twelve weeks", ro: "Pentru primele douăsprezece săptămâni" },
    toast: {
      en: "To you, for twelve weeks of hard work that hardly anyone could see. I saw some of it, and I’m grateful for all of it. And to the small someone who has already changed every plan we had.",
      ro: "Pentru tine și pentru cele douăsprezece săptămâni de efort pe care aproape nimeni nu l-a văzut. Eu am văzut o parte și îți mulțumesc pentru tot. Și pentru omulețul care ne-a schimbat deja toate planurile.",
    },
    sources: ["ACOG700", "LOSS", "MAYO1", "NHS-SICK", "NHS-WK"],
  },
  {
    week: 13,
    babyHeading: { en: "Learning to swallow", ro: "Învață să înghită" },
    baby: {
      en: "The baby now swallows some of the surrounding amniotic fluid and passes it out again as urine. The skull and the long bones of the arms and legs are hardening, under skin still thin enough to see through. Ovaries or testes have formed, and the movements are becoming a little less random.",
      ro: "Bebelușul înghite acum puțin din lichidul amniotic din jurul lui și îl elimină apoi ca urină. Craniul și oasele lungi se întăresc, sub o piele încă atât de subțire, încât se vede prin ea. Ovarele sau testiculele s-au format, iar mișcările sunt ceva mai puțin întâmplătoare.",
    },
    partner: {
      en: "A small bump may be starting to show. The pressure on her bladder often eases about now, which can mean fewer trips to the toilet and longer stretches of sleep.",
      ro: "E posibil să se vadă un început de burtică. Presiunea pe vezică scade adesea în perioada aceasta, deci pot urma mai puține drumuri la baie și un somn mai legat.",
    },
    partnerFeelings: {
      en: "Many women start to feel more like themselves at the end of the first trimester. If she doesn’t, hearing that she should by now can make a long stretch feel lonelier.",
      ro: "Multe femei încep să-și revină la sfârșitul primului trimestru. Dacă ea încă nu se simte mai bine, un „trebuia să-ți treacă până acum” o poate face să se simtă și mai singură.",
    },
    dadActionHeading: { en: "Take one household job for good", ro: "Preia de tot o treabă din casă" },
    dadAction: {
      en: "Pick something that usually falls to her, such as the laundry or the food shop, and make it yours from now on. That includes noticing when it needs doing and what is running out. You will know it has worked when she no longer thinks about it.",
      ro: "Alege ceva ce face de obicei ea, de pildă rufele sau cumpărăturile, și ocupă-te tu de acum înainte. Asta înseamnă și să observi singur când e nevoie și ce s-a terminat. Ai reușit când ea nu se mai gândește deloc la treaba aceea.",
    },
    selfCare: false,
    aroundNow: {
      en: "The neck-fluid measurement used in screening can only be taken until the very start of week 14. If she wants it and has no date yet, her clinic needs a call this week.",
      ro: "Translucența nucală se poate măsura doar până la începutul săptămânii 14. Dacă își dorește acest screening și nu are încă programare, e momentul să-și sune medicul.",
    },
    toastHeading: null,
    toast: null,
    sources: ["MAYO2", "NHS-SCOT", "NHS-WK", "TOMMYS-TEST"],
  },
];
