import { describe, expect, it } from "vitest";

import { replayNavigation } from "../../../../dev/replay/replayNavigation";
import { simulateFixes } from "../../../../dev/sample-rides";
import { type Corner, createRoute, joinFixes, simulateRide } from "../../../../test/navigationCourses";
import type { Fix } from "../recording";
import { computeReadout, type IndexedRoute, indexRoute, navigationStateSchema } from ".";

const STRAIGHT_CORNERS: Corner[] = [
  [0, 0],
  [0, 3000],
];
const straight = createRoute(STRAIGHT_CORNERS, [0, 500, 1000, 1500, 2000, 3000]);
const outAndBack = createRoute(
  [
    [0, 0],
    [0, 2000],
    [0, 0],
  ],
  [0, 1000, 2000, 3500, 4000],
);
const loop = createRoute(
  [
    [0, 0],
    [0, 1000],
    [1000, 1000],
    [1000, 0],
    [0, 0],
  ],
  [0, 1000, 2000, 3000, 4000],
);

function replayFixes(route: IndexedRoute, fixes: Fix[]) {
  const { state, passedWaypoints, offRouteCount } = replayNavigation(route, fixes);
  return {
    ...state,
    ...computeReadout(route, state),
    offRouteCount,
    passed: passedWaypoints.map(({ index }) => index),
  };
}

function ridePath(route: IndexedRoute, ...corners: Corner[]) {
  return replayFixes(route, simulateRide(corners));
}

describe("before the start", () => {
  it("gives the distance and bearing to the first waypoint", () => {
    const { phase, guidance } = ridePath(straight, [-500, 0], [-400, 0]);
    expect(phase).toBe("beforeStart");
    expect(guidance).toMatchObject({ distanceM: expect.closeTo(400, 0), bearingDeg: expect.closeTo(90, 0) });
  });

  it("starts on reaching the first waypoint", () => {
    expect(ridePath(straight, [-500, 0], [0, 0])).toMatchObject({
      phase: "onRoute",
      passed: [0],
      currentWaypointIndex: 1,
    });
  });

  it("does not finish a loop that is approached along its last leg", () => {
    expect(ridePath(loop, [900, 0], [0, 0], [0, 200])).toMatchObject({ phase: "onRoute", passed: [0] });
  });

  it("passes nothing while the rider follows the route backwards to the start", () => {
    expect(ridePath(straight, [0, 1200], [0, 100])).toMatchObject({ phase: "beforeStart", passed: [] });
  });

  it("joins midway when the rider follows the route forwards", () => {
    expect(ridePath(straight, [0, 1200], [0, 1600])).toMatchObject({ passed: [3], currentWaypointIndex: 4 });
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
    expect(ridePath(route, [0, 0], [0, 200])).toMatchObject({
      remainingM: expect.closeTo(600, 0),
      legFraction: expect.closeTo(0.25),
    });
  });

  it("passes every waypoint crossed during a loss of signal", () => {
    const fixes = simulateRide([
      [0, 0],
      [0, 1700],
    ]).filter(({ t }) => t < 10_000 || t > 160_000);
    expect(replayFixes(straight, fixes).passed).toEqual([0, 1, 2, 3]);
  });

  it("stays on the outward leg when the rider goes back 300 m", () => {
    expect(ridePath(outAndBack, [0, 0], [0, 900], [0, 600]).progressM).toBeCloseTo(600, 0);
  });

  it("moves to the return leg when the rider turns back for good", () => {
    expect(ridePath(outAndBack, [0, 0], [0, 1500], [0, 0])).toMatchObject({ phase: "finished", passed: [0, 1, 3, 4] });
  });

  it("makes a passed waypoint current again when the rider goes back beyond it", () => {
    expect(ridePath(straight, [0, 0], [0, 600], [0, 350]).currentWaypointIndex).toBe(1);
  });

  it("passes a waypoint inside manoeuvres that the rider does not repeat", () => {
    const circuits = Array.from({ length: 10 }, (): Corner[] => [
      [0, 500],
      [20, 500],
      [20, 520],
    ]).flat();
    const route = createRoute([[0, 0], ...circuits, [0, 1000]], [0, 800, 1600]);
    expect(ridePath(route, [0, 0], [0, 700]).passed).toEqual([0, 1]);
  });

  it("follows a route across the antimeridian", () => {
    const points = [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.99 },
    ];
    const route = indexRoute({ points, waypointDistancesM: [0, 1500, 2100], gaps: [] });
    expect(replayFixes(route, simulateFixes(points, { speedMs: 20, startedAt: 0 })).passed).toEqual([0, 1, 2]);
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
    expect(replayFixes(straight, fixes)).toMatchObject({ progressM: 0, lastFix: { t: 0 } });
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
    expect(replayFixes(straight, fixes).passed).toEqual([0, 1]);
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
    const savedJson = JSON.stringify(replayNavigation(outAndBack, fixes.slice(0, 200)).state);
    const resumed = replayNavigation(outAndBack, fixes.slice(200), navigationStateSchema.parse(JSON.parse(savedJson)));
    expect(resumed.state).toEqual(replayNavigation(outAndBack, fixes).state);
  });
});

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
    expect(replayFixes(straight, fixes).phase).toBe(expectedPhase);
  });

  it("stays on route on a parallel road 70 m away", () => {
    expect(ridePath(straight, [0, 0], [70, 100], [70, 1100])).toMatchObject({ offRouteCount: 0, passed: [0, 1, 2] });
  });

  it("loses no waypoint to a few wild fixes", () => {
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
    expect(replayFixes(straight, fixes)).toMatchObject({ offRouteCount: 0, passed: [0, 1] });
  });

  it("gives the distance and bearing back", () => {
    const { guidance } = ridePath(straight, [0, 0], [0, 200], [300, 200], [300, 800]);
    expect(guidance).toMatchObject({ distanceM: expect.closeTo(300, 0), bearingDeg: expect.closeTo(270, 0) });
  });

  it("counts the distance ridden", () => {
    const { tripM: earlierTripM } = ridePath(straight, [0, 0], [0, 200], [400, 200]);
    expect(ridePath(straight, [0, 0], [0, 200], [1000, 200]).tripM - earlierTripM).toBeCloseTo(600, -1);
  });

  it("recovers after a detour and leaves out the bypassed waypoints", () => {
    const result = ridePath(straight, [0, 0], [0, 700], [400, 700], [400, 1800], [0, 1800], [0, 2200]);
    expect(result).toMatchObject({
      phase: "onRoute",
      offRouteCount: 1,
      passed: [0, 1, 4],
      tripM: expect.closeTo(2200, 0),
    });
  });

  it("recovers far ahead after a shortcut", () => {
    const result = ridePath(loop, [0, 0], [0, 300], [300, 0], [100, 0]);
    expect(result).toMatchObject({ phase: "onRoute", progressM: expect.closeTo(3900, 0), passed: [0] });
  });

  it("recovers behind the point of departure", () => {
    const result = ridePath(straight, [0, 0], [0, 1200], [300, 1200], [300, 300], [0, 300], [0, 450]);
    expect(result).toMatchObject({ phase: "onRoute", currentWaypointIndex: 1 });
  });

  it.each([
    ["outward", 1700, 1700],
    ["return", 1100, 2900],
  ])("rejoins the %s leg of an out-and-back road by the direction of travel", (_leg, endY, expectedProgressM) => {
    const result = ridePath(outAndBack, [0, 0], [0, 500], [300, 500], [300, 1400], [0, 1400], [0, endY]);
    expect(result.progressM).toBeCloseTo(expectedProgressM, 0);
  });

  it("does not jump to a distant part of the route that the rider only crosses", () => {
    expect(ridePath(loop, [0, 0], [0, 300], [300, 300], [300, -300]).currentWaypointIndex).toBe(1);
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
    expect(ridePath(route, [0, 0], [0, 1500])).toMatchObject({ offRouteCount: 0, passed: [0, 1, 3, 4] });
  });
});

