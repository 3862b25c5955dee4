import { SPACE } from "@/src/shared/theme/theme";
import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface RowProps {
  /** Gives the children equal widths, and stacks them where they do not fit. */
  even?: boolean;
  children: ReactNode;
}

export default function Row({ even, children }: RowProps) {
  if (!even) return <View style={styles.row}>{children}</View>;
  return (
    <View style={styles.wrapping}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  cell: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
