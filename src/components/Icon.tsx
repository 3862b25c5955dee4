import type { Palette } from "@/src/shared/theme/palettes";
import { usePalette } from "@/src/shared/theme/theme";
import Ionicons from "@expo/vector-icons/Ionicons";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

/** Decoration only: the control around it carries the name. */
export default function Icon({ name, tone = "ink", size = 24 }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
