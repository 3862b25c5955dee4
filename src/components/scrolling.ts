import { COLUMN, SPACE } from "@/src/shared/theme/theme";
import { StyleSheet, type ScrollViewProps } from "react-native";

const styles = StyleSheet.create({
  content: { ...COLUMN, gap: SPACE.m, padding: SPACE.m, paddingBottom: SPACE.xl },
});

/** What every scrolling page shares, so that it stays usable with the keyboard open. */
export const SCROLLING = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: "handled",
  automaticallyAdjustKeyboardInsets: true,
} satisfies ScrollViewProps;
