import { TOUCH } from "@/src/shared/theme/theme";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

interface TouchProps extends Omit<PressableProps, "style"> {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, large enough for a thumb, and visibly pressed. */
export default function Touch({ label, role = "button", style, ...rest }: TouchProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
