import { describe, expect, it } from "vitest";

import {
  computePassRate,
  highwayWithTunnel,
  measureErrorsM,
  type NoiseOptions,
  type NoiseScenario,
  parkedHalfHour,
  shortRide,
  shortRideWithBadFirstFix,
  twistyTrail,
} from "../../../../dev/sample-rides/noiseScenarios";

const RUN_COUNT = 100;

function measurePassRate(scenario: NoiseScenario, noise: Omit<NoiseOptions, "seed">, tolerance: number): number {
  return computePassRate(measureErrorsM(scenario, { ...noise, seed: 0 }, RUN_COUNT), tolerance * scenario.lengthM);
}

describe.each([3, 5, 8])("with time-correlated noise of sigma %d m", (noiseSigmaM) => {
  it("measures a 1 km ride within 5% in 99% of runs", () => {
    expect(measurePassRate(shortRide, { noiseSigmaM }, 0.05)).toBeGreaterThanOrEqual(0.99);
  });

  it("measures a 1 km ride with a first fix 500 m off within 5% in 99% of runs", () => {
    expect(measurePassRate(shortRideWithBadFirstFix, { noiseSigmaM }, 0.05)).toBeGreaterThanOrEqual(0.99);
  });

  describe.each(["measured", "null", "zero"] as const)("and %s speed", (speedReport) => {
    it("measures a twisty 15 km/h trail within 3% in 95% of runs", () => {
      expect(measurePassRate(twistyTrail, { noiseSigmaM, speedReport }, 0.03)).toBeGreaterThanOrEqual(0.95);
    });

    it("measures a 15 km highway ride with a 3-minute tunnel within 3% in 95% of runs", () => {
      expect(measurePassRate(highwayWithTunnel, { noiseSigmaM, speedReport }, 0.03)).toBeGreaterThanOrEqual(0.95);
    });
  });

  it("adds at most 20 m on average in 30 minutes parked", () => {
    const errorsM = measureErrorsM(parkedHalfHour, { noiseSigmaM, seed: 0 }, RUN_COUNT);
    expect(errorsM.reduce((sum, errorM) => sum + errorM) / RUN_COUNT).toBeLessThanOrEqual(20);
  });
});
