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
import { inDays, storedEntry } from "@/tests/support/sampleData";
import { phone } from "@/tests/support/standIns";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

test("the form starts on the due date, and writes nothing before Save", async () => {
  await launch();
  expect(byId("dating-method-due")).toBeChecked();
  expect(byId("dating-save")).toBeDisabled();
  expect(screen.getByText(/that date wins.*twins or a planned caesarean/)).toBeOnTheScreen();
  await tap("language-ro");
  await pick("dating-date", "2027-06-01");
  expect(byId("dating-preview")).toHaveTextContent(/marți, 1 iunie 2027.*19 săptămâni și 1 zi/);
  expect(phone.stored.size).toBe(0);
  await tap("dating-save");
  expect(stored("settings")).toMatchObject({ locale: "ro", dueDate: "2027-06-01", onboarded: true });
  expect([stored("format"), stored("bagSeeded")]).toEqual([1, true]);
});

test("the picker opens on local noon, without limits", async () => {
  await launch();
  await tap("dating-date");
  const picker = Platform.OS === "ios" ? byId("wheel").props : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker).toMatchObject({ mode: "date", value: new Date("2027-01-06T12:00") });
  expect(picker.minimumDate ?? picker.maximumDate).toBeUndefined();
});

test("each way in previews its own date", async () => {
  await launch();
  await tap("dating-method-period");
  await pick("dating-date", "2026-08-25");
  expect(byId("dating-preview")).toHaveTextContent(/Due Tuesday 1 June 2027/);

  await tap("dating-method-ivf");
  await pick("dating-date", "2026-12-01");
  expect(byId("dating-preview")).toHaveTextContent(/19 August 2027/);
  await tap("dating-embryo-3");
  expect(byId("dating-preview")).toHaveTextContent(/21 August 2027/);

  await tap("dating-method-scan");
  await pick("dating-date", "2026-12-28");
  await type("dating-weeks", "7+3");
  expect(byId("dating-error")).toHaveTextContent("Weeks must be a whole number from 4 to 41.");
  await type("dating-weeks", "7");
  await type("dating-days", "3");
  expect(byId("dating-preview")).toHaveTextContent(/Friday 13 August 2027.*8 weeks 5 days/);
  await tap("dating-save");
  expect(byId("week-age")).toHaveTextContent("8 weeks 5 days");
});

test.each([
  ["ro-MD", "Salvează"],
  ["de-DE", "Save"],
])("a phone in %s starts with %s", async (language, save) => {
  phone.language = language;
  await launch();
  expect(byId("dating-save")).toHaveTextContent(save);
});

test("a changed date shows its effect first, returns to the current week and moves no note", async () => {
  await launchDueIn(195, storedEntry("a", 12, "Scan day"));
  await tap("week-next", "week-done");
  await openSettings();
  await pick("dating-date", inDays(200));
  expect(byId("dating-preview")).toHaveTextContent(
    /12 weeks 1 day becomes 11 weeks 3 days\. Notes keep their weeks; calendar events do not move\./,
  );
  expect(stored("settings").dueDate).toBe(inDays(195));
  await tap("dating-save", "tab-week");
  expect(byId("week-number")).toHaveTextContent("Week 11");
  expect([stored("journal/a").week, stored("action/13").week]).toEqual([12, 13]);
});

test("a stored date outside the range shows no error and blocks nothing", async () => {
  await launchDueIn(-21);
  await openSettings();
  expect(allById("dating-error")).toEqual([]);
  await tap("language-ro");
  await restart();
  expect(byId("week-number")).toHaveTextContent("Săptămâna 42");
});
