import { boundedText, characterCount, opening } from "@/src/shared/domain/typedText";
import * as fc from "fast-check";

test("limits count code points", () => {
  expect(boundedText(5000).isValidSync("👶".repeat(5000))).toBe(true);
  expect(boundedText(5000).isValidSync("👶".repeat(5001))).toBe(false);
  const property = fc.property(fc.string({ unit: "binary" }), (text) => characterCount(text) === [...text].length);
  fc.assert(property, { seed: 5000 });
});

test("a row shows the start of a text without splitting a character", () => {
  expect(opening(`${" ".repeat(99)}one\n\ntwo`, 10)).toBe("one two");
  expect(opening("👶".repeat(9), 3)).toBe("👶👶👶…");
});
