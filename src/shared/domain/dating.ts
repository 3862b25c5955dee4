import { daysFrom, isCalendarDay, shiftDay, type CalendarDay } from "@/src/shared/domain/calendarDay";
import { TERM_DAYS } from "@/src/shared/domain/pregnancy";
import { typedNumber } from "@/src/shared/domain/typedText";
import { number } from "yup";

export const DATING_METHODS = ["due", "period", "scan", "ivf"] as const;
export const EMBRYO_AGES = [3, 5, 6] as const;
export const SCAN_WEEKS = { min: 4, max: 41 };

const MOST_DAYS_PAST = 14;
const MOST_DAYS_AHEAD = 300;
/** Pregnancy is counted from the last period, two weeks before conception. */
const DAYS_BEFORE_CONCEPTION = 14;

type DatingMethod = (typeof DATING_METHODS)[number];

/** The form as typed. Each method keeps a date of its own, since each asks about another day. */
export interface DatingInput {
  method: DatingMethod;
  dates: Record<DatingMethod, string>;
  weeks: string;
  days: string;
  embryoAge: (typeof EMBRYO_AGES)[number];
}

type DatingProblem =
  | { cause: "weeks" | "days" }
  | { cause: "notADate" | "future" | "tooEarly" | "tooLate"; earliest: CalendarDay; latest: CalendarDay };

/** With neither a date nor a problem, the form is simply unfinished. */
export interface DatingResult {
  dueDate?: CalendarDay;
  problem?: DatingProblem;
}

const scanWeeks = number().required().min(SCAN_WEEKS.min).max(SCAN_WEEKS.max);
const scanDays = number().required().min(0).max(6);
const daysToGo = number().min(-MOST_DAYS_PAST).max(MOST_DAYS_AHEAD);

export const blankDating = (dueDate: CalendarDay = ""): DatingInput => ({
  method: "due",
  dates: { due: dueDate, period: "", scan: "", ivf: "" },
  weeks: "",
  days: "",
  embryoAge: 5,
});

/** How many days pregnant she is on the entered date, or why that cannot be told yet. */
function ageOnDate({ method, weeks, days, embryoAge }: DatingInput): number | DatingResult {
  if (method === "due") return TERM_DAYS;
  if (method === "period") return 0;
  if (method === "ivf") return DAYS_BEFORE_CONCEPTION + embryoAge;

  const extraDays = days.trim() ? typedNumber(days) : 0;
  if (weeks.trim() && !scanWeeks.isValidSync(typedNumber(weeks))) return { problem: { cause: "weeks" } };
  if (!scanDays.isValidSync(extraDays)) return { problem: { cause: "days" } };
  return weeks.trim() ? typedNumber(weeks) * 7 + extraDays : {};
}

/** Works out the due date. The one already `stored` is not newly entered, so no range applies to it. */
export function assessDating(input: DatingInput, today: CalendarDay, stored?: CalendarDay): DatingResult {
  const age = ageOnDate(input);
  if (typeof age !== "number") return age;

  const date = input.dates[input.method];
  if (!date) return {};

  const untilDue = TERM_DAYS - age;
  const looksBack = input.method !== "due";
  const allowed = {
    earliest: shiftDay(today, -MOST_DAYS_PAST - untilDue),
    latest: looksBack ? today : shiftDay(today, MOST_DAYS_AHEAD),
  };
  if (!isCalendarDay(date)) return { problem: { cause: "notADate", ...allowed } };
  if (looksBack && date > today) return { problem: { cause: "future", ...allowed } };

  const dueDate = shiftDay(date, untilDue);
  const remaining = daysFrom(today, dueDate);
  if (dueDate === stored || daysToGo.isValidSync(remaining)) return { dueDate };
  return { problem: { cause: remaining < 0 ? "tooEarly" : "tooLate", ...allowed } };
}
