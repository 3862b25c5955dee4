import IconButton from "@/src/components/buttons/IconButton";
import SlabHeader from "@/src/components/headers/SlabHeader";
import Txt from "@/src/components/Txt";
import { useWords } from "@/src/shared/i18n/useWords";
import { SPACE, TOUCH } from "@/src/shared/theme/theme";
import { StyleSheet, View } from "react-native";

interface TitleHeaderProps {
  title: string;
  onBack?: () => void;
}

export default function TitleHeader({ title, onBack }: TitleHeaderProps) {
  const { t } = useWords();
  return (
    <SlabHeader>
      <View style={styles.row}>
        {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} testID="back" />}
        <Txt variant={onBack ? "heading" : "title"} level={1} style={!onBack && styles.inset}>
          {title}
        </Txt>
      </View>
    </SlabHeader>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: 12 },
  inset: { paddingLeft: SPACE.s },
});
