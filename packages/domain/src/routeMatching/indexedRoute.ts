import Flatbush from "flatbush";

import {
  computeDistanceM,
  createLocalProjection,
  getPositionAtDistance,
  type LatLon,
  type LocalProjection,
  type MeasuredPolyline,
  measurePolyline,
} from "../geometry";
import type { RouteGap } from "../roadbook";

/** Waypoint distances and gaps are measured along `points`. */
export type NavigationRouteInput = {
  points: readonly LatLon[];
  waypointDistancesM: readonly number[];
  gaps: readonly RouteGap[];
};

export type IndexedRoute = {
  line: MeasuredPolyline;
  waypointDistancesM: readonly number[];
  gaps: readonly RouteGap[];
  /** The progress that counts as arrival: from here on, the route stays near the last waypoint. */
  arrivalM: number;
  finish: LatLon;
  /** From here on, the route stays within OFF_ROUTE_DISTANCE_M of `finish`. */
  finalApproachM: number;
  isLoop: boolean;
  projection: LocalProjection;
  /** Item `i` is the projected bounding box of the segment from position `i` to position `i + 1`. */
  segmentIndex: Flatbush;
};

export const OFF_ROUTE_DISTANCE_M = 75;
const ARRIVAL_RADIUS_M = 25;
const ENTRY_SEARCH_STEP_M = 5;
const MAX_LOOP_OPENING_M = 200;

/** Builds the spatial index, after which the cost of a fix does not depend on the route's length. */
export function indexRoute({ points, waypointDistancesM, gaps }: NavigationRouteInput): IndexedRoute {
  const [start] = points;
  if (!start || points.length < 2) throw new RangeError(`points must have at least 2 items, got ${points.length}`);
  const lastWaypointM = waypointDistancesM.at(-1);
  if (lastWaypointM === undefined) throw new RangeError("waypointDistancesM must have at least 1 item, got 0");
  waypointDistancesM.forEach((distanceM, index) => {
    const minM = waypointDistancesM[index - 1] ?? 0;
    if (!(distanceM >= minM))
      throw new RangeError(`waypointDistancesM[${index}] must be at least ${minM}, got ${distanceM}`);
  });

  const line = measurePolyline(points);
  const finishM = Math.min(lastWaypointM, line.lengthM);
  const finish = getPositionAtDistance(line, finishM);
  const projection = createLocalProjection(start);
  return {
    line,
    waypointDistancesM,
    gaps,
    arrivalM: computeLastEntryM(line, finishM, ARRIVAL_RADIUS_M),
    finish,
    finalApproachM: computeLastEntryM(line, finishM, OFF_ROUTE_DISTANCE_M),
    isLoop: computeDistanceM(start, finish) <= MAX_LOOP_OPENING_M,
    projection,
    segmentIndex: indexSegments(points, projection),
  };
}

export function getWaypointDistanceM({ waypointDistancesM }: IndexedRoute, waypointIndex: number): number {
  const distanceM = waypointDistancesM[waypointIndex];
  if (distanceM === undefined) {
    throw new RangeError(`waypointIndex must be between 0 and ${waypointDistancesM.length - 1}, got ${waypointIndex}`);
  }
  return distanceM;
}

/** Returns the distance at which the leg to `waypointIndex` starts. */
export function getLegStartM(route: IndexedRoute, waypointIndex: number): number {
  return route.waypointDistancesM[waypointIndex - 1] ?? 0;
}

/** Returns the gap that a rider who leaves the line at `progressM` is crossing. */
export function findGapAt({ gaps }: IndexedRoute, progressM: number): RouteGap | undefined {
  return gaps.find(({ startM, endM }) => progressM >= startM - OFF_ROUTE_DISTANCE_M && progressM <= endM);
}

/** A recorded route often ends with manoeuvring in a car park, which the rider does not have to repeat. */
export function hasArrived(route: IndexedRoute, position: LatLon, progressM: number): boolean {
  return progressM >= route.finalApproachM && computeDistanceM(position, route.finish) <= ARRIVAL_RADIUS_M;
}

function indexSegments(points: readonly LatLon[], projection: LocalProjection): Flatbush {
  const segmentIndex = new Flatbush(points.length - 1);
  points.map(projection.project).forEach((end, index, projectedPoints) => {
    const start = projectedPoints[index - 1];
    if (!start) return;
    segmentIndex.add(
      Math.min(start.x, end.x),
      Math.min(start.y, end.y),
      Math.max(start.x, end.x),
      Math.max(start.y, end.y),
    );
  });
  segmentIndex.finish();
  return segmentIndex;
}

/** Returns the progress from which the route stays within `radiusM` of its finish. */
function computeLastEntryM(line: MeasuredPolyline, finishM: number, radiusM: number): number {
  const finish = getPositionAtDistance(line, finishM);
  const isNearFinish = (distanceM: number) =>
    computeDistanceM(getPositionAtDistance(line, distanceM), finish) <= radiusM;
  let entryM = finishM - radiusM;
  while (entryM > 0 && isNearFinish(entryM - ENTRY_SEARCH_STEP_M)) entryM -= ENTRY_SEARCH_STEP_M;
  return entryM;
}
