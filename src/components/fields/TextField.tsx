import { useFieldStyles } from "@/src/components/fields/useFieldStyles";
import Problem from "@/src/components/Problem";
import Txt from "@/src/components/Txt";
import { characterCount } from "@/src/shared/domain/typedText";
import { formatNumber } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { TYPE } from "@/src/shared/theme/typography";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

interface TextFieldProps extends Omit<TextInputProps, "maxLength" | "style"> {
  label: string;
  value: string;
  /** Longer text is kept whole, and a message gives its count. */
  limit?: number;
  hint?: string;
  /** Makes the box taller, for a page that is all about this text. */
  roomy?: boolean;
}

export default function TextField({ label, limit = Infinity, hint, roomy, ...rest }: TextFieldProps) {
  const { t, locale } = useWords();
  const shared = useFieldStyles();
  const used = characterCount(rest.value);
  const tooLong = used > limit;
  return (
    <View style={shared.field}>
      <Txt variant="small" tone="muted">
        {label}
      </Txt>
      <TextInput
        aria-label={label}
        style={[TYPE.body, shared.box, rest.multiline && styles.area, roomy && styles.roomy, tooLong && shared.invalid]}
        {...rest}
      />
      {tooLong && (
        <Problem>
          {t("common.tooLong", { used: formatNumber(used, locale), limit: formatNumber(limit, locale) })}
        </Problem>
      )}
      {!tooLong && hint !== undefined && (
        <Txt variant="small" tone="muted">
          {hint}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The text scrolls inside. A box that grew would slide under the iOS keyboard.
  area: { height: 144, textAlignVertical: "top" },
  roomy: { height: 216 },
});
