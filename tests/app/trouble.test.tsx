import * as weeks from "@/src/shared/content/weeks/weekContent";
import {
  allById,
  byId,
  launch,
  launchDueIn,
  openSettings,
  pick,
  restart,
  stored,
  tap,
  type,
} from "@/tests/support/app";
import { inDays, settingsFor, storedEntry } from "@/tests/support/sampleData";
import { phone } from "@/tests/support/standIns";

test("with a full disk the tick reverts and the draft stays", async () => {
  await launchDueIn(140);
  phone.broken.add("set");
  await tap("tab-checklist", "task-check");
  expect(allById("task-check")[0]).not.toBeChecked();
  expect(byId("toast")).toHaveTextContent(/^Not saved/);

  await tap("tab-journal", "journal-new");
  await type("journal-text", "Keep me");
  await tap("journal-save");
  expect(byId("journal-text")).toHaveDisplayValue("Keep me");
  await tap("back", "journal-new");
  expect(byId("journal-text")).toHaveDisplayValue("Keep me");
  phone.broken.clear();
  await tap("journal-save");
  expect(byId("journal-entry")).toHaveTextContent(/Keep me/);
});

test("a store that cannot be read is not taken for an empty one", async () => {
  phone.broken.add("get");
  await launchDueIn(140);
  expect(byId("trouble")).toHaveTextContent(/could not be read/);
  phone.broken.clear();
  await tap("trouble-retry");
  expect(byId("week-number")).toHaveTextContent("Week 20");
});

test("records that could not be read are never written over", async () => {
  await launchDueIn(140);
  await tap("tab-checklist", "task-open");
  await type("task-note", "Precious");
  await restart();
  const before = new Map(phone.stored);

  phone.broken.add("keys");
  await tap("tab-checklist", "task-check");
  expect(phone.stored).toEqual(before);
  expect(byId("data-notice")).toHaveTextContent(/could not be read/);
  phone.broken.clear();
  await tap("data-notice-action", "task-open");
  expect(byId("task-note")).toHaveDisplayValue("Precious");
});

test("a note that loads late shows up in the editor that is already open", async () => {
  await launchDueIn(140);
  await tap("tab-checklist", "task-open");
  await type("task-note", "Precious");
  await restart();
  phone.broken.add("keys");
  await tap("tab-checklist", "task-open");
  expect(byId("task-note").props.readOnly).toBe(true);
  phone.broken.clear();
  await tap("data-notice-action");
  expect(byId("task-note")).toHaveDisplayValue("Precious");
});

test("data from a newer version is left untouched", async () => {
  const data = { format: "2", settings: "new shape", "journal/a": "new shape" };
  await launch(data);
  expect(byId("trouble")).toHaveTextContent(/newer version/);
  expect(Object.fromEntries(phone.stored)).toEqual(data);
  expect(phone.cancelled).toBe(0);
});

test("one damaged note is set aside, he is told once, and no log holds its text", async () => {
  const damaged = '{"id":"c","text":"Secret';
  await launchDueIn(140, { ...storedEntry("a", 12, "One"), ...storedEntry("b", 13, "Two"), "journal/c": damaged });
  await tap("tab-journal");
  expect(allById("journal-entry")).toHaveLength(2);
  expect(byId("data-notice")).toHaveTextContent(/set aside/);
  expect(phone.stored.get("damaged/1/journal/c")).toBe(damaged);
  expect(console.warn.mock.calls).toEqual([["Dropped an invalid record."]]);

  await restart();
  await tap("tab-journal");
  expect(allById("data-notice")).toEqual([]);
});

test("hour 99 switches the reminder off and keeps the date", async () => {
  phone.scheduled = [{}];
  const weeklyReminder = { enabled: true, weekday: 1, hour: 99, minute: 0, notificationId: "weekly-reminder" };
  await launch(settingsFor(inDays(140), { weeklyReminder }));
  expect(byId("week-number")).toHaveTextContent("Week 20");
  expect(stored("settings").weeklyReminder.enabled).toBe(false);
  expect(phone.scheduled).toEqual([]);
  await tap("data-notice-action");
  expect(allById("data-notice")).toEqual([]);
});

test("a bad date leads to Onboarding, with the journal intact", async () => {
  await launch({ ...settingsFor("2027-02-30"), ...storedEntry("a", 12, "Still here") });
  await pick("dating-date", inDays(140));
  await tap("dating-save", "tab-journal");
  expect(byId("journal-entry")).toHaveTextContent(/Still here/);
});

test("a damaged change becomes a pause, never baby news", async () => {
  await launch(settingsFor(inDays(140), { change: "end3d" }));
  expect(byId("week-quiet")).toBeOnTheScreen();
});

test("a failed Delete all says so and loses nothing", async () => {
  await launchDueIn(140);
  phone.broken.add("clear");
  await openSettings();
  await tap("settings-delete", "confirm-yes");
  expect(byId("toast")).toHaveTextContent(/could not be deleted/);
  expect(stored("settings").dueDate).toBe(inDays(140));
});

test("a crash shows a way back", async () => {
  const quiet = jest.spyOn(console, "error").mockImplementation();
  const crash = jest.spyOn(weeks, "weekContent").mockImplementation(() => {
    throw new Error("crash");
  });
  await launchDueIn(140);
  expect(byId("trouble")).toHaveTextContent(/Something went wrong/);
  crash.mockRestore();
  quiet.mockRestore();
  await tap("trouble-retry");
  expect(byId("week-number")).toHaveTextContent("Week 20");
});
