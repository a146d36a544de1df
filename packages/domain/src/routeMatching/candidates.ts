// An online Viterbi search. A single best match cannot recover from one wrong choice at the tip of an out-and-back
// road, so a few candidates are kept until the direction of travel separates them. Costs are in metres.

import { MAX_SPEED_MS } from "../recording";
import { getWaypointDistanceM, type IndexedRoute } from "./indexedRoute";
import type { Candidate, NavigationState } from "./navigationState";
import type { RoutePass } from "./routeSearch";

export type Movement = {
  /** The straight distance from the anchor to the fix. */
  displacementM: number;
  /** The time since the previous fix. */
  elapsedS: number;
};

const REACH_MARGIN_M = 100;
/** Two recordings of one road differ by this much, so a smaller distance is no evidence. */
const LATERAL_TOLERANCE_M = 10;
const LATERAL_WEIGHT = 0.5;
/** Bounded, because after a signal gap on a winding road the true progress far exceeds the displacement. */
const MAX_PROGRESS_COST = 60;
/** A small progress error costs 0.5 a metre. */
const HALF_COST_PROGRESS_ERROR_M = 120;
/** Charged per step, so that a tie between two laps resolves in favour of the leading candidate. */
const TRAILING_COST = 2;
const MAX_COST = 100;
const MAX_CANDIDATE_COUNT = 8;

const START_MARGIN_M = 50;
const REJOIN_MARGIN_M = 200;
const CONFIRMATION_DISTANCE_M = 100;
const MAX_REVERSED_DISTANCE_M = 500;
const JUMP_COST = 40;
const HALF_COST_JUMP_M = 1000;

/** Returns the candidates for a fix that lies near `passes`, best first. */
export function computeCandidates(
  route: IndexedRoute,
  state: NavigationState,
  passes: readonly RoutePass[],
  movement: Movement,
): Candidate[] {
  const joinablePasses = passes.filter((pass) => isJoinable(route, state, pass));
  const continued = joinablePasses.flatMap((pass) => continueCandidates(state, pass, movement));
  const isTracking =
    state.phase === "onRoute" &&
    state.reversedDistanceM <= MAX_REVERSED_DISTANCE_M &&
    continued.some(({ isConfirmed }) => isConfirmed);
  const baseCost = continued.length > 0 ? Math.min(...continued.map(({ cost }) => cost)) : 0;
  const seeded = isTracking ? [] : joinablePasses.map((pass) => seedCandidate(route, state, pass, baseCost));
  return pruneCandidates([...continued, ...seeded]).map((candidate) => ({
    ...candidate,
    isConfirmed:
      candidate.isConfirmed ||
      isExpectedProgress(route, state, candidate.progressM) ||
      candidate.progressM - candidate.entryM >= CONFIRMATION_DISTANCE_M,
  }));
}

// The road to the start of a loop is often its last leg, and following it must not finish the roadbook.
function isJoinable(route: IndexedRoute, state: NavigationState, pass: RoutePass): boolean {
  return !(state.phase === "beforeStart" && route.isLoop && pass.progressM > route.line.lengthM / 2);
}

function continueCandidates(
  { candidates }: NavigationState,
  pass: RoutePass,
  { displacementM, elapsedS }: Movement,
): Candidate[] {
  const reachM = REACH_MARGIN_M + MAX_SPEED_MS * elapsedS;
  return candidates.flatMap((candidate, rank) => {
    if (candidate.progressM < pass.runStartM - reachM || candidate.progressM > pass.runEndM + reachM) return [];
    const progressErrorM = Math.abs(pass.progressM - candidate.progressM - displacementM);
    const progressCost = computeSaturatingCost(progressErrorM, MAX_PROGRESS_COST, HALF_COST_PROGRESS_ERROR_M);
    return {
      progressM: pass.progressM,
      cost: candidate.cost + computeLateralCost(pass) + progressCost + (rank === 0 ? 0 : TRAILING_COST),
      entryM: Math.min(candidate.entryM, pass.progressM),
      isConfirmed: candidate.isConfirmed,
    };
  });
}

/** Among passes of the same road, the nearest to the last match costs least, and an unexpected one costs extra. */
function seedCandidate(route: IndexedRoute, state: NavigationState, pass: RoutePass, baseCost: number): Candidate {
  const jumpM = pass.progressM - state.progressM;
  const jumpCost = computeSaturatingCost(Math.abs(jumpM), JUMP_COST, HALF_COST_JUMP_M);
  const isExpected = isExpectedProgress(route, state, pass.progressM);
  const hasBypassed = state.phase === "offRoute" || !isExpected;
  return {
    progressM: pass.progressM,
    cost: baseCost + computeLateralCost(pass) + jumpCost + (isExpected ? 0 : JUMP_COST),
    entryM: hasBypassed ? pass.progressM : Math.min(state.progressM, pass.progressM),
    isConfirmed: false,
  };
}

function isExpectedProgress(route: IndexedRoute, state: NavigationState, progressM: number): boolean {
  if (state.phase === "beforeStart") return progressM <= getWaypointDistanceM(route, 0) + START_MARGIN_M;
  const jumpM = progressM - state.progressM;
  return jumpM >= -REJOIN_MARGIN_M && jumpM <= state.unmatchedDistanceM + REJOIN_MARGIN_M;
}

/** Rises from 0 towards `maxCost`, and is half of it at `halfCostM`. */
function computeSaturatingCost(errorM: number, maxCost: number, halfCostM: number): number {
  return (maxCost * errorM) / (errorM + halfCostM);
}

function computeLateralCost({ distanceM }: RoutePass): number {
  return LATERAL_WEIGHT * Math.max(0, distanceM - LATERAL_TOLERANCE_M);
}

/** Keeps the cheapest candidate of each pass, and of those the few that can still win. */
function pruneCandidates(candidates: Candidate[]): Candidate[] {
  candidates.sort((left, right) => left.cost - right.cost);
  const minCost = candidates[0]?.cost ?? 0;
  const keptCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    const cost = candidate.cost - minCost;
    if (cost > MAX_COST || keptCandidates.length === MAX_CANDIDATE_COUNT) break;
    if (!keptCandidates.some(({ progressM }) => progressM === candidate.progressM))
      keptCandidates.push({ ...candidate, cost });
  }
  return keptCandidates;
}
