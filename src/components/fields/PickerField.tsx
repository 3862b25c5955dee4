import type { PickerFieldProps } from "@/src/components/fields/pickerProps";
import { useFieldStyles } from "@/src/components/fields/useFieldStyles";
import WheelModal from "@/src/components/modals/WheelModal";
import Touch from "@/src/components/Touch";
import Txt from "@/src/components/Txt";
import { dayOf, momentAt, noonOf, timeOf } from "@/src/shared/domain/calendarDay";
import { formatDay } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, View } from "react-native";

/** A day with no clock change, on which every time exists. */
const PLAIN_DAY = "2001-01-15";

/** Opens the phone's own picker. It has no minimum or maximum, so that the form can say why a date will not do. */
export default function PickerField({ label, mode, value, onChange, testID }: PickerFieldProps) {
  const { t, locale } = useWords();
  const styles = useFieldStyles();
  const [wheelStart, setWheelStart] = useState<Date | null>(null);
  const shown = mode === "date" && value ? formatDay(value, "full", locale) : value || t("common.chooseDate");

  function choose(moment: Date) {
    setWheelStart(null);
    onChange(mode === "date" ? dayOf(moment) : timeOf(moment));
  }

  function open() {
    Keyboard.dismiss();
    const start = mode === "date" ? noonOf(value || dayOf(new Date())) : momentAt(PLAIN_DAY, value);
    if (Platform.OS === "ios") setWheelStart(start);
    else DateTimePickerAndroid.open({ mode, value: start, is24Hour: true, onValueChange: (_, at) => choose(at) });
  }

  return (
    <View style={styles.field}>
      <Txt variant="small" tone="muted">
        {label}
      </Txt>
      <Touch label={`${label}: ${shown}`} onPress={open} style={styles.box} testID={testID}>
        <Txt tone={value ? "ink" : "muted"}>{shown}</Txt>
      </Touch>
      {wheelStart && (
        <WheelModal title={label} mode={mode} start={wheelStart} onDone={choose} onCancel={() => setWheelStart(null)} />
      )}
    </View>
  );
}
