import { SCROLLING } from "@/src/components/scrolling";
import type { ComponentProps } from "react";
import { Platform, ScrollView } from "react-native";

export default function Page(props: ComponentProps<typeof ScrollView>) {
  // In a browser, a page of plain text must take focus for the arrow keys to scroll it.
  return <ScrollView {...SCROLLING} tabIndex={Platform.OS === "web" ? 0 : undefined} {...props} />;
}
