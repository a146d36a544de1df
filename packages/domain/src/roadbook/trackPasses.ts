import {
  getPositionAtDistance,
  type LatLon,
  METRES_PER_DEGREE,
  type MeasuredPolyline,
  projectOntoSegment,
} from "../geometry";
import type { RideTrack } from "./roadbookTrack";

/** Two passes of one road lie within this distance of each other, given GPS error and the road's width. */
const SAME_ROAD_RADIUS_M = 25;

/** One passage of the line by a position: `distanceM` along the line, and `offsetM` from the position. */
type Pass = { distanceM: number; offsetM: number; segmentIndex: number };

/**
 * Snaps `position` to the line, and returns the distance along it of every pass through that spot, in ride order.
 * The result is empty if the line is further away than `toleranceM`.
 */
export function snapToTrack(line: MeasuredPolyline, position: LatLon, toleranceM: number): number[] {
  const [nearest] = findPasses(line, position, toleranceM).sort((first, second) => first.offsetM - second.offsetM);
  if (!nearest) return [];
  const snappedPosition = getPositionAtDistance(line, nearest.distanceM);
  return findPasses(line, snappedPosition, SAME_ROAD_RADIUS_M).map((pass) => pass.distanceM);
}

/** Returns the distance along the ride of something added at `position` at time `t`. The time selects the pass. */
export function locateByTime({ line, timesMs }: RideTrack, position: LatLon, t: number): number {
  const nextIndex = timesMs.findIndex((pointT) => pointT > t);
  const segmentIndex = Math.max(0, (nextIndex === -1 ? timesMs.length - 1 : nextIndex) - 1);
  const passAtTime = projectOntoLineSegment(line, position, segmentIndex);
  if (passAtTime && passAtTime.offsetM <= SAME_ROAD_RADIUS_M) return passAtTime.distanceM;

  // The phone's clock disagrees with the fixes' timestamps: take the pass that is nearest in time.
  function getTimeDifferenceMs(pass: Pass): number {
    return Math.abs((timesMs[pass.segmentIndex] ?? 0) - t);
  }
  const [nearestInTime] = findPasses(line, position, SAME_ROAD_RADIUS_M).sort(
    (first, second) => getTimeDifferenceMs(first) - getTimeDifferenceMs(second),
  );
  return (nearestInTime ?? passAtTime)?.distanceM ?? 0;
}

/** Returns the nearest point of each unbroken run of segments within `radiusM` of `position`. */
function findPasses(line: MeasuredPolyline, position: LatLon, radiusM: number): Pass[] {
  const passes: Pass[] = [];
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  let isInsidePass = false;
  for (let segmentIndex = 0; segmentIndex < line.positions.length - 1; segmentIndex++) {
    const pass = isNearLatitude(line, segmentIndex, position.lat, radiusDeg)
      ? projectOntoLineSegment(line, position, segmentIndex)
      : null;
    if (!pass || pass.offsetM > radiusM) {
      isInsidePass = false;
      continue;
    }
    const currentPass = passes.at(-1);
    // Two long segments that meet at a distant turnaround are consecutive, yet separate passes.
    const isNewPass = !isInsidePass || !currentPass || pass.distanceM - currentPass.distanceM > 4 * radiusM;
    if (isNewPass) passes.push(pass);
    else if (pass.offsetM < currentPass.offsetM) passes[passes.length - 1] = pass;
    isInsidePass = true;
  }
  return passes;
}

/** Rejects most segments without trigonometry. */
function isNearLatitude(
  { positions }: MeasuredPolyline,
  segmentIndex: number,
  lat: number,
  radiusDeg: number,
): boolean {
  const startLat = positions[segmentIndex]?.lat ?? lat;
  const endLat = positions[segmentIndex + 1]?.lat ?? lat;
  return lat >= Math.min(startLat, endLat) - radiusDeg && lat <= Math.max(startLat, endLat) + radiusDeg;
}

function projectOntoLineSegment(line: MeasuredPolyline, position: LatLon, segmentIndex: number): Pass | null {
  const start = line.positions[segmentIndex];
  const end = line.positions[segmentIndex + 1];
  const startM = line.distancesM[segmentIndex];
  const endM = line.distancesM[segmentIndex + 1];
  if (!start || !end || startM === undefined || endM === undefined) return null;
  const { fraction, distanceM: offsetM } = projectOntoSegment(position, start, end);
  return { distanceM: startM + fraction * (endM - startM), offsetM, segmentIndex };
}
