import { APPOINTMENT_TYPES, BAG_SEGMENTS } from "@/src/shared/domain/content";
import { FIRST_WEEK, LAST_WEEK } from "@/src/shared/domain/pregnancy";
import { wholeNumber } from "@/src/shared/domain/settings";
import { boundedText, TEXT_LIMITS } from "@/src/shared/domain/typedText";
import { array, boolean, number, object, string, type InferType } from "yup";

export const TOPIC_STATUSES = ["open", "discussed", "decided"] as const;
export const QUANTITY = { min: 1, max: 99 };

const id = string().required();
const week = wholeNumber(FIRST_WEEK, LAST_WEEK);
const instant = string()
  .required()
  .test("instant", (text) => text == null || (/^\d{4}-\d\d-\d\dT/.test(text) && !Number.isNaN(Date.parse(text))));

export const quantitySchema = wholeNumber(QUANTITY.min, QUANTITY.max);

export const doneActionSchema = object({ week, doneAt: instant });

export const taskStateSchema = object({
  taskId: id,
  done: boolean().required(),
  doneAt: instant.nullable(),
  note: boundedText(TEXT_LIMITS.taskNote),
  calendarEventId: id.nullable(),
  reminderAt: instant.nullable(),
});

export const appointmentSchema = object({
  id,
  type: string().required().oneOf(APPOINTMENT_TYPES),
  date: instant,
  place: boundedText(TEXT_LIMITS.place),
  askedQuestionIds: array(id).required(),
  ownQuestions: array(boundedText(TEXT_LIMITS.question)).required(),
  toldNotes: boundedText(TEXT_LIMITS.toldNotes),
  createdAt: instant,
});

export const bagItemSchema = object({
  id,
  segment: string().required().oneOf(BAG_SEGMENTS),
  label: object({ en: string().required(), ro: string().required() }).defined().nullable(),
  customLabel: boundedText(TEXT_LIMITS.bagLabel),
  qty: quantitySchema,
  packed: boolean().required(),
  custom: boolean().required(),
  position: number().required(),
});

export const topicStateSchema = object({
  topicId: id,
  status: string().required().oneOf(TOPIC_STATUSES),
  note: boundedText(TEXT_LIMITS.topicNote),
});

export const journalEntrySchema = object({
  id,
  week,
  text: boundedText(TEXT_LIMITS.journal),
  createdAt: instant,
  updatedAt: instant,
});

/** Text that is typed but not yet saved. It has no length limit. */
export const draftSchema = object({ id, text: string().defined() });

export type TaskState = InferType<typeof taskStateSchema>;
export type Appointment = InferType<typeof appointmentSchema>;
export type BagItem = InferType<typeof bagItemSchema>;
export type TopicState = InferType<typeof topicStateSchema>;
export type JournalEntry = InferType<typeof journalEntrySchema>;
