import { describe, expect, it } from "vitest";

import { replayNavigation } from "../../../../dev/replay/replayNavigation";
import { simulateFixes } from "../../../../dev/sample-rides";
import { type Corner, createRoute, simulateRide } from "../../../../test/navigationCourses";
import {
  LOOP_ROUTE,
  navigateFixes,
  navigatePath,
  OUT_AND_BACK_ROUTE,
  STRAIGHT_ROUTE,
} from "../../../../test/navigationFixtures";
import type { Fix } from "../recording";
import { INITIAL_NAVIGATION_STATE, indexRoute, navigationStateSchema } from ".";

describe("before the start", () => {
  it("gives the distance and bearing to the first waypoint", () => {
    const { phase, guidance } = navigatePath(STRAIGHT_ROUTE, [-500, 0], [-400, 0]);
    expect(phase).toBe("beforeStart");
    expect(guidance).toMatchObject({ distanceM: expect.closeTo(400, 0), bearingDeg: expect.closeTo(90, 0) });
  });

  it("starts on reaching the first waypoint", () => {
    expect(navigatePath(STRAIGHT_ROUTE, [-500, 0], [0, 0])).toMatchObject({
      phase: "onRoute",
      passedIndexes: [0],
      currentWaypointIndex: 1,
    });
  });

  it("does not finish a loop that is approached along its last leg", () => {
    expect(navigatePath(LOOP_ROUTE, [900, 0], [0, 0], [0, 200])).toMatchObject({
      phase: "onRoute",
      passedIndexes: [0],
    });
  });

  it("passes nothing while the rider follows the route backwards to the start", () => {
    expect(navigatePath(STRAIGHT_ROUTE, [0, 1200], [0, 100])).toMatchObject({
      phase: "beforeStart",
      passedIndexes: [],
    });
  });

  it("joins midway when the rider follows the route forwards", () => {
    expect(navigatePath(STRAIGHT_ROUTE, [0, 1200], [0, 1600])).toMatchObject({
      passedIndexes: [3],
      currentWaypointIndex: 4,
    });
  });
});

describe("on the route", () => {
  it("measures the distance to the next waypoint along the route", () => {
    const route = createRoute(
      [
        [0, 0],
        [0, 500],
        [300, 500],
      ],
      [0, 800],
    );
    expect(navigatePath(route, [0, 0], [0, 200])).toMatchObject({
      remainingM: expect.closeTo(600, 0),
      legFraction: expect.closeTo(0.25),
    });
  });

  it("passes every waypoint crossed during a loss of signal", () => {
    const fixes = simulateRide([
      [0, 0],
      [0, 1700],
    ]).filter(({ t }) => t < 10_000 || t > 160_000);
    expect(navigateFixes(STRAIGHT_ROUTE, fixes).passedIndexes).toEqual([0, 1, 2, 3]);
  });

  it("stays on the outward leg when the rider goes back 300 m", () => {
    expect(navigatePath(OUT_AND_BACK_ROUTE, [0, 0], [0, 900], [0, 600]).progressM).toBeCloseTo(600, 0);
  });

  it("moves to the return leg when the rider rides back to the start", () => {
    expect(navigatePath(OUT_AND_BACK_ROUTE, [0, 0], [0, 1500], [0, 0])).toMatchObject({
      phase: "finished",
      passedIndexes: [0, 1, 3, 4],
    });
  });

  it("makes a passed waypoint current again when the rider goes back beyond it", () => {
    expect(navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 600], [0, 350]).currentWaypointIndex).toBe(1);
  });

  it("passes a waypoint inside manoeuvres that the rider does not repeat", () => {
    const circuits = Array.from({ length: 10 }, (): Corner[] => [
      [0, 500],
      [20, 500],
      [20, 520],
    ]).flat();
    const route = createRoute([[0, 0], ...circuits, [0, 1000]], [0, 800, 1600]);
    expect(navigatePath(route, [0, 0], [0, 700]).passedIndexes).toEqual([0, 1]);
  });

  it("follows a route across the antimeridian", () => {
    const points = [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.99 },
    ];
    const route = indexRoute({ points, waypointDistancesM: [0, 1500, 2100], gaps: [] });
    expect(navigateFixes(route, simulateFixes(points, { speedMs: 20, startedAt: 0 })).passedIndexes).toEqual([0, 1, 2]);
  });

  it.each<[string, Partial<Fix>]>([
    ["at 0,0", { lat: 0, lon: 0 }],
    ["with a NaN coordinate", { lat: Number.NaN }],
    ["with accuracyM above 30", { accuracyM: 31 }],
    ["without a valid accuracy", { accuracyM: 0 }],
    ["with a repeated timestamp", { t: 0 }],
  ])("ignores fixes %s", (_description, override) => {
    const fixes = simulateRide([
      [0, 0],
      [0, 600],
    ]).map((fix, index) => (index === 0 ? fix : { ...fix, ...override }));
    expect(navigateFixes(STRAIGHT_ROUTE, fixes)).toMatchObject({ progressM: 0, lastFix: { t: 0 } });
  });

  it("continues after the clock is set back", () => {
    const fixes = [
      ...simulateRide(
        [
          [0, 0],
          [0, 300],
        ],
        { startedAt: 3_600_000 },
      ),
      ...simulateRide([
        [0, 300],
        [0, 600],
      ]),
    ];
    expect(navigateFixes(STRAIGHT_ROUTE, fixes).passedIndexes).toEqual([0, 1]);
  });

  it("continues identically from a serialized state", () => {
    const fixes = simulateRide(
      [
        [0, 0],
        [0, 2000],
        [0, 1000],
      ],
      { noiseSigmaM: 4 },
    );
    const savedJson = JSON.stringify(replayNavigation(OUT_AND_BACK_ROUTE, fixes.slice(0, 200)).state);
    const resumed = replayNavigation(
      OUT_AND_BACK_ROUTE,
      fixes.slice(200),
      navigationStateSchema.parse(JSON.parse(savedJson)),
    );
    expect(resumed.state).toEqual(replayNavigation(OUT_AND_BACK_ROUTE, fixes).state);
  });

  it("parses a state saved without provisionalProgressM", () => {
    const savedState = { ...INITIAL_NAVIGATION_STATE, provisionalProgressM: undefined };
    expect(navigationStateSchema.parse(savedState)).toEqual(INITIAL_NAVIGATION_STATE);
  });
});

describe("the finish", () => {
  it("is reached 20 m short of the last waypoint", () => {
    expect(navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 2980])).toMatchObject({
      phase: "finished",
      tripM: 3000,
      remainingM: 0,
    });
  });

  it("is reached without the circuit of the car park that ends the route", () => {
    const carPark: Corner[] = [
      [0, 1000],
      [0, 1050],
      [40, 1050],
      [40, 1000],
      [10, 1000],
    ];
    const route = createRoute([[0, 0], ...carPark], [0, 1170]);
    expect(navigatePath(route, [0, 0], [0, 990]).phase).toBe("finished");
  });

  it("holds when the rider leaves", () => {
    expect(navigatePath(STRAIGHT_ROUTE, [0, 0], [0, 3000], [900, 3000])).toMatchObject({
      phase: "finished",
      offRouteCount: 0,
    });
  });
});
