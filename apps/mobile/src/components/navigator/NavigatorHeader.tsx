import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import MapIcon from "lucide-react-native/icons/map";
import Rows3 from "lucide-react-native/icons/rows-3";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";

type NavigatorHeaderProps = {
  title: string;
  /** Follows the title, and stays visible when the title is truncated. */
  titleDetail?: string;
  isMapShown: boolean;
  isTouchLocked: boolean;
  onClose(): void;
  onLock(): void;
  onToggleMap(): void;
};

export function NavigatorHeader({
  title,
  titleDetail,
  isMapShown,
  isTouchLocked,
  onClose,
  onLock,
  onToggleMap,
}: NavigatorHeaderProps) {
  const buttonProps = { color: "navigator-text", isDisabled: isTouchLocked } as const;
  const textProps = {
    variant: "bodyHeavy",
    color: "navigator-text",
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <View className="flex-row items-center px-0.5">
      <IconButton icon={X} label="Close" onPress={onClose} {...buttonProps} />
      <View accessible role="heading" className="flex-1 flex-row justify-center gap-1">
        <Text {...textProps} className="shrink">
          {title}
        </Text>
        {titleDetail !== undefined && <Text {...textProps} className="shrink-0">{`· ${titleDetail}`}</Text>}
      </View>
      <IconButton icon={isTouchLocked ? Lock : LockOpen} label="Lock touch" onPress={onLock} {...buttonProps} />
      <IconButton
        icon={isMapShown ? Rows3 : MapIcon}
        label={isMapShown ? "Show roadbook" : "Show map"}
        onPress={onToggleMap}
        {...buttonProps}
      />
    </View>
  );
}
