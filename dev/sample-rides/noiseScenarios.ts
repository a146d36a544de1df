import { offsetPosition } from "@gravelnote/domain/geometry";
import { computeTrackDistanceM, type Fix, recordLog } from "@gravelnote/domain/recording";

import { generateSampleRoute, SAMPLE_START } from "./sampleRoute";
import { type SimulationOptions, simulateFixes, simulateParkedFixes } from "./simulateFixes";

export type NoiseOptions = Pick<SimulationOptions, "noiseSigmaM" | "correlationTimeS" | "speedReport"> & {
  seed: number;
};

/** Each seed gives another road and another error sequence. */
export type NoiseScenario = { lengthM: number; simulate(noise: NoiseOptions): Fix[] };

const TUNNEL_START_INDEX = 200;
const TUNNEL_DURATION_S = 180;

export const shortRide: NoiseScenario = {
  lengthM: 1_000,
  simulate: (noise) =>
    simulateFixes(generateSampleRoute({ seed: noise.seed, lengthM: 1_000 }), {
      ...noise,
      speedMs: 40 / 3.6,
      startedAt: 0,
    }),
};

export const shortRideWithBadFirstFix: NoiseScenario = {
  lengthM: 1_000,
  simulate: (noise) =>
    shortRide
      .simulate(noise)
      .map((fix, index) => (index === 0 ? { ...fix, ...offsetPosition(fix, noise.seed, 500) } : fix)),
};

export const twistyTrail: NoiseScenario = {
  lengthM: 3_000,
  simulate: (noise) =>
    simulateFixes(generateSampleRoute({ seed: noise.seed, lengthM: 3_000, roadKind: "trail" }), {
      ...noise,
      speedMs: 15 / 3.6,
      startedAt: 0,
    }),
};

export const highwayWithTunnel: NoiseScenario = {
  lengthM: 15_000,
  simulate: (noise) =>
    simulateFixes(generateSampleRoute({ seed: noise.seed, lengthM: 15_000, roadKind: "highway" }), {
      ...noise,
      speedMs: 100 / 3.6,
      startedAt: 0,
    }).toSpliced(TUNNEL_START_INDEX, TUNNEL_DURATION_S),
};

export const parkedHalfHour: NoiseScenario = {
  lengthM: 0,
  simulate: (noise) => simulateParkedFixes(SAMPLE_START, { ...noise, durationS: 30 * 60, startedAt: 0 }),
};

/** Returns the recorded distance minus the true length for each of `runCount` seeds, counted from `noise.seed`. */
export function measureErrorsM(scenario: NoiseScenario, noise: NoiseOptions, runCount: number): number[] {
  return Array.from({ length: runCount }, (_, runIndex) => {
    const points = recordLog(scenario.simulate({ ...noise, seed: noise.seed + runIndex }));
    return computeTrackDistanceM(points) - scenario.lengthM;
  });
}

/** Returns the fraction of `errorsM` whose magnitude is at most `toleranceM`. */
export function computePassRate(errorsM: number[], toleranceM: number): number {
  return errorsM.filter((errorM) => Math.abs(errorM) <= toleranceM).length / errorsM.length;
}
