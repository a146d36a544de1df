import { describe, expect, it } from "vitest";

import { replayNavigation } from "../../../../dev/replay/replayNavigation";
import { createRoute, simulateRide } from "../../../../test/navigationCourses";
import {
  adjustTrip,
  computeReadout,
  INITIAL_NAVIGATION_STATE,
  type NavigationState,
  resetTrip,
  selectWaypoint,
} from ".";

const route = createRoute(
  [
    [0, 0],
    [0, 2000],
    [0, 0],
  ],
  [0, 500, 1000, 2000, 3000, 4000],
);

/** Rides the north-south road of `route` from `fromY` to `toY`. */
function rideRoad(state: NavigationState, fromY: number, toY: number): NavigationState {
  const fixes = simulateRide(
    [
      [0, fromY],
      [0, toY],
    ],
    { startedAt: (state.lastFix?.t ?? 0) + 1000 },
  );
  return replayNavigation(route, fixes, state).state;
}

function getTripM(state: NavigationState): number {
  return Math.round(computeReadout(route, state).tripM);
}

const stateAt700M = rideRoad(INITIAL_NAVIGATION_STATE, 0, 700);

describe("the trip distance", () => {
  it("keeps an adjustment as the rider continues", () => {
    expect(getTripM(rideRoad(adjustTrip(stateAt700M, 100), 700, 900))).toBe(1000);
  });

  it("counts from zero after a reset", () => {
    expect(getTripM(rideRoad(resetTrip(stateAt700M), 700, 900))).toBe(200);
  });

  it("stores no adjustment below zero", () => {
    expect(getTripM(adjustTrip(adjustTrip(INITIAL_NAVIGATION_STATE, -100), 100))).toBe(100);
  });

  it("does not affect the distance to the next waypoint", () => {
    expect(computeReadout(route, adjustTrip(stateAt700M, 100)).remainingM).toBeCloseTo(300, 0);
  });
});

describe("selectWaypoint", () => {
  it("clears the trip offset", () => {
    expect(getTripM(selectWaypoint(route, resetTrip(stateAt700M), 2))).toBe(700);
  });

  it("moves the match to the pass of the selected leg", () => {
    expect(rideRoad(selectWaypoint(route, stateAt700M, 5), 700, 600).progressM).toBeCloseTo(3400, 0);
  });

  it("keeps a later waypoint current while the rider passes earlier ones", () => {
    const state = selectWaypoint(route, rideRoad(INITIAL_NAVIGATION_STATE, 0, 200), 2);
    expect(rideRoad(state, 200, 600).currentWaypointIndex).toBe(2);
  });

  it("keeps a passed waypoint current", () => {
    expect(rideRoad(selectWaypoint(route, stateAt700M, 1), 700, 900).currentWaypointIndex).toBe(1);
  });

  it("advances again at the next waypoint that the rider crosses", () => {
    expect(rideRoad(selectWaypoint(route, stateAt700M, 1), 700, 1100).currentWaypointIndex).toBe(3);
  });

  it("pages through the roadbook without any fix", () => {
    const state = selectWaypoint(route, INITIAL_NAVIGATION_STATE, 3);
    expect(computeReadout(route, state)).toMatchObject({ tripM: 1000, remainingM: 1000 });
  });

  it("reopens a finished roadbook", () => {
    const finishedState = rideRoad(rideRoad(stateAt700M, 700, 2000), 2000, 0);
    expect(selectWaypoint(route, finishedState, 1)).toMatchObject({ phase: "onRoute", currentWaypointIndex: 1 });
  });
});
