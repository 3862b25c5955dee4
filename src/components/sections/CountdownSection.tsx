import ProgressCapsule from "@/src/components/ProgressCapsule";
import Txt from "@/src/components/Txt";
import type { CalendarDay } from "@/src/shared/domain/calendarDay";
import { turningWeekday } from "@/src/shared/domain/pregnancy";
import { formatDay, weekdayName } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet, View } from "react-native";

interface CountdownSectionProps {
  dueDate: CalendarDay;
  daysToGo: number;
  progress: number;
}

export default function CountdownSection({ dueDate, daysToGo, progress }: CountdownSectionProps) {
  const { t, locale } = useWords();
  const count = Math.abs(daysToGo);
  const countdown = count === 0 ? t("week.dueToday") : t(daysToGo > 0 ? "week.toGo" : "week.past", { count });
  return (
    <View style={styles.section}>
      <ProgressCapsule label={t("week.progress")} fraction={progress} text={countdown} testID="week-countdown" />
      <View style={styles.dates} testID="week-due">
        <Txt variant="small" bold>
          {t("dating.due", { date: formatDay(dueDate, "full", locale) })}
        </Txt>
        <Txt variant="small" tone="muted">
          {t("week.turns", { weekday: weekdayName(turningWeekday(dueDate), locale) })}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  dates: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, paddingHorizontal: SPACE.xs },
});
