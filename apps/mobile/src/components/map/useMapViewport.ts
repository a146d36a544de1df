import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { MapCamera } from "../../platform/viewTypes";
import { computeCameraViewport, DEFAULT_TRACKING_ZOOM, type MapScene } from "./cameraViewport";
import type { Size, Viewport } from "./mapProjection";

type CameraState = {
  camera: MapCamera;
  /** Overrides the camera from the user's first gesture until the caller asks for another camera. */
  userViewport: Viewport | null;
  trackingZoom: number;
};

/** Tracking keeps the user's zoom unless it is too far out to show the road. */
const MIN_TRACKING_ZOOM = 12;

export type MapViewportControl = ReturnType<typeof useMapViewport>;

/** Decides what a map shows, from its size, the caller's camera and the user's gestures. */
export function useMapViewport(scene: MapScene) {
  const { camera } = scene;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [state, setState] = useState<CameraState>({ camera, userViewport: null, trackingZoom: DEFAULT_TRACKING_ZOOM });

  const viewport =
    state.userViewport ?? computeCameraViewport({ ...scene, camera: state.camera }, size, state.trackingZoom);

  if (!isSameCamera(state.camera, camera)) {
    const trackingZoom = Math.max(MIN_TRACKING_ZOOM, state.userViewport?.zoom ?? state.trackingZoom);
    setState({ camera, userViewport: camera.mode === "free" ? viewport : null, trackingZoom });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen below the top of a stack can report an empty layout; keep the last real size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  function beginUserMove(): void {
    setState((current) => ({ ...current, userViewport: current.userViewport ?? viewport }));
  }

  /** Has no effect once the caller's camera has taken over again. */
  function updateUserViewport(update: (viewport: Viewport) => Viewport): void {
    setState((current) =>
      current.userViewport ? { ...current, userViewport: update(current.userViewport) } : current,
    );
  }

  return {
    size,
    viewport,
    hasLayout: size.width > 0,
    isUserControlled: state.userViewport !== null,
    handleLayout,
    beginUserMove,
    updateUserViewport,
  };
}

function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  if (first.mode === "center" && second.mode === "center") {
    return first.center.lat === second.center.lat && first.center.lon === second.center.lon;
  }
  return first.mode === second.mode;
}
