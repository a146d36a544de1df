import { type Bounds, type LatLon, RADIANS_PER_DEGREE } from "./coordinates";
import { METRES_PER_DEGREE, wrapAngleDeg } from "./localProjection";

/**
 * Returns the bounding box of `positions`, or null if there are none.
 * `west` never exceeds `east`: across the antimeridian, one of them lies outside [-180, 180].
 */
export function computeBounds(positions: readonly LatLon[]): Bounds | null {
  const first = positions[0];
  if (!first) return null;
  const bounds = { south: first.lat, west: first.lon, north: first.lat, east: first.lon };
  for (const { lat, lon } of positions) {
    const unwrappedLon = lon - 360 * Math.round((lon - first.lon) / 360);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, unwrappedLon);
    bounds.east = Math.max(bounds.east, unwrappedLon);
  }
  return bounds;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: wrapAngleDeg((west + east) / 2) };
}

/** Extends each side by `marginM`. */
export function padBounds(bounds: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METRES_PER_DEGREE;
  const lonMargin = latMargin / Math.cos(getBoundsCenter(bounds).lat * RADIANS_PER_DEGREE);
  return {
    south: Math.max(-90, bounds.south - latMargin),
    west: bounds.west - lonMargin,
    north: Math.min(90, bounds.north + latMargin),
    east: bounds.east + lonMargin,
  };
}
