import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

const ROW_CLASSES = "min-h-[52px] flex-row items-center gap-3 px-4 py-2.5";

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
};

export function ListRow({ title, subtitle, icon, trailing, hasChevron, isDestructive, onPress }: ListRowProps) {
  const color = isDestructive ? "danger" : "text";
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="text-muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="text-muted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={clsx(ROW_CLASSES, "active:opacity-60")}>
      {content}
    </Pressable>
  );
}
