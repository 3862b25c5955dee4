import { drawGlasses, drawRuler, SIDE } from "@/src/components/pictures/sizeLayout";
import type { WeekSize } from "@/src/shared/domain/content";
import type { SizeMode } from "@/src/shared/domain/settings";
import { formatNumber } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { themed, usePalette } from "@/src/shared/theme/theme";
import { BOLD } from "@/src/shared/theme/typography";
import { Text, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

interface SizePictureProps {
  size: WeekSize;
  mode: SizeMode;
}

/** The ringed disc. The sentence beside it says all that it shows, so screen readers skip it. */
export default function SizePicture({ size: { lengthCm, glassModel, objectModel }, mode }: SizePictureProps) {
  const { locale } = useWords();
  const palette = usePalette();
  const styles = useStyles();

  if (mode === "object" && objectModel.emoji) {
    return (
      <View style={styles.disc} aria-hidden>
        <Text allowFontScaling={false} style={styles.emoji}>
          {objectModel.emoji}
        </Text>
      </View>
    );
  }

  const { scale, floor, outline, water } = mode === "glass" ? drawGlasses(lengthCm, glassModel) : drawRuler(lengthCm);
  const bar = lengthCm * scale;
  return (
    <View style={styles.disc} aria-hidden>
      <Svg width={SIDE} height={SIDE}>
        {water && <Path d={water} fill={palette.water} />}
        <Path d={outline} fill="none" stroke={palette.ink} strokeWidth={1.75} strokeLinejoin="round" />
        <Rect x={81} y={floor - bar} width={9} height={bar} rx={4.5} fill={palette.button} stroke={palette.ink} />
      </Svg>
      <Text allowFontScaling={false} style={styles.figure}>
        {`${formatNumber(lengthCm, locale)}\ncm`}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  disc: {
    width: SIDE + 6,
    height: SIDE + 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIDE,
    borderWidth: 3,
    borderColor: palette.ink,
    backgroundColor: palette.inset,
  },
  emoji: { fontSize: 64, color: palette.ink },
  figure: {
    position: "absolute",
    left: 92,
    right: 4,
    textAlign: "center",
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 14,
    color: palette.ink,
  },
}));
