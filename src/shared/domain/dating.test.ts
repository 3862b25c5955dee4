import { shiftDay } from "@/src/shared/domain/calendarDay";
import { assessDating, blankDating, DATING_METHODS, EMBRYO_AGES } from "@/src/shared/domain/dating";
import { inDays } from "@/tests/support/sampleData";
import * as fc from "fast-check";

const TODAY = "2027-01-06";
const assess = (method, date, rest = {}, stored = undefined) =>
  assessDating({ ...blankDating(), method, dates: { [method]: date }, ...rest }, TODAY, stored);

test.each([
  ["period", "2026-06-01", {}, "2027-03-08"],
  ["period", "2026-08-25", {}, "2027-06-01"],
  ["scan", "2026-12-28", { weeks: "7", days: "3" }, "2027-08-13"],
  ["scan", "2026-12-28", { weeks: " 07 ", days: "３\u00a0" }, "2027-08-13"],
  ["scan", "2026-12-28", { weeks: "7", days: "" }, "2027-08-16"],
  ["ivf", "2026-12-01", { embryoAge: 5 }, "2027-08-19"],
  ["ivf", "2026-12-01", { embryoAge: 3 }, "2027-08-21"],
  ["ivf", "2026-12-01", { embryoAge: 6 }, "2027-08-18"],
  ["due", inDays(300), {}, inDays(300)],
  ["due", inDays(-14), {}, inDays(-14)],
])("%s on %s with %j gives %s", (method, date, rest, dueDate) => {
  expect(assess(method, date, rest)).toEqual({ dueDate });
});

test.each([
  ["due", inDays(301), {}, "tooLate"],
  ["due", inDays(-15), {}, "tooEarly"],
  ["due", "0002-06-01", {}, "tooEarly"],
  ["due", "2027-02-30", {}, "notADate"],
  ["due", "20277-06-01", {}, "notADate"],
  ["period", inDays(1), {}, "future"],
  ["period", inDays(-295), {}, "tooEarly"],
  ["scan", inDays(1), { weeks: "7" }, "future"],
  ["ivf", inDays(1), {}, "future"],
  ...["3", "42", "7.5", "7,3", "7+3", "1e1", "-7", "seven"].map((weeks) => ["scan", TODAY, { weeks }, "weeks"]),
  ...["7", "-1", "x"].map((days) => ["scan", TODAY, { weeks: "7", days }, "days"]),
])("%s on %s with %j is refused: %s", (method, date, rest, cause) => {
  expect(assess(method, date, rest)).toEqual({ problem: expect.objectContaining({ cause }) });
});

test("an unfinished form has neither a date nor an error", () => {
  expect(assess("due", "")).toEqual({});
  expect(assess("scan", TODAY, { days: "3" })).toEqual({});
});

test("the range spares the date that is already stored", () => {
  expect(assess("due", inDays(-21), {}, inDays(-21))).toEqual({ dueDate: inDays(-21) });
  expect(assess("due", inDays(-20), {}, inDays(-21)).problem.cause).toBe("tooEarly");
});

test("the dates that an error names are exactly the ones that save", () => {
  const form = fc.record({
    weeks: fc.integer({ min: 4, max: 41 }).map(String),
    days: fc.integer({ min: 0, max: 6 }).map(String),
    embryoAge: fc.constantFrom(...EMBRYO_AGES),
  });
  const property = fc.property(fc.constantFrom(...DATING_METHODS), form, (method, rest) => {
    const { earliest, latest } = assess(method, "2000-01-01", rest).problem;
    const saves = (date) => assess(method, date, rest).dueDate !== undefined;
    expect([shiftDay(earliest, -1), earliest, latest, shiftDay(latest, 1)].map(saves)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
  fc.assert(property, { seed: 280, numRuns: 300 });
});
