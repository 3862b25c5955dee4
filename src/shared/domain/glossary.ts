import type { GlossaryTerm } from "@/src/shared/domain/content";
import type { Locale } from "@/src/shared/domain/locale";
import { fold } from "@/src/shared/domain/typedText";

/** Terms whose name holds every typed word, A to Z, then those that match only with their definition. */
export function searchGlossary(terms: readonly GlossaryTerm[], query: string, locale: Locale): GlossaryTerm[] {
  const words = fold(query).split(" ").filter(Boolean);
  const matches = (text: string) => words.every((word) => fold(text).includes(word));
  const { compare } = new Intl.Collator(locale);
  const sorted = [...terms].sort((a, b) => compare(a.term[locale], b.term[locale]));
  const byName = sorted.filter(({ term }) => matches(term[locale]));
  const byMeaning = sorted.filter(
    (entry) => !byName.includes(entry) && matches(`${entry.term[locale]} ${entry.definition[locale]}`),
  );
  return [...byName, ...byMeaning];
}
