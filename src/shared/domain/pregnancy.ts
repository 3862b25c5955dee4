import { daysFrom, shiftDay, weekdayOf, type CalendarDay } from "@/src/shared/domain/calendarDay";
import type { Trimester } from "@/src/shared/domain/content";

export const TERM_DAYS = 280;
export const FIRST_WEEK = 4;
export const LAST_WEEK = 42;

export interface Age {
  weeks: number;
  days: number;
}

export interface Pregnancy {
  /** Completed weeks, held within the weeks that the guide covers. */
  week: number;
  /** Null outside those weeks, where it would contradict `week`. */
  age: Age | null;
  trimester: Trimester;
  /** Negative once the due date has passed. */
  daysToGo: number;
  /** From 0 to 1. */
  progress: number;
  early: boolean;
  overdue: boolean;
  /** From 42 weeks 0 days. */
  postTerm: boolean;
}

const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);

export function trimesterOf(week: number): Trimester {
  if (week <= 13) return 1;
  return week <= 27 ? 2 : 3;
}

export function pregnancyOn(dueDate: CalendarDay, today: CalendarDay): Pregnancy {
  const daysToGo = daysFrom(today, dueDate);
  const elapsed = TERM_DAYS - daysToGo;
  const weeks = Math.floor(elapsed / 7);
  const week = clamp(weeks, FIRST_WEEK, LAST_WEEK);
  return {
    week,
    age: week === weeks ? { weeks, days: elapsed % 7 } : null,
    trimester: trimesterOf(week),
    daysToGo,
    progress: clamp(elapsed / TERM_DAYS, 0, 1),
    early: weeks < FIRST_WEEK,
    overdue: daysToGo < 0,
    postTerm: weeks >= LAST_WEEK,
  };
}

/** The due date is 40 weeks 0 days, so every week starts on its weekday. */
export const turningWeekday = (dueDate: CalendarDay): number => weekdayOf(dueDate);

export function datesOfWeek(dueDate: CalendarDay, week: number): { first: CalendarDay; last: CalendarDay } {
  const first = shiftDay(dueDate, week * 7 - TERM_DAYS);
  return { first, last: shiftDay(first, 6) };
}
