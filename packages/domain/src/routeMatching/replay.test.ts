import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { replayNavigation } from "../../../../dev/replay/replayNavigation";
import { type SimulationOptions, simulateFixes, simulateParkedFixes } from "../../../../dev/sample-rides";
import { AMBIGUOUS_COURSES, joinFixes } from "../../../../test/navigationCourses";
import { computeDistanceM, getPositionAtDistance, type LatLon, measurePolyline } from "../geometry";
import type { Fix } from "../recording";
import { indexRoute } from "./indexedRoute";

const RUN_COUNT = 4;
const LEG_COUNT = 16;
const NOISE_SIGMA_M = 4;
const seeds = fc.integer({ min: 1, max: 1_000_000 });

type RideScenario = { options?: Partial<SimulationOptions>; transformFixes?(fixes: Fix[], seed: number): Fix[] };

function insertStops(fixes: Fix[], seed: number): Fix[] {
  const stopInterval = Math.floor(fixes.length / 6);
  const parkedOptions = { startedAt: 0, durationS: 120, noiseSigmaM: NOISE_SIGMA_M, seed };
  return joinFixes(
    ...fixes.map((fix, index) =>
      index % stopInterval === 0 ? [fix, ...simulateParkedFixes(fix, parkedOptions)] : [fix],
    ),
  );
}

/** Removes a tenth of the ride twice, once across its midpoint, where the out-and-back road turns. */
function insertTunnels(fixes: Fix[]): Fix[] {
  return fixes.filter((_, index) => [0.2, 0.52].every((fraction) => Math.abs(index / fixes.length - fraction) > 0.05));
}

const SCENARIOS: Record<string, RideScenario> = {
  "drifting noise": {},
  "uncorrelated noise": { options: { correlationTimeS: 0.1 } },
  "null speed": { options: { speedReport: "null" } },
  stops: { transformFixes: insertStops },
  tunnels: { transformFixes: insertTunnels },
};

/** The route is a noisy recording of `road` too, as a roadbook's is. */
function recordRoute(road: LatLon[], seed: number) {
  const points = simulateFixes(road, { speedMs: 10, startedAt: 0, noiseSigmaM: 3, seed: seed + 1 });
  const { lengthM } = measurePolyline(points);
  const waypointDistancesM = Array.from({ length: LEG_COUNT + 1 }, (_, index) => (lengthM * index) / LEG_COUNT);
  return indexRoute({ points, waypointDistancesM, gaps: [] });
}

function rideCourse(road: LatLon[], seed: number, speedKmh: number, { options, transformFixes }: RideScenario = {}) {
  const route = recordRoute(road, seed);
  const rawFixes = simulateFixes(road, {
    speedMs: speedKmh / 3.6,
    startedAt: 0,
    noiseSigmaM: NOISE_SIGMA_M,
    seed,
    ...options,
  });
  const fixes = transformFixes?.(rawFixes, seed) ?? rawFixes;
  return { route, fixes, ...replayNavigation(route, fixes) };
}

describe.each(Object.entries(AMBIGUOUS_COURSES))("on %s", (_courseName, createRoad) => {
  describe.each([15, 130])("at %i km/h", (speedKmh) => {
    it.each(Object.entries(SCENARIOS))(
      "passes every waypoint once, in order and on route, with %s",
      async (_name, scenario) => {
        const property = fc.property(seeds, (seed) => {
          const { route, passedWaypoints, offRouteCount } = rideCourse(createRoad(seed), seed, speedKmh, scenario);
          expect(passedWaypoints.map(({ index }) => index)).toEqual([...route.waypointDistancesM.keys()]);
          expect(offRouteCount).toBe(0);
        });
        await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
      },
    );

    it("passes each waypoint within 100 m of it", async () => {
      const property = fc.property(seeds, (seed) => {
        const { route, fixes, passedWaypoints } = rideCourse(createRoad(seed), seed, speedKmh);
        const errorsM = passedWaypoints.map(({ index, t }) => {
          const fix = fixes[t / 1000];
          const waypoint = getPositionAtDistance(route.line, route.waypointDistancesM[index] ?? Number.NaN);
          return fix ? computeDistanceM(fix, waypoint) : Infinity;
        });
        expect(Math.max(...errorsM)).toBeLessThan(100);
      });
      await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
    });
  });
});
