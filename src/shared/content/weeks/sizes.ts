import type { Vessel, WeekSize } from "@/src/shared/domain/content";

/** Typical heights. No vessel has a standard one; docs/sources.md says where these come from. */
const VESSELS = {
  espressoCup: { heightCm: 5.5, shape: "cup" },
  cappuccinoCup: { heightCm: 6.5, shape: "cup" },
  smallGlass: { heightCm: 7.8, shape: "glass" },
  teacup: { heightCm: 8, shape: "cup" },
  tumbler: { heightCm: 9, shape: "glass" },
  mug: { heightCm: 9.5, shape: "cup" },
  juiceGlass: { heightCm: 10, shape: "glass" },
  milkGlass: { heightCm: 12, shape: "glass" },
  lemonadeJar: { heightCm: 13, shape: "jar" },
  tallGlass: { heightCm: 14, shape: "glass" },
  latteGlass: { heightCm: 14.5, shape: "glass" },
  icedTeaGlass: { heightCm: 15.5, shape: "glass" },
  milkshakeGlass: { heightCm: 18, shape: "glass" },
} satisfies Record<string, Vessel>;

type Name = [en: string, ro: string];

const depth = (depthCm: number, ...[en, ro]: Name) => ({
  glass: { en, ro },
  glassModel: { ...VESSELS.smallGlass, count: 1, depthCm },
});

const stack = (count: number, vessel: keyof typeof VESSELS, ...[en, ro]: Name) => ({
  glass: { en, ro },
  glassModel: { ...VESSELS[vessel], count, depthCm: null },
});

type Thing = WeekSize["objectModel"];

const thing = (sizeCm: Thing["sizeCm"], dimension: Thing["dimension"], emoji: Thing["emoji"], ...[en, ro]: Name) => ({
  object: { en, ro },
  objectModel: { sizeCm, dimension, emoji },
});

