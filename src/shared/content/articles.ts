import type { Article } from "@/src/shared/domain/content";

export const ARTICLES: readonly Article[] = [
  {
    id: "labour",
    section: "birth",
    title: { en: "Labour and birth", ro: "Travaliul și nașterea" },
    summary: {
      en: "How it starts, when to phone and what you can do, including at a caesarean or an early birth.",
      ro: "Cum începe, când suni și ce poți face tu, inclusiv la o cezariană sau la o naștere prematură.",
    },
    body: {
      en: `You do not have to judge whether this is labour. Your part is to stay with her, make the call and deal with the practical side. Whatever her own maternity unit has told you comes first.
## How it starts
Early contractions can stop and start over hours or days. Her waters may break before labour or during it, as a gush or a trickle. A plug of mucus, called a show, can come away up to two weeks beforehand. If you see blood, phone.
## When to phone
Phone when she thinks labour has begun, or when contractions are regular, about five minutes apart and a minute long. Ring sooner if she has given birth before or the journey is long. Phone at once, at any hour, if:
- Her waters break. Note the time and the colour.
- She has any bleeding.
- The baby moves less, or differently.
- A contraction lasts over two minutes, or six or more come in ten minutes.
- She has constant, severe pain between contractions.
- She has a fever or feels unwell, or either of you is worried.
Call an ambulance on 112 (999 in the UK, 911 in the US) for heavy bleeding, a fit or loss of consciousness, if the cord can be seen or felt, or if she is pushing or the head is showing.
## The three stages
First, the cervix opens to 10 cm. Second, she pushes and the baby is born. Third, the placenta comes out. A first labour averages some 12 to 18 hours, but the early part alone can take up to 20, and hers may be far quicker.
## What you can do
- Offer sips of water, rub her back and help her change position.
- Breathe slowly with her. Keep questions for the gaps between contractions.
- Back her choices, pain relief included, even when they change.
- Help her be heard. If something is unclear, ask the staff to explain it again.
- Eat something yourself. If you feel faint, sit down and say so.
Whether you can be in the room depends on her wishes and the hospital’s rules, so ask well ahead. If you have to wait outside, agree who will bring you news.
## If it is a caesarean
A caesarean is an operation in which the baby is born through a cut in her belly and womb. It is a common way to be born. Planned ones are normally booked from 39 weeks; others are decided on the day, sometimes quickly.
Ask whether you can come into theatre, where to sit and when you can each hold the baby. If you are there, stay by her head and talk to her. Afterwards, take over the lifting and fetching, and ask the team what she should avoid while she heals.
## If the baby comes early
Before 37 weeks, any sign of labour means phoning at once. Do not wait for a pattern in the contractions, or to finish packing.
A baby born early may need care in a neonatal unit, and only the team can tell you what to expect. Ask when you can visit and how you can help with the baby’s care. If she cannot go yet, agree where she wants you to be, and bring back photos and news. Write down what you are told, and ask again as often as you need.`,
      ro: `Nu tu trebuie să stabilești dacă a început travaliul. Rolul tău e să stai cu ea, să dai telefon și să rezolvi partea practică. Indicațiile medicului ei au întotdeauna întâietate.
## Cum începe
Primele contracții se pot opri și relua timp de ore sau zile. Apa se poate rupe înainte de travaliu sau în timpul lui, dintr-odată ori câte puțin. Dopul gelatinos se poate elimina chiar și cu două săptămâni înainte. Dacă vezi sânge, sună.
## Când suni
Sună când ea crede că a început travaliul sau când contracțiile sunt regulate, cam la cinci minute, și țin în jur de un minut. Sună mai devreme dacă a mai născut sau dacă drumul e lung. Sună imediat, la orice oră, dacă:
- I se rupe apa. Notează ora și culoarea lichidului.
- Sângerează, oricât de puțin.
- Bebelușul mișcă mai puțin sau altfel.
- O contracție ține peste două minute sau are cel puțin șase în zece minute.
- Are o durere puternică și continuă între contracții.
- Are febră, se simte rău sau unul dintre voi e îngrijorat.
Cheamă ambulanța la 112 (999 în Regatul Unit, 911 în SUA) dacă sângerează abundent, are convulsii, își pierde cunoștința, se vede ori se simte cordonul, a început să împingă sau se vede capul.
## Cele trei etape
Mai întâi, colul se dilată până la 10 cm. Apoi ea împinge și se naște copilul. La urmă iese placenta. Primul travaliu durează în medie 12-18 ore, dar numai faza de început poate ține până la 20, iar al ei poate fi mult mai rapid.
## Ce poți face tu
- Oferă-i câte o gură de apă, masează-i spatele și ajut-o să schimbe poziția.
- Respiră rar, odată cu ea. Păstrează întrebările pentru pauzele dintre contracții.
- Susține-i alegerile, inclusiv în privința anesteziei, chiar dacă se răzgândește.
- Ajut-o să fie ascultată. Dacă ceva nu e clar, cere să vi se explice din nou.
- Mănâncă și tu ceva. Dacă amețești, așază-te și spune.
Prezența ta în sală depinde de dorința ei și de regulile spitalului, așa că întreabă din timp. Dacă aștepți afară, stabiliți cine îți aduce vești.
## Dacă naște prin cezariană
Cezariana e operația prin care copilul se naște printr-o incizie în abdomen și uter. E un fel obișnuit de a veni pe lume. Cele planificate se programează de regulă de la 39 de săptămâni; altele se hotărăsc pe loc, uneori repede.
Întreabă dacă poți intra în sala de operație, unde să stai și când puteți ține copilul în brațe. Dacă ești acolo, stai lângă capul ei și vorbește-i. După aceea, ridicatul și căratul sunt treaba ta. Întreabă medicul ce trebuie să evite până se vindecă.
## Dacă naște prematur
Înainte de 37 de săptămâni, orice semn de travaliu înseamnă telefon imediat. Nu aștepta să devină contracțiile regulate și nu sta să termini bagajul.
Un copil născut prematur poate avea nevoie de îngrijire în secția de neonatologie și doar medicii vă pot spune la ce să vă așteptați. Întreabă când îl poți vedea și cum poți ajuta. Dacă ea încă nu poate merge la el, întreab-o unde vrea să fii și adu-i poze și vești. Notează ce ți se spune și întreabă din nou ori de câte ori ai nevoie.`,
    },
    sources: [
      "LAB-KING",
      "LAB-SOM",
      "LAB-CHEL",
      "LAB-CHESTER",
      "TOMMYS-MOVE",
      "RO-RM",
      "RO-SANADOR",
      "RO-TRAV",
      "PARTNER",
      "RO-TVR",
      "RO-CS",
      "NHS-WK",
      "ACOG-TERM",
      "EU-112",
      "TX-HEAR",
    ],
  },
  {
    id: "birth-plan",
    section: "birth",
    title: { en: "The birth plan", ro: "Planul de naștere" },
    summary: {
      en: "One page of her preferences, and how to speak up for them when the day takes its own course.",
      ro: "O pagină cu preferințele ei și cum le susții atunci când lucrurile iau altă întorsătură.",
    },
    body: {
      en: `A birth plan is a short note that tells the staff what matters to her. It cannot decide how the birth will go. Most of its value is in the talking beforehand, so that on the day you know her mind without having to ask in the middle of a contraction.
## Whose plan it is
The decisions about her body are hers. You can find things out, ask questions, do the typing and say honestly what you feel able to do. If you disagree with something, talk about it now, at home.
Start early in the third trimester and aim to finish by about 36 weeks. Go through it with her doctor or midwife, who can say what suits her pregnancy and what the hospital offers.
## Ask the hospital first
- Can a companion stay for labour, for the birth and for a caesarean? Rules differ, and a shared labour room can rule it out.
- Which kinds of pain relief are available, and at night too?
- Does the baby stay with her afterwards, and when can you visit?
- Is there anything to book, sign or pay for in advance?
## What to put in it
- Who she wants with her, and who she does not.
- What helps her feel calm: low light, music, quiet, being told each step.
- Positions she would like to try, and whether she wants to move around.
- Pain relief she would like, would consider or would prefer to avoid.
- Her wishes if she needs an induction, help with instruments or a caesarean.
- Who holds the baby first, skin to skin, and who cuts the cord.
- How she would like to feed the baby.
- Allergies, medicines, language or religious needs, and any past experience she wants the staff to know about.
Keep it to one page, with the three things that matter most at the top. Put two copies in the hospital bag and a photo on your phone.
## When the plan changes
Some births go nothing like the page, and that is nobody’s failure. When something new is suggested and there is time, four questions help:
- Why do you recommend it now?
- What are the benefits and the risks?
- What else could we do, and what happens if we wait?
- Can we have a minute to talk?
In an emergency there may be no minute. Let the team work, stay where she can hear you if you are allowed to, and ask for a full explanation afterwards.
## Speaking up for her
Helping her be heard is one of a birth partner’s real jobs. Check with her first, then say it calmly: “She would like to know what is happening before you start.” If she can answer for herself, leave her room to.
What she says on the day outranks what she wrote. If she planned to do without an epidural and now wants one, help her ask for it. Agree one last thing in advance: if she and the baby have to be in different rooms, which of them does she want you with?`,
      ro: `Planul de naștere e o notă scurtă din care personalul află ce contează pentru ea. Nu poate hotărî cum va decurge nașterea. Cel mai mult ajută discuțiile de dinainte: în ziua aceea vei ști ce își dorește, fără s-o întrebi în mijlocul unei contracții.
## Al cui e planul
Deciziile despre corpul ei îi aparțin. Tu poți să te informezi, să pui întrebări, să scrii planul și să spui sincer ce te simți în stare să faci. Dacă nu ești de acord cu ceva, vorbiți acum, acasă.
Începeți odată cu trimestrul al treilea și încercați să-l terminați până pe la 36 de săptămâni. Discutați-l cu medicul sau cu moașa, care vă pot spune ce se potrivește sarcinii ei și ce oferă maternitatea.
## Întrebați întâi la maternitate
- Poate avea un însoțitor în travaliu, la naștere și la cezariană? Regulile diferă, iar într-o sală de travaliu comună s-ar putea să nu fie permis.
- Ce metode de calmare a durerii există? Sunt disponibile și noaptea?
- Rămâne bebelușul în salon cu ea? Când îi poți vizita?
- Trebuie programat, semnat sau plătit ceva dinainte?
## Ce scrieți în el
- Pe cine vrea alături și pe cine nu.
- Ce o liniștește: lumină slabă, muzică, tăcere, să i se explice fiecare pas.
- Ce poziții ar vrea să încerce și dacă vrea să se poată mișca.
- Ce își dorește pentru durere, ce ar lua în calcul și ce ar prefera să evite.
- Ce preferă dacă e nevoie de inducerea travaliului, de forceps, ventuză sau cezariană.
- Cine ține primul copilul, piele pe piele, și cine taie cordonul.
- Cum ar vrea să hrănească bebelușul.
- Alergii, medicamente, nevoi legate de limbă sau credință și orice experiență trecută despre care vrea să știe personalul.
Ajunge o pagină, cu cele mai importante trei lucruri la început. Pune două exemplare în bagajul de maternitate și păstrează o poză în telefon.
## Când planul se schimbă
Unele nașteri nu seamănă deloc cu ce scrie pe hârtie, iar asta nu e eșecul nimănui. Când vi se propune ceva nou și este timp, vă ajută patru întrebări:
- De ce recomandați asta acum?
- Care sunt beneficiile și riscurile?
- Ce altceva se poate face și ce se întâmplă dacă așteptăm?
- Ne lăsați un minut să vorbim?
Într-o urgență, minutul acela poate lipsi. Lasă echipa să lucreze, rămâi unde te poate auzi ea, dacă ai voie, și cere toate explicațiile după aceea.
## Cum vorbești în numele ei
Unul dintre rolurile însoțitorului e s-o ajute să fie ascultată. Întreab-o întâi pe ea, apoi spune calm: „Ar vrea să știe ce urmează înainte să începeți.” Dacă poate răspunde singură, las-o s-o facă.
Ce spune în ziua nașterii cântărește mai mult decât ce a scris. Dacă plănuia să nască fără epidurală și acum o vrea, ajut-o s-o ceară. Mai stabiliți dinainte un lucru: dacă ea și bebelușul trebuie să stea în locuri diferite, lângă care dintre ei vrea să fii?`,
    },
    sources: ["PARTNER", "NHS-DORSET", "RO-TVR", "BAG"],
  },
  {
    id: "postpartum",
    section: "after",
    title: { en: "The first weeks at home", ro: "Primele săptămâni acasă" },
    summary: {
      en: "Her recovery, your share of the baby’s care, safe sleep and the signs that need a call.",
      ro: "Recuperarea ei, partea ta din îngrijirea bebelușului, somnul în siguranță și semnele la care suni.",
    },
    body: {
      en: `She is recovering from a birth, perhaps from an operation too, while you both get to know someone new on very little sleep. A day when everyone has been fed and has had some rest is a good day.
## Her recovery
Before you leave hospital, ask what bleeding and pain to expect, how to look after any stitches, when her check-up is and which number to ring at night. Write the answers down.
At home, take over meals, washing and shopping without waiting to be asked. Keep water and food within her reach. Agree on visitors together, and be the one who says “not today”.
## Your share of the baby
Nappies, baths, winding and settling can all be yours from the start. Ask the midwife to show you, then practise. However the baby is fed, back her choice, and ask for help early if feeding hurts or worries either of you.
If the crying becomes too much, lay the baby face up in the cot, step out for a few minutes and phone someone. Never shake a baby.
## Safe sleep
These steps lower the risk of sudden infant death. They apply to every sleep, day and night.
- Lay the baby on their back, never on the side or front.
- Use their own cot or basket, in the same room as you for the first six months.
- Choose a firm, flat mattress, with no pillow, bumper, toy or loose bedding.
- Keep the head uncovered and the feet at the foot of the cot. Do not let the baby overheat.
- Never fall asleep with the baby on a sofa or armchair. If you feel drowsy, put the baby in the cot first.
- Avoid alcohol, and keep the home and car free of smoke.
The cot is the place for sleep. Above all, never share a bed with the baby if either of you smokes or has had alcohol, drugs or medicine that causes drowsiness, or if the baby was premature or very small.
## When she needs help
Warning signs count for a full year after the birth. Call an ambulance on 112 (999 in the UK, 911 in the US) for heavy bleeding, a fit, collapse, chest pain or difficulty breathing.
Phone her doctor or midwife at once for a temperature of 38 °C or more, a bad headache, changes in her sight, a swollen face or hands, severe belly pain, bad-smelling discharge, or a swollen, red or painful leg. Confusion or thoughts of harm need emergency help. Always say that she has recently given birth.
## When the baby needs help
Call an ambulance if the baby is not breathing, turns blue, cannot be woken, has a fit, vomits green or has a rash that stays when pressed.
Phone at once if the baby has a temperature of 38 °C or more, feels cold, grunts or breathes fast, is floppy, looks yellow, is not feeding or has far fewer wet nappies.
These lists are not complete. If something feels wrong, phone now.`,
      ro: `Ea se reface după naștere, poate și după o operație, în timp ce amândoi faceți cunoștință cu un om nou, aproape pe nedormite. O zi în care toată lumea a mâncat și s-a odihnit puțin e o zi bună.
## Recuperarea ei
Înainte de externare, întreabă la ce sângerare și la ce dureri să vă așteptați, cum se îngrijesc firele, când are control și la ce număr suni noaptea. Notează răspunsurile.
Acasă, preia mesele, rufele și cumpărăturile fără să ți se ceară. Lasă-i apă și mâncare la îndemână. Hotărâți împreună ce vizite primiți și fii tu cel care spune „azi nu”.
## Partea ta
Poți de la început să schimbi scutece, să-i faci baie bebelușului, să-l ajuți să scoată aerul și să-l adormi. Cere să ți se arate în maternitate, apoi exersează. Oricum ar fi hrănit bebelușul, susține alegerea ei. Cereți ajutor devreme dacă alăptarea doare sau mesele lui vă îngrijorează.
Dacă nu mai suporți plânsul, pune bebelușul pe spate în pătuț, ieși câteva minute și sună pe cineva. Nu-l scutura niciodată.
## Somnul în siguranță
Regulile acestea scad riscul de moarte subită a sugarului. Se aplică la fiecare somn, ziua și noaptea.
- Culcă-l pe spate, niciodată pe o parte sau pe burtă.
- Doarme în pătuțul sau coșulețul lui, în aceeași cameră cu voi, în primele șase luni.
- Salteaua e fermă și plată, fără pernă, apărători, jucării sau așternuturi nefixate.
- Capul rămâne descoperit, iar picioarele stau la capătul pătuțului. Nu-l încălzi prea tare.
- Nu adormi niciodată cu el pe canapea sau în fotoliu. Dacă te ia somnul, pune-l întâi în pătuț.
- Evită alcoolul. În casă și în mașină nu se fumează.
Locul de dormit e pătuțul. Mai ales, nu dormiți niciodată în pat cu el dacă unul dintre voi fumează ori a consumat alcool, droguri sau medicamente care dau somnolență, nici dacă s-a născut prematur sau foarte mic.
## Când are ea nevoie de ajutor
Semnele de alarmă contează un an întreg după naștere. Cheamă ambulanța la 112 (999 în Regatul Unit, 911 în SUA) dacă sângerează abundent, are convulsii, se prăbușește, o doare în piept sau respiră greu.
Sună imediat medicul dacă are 38 °C sau mai mult, o durere de cap puternică, tulburări de vedere, fața sau mâinile umflate, dureri mari de burtă, scurgeri urât mirositoare sau un picior umflat, roșu ori dureros. Dacă e confuză sau se gândește să-și facă rău ori să-i facă rău copilului, cere ajutor de urgență. Spune de fiecare dată că a născut de curând.
## Când are bebelușul nevoie de ajutor
Cheamă ambulanța dacă nu respiră, se învinețește, nu poate fi trezit, are convulsii, vărsături verzi sau pete care nu dispar la apăsare.
Sună imediat medicul dacă are 38 °C sau mai mult, e rece la atingere, geme ori respiră repede, e moale, are pielea galbenă, nu mănâncă sau udă mult mai puține scutece.
Listele nu sunt complete. Dacă simți că ceva nu e în regulă, sună acum.`,
    },
    sources: [
      "SLEEP",
      "SLEEP2",
      "SMOKE",
      "RO-NN",
      "CDC-HEAR",
      "TX-HEAR",
      "LAB-CHESTER",
      "MUMBABY",
      "BABY-ILL",
      "NCT-ILL",
      "EU-112",
    ],
  },
  {
    id: "mental-health",
    section: "wellbeing",
    title: { en: "Mental health, hers and yours", ro: "Sănătatea mintală, a ei și a ta" },
    summary: {
      en: "What to notice in her and in yourself, how to bring it up and when it is an emergency.",
      ro: "La ce să fii atent la ea și la tine, cum deschizi subiectul și când e o urgență.",
    },
    body: {
      en: `Expecting a baby can bring joy, doubt and fear in the same afternoon. It can also bring illness that needs treatment, for either parent. You do not have to work out which is which. If one of you is struggling, that is enough to talk to a doctor or midwife.
## For her
About 1 in 10 women has a mental health condition during pregnancy, most often depression. After the birth, more than 1 in 10 has postnatal depression, which can begin at any point in the first year. With help, most recover fully.
The baby blues come in the first week and are gone within two. Low mood that lasts longer, or starts later, may be depression. You need not wait two weeks to ask. Things you might notice:
- Sadness that stays, or no enjoyment in anything.
- Exhaustion, or being unable to sleep when she has the chance.
- Pulling away from you and from other people.
- Finding it hard to concentrate or to feel close to the baby.
- Frightening thoughts.
## How to bring it up
Choose a quiet moment and say what you have seen, without a label: “You haven’t seemed yourself lately. How is it really going?” Then listen. You do not need an answer, and reminding her of what she has to be glad about will not help.
Offer to book the appointment and go with her. Meanwhile, make the days lighter: cook, take the calls and protect some time for her to sleep.
## For you
About 1 in 10 fathers has depression during the pregnancy or the first year. It is more likely when the mother is depressed too, so if she is unwell, keep an eye on yourself.
Ask yourself now and then: do I still enjoy anything? Am I snapping at people, hiding in work or avoiding home? Can I switch off? If you do not like the answers, book a visit to your own doctor. One sentence will get you started: “With the baby and everything, I haven’t been myself for a while.”
- Tell one friend or relative how you really are.
- Take turns to rest, and accept help when it is offered.
- Keep one small thing in the week that is yours, and make sure she has one too.
- Avoid alcohol. If that is hard, tell your doctor and ask for help with stopping.
Her having a harder time does not cancel yours. You can both have help at once.
## When it is an emergency
Postpartum psychosis affects about 1 in 1,000 mothers. It starts suddenly in the first days or weeks after birth, often in someone who has never been mentally ill. She may be confused or unusually high, see or hear things, or believe things that are not true. She may not realise that she is ill, so it falls to you to act. Get emergency help at once, and stay with her and the baby.
If either of you has thoughts of suicide, self-harm or harming the baby, call 112 (999 in the UK, 911 in the US) now. Ask someone you trust to come and be with you.`,
      ro: `Când aștepți un copil, bucuria, îndoiala și frica pot încăpea în aceeași după-amiază. Uneori apare și o boală care are nevoie de tratament, la oricare dintre părinți. Nu tu trebuie să deosebești emoțiile de boală. Dacă unuia dintre voi îi e greu, e un motiv suficient să vorbiți cu medicul.
## La ea
Cam o femeie din zece are o tulburare psihică în sarcină, cel mai des depresie. După naștere, mai mult de una din zece are depresie post-partum, care poate începe oricând în primul an. Cu ajutor, cele mai multe își revin complet.
Tristețea de după naștere, numită și „baby blues”, apare în prima săptămână și trece în cel mult două. O stare care ține mai mult sau începe mai târziu poate fi depresie. Nu trebuie să aștepți două săptămâni ca să întrebi. Ce ai putea observa:
- E mereu tristă sau n-o mai bucură nimic.
- E epuizată sau nu poate dormi nici când are ocazia.
- Se îndepărtează de tine și de ceilalți.
- Îi e greu să se concentreze sau să se simtă aproape de bebeluș.
- Are gânduri care o sperie.
## Cum deschizi subiectul
Alege un moment liniștit și spune ce ai văzut, fără etichete: „Parcă nu mai ești tu în ultima vreme. Cum îți e, de fapt?” Apoi ascultă. Nu trebuie să ai o soluție și n-o ajută să-i amintești câte motive de bucurie are.
Oferă-te să faci programarea și să mergi cu ea. Până atunci, ușurează-i zilele: gătește, răspunde tu la telefoane și ai grijă să poată dormi.
## La tine
Cam un tată din zece are depresie în timpul sarcinii sau în primul an. Riscul e mai mare când și mama are depresie, așa că, dacă ei nu-i e bine, fii atent și la tine.
Întreabă-te din când în când: mă mai bucură ceva? Mă răstesc la oameni, mă ascund în muncă, amân să ajung acasă? Mă mai pot relaxa? Dacă nu-ți plac răspunsurile, programează-te la medicul de familie. Ajunge o frază ca să începi: „Cu copilul și cu toate, de la o vreme nu mai sunt eu.”
- Spune-i unui prieten sau unei rude cum îți e cu adevărat.
- Odihniți-vă pe rând și primiți ajutorul care vi se oferă.
- Păstrează în fiecare săptămână ceva doar al tău și ai grijă să aibă și ea.
- Evită alcoolul. Dacă ți-e greu, spune-i medicului și cere-i ajutor ca să renunți.
Chiar dacă ei îi e mai greu, și greul tău contează. Puteți primi ajutor amândoi.
## Când e o urgență
Psihoza post-partum apare cam la o mamă dintr-o mie. Începe brusc, în primele zile sau săptămâni după naștere, adesea la femei care n-au avut niciodată o boală psihică. Ea poate fi confuză sau neobișnuit de euforică, poate vedea, auzi ori crede lucruri care nu sunt reale. S-ar putea să nu-și dea seama că e bolnavă, așa că tu trebuie să acționezi. Cere imediat ajutor de urgență și rămâi cu ea și cu bebelușul.
Dacă unul dintre voi se gândește să-și ia viața, să-și facă rău sau să-i facă rău copilului, sună acum la 112 (999 în Regatul Unit, 911 în SUA). Cheamă un om de încredere să stea cu voi.`,
    },
    sources: ["FEEL", "WHO-MH", "PND", "PPP", "MUMBABY", "PAULSON", "CAMERON", "RAO", "CDC-HEAR", "EU-112"],
  },
  {
    id: "loss",
    section: "wellbeing",
    title: { en: "If you lose the pregnancy", ro: "Dacă pierdeți sarcina" },
    summary: {
      en: "Looking after her health, getting through the first days and making room for your own grief.",
      ro: "Cum ai grijă de sănătatea ei, cum treceți prin primele zile și cum faci loc și durerii tale.",
    },
    body: {
      en: `If this has happened to you, we are so sorry. However early or late it came, and even if it followed a decision you never wanted to face, it is your loss too. Read only what you need today.
## Her health comes first
If she is pregnant and has bleeding or pain, phone her doctor or midwife now. Only they can tell you what is happening.
During or after a loss, call an ambulance on 112 (999 in the UK, 911 in the US) for heavy bleeding, sudden intense pain, a fit, collapse, chest pain or difficulty breathing. Phone her team at once for a temperature of 38 °C or more, bad-smelling discharge, lasting belly pain, shoulder-tip pain, dizziness, a bad headache, changes in her sight or a swollen, painful leg. This list is not complete: if something feels wrong, phone.
## Looking for a reason
Up to about 1 in 5 confirmed pregnancies ends in miscarriage, mostly in the first 12 weeks. Later losses happen too. Being common does not make it small.
You may both go back over everything you did. A stressful day, exercise or sex does not cause a miscarriage. Take your questions to the doctor. If she blames herself, tell her that it is not her fault, as often as she needs to hear it.
## At the hospital
It is hard to take anything in, so write things down. You can ask:
- What are her choices, and how long does she have to decide?
- What should we expect in the next days, and whom do we ring at night?
- Can any tests tell us why, and is there a follow-up visit?
- Is there a counsellor or a group for bereaved parents?
After a later loss, you can ask about seeing or holding your baby, photographs, handprints and a funeral. You may want all of it, some of it or none, and the two of you may choose differently.
## Being with her
“I’m so sorry, and I’m here” is enough. Leave out anything that begins with “at least”, and let talk of another pregnancy wait. Use the words she uses, and the name if you had chosen one.
Offer to tell people, cancel bookings and deal with messages. Ask before you put away anything you had bought. You can each ask your employer or doctor about time off.
## Your own grief
People may ask how she is and forget to ask about you. You might feel sad, angry, numb or simply busy, and the two of you may grieve at different speeds. That is no measure of who cared more. Let her see some of it, and tell one other person as well.
Dates can be hard, the due date among them. Decide together whether you want to mark it or just keep the day free.
If either of you cannot sleep, eat or get through the day, phone a doctor, however much time has passed. If either of you has thoughts of suicide or self-harm, call the emergency number now.`,
      ro: `Dacă vi s-a întâmplat, ne pare nespus de rău. Oricât de devreme sau de târziu ar fi fost, chiar dacă a urmat unei decizii pe care n-ați fi vrut s-o luați niciodată, e și pierderea ta. Citește doar cât ai nevoie azi.
## Întâi, sănătatea ei
Dacă e însărcinată și sângerează sau are dureri, sună acum medicul. Doar el vă poate spune ce se întâmplă.
În timpul pierderii sau după, cheamă ambulanța la 112 (999 în Regatul Unit, 911 în SUA) dacă sângerează abundent, are o durere bruscă și foarte puternică, are convulsii, se prăbușește, o doare în piept sau respiră greu. Sună imediat medicul dacă are 38 °C sau mai mult, scurgeri urât mirositoare, dureri de burtă care nu trec, durere în vârful umărului, amețeli, o durere de cap puternică, tulburări de vedere sau un picior umflat și dureros. Lista nu este completă: dacă simți că ceva nu e în regulă, sună.
## Când cauți un motiv
Până la o sarcină confirmată din cinci se pierde, cel mai des în primele 12 săptămâni. Există și pierderi mai târzii. Faptul că se întâmplă des nu face durerea mai mică.
Poate veți relua în minte tot ce ați făcut. O zi stresantă, mișcarea sau sexul nu provoacă pierderea sarcinii. Puneți-i medicului toate întrebările. Dacă ea se învinovățește, spune-i, de câte ori are nevoie, că nu e vina ei.
## La spital
E greu să reții ceva în asemenea clipe, așa că notează. Poți întreba:
- Ce variante are și cât timp are ca să hotărască?
- La ce să ne așteptăm în zilele următoare și pe cine sunăm noaptea?
- Există analize care ar putea arăta cauza? Când revenim la control?
- Există un psiholog sau un grup pentru părinți în doliu?
După o pierdere târzie, puteți întreba dacă vă puteți vedea copilul sau îl puteți ține în brațe, dacă puteți păstra fotografii ori amprente și cum se face înmormântarea. Puteți dori toate acestea, o parte sau nimic, și nu trebuie să alegeți amândoi la fel.
## Alături de ea
„Îmi pare atât de rău. Sunt aici” e de ajuns. Lasă deoparte tot ce începe cu „măcar” sau cu „sunteți tineri” și amână discuția despre o altă sarcină. Folosește cuvintele pe care le folosește ea, și numele, dacă îl aleseserăți.
Oferă-te să-i anunți pe ceilalți, să anulezi programările și să răspunzi la mesaje. Întreab-o înainte să strângi lucrurile cumpărate. Puteți întreba fiecare, la serviciu sau la medic, despre zile libere.
## Durerea ta
Lumea poate întreba cum e ea și poate uita să întrebe de tine. Poți fi trist, furios, amorțit sau doar mereu ocupat, iar doliul vostru poate avea ritmuri diferite. Asta nu arată cine a iubit mai mult. Las-o să vadă și ea ce simți și mai vorbește cu un om apropiat.
Unele zile pot fi mai grele, cum e cea în care ar fi fost termenul. Hotărâți împreună dacă vreți s-o marcați cumva sau doar s-o lăsați liberă.
Dacă unul dintre voi nu poate dormi, mânca sau duce ziua la capăt, sună la medic, oricât timp ar fi trecut. Dacă unul dintre voi se gândește să-și ia viața sau să-și facă rău, sună acum la numărul de urgență.`,
    },
    sources: ["LOSS", "LOSS-MYTH", "CDC-HEAR", "TX-HEAR", "MAMA", "LAB-CHESTER", "EU-112"],
  },
];
