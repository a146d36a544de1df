import { decodeRoadbookTrack, roundDistanceM, sliceGaps } from "./roadbookTrack";
import { buildTulipShape, type TulipShape } from "./tulipShape";
import { measureTurn, type TravelDirection } from "./turnGeometry";
import type { Roadbook, RoadbookTrack, Waypoint } from "./types";

const SHORT_LEG_M = 300;

/** A waypoint with everything that its position in the order implies. The leg is the one that arrives at it. */
export type RoadbookRow = {
  waypoint: Waypoint;
  /** Starts at 1. */
  number: number;
  legM: number;
  totalM: number;
  /** Whole degrees from true north, in [0, 360). */
  exitHeadingDeg: number;
  isShortLeg: boolean;
  /** True if the leg runs against the direction of the ride. */
  isDoublingBack: boolean;
  hasGap: boolean;
  tulip: TulipShape;
};

export function buildRoadbookRows(roadbook: Roadbook): RoadbookRow[] {
  return buildWaypointRows(decodeRoadbookTrack(roadbook), roadbook.waypoints);
}

export function buildWaypointRows(track: RoadbookTrack, waypoints: readonly Waypoint[]): RoadbookRow[] {
  const legs = listLegs(waypoints);
  const legDirections = legs.map(getLegDirection);
  // Waypoints that share a position take their directions from the nearest legs that have a length.
  const approachDirections = fillDirections(legDirections);
  const exitDirections = fillDirections([...legDirections.slice(1), null].reverse()).reverse();
  return legs.map(({ waypoint, fromM, toM, legM, totalM }, index) => {
    const turn = measureTurn(track.line, {
      distanceM: toM,
      approachDirection: approachDirections[index] ?? null,
      exitDirection: exitDirections[index] ?? null,
    });
    return {
      waypoint,
      number: index + 1,
      legM,
      totalM,
      exitHeadingDeg: turn.exitHeadingDeg,
      isShortLeg: legM > 0 && legM < SHORT_LEG_M,
      isDoublingBack: toM < fromM,
      hasGap: sliceGaps(track.gaps, fromM, toM).length > 0,
      tulip: buildTulipShape(turn, waypoint, index === legs.length - 1),
    };
  });
}

/** The leg that arrives at `waypoint`. `fromM` and `toM` are along the track; the first leg has no length. */
export type Leg = { waypoint: Waypoint; fromM: number; toM: number; legM: number; totalM: number };

export function listLegs(waypoints: readonly Waypoint[]): Leg[] {
  let totalM = 0;
  return waypoints.map((waypoint, index) => {
    const toM = waypoint.routeDistanceM;
    const fromM = waypoints[index - 1]?.routeDistanceM ?? toM;
    const legM = roundDistanceM(Math.abs(toM - fromM));
    totalM = roundDistanceM(totalM + legM);
    return { waypoint, fromM, toM, legM, totalM };
  });
}

function getLegDirection({ fromM, toM }: Leg): TravelDirection | null {
  if (toM === fromM) return null;
  return toM > fromM ? 1 : -1;
}

/** Replaces each null with the last direction before it. */
function fillDirections(directions: (TravelDirection | null)[]): (TravelDirection | null)[] {
  let lastDirection: TravelDirection | null = null;
  return directions.map((direction) => {
    lastDirection = direction ?? lastDirection;
    return lastDirection;
  });
}
