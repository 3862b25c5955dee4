import Txt from "@/src/components/Txt";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet, View } from "react-native";

interface BulletProps {
  children: string;
}

export default function Bullet({ children }: BulletProps) {
  return (
    <View style={styles.row}>
      <Txt tone="accent" aria-hidden>
        •
      </Txt>
      <Txt style={styles.words}>{children}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.s },
  words: { flex: 1 },
});
