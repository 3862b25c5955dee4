import Icon, { type IconName } from "@/src/components/Icon";
import Txt from "@/src/components/Txt";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet, View } from "react-native";

interface EmptyNoteProps {
  icon: IconName;
  text: string;
}

export default function EmptyNote({ icon, text }: EmptyNoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size="xl" tone="outline" />
      <Txt tone="muted" centred>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: "center", gap: SPACE.m, paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.l },
});
