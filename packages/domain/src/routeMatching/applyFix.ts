import { computeDistanceM } from "../geometry";
import { type Fix, isValidFix } from "../recording";
import { computeCandidates } from "./candidates";
import { findGapAt, hasArrived, type IndexedRoute, OFF_ROUTE_DISTANCE_M } from "./indexedRoute";
import type { Candidate, NavigationState } from "./navigationState";
import { findPasses, type RoutePass } from "./routeSearch";
import { advanceWaypoints, type NavigationUpdate } from "./waypointProgress";

/** An older timestamp beyond this means that the clock was set back, not that the fix is late. */
const MAX_FIX_DELAY_MS = 60_000;
const MIN_STEP_M = 15;
const STEP_ACCURACY_FACTOR = 3;
const OFF_ROUTE_DELAY_MS = 5000;
/** Less than OFF_ROUTE_DISTANCE_M, so that the warning does not flicker on a parallel road. */
const JOIN_DISTANCE_M = 50;

/** Returns the state after `fix`. It is the same object if the fix is unusable. */
export function applyFix(route: IndexedRoute, state: NavigationState, fix: Fix): NavigationUpdate {
  if (!isValidFix(fix) || isLateFix(state, fix)) return { state, passedWaypointIndexes: [] };
  const position = { lat: fix.lat, lon: fix.lon };
  const lastFix = { ...position, t: fix.t };
  if (state.phase === "finished") return { state: { ...state, lastFix }, passedWaypointIndexes: [] };

  const displacementM = state.anchor ? computeDistanceM(state.anchor, position) : 0;
  const elapsedS = state.lastFix ? Math.abs(fix.t - state.lastFix.t) / 1000 : 0;
  const passes = findPasses(route, position, OFF_ROUTE_DISTANCE_M);
  const candidates = computeCandidates(route, state, passes, { displacementM, elapsedS });

  // Within a step of the anchor the candidates are not stored, so the noise of a parked bike never accumulates.
  const isStep = !state.anchor || displacementM >= Math.max(MIN_STEP_M, STEP_ACCURACY_FACTOR * fix.accuracyM);
  const departedAt = passes.length > 0 ? null : Math.min(state.departedAt ?? fix.t, fix.t);
  const nextState = { ...state, lastFix, departedAt, ...(isStep && { anchor: position, candidates }) };

  const isOnRoute = passes.length > 0 && (state.phase === "onRoute" || isWithinJoinDistance(passes));
  const match = isOnRoute ? candidates.find(({ isConfirmed }) => isConfirmed) : undefined;
  if (!match) {
    const provisionalMatch = isOnRoute ? candidates[0] : undefined;
    return {
      state: applyUnmatchedFix(route, nextState, fix.t, provisionalMatch, isStep ? displacementM : 0),
      passedWaypointIndexes: [],
    };
  }

  const isContinuing = state.phase === "onRoute" && state.provisionalProgressM === null;
  const progressM = isContinuing && !isStep ? Math.max(state.progressM, match.progressM) : match.progressM;
  const retreatM = state.progressM - progressM;
  const stepReversedDistanceM = retreatM > 0 ? state.reversedDistanceM + retreatM : 0;
  const matchedState: NavigationState = {
    ...nextState,
    phase: "onRoute",
    unmatchedDistanceM: 0,
    reversedDistanceM: isStep ? stepReversedDistanceM : state.reversedDistanceM,
  };
  const reachedM = hasArrived(route, position, progressM) ? Math.max(progressM, route.arrivalM) : progressM;
  return advanceWaypoints(route, matchedState, reachedM, match.entryM);
}

function isLateFix({ lastFix }: NavigationState, { t }: Fix): boolean {
  return lastFix !== null && t <= lastFix.t && lastFix.t - t <= MAX_FIX_DELAY_MS;
}

function isWithinJoinDistance(passes: readonly RoutePass[]): boolean {
  return passes.some(({ distanceM }) => distanceM <= JOIN_DISTANCE_M);
}

function applyUnmatchedFix(
  route: IndexedRoute,
  state: NavigationState,
  t: number,
  provisionalMatch: Candidate | undefined,
  stepM: number,
): NavigationState {
  if (state.phase === "beforeStart") return state;
  const movedState = { ...state, unmatchedDistanceM: state.unmatchedDistanceM + stepM };
  if (provisionalMatch) return { ...movedState, phase: "onRoute", provisionalProgressM: provisionalMatch.progressM };
  const isOverdue = state.departedAt !== null && t - state.departedAt >= OFF_ROUTE_DELAY_MS;
  if (state.phase !== "onRoute" || !isOverdue) return movedState;
  return { ...movedState, phase: findGapAt(route, state.progressM) ? "inGap" : "offRoute", provisionalProgressM: null };
}
