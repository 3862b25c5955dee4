import Touch from "@/src/components/Touch";
import Txt from "@/src/components/Txt";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet } from "react-native";

interface QuietButtonProps {
  label: string;
  onPress: () => void;
  testID?: string;
}

export default function QuietButton(props: QuietButtonProps) {
  return (
    <Touch style={styles.target} {...props}>
      <Txt variant="small" tone="muted" centred style={styles.link}>
        {props.label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "center", maxWidth: "100%", paddingHorizontal: SPACE.s },
  link: { textDecorationLine: "underline" },
});
