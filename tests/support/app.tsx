import Root from "@/src/app/Root";
import { inDays, settingsFor } from "@/tests/support/sampleData";
import { phone } from "@/tests/support/standIns";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

let appStateListeners = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-06T10:00") });
  jest.spyOn(console, "warn").mockClear().mockImplementation();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    appStateListeners.push(listener);
    return { remove: () => (appStateListeners = appStateListeners.filter((other) => other !== listener)) };
  });
});

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app on a phone that holds `records`. */
export async function launch(records = {}) {
  Object.entries(records).forEach((entry) => phone.stored.set(...entry));
  render(<Root />);
  await wait(1500);
}

export const launchDueIn = (days, records = {}) => launch({ ...settingsFor(inDays(days)), ...records });

export async function restart() {
  screen.unmount();
  await launch();
}

export async function returnToApp(at?: string) {
  if (at) jest.setSystemTime(new Date(at));
  await act(async () => appStateListeners.forEach((listener) => listener("active")));
}

export const byId = (id) => screen.getByTestId(id);
export const allById = (id) => screen.queryAllByTestId(id);
export const stored = (key) => JSON.parse(phone.stored.get(key) ?? "null");
export const storedOf = (kind) => [...phone.stored.keys()].filter((key) => key.startsWith(`${kind}/`)).map(stored);

const elementOf = (target) => (typeof target === "string" ? screen.getAllByTestId(target)[0] : target);

export async function tap(...targets) {
  for (const target of targets) {
    fireEvent.press(elementOf(target));
    await wait();
  }
}

export async function doubleTap(target) {
  const element = elementOf(target);
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await wait();
}

export async function type(target, text) {
  fireEvent.changeText(elementOf(target), text);
  await wait();
}

/** Chooses a local date and time in the platform's own picker. */
export async function pick(id, local) {
  const moment = new Date(local.includes("T") ? local : `${local}T00:30`);
  await tap(id);
  if (Platform.OS === "android")
    return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, moment));
  fireEvent(byId("wheel"), "valueChange", {}, moment);
  await tap("confirm-yes");
}

export async function writeNote(text) {
  await tap("tab-journal", "journal-new");
  await type("journal-text", text);
  await tap("journal-save");
}

export const openSettings = () => tap("tab-more", "more-settings");
