import { deviceLocale } from "@/src/shared/device/language";
import type { CalendarDay } from "@/src/shared/domain/calendarDay";
import { firstSettings, type Settings } from "@/src/shared/domain/settings";
import { i18n } from "@/src/shared/i18n/i18n";
import { tryToSave, useNotices } from "@/src/shared/state/notices";
import { readSettings, writeSettings, type StoreStatus } from "@/src/shared/storage/settingsFile";
import { create } from "zustand";

export const useStoreStatus = create<StoreStatus>(() => "unreadable");

export const useSettings = create(() => firstSettings("en"));

function adopt(settings: Settings) {
  if (i18n.language !== settings.locale) void i18n.changeLanguage(settings.locale);
  useSettings.setState(settings);
}

export function loadSettings() {
  const { status, settings, damaged } = readSettings(deviceLocale);
  adopt(settings);
  useStoreStatus.setState(status, true);
  if (damaged) useNotices.setState({ damaged });
}

/** Until there is a due date, choices stay in memory: Onboarding's Save is the first write. */
export function updateSettings(patch: Partial<Settings>): boolean {
  if (useStoreStatus.getState() !== "open") return false;
  const settings = { ...useSettings.getState(), ...patch };
  const saved = settings.dueDate === null || tryToSave(() => writeSettings(settings));
  if (saved) adopt(settings);
  return saved;
}

export const isOnboarded = () => useSettings.getState().dueDate !== null;

/** A new due date also ends any pause, since it may be a new pregnancy. */
export const saveDueDate = (dueDate: CalendarDay) => updateSettings({ dueDate, change: null, stoppedOn: null });
