import type { WarningList, WarningStage } from "@/src/shared/domain/content";

const AMBULANCE_HEADING = {
  en: "Call an ambulance: 112 (999 in the UK, 911 in the US)",
  ro: "Cheamă ambulanța: 112 (999 în Regatul Unit, 911 în SUA)",
};

const BREATHING_OR_CHEST = {
  en: "Difficulty breathing or chest pain",
  ro: "Respiră greu sau o doare în piept",
};
const FIT_OR_COLLAPSE = {
  en: "A fit, a collapse or loss of consciousness",
  ro: "Are convulsii, se prăbușește sau își pierde cunoștința",
};
const SUDDEN_PAIN = {
  en: "Sudden, intense belly pain, above all with faintness",
  ro: "Durere de burtă bruscă și foarte puternică, mai ales cu senzație de leșin",
};
const HEAVY_BLEEDING = {
  en: "Heavy bleeding",
  ro: "Sângerare abundentă",
};
const PADS_OR_CLOTS = {
  en: "Bleeding that increases, or clots. A pad soaked within an hour means an ambulance",
  ro: "Sângerare care crește sau cheaguri. Dacă îmbibă un absorbant într-o oră, cheamă ambulanța",
};
const HEADACHE = {
  en: "A bad headache, or one that stays or gets worse",
  ro: "Durere de cap puternică, persistentă sau tot mai rea",
};
const SIGHT = {
  en: "Blurring, bright spots or any other change in her sight",
  ro: "Vedere încețoșată, puncte luminoase sau altă tulburare de vedere",
};
const SWELLING = {
  en: "Sudden or marked swelling of her face, hands or feet",
  ro: "Față, mâini sau picioare umflate brusc ori foarte tare",
};
const BELLY_PAIN = {
  en: "Severe or lasting belly pain, or pain under the ribs",
  ro: "Durere de burtă puternică sau care nu trece, ori durere sub coaste",
};
const ONE_SIDED_PAIN = {
  en: "Pain low on one side of the belly, or at the tip of a shoulder",
  ro: "Durere în josul burții, pe o singură parte, sau în vârful umărului",
};
const FEVER = {
  en: "A temperature of 38 °C (100.4 °F) or more",
  ro: "Temperatură de 38 °C sau mai mare",
};
const FAINT_OR_RACING_HEART = {
  en: "Dizziness, feeling faint or a racing heart",
  ro: "Amețeală, senzație de leșin sau bătăi foarte rapide ale inimii",
};
const LEG = {
  en: "A swollen, red or painful leg",
  ro: "Un picior umflat, roșu sau dureros",
};
const DISCHARGE = {
  en: "Discharge that smells bad",
  ro: "Scurgeri vaginale cu miros urât",
};
const VOMITING = {
  en: "Severe vomiting",
  ro: "Vărsături severe",
};
const URINE = {
  en: "Pain on passing urine",
  ro: "Durere sau usturime la urinare",
};
const VERY_UNWELL = {
  en: "Overwhelming tiredness, or feeling very ill",
  ro: "Oboseală copleșitoare sau o stare foarte proastă",
};
const LOSING_TOUCH = {
  en: "She is confused or unusually high, sees or hears things, or believes things that are not true: get emergency help now",
  ro: "E confuză sau neobișnuit de euforică, vede, aude ori crede lucruri care nu sunt reale: cere acum ajutor de urgență",
};

