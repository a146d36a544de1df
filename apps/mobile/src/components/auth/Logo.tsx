import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useThemeColors } from "../../theme/colors";

export function Logo({ size }: { size: number }) {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.accent} />
      <Path d="M32 74V58Q32 48 42 48H50Q60 48 63 38" fill="none" stroke={colors["on-accent"]} strokeWidth={10} />
      <Circle cx={32} cy={75} r={10} fill={colors["on-accent"]} />
      <Path d="M69.9 16.9L76.4 45.3L47.9 36.1Z" fill={colors["on-accent"]} />
    </Svg>
  );
}
