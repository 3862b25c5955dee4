import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import Card from "@/src/components/cards/Card";
import Choice from "@/src/components/Choice";
import PickerField from "@/src/components/fields/PickerField";
import TextField from "@/src/components/fields/TextField";
import DatingResultSection from "@/src/components/sections/DatingResultSection";
import Txt from "@/src/components/Txt";
import type { CalendarDay } from "@/src/shared/domain/calendarDay";
import { assessDating, blankDating, DATING_METHODS, EMBRYO_AGES, type DatingInput } from "@/src/shared/domain/dating";
import { useWords } from "@/src/shared/i18n/useWords";
import { textWidth } from "@/src/shared/theme/typography";
import { useFormik } from "formik";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface DatingSectionProps {
  heading: string;
  today: CalendarDay;
  /** The due date being changed, if any. */
  stored?: CalendarDay;
  onSave: (dueDate: CalendarDay) => void;
  /** What he must pass on the way to Save. */
  children?: ReactNode;
}

/** The due date form of Onboarding and Settings. */
export default function DatingSection({ heading, today, stored, onSave, children }: DatingSectionProps) {
  const { t } = useWords();
  // Formik validates a moment after a change. The result is worked out in render, so that it shows at once.
  const { values, setValues, submitForm } = useFormik({
    initialValues: blankDating(stored),
    onSubmit: (input) => {
      const { dueDate } = assessDating(input, today, stored);
      if (dueDate) onSave(dueDate);
    },
  });
  const change = (patch: Partial<DatingInput>) => void setValues((input) => ({ ...input, ...patch }), false);
  const { method } = values;
  const result = assessDating(values, today, stored);
  const save = (
    <CapsuleButton
      label={t("common.save")}
      disabled={!result.dueDate}
      onPress={() => void submitForm()}
      testID="dating-save"
    />
  );

  return (
    <>
      <Card heading={heading}>
        <Choice
          label={t("dating.method")}
          options={DATING_METHODS}
          value={method}
          nameOf={(option) => t(`dating.methods.${option}`)}
          onChange={(option) => change({ method: option })}
          testID="dating-method"
        />
        <PickerField
          key={method}
          mode="date"
          label={t(`dating.dateLabel.${method}`)}
          value={values.dates[method]}
          onChange={(date) => change({ dates: { ...values.dates, [method]: date } })}
          testID="dating-date"
        />
        {method === "scan" && (
          <>
            <Txt variant="small" tone="muted">
              {t("dating.scanHint")}
            </Txt>
            <View style={styles.pair}>
              {(["weeks", "days"] as const).map((part) => (
                <View key={part} style={styles.half}>
                  <TextField
                    label={t(`dating.${part}`)}
                    inputMode="numeric"
                    inputAccessoryViewButtonLabel={t("common.done")}
                    value={values[part]}
                    onChangeText={(text) => change({ [part]: text })}
                    testID={`dating-${part}`}
                  />
                </View>
              ))}
            </View>
          </>
        )}
        {method === "ivf" && (
          <>
            <Txt variant="small" tone="muted">
              {t("dating.embryo")}
            </Txt>
            <Choice
              label={t("dating.embryo")}
              options={EMBRYO_AGES}
              value={values.embryoAge}
              nameOf={(day) => t("dating.embryoDay", { day })}
              onChange={(embryoAge) => change({ embryoAge })}
              testID="dating-embryo"
            />
          </>
        )}
        <DatingResultSection result={result} today={today} stored={stored} />
        <Txt variant="small" tone="muted">
          {t("dating.clinicWins")}
        </Txt>
        {!children && save}
      </Card>
      {children}
      {children && save}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  half: { flexGrow: 1, flexBasis: textWidth(90) },
});
