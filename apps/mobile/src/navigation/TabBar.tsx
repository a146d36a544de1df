import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import Flag from "lucide-react-native/icons/flag";
import History from "lucide-react-native/icons/history";
import Navigation from "lucide-react-native/icons/navigation";
import User from "lucide-react-native/icons/user";
import { Pressable, View } from "react-native";

import { Icon, type IconGlyph } from "../components/common/Icon";
import { Text } from "../components/common/Text";

const TAB_ICONS: Record<string, IconGlyph> = { Ride: Navigation, Events: Flag, History, Profile: User };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-border border-t bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom - 6, 4) }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "accent-text" : "text-muted";
        const icon = TAB_ICONS[route.name];

        function selectTab() {
          const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center gap-0.5 pt-2 pb-1 active:opacity-60"
          >
            <View
              className={clsx(
                "h-[30px] w-14 items-center justify-center overflow-hidden rounded-full",
                isSelected ? "bg-accent-muted" : "bg-transparent",
              )}
            >
              {icon && <Icon icon={icon} size={22} color={color} />}
            </View>
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
              {route.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
