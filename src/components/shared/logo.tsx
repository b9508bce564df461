import Svg, { Path, Rect } from "react-native-svg";

import { useTheme } from "@/theme/use-theme";

interface LogoProps {
  size?: number;
}

export function Logo({ size = 52 }: LogoProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.primary} />
      <Path
        d="M22 13q1 6 10 6t10-6M32 19v12M18 51l10-20h8l10 20M23 43h18"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
