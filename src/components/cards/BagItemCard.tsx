import CheckButton from "@/src/components/buttons/CheckButton";
import DeleteButton from "@/src/components/buttons/DeleteButton";
import Card from "@/src/components/cards/Card";
import { useFieldStyles } from "@/src/components/fields/useFieldStyles";
import Problem from "@/src/components/Problem";
import { QUANTITY, quantitySchema, type BagItem } from "@/src/shared/domain/records";
import { typedNumber } from "@/src/shared/domain/typedText";
import { useWords } from "@/src/shared/i18n/useWords";
import { SPACE } from "@/src/shared/theme/theme";
import { textWidth, TYPE } from "@/src/shared/theme/typography";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

interface BagItemCardProps {
  item: BagItem;
  onChange: (id: string, patch: Partial<Pick<BagItem, "qty" | "packed">>) => boolean;
  onDelete: (id: string) => void;
}

export default function BagItemCard({ item, onChange, onDelete }: BagItemCardProps) {
  const { t, locale } = useWords();
  const shared = useFieldStyles();
  const [typed, setEditing] = useState<{ id: string; text: string; before: number } | null>(null);
  // The list reuses its rows, so this one may hold another item by now.
  const editing = typed?.id === item.id ? typed : null;
  const name = item.label?.[locale] ?? item.customLabel;
  const refused = editing !== null && editing.text !== "" && !quantitySchema.isValidSync(typedNumber(editing.text));

  // "100" passes through "1" and "10", so a refused number puts back the quantity from before he began.
  function type(text: string) {
    const before = editing?.before ?? item.qty;
    const qty = quantitySchema.isValidSync(typedNumber(text)) ? typedNumber(text) : before;
    setEditing(qty === item.qty || onChange(item.id, { qty }) ? { id: item.id, text, before } : null);
  }

  return (
    <Card look="row" testID="bag-item">
      <View style={styles.row}>
        <View style={styles.name}>
          <CheckButton
            label={name}
            checked={item.packed}
            onChange={(packed) => onChange(item.id, { packed })}
            testID="bag-check"
          />
        </View>
        <TextInput
          aria-label={`${t("bag.quantity")}: ${name}`}
          inputMode="numeric"
          inputAccessoryViewButtonLabel={t("common.done")}
          selectTextOnFocus
          value={editing?.text ?? String(item.qty)}
          onChangeText={type}
          onBlur={() => setEditing(null)}
          style={[TYPE.body, shared.box, styles.quantity, refused && shared.invalid]}
          testID="bag-quantity"
        />
        <DeleteButton subject={name} onDelete={() => onDelete(item.id)} testID="bag-delete" />
      </View>
      {refused && <Problem>{t("bag.badQuantity", QUANTITY)}</Problem>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: SPACE.xs,
    marginRight: -SPACE.s,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(130) },
  quantity: { width: 48, minHeight: 44, paddingHorizontal: 0, paddingVertical: SPACE.xs, textAlign: "center" },
});
