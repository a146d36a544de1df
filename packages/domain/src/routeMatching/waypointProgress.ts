import { getLegStartM, type IndexedRoute } from "./indexedRoute";
import type { NavigationState } from "./navigationState";

export type NavigationUpdate = {
  state: NavigationState;
  /** The waypoints that this fix passed, in order. Bypassed waypoints are left out. */
  passedWaypointIndexes: number[];
};

/** How far the rider must go back beyond a passed waypoint before it becomes current again. */
const REWIND_DISTANCE_M = 100;
/** A waypoint at the junction where the rider rejoins counts as passed. */
const ENTRY_MARGIN_M = 100;

/** Moves `state` to `progressM`, which the rider reached by following the route from `entryM`. */
export function advanceWaypoints(
  route: IndexedRoute,
  state: NavigationState,
  progressM: number,
  entryM: number,
): NavigationUpdate {
  const reachedCount = countReachedWaypoints(route, progressM);
  const { currentWaypointIndex } = state;
  const movedState = { ...state, progressM, provisionalProgressM: null };

  if (state.isWaypointPinned) {
    // The pin holds until the rider is on the pinned waypoint's leg, or crosses that waypoint or a later one.
    const previousCount = countReachedWaypoints(route, state.progressM);
    const hasCrossedWaypoint = reachedCount > Math.max(previousCount, currentWaypointIndex);
    if (!hasCrossedWaypoint) {
      return {
        state: { ...movedState, isWaypointPinned: reachedCount !== currentWaypointIndex },
        passedWaypointIndexes: [],
      };
    }
    const firstIndex = Math.max(previousCount, currentWaypointIndex);
    return advanceWaypoints(
      route,
      { ...state, isWaypointPinned: false, currentWaypointIndex: firstIndex },
      progressM,
      entryM,
    );
  }

  if (reachedCount <= currentWaypointIndex) {
    const isRejoining = state.provisionalProgressM !== null;
    const hasRewound = isRejoining || progressM < getLegStartM(route, currentWaypointIndex) - REWIND_DISTANCE_M;
    return {
      state: hasRewound ? { ...movedState, currentWaypointIndex: reachedCount } : movedState,
      passedWaypointIndexes: [],
    };
  }

  const passedWaypointIndexes = route.waypointDistancesM
    .slice(currentWaypointIndex, reachedCount)
    .flatMap((distanceM, offset) => (distanceM >= entryM - ENTRY_MARGIN_M ? [currentWaypointIndex + offset] : []));
  const isFinished = reachedCount === route.waypointDistancesM.length;
  return {
    state: isFinished
      ? {
          ...movedState,
          phase: "finished",
          currentWaypointIndex: reachedCount - 1,
          progressM: getLegStartM(route, reachedCount),
        }
      : { ...movedState, currentWaypointIndex: reachedCount },
    passedWaypointIndexes,
  };
}

/** Returns how many waypoints lie at or before `progressM`. */
export function countReachedWaypoints({ waypointDistancesM, arrivalM }: IndexedRoute, progressM: number): number {
  const nextIndex = waypointDistancesM.findIndex((distanceM) => distanceM > progressM);
  return nextIndex === -1 || progressM >= arrivalM ? waypointDistancesM.length : nextIndex;
}
