import { isCalendarDay, type CalendarDay } from "@/src/shared/domain/calendarDay";
import { LOCALES, type Locale } from "@/src/shared/domain/locale";
import { boolean, number, object, string, type Schema } from "yup";

export const SIZE_MODES = ["glass", "object"] as const;
export const CHANGES = ["born", "ended", "paused"] as const;

export type SizeMode = (typeof SIZE_MODES)[number];
export type Change = (typeof CHANGES)[number];

export interface WeeklyReminder {
  enabled: boolean;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
  notificationId: string | null;
}

export interface Settings {
  locale: Locale;
  /** Null until Onboarding is saved. */
  dueDate: CalendarDay | null;
  weeklyReminder: WeeklyReminder;
  sizeMode: SizeMode;
  /** What he chose under "Something has changed". */
  change: Change | null;
  /** The day on which he told us of a birth or a loss. The weeks stop counting there. */
  stoppedOn: CalendarDay | null;
}

export const firstSettings = (locale: Locale): Settings => ({
  locale,
  dueDate: null,
  weeklyReminder: { enabled: false, weekday: 1, hour: 19, minute: 0, notificationId: null },
  sizeMode: "glass",
  change: null,
  stoppedOn: null,
});

export const wholeNumber = (min: number, max: number) => number().required().integer().min(min).max(max);

const dayOrNull = string()
  .defined()
  .nullable()
  .test("day", (day) => day === null || isCalendarDay(day));

const FIELD_SCHEMAS: { [Field in keyof Settings]: Schema<Settings[Field]> } = {
  locale: string().required().oneOf(LOCALES),
  dueDate: dayOrNull,
  weeklyReminder: object({
    enabled: boolean().required(),
    weekday: wholeNumber(1, 7),
    hour: wholeNumber(0, 23),
    minute: wholeNumber(0, 59),
    notificationId: string().defined().nullable(),
  }).required(),
  sizeMode: string().required().oneOf(SIZE_MODES),
  change: string().defined().nullable().oneOf(CHANGES),
  stoppedOn: dayOrNull,
};

/** Keeps every valid field of stored settings, and falls back on the first-launch value for each of the rest. */
export function salvageSettings(stored: unknown, deviceLocale: () => Locale): { settings: Settings; damaged: boolean } {
  const found: Record<string, unknown> = Object(stored);
  const fields = Object.entries(FIELD_SCHEMAS);
  const valid = fields.filter(([name, schema]) => schema.isValidSync(found[name], { strict: true }));
  const kept: Partial<Settings> = Object.fromEntries(valid.map(([name]) => [name, found[name]]));
  // An unreadable change may have been a loss, so it becomes a pause and not a return to baby news.
  const change = found.change === undefined ? null : "paused";
  return {
    settings: { ...firstSettings(kept.locale ?? deviceLocale()), change, ...kept },
    damaged: valid.length < fields.length,
  };
}
