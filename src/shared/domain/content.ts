import type { Localized } from "@/src/shared/domain/locale";

export type Trimester = 1 | 2 | 3;

export const PRIORITIES = ["must", "should", "nice"] as const;
export const BAG_SEGMENTS = ["her", "baby", "dad", "documents", "home"] as const;
export const APPOINTMENT_TYPES = ["scan", "checkup", "antenatal class", "other"] as const;
export const PHRASE_TOPICS = [
  "news",
  "sickness",
  "tiredness",
  "body",
  "worry",
  "appointments",
  "home",
  "closeness",
  "birth",
  "waiting",
] as const;

type Priority = (typeof PRIORITIES)[number];
export type BagSegment = (typeof BAG_SEGMENTS)[number];
type AppointmentType = (typeof APPOINTMENT_TYPES)[number];
export type PhraseTopic = (typeof PHRASE_TOPICS)[number];

/** Keys into docs/sources.md, for the health claims in the text beside them. */
type Sources = readonly string[];

export interface WeekText {
  week: number;
  babyHeading: Localized;
  baby: Localized;
  /** How her body may feel. */
  partner: Localized;
  partnerFeelings: Localized;
  dadActionHeading: Localized;
  dadAction: Localized;
  /** Whether the action looks after his own health or head. */
  selfCare: boolean;
  aroundNow: Localized | null;
  toastHeading: Localized | null;
  toast: Localized | null;
  sources: Sources;
}

export interface Phrase {
  id: string;
  weeks: readonly number[];
  topic: PhraseTopic;
  good: Localized;
  bad: Localized;
  why: Localized;
}

export interface ChecklistTask {
  id: string;
  trimester: Trimester;
  priority: Priority;
  suggestedWeek: number;
  title: Localized;
  body: Localized;
  sources: Sources;
}

export interface BundledBagItem {
  id: string;
  segment: BagSegment;
  label: Localized;
  qty: number;
}

export interface QuestionTemplate {
  id: string;
  type: AppointmentType;
  text: Localized;
}

export interface Topic {
  id: string;
  title: Localized;
  prompts: Localized<readonly string[]>;
}

export interface Article {
  id: string;
  section: "birth" | "after" | "wellbeing";
  title: Localized;
  summary: Localized;
  /** One block a line: "## " starts a heading, "- " a bullet, and any other line is a paragraph. */
  body: Localized;
  sources: Sources;
}

export interface GlossaryTerm {
  term: Localized;
  definition: Localized;
}

export interface WarningList {
  intro: Localized;
  groups: readonly { heading: Localized; signs: readonly Localized[] }[];
  closing: Localized;
  sources: Sources;
}

export type WarningStage = "pregnancy" | "afterBirth" | "afterLoss";

export interface Vessel {
  heightCm: number;
  shape: "glass" | "cup" | "jar";
}

/** From this week the length includes the legs. */
export const FIRST_CROWN_HEEL_WEEK = 20;

export interface WeekSize {
  lengthCm: number;
  /** 0 stands for "under 1 g". */
  weightG: number;
  measured: "crownRump" | "crownHeel";
  glass: Localized;
  /** The drawing: `count` vessels stacked, or one holding `depthCm` of water. */
  glassModel: Vessel & { count: number; depthCm: number | null };
  object: Localized;
  /** `sizeCm` is the object's `dimension`. With no emoji, a ruler is drawn. */
  objectModel: { sizeCm: number; dimension: "length" | "width" | "height"; emoji: string | null };
}

export interface WeekContent extends WeekText, WeekSize {
  trimester: Trimester;
  milestone: boolean;
}
