import QuietWeekScreen from "@/src/screens/QuietWeekScreen";
import type { ScreenProps } from "@/src/screens/routes";
import WeekGuideScreen from "@/src/screens/WeekGuideScreen";
import { useSettings } from "@/src/shared/state/settings";

/** The Week tab. After a birth, a loss or a pause, none of the guide is drawn. */
export default function WeekScreen(props: ScreenProps<"Week">) {
  const change = useSettings((settings) => settings.change);
  const dueDate = useSettings((settings) => settings.dueDate);
  // The key returns him to the current week when the due date changes.
  return change ? <QuietWeekScreen change={change} {...props} /> : <WeekGuideScreen key={dueDate} {...props} />;
}
