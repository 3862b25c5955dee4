import { themed } from "@/src/shared/theme/theme";

const TONES = [
  "ink",
  "muted",
  "accent",
  "idle",
  "onButton",
  "outline",
  "success",
  "warning",
  "danger",
  "soft",
  "card",
] as const;

export type Tone = (typeof TONES)[number];

/** A text style for each colour. */
export const useToneStyles = themed(
  (palette) =>
    Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])) as Record<Tone, { color: string }>,
);
