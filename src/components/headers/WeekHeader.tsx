import Touch from "@/src/components/Touch";
import SlabHeader from "@/src/components/headers/SlabHeader";
import Txt from "@/src/components/Txt";
import WeekStepper from "@/src/components/WeekStepper";
import type { CalendarDay } from "@/src/shared/domain/calendarDay";
import { datesOfWeek, trimesterOf, type Age } from "@/src/shared/domain/pregnancy";
import { formatAge, formatDay } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { RADIUS, SPACE, themed } from "@/src/shared/theme/theme";
import { View } from "react-native";

interface WeekHeaderProps {
  viewed: number;
  current: number;
  age: Age | null;
  dueDate: CalendarDay;
  onView: (week: number) => void;
}

export default function WeekHeader({ viewed, current, age, dueDate, onView }: WeekHeaderProps) {
  const { t, locale } = useWords();
  const styles = useStyles();
  const browsing = viewed !== current;
  const { first, last } = datesOfWeek(dueDate, viewed);
  const backLabel = t("week.backTo", { week: current });
  return (
    <SlabHeader>
      <WeekStepper large week={viewed} onChange={onView} testID="week" />
      <View style={styles.facts}>
        {browsing && (
          <Txt variant="small" tone="muted" centred testID="week-dates">
            {formatDay(first, "short", locale)} – {formatDay(last, "short", locale)}
          </Txt>
        )}
        {!browsing && age && (
          <Txt variant="small" tone="muted" centred testID="week-age">
            {formatAge(age, t)}
          </Txt>
        )}
        <Txt variant="small" tone="muted" bold centred testID="week-trimester">
          {t("week.trimester", { trimester: trimesterOf(viewed) })}
        </Txt>
      </View>
      {browsing && (
        <Touch label={backLabel} onPress={() => onView(current)} style={styles.back} testID="week-back">
          <Txt variant="small" bold centred tone="accent">
            {backLabel}
          </Txt>
        </Touch>
      )}
    </SlabHeader>
  );
}

const useStyles = themed((palette) => ({
  facts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 12 },
  back: {
    alignSelf: "center",
    maxWidth: "100%",
    marginTop: SPACE.s,
    paddingHorizontal: 20,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.inset,
  },
}));
