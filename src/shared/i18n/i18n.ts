// Hermes has no Intl.PluralRules, and without it i18next prints "2 de zile".
import "intl-pluralrules";
import { en } from "@/src/shared/i18n/en";
import { ro } from "@/src/shared/i18n/ro";
import { createInstance } from "i18next";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Users' own text never goes through here, where `{{…}}` and `$t(…)` have a meaning. */
export const i18n = createInstance();

void i18n.init({
  lng: "en",
  fallbackLng: false,
  resources: { en: { translation: en }, ro: { translation: ro } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
