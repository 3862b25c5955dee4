import { DARK, LIGHT } from "@/src/shared/theme/palettes";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

test.each(Object.entries({ LIGHT, DARK }))("text has a contrast of 4.5 in %s", (_, palette) => {
  const texts = ["ink", "muted", "accent", "idle", "success", "warning", "danger"];
  const pairs = texts.flatMap((text) => ["page", "card", "inset", "soft"].map((ground) => [text, ground]));
  const weak = [...pairs, ["onButton", "button"], ["ink", "progress"]].filter((pair) => {
    const [a, b] = pair.map((name) => luminance(palette[name]));
    return Math.max(a / b, b / a) < 4.5;
  });
  expect(weak).toEqual([]);
});
