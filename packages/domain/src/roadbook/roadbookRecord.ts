import { computeBounds, encodePolyline, slicePolyline } from "../geometry";
import { listLegs } from "./roadbookRows";
import { ROUTE_PRECISION, roundDistanceM, roundPosition, sliceGaps } from "./roadbookTrack";
import type { Roadbook, RoadbookTrack, Waypoint } from "./types";
import type { WaypointInput } from "./waypoints";

export const MIN_WAYPOINT_COUNT = 2;

type RoadbookContent = Pick<Roadbook, "title" | "status" | "sourceRideId"> & { waypoints: readonly Waypoint[] };

/** False for fewer than two waypoints, and for waypoints that all share one position: neither can be navigated. */
export function hasRouteLength(waypoints: readonly Waypoint[]): boolean {
  return waypoints.some((waypoint) => waypoint.routeDistanceM !== waypoints[0]?.routeDistanceM);
}

/** Builds the record, with its own copy of the part of `track` between the outermost waypoints. */
export function buildRoadbook(
  track: RoadbookTrack,
  { title, status, sourceRideId, waypoints }: RoadbookContent,
): Roadbook {
  const distancesM = waypoints.map((waypoint) => waypoint.routeDistanceM);
  const startM = Math.min(...distancesM);
  const endM = Math.max(...distancesM);
  const positions =
    waypoints.length < MIN_WAYPOINT_COUNT ? [] : slicePolyline(track.line, startM, endM).map(roundPosition);
  const bounds = computeBounds(positions);
  if (!bounds) throw new RangeError(`waypoints must hold at least ${MIN_WAYPOINT_COUNT}, got ${waypoints.length}`);
  return {
    title,
    status,
    sourceRideId,
    sourceOffsetM: roundDistanceM(track.sourceOffsetM + startM),
    route: encodePolyline(positions, ROUTE_PRECISION),
    gaps: sliceGaps(track.gaps, startM, endM),
    bounds,
    distanceM: listLegs(waypoints).at(-1)?.totalM ?? 0,
    waypoints: waypoints.map((waypoint) => ({
      ...waypoint,
      routeDistanceM: roundDistanceM(waypoint.routeDistanceM - startM),
    })),
  };
}

/** Returns `roadbook` without the photos for which `isDeleted` is true. */
export function omitDeletedPhotos(roadbook: Roadbook, isDeleted: (photoId: string) => boolean): Roadbook {
  const waypoints = roadbook.waypoints.map((waypoint) =>
    waypoint.photoId !== null && isDeleted(waypoint.photoId) ? { ...waypoint, photoId: null } : waypoint,
  );
  return { ...roadbook, waypoints };
}

export function listWaypointPhotoIds(waypoints: readonly Waypoint[]): string[] {
  return waypoints.flatMap(({ photoId }) => photoId ?? []);
}

/** Puts `innerWaypoints` between a start and a finish. */
export function addStartAndFinish(track: RoadbookTrack, innerWaypoints: readonly WaypointInput[]): WaypointInput[] {
  return [
    { distanceM: 0, instruction: "straight", note: "Start" },
    ...innerWaypoints,
    { distanceM: track.line.lengthM, instruction: "stop", note: "Finish" },
  ];
}
