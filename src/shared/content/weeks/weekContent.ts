import { FIRST_TRIMESTER } from "@/src/shared/content/weeks/firstTrimester";
import { SECOND_TRIMESTER } from "@/src/shared/content/weeks/secondTrimester";
import { SIZES } from "@/src/shared/content/weeks/sizes";
import { THIRD_TRIMESTER } from "@/src/shared/content/weeks/thirdTrimester";
import { FIRST_CROWN_HEEL_WEEK, type WeekContent } from "@/src/shared/domain/content";
import { trimesterOf } from "@/src/shared/domain/pregnancy";

export function weekContent(week: number): WeekContent {
  const trimester = trimesterOf(week);
  const texts = trimester === 1 ? FIRST_TRIMESTER : trimester === 2 ? SECOND_TRIMESTER : THIRD_TRIMESTER;
  const text = texts.find((candidate) => candidate.week === week);
  const size = SIZES[week];
  if (!text || !size) throw new RangeError(`The guide has no week ${week}.`);
  const measured = week < FIRST_CROWN_HEEL_WEEK ? "crownRump" : "crownHeel";
  return { ...text, ...size, measured, trimester, milestone: text.toast !== null };
}
