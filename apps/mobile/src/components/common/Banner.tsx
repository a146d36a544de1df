import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

export type BannerAction = { label: string; onPress(): void };

type BannerProps = {
  tone?: Tone;
  icon?: IconGlyph;
  title?: string;
  message?: string;
  action?: BannerAction;
  className?: string;
};

export function Banner({ tone = "warning", icon, title, message, action, className }: BannerProps) {
  const { background, color } = TONES[tone];
  // Between an icon and an action, a compact layout leaves the message too narrow a column.
  const isIconHidden = useIsCompactLayout() && action !== undefined;
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      className={clsx("min-h-12 flex-row items-center gap-3 rounded-2xl px-3.5", background, className)}
    >
      {icon && !isIconHidden && <Icon icon={icon} size={22} color={color} />}
      <View className="flex-1 py-3">
        {title && (
          <Text variant="bodyHeavy" color={color}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant={title ? "caption" : "captionStrong"} color={color}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-12 min-w-12 items-center justify-center active:opacity-60"
        >
          <Text variant="bodyHeavy" color={color} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
