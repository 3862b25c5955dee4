import type { PickerFieldProps } from "@/src/components/fields/pickerProps";
import { useFieldStyles } from "@/src/components/fields/useFieldStyles";
import Txt from "@/src/components/Txt";
import { RADIUS, usePalette } from "@/src/shared/theme/theme";
import { REGULAR } from "@/src/shared/theme/typography";
import { View } from "react-native";

export default function PickerField({ label, mode, value, onChange, testID }: PickerFieldProps) {
  const palette = usePalette();
  return (
    <View style={useFieldStyles().field}>
      <Txt variant="small" tone="muted">
        {label}
      </Txt>
      <input
        type={mode}
        aria-label={label}
        data-testid={testID}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...input, color: palette.ink, background: palette.card, borderColor: palette.outline }}
      />
    </View>
  );
}

const input = {
  boxSizing: "border-box",
  width: "100%",
  minHeight: 48,
  padding: "10px 12px",
  borderWidth: 1,
  borderStyle: "solid",
  borderRadius: RADIUS.field,
  fontFamily: REGULAR,
  fontSize: "min(1rem, 24px)",
  colorScheme: "light dark",
} as const;
