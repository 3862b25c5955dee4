import QuietButton from "@/src/components/buttons/QuietButton";
import Problem from "@/src/components/Problem";
import { useWords } from "@/src/shared/i18n/useWords";
import { rereadCollections } from "@/src/shared/state/collection";
import { dismissDamage, useNotices } from "@/src/shared/state/notices";
import { SPACE, themed } from "@/src/shared/theme/theme";
import { View } from "react-native";

/** News about stored data. It takes a strip of the screen and blocks nothing. */
export default function DataBanner() {
  const { t } = useWords();
  const styles = useStyles();
  const damaged = useNotices((notices) => notices.damaged);
  const unreadable = useNotices((notices) => notices.unreadable);
  if (!damaged && !unreadable) return null;
  return (
    <View style={styles.banner} testID="data-notice">
      <Problem>{t(unreadable ? "trouble.unreadableSome" : "trouble.damaged")}</Problem>
      <QuietButton
        label={t(unreadable ? "common.retry" : "common.dismiss")}
        onPress={unreadable ? rereadCollections : dismissDamage}
        testID="data-notice-action"
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  banner: { paddingTop: 12, paddingHorizontal: SPACE.m, backgroundColor: palette.inset },
}));
