import { pregnancyOn } from "@/src/shared/domain/pregnancy";
import { useSettings } from "@/src/shared/state/settings";
import { useToday } from "@/src/shared/state/today";

/** Today's figures. For screens behind Onboarding, where a due date always exists. */
export function usePregnancy() {
  const today = useToday();
  const dueDate = useSettings((settings) => settings.dueDate) ?? today;
  return { dueDate, ...pregnancyOn(dueDate, today) };
}

/** False after a birth, a loss or a pause, when no screen may show him the week he would be in. */
export const useExpecting = () => useSettings((settings) => settings.change === null);
