import { WARNING_SIGNS } from "@/src/shared/content/warningSigns";
import {
  allById,
  byId,
  launchDueIn,
  openSettings,
  pick,
  restart,
  returnToApp,
  storedOf,
  tap,
  writeNote,
} from "@/tests/support/app";
import { storedEntry } from "@/tests/support/sampleData";
import { phone } from "@/tests/support/standIns";
import { screen } from "@testing-library/react-native";

test("after a loss in week 11 he sees no week, baby text, countdown, toast or reminder", async () => {
  await launchDueIn(200, storedEntry("a", 11, "We heard the heart."));
  await tap("tab-checklist", "task-open", "task-calendar", "calendar-save");
  await openSettings();
  await tap("reminder-toggle");
  expect(phone.scheduled).toHaveLength(1);
  await tap("settings-changed", "changed-ended");
  expect(byId("week-quiet")).toHaveTextContent(/will still ring/);
  expect(phone.scheduled).toEqual([]);

  await restart();
  expect(screen.queryAllByText(/baby|toast/i)).toEqual([]);
  for (const path of [
    [],
    ["tab-journal"],
    ["journal-new"],
    ["tab-checklist"],
    ["task-open"],
    ["tab-more", "more-settings"],
  ]) {
    await tap(...path);
    expect(screen.queryAllByText(/week \(?\d|\d weeks \d|to go$/i)).toEqual([]);
  }
  await tap("tab-journal");
  expect(byId("journal-entry")).toHaveTextContent(/We heard the heart/);

  await tap("tab-week", "changed-remove-events");
  expect(phone.events).toEqual([]);
  expect(storedOf("task")).toMatchObject([{ calendarEventId: null }]);

  await tap("changed-undo");
  expect(byId("week-number")).toHaveTextContent("Week 11");
  expect(phone.scheduled).toEqual([]);
});

test("a note written long after a loss does not give the week that she would have reached", async () => {
  await launchDueIn(200);
  await tap("week-changed", "changed-ended");
  await returnToApp("2027-03-06T10:00");
  await writeNote("Two months on");
  await tap("journal-export");
  expect(phone.sharedFile.text).toMatch(/^Week 11\n/);
});

test("a new due date after a loss starts the guide again", async () => {
  await launchDueIn(200);
  await tap("week-changed", "changed-ended");
  await returnToApp("2027-09-01T10:00");
  await openSettings();
  await pick("dating-date", "2028-04-12");
  await tap("dating-save", "tab-week");
  expect(byId("week-age")).toHaveTextContent("8 weeks 0 days");
});

test.each([
  ["born", "afterBirth"],
  ["ended", "afterLoss"],
  ["paused", "pregnancy"],
])("%s replaces the Week tab and links to the %s signs", async (change, stage) => {
  await launchDueIn(20);
  await tap("week-changed", `changed-${change}`);
  expect(["week-number", "week-baby", "week-countdown", "week-milestone"].flatMap(allById)).toEqual([]);
  await tap("week-warning-signs");
  expect(screen.getByText(WARNING_SIGNS[stage].intro.en)).toBeOnTheScreen();
});

test("events that could not be removed can be tried again", async () => {
  await launchDueIn(200);
  await tap(
    "tab-checklist",
    "task-open",
    "task-calendar",
    "calendar-save",
    "tab-week",
    "week-changed",
    "changed-ended",
  );
  phone.broken.add("removeEvent");
  await tap("changed-remove-events");
  expect(byId("toast")).toHaveTextContent(/calendar did not respond/);
  phone.broken.clear();
  await tap("changed-remove-events");
  expect(phone.events).toEqual([]);
});
