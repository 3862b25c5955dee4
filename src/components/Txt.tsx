import type { Palette } from "@/src/shared/theme/palettes";
import { usePalette } from "@/src/shared/theme/theme";
import { BOLD, MAX_SCALE, TYPE, type TextVariant } from "@/src/shared/theme/typography";
import { StyleSheet, Text, type TextProps } from "react-native";

interface TxtProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof Palette;
  bold?: boolean;
  centred?: boolean;
  /** Makes this a heading of that level, for screen readers. */
  level?: 1 | 2 | 3;
}

export default function Txt({ variant = "body", tone = "ink", bold, centred, level, style, ...rest }: TxtProps) {
  const color = usePalette()[tone];
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[TYPE[variant], styles.shrink, bold && styles.bold, centred && styles.centred, { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  bold: { fontFamily: BOLD },
  centred: { textAlign: "center" },
});
