import { pregnancyOn } from "@/src/shared/domain/pregnancy";
import { useSettings } from "@/src/shared/state/settings";
import { useToday } from "@/src/shared/state/today";

/** Today's figures. For screens behind Onboarding, where a due date always exists. */
export function usePregnancy() {
  const today = useToday();
  const dueDate = useSettings((settings) => settings.dueDate) ?? today;
  const stoppedOn = useSettings((settings) => settings.stoppedOn);
  return { dueDate, ...pregnancyOn(dueDate, stoppedOn ?? today) };
}

/** False after a birth, a loss or a pause, when no screen may show him the week he would be in. */
export const useExpecting = () => useSettings((settings) => settings.change === null);

/** True after a loss, when nothing may invite him to plan for the birth. */
export const useEnded = () => useSettings((settings) => settings.change === "ended");
