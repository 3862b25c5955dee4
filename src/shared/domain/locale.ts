export const LOCALES = ["en", "ro"] as const;
export type Locale = (typeof LOCALES)[number];

/** Bundled text, with both languages side by side. */
export type Localized<T = string> = Readonly<Record<Locale, T>>;
