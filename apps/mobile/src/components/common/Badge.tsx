import { clsx } from "clsx";
import { View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

type BadgeProps = { label: string; tone?: Tone; icon?: IconGlyph; hasDot?: boolean; className?: string };

export function Badge({ label, tone = "neutral", icon, hasDot, className }: BadgeProps) {
  const { background, color } = TONES[tone];
  return (
    <View className={clsx("max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1", background, className)}>
      {hasDot && <View className="mr-0.5 h-2 w-2 rounded-full bg-accent" />}
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
