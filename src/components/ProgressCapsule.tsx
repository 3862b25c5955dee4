import Txt from "@/src/components/Txt";
import { RADIUS, SPACE, themed } from "@/src/shared/theme/theme";
import { View } from "react-native";

interface ProgressCapsuleProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  text: string;
  testID: string;
}

export default function ProgressCapsule({ label, fraction, text, testID }: ProgressCapsuleProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={text}
      style={styles.capsule}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
      <Txt variant="small" bold style={styles.count} testID={testID}>
        {text}
      </Txt>
    </View>
  );
}

const useStyles = themed((palette) => ({
  capsule: {
    minHeight: 34,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.capsule,
    borderWidth: 1.5,
    borderColor: palette.ink,
    backgroundColor: palette.card,
  },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0, backgroundColor: palette.progress },
  count: { textAlign: "right", paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
}));