/** These lists only say where to turn. Nothing in them may suggest that a symptom is harmless or can wait. */
export const WARNING_SIGNS: Record<WarningStage, WarningList> = {
  pregnancy: {
    intro: {
      en: "These signs count in every week. One is enough to call. Say that she is pregnant, and how many weeks. If you cannot reach her doctor or midwife, call the emergency number.",
      ro: "Semnele acestea contează în orice săptămână. Unul singur e de ajuns ca să suni. Spune că e însărcinată și câte săptămâni are. Dacă nu dai de medic sau de moașă, mergeți la camera de gardă sau sună la numărul de urgență.",
    },
    groups: [
      {
        heading: AMBULANCE_HEADING,
        signs: [
          HEAVY_BLEEDING,
          FIT_OR_COLLAPSE,
          BREATHING_OR_CHEST,
          SUDDEN_PAIN,
          {
            en: "The umbilical cord can be seen or felt",
            ro: "Se vede sau se simte cordonul ombilical",
          },
          {
            en: "She is pushing, or the baby’s head is showing",
            ro: "A început să împingă sau se vede capul bebelușului",
          },
          {
            en: "Either of you is thinking of suicide or may hurt someone",
            ro: "Unul dintre voi se gândește la sinucidere sau ar putea răni pe cineva",
          },
        ],
      },
      {
        heading: {
          en: "Phone her doctor, midwife or maternity unit now, at any hour",
          ro: "Sună acum medicul, moașa sau maternitatea, la orice oră",
        },
        signs: [
          {
            en: "The baby moves less, differently or not at all. Phone every time, and do not check with a home doppler or an app",
            ro: "Bebelușul mișcă mai puțin, altfel sau deloc. Sună de fiecare dată și nu verifica acasă cu un doppler sau cu o aplicație",
          },
          {
            en: "No movement felt yet by 24 weeks",
            ro: "A ajuns la 24 de săptămâni și nu a simțit încă nicio mișcare",
          },
          {
            en: "Any bleeding, brown watery loss or leaking fluid",
            ro: "Orice sângerare, scurgere maronie apoasă sau pierdere de lichid",
          },
          BELLY_PAIN,
          ONE_SIDED_PAIN,
          HEADACHE,
          SIGHT,
          SWELLING,
          FEVER,
          FAINT_OR_RACING_HEART,
          LEG,
          {
            en: "Severe vomiting, or nothing kept down for a day",
            ro: "Vărsături severe sau o zi în care vomită tot ce mănâncă ori bea",
          },
          {
            en: "Vomiting with blood, pain or weight loss",
            ro: "Vărsături cu sânge, cu dureri sau cu scădere în greutate",
          },
          {
            en: "Very dark urine, or none for 8 hours",
            ro: "Urină foarte închisă la culoare sau 8 ore fără să urineze",
          },
          URINE,
          {
            en: "Strong itching, even with no rash",
            ro: "Mâncărimi puternice, chiar și fără erupție",
          },
          {
            en: "Any fall, crash or blow to the belly",
            ro: "Orice căzătură, accident sau lovitură în burtă",
          },
          VERY_UNWELL,
          {
            en: "Thoughts of harming herself or the baby",
            ro: "Gânduri de a-și face rău sau de a-i face rău bebelușului",
          },
        ],
      },
      {
        heading: {
          en: "Labour: phone the maternity unit now",
          ro: "Travaliu: sună acum medicul sau maternitatea",
        },
        signs: [
          {
            en: "Any sign of labour before 37 weeks, such as regular or painful tightenings",
            ro: "Orice semn de travaliu înainte de 37 de săptămâni, cum ar fi contracții regulate sau dureroase",
          },
          {
            en: "Her waters break, as a gush or a trickle. Note the time",
            ro: "I se rupe apa, dintr-odată sau câte puțin. Notează ora",
          },
          {
            en: "The waters are green, brown or smelly",
            ro: "Lichidul e verde, maroniu sau miroase urât",
          },
          {
            en: "Constant, severe pain between contractions",
            ro: "Durere puternică și continuă între contracții",
          },
          {
            en: "A contraction lasts over 2 minutes, or 6 or more come in 10 minutes",
            ro: "O contracție ține peste 2 minute sau are cel puțin 6 în 10 minute",
          },
          {
            en: "Regular contractions, about 5 minutes apart. Phone sooner if her unit said so, she has given birth before or the journey is long",
            ro: "Contracții regulate, cam la 5 minute. Sună mai devreme dacă așa v-a spus medicul, dacă a mai născut sau dacă drumul e lung",
          },
          {
            en: "She thinks labour has begun",
            ro: "Crede că a început travaliul",
          },
        ],
      },
    ],
    closing: {
      en: "This list is not complete. If something feels wrong to either of you, that is reason enough to phone now.",
      ro: "Lista nu este completă. Dacă unul dintre voi simte că ceva nu e în regulă, e un motiv suficient să suni acum.",
    },
    sources: [
      "CDC-HEAR",
      "TX-HEAR",
      "EU-112",
      "MUMBABY",
      "MAMA",
      "NHS-UNWELL",
      "NHS-VOMIT",
      "NHS-WK",
      "HSE-MOVE",
      "TOMMYS-MOVE",
      "SAFER",
      "LAB-CHESTER",
      "LAB-KING",
      "LAB-SOM",
      "LAB-CHEL",
      "RO-RM",
    ],
  },
  afterBirth: {
    intro: {
      en: "Her signs count for a full year after the birth. One is enough to call. Say when she gave birth. If you cannot reach a doctor or midwife, call the emergency number.",
      ro: "La ea, semnele contează un an întreg după naștere. Unul singur e de ajuns ca să suni. Spune când a născut. Dacă nu dai de medic sau de moașă, mergeți la camera de gardă sau sună la numărul de urgență.",
    },
    groups: [
      {
        heading: {
          en: "Call an ambulance for her: 112 (999 in the UK, 911 in the US)",
          ro: "Cheamă ambulanța pentru ea: 112 (999 în Regatul Unit, 911 în SUA)",
        },
        signs: [HEAVY_BLEEDING, FIT_OR_COLLAPSE, BREATHING_OR_CHEST, SUDDEN_PAIN],
      },
      {
        heading: {
          en: "Call an ambulance for the baby",
          ro: "Cheamă ambulanța pentru bebeluș",
        },
        signs: [
          {
            en: "Not breathing, struggling to breathe, or turning blue or grey",
            ro: "Nu respiră, respiră cu mare greutate, se învinețește sau devine cenușiu",
          },
          { en: "Cannot be woken, or does not respond", ro: "Nu poate fi trezit sau nu reacționează" },
          { en: "A fit", ro: "Convulsii" },
          { en: "Green vomit", ro: "Vărsături verzi" },
          { en: "A rash that stays when you press it", ro: "Pete pe piele care nu dispar când apeși pe ele" },
          {
            en: "You are very worried, above all in the first 8 weeks",
            ro: "Sunteți foarte îngrijorați, mai ales în primele 8 săptămâni",
          },
        ],
      },
      {
        heading: {
          en: "For her: phone the doctor or midwife now, at any hour",
          ro: "Pentru ea: sună acum medicul sau moașa, la orice oră",
        },
        signs: [
          PADS_OR_CLOTS,
          FEVER,
          DISCHARGE,
          HEADACHE,
          SIGHT,
          SWELLING,
          BELLY_PAIN,
          FAINT_OR_RACING_HEART,
          LEG,
          {
            en: "A wound, stitches or a breast that is red, hot, oozing or more painful",
            ro: "Roșeață, căldură, puroi sau durere tot mai mare la operație, la fire ori la un sân",
          },
          VOMITING,
          URINE,
          VERY_UNWELL,
        ],
      },
      {
        heading: {
          en: "For the baby: phone the doctor or midwife now, at any hour",
          ro: "Pentru bebeluș: sună acum medicul sau maternitatea, la orice oră",
        },
        signs: [
          {
            en: "A temperature of 38 °C (100.4 °F) or more, or feels cold",
            ro: "Are 38 °C sau mai mult, ori e rece la atingere",
          },
          { en: "Grunting or fast breathing", ro: "Geme când respiră sau respiră repede" },
          { en: "Floppy", ro: "E moale, fără vlagă" },
          { en: "A weak or high-pitched cry", ro: "Plânge slab sau foarte ascuțit" },
          { en: "Not feeding", ro: "Nu mănâncă" },
          { en: "Far fewer wet nappies", ro: "Udă mult mai puține scutece" },
          { en: "A bulging soft spot on the head", ro: "Are fontanela (moalele capului) bombată" },
          { en: "Blood in the poo", ro: "Are sânge în scaun" },
          {
            en: "Yellow skin or eyes, above all in the first 24 hours",
            ro: "Are pielea sau ochii galbeni, mai ales în primele 24 de ore",
          },
        ],
      },
      {
        heading: {
          en: "Mental health, hers and yours",
          ro: "Sănătatea mintală, a ei și a ta",
        },
        signs: [
          {
            en: "Either of you has thoughts of suicide, self-harm or harming the baby: call the emergency number",
            ro: "Unul dintre voi se gândește să-și ia viața, să-și facă rău sau să-i facă rău bebelușului: sună la numărul de urgență",
          },
          LOSING_TOUCH,
          {
            en: "The crying is more than you can take: lay the baby face up in the cot, step out for a few minutes and phone someone. Never shake a baby",
            ro: "Nu mai suporți plânsul: pune bebelușul pe spate în pătuț, ieși câteva minute și sună pe cineva. Nu-l scutura niciodată",
          },
          {
            en: "She stays low or anxious, withdraws, cannot sleep or has frightening thoughts: phone the doctor today",
            ro: "E mereu tristă sau neliniștită, se izolează, nu poate dormi ori are gânduri care o sperie: sună azi medicul",
          },
          {
            en: "You stay low, angry or numb, or cannot feel close to the baby: phone your own doctor today",
            ro: "Ești mereu abătut, furios sau golit pe dinăuntru, ori nu te poți apropia de bebeluș: sună azi la medicul tău",
          },
        ],
      },
    ],
    closing: {
      en: "This list is not complete. If something feels wrong with her, the baby or you, that is reason enough to phone now.",
      ro: "Lista nu este completă. Dacă simți că ceva nu e în regulă cu ea, cu bebelușul sau cu tine, e un motiv suficient să suni acum.",
    },
    sources: [
      "CDC-HEAR",
      "TX-HEAR",
      "EU-112",
      "LAB-CHESTER",
      "NHS-PE",
      "MUMBABY",
      "BABY-ILL",
      "NCT-ILL",
      "PND",
      "PPP",
      "PAULSON",
    ],
  },
  afterLoss: {
    intro: {
      en: "We are so sorry. Her health still needs looking after, and so does yours. If you notice any of these, call, and say that she was recently pregnant. If you cannot reach her doctor or midwife, call the emergency number.",
      ro: "Ne pare nespus de rău. Ea are în continuare nevoie de îngrijire, și tu la fel. Dacă observi oricare dintre aceste semne, sună și spune că a fost însărcinată de curând. Dacă nu dai de medic, mergeți la camera de gardă sau sună la numărul de urgență.",
    },
    groups: [
      {
        heading: AMBULANCE_HEADING,
        signs: [HEAVY_BLEEDING, FIT_OR_COLLAPSE, BREATHING_OR_CHEST, SUDDEN_PAIN],
      },
      {
        heading: {
          en: "Phone her doctor or midwife now, at any hour",
          ro: "Sună acum medicul sau spitalul, la orice oră",
        },
        signs: [
          PADS_OR_CLOTS,
          BELLY_PAIN,
          ONE_SIDED_PAIN,
          FEVER,
          DISCHARGE,
          FAINT_OR_RACING_HEART,
          HEADACHE,
          SIGHT,
          SWELLING,
          LEG,
          VOMITING,
          URINE,
          VERY_UNWELL,
        ],
      },
      {
        heading: {
          en: "When it is too much to carry, for her or for you",
          ro: "Când e prea greu de dus, pentru ea sau pentru tine",
        },
        signs: [
          {
            en: "Either of you has thoughts of suicide or self-harm: call the emergency number, and stay together",
            ro: "Unul dintre voi se gândește să-și ia viața sau să-și facă rău: sună la numărul de urgență și rămâneți împreună",
          },
          LOSING_TOUCH,
          {
            en: "Either of you cannot sleep, eat or get through the day: phone a doctor today",
            ro: "Unul dintre voi nu poate dormi, mânca sau duce ziua la capăt: sună azi la medic",
          },
          {
            en: "Sadness, guilt, panic or numbness that does not let up: phone a doctor today",
            ro: "Tristețe, vinovăție, panică sau un gol care nu vă dă pace: sună azi la medic",
          },
        ],
      },
    ],
    closing: {
      en: "This list is not complete. If something feels wrong, for her or for you, please phone now. You are not troubling anyone.",
      ro: "Lista nu este completă. Dacă simți că ceva nu e în regulă, cu ea sau cu tine, te rugăm să suni acum. Nu deranjezi pe nimeni.",
    },
    sources: ["CDC-HEAR", "TX-HEAR", "EU-112", "LAB-CHESTER", "MAMA", "MUMBABY", "PND", "PPP"],
  },
};
