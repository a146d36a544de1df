import { getLegStartM, getWaypointDistanceM, type IndexedRoute, OFF_ROUTE_DISTANCE_M } from "./indexedRoute";
import { computeRiddenM, computeTripM } from "./navigationReadout";
import { INITIAL_NAVIGATION_STATE, type NavigationState } from "./navigationState";
import { findPasses } from "./routeSearch";
import { countReachedWaypoints } from "./waypointProgress";

export const TRIP_STEP_M = 100;

/** Changes the trip distance by `deltaM`, down to zero at most. */
export function adjustTrip(state: NavigationState, deltaM: number): NavigationState {
  return { ...state, tripOffsetM: Math.max(0, computeTripM(state) + deltaM) - computeRiddenM(state) };
}

export function resetTrip(state: NavigationState): NavigationState {
  return adjustTrip(state, -computeTripM(state));
}

/** Makes a waypoint current and clears the trip offset. Matching continues from the pass nearest to its leg. */
export function selectWaypoint(route: IndexedRoute, state: NavigationState, waypointIndex: number): NavigationState {
  const legStartM = getLegStartM(route, waypointIndex);
  const legEndM = getWaypointDistanceM(route, waypointIndex);
  const computeLegOffsetM = (progressM: number) => Math.max(0, legStartM - progressM, progressM - legEndM);
  const { lastFix } = state;
  const [pass] = (lastFix ? findPasses(route, lastFix, OFF_ROUTE_DISTANCE_M) : []).sort(
    (left, right) =>
      computeLegOffsetM(left.progressM) + left.distanceM - computeLegOffsetM(right.progressM) - right.distanceM,
  );
  const selectedState = { ...INITIAL_NAVIGATION_STATE, currentWaypointIndex: waypointIndex, lastFix };
  if (!lastFix || !pass) {
    if (waypointIndex === 0) return selectedState;
    return { ...selectedState, phase: lastFix ? "offRoute" : "onRoute", progressM: legStartM, isWaypointPinned: true };
  }
  const { progressM } = pass;
  return {
    ...selectedState,
    phase: "onRoute",
    progressM,
    isWaypointPinned: countReachedWaypoints(route, progressM) !== waypointIndex,
    anchor: { lat: lastFix.lat, lon: lastFix.lon },
    candidates: [{ progressM, cost: 0, entryM: progressM, isConfirmed: true }],
  };
}
