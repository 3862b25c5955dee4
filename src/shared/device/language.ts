import type { Locale } from "@/src/shared/domain/locale";
import { getLocales } from "expo-localization";

export const deviceLocale = (): Locale => (getLocales()[0].languageCode === "ro" ? "ro" : "en");
