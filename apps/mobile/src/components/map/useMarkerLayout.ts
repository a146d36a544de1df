import { useMemo } from "react";

import type { MapMarker } from "../../platform/viewTypes";
import type { Size, Viewport } from "./mapProjection";
import { declutterMarkers, type MarkerLayout, projectMarkers } from "./markerLayout";

/** Decluttering runs once for each step, not on every frame of a pinch. */
const STEPS_PER_ZOOM_LEVEL = 4;

export function useMarkerLayout(
  markers: readonly MapMarker[] | undefined,
  viewport: Viewport,
  size: Size,
): MarkerLayout {
  const steppedZoom = Math.floor(viewport.zoom * STEPS_PER_ZOOM_LEVEL) / STEPS_PER_ZOOM_LEVEL;
  const decluttered = useMemo(() => declutterMarkers(markers ?? [], steppedZoom), [markers, steppedZoom]);
  return useMemo(() => projectMarkers(decluttered, viewport, size), [decluttered, viewport, size]);
}
