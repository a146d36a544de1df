import { type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ModalLayer } from "./ModalLayer";

const ENTRANCE_DURATION_MS = 200;
const ENTRANCE_OFFSET = 48;

type OverlayProps = {
  accessibilityLabel: string;
  placement: "bottom" | "center";
  onClose(): void;
  children: ReactNode;
};

/** The scrim, entrance and keyboard avoidance that sheets and dialogs share. */
export function Overlay({ accessibilityLabel, placement, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET }],
  }));

  return (
    <ModalLayer accessibilityLabel={accessibilityLabel} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} className="flex-1 bg-scrim/50" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, paddingTop: insets.top + 16, justifyContent: placement === "bottom" ? "flex-end" : "center" }}
      >
        <Animated.View onAccessibilityEscape={onClose} style={[{ flexShrink: 1 }, contentStyle]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
