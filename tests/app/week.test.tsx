import { PHRASES } from "@/src/shared/content/phrases";
import { weekContent } from "@/src/shared/content/weeks/weekContent";
import {
  allById,
  byId,
  launchDueIn,
  restart,
  returnToApp,
  storedOf,
  tap,
  type,
  wait,
  writeNote,
} from "@/tests/support/app";
import { storedEntry } from "@/tests/support/sampleData";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

const times = (count, id) => Array(count).fill(id);

test("the week shows its figures and its three blocks", async () => {
  await launchDueIn(140);
  expect(byId("week-age")).toHaveTextContent("20 weeks 0 days");
  expect(byId("week-countdown")).toHaveTextContent("140 days to go");
  expect(byId("week-due")).toHaveTextContent(/Due Wednesday 26 May 2027.*every Wednesday/);
  expect(byId("week-size")).toHaveTextContent(/About 25\.6 cm, head to heel.*About 330 g.*the legs are measured too/);
  const { baby, partner, partnerFeelings, dadAction } = weekContent(20);
  for (const [id, text] of [
    ["baby", baby],
    ["partner", partner],
    ["partner", partnerFeelings],
    ["action", dadAction],
  ]) {
    expect(byId(`week-${id}`)).toHaveTextContent(text.en, { exact: false });
  }
  await tap("week-warning-signs");
  expect(byId("warning-signs")).toHaveTextContent(/112.*moves less/);
});

test("text follows the viewed week, and the countdown follows today", async () => {
  await launchDueIn(140);
  await tap(...times(8, "week-next"));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Week 28");
  expect(byId("week-trimester")).toHaveTextContent("Trimester 3");
  expect(byId("week-milestone")).toHaveTextContent(weekContent(28).toast.en, { exact: false });
  expect(byId("week-countdown")).toHaveTextContent("140 days to go");
  expect(byId("week-dates")).toHaveTextContent("3 Mar – 9 Mar");
  expect(allById("week-age")).toEqual([]);
  await tap(screen.getByText("Back to week 20"));
  expect(byId("week-number")).toHaveTextContent("Week 20");
  expect(allById("week-back")).toEqual([]);
});

test.each([
  [300, 4, "300 days to go", ["week-early"]],
  [253, 4, "253 days to go", ["week-early"]],
  [252, 4, "252 days to go", ["week-age"]],
  [1, 39, "1 day to go", ["week-age"]],
  [0, 40, "Due today", ["week-age"]],
  [-1, 40, "1 day past", ["week-age", "week-overdue"]],
  [-7, 41, "7 days past", ["week-age", "week-overdue"]],
  [-21, 42, "21 days past", ["week-overdue"]],
  [-180, 42, "180 days past", ["week-overdue"]],
])("due in %i days: week %i, %s, with %j", async (days, week, countdown, present) => {
  await launchDueIn(days);
  expect(byId("week-number")).toHaveTextContent(`Week ${week}`);
  expect(byId("week-countdown")).toHaveTextContent(countdown);
  expect(["week-early", "week-age", "week-overdue"].filter((id) => allById(id).length)).toEqual(present);
});

test("the arrows stop at weeks 4 and 42", async () => {
  await launchDueIn(252);
  expect(byId("week-previous")).toBeDisabled();
  expect(byId("week-size")).toHaveTextContent(/head to bottom.*Under 1 g/);
  await tap(...times(38, "week-next"));
  expect(byId("week-number")).toHaveTextContent("Week 42");
  expect(byId("week-next")).toBeDisabled();
});

test("from 42 weeks the banner says to phone today", async () => {
  await launchDueIn(-13);
  expect(byId("week-overdue")).toHaveTextContent(/Passing the date is common/);
  await returnToApp("2027-01-07T08:00");
  expect(byId("week-overdue")).toHaveTextContent(/Settings.*phone her doctor or maternity unit today\.$/);
});

test("the week turns at midnight while the app is open", async () => {
  jest.setSystemTime(new Date("2027-01-06T23:59:30"));
  await launchDueIn(141);
  expect(byId("week-age")).toHaveTextContent("19 weeks 6 days");
  await wait(29_000);
  expect(byId("week-age")).toHaveTextContent("20 weeks 0 days");
});

test("coming back after midnight files a new note under the new week", async () => {
  jest.setSystemTime(new Date("2027-01-06T23:59"));
  await launchDueIn(141);
  await returnToApp("2027-01-07T00:01");
  expect(byId("week-number")).toHaveTextContent("Week 20");
  await writeNote("Halfway");
  expect(storedOf("journal")).toMatchObject([{ week: 20 }]);
});

test("a note keeps the week in which its editor opened", async () => {
  await launchDueIn(141);
  await tap("week-journal", "journal-new");
  await type("journal-text", "Late");
  await returnToApp("2027-01-07T00:01");
  await tap("journal-save");
  expect(storedOf("journal")).toMatchObject([{ week: 19 }]);
});

test("the size toggle and a done action are remembered, and done can be undone", async () => {
  await launchDueIn(140);
  await tap("size-object", "week-done", "week-next");
  expect(byId("week-done")).toHaveTextContent("Mark as done");
  await restart();
  expect(byId("week-size")).toHaveTextContent(/a basketball/);
  expect(byId("week-done")).toHaveTextContent(/Done\. Tap to undo/);
  await tap("week-done");
  expect(storedOf("action")).toEqual([]);
});

test("the links open on the viewed week, and a new note takes the current one", async () => {
  await launchDueIn(140, storedEntry("a", 14, "Fourteen"));
  await tap(...times(5, "week-previous"), "week-phrases");
  expect(byId("phrases-week-number")).toHaveTextContent("Week 15");
  expect(allById("phrase-good")[0]).toHaveTextContent(PHRASES.find(({ weeks }) => weeks.includes(15)).good.en);

  await tap("back", "week-journal");
  expect(allById("journal-entry")).toEqual([]);
  expect(byId("journal-new")).toHaveTextContent(/Write about this week \(20\)/);
  await tap("back", "week-previous", "week-journal");
  expect(byId("journal-entry")).toHaveTextContent(/Fourteen/);

  await tap("journal-new");
  await type("journal-text", "Twenty");
  await tap("journal-save");
  expect(byId("journal-entry")).toHaveTextContent(/Twenty/);
});
