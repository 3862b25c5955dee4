import { WEEKS, wordCount } from "@/tests/support/bundledText";

describe.each(["en", "ro"])("in %s", (locale) => {
  test.each([
    [["baby"], 35, 70],
    [["partner", "partnerFeelings"], 45, 90],
    [["dadAction"], 25, 60],
  ])("%j has %i to %i words in every week", (fields, least, most) => {
    const counts = WEEKS.map((week) => [week.week, wordCount(fields.map((field) => week[field][locale]).join(" "))]);
    expect(counts.filter(([, count]) => count < least || count > most)).toEqual([]);
  });

  test.each(["babyHeading", "baby", "partner", "partnerFeelings", "dadActionHeading", "dadAction"])(
    "no two weeks share a %s",
    (field) => expect(new Set(WEEKS.map((week) => week[field][locale])).size).toBe(39),
  );

  test.each(["glass", "object"])("from week 6 the %s differs from the week before", (field) => {
    const repeats = WEEKS.filter((week, i) => week.week >= 6 && week[field][locale] === WEEKS[i - 1][field][locale]);
    expect(repeats).toEqual([]);
  });

  test("a glass is named with the depth or count that is drawn", () => {
    const counts = { en: "an? two three four five six", ro: "(un|o) două trei patru cinci șase" }[locale].split(" ");
    for (const { glass, glassModel } of WEEKS) {
      const { depthCm, count } = glassModel;
      const depth = depthCm < 1 ? `${depthCm * 10} mm` : `${depthCm.toLocaleString(locale)} cm`;
      expect(glass[locale]).toMatch(new RegExp(`^${depthCm ? depth : counts[count - 1]} `));
    }
  });

  test("what happens around now is left to her own clinic", () => {
    const notes = WEEKS.flatMap(({ aroundNow }) => aroundNow?.[locale] ?? []);
    expect(notes.length).toBeGreaterThan(8);
    expect(notes.filter((note) => !/clinic|doctor|midwife|medic|moaș|maternit/i.test(note))).toEqual([]);
  });

  test("the five milestones have a toast that promises no safety", () => {
    const milestones = WEEKS.filter(({ milestone }) => milestone);
    expect(milestones.map(({ week }) => week)).toEqual([12, 20, 28, 37, 40]);
    for (const { toast, toastHeading } of milestones) {
      expect(`${toastHeading[locale]} ${toast[locale]}`).not.toMatch(/safe|danger|risk|siguran|pericol|risc/i);
    }
  });
});

test("sizes never shrink, and the legs count from week 20", () => {
  WEEKS.slice(1).forEach((week, before) => {
    expect(week.lengthCm).toBeGreaterThanOrEqual(WEEKS[before].lengthCm);
    expect(week.weightG).toBeGreaterThanOrEqual(WEEKS[before].weightG);
  });
  expect(WEEKS.find(({ measured }) => measured === "crownHeel")).toMatchObject({ week: 20, lengthCm: 25.6 });
});

test.each(WEEKS.slice(2))("week $week's comparisons are within 10%", ({ lengthCm, glassModel, objectModel }) => {
  for (const compared of [glassModel.depthCm ?? glassModel.heightCm * glassModel.count, objectModel.sizeCm]) {
    expect(Math.abs(compared - lengthCm) / lengthCm).toBeLessThanOrEqual(0.1);
  }
});

test("at least six actions look after him", () => {
  expect(WEEKS.filter(({ selfCare }) => selfCare).length).toBeGreaterThanOrEqual(6);
});

test.each(["leave", "bag", "route"])("an action settles the %s by week 34", (word) => {
  const early = WEEKS.filter(({ week }) => week <= 34);
  expect(early.map((week) => `${week.dadActionHeading.en} ${week.dadAction.en}`).join(" ")).toMatch(
    new RegExp(`\\b${word}\\b`),
  );
});

test("every week names its sources", () => {
  expect(WEEKS.filter(({ sources }) => sources.length === 0)).toEqual([]);
});
