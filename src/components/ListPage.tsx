import { SCROLLING } from "@/src/components/scrolling";
import { SPACE } from "@/src/shared/theme/theme";
import { FlatList, Platform, StyleSheet, type FlatListProps } from "react-native";

/** A page for a long list: it draws the first screenful, and the rest as he scrolls. */
export default function ListPage<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      {...SCROLLING}
      contentContainerStyle={[SCROLLING.contentContainerStyle, styles.tight]}
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      ListHeaderComponentStyle={styles.top}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      // Android would otherwise detach a text field that the keyboard pushes out of view, and lose its focus.
      removeClippedSubviews={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tight: { gap: SPACE.s },
  top: { gap: SPACE.m, paddingBottom: SPACE.s },
});

/** A `keyExtractor` for lists that swap their whole content. Refilling rows is quicker than building new ones. */
export const byPosition = (_: unknown, index: number) => String(index);
