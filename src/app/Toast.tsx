import Txt from "@/src/components/Txt";
import { LIVE_IN_BROWSER } from "@/src/components/useAnnouncement";
import { useWords } from "@/src/shared/i18n/useWords";
import { hideToast, useNotices } from "@/src/shared/state/notices";
import { RADIUS, SPACE, themed } from "@/src/shared/theme/theme";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const readingTimeMs = (text: string) => 2500 + 70 * text.length;

/** Shows a passing message at the top, where no keyboard covers it. */
export default function Toast() {
  const { t } = useWords();
  const styles = useStyles();
  const toast = useNotices((notices) => notices.toast);
  const text = toast && t(`messages.${toast.key}`);

  useEffect(() => {
    if (!text) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(hideToast, readingTimeMs(text));
    return () => clearTimeout(timer);
  }, [toast, text]);

  return (
    <View style={[styles.layer, { top: useSafeAreaInsets().top + SPACE.m }]} {...LIVE_IN_BROWSER}>
      {text && (
        <View style={styles.toast} testID="toast">
          <Txt bold centred tone="card">
            {text}
          </Txt>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  layer: { position: "absolute", left: SPACE.m, right: SPACE.m, alignItems: "center", pointerEvents: "none" },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.l,
    paddingVertical: 12,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.ink,
  },
}));
