import { string } from "yup";

export const TEXT_LIMITS = {
  journal: 5000,
  toldNotes: 5000,
  topicNote: 2000,
  taskNote: 1000,
  question: 300,
  place: 80,
  bagLabel: 80,
} as const;

/** Counts code points, so that 👶 is one character. */
export const characterCount = (text: string): number => text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, "_").length;

/** The one length rule, for editors and for the loader. */
export const boundedText = (limit: number) =>
  string()
    .defined()
    .test("limit", (text = "") => text.length <= limit || characterCount(text) <= limit);

export const isBlank = (text: string): boolean => text.trim() === "";

export const singleLine = (text: string): string => text.trim().replace(/\s+/g, " ");

/** The start of a long text, for a list row. */
export function opening(text: string, length: number): string {
  const characters = [...singleLine(text.trimStart().slice(0, length * 4))];
  return characters.length > length ? `${characters.slice(0, length).join("")}…` : characters.join("");
}

/** A whole number as typed, or NaN for anything else, "7.5" and "1e1" included. */
export function typedNumber(text: string): number {
  const digits = text.normalize("NFKC").trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Drops case, diacritics, hyphens, apostrophes and spare spaces, for searching. */
export const fold = (text: string): string =>
  singleLine(
    text
      .normalize("NFD")
      .replace(/[\u0300-\u036f'’‑–-]/g, "")
      .toLowerCase(),
  );
