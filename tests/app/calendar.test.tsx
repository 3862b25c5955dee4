import { allById, byId, doubleTap, launchDueIn, pick, storedOf, tap, type } from "@/tests/support/app";
import { phone } from "@/tests/support/standIns";
import { screen } from "@testing-library/react-native";

async function openPicker(dueIn = 252) {
  await launchDueIn(dueIn);
  await tap("tab-checklist", "task-open", "task-calendar");
}

test("the event holds the title only, and a double tap makes one", async () => {
  await openPicker();
  expect(screen.getByText(/Goes to the calendar “Home”/)).toBeOnTheScreen();
  await type("task-note", "Private");
  await doubleTap("calendar-save");
  const start = new Date("2027-01-18T19:00");
  expect(phone.events).toEqual([{ id: "event-1", title: "Book the first appointment together", start }]);
  expect(storedOf("task")).toMatchObject([
    { calendarEventId: "event-1", reminderAt: start.toISOString(), note: "Private" },
  ]);
});

test("exporting again updates a live event and replaces a missing one", async () => {
  await openPicker();
  await tap("calendar-save", "task-calendar");
  await pick("calendar-date", "2027-01-20");
  await pick("calendar-time", "2001-01-15T08:15");
  await tap("calendar-save");
  expect(phone.events).toMatchObject([{ id: "event-1", start: new Date("2027-01-20T08:15") }]);

  phone.events = [];
  await tap("task-calendar", "calendar-save");
  expect(storedOf("task")).toMatchObject([{ calendarEventId: "event-2" }]);
});

test("a Monday that has passed is explained, a past time is refused, and Cancel changes nothing", async () => {
  await openPicker(140);
  expect(screen.getByText(/has passed, so this starts at the next 19:00/)).toBeOnTheScreen();
  expect(byId("calendar-date")).toHaveTextContent("Wednesday 6 January 2027");
  await pick("calendar-date", "2027-01-05");
  expect(byId("calendar-save")).toBeDisabled();
  await tap("calendar-cancel");
  expect([...phone.events, ...storedOf("task")]).toEqual([]);
});

test.each([
  ["createEvent", /calendar did not respond/],
  ["set", /^Not saved/],
])("when %s fails he is told, and no stray event is left", async (call, message) => {
  await openPicker();
  phone.broken.add(call);
  await tap("calendar-save");
  expect(byId("toast")).toHaveTextContent(message);
  expect(phone.events).toEqual([]);
  expect(allById("calendar-save")).toHaveLength(1);
});

test("he is told when the alarm's time is already over", async () => {
  jest.setSystemTime(new Date("2027-01-06T18:45"));
  await openPicker(140);
  expect(screen.getByText(/less than 30 minutes away/)).toBeOnTheScreen();
  expect(byId("calendar-save")).toBeEnabled();
});
