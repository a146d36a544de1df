import { type LatLon, offsetPosition } from "@gravelnote/domain/geometry";
import type { TrackPoint } from "@gravelnote/domain/recording";

export const TRACK_START: LatLon = { lat: -37.4, lon: 145.6 };
export const TRACK_STARTED_AT = Date.UTC(2026, 2, 14, 9);

const POINT_SPACING_M = 10;

export type StraightRoad = readonly [bearingDeg: number, lengthM: number];

/** Returns a ride from TRACK_START along straight roads, with a point every 10 m and 1 s. */
export function createTrackPoints(...roads: StraightRoad[]): TrackPoint[] {
  let position = TRACK_START;
  const positions = [position];
  for (const [bearingDeg, lengthM] of roads) {
    for (let distanceM = 0; distanceM < lengthM; distanceM += POINT_SPACING_M) {
      position = offsetPosition(position, bearingDeg, POINT_SPACING_M);
      positions.push(position);
    }
  }
  return positions.map((point, index) => ({
    ...point,
    altM: null,
    accuracyM: 5,
    speedMs: POINT_SPACING_M,
    t: TRACK_STARTED_AT + index * 1000,
    isSegmentStart: index === 0,
  }));
}

/** Removes the points after `fromM` and before `toM`, as a loss of signal does. */
export function removePointsBetween(points: readonly TrackPoint[], fromM: number, toM: number): TrackPoint[] {
  return points.filter((_, index) => index * POINT_SPACING_M <= fromM || index * POINT_SPACING_M >= toM);
}
