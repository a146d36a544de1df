import { describe, expect, it } from "vitest";

import { type Corner, createRoute, joinFixes, simulateRide } from "../../../../test/navigationCourses";
import {
  LOOP_ROUTE,
  navigateFixes,
  navigatePath,
  OUT_AND_BACK_ROUTE,
  STRAIGHT_CORNERS,
  STRAIGHT_ROUTE,
} from "../../../../test/navigationFixtures";

describe("off the route", () => {
  it.each([
    [4, "onRoute"],
    [5, "offRoute"],
  ])("after %i s at 80 m from the route, is %s", (durationS, expectedPhase) => {
    const fixes = joinFixes(
      simulateRide([
        [0, 0],
        [0, 200],
      ]),
      simulateRide(
        [
          [80, 200],
          [80, 300],
        ],
        { durationS },
      ),
    );
    expect(navigateFixes(STRAIGHT_ROUTE, fixes).phase).toBe(expectedPhase);
  });

  it("stays on route on a parallel road 70 m away", () => {
    expect(navigatePath(STRAIGHT_ROUTE, [0, 0], [70, 100], [70, 1100])).toMatchObject({
      offRouteCount: 0,
      passedIndexes: [0, 1, 2],
    });
  });

  it("loses no waypoint to a few outlier fixes", () => {
    const options = { speedMs: 36 };
    const fixes = joinFixes(
      simulateRide(
        [
          [0, 0],
          [0, 468],
        ],
        options,
      ),
      simulateRide(
        [
          [400, 500],
          [400, 570],
        ],
        options,
      ),
      simulateRide(
        [
          [0, 612],
          [0, 700],
        ],
        options,
      ),
    );
    expect(navigateFixes(STRAIGHT_ROUTE, fixes)).toMatchObject({ offRouteCount: 0, passedIndexes: [0, 1] });
  });

  it("gives the distance and bearing back", () => {
    const { guidance } = navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 200], [300, 200], [300, 800]);
    expect(guidance).toMatchObject({ distanceM: expect.closeTo(300, 0), bearingDeg: expect.closeTo(270, 0) });
  });

  it("counts the distance ridden", () => {
    const { tripM: earlierTripM } = navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 200], [400, 200]);
    expect(navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 200], [1000, 200]).tripM - earlierTripM).toBeCloseTo(600, -1);
  });

  it("recovers after a detour and leaves out the bypassed waypoints", () => {
    const result = navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 700], [400, 700], [400, 1800], [0, 1800], [0, 2200]);
    expect(result).toMatchObject({
      phase: "onRoute",
      offRouteCount: 1,
      passedIndexes: [0, 1, 4],
      tripM: expect.closeTo(2200, 0),
    });
  });

  it("recovers far ahead after a shortcut", () => {
    const result = navigatePath(LOOP_ROUTE, [0, 0], [0, 300], [300, 0], [100, 0]);
    expect(result).toMatchObject({ phase: "onRoute", progressM: expect.closeTo(3900, 0), passedIndexes: [0] });
  });

  it("recovers behind the point of departure", () => {
    const result = navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 1200], [300, 1200], [300, 300], [0, 300], [0, 450]);
    expect(result).toMatchObject({ phase: "onRoute", currentWaypointIndex: 1 });
  });

  it.each([
    ["outward", 1700, 1700],
    ["return", 1100, 2900],
  ])("rejoins the %s leg of an out-and-back road by the direction of travel", (_leg, endY, expectedProgressM) => {
    const result = navigatePath(OUT_AND_BACK_ROUTE, [0, 0], [0, 500], [300, 500], [300, 1400], [0, 1400], [0, endY]);
    expect(result.progressM).toBeCloseTo(expectedProgressM, 0);
  });

  it("does not jump to a distant part of the route that the rider only crosses", () => {
    expect(navigatePath(LOOP_ROUTE, [0, 0], [0, 300], [300, 300], [300, -300]).currentWaypointIndex).toBe(1);
  });

  it("continues past a spur that the rider leaves out, without a warning", () => {
    const route = createRoute(
      [
        [0, 0],
        [0, 500],
        [800, 500],
        [0, 500],
        [0, 1500],
      ],
      [0, 500, 1300, 2100, 3100],
    );
    expect(navigatePath(route, [0, 0], [0, 1500])).toMatchObject({ offRouteCount: 0, passedIndexes: [0, 1, 3, 4] });
  });
});

