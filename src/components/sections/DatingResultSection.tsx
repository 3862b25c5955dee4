import Problem from "@/src/components/Problem";
import Txt from "@/src/components/Txt";
import { LIVE_IN_BROWSER } from "@/src/components/useAnnouncement";
import type { CalendarDay } from "@/src/shared/domain/calendarDay";
import { SCAN_WEEKS, type DatingResult } from "@/src/shared/domain/dating";
import { pregnancyOn } from "@/src/shared/domain/pregnancy";
import { formatAge, formatDay } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { RADIUS, SPACE, themed } from "@/src/shared/theme/theme";
import { View } from "react-native";

interface DatingResultSectionProps {
  result: DatingResult;
  today: CalendarDay;
  stored?: CalendarDay;
}

/** What saving would do, or why it cannot be saved. */
export default function DatingResultSection({ result: { dueDate, problem }, today, stored }: DatingResultSectionProps) {
  const { t, locale } = useWords();
  const styles = useStyles();

  if (problem) {
    const sentences: string[] = [t(`dating.problems.${problem.cause}`, SCAN_WEEKS)];
    if ("earliest" in problem) {
      const earliest = formatDay(problem.earliest, "plain", locale);
      sentences.push(t("dating.allowed", { earliest, latest: formatDay(problem.latest, "plain", locale) }));
    }
    return <Problem testID="dating-error">{sentences.join(" ")}</Problem>;
  }
  if (!dueDate) return null;

  const ageWith = (date: CalendarDay) => {
    const { age, early } = pregnancyOn(date, today);
    return age ? formatAge(age, t) : t(early ? "dating.early" : "dating.late");
  };
  const moved = stored !== undefined && stored !== dueDate;
  const effect = moved ? t("dating.becomes", { before: ageWith(stored), after: ageWith(dueDate) }) : "";
  return (
    <View style={styles.preview} testID="dating-preview" {...LIVE_IN_BROWSER}>
      <Txt bold>{t("dating.due", { date: formatDay(dueDate, "full", locale) })}</Txt>
      <Txt>{t("dating.today", { age: ageWith(dueDate) })}</Txt>
      {moved && <Txt variant="small">{effect.charAt(0).toUpperCase() + effect.slice(1)}</Txt>}
    </View>
  );
}

const useStyles = themed((palette) => ({
  preview: { gap: SPACE.xs, padding: 14, borderRadius: RADIUS.field, backgroundColor: palette.inset },
}));
