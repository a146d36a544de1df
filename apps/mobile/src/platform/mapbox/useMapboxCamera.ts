import type { CameraStop, MapState } from "@rnmapbox/maps";
import { useEffect, useMemo, useRef } from "react";

import {
  getMetresPerPoint,
  projectToWorld,
  unprojectFromWorld,
  type Viewport,
} from "../../components/map/mapProjection";
import type { MapViewportControl } from "../../components/map/useMapViewport";
import type { MapViewProps } from "../viewTypes";
import { convertFromCoordinates } from "./geoJson";

/** Mapbox reports every frame of a movement. Markers are laid out again once it has rested for this long. */
const CAMERA_DEBOUNCE_MS = 120;

/** Connects the shared viewport to Mapbox's camera: the viewport drives it until a gesture, and then follows it. */
export function useMapboxCamera({ onPress, onUserMove }: MapViewProps, control: MapViewportControl) {
  const { viewport, isUserControlled, beginUserMove, updateUserViewport } = control;
  const nativeViewport = useRef<Viewport | null>(null);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  const { lat, lon } = unprojectFromWorld(viewport.center);
  const { zoom } = viewport;
  const cameraStop = useMemo<CameraStop>(() => ({ centerCoordinate: [lon, lat], zoomLevel: zoom }), [lat, lon, zoom]);

  function handleCameraChanged({ properties, gestures }: MapState): void {
    const reported = { center: projectToWorld(convertFromCoordinates(properties.center)), zoom: properties.zoom };
    nativeViewport.current = reported;
    if (gestures.isGestureActive && !isUserControlled) {
      beginUserMove();
      onUserMove?.();
    }
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => updateUserViewport(() => reported), CAMERA_DEBOUNCE_MS);
  }

  function handlePress({ geometry }: GeoJSON.Feature<GeoJSON.Point>): void {
    const position = convertFromCoordinates(geometry.coordinates);
    onPress?.(position, getMetresPerPoint(position.lat, nativeViewport.current?.zoom ?? zoom));
  }

  return { cameraStop, handleCameraChanged, handlePress };
}
