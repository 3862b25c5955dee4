import type { Locale } from "@/src/shared/domain/locale";
import { useTranslation } from "react-i18next";

/** The translator and the current language. The caller renders again when the language changes. */
export function useWords() {
  const { t, i18n } = useTranslation();
  return { t, locale: i18n.language as Locale };
}
