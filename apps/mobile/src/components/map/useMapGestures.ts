import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from "react-native-gesture-handler";

import type { MapViewProps } from "../../platform/viewTypes";
import {
  convertScreenToWorld,
  getMetresPerPoint,
  type Point,
  panViewport,
  unprojectFromWorld,
  zoomViewport,
} from "./mapProjection";
import type { MapViewportControl } from "./useMapViewport";

/** How far a finger may move, in layout points, before a tap becomes a pan. */
const TOUCH_SLOP = 8;
const DOUBLE_TAP_ZOOM_FACTOR = 2;

export function useMapGestures(
  { isInteractive = true, onPress, onUserMove }: MapViewProps,
  { size, viewport, beginUserMove, updateUserViewport }: MapViewportControl,
) {
  function startMove(): void {
    beginUserMove();
    onUserMove?.();
  }

  function zoomAround(focus: Point, factor: number): void {
    updateUserViewport((current) => zoomViewport(current, factor, focus, size));
  }

  function handleTap({ x, y }: Point): void {
    if (onPress) {
      const position = unprojectFromWorld(convertScreenToWorld({ x, y }, viewport, size));
      onPress(position, getMetresPerPoint(position.lat, viewport.zoom));
    } else {
      startMove();
      zoomAround({ x, y }, DOUBLE_TAP_ZOOM_FACTOR);
    }
  }

  // Reanimated is disabled because the callbacks set React state, which needs the JavaScript thread.
  const pan = usePanGesture({
    enabled: isInteractive,
    disableReanimated: true,
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onActivate: startMove,
    onUpdate: ({ changeX, changeY }) =>
      updateUserViewport((current) => panViewport(current, { x: changeX, y: changeY })),
  });
  const pinch = usePinchGesture({
    enabled: isInteractive,
    disableReanimated: true,
    onActivate: startMove,
    onUpdate: ({ focalX, focalY, scaleChange }) => zoomAround({ x: focalX, y: focalY }, scaleChange),
  });
  // A map that takes presses has no double-tap zoom, because waiting for a second tap delays every press.
  const tapGesture = useTapGesture({
    enabled: isInteractive,
    disableReanimated: true,
    numberOfTaps: onPress ? 1 : 2,
    maxDistance: onPress ? TOUCH_SLOP : 4 * TOUCH_SLOP,
    onActivate: handleTap,
  });

  return { moveGesture: useSimultaneousGestures(pan, pinch), tapGesture };
}
