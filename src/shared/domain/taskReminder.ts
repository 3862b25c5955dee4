import { dayOf, momentAt, shiftDay, weekdayOf, type CalendarDay } from "@/src/shared/domain/calendarDay";
import { datesOfWeek } from "@/src/shared/domain/pregnancy";

export const ALARM_MINUTES_BEFORE = 30;
const EVENING = "19:00";

/** 19:00 on the Monday inside the pregnancy week or, if that has `passed`, the next 19:00. */
export function suggestedStart(dueDate: CalendarDay, week: number, now: Date): { start: Date; passed: boolean } {
  const { first } = datesOfWeek(dueDate, week);
  const monday = momentAt(shiftDay(first, (8 - weekdayOf(first)) % 7), EVENING);
  if (monday > now) return { start: monday, passed: false };

  const tonight = momentAt(dayOf(now), EVENING);
  return { start: tonight > now ? tonight : momentAt(shiftDay(dayOf(now), 1), EVENING), passed: true };
}
