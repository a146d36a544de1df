import { clampNumber, computeDistanceM } from "../geometry";
import type { TrackPoint } from "./types";

export type ElevationSample = { distanceM: number; altM: number };

export type ElevationProfile = { samples: ElevationSample[]; minAltM: number; maxAltM: number };

const MAX_PROFILE_SAMPLE_COUNT = 200;
const SAMPLE_SPACING_M = 25;
/** The moving average spans this many samples on each side. */
const SMOOTHING_RADIUS = 6;
// Altitude drifts for minutes, which smoothing cannot remove. A rise within this hysteresis counts as drift.
const MIN_HYSTERESIS_M = 10;
const MAX_HYSTERESIS_M = 50;
const HYSTERESIS_PER_ACCURACY = 4;

/** Returns smoothed altitude by distance, one array per segment. A parked bike's repeated points add no samples. */
function smoothAltitudes(points: readonly TrackPoint[]): ElevationSample[][] {
  const segments: ElevationSample[][] = [];
  let samples: ElevationSample[] = [];
  let distanceM = 0;
  let previous: TrackPoint | undefined;
  for (const point of points) {
    if (!previous || point.isSegmentStart) {
      samples = [];
      segments.push(samples);
    } else {
      distanceM += computeDistanceM(previous, point);
    }
    previous = point;
    const lastSample = samples[samples.length - 1];
    if (point.altM !== null && (!lastSample || distanceM - lastSample.distanceM >= SAMPLE_SPACING_M)) {
      samples.push({ distanceM, altM: point.altM });
    }
  }
  return segments.map(applyMovingAverage);
}

function applyMovingAverage(samples: ElevationSample[]): ElevationSample[] {
  return samples.map(({ distanceM }, index) => {
    const window = samples.slice(Math.max(0, index - SMOOTHING_RADIUS), index + SMOOTHING_RADIUS + 1);
    return { distanceM, altM: window.reduce((sum, sample) => sum + sample.altM, 0) / window.length };
  });
}

/** Sums each ascent from a valley to the next peak, ignoring reversals smaller than the hysteresis. */
function sumAscentsM(samples: ElevationSample[], hysteresisM: number): number {
  let climbM = 0;
  let isAscending = false;
  let extremeAltM = Infinity;
  for (const { altM } of samples) {
    const riseM = altM - extremeAltM;
    if (isAscending ? riseM > 0 : riseM >= hysteresisM) {
      climbM += riseM;
      extremeAltM = altM;
      isAscending = true;
    } else if (isAscending ? riseM <= -hysteresisM : riseM < 0) {
      extremeAltM = altM;
      isAscending = false;
    }
  }
  return climbM;
}

/** Returns the total ascent in whole metres, or null if no point has an altitude. Pauses add none. */
export function computeClimbM(points: readonly TrackPoint[]): number | null {
  const segments = smoothAltitudes(points);
  if (segments.every((samples) => samples.length === 0)) return null;
  const meanAccuracyM = points.reduce((sum, point) => sum + point.accuracyM, 0) / points.length;
  const hysteresisM = clampNumber(HYSTERESIS_PER_ACCURACY * meanAccuracyM, MIN_HYSTERESIS_M, MAX_HYSTERESIS_M);
  return Math.round(segments.reduce((climbM, samples) => climbM + sumAscentsM(samples, hysteresisM), 0));
}

/** Returns at most 200 samples of smoothed altitude, or null if there are too few altitudes to draw. */
export function computeElevationProfile(points: readonly TrackPoint[]): ElevationProfile | null {
  const samples = smoothAltitudes(points).flat();
  if (samples.length < 2) return null;
  const stride = Math.ceil((samples.length - 1) / (MAX_PROFILE_SAMPLE_COUNT - 1));
  return {
    samples: samples.filter((_, index) => index % stride === 0 || index === samples.length - 1),
    minAltM: samples.reduce((minAltM, sample) => Math.min(minAltM, sample.altM), Infinity),
    maxAltM: samples.reduce((maxAltM, sample) => Math.max(maxAltM, sample.altM), -Infinity),
  };
}
