import { noonOf, type CalendarDay } from "@/src/shared/domain/calendarDay";
import type { ChecklistTask } from "@/src/shared/domain/content";
import type { Locale } from "@/src/shared/domain/locale";
import type { Age } from "@/src/shared/domain/pregnancy";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { ro } from "date-fns/locale/ro";
import type { Day } from "date-fns";
import type { TFunction } from "i18next";

const DATE_LOCALES = { en: enGB, ro };

const PATTERNS = {
  full: { en: "EEEE d MMMM yyyy", ro: "EEEE, d MMMM yyyy" },
  plain: { en: "d MMMM yyyy", ro: "d MMMM yyyy" },
  short: { en: "d MMM", ro: "d MMM" },
  moment: { en: "EEEE d MMMM yyyy, HH:mm", ro: "EEEE, d MMMM yyyy, HH:mm" },
};

type DateStyle = keyof typeof PATTERNS;

export const formatDate = (moment: Date, style: DateStyle, locale: Locale) =>
  format(moment, PATTERNS[style][locale], { locale: DATE_LOCALES[locale] });

export const formatDay = (day: CalendarDay, style: DateStyle, locale: Locale) => formatDate(noonOf(day), style, locale);

/** `weekday` runs from 1 (Monday) to 7. */
export const weekdayName = (weekday: number, locale: Locale) =>
  DATE_LOCALES[locale].localize.day((weekday % 7) as Day, { width: "wide" });

const SEPARATORS = { en: { decimal: ".", group: "," }, ro: { decimal: ",", group: "." } };

/** For numbers of up to three decimals. `Intl.NumberFormat` gives the same, but loading it costs a twentieth of start-up. */
export function formatNumber(value: number, locale: Locale): string {
  const { decimal, group } = SEPARATORS[locale];
  return String(value)
    .replace(".", decimal)
    .replace(/\B(?=(\d{3})+(?!\d))/g, group);
}

export const formatAge = ({ weeks, days }: Age, t: TFunction) =>
  t("units.age", { weeks: t("units.weeks", { count: weeks }), days: t("units.days", { count: days }) });

export const formatTaskTiming = ({ priority, suggestedWeek }: ChecklistTask, t: TFunction) =>
  `${t(`checklist.priority.${priority}`)} · ${t("week.title", { week: suggestedWeek })}`;
