import { clampNumber } from "./clampNumber";
import { EARTH_RADIUS_M, type LatLon, RADIANS_PER_DEGREE } from "./coordinates";

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export type PlanarPoint = { x: number; y: number };

export type LocalProjection = {
  project(position: LatLon): PlanarPoint;
  unproject(point: PlanarPoint): LatLon;
};

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Wraps a longitude, or a difference of longitudes or bearings, into [-180, 180). */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Returns an equirectangular projection around `origin`. It is continuous across the antimeridian. */
export function createLocalProjection(origin: LatLon): LocalProjection {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    project: ({ lat, lon }) => ({
      x: wrapAngleDeg(lon - origin.lon) * metresPerLonDegree,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lon: wrapAngleDeg(origin.lon + x / metresPerLonDegree),
    }),
  };
}

/** Returns the position `distanceM` from `origin` along `bearingDeg`. Accurate for distances of a few kilometres. */
export function offsetPosition(origin: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return createLocalProjection(origin).unproject({
    x: Math.sin(bearingRad) * distanceM,
    y: Math.cos(bearingRad) * distanceM,
  });
}

/** Interpolates linearly: `fraction` 0 is `from` and 1 is `to`. */
export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapAngleDeg(from.lon + wrapAngleDeg(to.lon - from.lon) * fraction),
  };
}

export type SegmentProjection = {
  /** The nearest point's location on the segment, in [0, 1]. */
  fraction: number;
  /** The distance from the position to the nearest point. */
  distanceM: number;
};

/** Finds the point of the segment from `start` to `end` that is nearest to `position`. */
export function projectOntoSegment(position: LatLon, start: LatLon, end: LatLon): SegmentProjection {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const offsetX = wrapAngleDeg(position.lon - start.lon) * metresPerLonDegree;
  const offsetY = (position.lat - start.lat) * METRES_PER_DEGREE;
  const segmentX = wrapAngleDeg(end.lon - start.lon) * metresPerLonDegree;
  const segmentY = (end.lat - start.lat) * METRES_PER_DEGREE;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const lineFraction = squaredLength === 0 ? 0 : (offsetX * segmentX + offsetY * segmentY) / squaredLength;
  const fraction = clampNumber(lineFraction, 0, 1);
  return { fraction, distanceM: Math.hypot(offsetX - segmentX * fraction, offsetY - segmentY * fraction) };
}
