import { computeBounds, encodePolyline, slicePolyline } from "../geometry";
import type { TrackPoint } from "../recording";
import { listLegs } from "./roadbookRows";
import { buildRideTrack, ROUTE_PRECISION, roundDistanceM, roundPosition, sliceGaps } from "./roadbookTrack";
import { suggestTurns } from "./turnSuggestions";
import type { Roadbook, RoadbookTrack, Waypoint } from "./types";
import { createWaypoint, type WaypointInput } from "./waypoints";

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

/** Puts `innerWaypoints` between a start and a finish. */
export function addStartAndFinish(track: RoadbookTrack, innerWaypoints: readonly WaypointInput[]): WaypointInput[] {
  return [
    { distanceM: 0, instruction: "straight", note: "Start" },
    ...innerWaypoints,
    { distanceM: track.line.lengthM, instruction: "stop", note: "Finish" },
  ];
}

type TrackRoadbookInput = Pick<Roadbook, "title" | "sourceRideId"> & {
  points: readonly TrackPoint[];
  /** In navigation order. Defaults to the start, every suggested turn and the finish. */
  waypoints?: readonly WaypointInput[];
};

/** Builds a finished roadbook without the editor. */
export function buildRoadbookFromTrack({ title, sourceRideId, points, waypoints }: TrackRoadbookInput): Roadbook {
  const track = buildRideTrack(points);
  const inputs =
    waypoints ??
    addStartAndFinish(
      track,
      suggestTurns(track).map(({ distanceM, instruction }) => ({ distanceM, instruction })),
    );
  return buildRoadbook(track, {
    title,
    status: "draft",
    sourceRideId,
    waypoints: inputs.map((input) => createWaypoint(track, input)),
  });
}
