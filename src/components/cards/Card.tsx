import Txt from "@/src/components/Txt";
import { RADIUS, SPACE, themed } from "@/src/shared/theme/theme";
import type { ReactNode } from "react";
import { View } from "react-native";

interface CardProps {
  eyebrow?: string;
  heading?: string;
  /** "row" is a slim card for one line of a list. */
  look?: "plain" | "soft" | "marked" | "warning" | "row";
  children: ReactNode;
  testID?: string;
}

export default function Card({ eyebrow, heading, look = "plain", children, testID }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.plain, styles[look]]} testID={testID}>
      {(eyebrow ?? heading) !== undefined && (
        <View style={styles.titles}>
          {eyebrow !== undefined && (
            <Txt variant="eyebrow" tone="accent" level={heading === undefined ? 2 : undefined}>
              {eyebrow}
            </Txt>
          )}
          {heading !== undefined && (
            <Txt variant="heading" level={2}>
              {heading}
            </Txt>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  plain: {
    gap: 12,
    padding: 20,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  soft: { backgroundColor: palette.soft, borderColor: palette.soft },
  marked: { borderLeftWidth: 5, borderLeftColor: palette.button, paddingLeft: SPACE.m },
  warning: { borderWidth: 2, borderColor: palette.warning },
  row: { gap: SPACE.xs, paddingVertical: SPACE.s, paddingHorizontal: SPACE.m },
  titles: { gap: SPACE.xs },
}));