describe("in a bridged gap", () => {
  const route = createRoute(STRAIGHT_CORNERS, [0, 2000, 3000], [{ startM: 500, endM: 1500 }]);

  it("points to the end of the gap", () => {
    const result = ridePath(route, [0, 0], [0, 500], [400, 500], [400, 1200]);
    expect(result).toMatchObject({ phase: "inGap", guidance: { distanceM: expect.closeTo(500, 0) } });
  });

  it("raises no warning on the real road around it", () => {
    const result = ridePath(route, [0, 0], [0, 500], [400, 500], [400, 1500], [0, 1500], [0, 3000]);
    expect(result).toMatchObject({ offRouteCount: 0, passed: [0, 1, 2] });
  });
});

describe("the finish", () => {
  it("is reached 20 m short of the last waypoint", () => {
    expect(ridePath(straight, [0, 0], [0, 2980])).toMatchObject({ phase: "finished", tripM: 3000, remainingM: 0 });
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
    expect(ridePath(route, [0, 0], [0, 990]).phase).toBe("finished");
  });

  it("holds when the rider leaves", () => {
    expect(ridePath(straight, [0, 0], [0, 3000], [900, 3000])).toMatchObject({ phase: "finished", offRouteCount: 0 });
  });
});

describe("indexRoute", () => {
  it("rejects a route of one point", () => {
    expect(() => createRoute([[0, 0]], [0])).toThrow("points must have at least 2 items, got 1");
  });

  it("rejects decreasing waypoint distances", () => {
    expect(() => createRoute(STRAIGHT_CORNERS, [0, 900, 400])).toThrow(
      "waypointDistancesM[2] must be at least 900, got 400",
    );
  });
});
