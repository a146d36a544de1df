import { clampNumber, EARTH_RADIUS_M, type LatLon, RADIANS_PER_DEGREE } from "@gravelnote/domain/geometry";

/** A world point is in Web Mercator, with the world spanning [0, 1]. A screen point is in layout points. */
export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** `center` is the world point at the middle of the view. `zoom` is Mapbox's zoom level. */
export type Viewport = { center: Point; zoom: number };

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE = 85.05;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;

/** Returns the width of the world in layout points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
}

export function getWorldUnitsPerMetre(lat: number): number {
  return 1 / (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE));
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return 1 / (getWorldUnitsPerMetre(lat) * getWorldSize(zoom));
}

/** Returns the copy of world coordinate `x` nearest to `referenceX`, so that shapes can cross the antimeridian. */
export function unwrapX(x: number, referenceX: number): number {
  return x + Math.round(referenceX - x);
}

export function projectToWorld({ lat, lon }: LatLon): Point {
  const latRadians = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(latRadians)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (unwrapX(x, 0.5) - 0.5) * 360,
  };
}

export function convertWorldToScreen(point: Point, { center, zoom }: Viewport, size: Size): Point {
  const worldSize = getWorldSize(zoom);
  return {
    x: (unwrapX(point.x, center.x) - center.x) * worldSize + size.width / 2,
    y: (point.y - center.y) * worldSize + size.height / 2,
  };
}

export function convertScreenToWorld(point: Point, { center, zoom }: Viewport, size: Size): Point {
  const worldSize = getWorldSize(zoom);
  return {
    x: center.x + (point.x - size.width / 2) / worldSize,
    y: center.y + (point.y - size.height / 2) / worldSize,
  };
}

/** Returns the viewport at `zoom` that shows `worldPoint` at `screenPoint`. */
export function anchorViewport(worldPoint: Point, screenPoint: Point, zoom: number, size: Size): Viewport {
  const offset = convertScreenToWorld(screenPoint, { center: { x: 0, y: 0 }, zoom }, size);
  return { center: { x: worldPoint.x - offset.x, y: worldPoint.y - offset.y }, zoom };
}

/** Moves the content by `offset` layout points. */
export function panViewport({ center, zoom }: Viewport, offset: Point): Viewport {
  const worldSize = getWorldSize(zoom);
  const y = clampNumber(center.y - offset.y / worldSize, 0, 1);
  return { center: { x: center.x - offset.x / worldSize, y }, zoom };
}

/** Scales the content by `factor` around the screen point `focus`. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point, size: Size): Viewport {
  const zoom = clampNumber(viewport.zoom + Math.log2(factor), MIN_ZOOM, MAX_ZOOM);
  return anchorViewport(convertScreenToWorld(focus, viewport, size), focus, zoom, size);
}

export function isNearScreen({ x, y }: Point, size: Size, margin: number): boolean {
  return x >= -margin && x <= size.width + margin && y >= -margin && y <= size.height + margin;
}
