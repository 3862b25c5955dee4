import Choice from "@/src/components/Choice";
import SizePicture from "@/src/components/pictures/SizePicture";
import Txt from "@/src/components/Txt";
import { FIRST_CROWN_HEEL_WEEK, type WeekContent } from "@/src/shared/domain/content";
import { SIZE_MODES, type SizeMode } from "@/src/shared/domain/settings";
import { formatNumber } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { SPACE } from "@/src/shared/theme/theme";
import { textWidth } from "@/src/shared/theme/typography";
import { StyleSheet, View } from "react-native";

interface SizeSectionProps {
  content: WeekContent;
  mode: SizeMode;
  onModeChange: (mode: SizeMode) => void;
}

/** Babies of one age differ by hundreds of grams, so the last digit would be false precision. */
const roundGrams = (grams: number) => (grams < 100 ? grams : Math.round(grams / 10) * 10);

export default function SizeSection({ content, mode, onModeChange }: SizeSectionProps) {
  const { t, locale } = useWords();
  const weight = formatNumber(roundGrams(content.weightG), locale);
  const glassDimension = content.glassModel.depthCm === null ? "length" : "height";
  return (
    <View style={styles.section} testID="week-size">
      <SizePicture size={content} mode={mode} />
      <View style={styles.words}>
        <Txt variant="lead">
          {t(`size.lead.${mode === "glass" ? glassDimension : content.objectModel.dimension}`)}{" "}
          <Txt variant="lead" bold>
            {content[mode][locale]}
          </Txt>
        </Txt>
        <View>
          <Txt variant="small" tone="muted">
            {t(`size.${content.measured}`, { length: formatNumber(content.lengthCm, locale) })}
          </Txt>
          <Txt variant="small" tone="muted">
            {content.weightG === 0 ? t("size.weightless") : t("size.weight", { weight })}
          </Txt>
        </View>
        <Choice
          joined
          label={t("size.compare")}
          options={SIZE_MODES}
          value={mode}
          nameOf={(option) => t(`size.modes.${option}`)}
          onChange={onModeChange}
          testID="size"
        />
      </View>
      {content.week === FIRST_CROWN_HEEL_WEEK && (
        <Txt variant="small" tone="muted" style={styles.note}>
          {t("size.jump")}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACE.m,
    rowGap: SPACE.s,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(160), alignItems: "flex-start", gap: 6 },
  note: { width: "100%", paddingHorizontal: SPACE.xs },
});
