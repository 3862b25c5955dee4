/** Each tab is named after its first screen. The icon is outlined while the tab is idle. */
export const TABS = [
  { name: "Week", icon: "calendar" },
  { name: "Checklist", icon: "checkbox" },
  { name: "Bag", icon: "bag" },
  { name: "Journal", icon: "book" },
  { name: "More", icon: "ellipsis-horizontal" },
] as const;

export type TabName = (typeof TABS)[number]["name"];
