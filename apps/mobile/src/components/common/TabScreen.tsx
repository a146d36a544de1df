import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./Text";

type TabScreenProps = { title?: string; action?: ReactNode; children: ReactNode };

/** The scaffold of a tab: the top safe area and a large title. The tab bar covers the bottom safe area. */
export function TabScreen({ title, action, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {title && (
        <View className="min-h-[68px] flex-row items-center justify-between gap-3 px-4 pt-3 pb-2">
          <Text role="heading" variant="largeTitle" className="shrink">
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}
