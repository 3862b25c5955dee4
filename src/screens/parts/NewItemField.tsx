import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import TextField from "@/src/components/fields/TextField";
import { useDraft } from "@/src/shared/hooks/useDraft";
import { useWords } from "@/src/shared/i18n/useWords";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet, View } from "react-native";

interface NewItemFieldProps {
  label: string;
  field: "bagLabel" | "question";
  owner?: string;
  onSave: (text: string) => boolean;
  /** The field is `<testID>-new` and the button `<testID>-add`. */
  testID: string;
}

/** One line of text, and the button that adds it to a list. */
export default function NewItemField({ label, testID, ...options }: NewItemFieldProps) {
  const { t } = useWords();
  const line = useDraft(options);
  const ready = line.filled && line.fits;
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={label}
          returnKeyType="done"
          onSubmitEditing={ready ? line.submit : undefined}
          testID={`${testID}-new`}
          {...line.input}
        />
      </View>
      <CapsuleButton label={t("common.add")} disabled={!ready} onPress={line.submit} testID={`${testID}-add`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: SPACE.s },
  field: { flexGrow: 1, flexBasis: 140 },
});
