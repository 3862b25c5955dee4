import { byId, launchDueIn, openSettings, pick, restart, returnToApp, stored, tap, wait } from "@/tests/support/app";
import { phone } from "@/tests/support/standIns";

beforeEach(async () => {
  await launchDueIn(140);
  await openSettings();
});

test("it is off by default, and stays one request through changes and a restart", async () => {
  expect(byId("reminder-toggle")).not.toBeChecked();
  await tap("reminder-toggle", "reminder-weekday-7");
  await pick("reminder-time", "2001-01-15T08:00");
  await pick("reminder-time", "2001-01-15T21:05");
  await restart();
  expect(phone.scheduled).toMatchObject([{ weekday: 7, hour: 21, minute: 5 }]);
  expect(stored("settings").weeklyReminder).toMatchObject({ weekday: 7, notificationId: "weekly-reminder" });

  await openSettings();
  await tap("reminder-toggle");
  expect(phone.scheduled).toEqual([]);
  expect(stored("settings").weeklyReminder.notificationId).toBeNull();
});

test("its text names neither week nor baby, and follows the language", async () => {
  const text = () => `${phone.scheduled[0].title} ${phone.scheduled[0].body}`;
  await tap("reminder-toggle");
  expect(text()).toMatch(/^A minute(?!.*(week|baby|pregnan|\d))/i);
  await tap("language-ro");
  expect(text()).toMatch(/^Un minut(?!.*(săptămân|bebe|sarcin|\d))/i);
});

test("a refusal reverts the toggle with a hint", async () => {
  phone.reminderAccess = "denied";
  await tap("reminder-toggle");
  expect(byId("reminder-toggle")).not.toBeChecked();
  expect(byId("reminder-hint")).toHaveTextContent(/system settings/);
  expect(phone.scheduled).toEqual([]);
});

test("on and then off during the prompt schedules nothing", async () => {
  let answer;
  phone.reminderAccess = new Promise((resolve) => (answer = resolve));
  await tap("reminder-toggle", "reminder-toggle");
  answer("granted");
  await wait();
  expect(phone.scheduled).toEqual([]);
  expect(byId("reminder-toggle")).not.toBeChecked();
});

test("coming back schedules it again, and notices a revoked permission", async () => {
  await tap("reminder-toggle");
  phone.scheduled = [];
  await returnToApp();
  expect(phone.scheduled).toHaveLength(1);

  phone.reminderAccess = "denied";
  await returnToApp();
  expect(byId("reminder-toggle")).not.toBeChecked();
  expect(phone.scheduled).toEqual([]);
});

test("a failure to schedule reverts the toggle, and a failure to cancel is tried again", async () => {
  phone.broken.add("schedule");
  await tap("reminder-toggle");
  expect(byId("reminder-hint")).toHaveTextContent(/could not be set/);

  phone.broken = new Set(["cancel"]);
  await tap("reminder-toggle", "reminder-toggle");
  expect(byId("toast")).toHaveTextContent(/could not be cancelled/);
  const before = phone.cancelled;
  phone.broken.clear();
  await restart();
  expect(phone).toMatchObject({ scheduled: [], cancelled: before + 1 });
});
