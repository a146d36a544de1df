import { View } from "react-native";

import { type ColorToken, useThemeColors } from "../../theme/colors";
import { FLOATING_SHADOW } from "../../theme/shadows";
import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

type StatusPillProps = { label: string; icon?: IconGlyph; dotColor?: ColorToken; color?: ColorToken };

/** A status that floats over a map. */
export function StatusPill({ label, icon, dotColor, color }: StatusPillProps) {
  const colors = useThemeColors();
  return (
    <View
      style={FLOATING_SHADOW}
      className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full bg-surface-raised px-3"
    >
      {dotColor && <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[dotColor] }} />}
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {label}
      </Text>
    </View>
  );
}
