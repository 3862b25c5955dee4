import { drawGlasses, drawRuler, SIDE } from "@/src/components/pictures/sizeLayout";
import { SIZES } from "@/src/shared/content/weeks/sizes";

const pointsOf = (path) => [...path.matchAll(/[ML]([\d.]+) ([\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
const topOf = (path) => Math.min(...pointsOf(path).map(([, y]) => y));

test.each(Object.entries(SIZES))("week %s is drawn to scale, inside the disc", (_, { lengthCm, glassModel }) => {
  const { scale, floor, outline, water } = drawGlasses(lengthCm, glassModel);
  expect((floor - topOf(outline)) / scale).toBeCloseTo(glassModel.heightCm * glassModel.count);
  if (glassModel.depthCm) expect((floor - topOf(water)) / scale).toBeCloseTo(glassModel.depthCm);

  const ruler = drawRuler(lengthCm);
  const barTops = [floor - lengthCm * scale, ruler.floor - lengthCm * ruler.scale].map((y) => [90, y]);
  for (const [x, y] of [...pointsOf(outline), ...pointsOf(ruler.outline), ...barTops]) {
    expect(Math.hypot(x - SIDE / 2, y - SIDE / 2)).toBeLessThan(SIDE / 2 - 4);
  }
});
