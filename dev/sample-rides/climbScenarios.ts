import { computeClimbM, recordLog } from "@gravelnote/domain/recording";

import type { NoiseOptions } from "./noiseScenarios";
import { createRandom } from "./random";
import { generateSampleRoute, type RoutePoint, type SampleRouteOptions } from "./sampleRoute";
import { simulateFixes } from "./simulateFixes";

export type ClimbScenario = { speedMs: number; generateRoute(seed: number): RoutePoint[] };

const LENGTH_M = 20_000;

function createTerrainScenario(roadKind: SampleRouteOptions["roadKind"], speedMs: number): ClimbScenario {
  return { speedMs, generateRoute: (seed) => generateSampleRoute({ seed, lengthM: LENGTH_M, roadKind }) };
}

function generateRouteWithAltitude(seed: number, getAltM: (distanceM: number) => number): RoutePoint[] {
  const route = generateSampleRoute({ seed, lengthM: LENGTH_M });
  return route.map((point, index) => ({ ...point, altM: getAltM((index / route.length) * LENGTH_M) }));
}

/** Hills 20 to 60 m high and 1 to 2.5 km apart. */
function generateRollingRoute(seed: number): RoutePoint[] {
  const random = createRandom(seed);
  const amplitudeM = random.drawUniform(10, 30);
  const wavelengthM = random.drawUniform(1_000, 2_500);
  return generateRouteWithAltitude(seed, (distanceM) => amplitudeM * Math.sin((2 * Math.PI * distanceM) / wavelengthM));
}

/** Rides of 20 km. Each seed gives another road and another error sequence. */
export const CLIMB_SCENARIOS = {
  flat: { speedMs: 15, generateRoute: (seed) => generateRouteWithAltitude(seed, () => 100) },
  "flat with one hill": {
    speedMs: 15,
    generateRoute: (seed) =>
      generateRouteWithAltitude(seed, (distanceM) => Math.max(0, 150 - Math.abs(distanceM - 10_000) / 10)),
  },
  rolling: { speedMs: 15, generateRoute: generateRollingRoute },
  highway: createTerrainScenario("highway", 27),
  gravel: createTerrainScenario("gravel", 15),
  mountain: createTerrainScenario("mountain", 12),
  trail: createTerrainScenario("trail", 6),
} satisfies Record<string, ClimbScenario>;

/** Returns the mean true and recorded climb over `runCount` seeds, counted from `noise.seed`. */
export function measureMeanClimb({ speedMs, generateRoute }: ClimbScenario, noise: NoiseOptions, runCount: number) {
  let trueM = 0;
  let recordedM = 0;
  for (let seed = noise.seed; seed < noise.seed + runCount; seed++) {
    const route = generateRoute(seed);
    trueM += route.reduce((sumM, { altM }, index) => sumM + Math.max(0, altM - (route[index - 1]?.altM ?? altM)), 0);
    recordedM += computeClimbM(recordLog(simulateFixes(route, { ...noise, seed, speedMs, startedAt: 0 }))) ?? 0;
  }
  return { trueM: trueM / runCount, recordedM: recordedM / runCount };
}
