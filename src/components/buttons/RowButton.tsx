import Icon, { type IconName } from "@/src/components/Icon";
import Touch from "@/src/components/Touch";
import Txt from "@/src/components/Txt";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet, View } from "react-native";

interface RowButtonProps {
  label: string;
  /** Smaller lines under the label. Empty ones are skipped. */
  details?: readonly string[];
  icon?: IconName;
  tone?: "ink" | "accent" | "muted";
  onPress: () => void;
  testID?: string;
}

/** A row that leads to another screen. */
export default function RowButton({ label, details = [], icon, tone = "ink", ...rest }: RowButtonProps) {
  const lines = details.filter(Boolean);
  return (
    <Touch label={[label, ...lines].join(". ")} style={styles.row} {...rest}>
      {icon && <Icon name={icon} tone="accent" />}
      <View style={styles.words}>
        <Txt bold tone={tone}>
          {label}
        </Txt>
        {lines.map((line, index) => (
          <Txt key={index} variant="small" tone="muted">
            {line}
          </Txt>
        ))}
      </View>
      <Icon name="chevron-forward" size="s" tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: SPACE.xs },
  words: { flex: 1 },
});
