import { Image, StyleSheet } from "react-native";
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

type ZoomablePhotoProps = {
  uri: string;
  accessibilityLabel: string;
  /** A one-finger swipe: 1 for the next photo, -1 for the previous. */
  onSwipe(step: 1 | -1): void;
};

/** Fills its parent. Two fingers zoom and move the photo, which returns to fit when they lift. */
export function ZoomablePhoto({ uri, accessibilityLabel, onSwipe }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const pinch = usePinchGesture({
    onUpdate: (event) => scale.set(clamp(event.scale, 1, MAX_SCALE)),
    onFinalize: () => scale.set(withTiming(1)),
  });
  const pan = usePanGesture({
    minPointers: 2,
    onUpdate: (event) => offset.set({ x: event.translationX, y: event.translationY }),
    onFinalize: () => offset.set(withTiming({ x: 0, y: 0 })),
  });
  const swipe = usePanGesture({
    maxPointers: 1,
    runOnJS: true,
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    },
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
  }));
  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan, swipe)}>
      <Animated.View accessible role="img" aria-label={accessibilityLabel} style={[StyleSheet.absoluteFill, zoomStyle]}>
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      </Animated.View>
    </GestureDetector>
  );
}
