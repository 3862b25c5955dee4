import PickerField from "@/src/components/fields/PickerField";
import Problem from "@/src/components/Problem";
import { parseMoment, type MomentInput } from "@/src/shared/domain/calendarDay";
import { useWords } from "@/src/shared/i18n/useWords";

interface MomentFieldProps {
  value: MomentInput;
  onChange: (part: keyof MomentInput, text: string) => void;
  testID: string;
}

/** A date and a time. They are two fields because Android has no picker for both. */
export default function MomentField({ value, onChange, testID }: MomentFieldProps) {
  const { t } = useWords();
  return (
    <>
      {(["date", "time"] as const).map((mode) => (
        <PickerField
          key={mode}
          mode={mode}
          label={t(`common.${mode}`)}
          value={value[mode]}
          onChange={(text) => onChange(mode, text)}
          testID={`${testID}-${mode}`}
        />
      ))}
      {!parseMoment(value) && <Problem>{t("common.needDateAndTime")}</Problem>}
    </>
  );
}
