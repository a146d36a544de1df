import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import type { ColorToken } from "../../theme/colors";
import { Icon, type IconGlyph } from "../common/Icon";
import { Text } from "../common/Text";

const TONES = {
  neutral: { container: "bg-navigator-text", color: "navigator-background" },
  caution: { container: "bg-navigator-heading", color: "navigator-on-heading" },
  danger: { container: "bg-navigator-hazard", color: "navigator-on-hazard" },
  success: { container: "bg-navigator-short-leg", color: "navigator-text" },
} satisfies Record<string, { container: string; color: ColorToken }>;

type StatusBandProps = {
  tone: keyof typeof TONES;
  icon?: IconGlyph;
  iconRotationDeg?: number;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
};

export function StatusBand({ tone, icon, iconRotationDeg = 0, title, message, action }: StatusBandProps) {
  const { container, color } = TONES[tone];
  const isShortScreen = useIsShortScreen();
  const largeTitleClasses = isShortScreen ? "text-[21px] leading-[24px]" : "text-[28px] leading-[32px]";
  const smallTitleClasses = isShortScreen ? "text-[17px] leading-[20px]" : "text-[19px] leading-[23px]";
  return (
    <View className={clsx("flex-row items-center gap-3 px-3.5", isShortScreen ? "py-1" : "py-2", container)}>
      {icon && (
        <View style={{ transform: [{ rotate: `${iconRotationDeg}deg` }] }}>
          <Icon icon={icon} size={40} color={color} />
        </View>
      )}
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="alert"
            variant="display"
            color={color}
            className={clsx("uppercase", action ? smallTitleClasses : largeTitleClasses)}
          >
            {title}
          </Text>
        )}
        <Text variant={isShortScreen ? "captionStrong" : "bodyStrong"} color={color} maxFontSizeMultiplier={1.3}>
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-14 min-w-16 items-center justify-center rounded-2xl bg-navigator-on-heading px-3 active:opacity-60"
        >
          <Text variant="bodyHeavy" color="navigator-on-hazard" maxFontSizeMultiplier={1.3}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
