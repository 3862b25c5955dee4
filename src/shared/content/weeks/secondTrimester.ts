import type { WeekText } from "@/src/shared/domain/content";

export const SECOND_TRIMESTER: readonly WeekText[] = [
  {
    week: 14,
    babyHeading: { en: "A neck and a rounder head", ro: "Se conturează gâtul" },
    baby: {
      en: "The second trimester opens with a change of outline. There is a proper neck now, and the head is rounder and more in proportion with the body. Inside, the spleen has started making red blood cells. Over the next few weeks the baby’s sex becomes easier to tell, should you want to know.",
      ro: "Al doilea trimestru începe cu o siluetă nouă. Gâtul se vede bine, iar capul e mai rotund și mai proporționat cu restul corpului. Înăuntru, splina a început să producă globule roșii. În săptămânile următoare se va putea distinge tot mai ușor dacă e fată sau băiat, în caz că vreți să aflați.",
    },
    partner: {
      en: "Her energy may be coming back, sometimes a good afternoon at a time. Whatever relatives say about eating for two, she needs no extra food yet, nor anyone watching her plate.",
      ro: "Energia poate începe să-i revină, la început doar câte o după-amiază. Oricât i-ar spune rudele să mănânce pentru doi, încă nu are nevoie de porții în plus și nici de cineva care să i se uite în farfurie.",
    },
    partnerFeelings: {
      en: "Mood often lifts in these middle months. She may be keen to see people again, and to have a conversation in which nobody mentions the pregnancy.",
      ro: "În lunile de mijloc, dispoziția e adesea mai bună. Poate are din nou chef de oameni și de o conversație în care nimeni să nu pomenească de sarcină.",
    },
    dadActionHeading: { en: "Take her out, and arrange it all", ro: "Scoate-o în oraș și organizează tu totul" },
    dadAction: {
      en: "Think of something you both loved before the test and have not done since: a film, a favourite table, a morning by the water. Ask only what time of day she feels best, then arrange the rest. Choose something you can cancel without a fuss.",
      ro: "Gândește-te la ceva ce vă plăcea înainte de sarcină și n-ați mai făcut de atunci: un film, restaurantul vostru, o dimineață în parc. Întreab-o doar la ce oră se simte cel mai bine și ocupă-te de restul. Alege ceva ce se poate anula ușor.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["DIET", "FEEL2", "MAYO2", "NHS-WK"],
  },
  {
    week: 15,
    babyHeading: { en: "A coat of fine down", ro: "Un puf fin pe piele" },
    baby: {
      en: "A soft, fine hair called lanugo is spreading over the baby’s body; most of it will be gone by the birth. Eyebrows and lashes are starting. On the scalp, the pattern in which the hair will grow is being laid down, so a crown you may one day struggle to comb is taking shape now.",
      ro: "Corpul bebelușului se acoperă cu un puf moale, numit lanugo, care va dispărea aproape de tot până la naștere. Încep să apară sprâncenele și genele. Pe cap se stabilește direcția în care va crește părul, deci vârtejul cu care poate te vei lupta cândva la pieptănat se desenează acum.",
    },
    partner: {
      en: "This is often a comfortable stretch. She may be between wardrobes, with her own clothes too tight and maternity ones too loose, and her balance will slowly shift as the bump grows.",
      ro: "E adesea o perioadă în care se simte bine. Hainele vechi o pot strânge, cele de gravidă îi pot fi încă largi, iar echilibrul i se va schimba treptat, odată cu burtica.",
    },
    partnerFeelings: {
      en: "She may love her changing shape, dislike it, or both in one day. Other people are starting to comment on it. A compliment that has nothing to do with size may be welcome.",
      ro: "Poate îi place cum i se schimbă corpul, poate nu, poate amândouă în aceeași zi. Lumea începe să comenteze. Un compliment fără legătură cu burtica i-ar putea prinde bine.",
    },
    dadActionHeading: { en: "Look up the leave you can take", ro: "Află la ce concediu ai dreptul" },
    dadAction: {
      en: "Give half an hour to the official rules where you live and your employer’s own policy. Come away with three answers: how many days, on what pay, and by when you must ask. If you work for yourself, work out how many days you can afford.",
      ro: "Citește o jumătate de oră regulile oficiale din țara în care lucrezi și pe cele de la serviciu. Caută trei răspunsuri: câte zile primești, cum sunt plătite și până când le ceri. Dacă lucrezi pe cont propriu, socotește câte zile îți permiți.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["FEEL-UK", "MAYO2", "NHS-WK"],
  },
  {
    week: 16,
    babyHeading: { en: "Trying out expressions", ro: "Primele grimase" },
    baby: {
      en: "The baby can pull faces now, though they are random and tell you nothing about mood. The head is held more upright, the ears have nearly reached their final places, and the eyes move slowly behind closed lids. Arms and legs are beginning to work together a little more smoothly.",
      ro: "Bebelușul se strâmbă deja, dar la întâmplare, fără ca asta să spună ceva despre starea lui. Ține capul mai drept, urechile aproape au ajuns la locul lor, iar ochii se mișcă încet sub pleoapele închise. Mâinile și picioarele încep să se coordoneze mai bine.",
    },
    partner: {
      en: "Sickness usually settles between now and week 20, though not for everyone. She could feel the first movements at any point from here to week 24, so there may be a wait.",
      ro: "Grețurile trec de obicei până în săptămâna 20, deși nu la toate femeile. Primele mișcări le poate simți oricând de acum până în săptămâna 24, așa că s-ar putea să mai aveți de așteptat.",
    },
    partnerFeelings: {
      en: "Daydreams may have started about who this child will be: whose laugh, whose temper. Ask what she pictures. It could be quite different from what you see.",
      ro: "Poate a început să viseze la cum va fi copilul: al cui râs, a cui încăpățânare. Întreab-o cum și-l închipuie. S-ar putea să nu semene deloc cu ce-ți imaginezi tu.",
    },
    dadActionHeading: { en: "Start exercise you can keep up", ro: "Fă-ți un obicei din mișcare" },
    dadAction: {
      en: "Choose something that takes half an hour and starts at your front door: a run, a bike ride, a brisk walk. Do it once this week and put it in the diary on repeat. A short habit has a better chance of surviving a newborn than an ambitious one.",
      ro: "Alege ceva care durează o jumătate de oră și începe din fața casei: alergare, bicicletă, mers alert. Ieși o dată săptămâna aceasta și păstrează ora în calendar. Un obicei mic are mai multe șanse să reziste după naștere decât un plan ambițios.",
    },
    selfCare: true,
    aroundNow: {
      en: "There is often a check-up about now, with blood pressure, a urine test and any screening results. Her midwife or doctor can also say which vaccines are offered, and when.",
      ro: "În perioada aceasta are loc adesea un control, la care se verifică tensiunea și urina și se discută rezultatele screeningului. Medicul ei îi poate spune și ce vaccinuri se recomandă și când.",
    },
    toastHeading: null,
    toast: null,
    sources: ["FEEL2", "HSE-MOVE", "MAYO2", "NHS-PLAN", "NHS-SICK", "NHS-VAX", "NHS-WK"],
  },
  {
    week: 17,
    babyHeading: { en: "Down to the toenails", ro: "Până în vârful degetelor" },
    baby: {
      en: "This is a week of small details. Toenails are starting, and the fingernails, which had a head start, keep growing. Over the coming weeks the fingertips will gain the ridges that make fingerprints, in a pattern that belongs to nobody else: not to her, not to you, not to anyone before.",
      ro: "E săptămâna detaliilor mărunte. Apar unghiile de la picioare, iar cele de la mâini, care au pornit mai devreme, cresc în continuare. În săptămânile următoare, pe buricele degetelor se vor desena amprentele, într-un model pe care nu-l mai are nimeni: nici ea, nici tu, nici altcineva înaintea voastră.",
    },
    partner: {
      en: "She may notice a faint flutter and wonder whether it was the baby or lunch. Women who have been pregnant before tend to recognise it sooner; many others feel nothing yet.",
      ro: "Poate simte o fâlfâire ușoară și se întreabă dacă a fost bebelușul sau prânzul. Femeile care au mai fost însărcinate o recunosc de obicei mai devreme; multe altele încă nu simt nimic.",
    },
    partnerFeelings: {
      en: "Her thoughts may be turning to prams and very small clothes. Browsing can be a way of getting used to the idea, so when she shows you something, have an opinion.",
      ro: "Poate a început să se uite la cărucioare și hăinuțe. E și un fel de a se obișnui cu gândul, așa că, atunci când îți arată ceva, spune-i mai mult decât „cum vrei tu”.",
    },
    dadActionHeading: { en: "Put the money on one page", ro: "Pune bugetul pe o singură pagină" },
    dadAction: {
      en: "Draft one page for the first six months after the birth: what comes in during leave, what goes out anyway, and what you need to buy or can borrow. Rough figures will do. Bring it to her as a draft to change together.",
      ro: "Schițează pe o foaie primele șase luni de după naștere: ce bani intră în timpul concediului, ce cheltuieli rămân și ce trebuie cumpărat sau se poate împrumuta. Ajung cifre aproximative. Apoi arată-i ciorna și corectați-o împreună.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["FEEL", "MAYO2", "NHS-WK", "RCOG-MOVE"],
  },
  {
    week: 18,
    babyHeading: { en: "Hearing begins", ro: "Începe să audă" },
    baby: {
      en: "Hearing starts to develop around now. It is early days, and responding to a familiar voice is still some weeks off, but the equipment is going in. The baby is also practising sucking and swallowing, the two reflexes that feeding will depend on, and doing a great deal of wriggling in between.",
      ro: "Cam acum începe să se dezvolte auzul. Mai sunt câteva săptămâni până să poată reacționa la o voce cunoscută, dar primul pas e făcut. Bebelușul exersează și suptul, și înghițitul, cele două reflexe de care va avea nevoie ca să mănânce, iar între timp se foiește de zor.",
    },
    partner: {
      en: "Her blood pressure tends to be lower now, and standing up may leave her light-headed. Don’t put it down to that yourselves: dizziness or fainting means phoning her doctor or midwife straight away.",
      ro: "Tensiunea tinde să fie mai mică acum și o poate lua cu amețeală când se ridică. Nu presupuneți însă că asta e cauza: la amețeli sau leșin, sunați imediat medicul.",
    },
    partnerFeelings: {
      en: "Many women first feel movement in the next couple of weeks, often later with a first baby. She may be thrilled, or tired of being asked. Let her bring you the news.",
      ro: "Multe femei simt primele mișcări în următoarele două săptămâni, la primul copil adesea mai târziu. Poate e încântată sau poate s-a săturat să fie întrebată. Așteaptă să-ți dea ea vestea.",
    },
    dadActionHeading: { en: "Say something to the bump", ro: "Vorbește-i bebelușului" },
    dadAction: {
      en: "If she is happy with it, spend two minutes one evening talking to the baby. Describe your day or read out whatever you are reading; the football results will do. You may feel foolish for the first thirty seconds. This is as much for you as for the listener.",
      ro: "Dacă ea e de acord, vorbește-i într-o seară două minute bebelușului. Povestește-i cum ți-a fost ziua sau citește-i ce ai la îndemână; merg și știrile din sport. La început poate te simți caraghios. O faci pentru tine la fel de mult ca pentru el.",
    },
    selfCare: false,
    aroundNow: {
      en: "The detailed mid-pregnancy scan is offered from about now: at 18 to 21 weeks in some countries, 20 to 24 in others. Her clinic will give her the date.",
      ro: "Se apropie morfologia de trimestrul II: în unele țări se face la 18-21 de săptămâni, în altele la 20-24. Medicul ei îi va spune când să se programeze.",
    },
    toastHeading: null,
    toast: null,
    sources: ["CDC-HEAR", "FEEL2", "MAYO2", "NHS-WK", "RO-MORF2", "TOMMYS-MOVE", "UK-SCAN", "US-SCAN"],
  },
  {
    week: 19,
    babyHeading: { en: "A protective coating", ro: "Un strat care apără pielea" },
    baby: {
      en: "A creamy coating called vernix is forming, to protect skin that spends all day and night in fluid. Meanwhile the jaw is planning a long way ahead: behind the buds of the milk teeth, the adult teeth are starting too. You won’t see those until your child is at school.",
      ro: "Pe pielea bebelușului se formează vernixul, un strat cremos care o apără cât stă zi și noapte în lichid. Între timp, în gingii se fac pregătiri pe termen lung: în spatele dinților de lapte apar mugurii celor definitivi. Pe aceia îi vei vedea abia pe la vârsta școlii.",
    },
    partner: {
      en: "Her ligaments are loosening, so her back, knees and ankles may feel less steady than usual. Stairs, kerbs and heavy shopping can take more thought than they used to.",
      ro: "Ligamentele se relaxează, așa că spatele, genunchii și gleznele îi pot părea mai puțin sigure. Scările, bordurile și sacoșele grele îi pot cere mai multă atenție decât înainte.",
    },
    partnerFeelings: {
      en: "Everyone else may be asking “boy or girl?” while she is wondering whether the heart and spine look right. If she goes quiet before the scan, ask what is on her mind.",
      ro: "Toată lumea întreabă „fată sau băiat?”, în timp ce ea poate se gândește dacă inima și coloana sunt în regulă. Dacă e mai tăcută înainte de morfologie, întreab-o ce o frământă.",
    },
    dadActionHeading: { en: "Write down questions for the scan", ro: "Notează întrebările pentru ecografie" },
    dadAction: {
      en: "The mid-pregnancy scan is a medical check of the baby’s brain, heart, spine and other organs, and it is easy to go blank in that room. Write down three questions together, including “What can’t this scan see?” If it has already happened, keep them for the next visit.",
      ro: "Morfologia e un examen medical al creierului, inimii, coloanei și altor organe, iar în cabinet uiți ușor ce voiai să afli. Scrieți împreună trei întrebări, printre care „Ce nu se poate vedea la ecografie?”. Dacă ați făcut-o deja, păstrați-le pentru următorul control.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["MAYO2", "NHS-PLAN", "NHS-WK", "UK-SCAN"],
  },
  {
    week: 20,
    babyHeading: { en: "Halfway, by the calendar", ro: "La jumătatea drumului" },
    baby: {
      en: "Twenty weeks down, and about twenty to go. The baby is now covered from head to toe in vernix, the skin’s creamy protective layer. On a scan you may be shown the spine, the beating heart, the kidneys and a face, all from what was a flat disc of cells sixteen weeks ago.",
      ro: "Au trecut douăzeci de săptămâni și au mai rămas cam tot atâtea. Bebelușul e acoperit din cap până în picioare de vernix, stratul cremos care îi apără pielea. La ecografie i se pot vedea coloana, inima, rinichii și chipul. Acum șaisprezece săptămâni, era doar un disc de celule.",
    },
    partner: {
      en: "The top of her womb is about level with her navel. Calf cramps may wake her at night. A leg that is swollen, red or painful needs a call to her doctor or midwife at once.",
      ro: "Uterul a ajuns cam la nivelul buricului. Noaptea o pot trezi cârceii la gambe. Dacă are un picior umflat, roșu sau dureros, sunați imediat medicul.",
    },
    partnerFeelings: {
      en: "If she can feel movements, she may be eager to share them, and disappointed when your hand picks up nothing. Put it there anyway, whenever she asks.",
      ro: "Dacă simte deja mișcările, poate abia așteaptă să le simți și tu, și îi pare rău când palma ta nu prinde nimic. Pune-o totuși pe burtică de fiecare dată când te cheamă.",
    },
    dadActionHeading: { en: "Get a photo with you in it", ro: "Fă o poză cu voi doi" },
    dadAction: {
      en: "Fathers tend to end up behind the camera. If she is up for it, set a timer and take one picture of you together, at home, in ordinary clothes, with the mess left in. It is for the two of you and needn’t go anywhere else.",
      ro: "Tații ajung de obicei în spatele camerei. Dacă are și ea chef, sprijină telefonul de ceva și faceți o poză împreună, acasă, în haine de toate zilele, fără să strângeți înainte. E pentru voi doi, nu trebuie postată nicăieri.",
    },
    selfCare: false,
    aroundNow: {
      en: "The detailed scan often falls this week. It checks the baby’s organs closely but cannot find everything. Her clinic will explain the results, and may offer the whooping cough vaccine about now.",
      ro: "Morfologia de trimestrul II se face adesea în săptămânile 20-22. Verifică amănunțit organele, dar nu poate depista totul. Medicul ei vă va explica rezultatul și îi va spune când se face vaccinul împotriva tusei convulsive.",
    },
    toastHeading: { en: "To halfway", ro: "Pentru jumătatea drumului" },
    toast: {
      en: "To halfway, give or take. To you, who have carried every day of it, and to someone we haven’t met and already talk about all the time. There is nobody I would rather do the second half with.",
      ro: "Am ajuns cam la jumătate. Pentru tine, care ai dus greul până aici, și pentru cineva pe care încă nu-l cunoaștem, dar despre care vorbim întruna. Cu nimeni altcineva n-aș vrea să fac restul drumului.",
    },
    sources: ["CDC-HEAR", "EMBRYO", "FEEL", "MAYO2", "NHS-PLAN", "NHS-VAX", "NHS-WK", "RO-MORF2", "UK-SCAN", "US-MSD"],
  },
  {
    week: 21,
    babyHeading: { en: "Finding a thumb", ro: "Și-a găsit degetul mare" },
    baby: {
      en: "The sucking reflex has come on far enough for the baby to suck a thumb, which also means getting a hand all the way to the mouth. You may see the very same gesture in the cot a few months from now. A long spell of rapid growth lies just ahead.",
      ro: "Reflexul de supt s-a dezvoltat destul cât bebelușul să-și poată suge degetul, ceea ce înseamnă că reușește și să ducă mâna până la gură. Peste câteva luni s-ar putea să vezi exact același gest în pătuț. Urmează o perioadă lungă de creștere rapidă.",
    },
    partner: {
      en: "Heartburn may make it hard to settle in bed. From now on, know the signs of pre-eclampsia: a severe headache, changes in her sight, pain under the ribs, sudden swelling or feeling very ill. Any one means phone now.",
      ro: "Arsurile la stomac o pot ține trează. De acum, ține minte semnele preeclampsiei: durere puternică de cap, tulburări de vedere, durere sub coaste, umflare bruscă sau o stare foarte proastă. La oricare dintre ele, sunați imediat medicul.",
    },
    partnerFeelings: {
      en: "She may lean on you more than usual, and if she is used to managing alone, she may not enjoy that. A specific offer is easier to accept than “need anything?”",
      ro: "Poate se sprijină pe tine mai mult ca de obicei, iar dacă e învățată să se descurce singură, nu-i vine ușor. Un „mă duc eu” se acceptă mai ușor decât un „ai nevoie de ceva?”.",
    },
    dadActionHeading: { en: "Give yourself a bedtime", ro: "Pune-ți o oră de culcare" },
    dadAction: {
      en: "Your nights are still mostly your own, so find out what rested feels like. Pick a bedtime and keep it for five nights this week, with your phone charging in another room. If it is worry that keeps you up, that is worth taking to your doctor.",
      ro: "Nopțile îți aparțin încă, în mare parte, așa că amintește-ți cum e să fii odihnit. Alege o oră de culcare și respect-o cinci seri săptămâna aceasta, fără telefon în pat. Dacă grijile sunt cele care nu te lasă să dormi, merită să-i spui medicului.",
    },
    selfCare: true,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["FEEL", "HIPP20", "MAYO2", "MUMBABY", "NHS-WK"],
  },
  {
    week: 22,
    babyHeading: { en: "Taste buds and practice breaths", ro: "Papile gustative și exerciții de respirație" },
    baby: {
      en: "Taste buds are developing, and the baby has started to rehearse breathing, months before there is any air to breathe. Eyebrows and the hair on the head can now be seen. Under the skin a special kind of fat, called brown fat, is forming; its job will be to make heat.",
      ro: "Se dezvoltă papilele gustative, iar bebelușul a început să exerseze respirația, cu luni întregi înainte de prima gură de aer. Sprâncenele și părul de pe cap se văd deja. Sub piele se formează un țesut aparte, grăsimea brună, care are rolul de a produce căldură.",
    },
    partner: {
      en: "The bump may now be plain to strangers, and some will reach for it without asking. Everyday things, such as doing up shoes or sitting through a long journey, may start to need a new method.",
      ro: "Burtica poate fi acum vizibilă pentru oricine, iar unii întind mâna spre ea fără să întrebe. Lucruri banale, precum legatul șireturilor sau un drum lung cu mașina, pot începe să-i dea de furcă.",
    },
    partnerFeelings: {
      en: "She may be talking or singing to the baby, and feel she knows this person a little already. If you are not there yet, remember that she has had company all day for months.",
      ro: "Poate îi vorbește sau îi cântă bebelușului și simte că îl cunoaște deja puțin. Dacă tu încă nu simți la fel, gândește-te că ei doi sunt împreună clipă de clipă, de luni întregi.",
    },
    dadActionHeading: { en: "Book a class you can both attend", ro: "Înscrieți-vă la un curs prenatal" },
    dadAction: {
      en: "Find two antenatal classes that fit your working hours, let her choose, and make the booking yourself. Look for one that covers caesareans and newborn care as well as labour. If you have done this before, a baby first-aid course is a good use of the same evening.",
      ro: "Caută două cursuri care se potrivesc cu programul vostru, las-o pe ea să aleagă și fă tu înscrierea. E bine să acopere și cezariana, și îngrijirea nou-născutului, nu doar travaliul. Dacă nu sunteți la primul copil, încercați un curs de prim ajutor pentru bebeluși.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["MAYO2", "NHS-WK"],
  },
  {
    week: 23,
    babyHeading: { en: "The first hiccups", ro: "Primele sughițuri" },
    baby: {
      en: "The baby can get hiccups, which she may come to feel as a run of small, regular jumps. The eyes make rapid movements behind their lids, and ridges are forming on the palms and soles. Arms and legs are now in proportion, and in the coming weeks you may see a kick from the outside.",
      ro: "Bebelușul poate sughița, iar ea ar putea simți asta ca pe un șir de tresăriri mici și regulate. Ochii se mișcă rapid sub pleoape, iar pe palme și pe tălpi apar linii fine. Mâinile și picioarele sunt acum proporționate, și în săptămânile următoare s-ar putea să vezi o lovitură chiar din afară.",
    },
    partner: {
      en: "Her ribs may ache and she may get out of breath sooner, so match her pace. Difficulty breathing, chest pain, a racing heart or pain under the ribs needs medical help at once.",
      ro: "O pot durea coastele și poate obosi mai repede la mers, așa că ia-o și tu mai încet. Dacă respiră greu, are palpitații, o doare în piept sau sub coaste, cereți imediat ajutor medical.",
    },
    partnerFeelings: {
      en: "She may be afraid of harming the baby by accident, with the wrong meal or an awkward movement. She hardly needs a second inspector. Her doctor or midwife can answer what neither of you knows.",
      ro: "Se poate teme că îi face rău copilului fără să vrea, cu o mâncare nepotrivită sau o mișcare greșită. Nu are nevoie s-o verifici și tu. Când aveți un dubiu, întrebați medicul.",
    },
    dadActionHeading: { en: "Bring five names to the table", ro: "Propune și tu cinci nume" },
    dadAction: {
      en: "It is easy to end up only saying no to her suggestions. Write down five names you really like, with a reason for each, and swap lists over dinner. Either of you can strike one out without explaining. Nothing has to be decided yet.",
      ro: "E ușor să ajungi doar să respingi propunerile ei. Scrie cinci nume care chiar îți plac, fiecare cu motivul lui, și faceți schimb de liste la cină. Oricare dintre voi poate tăia un nume fără explicații. Nu trebuie să hotărâți nimic încă.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["CDC-HEAR", "FEEL", "MAYO2", "MUMBABY", "NHS-WK"],
  },
  {
    week: 24,
    babyHeading: { en: "A pattern of movement", ro: "Un ritm numai al lui" },
    baby: {
      en: "By now most babies have their own pattern of busy and quiet times. The skin is still wrinkled, waiting for fat to fill it out. You may hear this week called a threshold: a baby born now has a chance of surviving with intensive care. It is no guarantee, and there is much growing still to do.",
      ro: "Cei mai mulți bebeluși au de acum un ritm propriu, cu ore de agitație și ore de liniște. Pielea e încă zbârcită, fiindcă lipsește grăsimea de dedesubt. Vei auzi poate că săptămâna aceasta e un prag: un copil născut acum are șanse să supraviețuiască, la terapie intensivă. Nu e o garanție, și mai are mult de crescut.",
    },
    partner: {
      en: "Her back, ribs and belly may ache as the bump grows; ask where, and phone about pain that is strong or lasts. If she has not felt the baby move yet, her midwife or doctor needs to know now.",
      ro: "O pot durea spatele, coastele și burta; dacă durerea e puternică sau nu trece, sunați medicul. Dacă nu a simțit încă nicio mișcare a bebelușului, medicul trebuie să afle acum.",
    },
    partnerFeelings: {
      en: "Work and money may be on her mind: who covers her job, what she returns to, how it feels to earn less. It may be about independence as much as sums.",
      ro: "O pot preocupa serviciul și banii: cine îi ține locul, la ce se întoarce, cum va fi să câștige mai puțin. Dincolo de calcule, poate fi vorba de independența ei.",
    },
    dadActionHeading: { en: "Agree one rule about movements", ro: "Stabiliți o regulă pentru mișcări" },
    dadAction: {
      en: "Say it to each other this week: if the baby’s movements slow, stop or change, you phone the maternity unit at once, at any hour, every time. No waiting until morning, and no home heartbeat monitor, which can falsely reassure. If she fears making a fuss, you dial.",
      ro: "Înțelegeți-vă de acum: dacă bebelușul mișcă mai puțin, altfel sau deloc, sunați imediat medicul ori maternitatea, la orice oră, de fiecare dată. Nu așteptați dimineața și nu vă bazați pe un doppler de acasă, care vă poate da o falsă siguranță. Dacă ei îi e jenă să deranjeze, suni tu.",
    },
    selfCare: false,
    aroundNow: {
      en: "A glucose test for diabetes in pregnancy may be offered between weeks 24 and 28. Her clinic will say whether she needs it and how to prepare.",
      ro: "Între săptămânile 24 și 28 se face adesea testul de toleranță la glucoză, pentru diabetul gestațional. Medicul ei îi va spune dacă e nevoie și cum să se pregătească.",
    },
    toastHeading: null,
    toast: null,
    sources: ["FEEL-UK", "HSE-MOVE", "MAYO2", "NHS-SCOT", "NHS-WK", "RO-TTGO", "SAFER", "TOMMYS-MOVE", "US-MSD"],
  },
  {
    week: 25,
    babyHeading: { en: "A familiar voice", ro: "O voce cunoscută" },
    baby: {
      en: "Around now the baby may begin to respond to a familiar voice. Hers is the one that is always there, but yours can become a regular too. This is a lively stage, and a sudden loud noise, such as a slammed door or a dropped pan, can bring a startled jump.",
      ro: "Cam de acum, bebelușul poate reacționa la o voce cunoscută. Pe a ei o are mereu aproape, dar și a ta îi poate deveni familiară. E o perioadă în care se mișcă mult, iar un zgomot puternic, o ușă trântită sau un capac scăpat pe jos, îl poate face să tresară.",
    },
    partner: {
      en: "She may notice some puffiness, which her midwife or doctor should hear about because it can signal pre-eclampsia. You may see it before she does. Sudden or marked swelling of her face or hands means phone now.",
      ro: "Poate observă că se umflă puțin; medicul trebuie să știe, fiindcă poate fi un semn de preeclampsie. Uneori vezi tu asta înaintea ei. Dacă fața sau mâinile i se umflă brusc ori mult, sunați imediat.",
    },
    partnerFeelings: {
      en: "These months may draw her closer to you, and make her more protective. If she suddenly minds how fast you drive or how late you are, a quick message may matter more than it used to.",
      ro: "Poate te simte mai aproape și îți poartă mai mult de grijă. Dacă deodată o neliniștește cât de repede conduci sau cât întârzii, un mesaj scurt contează mai mult ca înainte.",
    },
    dadActionHeading: { en: "Put your leave in writing", ro: "Anunță în scris concediul" },
    dadAction: {
      en: "Email your employer with the due date, the leave you plan to take and a note that the start depends on the baby. Ask them to confirm which forms they need, and by when; some want months of notice. If you are self-employed, send the dates to your clients.",
      ro: "Scrie-i angajatorului data probabilă a nașterii și cât concediu vrei să iei, cu mențiunea că ziua de început depinde de copil. Cere-i să confirme ce acte îi trebuie și până când, fiindcă termenele diferă. Dacă lucrezi pe cont propriu, anunță-ți clienții.",
    },
    selfCare: false,
    aroundNow: {
      en: "She may have a check-up this week, especially with a first baby. Blood pressure and urine are tested each time, to look for pre-eclampsia. Her clinic sets the schedule.",
      ro: "Poate avea un control în perioada aceasta. Tensiunea și urina se verifică de fiecare dată, pentru depistarea preeclampsiei. Cât de des merge la control stabilește medicul ei.",
    },
    toastHeading: null,
    toast: null,
    sources: ["CDC-HEAR", "FEEL", "MAYO2", "MUMBABY", "NHS-PE", "NHS-PLAN", "NHS-WK"],
  },
  {
    week: 26,
    babyHeading: { en: "Eyes about to open", ro: "Se pregătește să deschidă ochii" },
    baby: {
      en: "After months sealed shut, the eyelids begin to open some time between now and week 28. The lungs are busy too. They have started to make surfactant, a substance they will need for breathing air, though they still have many weeks of developing to do before they are ready to use.",
      ro: "După luni în care au stat lipite, pleoapele încep să se deschidă cândva până în săptămâna 28. Și în plămâni se lucrează: au început să producă surfactant, o substanță de care bebelușul va avea nevoie ca să respire. Mai au însă multe săptămâni până să fie gata.",
    },
    partner: {
      en: "She may be more tired and a little less coordinated, and ordinary jobs can take longer. Allowing ten more minutes to leave the house is kinder than waiting at the door with the keys.",
      ro: "Poate fi mai obosită și mai neîndemânatică, iar treburile obișnuite îi pot lua mai mult. Socotește zece minute în plus la plecare, în loc s-o aștepți în ușă cu cheile în mână.",
    },
    partnerFeelings: {
      en: "Her body keeps changing without consulting her, and that can be unsettling. Having things decided for her, however kindly, may make it worse. Ask before you take something off her hands.",
      ro: "Corpul i se schimbă fără s-o întrebe, și asta o poate tulbura. Dacă mai hotărăsc și alții în locul ei, chiar din grijă, îi poate fi și mai greu. Întreab-o înainte să preiei ceva.",
    },
    dadActionHeading: { en: "Think about how you were raised", ro: "Gândește-te cum ai fost crescut" },
    dadAction: {
      en: "Becoming a father can stir up your own childhood. Take a quarter of an hour alone and write down two things you want to pass on and one that stops with you. Nobody else has to read it. If it brings up something heavy, a counsellor can help.",
      ro: "Când urmează să fii tată, propria copilărie poate ieși la suprafață. Stai un sfert de oră singur și scrie două lucruri pe care vrei să le dai mai departe și unul care se oprește la tine. Dacă dai peste ceva apăsător, un psiholog te poate ajuta.",
    },
    selfCare: true,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["DEVTAB", "FEEL", "MAYO2", "MAYO3", "NHS-WK"],
  },
  {
    week: 27,
    babyHeading: { en: "Asleep by day, busy by night", ro: "Doarme ziua, se foiește noaptea" },
    baby: {
      en: "The baby now has spells of sleeping and waking, and the timetable is often the reverse of hers: she lies down, and the day begins. Fat is starting to smooth out the wrinkles in the skin, while the organs keep maturing. This is the last week of the second trimester.",
      ro: "Bebelușul are acum perioade de somn și de veghe, adesea pe dos față de programul ei: ea se întinde în pat, iar pentru el începe ziua. Grăsimea îi netezește treptat pielea, iar organele continuă să se maturizeze. E ultima săptămână din al doilea trimestru.",
    },
    partner: {
      en: "She may be bloated or constipated, and the weight she is gaining may be more noticeable to her now. She is probably hearing enough remarks about her size from everyone else.",
      ro: "Poate fi balonată sau constipată, iar kilogramele în plus încep să se simtă. Cel mai probabil aude deja destule păreri despre cât de mare sau de mică are burta.",
    },
    partnerFeelings: {
      en: "She may wonder whether she will be a good mother to this child. Such doubts are common. If low mood settles in and stays, her midwife or doctor will want to know.",
      ro: "Poate se întreabă dacă va fi o mamă bună pentru acest copil. Multe femei au astfel de îndoieli. Dacă tristețea se instalează și nu mai trece, e important să afle și medicul.",
    },
    dadActionHeading: { en: "Tell her why you trust her", ro: "Spune-i de ce ai încredere în ea" },
    dadAction: {
      en: "“You’ll be great” is easy to wave away, so bring evidence. Think of one time you saw her be patient, brave or kind when it was hard, and tell her that is who you want your child to have. Write it on a card if that comes more easily.",
      ro: "Un „o să te descurci” se uită repede, așa că adu-i o dovadă. Amintește-ți un moment greu în care ai văzut-o răbdătoare, curajoasă sau bună și spune-i că o asemenea mamă îți dorești pentru copilul tău. Dacă îți vine mai ușor, scrie-i un bilet.",
    },
    selfCare: false,
    aroundNow: {
      en: "In some countries the whooping cough vaccine is offered from this week; elsewhere it comes earlier. If it has not been mentioned, she can ask her doctor or midwife.",
      ro: "În unele țări, vaccinul împotriva tusei convulsive se face începând de acum, în altele mai devreme. Dacă nu s-a discutat încă despre el, își poate întreba medicul.",
    },
    toastHeading: null,
    toast: null,
    sources: ["FEEL-UK", "NHS-SCOT", "NHS-VAX", "NHS-WK", "PND", "US-VAX"],
  },
];
