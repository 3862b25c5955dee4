import type { GlossaryTerm } from "@/src/shared/domain/content";

export const GLOSSARY: readonly GlossaryTerm[] = [
  {
    term: { en: "Due date", ro: "Data probabilă a nașterii (DPN)" },
    definition: {
      en: "The day she reaches 40 weeks, worked out from her last period or a scan. Only about 1 baby in 20 is born on it.",
      ro: "Ziua în care împlinește 40 de săptămâni, calculată după ultima menstruație sau după ecografie. Doar cam un copil din 20 se naște chiar atunci.",
    },
  },
  {
    term: { en: "Last menstrual period (LMP)", ro: "Data ultimei menstruații (DUM)" },
    definition: {
      en: "The first day of her last period, from which the weeks are counted. Conception comes about two weeks later.",
      ro: "Prima zi a ultimei menstruații, de la care se numără săptămânile. Concepția are loc cam două săptămâni mai târziu.",
    },
  },
  {
    term: { en: "Gestational age", ro: "Vârstă gestațională" },
    definition: {
      en: "How far along the pregnancy is, in completed weeks and days. In her notes, 27+6 means 27 weeks and 6 days.",
      ro: "Vârsta sarcinii, în săptămâni împlinite și zile. În acte, 27+6 înseamnă 27 de săptămâni și 6 zile.",
    },
  },
  {
    term: { en: "Trimester", ro: "Trimestru" },
    definition: {
      en: "One of the three parts of a pregnancy. In this app, the second starts at week 14 and the third at week 28.",
      ro: "Una dintre cele trei părți ale sarcinii. În această aplicație, al doilea începe în săptămâna 14, iar al treilea în săptămâna 28.",
    },
  },
  {
    term: { en: "Term", ro: "La termen" },
    definition: {
      en: "From 37 weeks up to 42. From 42 weeks, a pregnancy is called post-term.",
      ro: "De la 37 până la 42 de săptămâni. De la 42 de săptămâni se vorbește despre sarcină prelungită.",
    },
  },
  {
    term: { en: "Preterm birth", ro: "Naștere prematură" },
    definition: {
      en: "Birth before 37 weeks. Any sign of labour before then means phoning at once.",
      ro: "Nașterea înainte de 37 de săptămâni. Orice semn de travaliu până atunci înseamnă telefon imediat la medic.",
    },
  },
  {
    term: { en: "Embryo", ro: "Embrion" },
    definition: {
      en: "The medical word for the baby in the first weeks, until about week 10.",
      ro: "Denumirea medicală a bebelușului în primele săptămâni, până în jurul săptămânii 10.",
    },
  },
  {
    term: { en: "Fetus", ro: "Făt" },
    definition: {
      en: "The medical word for the baby from about week 10 until birth.",
      ro: "Denumirea medicală a bebelușului din jurul săptămânii 10 până la naștere.",
    },
  },
  {
    term: { en: "Obstetrician", ro: "Medic obstetrician" },
    definition: {
      en: "A doctor who specialises in pregnancy and birth.",
      ro: "Medicul specializat în sarcină și naștere. În vorbirea curentă i se spune ginecolog.",
    },
  },
  {
    term: { en: "Midwife", ro: "Moașă" },
    definition: {
      en: "A health professional trained to care for mother and baby through pregnancy, birth and the weeks after.",
      ro: "Cadru medical pregătit să îngrijească mama și copilul în sarcină, la naștere și în săptămânile de după.",
    },
  },
  {
    term: { en: "Booking visit", ro: "Luare în evidență" },
    definition: {
      en: "The first full appointment, when the pregnancy is registered, her history is taken and tests are arranged.",
      ro: "Prima consultație, la care sarcina este înregistrată, se discută istoricul medical și se recomandă analizele.",
    },
  },
  {
    term: { en: "Maternity notes", ro: "Carnetul gravidei" },
    definition: {
      en: "The record of her visits, tests and scans, on paper or in an app. Take it to every appointment and to the birth.",
      ro: "Documentul în care se trec consultațiile, analizele și ecografiile. Luați carnetul sau dosarul cu analize la fiecare control și la naștere.",
    },
  },
  {
    term: { en: "Maternity triage", ro: "Camera de gardă" },
    definition: {
      en: "The part of the maternity unit that assesses urgent worries and possible labour, day and night.",
      ro: "Locul din maternitate unde sunt evaluate urgențele și semnele de travaliu, zi și noapte.",
    },
  },
  {
    term: { en: "Ultrasound scan", ro: "Ecografie" },
    definition: {
      en: "An examination that uses sound waves to show the baby on a screen. It can find some conditions, but not all.",
      ro: "Examinare cu ultrasunete care arată bebelușul pe un ecran. Poate descoperi unele afecțiuni, dar nu pe toate.",
    },
  },
  {
    term: { en: "12-week scan", ro: "Morfologie de trimestrul I" },
    definition: {
      en: "A scan near the end of the first trimester that measures the baby and may be part of screening. It can change the due date.",
      ro: "Ecografia de la aproximativ 11-13 săptămâni, la care bebelușul este măsurat și se face screening. În urma ei, termenul se poate modifica.",
    },
  },
  {
    term: { en: "Anomaly scan", ro: "Morfologie de trimestrul II" },
    definition: {
      en: "A detailed check of the baby’s bones, heart, brain, spine, face, kidneys and belly, around the middle of pregnancy.",
      ro: "Ecografie amănunțită, pe la mijlocul sarcinii, care verifică oasele, inima, creierul, coloana, fața, rinichii și abdomenul bebelușului.",
    },
  },
  {
    term: { en: "Nuchal translucency", ro: "Translucență nucală" },
    definition: {
      en: "The fluid at the back of the baby’s neck, measured on a scan at 11 to 14 weeks as part of screening.",
      ro: "Lichidul de la ceafa bebelușului, măsurat la ecografie între 11 și 14 săptămâni, ca parte din screening.",
    },
  },
  {
    term: { en: "Crown-rump length (CRL)", ro: "Lungime cranio-caudală (CRL, LCC)" },
    definition: {
      en: "The baby’s length from the top of the head to the bottom, as measured on early scans.",
      ro: "Lungimea bebelușului din creștet până la șezut, măsurată la primele ecografii.",
    },
  },
  {
    term: { en: "Screening", ro: "Screening" },
    definition: {
      en: "A test that estimates the chance of a condition and does not diagnose it. She can accept or decline.",
      ro: "Testare care estimează riscul unei afecțiuni, fără să pună un diagnostic. Ea o poate accepta sau refuza.",
    },
  },
  {
    term: { en: "Combined test", ro: "Dublu test" },
    definition: {
      en: "A blood test read together with the nuchal scan. It estimates the chance of Down’s, Edwards’ and Patau’s syndromes.",
      ro: "Analiză de sânge interpretată împreună cu translucența nucală. Estimează riscul de sindrom Down, Edwards și Patau.",
    },
  },
  {
    term: { en: "Non-invasive prenatal test (NIPT)", ro: "Test prenatal neinvaziv (NIPT)" },
    definition: {
      en: "A test of her blood, possible from week 10, for the chance of some chromosome conditions. It is screening, not a diagnosis.",
      ro: "Analiză din sângele ei, posibilă din săptămâna 10, pentru riscul unor anomalii cromozomiale. Este screening, nu diagnostic.",
    },
  },
  {
    term: { en: "Amniocentesis", ro: "Amniocenteză" },
    definition: {
      en: "A test in which a little of the fluid around the baby is taken with a fine needle. Her doctor explains what it can show and its risks.",
      ro: "Recoltarea, cu un ac subțire, a unei cantități mici din lichidul din jurul bebelușului. Medicul vă explică ce poate arăta și ce riscuri are.",
    },
  },
  {
    term: { en: "Glucose tolerance test", ro: "Test de toleranță la glucoză (TTGO)" },
    definition: {
      en: "Blood tests before and after a glucose drink, to look for gestational diabetes. Where offered, it is usually at 24 to 28 weeks.",
      ro: "Analize de sânge înainte și după ce bea o soluție de glucoză, pentru depistarea diabetului gestațional. Se face de obicei la 24-28 de săptămâni.",
    },
  },
  {
    term: { en: "Gestational diabetes", ro: "Diabet gestațional" },
    definition: {
      en: "High blood sugar that first appears in pregnancy. If it is found, her team plans her care with her.",
      ro: "Glicemie crescută, apărută pentru prima dată în sarcină. Dacă este depistat, medicul stabilește cu ea ce e de făcut.",
    },
  },
  {
    term: { en: "Group B strep", ro: "Streptococ de grup B (SGB)" },
    definition: {
      en: "A bacterium that some women carry. Some countries test for it with a swab late in pregnancy and offer carriers an antibiotic in labour.",
      ro: "Bacterie pe care o poartă unele femei. În unele țări se caută printr-o cultură spre finalul sarcinii, iar purtătoarelor li se oferă antibiotic în travaliu.",
    },
  },
  {
    term: { en: "Rhesus factor", ro: "Factor Rh" },
    definition: {
      en: "The positive or negative part of a blood group. If she is negative, she may be offered an injection called anti-D.",
      ro: "Partea „pozitiv” sau „negativ” a grupei de sânge. Dacă ea are Rh negativ, i se poate recomanda o injecție cu imunoglobulină anti-D.",
    },
  },
  {
    term: { en: "Pre-eclampsia", ro: "Preeclampsie" },
    definition: {
      en: "A condition, usually after week 20 and sometimes after birth, that blood pressure and urine checks look for. A bad headache, sight changes, pain under the ribs or sudden swelling means phone now.",
      ro: "Afecțiune care apare de obicei după săptămâna 20, uneori și după naștere, și pentru care se verifică tensiunea și urina. La durere de cap puternică, tulburări de vedere, durere sub coaste sau umflare bruscă, sună imediat.",
    },
  },
  {
    term: { en: "Hyperemesis", ro: "Hiperemeză gravidică" },
    definition: {
      en: "Severe pregnancy sickness, affecting about 1 woman in 100. If she cannot keep food or fluids down, phone now.",
      ro: "Formă severă de greață și vărsături, întâlnită cam la o gravidă din 100. Dacă vomită tot ce mănâncă sau bea, sună imediat medicul.",
    },
  },
  {
    term: { en: "Ectopic pregnancy", ro: "Sarcină extrauterină" },
    definition: {
      en: "A pregnancy that has settled outside the womb. Low one-sided pain, bleeding or shoulder-tip pain in the early weeks needs help at once.",
      ro: "Sarcină fixată în afara uterului. Durerea în josul burții pe o singură parte, sângerarea sau durerea în vârful umărului, în primele săptămâni, cer ajutor imediat.",
    },
  },
  {
    term: { en: "Miscarriage", ro: "Avort spontan" },
    definition: {
      en: "The loss of a pregnancy in its earlier months, most often before 12 weeks. A stressful day, exercise or sex does not cause it.",
      ro: "Termenul medical pentru pierderea sarcinii în primele luni, cel mai des înainte de 12 săptămâni. Nu este provocat de o zi stresantă, de mișcare sau de sex.",
    },
  },
  {
    term: { en: "Cervix", ro: "Col uterin" },
    definition: {
      en: "The neck of the womb, which opens during labour.",
      ro: "Partea de jos a uterului, care se deschide în timpul travaliului.",
    },
  },
  {
    term: { en: "Placenta", ro: "Placentă" },
    definition: {
      en: "The organ that supplies the baby from her body, through the cord. It comes out after the baby.",
      ro: "Organul care hrănește bebelușul prin cordonul ombilical. Se elimină după nașterea copilului.",
    },
  },
  {
    term: { en: "Umbilical cord", ro: "Cordon ombilical" },
    definition: {
      en: "The cord that joins the baby to the placenta and is cut after birth. If it is seen or felt before the birth, call an ambulance.",
      ro: "Leagă bebelușul de placentă și se taie după naștere. Dacă se vede sau se simte înainte de naștere, cheamă ambulanța.",
    },
  },
  {
    term: { en: "Amniotic fluid", ro: "Lichid amniotic" },
    definition: {
      en: "The fluid around the baby in the womb, also called the waters. Any leak means phone now.",
      ro: "Lichidul din jurul bebelușului, în uter. La orice pierdere de lichid, sună imediat.",
    },
  },
  {
    term: { en: "Fetal movements", ro: "Mișcări fetale" },
    definition: {
      en: "The kicks and rolls she usually first feels at 16 to 24 weeks. If they slow, stop or change, phone now, at any hour.",
      ro: "Mișcările bebelușului, simțite de obicei prima dată între 16 și 24 de săptămâni. Dacă se răresc, se opresc sau se schimbă, sună imediat, la orice oră.",
    },
  },
  {
    term: { en: "Head down (cephalic)", ro: "Prezentație craniană" },
    definition: {
      en: "The baby is lying with the head towards the cervix. By 37 weeks, about 95 in 100 babies lie this way.",
      ro: "Bebelușul stă cu capul în jos, spre col. La 37 de săptămâni, cam 95 din 100 stau așa.",
    },
  },
  {
    term: { en: "Breech", ro: "Prezentație pelviană" },
    definition: {
      en: "The baby is lying bottom or feet first. Near term, her team talks through the options, which may include turning the baby by hand.",
      ro: "Bebelușul stă cu șezutul sau cu picioarele în jos. Aproape de termen, medicul discută cu ea variantele, printre care poate fi și întoarcerea manuală.",
    },
  },
  {
    term: { en: "Heart-rate trace (CTG)", ro: "Test non-stres (CTG)" },
    definition: {
      en: "A recording of the baby’s heartbeat and any contractions, made with sensors strapped to the bump.",
      ro: "Înregistrarea bătăilor inimii bebelușului și a eventualelor contracții, cu senzori prinși pe burtă. Se numește și cardiotocografie.",
    },
  },
  {
    term: { en: "Labour", ro: "Travaliu" },
    definition: {
      en: "The process of giving birth, in three stages: the cervix opens, the baby is born and the placenta comes out.",
      ro: "Procesul nașterii, în trei etape: se dilată colul, se naște copilul și se elimină placenta.",
    },
  },
  {
    term: { en: "Contractions", ro: "Contracții" },
    definition: {
      en: "Tightenings of the womb that, in labour, open the cervix and move the baby down. Time them from the start of one to the start of the next.",
      ro: "Încordări ale uterului care, în travaliu, deschid colul și împing bebelușul în jos. Intervalul se măsoară de la începutul uneia până la începutul următoarei.",
    },
  },
  {
    term: { en: "Braxton Hicks", ro: "Contracții false (Braxton Hicks)" },
    definition: {
      en: "Short, painless tightenings of the womb before labour. If tightenings are painful or regular, or she is unsure, phone.",
      ro: "Încordări scurte și nedureroase ale uterului, înainte de travaliu. Dacă sunt dureroase sau regulate, ori dacă ea nu e sigură, sună medicul.",
    },
  },
  {
    term: { en: "Show (mucus plug)", ro: "Dop gelatinos" },
    definition: {
      en: "Mucus from the cervix that can come away in labour or up to two weeks before. Phone about any bleeding, or a show before 37 weeks.",
      ro: "Mucus din colul uterin, care se poate elimina în travaliu sau cu până la două săptămâni înainte. Sună la orice sângerare sau dacă se elimină înainte de 37 de săptămâni.",
    },
  },
  {
    term: { en: "Waters breaking", ro: "Ruperea membranelor" },
    definition: {
      en: "The sac around the baby opens and fluid comes out, as a gush or a trickle. Note the time and phone at once.",
      ro: "„Ruperea apei”: sacul din jurul bebelușului se deschide, iar lichidul curge dintr-odată sau câte puțin. Notează ora și sună imediat.",
    },
  },
  {
    term: { en: "Dilation", ro: "Dilatație" },
    definition: {
      en: "How far the cervix has opened, in centimetres. Fully open is 10 cm.",
      ro: "Cât s-a deschis colul uterin, în centimetri. Dilatația completă este de 10 cm.",
    },
  },
  {
    term: { en: "Pushing stage", ro: "Expulzie" },
    definition: {
      en: "The second stage of labour, from a fully open cervix to the birth of the baby.",
      ro: "A doua etapă a travaliului, de la dilatația completă până la nașterea copilului.",
    },
  },
  {
    term: { en: "Induction", ro: "Inducerea travaliului" },
    definition: {
      en: "Starting labour with medical help. It may be offered for several reasons, among them going well past the due date.",
      ro: "Pornirea travaliului cu ajutor medical, numită și naștere provocată. Poate fi propusă din mai multe motive, printre care depășirea termenului.",
    },
  },
  {
    term: { en: "Membrane sweep", ro: "Decolarea membranelor" },
    definition: {
      en: "An internal examination in which the midwife or doctor sweeps a finger around the cervix to encourage labour. It is hers to accept or decline.",
      ro: "Manevră făcută de medic sau de moașă cu degetul, la nivelul colului, pentru a încuraja începerea travaliului. Ea o poate accepta sau refuza.",
    },
  },
  {
    term: { en: "Epidural", ro: "Anestezie peridurală (epidurală)" },
    definition: {
      en: "Pain relief given through a fine tube in her back. The anaesthetist explains the benefits and risks.",
      ro: "Calmarea durerii printr-un tub subțire montat în zona spatelui. Medicul anestezist îi explică beneficiile și riscurile.",
    },
  },
  {
    term: { en: "Spinal anaesthetic", ro: "Anestezie rahidiană" },
    definition: {
      en: "An injection in the back that numbs the lower body while she stays awake, for example for a caesarean.",
      ro: "Injecție în spate care amorțește partea de jos a corpului, în timp ce ea rămâne trează, de exemplu la cezariană.",
    },
  },
  {
    term: { en: "Caesarean", ro: "Cezariană" },
    definition: {
      en: "Birth by an operation, through a cut in her belly and womb. It can be planned or decided at short notice.",
      ro: "Nașterea prin operație, printr-o incizie în abdomen și uter. Poate fi programată sau de urgență.",
    },
  },
  {
    term: { en: "Forceps and ventouse", ro: "Forceps și ventuză" },
    definition: {
      en: "Instruments used to help the baby out at the end of labour. Forceps fit around the head, and a ventouse is a suction cup.",
      ro: "Instrumente cu care medicul ajută copilul să iasă la finalul travaliului. Forcepsul cuprinde capul, iar ventuza se fixează pe el.",
    },
  },
  {
    term: { en: "Episiotomy", ro: "Epiziotomie" },
    definition: {
      en: "A cut sometimes made to widen the opening of the vagina during birth, and stitched afterwards.",
      ro: "Incizie făcută uneori la naștere pentru a lărgi deschiderea vaginului, cusută după aceea.",
    },
  },
  {
    term: { en: "Skin to skin", ro: "Contact piele pe piele" },
    definition: {
      en: "Holding the undressed baby against a parent’s bare chest, covered for warmth. You can do it too, while you are wide awake.",
      ro: "Ținerea bebelușului dezbrăcat pe pieptul gol al unui părinte, învelit ca să-i fie cald. O poți face și tu, atâta vreme cât nu ți-e somn.",
    },
  },
  {
    term: { en: "Apgar score", ro: "Scor Apgar" },
    definition: {
      en: "A quick score out of 10 that staff give for the baby’s condition in the first minutes after birth.",
      ro: "„Nota” de la naștere, de la 0 la 10, prin care personalul descrie starea copilului în primele minute.",
    },
  },
  {
    term: { en: "Colostrum", ro: "Colostru" },
    definition: {
      en: "The first breast milk, rich in antibodies. It may start to leak before the birth.",
      ro: "Primul lapte, bogat în anticorpi. Poate începe să curgă încă dinainte de naștere.",
    },
  },
  {
    term: { en: "Postnatal period", ro: "Lăuzie" },
    definition: {
      en: "The first weeks after the birth, while her body recovers. Her warning signs count for a full year.",
      ro: "Primele săptămâni după naștere, în care corpul ei se reface. Semnele de alarmă contează însă un an întreg.",
    },
  },
  {
    term: { en: "Lochia", ro: "Lohii" },
    definition: {
      en: "The bleeding and discharge that follow a birth. If it is heavy or smells bad, get help at once.",
      ro: "Sângerarea și scurgerile de după naștere. Dacă sunt abundente sau miros urât, cere ajutor imediat.",
    },
  },
  {
    term: { en: "Jaundice", ro: "Icter" },
    definition: {
      en: "A yellow colour in a newborn’s skin or eyes. Phone the doctor or midwife as soon as you notice it.",
      ro: "Colorarea în galben a pielii sau a ochilor nou-născutului. Sună medicul de îndată ce o observi.",
    },
  },
  {
    term: { en: "Postnatal depression", ro: "Depresie post-partum" },
    definition: {
      en: "Depression that starts in the year after a birth. It affects more than 1 in 10 mothers, fathers can have it too, and with help most people recover.",
      ro: "Depresie care începe în primul an după naștere. Apare la mai mult de o mamă din zece, o pot avea și tații, iar cu ajutor cei mai mulți își revin.",
    },
  },
];
