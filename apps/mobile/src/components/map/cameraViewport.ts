import { clampNumber, type LatLon } from "@gravelnote/domain/geometry";

import type { MapViewProps } from "../../platform/viewTypes";
import { getLineChunks, type WorldBox } from "./lineChunks";
import {
  anchorViewport,
  getWorldUnitsPerMetre,
  getZoomForWorldSize,
  MIN_ZOOM,
  type Point,
  projectToWorld,
  type Size,
  unwrapX,
  type Viewport,
} from "./mapProjection";

export type MapScene = Pick<MapViewProps, "camera" | "lines" | "markers" | "circles" | "position" | "padding">;

/** The zoom of the "follow" and "center" modes until the user chooses another: about 1.5 km across a phone. */
export const DEFAULT_TRACKING_ZOOM = 14;
const MAX_FIT_ZOOM = 16;
/** Room for a marker at the edge of the fitted content, in layout points. */
const FIT_MARGIN = 28;
const WORLD_VIEWPORT: Viewport = { center: { x: 0.5, y: 0.5 }, zoom: MIN_ZOOM };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the viewport that `scene.camera` asks for. A camera with nothing to centre on fits the content. */
export function computeCameraViewport(scene: MapScene, size: Size, trackingZoom: number): Viewport {
  const { top, right, bottom, left } = scene.padding ?? NO_PADDING;
  const clearSize = { width: size.width - left - right, height: size.height - top - bottom };
  const clearCenter = { x: left + clearSize.width / 2, y: top + clearSize.height / 2 };

  const target = getCameraTarget(scene);
  if (target) return anchorViewport(projectToWorld(target), clearCenter, trackingZoom, size);

  const box = computeContentBox(scene);
  if (box) return anchorViewport(getBoxCenter(box), clearCenter, computeFitZoom(box, clearSize), size);

  if (scene.position) return anchorViewport(projectToWorld(scene.position), clearCenter, trackingZoom, size);
  return WORLD_VIEWPORT;
}

function getCameraTarget({ camera, position }: MapScene): LatLon | null {
  if (camera.mode === "center") return camera.center;
  return camera.mode === "follow" ? (position ?? null) : null;
}

function computeContentBox({ lines = [], markers = [], circles = [] }: MapScene): WorldBox | null {
  const boxes: WorldBox[] = [
    ...lines.flatMap((line) => getLineChunks(line.segments)),
    ...markers.map((marker) => createBoxAround(marker, 0)),
    ...circles.map((circle) => createBoxAround(circle, circle.radiusM)),
  ];
  return boxes.length > 0 ? boxes.reduce(mergeBoxes) : null;
}

function createBoxAround(position: LatLon, radiusM: number): WorldBox {
  const { x, y } = projectToWorld(position);
  const radius = radiusM * getWorldUnitsPerMetre(position.lat);
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}

function mergeBoxes(first: WorldBox, second: WorldBox): WorldBox {
  return {
    minX: Math.min(first.minX, unwrapX(second.minX, first.minX)),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, unwrapX(second.maxX, first.minX)),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

function getBoxCenter(box: WorldBox): Point {
  return { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 };
}

function computeFitZoom(box: WorldBox, clearSize: Size): number {
  const width = Math.max(FIT_MARGIN, clearSize.width - 2 * FIT_MARGIN);
  const height = Math.max(FIT_MARGIN, clearSize.height - 2 * FIT_MARGIN);
  const worldSize = Math.min(width / (box.maxX - box.minX), height / (box.maxY - box.minY));
  return clampNumber(getZoomForWorldSize(worldSize), MIN_ZOOM, MAX_FIT_ZOOM);
}
