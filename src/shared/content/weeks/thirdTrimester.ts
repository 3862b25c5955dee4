import type { WeekText } from "@/src/shared/domain/content";

export const THIRD_TRIMESTER: readonly WeekText[] = [
  {
    week: 28,
    babyHeading: { en: "Lashes and a breathing rhythm", ro: "Gene și un ritm de respirație" },
    baby: {
      en: "The third trimester begins with the eyes partly open and the lashes in place. The brain can now direct rhythmic breathing movements, a steady rehearsal for the real thing. The heart has slowed from its early gallop to about 140 beats a minute, which is probably still double your own.",
      ro: "Al treilea trimestru îl găsește pe bebeluș cu ochii întredeschiși și cu genele formate. Creierul poate comanda acum mișcări ritmice de respirație, o repetiție pentru ce va urma. Inima s-a mai domolit față de galopul de la început și bate de vreo 140 de ori pe minut, cam de două ori mai repede decât a ta.",
    },
    partner: {
      en: "Heartburn, a strained back and puffy ankles can all turn up in the same evening. Swelling is worth telling her midwife or doctor about, and sudden swelling means phoning at once.",
      ro: "Arsurile, durerea de spate și gleznele umflate se pot aduna toate în aceeași seară. Medicul trebuie să știe că se umflă, iar dacă se întâmplă brusc, sunați-l imediat.",
    },
    partnerFeelings: {
      en: "Reaching the last third can bring pride, anticipation and a jolt of nerves. The birth used to be months away, and she may have started counting it in weeks.",
      ro: "Ultimul trimestru poate aduce laolaltă mândrie, nerăbdare și emoții. Până nu demult, nașterea era ceva îndepărtat; acum poate a început să numere săptămânile rămase.",
    },
    dadActionHeading: { en: "Set up the bed for side sleeping", ro: "Pregătește patul pentru somnul pe o parte" },
    dadAction: {
      en: "From now, the advice is to fall asleep on her side, left or right, naps included. If she wakes on her back, she just turns over. Get her the pillows to make it comfortable: one between the knees, one under the bump, and yours if it is the best.",
      ro: "De acum se recomandă să adoarmă pe o parte, stânga sau dreapta, inclusiv ziua. Dacă se trezește pe spate, doar se întoarce. Fă-i rost de pernele de care are nevoie: una între genunchi, una sub burtă și a ta, dacă e cea mai bună.",
    },
    selfCare: false,
    aroundNow: {
      en: "A visit about now often includes blood tests and measuring the bump. If her blood group is rhesus negative, she may be offered an anti-D injection. Her clinic will also advise on the RSV vaccine.",
      ro: "Controlul de acum cuprinde adesea analize de sânge și măsurarea burții. Dacă are Rh negativ, i se poate propune imunoglobulina anti-D. Tot cu medicul poate discuta și despre vaccinul împotriva virusului sincițial respirator.",
    },
    toastHeading: { en: "To the last third", ro: "Pentru ultimul trimestru" },
    toast: {
      en: "To the last third. To you, for getting through ordinary days while making a whole person at the same time. And to the one who kicks you at night: take your time, we’re still getting the place ready.",
      ro: "Pentru ultimul trimestru. Pentru tine, care le faci față zilelor obișnuite și, pe deasupra, crești un om. Și pentru cine îți dă ghionturi noaptea: nu te grăbi, încă îți pregătim locul.",
    },
    sources: ["CDC-HEAR", "FEEL", "MAYO3", "MUMBABY", "NHS-DORSET", "NHS-VAX", "NHS-WK", "SIDE", "US-VISITS"],
  },
  {
    week: 29,
    babyHeading: { en: "Kicking, stretching, grasping", ro: "Lovește, se întinde, apucă" },
    baby: {
      en: "The baby can kick, stretch and make grasping movements, and with a hand on the bump you may be able to tell a sharp jab from a long, slow push. The main work from here is less about building new parts than maturing the organs and laying down fat.",
      ro: "Bebelușul dă din picioare, se întinde și face mișcări de apucare. Cu palma pe burtică, poți ajunge să deosebești un ghiont scurt de o împingere lungă și lentă. De acum are două lucruri importante de făcut: să-și maturizeze organele și să adune grăsime sub piele.",
    },
    partner: {
      en: "Stairs may leave her short of breath, and a comfortable position in bed can be hard to find. Difficulty breathing or chest pain needs medical help straight away.",
      ro: "Scările o pot lăsa fără suflu, iar în pat își găsește tot mai greu locul. Dacă respiră cu greutate sau o doare în piept, cereți imediat ajutor medical.",
    },
    partnerFeelings: {
      en: "People may keep telling her to sleep while she can, just when she can’t. If she is short-tempered after a bad night, sympathy is likely to go down better than sleep tips.",
      ro: "Toți îi spun să doarmă cât mai poate, tocmai când nu mai poate. Dacă e irascibilă după o noapte proastă, puțină înțelegere îi prinde mai bine decât încă un sfat.",
    },
    dadActionHeading: { en: "Do a trial run to the hospital", ro: "Fă drumul până la maternitate" },
    dadAction: {
      en: "Make the journey the way you would on the day, by car or taxi, and time it. Go right to the maternity entrance, and find out which door is open at night and where you can stop. Save that exact spot in your phone, with a second route.",
      ro: "Parcurge traseul așa cum l-ai face în ziua nașterii, cu mașina sau cu taxiul, și vezi cât durează. Mergi până la camera de gardă: află pe unde se intră noaptea și unde poți opri. Salvează locul exact în telefon, cu tot cu o rută de rezervă.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["CDC-HEAR", "MAYO3", "NHS-WK"],
  },
  {
    week: 30,
    babyHeading: { en: "Eyes wide open", ro: "Cu ochii larg deschiși" },
    baby: {
      en: "The eyes can now open wide, although sight has a long way to go and will keep developing after the birth. Some babies already have a good head of hair. Out of view, the bone marrow is making red blood cells, a job it will keep for the rest of your child’s life.",
      ro: "Bebelușul poate deschide ochii larg, deși vederea mai are mult până să se formeze și va continua să se dezvolte și după naștere. Unii copii au deja păr din belșug. Măduva oaselor produce acum globule roșii, lucru pe care îl va face toată viața.",
    },
    partner: {
      en: "Sleep may come in short stretches, with every turn in bed a small operation. She can spend nine hours lying down and still get up tired, so a daytime nap is worth protecting.",
      ro: "Somnul poate veni în reprize scurte, iar fiecare întoarcere în pat devine o întreagă manevră. Poate sta culcată nouă ore și să se ridice tot obosită, așa că ai grijă să aibă liniște când ațipește ziua.",
    },
    partnerFeelings: {
      en: "Dreams about the baby or the birth can be vivid and unsettling, and the mood may last into the morning. She may just want to tell you one, with no interpretation needed.",
      ro: "Visele despre copil sau despre naștere pot fi intense și tulburătoare, iar neliniștea o poate urmări și dimineața. Uneori vrea doar să ți le povestească, fără să i le tălmăcești.",
    },
    dadActionHeading: { en: "Ask a father what it was like", ro: "Întreabă un tată cum a fost" },
    dadAction: {
      en: "Ring a friend or colleague with a young child and ask what was hardest for him in the first month, and what helped. Wait for the second answer, the one after the joke. You will come away with someone you can message on a bad night.",
      ro: "Sună un prieten sau un coleg cu copil mic și întreabă-l ce i-a fost cel mai greu în prima lună și ce l-a ajutat. Așteaptă al doilea răspuns, cel de după glumă. Așa vei avea cui să-i scrii într-o noapte grea.",
    },
    selfCare: true,
    aroundNow: {
      en: "Some countries offer a third-trimester scan between weeks 30 and 35; others scan only if there is a reason. Her own clinic will say what applies to her.",
      ro: "Ecografia de trimestrul III se face de obicei între săptămânile 30 și 35, deși nu în toate țările e de rutină. Medicul ei îi va spune dacă și când o face.",
    },
    toastHeading: null,
    toast: null,
    sources: ["MAYO3", "NHS-WK", "RO-MORF3"],
  },
  {
    week: 31,
    babyHeading: { en: "Filling out", ro: "Începe să se împlinească" },
    baby: {
      en: "Most of the major development is now done, and the baby turns to putting on weight, quickly. As fat builds up, the wrinkles smooth away and the arms and legs grow plumper. There is still plenty of maturing to do, but the figure in there looks more like a newborn every week.",
      ro: "Cele mai importante etape de formare s-au încheiat, iar bebelușul începe să ia repede în greutate. Pe măsură ce se adună grăsimea, cutele pielii se netezesc, iar mâinile și picioarele se rotunjesc. Mai are de crescut și de maturizat, dar seamănă tot mai mult cu un nou-născut.",
    },
    partner: {
      en: "She may feel there is no room left, yet the bump has a last spurt to come. If she mentions strong itching with no rash, phone her midwife or doctor: it can signal a liver condition.",
      ro: "Poate i se pare că nu mai e loc, deși burta va mai crește. Dacă are mâncărimi puternice, fără vreo erupție pe piele, sunați medicul: pot semnala o problemă a ficatului.",
    },
    partnerFeelings: {
      en: "Advice and birth stories may be arriving from every side, and even kind ones can add to her worry. Ask whether she would like you to change the subject, especially with your relatives.",
      ro: "Sfaturile și poveștile despre nașteri curg din toate părțile și, chiar bine intenționate, o pot neliniști. Întreab-o dacă vrea să schimbi tu subiectul, mai ales când e vorba de rudele tale.",
    },
    dadActionHeading: { en: "Set up where the baby will sleep", ro: "Pregătește locul de somn al bebelușului" },
    dadAction: {
      en: "Put the cot or basket together in your bedroom, where the baby should sleep for the first six months, always on their back. It needs a firm, flat mattress and no pillow, bumper, toys or loose bedding. If it looks rather bare, you have got it right.",
      ro: "Montează pătuțul în dormitorul vostru, unde bebelușul ar trebui să doarmă în primele șase luni, întotdeauna pe spate. Îi trebuie o saltea fermă și plată, fără pernă, apărători, jucării sau așternuturi nefixate. Dacă ți se pare cam gol, e exact cum trebuie.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["FEEL2", "MAYO3", "NHS-UNWELL", "NHS-WK", "SLEEP"],
  },
  {
    week: 32,
    babyHeading: { en: "Turning head down", ro: "Se întoarce cu capul în jos" },
    baby: {
      en: "Many babies are lying head down by about now, while others turn later. The toenails are visible, and the fine body hair is starting to shed. Movements level off from here, but they should not become fewer. If they slow, stop or change, phone the maternity unit straight away.",
      ro: "Mulți bebeluși stau deja cu capul în jos, alții se întorc mai târziu. Unghiile de la picioare se văd, iar puful de pe corp începe să cadă. De acum mișcările nu se mai înmulțesc, dar nici nu trebuie să se rărească. Dacă mișcă mai puțin, altfel sau deloc, sunați imediat medicul ori maternitatea.",
    },
    partner: {
      en: "Walking is harder work now, and a distance she never used to notice may need a bench halfway. Let her set the speed, and drop her at the door when you can.",
      ro: "Mersul îi cere mai mult efort, iar la un drum pe care înainte nici nu-l simțea poate are acum nevoie de un popas. Mergi în ritmul ei și, când poți, las-o chiar la intrare.",
    },
    partnerFeelings: {
      en: "Excitement about the birth and fear of it can come in the same breath. The fear is often of something specific, and you will only find out what by asking.",
      ro: "Gândul la naștere îi poate aduce deodată și nerăbdare, și frică. De multe ori se teme de un lucru anume, pe care îl afli doar dacă o întrebi.",
    },
    dadActionHeading: { en: "Learn her wishes for the birth", ro: "Află ce își dorește la naștere" },
    dadAction: {
      en: "Ask her to talk you through it: pain relief, who is in the room if the hospital allows company, what matters to her in a caesarean. Note her top three wishes and say them back. On the day, your job is to help her be heard, even if she changes her mind.",
      ro: "Roag-o să-ți spună ce vrea: cum să-i fie ușurată durerea, cine s-o însoțească dacă spitalul permite, ce contează pentru ea la o cezariană. Notează cele mai importante trei dorințe. În ziua nașterii, rolul tău e s-o ajuți să fie ascultată, chiar și dacă se răzgândește.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["FEEL2", "HSE-MOVE", "MAYO3", "NHS-SCOT", "NHS-WK", "PARTNER", "TOMMYS-MOVE"],
  },
  {
    week: 33,
    babyHeading: { en: "Reacting to light", ro: "Reacționează la lumină" },
    baby: {
      en: "The pupils can now narrow and widen in response to light, some weeks before there is much to look at. Bones are hardening all through the body, with one exception. The skull stays soft and flexible, and will still be that way when you first cradle it.",
      ro: "Pupilele se pot acum micșora și mări în funcție de lumină, deși deocamdată nu prea e nimic de văzut. Oasele se întăresc în tot corpul, cu o singură excepție. Craniul rămâne moale și flexibil, și tot așa va fi când îi vei ține prima dată capul în palmă.",
    },
    partner: {
      en: "Her bump may tighten for 20 or 30 seconds, then let go. These practice contractions, called Braxton Hicks, should not hurt. If tightenings are painful or regular, phone the maternity unit now.",
      ro: "Burta i se poate întări 20-30 de secunde, apoi se relaxează. Sunt contracțiile Braxton Hicks, care nu ar trebui să doară. Dacă sunt dureroase sau regulate, sunați imediat medicul ori maternitatea.",
    },
    partnerFeelings: {
      en: "“Is the baby all right?” may be on her mind more often. If she says something feels wrong, don’t try to talk her out of it. That feeling is reason enough to phone.",
      ro: "Poate se întreabă tot mai des dacă bebelușul e bine. Când spune că ceva nu e în regulă, nu încerca s-o convingi de contrariu. E un motiv suficient ca să sunați.",
    },
    dadActionHeading: { en: "Pack the hospital bag together", ro: "Faceți împreună bagajul de maternitate" },
    dadAction: {
      en: "She chooses, you pack, because you may be the one asked to find the lip balm in a hurry. Work from the hospital’s own list, keep her documents on top, and add food, a charger and a clean T-shirt for yourself. Leave it by the door.",
      ro: "Ea alege, tu împachetezi, fiindcă s-ar putea să fii cel care caută ceva în grabă. Ia-te după lista maternității, pune deasupra actele și dosarul cu analize și adaugă pentru tine o gustare, un încărcător și un tricou curat. Lasă bagajul lângă ușă.",
    },
    selfCare: false,
    aroundNow: null,
    toastHeading: null,
    toast: null,
    sources: ["BAG", "FEEL2", "LAB-KING", "MAYO3", "NHS-WK", "TX-HEAR"],
  },
  {
    week: 34,
    babyHeading: { en: "Curled up, knees to chest", ro: "Ghemuit, cu genunchii la piept" },
    baby: {
      en: "The baby now lies curled up with knees drawn to the chest, a pose you may well recognise in the first days at home. The fingernails have reached the fingertips. Some time from here the head may move down into her pelvis, although that can happen weeks before the birth.",
      ro: "Bebelușul stă acum ghemuit, cu genunchii strânși la piept, o poziție pe care probabil o vei recunoaște în primele zile acasă. Unghiile i-au ajuns la vârful degetelor. De acum, capul poate coborî în bazin, deși de la asta până la naștere pot trece săptămâni.",
    },
    partner: {
      en: "If the baby moves lower, she may find that some discomforts ease and she has a little more room. It is no clue to the date, whatever the neighbours say.",
      ro: "Dacă bebelușul coboară, unele neplăceri se pot domoli și ea poate simți că are ceva mai mult loc. Asta nu vă spune când va naște, orice ar zice vecinele.",
    },
    partnerFeelings: {
      en: "Getting the home ready may suddenly feel urgent to her. An unfixed shelf can come to stand for everything that is still unsettled, so it may matter more than it seems to.",
      ro: "Poate ține neapărat să fie casa pregătită. Un raft nemontat ajunge ușor să însemne tot ce a rămas nerezolvat, așa că s-ar putea să conteze mai mult decât pare.",
    },
    dadActionHeading: { en: "Practise fitting the car seat", ro: "Exersează montarea scoicii auto" },
    dadAction: {
      en: "Fit it with the manual open, then again without, and try the harness on a soft toy. The hospital car park is a poor place to learn. If you will be coming home by taxi or in a friend’s car, practise with the seat-belt fitting.",
      ro: "Monteaz-o o dată cu instrucțiunile în față, apoi fără ele, și încearcă hamurile pe o jucărie de pluș. Parcarea maternității nu e un loc bun de învățat. Dacă vă întoarceți cu taxiul sau cu mașina unui prieten, exersează prinderea cu centura.",
    },
    selfCare: false,
    aroundNow: {
      en: "There is often a check-up this week, with the usual blood pressure and urine tests. It is a good time to ask her clinic about its rules for birth partners and visitors.",
      ro: "Controalele se îndesesc, cu verificarea obișnuită a tensiunii și a urinei. E un moment bun să întrebați medicul ce reguli are maternitatea pentru însoțitori și vizite.",
    },
    toastHeading: null,
    toast: null,
    sources: ["DEV3", "NHS-DORSET", "NHS-PE", "NHS-WK", "RO-CNAS"],
  },
  {
    week: 35,
    babyHeading: { en: "Storing up warmth", ro: "Își face rezerve de căldură" },
    baby: {
      en: "These weeks are largely about fat. It is rounding out the arms and legs, and it has a purpose: after months at the steady temperature of her body, the baby will need it to keep warm in an ordinary room. The soft knees and elbows that relatives will admire are being made now.",
      ro: "În săptămânile acestea, bebelușul adună mai ales grăsime. Aceasta îi rotunjește mâinile și picioarele și are un rost precis: după luni petrecute la căldura constantă din burtă, îl va ajuta să-și păstreze temperatura într-o cameră obișnuită. Acum se fac genunchii dolofani pe care îi vor admira rudele.",
    },
    partner: {
      en: "Her breasts may leak a little colostrum, the first milk, which is rich in antibodies. It can take her by surprise, and she may prefer you to be matter-of-fact about it.",
      ro: "Din sâni îi pot curge câteva picături de colostru, primul lapte, bogat în anticorpi. O poate lua prin surprindere și probabil preferă să tratezi lucrul acesta cu naturalețe.",
    },
    partnerFeelings: {
      en: "Her thoughts may be moving past the birth to feeding, and to how she will cope. She may already feel judged. It helps to know you will back her however the baby is fed.",
      ro: "Poate se gândește deja la ce urmează după naștere: alăptarea, nopțile, cum o să facă față. Uneori se simte judecată dinainte. O ajută să știe că ești de partea ei, oricum va fi hrănit copilul.",
    },
    dadActionHeading: { en: "Name your own warning signs", ro: "Recunoaște-ți propriile semne de alarmă" },
    dadAction: {
      en: "About one father in ten has depression during the pregnancy or the first year. Tell her or a friend how you act when you are struggling, whether you go quiet, snap or hide in work. Agree that if they see it, they say so and you see your doctor.",
      ro: "Cam un tată din zece trece prin depresie în timpul sarcinii sau în primul an. Spune-i ei sau unui prieten cum te porți când nu ți-e bine: taci, te enervezi, te îngropi în muncă. Înțelegeți-vă ca, dacă observă asta, să-ți spună, iar tu să mergi la medic.",
    },
    selfCare: true,
    aroundNow: {
      en: "In many countries a swab for group B strep is taken between weeks 35 and 37, so that carriers can have an antibiotic in labour. Her clinic will say whether it offers one.",
      ro: "Între săptămânile 35 și 37 se recoltează în multe țări o probă pentru streptococul de grup B. Femeile purtătoare primesc antibiotic în travaliu. Medicul ei îi va spune dacă și când face analiza.",
    },
    toastHeading: null,
    toast: null,
    sources: ["DEV3", "NHS-WK", "PAULSON", "PND", "RAO", "RO-SOGR", "US-MSD"],
  },
  {
    week: 36,
    babyHeading: { en: "Lungs nearly ready", ro: "Plămânii sunt aproape gata" },
    baby: {
      en: "The lungs, which began to form back in week 7, are probably now able to work on their own. Even so, a birth this week would still count as preterm, because term begins at 37 weeks. If there is any sign of labour before then, phone the maternity unit straight away.",
      ro: "Plămânii, care au început să se formeze încă din săptămâna 7, sunt acum probabil în stare să funcționeze singuri. Totuși, o naștere în săptămâna aceasta ar fi încă prematură, fiindcă termenul începe la 37 de săptămâni. La orice semn de travaliu până atunci, sunați imediat medicul ori maternitatea.",
    },
    partner: {
      en: "Getting off the sofa, out of the car or into her socks may all take real effort now. Ask which part of the day is hardest; it may not be the one you would guess.",
      ro: "Să se ridice de pe canapea, să coboare din mașină sau să-și pună șosetele poate fi acum un adevărat efort. Întreab-o ce parte a zilei e cea mai grea; răspunsul te poate surprinde.",
    },
    partnerFeelings: {
      en: "She may be tired of being pregnant and want every loose end tied. “It’s done” is probably more soothing to hear this week than “there’s plenty of time”.",
      ro: "Poate s-a săturat de sarcină și vrea să știe totul pus la punct. Acum, un „s-a rezolvat” o liniștește probabil mai mult decât un „mai e timp”.",
    },
    dadActionHeading: { en: "Put six dinners in the freezer", ro: "Umple congelatorul cu mâncare gătită" },
    dadAction: {
      en: "Give one afternoon to two big pots of something she likes, and freeze it in dated portions. Favour food that can be eaten with one hand. On some evening in the first fortnight, when neither of you has thought about dinner, it will already be made.",
      ro: "Rezervă o după-amiază, gătește două oale mari cu ceva ce-i place și congelează totul în porții, cu data scrisă pe ele. Alege mâncăruri care se pot mânca folosind o singură mână. Într-o seară de după naștere, când nimeni nu s-a gândit la cină, o veți avea gata.",
    },
    selfCare: false,
    aroundNow: {
      en: "The baby’s position is usually checked about now. If it is breech, meaning bottom or feet first, her doctor or midwife will go through the options, which may include trying to turn the baby.",
      ro: "La controlul de acum se verifică de obicei poziția bebelușului. Dacă stă cu șezutul sau cu picioarele în jos, medicul ei îi va explica opțiunile, printre care poate fi și o încercare de a-l întoarce.",
    },
    toastHeading: null,
    toast: null,
    sources: ["ACOG-TERM", "LAB-KING", "NHS-DORSET", "NHS-WK"],
  },
  {
    week: 37,
    babyHeading: { en: "The start of term", ro: "De acum, la termen" },
    baby: {
      en: "From this week, a birth is no longer counted as preterm. Some doctors call it “early term”, and there may well be a few more weeks to go. About 95 in 100 babies are now head down, and the head may settle deep into her pelvis, which you will hear described as “engaged”.",
      ro: "Începând de săptămâna aceasta, nașterea nu mai e socotită prematură, deși pot să mai treacă bine câteva săptămâni până atunci. Aproximativ 95 din 100 de bebeluși stau deja cu capul în jos. Capul poate coborî adânc în bazin, iar atunci vei auzi că „s-a angajat”.",
    },
    partner: {
      en: "Her bump may sit lower, and she may have more discharge. Waters can break as a trickle as well as a gush, so any leaking fluid, or any bleeding, means phoning the maternity unit now.",
      ro: "Burta poate coborî, iar secrețiile pot fi mai abundente. Apa nu se rupe întotdeauna dintr-odată, uneori doar se prelinge. La orice pierdere de lichid sau sângerare, sunați imediat medicul ori maternitatea.",
    },
    partnerFeelings: {
      en: "Strangers may be informing her that it will be any day now. It could be weeks, and living on standby is tiring. She may like having something else to look forward to.",
      ro: "Până și necunoscuții o anunță că naște dintr-o zi în alta. Pot fi însă săptămâni, iar așteptarea în alertă obosește. Un plan mic și plăcut pentru zilele acestea i-ar mai muta gândul.",
    },
    dadActionHeading: { en: "Line up your back-up person", ro: "Găsește un om de rezervă" },
    dadAction: {
      en: "Ask one person she trusts to keep their phone on at night from now on. Give them a key and tell them exactly what you might need: a lift if you are far away, or care for a child or a pet. Make sure she has their number too.",
      ro: "Roagă un om în care ea are încredere să-și țină de acum telefonul deschis și noaptea. Dă-i o cheie și spune-i exact ce i-ai putea cere: s-o ducă la maternitate dacă ești departe, să stea cu un copil sau să hrănească pisica. Numărul lui să fie și în telefonul ei.",
    },
    selfCare: false,
    aroundNow: {
      en: "Check-ups come closer together now, weekly in some places. Her own clinic sets the rhythm, and no worry needs to wait for the next one.",
      ro: "Controalele sunt acum mai dese, în unele locuri săptămânale. Ritmul îl stabilește medicul ei, iar nicio îngrijorare nu trebuie să aștepte până la următoarea programare.",
    },
    toastHeading: { en: "To thirty-seven weeks", ro: "Pentru treizeci și șapte de săptămâni" },
    toast: {
      en: "To thirty-seven weeks, and to you, who felt every one of them. I don’t know which day it will be, or how it will go. I do know whose side I’m on.",
      ro: "Pentru cele treizeci și șapte de săptămâni și pentru tine, care le-ai simțit pe toate. Nu știu în ce zi va fi și nici cum va fi. Știu doar că sunt de partea ta.",
    },
    sources: ["ACOG-TERM", "CDC-HEAR", "LAB-KING", "LAB-SOM", "NHS-37", "RO-CNAS", "US-VISITS"],
  },
  {
    week: 38,
    babyHeading: { en: "A firm grip", ro: "Strânge bine din pumn" },
    baby: {
      en: "The baby’s grasp is firm now, the same one that may close around your finger on the first day. The fine hair that has covered the body since about week 15 has mostly gone, though you might still find a little of it after the birth. However tight the space, movements should keep their usual pattern; any change means phone now.",
      ro: "Bebelușul strânge acum cu putere, la fel cum te-ar putea prinde de deget în prima zi. Puful care i-a acoperit corpul cam din săptămâna 15 a dispărut aproape cu totul, deși s-ar putea să mai găsești câteva urme după naștere. Oricât de strâmt i-ar fi, trebuie să miște ca de obicei; la orice schimbare, sunați imediat.",
    },
    partner: {
      en: "Ask how the night went before you assume she slept. By now there may be no position that stays comfortable for long, and one errand can be enough for a day.",
      ro: "Întreab-o cum a fost noaptea, nu presupune că a dormit. Poate nu mai există nicio poziție comodă pentru mult timp, iar un singur drum îi poate ajunge pentru toată ziua.",
    },
    partnerFeelings: {
      en: "She may long for it to start and dread it starting, by turns. Knowing where you are, and that you will pick up, can take one worry off the list.",
      ro: "Ba abia așteaptă să înceapă, ba i-ar veni să mai amâne. Dacă știe unde ești și că răspunzi la telefon, are o grijă mai puțin.",
    },
    dadActionHeading: { en: "Put “when to phone” on the fridge", ro: "Pune pe frigider lista „când sunăm”" },
    dadAction: {
      en: "Write one sheet with her unit’s number and its own advice on contractions. Underneath, put “phone at once”: waters break, any bleeding, baby moving less or differently, constant severe pain, fever, or either of you is worried. At three in the morning, reading beats remembering.",
      ro: "Scrie pe o foaie numărul maternității și ce v-a spus medicul despre contracții. Dedesubt, „sunăm imediat”: se rupe apa, orice sângerare, bebelușul mișcă mai puțin sau altfel, durere puternică și continuă, febră sau orice îngrijorare. La trei dimineața e mai ușor să citești decât să-ți amintești.",
    },
    selfCare: false,
    aroundNow: {
      en: "At a visit about now, her midwife or doctor may talk through what happens if she passes the due date. Hearing the options early gives her time to think.",
      ro: "La controlul din perioada aceasta, medicul îi poate explica ce urmează dacă depășește termenul. Aflând opțiunile din timp, are răgaz să se gândească la ele.",
    },
    toastHeading: null,
    toast: null,
    sources: [
      "DEV3",
      "FEEL",
      "LAB-BHR",
      "LAB-CHESTER",
      "LAB-KING",
      "LAB-SOM",
      "NHS-DORSET",
      "NHS-WK",
      "NICE-IOL",
      "RO-RM",
      "TOMMYS-MOVE",
    ],
  },
  {
    week: 39,
    babyHeading: { en: "Borrowed defences", ro: "Primește anticorpi de la mamă" },
    baby: {
      en: "By every definition, this is now full term. The baby’s skin has grown a tougher outer layer, ready for air, clothes and being handled. Your partner’s antibodies are still crossing the placenta, so the baby will start life with some of her defences on loan. Even these last days are being put to use.",
      ro: "După orice definiție, sarcina e acum la termen. Pielea bebelușului are un strat exterior mai rezistent, pregătit pentru aer, haine și atingeri. Anticorpii mamei trec în continuare prin placentă, așa că el va porni în viață cu o parte din apărarea ei. Nici aceste ultime zile nu trec degeaba.",
    },
    partner: {
      en: "A plug of mucus, called a show, may come away from the cervix. Labour can follow soon or be up to two weeks off. Bleeding is different: for that, or if you are unsure, phone now.",
      ro: "Poate elimina dopul gelatinos care închide colul uterin. Travaliul poate începe curând sau abia peste două săptămâni. Sângerarea e altceva: dacă apare sau dacă nu sunteți siguri, sunați imediat medicul.",
    },
    partnerFeelings: {
      en: "Every twinge may have her attention, and she can probably feel you watching too. Agree that she will tell you when there is news, so that she can sigh in peace.",
      ro: "Poate e atentă la fiecare junghi și te simte și pe tine cu ochii pe ea. Înțelegeți-vă că îți spune ea când e ceva, ca să poată ofta liniștită.",
    },
    dadActionHeading: { en: "Learn the back rub she likes", ro: "Învață masajul care îi place" },
    dadAction: {
      en: "Spend ten minutes one evening on her lower back and shoulders, while she sits or lies on her side and gives directions. Learn where, how firmly, and how she says stop. It is one of a partner’s real jobs in labour, and welcome however the baby is born.",
      ro: "Într-o seară, masează-i zece minute mijlocul și umerii, în timp ce ea stă așezată sau pe o parte și te îndrumă. Învață unde, cât de apăsat și când să te oprești. În travaliu e un ajutor adevărat și prinde bine oricum ar naște.",
    },
    selfCare: false,
    aroundNow: {
      en: "Planned caesareans are usually booked from this week. If she is having one, her clinic will explain how to prepare and whether you can be in the room.",
      ro: "Cezarienele programate se fac de obicei începând din această săptămână. Dacă e cazul ei, medicul îi va spune cum să se pregătească și dacă poți fi de față.",
    },
    toastHeading: null,
    toast: null,
    sources: ["ACOG-TERM", "DEV3", "LAB-CHEL", "LAB-KING", "NHS-WK", "PARTNER"],
  },
  {
    week: 40,
    babyHeading: { en: "The date is an estimate", ro: "Termenul e doar o estimare" },
    baby: {
      en: "Only four or five babies in a hundred arrive on their due date, so the day may pass like any other. Space is tight, but the baby should still move in the usual pattern, right through labour. Babies do not go quiet before birth: if movements lessen or change, phone the maternity unit now.",
      ro: "Doar patru sau cinci copii dintr-o sută se nasc exact la data calculată, așa că ziua poate trece ca oricare alta. Deși are loc puțin, bebelușul trebuie să miște ca de obicei, inclusiv în travaliu. Nu se „liniștește” înainte de naștere: dacă mișcă mai puțin sau altfel, sunați imediat medicul ori maternitatea.",
    },
    partner: {
      en: "Early labour can start, stop and start again over hours or days, which is tiring. If she thinks it has begun, phone her unit and let them tell you when to come in.",
      ro: "La început, contracțiile pot porni, se pot opri și pot reveni, ore sau chiar zile la rând, iar asta obosește. Dacă ea crede că a început travaliul, sunați medicul și aflați când să plecați.",
    },
    partnerFeelings: {
      en: "She has had this date in her head for months, and watching it arrive can be deflating. Each “any news?” is kindly meant, and may feel like being chased for something late.",
      ro: "Are data aceasta în minte de luni întregi și poate fi dezamăgită dacă nu se întâmplă nimic. Fiecare „n-ai născut încă?” e spus cu drag, dar poate suna a reproș.",
    },
    dadActionHeading: { en: "Take over the “any news?” messages", ro: "Răspunde tu la „ați născut?”" },
    dadAction: {
      en: "With her agreement, send one message to both families and your friends: “Nothing to report. We’ll tell you when there is. Until then, questions to me, please.” Then answer whatever comes, so she can mute her chats and leave the phone in another room.",
      ro: "Cu acordul ei, trimite un singur mesaj rudelor și prietenilor: „Încă nimic. Vă anunțăm noi când avem vești. Până atunci, întrebați-mă pe mine.” Apoi răspunde tu tuturor, ca ea să-și poată opri notificările și să uite o vreme de telefon.",
    },
    selfCare: false,
    aroundNow: {
      en: "She may have a check-up this week. Her doctor or midwife will say how they would like to follow her from here, and when to come back if labour has not started.",
      ro: "Poate avea un control săptămâna aceasta. Medicul ei îi va spune cum o urmărește de acum înainte și când să revină dacă travaliul nu începe.",
    },
    toastHeading: { en: "To the date on the calendar", ro: "Pentru ziua din calendar" },
    toast: {
      en: "To the date we have been telling everyone for months, and to the one person who was never informed. To you, for forty weeks I will never be able to repay. Whenever it happens, you have me.",
      ro: "Pentru data pe care o spunem tuturor de luni întregi și pentru singurul care n-a fost anunțat. Pentru tine și pentru patruzeci de săptămâni pe care n-am cum să ți le răsplătesc. Oricând va fi, te poți baza pe mine.",
    },
    sources: ["DUE", "LAB-KING", "LAB-SOM", "NHS-PLAN", "NHS-WK", "TOMMYS-MOVE"],
  },
  {
    week: 41,
    babyHeading: { en: "Past the date", ro: "Termenul a trecut" },
    baby: {
      en: "Doctors call this week “late term”. The creamy coating that protected the skin has largely gone, so a baby born now may look dry and peel a little at first. Movements should be just as they have been. If they slow, stop or change, phone the maternity unit at once, day or night.",
      ro: "Bebelușul se lasă așteptat. Stratul cremos care îl acoperea a dispărut în mare parte, așa că la naștere pielea lui poate fi uscată și se poate coji puțin. Mișcările trebuie să rămână aceleași. Dacă se răresc, se opresc sau se schimbă, sunați imediat medicul ori maternitatea, zi sau noapte.",
    },
    partner: {
      en: "Going past the due date is not unusual, though that may be little comfort to her back. She has probably heard every home trick for starting labour; leave those to one side and ask her clinic.",
      ro: "Depășirea termenului nu e ceva neobișnuit, chiar dacă asta n-o consolează prea mult. Probabil a auzit deja toate leacurile care ar grăbi nașterea; lăsați-le deoparte și întrebați medicul.",
    },
    partnerFeelings: {
      en: "She may be frustrated, and facing decisions about induction that she had hoped not to make. None of this is her doing, and it may help to hear that from you.",
      ro: "Poate e frustrată și are de luat, în privința nașterii provocate, hotărâri la care spera să nu ajungă. Nu a greșit cu nimic, și ar putea s-o ajute să audă asta de la tine.",
    },
    dadActionHeading: { en: "Take an hour off the waiting", ro: "Ia-ți o oră de pauză" },
    dadAction: {
      en: "You have been on alert for weeks too. Agree an hour with her, stay close to home with your phone on loud, and spend it on whatever settles you: a walk, a nap, a proper lunch. The next few days may be long, and you will want something in reserve.",
      ro: "Și tu stai în alertă de săptămâni întregi. Stabilește cu ea o oră, rămâi aproape de casă, cu soneria pornită, și fă ceva care te liniștește: o plimbare, un pui de somn, un prânz ca lumea. Zilele următoare pot fi lungi și vei avea nevoie de puteri.",
    },
    selfCare: true,
    aroundNow: {
      en: "Her doctor or midwife will usually discuss induction or extra monitoring now, and may offer a membrane sweep to encourage labour. She can ask about benefits and risks, and the choice is hers.",
      ro: "Medicul ei va discuta de obicei acum despre inducerea travaliului sau despre o supraveghere mai atentă; în unele țări se propune și decolarea membranelor. Ea poate întreba care sunt avantajele și riscurile fiecărei variante, iar hotărârea îi aparține.",
    },
    toastHeading: null,
    toast: null,
    sources: ["ACOG-TERM", "LAB-KING", "NHS-41", "NHS-42", "NHS-WK", "NICE-IOL", "TOMMYS-MOVE"],
  },
  {
    week: 42,
    babyHeading: { en: "Time to watch closely", ro: "Sub supraveghere atentă" },
    baby: {
      en: "From 42 weeks, a pregnancy is called post-term. Most babies remain healthy, but the risk of stillbirth is higher past this point, which is why her team will want to act or to check closely. Stay in close touch with them. Any change in the baby’s movements means phoning immediately, whatever the hour.",
      ro: "De la 42 de săptămâni, medicii vorbesc de sarcină prelungită. Cei mai mulți bebeluși rămân sănătoși, dar riscul ca un copil să se nască fără viață crește, de aceea echipa medicală va dori să intervină sau să-l urmărească îndeaproape. Țineți legătura cu medicii. La orice schimbare a mișcărilor, sunați imediat, indiferent de oră.",
    },
    partner: {
      en: "Most labours have started by now, and she may be worn out. If her waters break, she bleeds, has constant pain or feels unwell, phone the maternity unit without waiting for the next check.",
      ro: "În cele mai multe sarcini travaliul a început deja, iar ea poate fi epuizată. Dacă i se rupe apa, sângerează, are o durere continuă sau se simte rău, sunați imediat maternitatea, fără să așteptați controlul.",
    },
    partnerFeelings: {
      en: "By now she may be weary, worried and surrounded by other people’s opinions. It can help to have one person who listens to her and to her team, and stays steady.",
      ro: "Poate fi sătulă, îngrijorată și asaltată de părerile tuturor. O ajută să aibă alături un om care s-o asculte, să asculte și ce spun medicii și să-și păstreze cumpătul.",
    },
    dadActionHeading: { en: "Get the plan in writing today", ro: "Notează chiar azi planul medicului" },
    dadAction: {
      en: "Go with her to the clinic, or join the call, and write down the answers: what they recommend and why, when the next check or induction is, and who to ring overnight. If nothing is booked, phone them together now.",
      ro: "Mergi cu ea la control sau stai lângă ea când sună și notează răspunsurile: ce recomandă medicul și de ce, când e următoarea verificare sau inducerea și pe cine sunați noaptea. Dacă nu aveți nimic programat, sunați împreună chiar acum.",
    },
    selfCare: false,
    aroundNow: {
      en: "Induction is normally offered by now. If she prefers to wait, her clinic will offer closer monitoring of the baby. Her own doctor or midwife is the one to guide this decision.",
      ro: "În această etapă se propune de regulă inducerea travaliului. Dacă ea preferă să aștepte, bebelușul va fi monitorizat mai des. Hotărârea se ia împreună cu medicul ei, care îi cunoaște situația.",
    },
    toastHeading: null,
    toast: null,
    sources: ["ACOG-TERM", "CDC-HEAR", "LAB-KING", "NHS-42", "TOMMYS-MOVE"],
  },
];
