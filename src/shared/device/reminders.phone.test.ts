import { reminders } from "@/src/shared/device/reminders";
import { Platform } from "react-native";

// The adapter and expo-notifications' own JavaScript both run. Only the native modules are replaced.
jest.unmock("@/src/shared/device/reminders");
jest.mock("../../../node_modules/expo-notifications/build/DevicePushTokenAutoRegistration.fx", () => ({}));
jest.mock("../../../node_modules/expo-notifications/build/NotificationScheduler", () => mockModule());
jest.mock("../../../node_modules/expo-notifications/build/NotificationPresenterModule", () => mockModule());
jest.mock("../../../node_modules/expo-notifications/build/NotificationPermissionsModule", () => mockModule());
jest.mock("../../../node_modules/expo-notifications/build/NotificationChannelManager", () => mockModule());
jest.mock("../../../node_modules/expo-notifications/build/NotificationChannelGroupManager", () => mockModule());

function mockModule() {
  return {
    __esModule: true,
    default: new Proxy(
      {},
      {
        get:
          (_, name) =>
          (...args) =>
            mockCall(name, args),
      },
    ),
  };
}

const android = Platform.OS === "android";
const WORDING = { title: "Title", body: "Body", channel: "Channel" };
let calls, answers;

async function mockCall(name, args) {
  calls.push([name, ...args]);
  return answers[name]?.(...args);
}

beforeEach(() => {
  calls = [];
  answers = { scheduleNotificationAsync: (id) => id, requestPermissionsAsync: () => ({ status: "granted" }) };
});

test.each([
  [1, 2],
  [6, 7],
  [7, 1],
])("ISO weekday %i is scheduled as %i, on the wall clock, under one identifier", async (weekday, native) => {
  expect(await reminders.schedule({ weekday, hour: 19, minute: 5 }, WORDING)).toBe("weekly-reminder");
  expect(calls.at(-1)).toEqual([
    "scheduleNotificationAsync",
    "weekly-reminder",
    { title: "Title", body: "Body" },
    expect.objectContaining({ type: "weekly", weekday: native, hour: 19, minute: 5 }),
  ]);
});

test("Android creates its channel before the prompt, and goes on if that fails", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  answers.setNotificationChannelAsync = () => Promise.reject(new Error("Expo Go"));
  expect(await reminders.requestAccess(WORDING)).toBe("granted");
  expect(calls.map(([name]) => name)).toEqual([
    ...(android ? ["setNotificationChannelAsync"] : []),
    "requestPermissionsAsync",
  ]);
});

test("the status decides, and a check never prompts", async () => {
  answers.getPermissionsAsync = () => ({ status: "denied", granted: true });
  expect(await reminders.currentAccess()).toBe("denied");
  expect(calls).toEqual([["getPermissionsAsync"]]);
});

test("cancelling also empties the tray", async () => {
  await reminders.cancel();
  expect(calls).toEqual([["cancelAllScheduledNotificationsAsync"], ["dismissAllNotificationsAsync"]]);
});
