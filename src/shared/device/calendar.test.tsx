import { byId, launchDueIn, storedOf, tap } from "@/tests/support/app";
import { calendar } from "@/src/shared/device/calendar";
import { Platform } from "react-native";

// The adapter and expo-calendar's own JavaScript both run. Only the native module is replaced.
jest.unmock("@/src/shared/device/calendar");
jest.mock("../../../node_modules/expo-calendar/build/legacy/ExpoCalendar", () => ({
  __esModule: true,
  get default() {
    return mockNative;
  },
}));

const ios = Platform.OS === "ios";
const failure = (code) => Object.assign(new Error(code), { code });
let status, calendars, events;

const mockNative = {
  requestCalendarPermissionsAsync: async () => ({ status }),
  getDefaultCalendarAsync: ios ? async () => calendars[0] : undefined,
  async getCalendarsAsync(entity) {
    expect(entity).toBe("event");
    return calendars;
  },
  saveCalendarAsync: async (details) => String(calendars.push({ ...details, id: String(calendars.length + 1) })),
  async getEventByIdAsync(id) {
    if (id === "busy") throw failure("E_MISSING_PERMISSIONS");
    if (!events[id]) throw failure(ios ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND");
    return events[id];
  },
  // Like iOS, it keeps nothing that an update leaves out.
  async saveEventAsync({ id = `e${Object.keys(events).length + 1}`, ...details }) {
    events[id] = details;
    return id;
  },
  deleteEventAsync: async ({ id }) => void delete events[id],
};

const EVENT = { title: "Pack", start: new Date("2027-02-08T19:00") };
const ALARMS = [{ relativeOffset: -30, method: "alert" }];

beforeEach(() => {
  status = "granted";
  calendars = [{ id: "1", name: "Work", title: "Work", source: { name: "Mail", isLocalAccount: false } }];
  events = {};
});

test("7. Calendar export, granted", async () => {
  await launchDueIn(252);
  await tap("tab-checklist", "task-open", "task-calendar", "calendar-save");
  expect(byId("toast")).toHaveTextContent("Added to your calendar");
  expect(storedOf("task")).toMatchObject([{ calendarEventId: "e1" }]);
  expect(events).toEqual({
    e1: {
      calendarId: ios ? "1" : "2",
      title: "Book the first appointment together",
      startDate: "2027-01-18T17:00:00.000Z",
      endDate: "2027-01-18T17:30:00.000Z",
      alarms: ALARMS,
    },
  });
});

test.each(["denied", "undetermined"])("%s is a refusal", async (answer) => {
  status = answer;
  expect(await calendar.requestAccess()).toBe("denied");
});

test("iOS uses the default calendar, and Android makes a local one once, at the first save", async () => {
  expect(await calendar.targetName()).toBe(ios ? "Work" : "Pregnancy Guide Dads");
  expect(calendars).toHaveLength(1);
  await calendar.createEvent(EVENT);
  await calendar.createEvent(EVENT);
  const name = "Pregnancy Guide Dads";
  const own = {
    name,
    title: name,
    ownerAccount: name,
    source: { name, isLocalAccount: true },
    color: expect.any(Number),
    accessLevel: "owner",
    isVisible: true,
    isSynced: true,
  };
  expect(calendars.slice(1)).toMatchObject(ios ? [] : [own]);
});

test("only the not-found error means that an event is missing", async () => {
  const id = await calendar.createEvent(EVENT);
  expect(await calendar.hasEvent(id)).toBe(true);
  await calendar.removeEvent(id);
  expect(await calendar.hasEvent(id)).toBe(false);
  await expect(calendar.hasEvent("busy")).rejects.toThrow("E_MISSING_PERMISSIONS");
});

test("an update keeps the alarm, and what he added in his calendar", async () => {
  events.e1 = { title: "Pack", notes: "His own", location: "Home" };
  await calendar.updateEvent("e1", EVENT);
  expect(events.e1).toMatchObject({
    notes: "His own",
    location: "Home",
    alarms: ALARMS,
    startDate: EVENT.start.toISOString(),
  });
});
