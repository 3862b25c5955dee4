import type { Locale } from "@/src/shared/domain/locale";
import { firstSettings, salvageSettings, type Settings } from "@/src/shared/domain/settings";
import { parseJson, setAside } from "@/src/shared/storage/damage";
import { store } from "@/src/shared/storage/store";

const FORMAT_VERSION = 1;

/** With "newer" or "unreadable", nothing may be written. */
export type StoreStatus = "open" | "newer" | "unreadable";

const encode = (settings: Settings) => JSON.stringify({ ...settings, onboarded: settings.dueDate !== null });

/** Asking the device for its language is slow, so it is asked only where no language is stored. */
export function readSettings(deviceLocale: () => Locale): {
  status: StoreStatus;
  settings: Settings;
  damaged: boolean;
} {
  const nothing = () => ({ settings: firstSettings(deviceLocale()), damaged: false });
  try {
    if (Number(store.get("format")) > FORMAT_VERSION) return { status: "newer", ...nothing() };

    const raw = store.get("settings");
    if (raw === null) return { status: "open", ...nothing() };

    const salvaged = salvageSettings(parseJson(raw), deviceLocale);
    if (salvaged.damaged) setAside("settings", raw, encode(salvaged.settings));
    return { status: "open", ...salvaged };
  } catch {
    return { status: "unreadable", ...nothing() };
  }
}

export const writeSettings = (settings: Settings) =>
  store.set("settings", encode(settings), [["format", String(FORMAT_VERSION)]]);
