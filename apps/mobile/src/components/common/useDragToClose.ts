import { usePanGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 12;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

/** Moves a sheet with a downward drag, and calls `onClose` when the drag ends far or fast enough. */
export function useDragToClose(onClose: () => void) {
  const offset = useSharedValue(0);
  const dragGesture = usePanGesture({
    testID: "sheet-drag",
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate({ translationY, velocityY, canceled }) {
      if (!canceled && (translationY >= CLOSE_DISTANCE || velocityY >= CLOSE_VELOCITY)) scheduleOnRN(onClose);
      // Reset in either case: a sheet with unsaved changes stays open after onClose.
      offset.set(withTiming(0));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, dragStyle };
}
