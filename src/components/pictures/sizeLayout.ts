import type { Vessel, WeekSize } from "@/src/shared/domain/content";

/** The picture is a square of this side. */
export const SIDE = 134;
const TALLEST = 88;
/** A single cup is drawn lower, to keep the width that makes it a cup. */
const TALLEST_CUP = 48;
const WIDEST_HALF = 23;
const CENTRE = 52;

interface Drawing {
  /** Units of the picture per centimetre, shared with the baby's bar. */
  scale: number;
  /** The level that everything stands on. */
  floor: number;
  outline: string;
  water?: string;
}

const frame = (tallestCm: number, room: number) => ({ scale: room / tallestCm, floor: (SIDE + room) / 2 });

/** One wall of a vessel from base to rim: a share of the half-width at each share of the height. */
const WALLS: Record<Vessel["shape"], { slimness: number; points: [width: number, height: number][] }> = {
  // prettier-ignore
  glass: { slimness: 0.34, points: [[0.8, 0], [1, 1]] },
  // prettier-ignore
  cup: { slimness: 0.5, points: [[0.5, 0], [0.74, 0.1], [0.9, 0.28], [1, 0.6], [1, 1]] },
  // prettier-ignore
  jar: { slimness: 0.34, points: [[1, 0], [1, 0.78], [0.78, 0.88], [0.78, 1]] },
};

export function drawGlasses(lengthCm: number, { heightCm, shape, count, depthCm }: WeekSize["glassModel"]): Drawing {
  const room = shape === "cup" && count === 1 ? TALLEST_CUP : TALLEST;
  const { scale, floor } = frame(Math.max(lengthCm, heightCm * count), room);
  const { slimness, points } = WALLS[shape];
  const height = heightCm * scale;
  const half = Math.min(height * slimness, WIDEST_HALF);
  const level = depthCm === null ? 0.72 : depthCm / heightCm;
  const surface = shape === "glass" ? 0.8 + 0.2 * level : 1;
  const wet: typeof points = [...points.filter(([, up]) => up < level), [surface, level]];

  const vessels = Array.from({ length: count }, (_, index) => {
    const at = (across: number, up: number) => `${CENTRE + across * half} ${floor - (index + up) * height}`;
    const body = (wall: typeof points) =>
      `M${[...wall.map(([x, y]) => at(-x, y)), ...wall.map(([x, y]) => at(x, y)).reverse()].join("L")}Z`;
    const handle = shape === "cup" ? `M${at(-1, 0.82)}C${at(-1.9, 0.9)} ${at(-1.8, 0.3)} ${at(-0.92, 0.34)}` : "";
    return { outline: body(points) + handle, water: body(wet) };
  });
  return {
    scale,
    floor,
    outline: vessels.map(({ outline }) => outline).join(""),
    water: vessels.map(({ water }) => water).join(""),
  };
}

/** A ruler a little longer than the baby, with a tick for each millimetre, centimetre or five of them. */
export function drawRuler(lengthCm: number): Drawing {
  const step = lengthCm <= 1 ? 0.1 : lengthCm <= 16 ? 1 : 5;
  const ticks = Math.max(Math.ceil(lengthCm / step), step < 1 ? 10 : 5);
  const { scale, floor } = frame(ticks * step, TALLEST);
  const [left, right] = [CENTRE - 8, CENTRE + 18];
  const marks = Array.from(
    { length: ticks + 1 },
    (_, tick) => `M${right} ${floor - tick * step * scale}h${tick % 5 === 0 ? -14 : -8}`,
  );
  return { scale, floor, outline: `M${left} ${floor + 4}H${right}V${floor - TALLEST - 4}H${left}Z${marks.join("")}` };
}
