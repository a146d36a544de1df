import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { useDragToClose } from "./useDragToClose";

type BottomSheetProps = {
  title: string;
  /** Replaces the row with the title and the close button. */
  header?: ReactNode;
  /** Buttons in a row, pinned under the scrolling content. */
  footer?: ReactNode;
  /** False for children that bring their own virtualized list and gutters. */
  isScrollable?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** Open while it is mounted. Dragging the header down calls `onClose`. */
export function BottomSheet({ title, header, footer, isScrollable = true, onClose, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToClose(onClose);
  return (
    <Overlay accessibilityLabel={title} placement="bottom" onClose={onClose}>
      <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
        <View className="shrink rounded-t-3xl bg-surface" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
          <GestureDetector gesture={dragGesture}>
            <View>
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-text-muted/40" />
              {header ?? <TitleRow title={title} onClose={onClose} />}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              className="grow-0"
              contentContainerClassName="gap-4 px-4 py-2"
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View className="flex-row gap-2.5 px-4 pt-2">{footer}</View>}
        </View>
      </Animated.View>
    </Overlay>
  );
}

function TitleRow({ title, onClose }: Pick<BottomSheetProps, "title" | "onClose">) {
  return (
    <View className="flex-row items-center gap-2 pr-2 pl-4">
      <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label="Close" color="text-muted" onPress={onClose} />
    </View>
  );
}
