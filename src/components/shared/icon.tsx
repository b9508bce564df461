import { MaterialIcons } from "@react-native-vector-icons/material-icons";
import type { MaterialIconsIconName } from "@react-native-vector-icons/material-icons";

import type { TextColor, Tone } from "@/theme/colors";
import { useTheme } from "@/theme/use-theme";

export type IconName = MaterialIconsIconName;

export const toneIcons: Record<Tone, IconName> = {
  info: "info",
  success: "check-circle",
  warning: "warning",
  danger: "error",
  neutral: "info",
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** Takes the tone's text color in place of `color`. */
  tone?: Tone;
}

/** Hidden from screen readers: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 24, color = "text", tone }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
    />
  );
}
