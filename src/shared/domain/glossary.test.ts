import { GLOSSARY } from "@/src/shared/content/glossary";
import { searchGlossary } from "@/src/shared/domain/glossary";

const find = (query, locale, terms = GLOSSARY) => searchGlossary(terms, query, locale).map(({ term }) => term[locale]);

test.each(["contractii", "contracţii", "CONTRACȚII", "  Contracții\u00a0", "contracții".normalize("NFD")])(
  "%j finds Contracții first",
  (query) => {
    expect(find(query, "ro")[0]).toBe("Contracții");
    expect(find(query, "ro")).toEqual(find("Contracții", "ro"));
  },
);

test.each(["pre-eclampsia", "Pre eclampsia", "preeclampsia"])("%j finds pre-eclampsia", (query) => {
  expect(find(query, "en")[0]).toBe("Pre-eclampsia");
});

test("signs in a search are plain text", () => {
  expect(find(".*[", "en")).toEqual([]);
});

test("terms follow the language's own alphabet", () => {
  const terms = ["Țesut", "Tub", "Șa", "Sac", "Zi", "Înot", "Iz"].map((ro) => ({ term: { ro }, definition: { ro } }));
  expect(find("", "ro", terms)).toEqual(["Iz", "Înot", "Sac", "Șa", "Tub", "Țesut", "Zi"]);
});
