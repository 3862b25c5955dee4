import { resetPhone } from "@/tests/support/standIns";

const mockStandIns = () => jest.requireActual("@/tests/support/standIns");

jest.mock("@/src/shared/storage/store", () => mockStandIns());
jest.mock("@/src/shared/device/calendar", () => mockStandIns());
jest.mock("@/src/shared/device/reminders", () => mockStandIns());
jest.mock("@/src/shared/device/sharing", () => mockStandIns());

jest.mock("expo-localization", () => ({
  getLocales() {
    const languageTag = mockStandIns().phone.language;
    return [{ languageTag, languageCode: languageTag.split("-")[0] }];
  },
}));
jest.mock("expo-clipboard", () => ({
  async setStringAsync(text) {
    const { phone } = mockStandIns();
    if (!phone.broken.has("copy")) phone.clipboard = text;
    return !phone.broken.has("copy");
  },
}));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], loadAsync: async () => {} }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => {
  resetPhone();
});
