import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Props that make a browser read out changes inside a view. Phones are told through `useAnnouncement`. */
export const LIVE_IN_BROWSER = Platform.OS === "web" ? ({ "aria-live": "polite" } as const) : {};

/** Has a phone's screen reader say `text` when it appears or changes. */
export function useAnnouncement(text: string | null) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
