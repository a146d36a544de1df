import { v4 as createUuid } from "uuid";

import { clampNumber, getPositionAtDistance, type LatLon } from "../geometry";
import { roundDistanceM, roundPosition } from "./roadbookTrack";
import { inferInstruction } from "./turnGeometry";
import type { RoadbookTrack, Waypoint, WaypointDetails } from "./types";

export type WaypointInput = { distanceM: number } & Partial<WaypointDetails>;

/** Creates a waypoint on the track. Its instruction defaults to the one that the track's shape implies. */
export function createWaypoint(track: RoadbookTrack, { distanceM, ...details }: WaypointInput): Waypoint {
  const location = locateOnTrack(track, distanceM);
  return {
    id: createUuid(),
    ...location,
    instruction: inferInstruction(track.line, location.routeDistanceM),
    otherRoadAnglesDeg: [],
    hazardLevel: 0,
    hazardText: null,
    surface: "unknown",
    note: null,
    photoId: null,
    ...details,
  };
}

/** Returns a waypoint's position fields for `distanceM`, clamped to the track's ends. */
export function locateOnTrack({ line }: RoadbookTrack, distanceM: number): LatLon & { routeDistanceM: number } {
  const routeDistanceM = roundDistanceM(clampNumber(distanceM, 0, line.lengthM));
  return { ...roundPosition(getPositionAtDistance(line, routeDistanceM)), routeDistanceM };
}

/** Returns the waypoints in ride order. Those that share a position keep their order. */
export function sortWaypointsByDistance(waypoints: readonly Waypoint[]): Waypoint[] {
  return [...waypoints].sort((first, second) => first.routeDistanceM - second.routeDistanceM);
}

/** Inserts `waypoint` into the first leg that passes it, or else at the nearer end of the list. */
export function insertWaypoint(waypoints: readonly Waypoint[], waypoint: Waypoint): Waypoint[] {
  const index = findInsertionIndex(waypoints, waypoint.routeDistanceM);
  return [...waypoints.slice(0, index), waypoint, ...waypoints.slice(index)];
}

function findInsertionIndex(waypoints: readonly Waypoint[], distanceM: number): number {
  const offsetsM = waypoints.map((waypoint) => waypoint.routeDistanceM - distanceM);
  const legIndex = offsetsM.findIndex((offsetM, index) => offsetM * (offsetsM[index - 1] ?? Number.NaN) <= 0);
  if (legIndex !== -1) return legIndex;
  const firstOffsetM = offsetsM[0] ?? 0;
  const lastOffsetM = offsetsM.at(-1) ?? 0;
  if (firstOffsetM === lastOffsetM) return firstOffsetM > 0 ? 0 : waypoints.length;
  return Math.abs(firstOffsetM) < Math.abs(lastOffsetM) ? 0 : waypoints.length;
}
