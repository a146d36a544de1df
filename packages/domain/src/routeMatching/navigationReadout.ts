import { computeBearingDeg, computeDistanceM, getPositionAtDistance, type LatLon } from "../geometry";
import { findGapAt, getLegStartM, getWaypointDistanceM, type IndexedRoute } from "./indexedRoute";
import type { NavigationState } from "./navigationState";
import { findNearestProjection } from "./routeSearch";
import { advanceWaypoints } from "./waypointProgress";

/** The straight line from the rider to the start, to the nearest point of the route, or to the end of a gap. */
export type Guidance = { target: LatLon; distanceM: number; bearingDeg: number };

export type NavigationReadout = {
  /** The current waypoint, or the next one from a provisional position. */
  displayedWaypointIndex: number;
  tripM: number;
  /** Along the route, to the displayed waypoint. */
  remainingM: number;
  /** The part of the current leg that is done, in [0, 1]. */
  legFraction: number;
  /** True when the rider is close enough to the displayed waypoint for it to be announced. */
  isApproaching: boolean;
  /** Null on the route, when finished, and before the first fix. */
  guidance: Guidance | null;
};

const APPROACH_DISTANCE_M = 200;

export function computeReadout(route: IndexedRoute, state: NavigationState): NavigationReadout {
  const displayedWaypointIndex = findDisplayedWaypointIndex(route, state);
  const waypointM = getWaypointDistanceM(route, displayedWaypointIndex);
  const legM = waypointM - getLegStartM(route, displayedWaypointIndex);
  const remainingM = Math.abs(waypointM - getDisplayedProgressM(state));
  return {
    displayedWaypointIndex,
    tripM: computeTripM(state),
    remainingM,
    legFraction: legM > 0 ? Math.max(0, 1 - remainingM / legM) : 0,
    isApproaching: state.phase === "onRoute" && remainingM <= APPROACH_DISTANCE_M,
    guidance: computeGuidance(route, state),
  };
}

export function computeTripM(state: NavigationState): number {
  return Math.max(0, computeRiddenM(state) + state.tripOffsetM);
}

/** Returns the trip distance without the rider's offset. */
export function computeRiddenM(state: NavigationState): number {
  const { phase, progressM, unmatchedDistanceM } = state;
  return phase === "offRoute" || phase === "inGap" ? progressM + unmatchedDistanceM : getDisplayedProgressM(state);
}

function getDisplayedProgressM({ provisionalProgressM, progressM }: NavigationState): number {
  return provisionalProgressM ?? progressM;
}

function findDisplayedWaypointIndex(route: IndexedRoute, state: NavigationState): number {
  const { provisionalProgressM } = state;
  if (provisionalProgressM === null) return state.currentWaypointIndex;
  return advanceWaypoints(route, state, provisionalProgressM, provisionalProgressM).state.currentWaypointIndex;
}

function computeGuidance(route: IndexedRoute, state: NavigationState): Guidance | null {
  const { phase, lastFix } = state;
  if (!lastFix || phase === "onRoute" || phase === "finished") return null;
  const target = getPositionAtDistance(route.line, findTargetM(route, state, lastFix));
  return { target, distanceM: computeDistanceM(lastFix, target), bearingDeg: computeBearingDeg(lastFix, target) };
}

function findTargetM(route: IndexedRoute, { phase, progressM }: NavigationState, position: LatLon): number {
  if (phase === "beforeStart") return getWaypointDistanceM(route, 0);
  const gap = phase === "inGap" ? findGapAt(route, progressM) : undefined;
  return gap ? gap.endM : findNearestProjection(route, position).progressM;
}
