import type { LucideIcon } from "lucide-react-native";

import { type ColorToken, useThemeColors } from "../../theme/colors";

export type IconGlyph = LucideIcon;

type IconProps = { icon: IconGlyph; size?: number; color?: ColorToken };

/** Decorative: the enclosing control or the adjacent text supplies the label. */
export function Icon({ icon: Glyph, size = 20, color = "text" }: IconProps) {
  const colors = useThemeColors();
  return <Glyph aria-hidden size={size} color={colors[color]} style={{ flexShrink: 0 }} />;
}