/** Averages for one baby on the first day of each week. */
export const SIZES: Readonly<Record<number, Omit<WeekSize, "measured">>> = {
  4: {
    lengthCm: 0.2,
    weightG: 0,
    ...depth(0.2, "2 mm of water in a small glass", "2 mm de apă într-un pahar mic"),
    ...thing(0.2, "width", null, "a pinhead", "o gămălie de ac"),
  },
  5: {
    lengthCm: 0.2,
    weightG: 0,
    ...depth(0.2, "2 mm of water in a small glass", "2 mm de apă într-un pahar mic"),
    ...thing(0.2, "width", null, "a pinhead", "o gămălie de ac"),
  },
  6: {
    lengthCm: 0.4,
    weightG: 0,
    ...depth(0.4, "4 mm of water in a small glass", "4 mm de apă într-un pahar mic"),
    ...thing(0.4, "width", null, "a peppercorn", "un bob de piper"),
  },
  7: {
    lengthCm: 1,
    weightG: 0,
    ...depth(1, "1 cm of water in a small glass", "1 cm de apă într-un pahar mic"),
    ...thing(1, "length", null, "a coffee bean", "o boabă de cafea"),
  },
  8: {
    lengthCm: 1.6,
    weightG: 1,
    ...depth(1.5, "1.5 cm of water in a small glass", "1,5 cm de apă într-un pahar mic"),
    ...thing(1.6, "height", "🎲", "a dice", "un zar"),
  },
  9: {
    lengthCm: 2.3,
    weightG: 2,
    ...depth(2.5, "2.5 cm of water in a small glass", "2,5 cm de apă într-un pahar mic"),
    ...thing(2.5, "width", null, "a guitar pick", "o pană de chitară"),
  },
  10: {
    lengthCm: 3.1,
    weightG: 4,
    ...depth(3, "3 cm of water in a small glass", "3 cm de apă într-un pahar mic"),
    ...thing(3.18, "length", null, "a classic LEGO brick", "o piesă LEGO clasică"),
  },
  11: {
    lengthCm: 4.1,
    weightG: 7,
    ...depth(4, "4 cm of water in a small glass", "4 cm de apă într-un pahar mic"),
    ...thing(4.45, "length", "🔋", "an AAA battery", "o baterie AAA"),
  },
  12: {
    lengthCm: 5.3,
    weightG: 14,
    ...stack(1, "espressoCup", "an espresso cup", "o ceșcuță de espresso"),
    ...thing(5.72, "height", "🎱", "a pool ball", "o bilă de biliard"),
  },
  13: {
    lengthCm: 6.7,
    weightG: 23,
    ...stack(1, "cappuccinoCup", "a cappuccino cup", "o ceașcă de cappuccino"),
    ...thing(6.7, "height", null, "a tennis ball", "o minge de tenis"),
  },
  14: {
    lengthCm: 8.5,
    weightG: 43,
    ...stack(1, "tumbler", "a water glass", "un pahar de apă"),
    ...thing(8.56, "length", "💳", "a bank card", "un card bancar"),
  },
  15: {
    lengthCm: 10.1,
    weightG: 70,
    ...stack(1, "juiceGlass", "a juice glass", "un pahar de suc"),
    ...thing(10.04, "length", null, "an audio cassette", "o casetă audio"),
  },
  16: {
    lengthCm: 11.6,
    weightG: 100,
    ...stack(1, "milkGlass", "a milk glass", "un pahar de lapte"),
    ...thing(11.5, "length", "🖱️", "a computer mouse", "un mouse de calculator"),
  },
  17: {
    lengthCm: 13,
    weightG: 140,
    ...stack(1, "lemonadeJar", "a lemonade jar", "un borcan de limonadă"),
    ...thing(13.5, "length", "🥄", "a teaspoon", "o linguriță"),
  },
  18: {
    lengthCm: 14.2,
    weightG: 190,
    ...stack(1, "tallGlass", "a tall water glass", "un pahar înalt de apă"),
    ...thing(14.7, "length", "📱", "a smartphone", "un telefon mobil"),
  },
  19: {
    lengthCm: 15.3,
    weightG: 240,
    ...stack(1, "icedTeaGlass", "an iced-tea glass", "un pahar de ceai cu gheață"),
    ...thing(14.8, "length", null, "a postcard", "o carte poștală"),
  },
  20: {
    lengthCm: 25.6,
    weightG: 331,
    ...stack(2, "lemonadeJar", "two lemonade jars, stacked", "două borcane de limonadă suprapuse"),
    ...thing(24, "height", "🏀", "a basketball", "o minge de baschet"),
  },
  21: {
    lengthCm: 26.7,
    weightG: 399,
    ...stack(3, "tumbler", "three water glasses, stacked", "trei pahare de apă suprapuse"),
    ...thing(25.5, "length", "🏓", "a table-tennis bat", "o paletă de ping-pong"),
  },
  22: {
    lengthCm: 27.8,
    weightG: 478,
    ...stack(2, "tallGlass", "two tall water glasses, stacked", "două pahare înalte de apă suprapuse"),
    ...thing(28, "width", "🍳", "a frying pan", "o tigaie fără mâner"),
  },
  23: {
    lengthCm: 28.9,
    weightG: 568,
    ...stack(2, "latteGlass", "two latte glasses, stacked", "două pahare de latte suprapuse"),
    ...thing(29, "length", "👞", "a man’s shoe", "un pantof bărbătesc"),
  },
  24: {
    lengthCm: 30,
    weightG: 670,
    ...stack(3, "juiceGlass", "three juice glasses, stacked", "trei pahare de suc suprapuse"),
    ...thing(29.7, "length", "📄", "an A4 sheet", "o coală A4"),
  },
  25: {
    lengthCm: 34.6,
    weightG: 785,
    ...stack(2, "milkshakeGlass", "two milkshake glasses, stacked", "două pahare de milkshake suprapuse"),
    ...thing(33, "length", "🔨", "a hammer", "un ciocan"),
  },
  26: {
    lengthCm: 35.6,
    weightG: 913,
    ...stack(4, "tumbler", "four water glasses, stacked", "patru pahare de apă suprapuse"),
    ...thing(34, "length", null, "a shoebox", "o cutie de pantofi"),
  },
  27: {
    lengthCm: 36.6,
    weightG: 1055,
    ...stack(3, "milkGlass", "three milk glasses, stacked", "trei pahare de lapte suprapuse"),
    ...thing(36, "width", "💻", "a 15-inch laptop", "un laptop de 15 inci"),
  },
  28: {
    lengthCm: 37.6,
    weightG: 1210,
    ...stack(4, "mug", "four coffee mugs, stacked", "patru căni de cafea suprapuse"),
    ...thing(37, "length", "🧰", "a small toolbox", "o trusă mică de scule"),
  },
  29: {
    lengthCm: 38.6,
    weightG: 1379,
    ...stack(3, "lemonadeJar", "three lemonade jars, stacked", "trei borcane de limonadă suprapuse"),
    ...thing(38.1, "height", "🎳", "a bowling pin", "un popic de bowling"),
  },
  30: {
    lengthCm: 39.9,
    weightG: 1559,
    ...stack(4, "juiceGlass", "four juice glasses, stacked", "patru pahare de suc suprapuse"),
    ...thing(40, "width", null, "a sofa cushion", "o pernă decorativă"),
  },
  31: {
    lengthCm: 41.1,
    weightG: 1751,
    ...stack(5, "teacup", "five teacups, stacked", "cinci cești de ceai suprapuse"),
    ...thing(41, "width", null, "a clothes hanger", "un umeraș"),
  },
  32: {
    lengthCm: 42.4,
    weightG: 1953,
    ...stack(3, "tallGlass", "three tall water glasses, stacked", "trei pahare înalte de apă suprapuse"),
    ...thing(42, "length", "📄", "an A3 sheet", "o coală A3"),
  },
  33: {
    lengthCm: 43.7,
    weightG: 2162,
    ...stack(3, "latteGlass", "three latte glasses, stacked", "trei pahare de latte suprapuse"),
    ...thing(44, "length", "⌨️", "a full-size keyboard", "o tastatură de calculator"),
  },
  34: {
    lengthCm: 45,
    weightG: 2377,
    ...stack(5, "tumbler", "five water glasses, stacked", "cinci pahare de apă suprapuse"),
    ...thing(45, "length", null, "a rolling pin", "un sucitor"),
  },
  35: {
    lengthCm: 46.2,
    weightG: 2595,
    ...stack(3, "icedTeaGlass", "three iced-tea glasses, stacked", "trei pahare de ceai cu gheață suprapuse"),
    ...thing(46, "length", null, "an oven tray", "o tavă de cuptor"),
  },
  36: {
    lengthCm: 47.4,
    weightG: 2813,
    ...stack(5, "mug", "five coffee mugs, stacked", "cinci căni de cafea suprapuse"),
    ...thing(47, "height", "🎒", "a backpack", "un rucsac"),
  },
  37: {
    lengthCm: 48.6,
    weightG: 3028,
    ...stack(4, "milkGlass", "four milk glasses, stacked", "patru pahare de lapte suprapuse"),
    ...thing(49, "width", "🖥️", "a 22-inch monitor", "un monitor de 22 de inci"),
  },
  38: {
    lengthCm: 49.8,
    weightG: 3236,
    ...stack(5, "juiceGlass", "five juice glasses, stacked", "cinci pahare de suc suprapuse"),
    ...thing(50, "length", null, "the short side of a pillow", "latura scurtă a unei perne"),
  },
  39: {
    lengthCm: 50.7,
    weightG: 3435,
    ...stack(6, "teacup", "six teacups, stacked", "șase cești de ceai suprapuse"),
    ...thing(51, "length", "🏓", "two table-tennis bats, end to end", "două palete de ping-pong puse cap la cap"),
  },
  40: {
    lengthCm: 51.2,
    weightG: 3619,
    ...stack(4, "lemonadeJar", "four lemonade jars, stacked", "patru borcane de limonadă suprapuse"),
    ...thing(52, "height", "🧳", "a small cabin suitcase", "un troler mic de cabină"),
  },
  41: {
    lengthCm: 51.8,
    weightG: 3739,
    ...stack(3, "milkshakeGlass", "three milkshake glasses, stacked", "trei pahare de milkshake suprapuse"),
    ...thing(52, "length", "🍽️", "two dinner plates, side by side", "două farfurii întinse alăturate"),
  },
  42: {
    lengthCm: 52.2,
    weightG: 3839,
    ...stack(6, "tumbler", "six water glasses, stacked", "șase pahare de apă suprapuse"),
    ...thing(51.36, "length", "💳", "six bank cards, end to end", "șase carduri bancare puse cap la cap"),
  },
};
