import Icon, { type IconName } from "@/src/components/Icon";
import Touch from "@/src/components/Touch";
import Txt from "@/src/components/Txt";
import { RADIUS, SPACE, themed } from "@/src/shared/theme/theme";

interface CapsuleButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  /** What the button acts on, where several share one label. */
  subject?: string;
  testID?: string;
}

const TONES = { filled: "onButton", outlined: "ink", danger: "danger" } as const;

export default function CapsuleButton({ label, kind = "filled", icon, subject, ...rest }: CapsuleButtonProps) {
  const styles = useStyles();
  const tone = rest.disabled ? "muted" : TONES[kind];
  return (
    <Touch
      label={subject ? `${label}: ${subject}` : label}
      style={[styles.capsule, styles[rest.disabled ? "disabled" : kind]]}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} size="s" />}
      <Txt bold centred tone={tone}>
        {label}
      </Txt>
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  capsule: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
  },
  filled: { backgroundColor: palette.button, borderColor: palette.button },
  outlined: { backgroundColor: palette.card, borderColor: palette.outline },
  danger: { backgroundColor: palette.card, borderColor: palette.danger },
  disabled: { backgroundColor: palette.inset, borderColor: palette.outline, borderStyle: "dashed" },
}));
