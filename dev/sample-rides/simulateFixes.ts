import {
  createLocalProjection,
  findIndexAtDistance,
  getPositionAtDistance,
  type LatLon,
  measurePolyline,
} from "@gravelnote/domain/geometry";
import type { Fix, TrackPoint } from "@gravelnote/domain/recording";
import { quantizeFix } from "@gravelnote/domain/recording";

import { createRandom, type Random } from "./random";

export type SimulationOptions = {
  speedMs: number;
  /** The time of the first fix, in epoch milliseconds. */
  startedAt: number;
  /** Defaults to the time that the route takes. The rider waits at its end for any remainder. */
  durationS?: number;
  /** Defaults to 1. */
  intervalS?: number;
  /** The standard deviation of the error along each horizontal axis. Defaults to 0: exact fixes. */
  noiseSigmaM?: number;
  /** The time constant of the error's autocorrelation. Defaults to 60. */
  correlationTimeS?: number;
  /** What the receiver reports as speed. Defaults to "measured". */
  speedReport?: "measured" | "null" | "zero";
  seed?: number;
};

type Route = readonly (LatLon & { altM?: number | null })[];

/** Android reports the radius that holds 68% of fixes: 1.5 sigma for a circular normal error. */
const ACCURACY_PER_SIGMA = 1.5;
const MIN_ACCURACY_M = 3;
const VERTICAL_ERROR_RATIO = 1.5;
const SPEED_ERROR_PER_SIGMA = 0.04;

/** Returns a first-order Gauss-Markov process, the usual model of GPS error. */
function createCorrelatedNoise(random: Random, sigma: number, correlation: number): () => number {
  let error = sigma * random.drawGaussian();
  return () => {
    error = correlation * error + sigma * Math.sqrt(1 - correlation ** 2) * random.drawGaussian();
    return error;
  };
}

/** Returns the fixes of a ride along `route` at a constant speed. The last one is at the route's end. */
export function simulateFixes(route: Route, options: SimulationOptions): Fix[] {
  const { speedMs, startedAt, intervalS = 1, noiseSigmaM = 0, correlationTimeS = 60 } = options;
  const { speedReport = "measured", seed = 1 } = options;
  const line = measurePolyline(route);
  const durationS = options.durationS ?? line.lengthM / speedMs;
  const random = createRandom(seed);
  const correlation = Math.exp(-intervalS / correlationTimeS);
  const drawEastErrorM = createCorrelatedNoise(random, noiseSigmaM, correlation);
  const drawNorthErrorM = createCorrelatedNoise(random, noiseSigmaM, correlation);
  const drawAltitudeErrorM = createCorrelatedNoise(random, noiseSigmaM * VERTICAL_ERROR_RATIO, correlation);

  return Array.from({ length: Math.ceil(durationS / intervalS) + 1 }, (_, index) => {
    const distanceM = index * intervalS * speedMs;
    const truePosition = getPositionAtDistance(line, distanceM);
    const trueAltM = route[findIndexAtDistance(line, distanceM)]?.altM ?? null;
    const trueSpeedMs = distanceM - intervalS * speedMs < line.lengthM ? speedMs : 0;
    const measuredSpeedMs = Math.abs(trueSpeedMs + noiseSigmaM * SPEED_ERROR_PER_SIGMA * random.drawGaussian());
    return {
      ...createLocalProjection(truePosition).unproject({ x: drawEastErrorM(), y: drawNorthErrorM() }),
      altM: trueAltM === null ? null : trueAltM + drawAltitudeErrorM(),
      accuracyM: Math.max(MIN_ACCURACY_M, noiseSigmaM * ACCURACY_PER_SIGMA),
      speedMs: { measured: measuredSpeedMs, null: null, zero: 0 }[speedReport],
      t: startedAt + Math.round(index * intervalS * 1000),
    };
  });
}

/** Returns the fixes of a bike that stands at `position`. */
export function simulateParkedFixes(
  position: Route[number],
  options: Omit<SimulationOptions, "speedMs"> & { durationS: number },
): Fix[] {
  return simulateFixes([position], { ...options, speedMs: 0 });
}

/** Returns one segment that stores every fix, for a test that needs a track of a known point count. */
export function convertToTrackPoints(fixes: readonly Fix[]): TrackPoint[] {
  return fixes.map((fix, index) => ({ ...quantizeFix(fix), isSegmentStart: index === 0 }));
}