describe("on rejoining far from the last match", () => {
  const DETOUR_FROM_1200_M: Corner[] = [
    [0, 0],
    [0, 1200],
    [300, 1200],
  ];

  it.each([
    [0, 1, 180],
    [50, 1, 130],
    [130, 1, 50],
    [200, 2, 480],
  ])("%i m after rejoining 880 m behind, shows waypoint index %i in %i m", (riddenM, expectedIndex, expectedM) => {
    const result = navigatePath(STRAIGHT_ROUTE, ...DETOUR_FROM_1200_M, [300, 320], [0, 320], [0, 321 + riddenM]);
    expect(result).toMatchObject({
      phase: "onRoute",
      displayedWaypointIndex: expectedIndex,
      remainingM: expect.closeTo(expectedM, -1),
      tripM: expect.closeTo(320 + riddenM, -1),
    });
  });

  it("shows the waypoint just ahead, although it was the last one passed", () => {
    const result = navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 900], [300, 900], [300, 340], [0, 340], [0, 470]);
    expect(result.displayedWaypointIndex).toBe(1);
  });

  it("follows a rider who continues against the route", () => {
    const result = navigatePath(STRAIGHT_ROUTE, ...DETOUR_FROM_1200_M, [300, 800], [0, 800], [0, 400]);
    expect(result).toMatchObject({ displayedWaypointIndex: 1, remainingM: expect.closeTo(100, -1) });
  });

  it("shows the new position at once after a shortcut", () => {
    const result = navigatePath(LOOP_ROUTE, [0, 0], [0, 300], [300, 300], [300, 0]);
    expect(result).toMatchObject({ displayedWaypointIndex: 4, remainingM: expect.closeTo(300, -1) });
  });

  it("returns to the last match when the rider only crosses an earlier part", () => {
    const result = navigatePath(STRAIGHT_ROUTE, ...DETOUR_FROM_1200_M, [300, 320], [-300, 320]);
    expect(result).toMatchObject({ phase: "offRoute", displayedWaypointIndex: 3 });
  });

  it("shows the first leg of a loop, not its finish, when the rider returns to the start", () => {
    const result = navigatePath(LOOP_ROUTE, [0, 0], [0, 400], [-300, 400], [-300, 0], [0, 0]);
    expect(result).toMatchObject({ phase: "onRoute", displayedWaypointIndex: 1 });
  });

  it("shows the outward leg of an out-and-back road when the return leg is out of reach", () => {
    const result = navigatePath(OUT_AND_BACK_ROUTE, ...DETOUR_FROM_1200_M, [300, 700], [0, 700], [0, 720]);
    expect(result).toMatchObject({ displayedWaypointIndex: 1, remainingM: expect.closeTo(280, -1) });
  });
});

describe("in a bridged gap", () => {
  const route = createRoute(STRAIGHT_CORNERS, [0, 2000, 3000], [{ startM: 500, endM: 1500 }]);

  it("points to the end of the gap", () => {
    const result = navigatePath(route, [0, 0], [0, 500], [400, 500], [400, 1200]);
    expect(result).toMatchObject({ phase: "inGap", guidance: { distanceM: expect.closeTo(500, 0) } });
  });

  it("raises no warning on the real road around it", () => {
    const result = navigatePath(route, [0, 0], [0, 500], [400, 500], [400, 1500], [0, 1500], [0, 3000]);
    expect(result).toMatchObject({ offRouteCount: 0, passedIndexes: [0, 1, 2] });
  });
});
