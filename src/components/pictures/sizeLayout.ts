import type { Vessel, WeekSize } from "@/src/shared/domain/content";

/** The picture is a square of this side. Things stand on `FLOOR`, and the taller of the two is `TALLEST` high. */
export const SIDE = 134;
export const FLOOR = 111;
const TALLEST = 88;
const CENTRE = 51;

/** Units of the picture per centimetre, shared by the baby's bar and what stands beside it. */
export const scaleFor = (lengthCm: number, besideCm: number) => TALLEST / Math.max(lengthCm, besideCm);

/** Half-widths as shares of the height, at the rim and at the base. */
const PROFILES: Record<Vessel["shape"], { rim: number; base: number; widest: number }> = {
  glass: { rim: 0.34, base: 0.26, widest: 22 },
  cup: { rim: 0.46, base: 0.36, widest: 21 },
  jar: { rim: 0.34, base: 0.34, widest: 22 },
};

/** SVG paths for each vessel of the stack, from the bottom up. */
export function vesselPaths({ heightCm, shape, count, depthCm }: WeekSize["glassModel"], scale: number) {
  const height = heightCm * scale;
  const profile = PROFILES[shape];
  const rim = Math.min(height * profile.rim, profile.widest);
  const base = (rim * profile.base) / profile.rim;
  const centre = shape === "cup" ? CENTRE + 3 : CENTRE;
  const filled = depthCm === null ? 0.72 : depthCm / heightCm;
  const surface = base + (rim - base) * filled;

  return Array.from({ length: count }, (_, index) => {
    const floor = FLOOR - index * height;
    const at = (side: number, share: number) => `${centre + side} ${floor - share * height}`;
    const wall = (side: 1 | -1) =>
      shape === "jar"
        ? [at(side * base, 0), at(side * rim, 0.78), at(side * rim * 0.78, 0.88), at(side * rim * 0.78, 1)]
        : [at(side * base, 0), at(side * rim, 1)];
    const grip = `M${at(-rim * 0.95, 0.76)}C${at(-rim * 1.85, 0.84)} ${at(-rim * 1.75, 0.26)} ${at(-rim * 0.85, 0.28)}`;
    return {
      outline: `M${[...wall(-1), ...wall(1).reverse()].join("L")}Z${shape === "cup" ? grip : ""}`,
      water: `M${at(-base, 0)}L${at(-surface, filled)}L${at(surface, filled)}L${at(base, 0)}Z`,
    };
  });
}

/** A ruler a little longer than the baby, with a tick for each millimetre, centimetre or five of them. */
export function rulerFor(lengthCm: number) {
  const step = lengthCm <= 1.5 ? 0.1 : lengthCm <= 16 ? 1 : 5;
  const ticks = Math.max(Math.ceil(lengthCm / step), step < 1 ? 10 : 0);
  const scale = scaleFor(lengthCm, ticks * step);
  const [left, right] = [CENTRE - 8, CENTRE + 18];
  const marks = Array.from({ length: ticks + 1 }, (_, tick) => {
    return `M${right} ${FLOOR - tick * step * scale}h${tick % 5 === 0 ? -14 : -8}`;
  });
  return { scale, outline: `M${left} ${FLOOR + 4}H${right}V${FLOOR - TALLEST - 4}H${left}Z${marks.join("")}` };
}
