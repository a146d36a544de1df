import { clampNumber, computeDistanceM } from "../geometry";
import type { TrackPoint } from "./types";

export type ElevationSample = { distanceM: number; altM: number };

export type ElevationProfile = { samples: ElevationSample[]; minAltM: number; maxAltM: number };

/** A reversal smaller than `hysteresisM` does not end an ascent or a descent. */
type ClimbSample = { altM: number; hysteresisM: number };

const MAX_PROFILE_SAMPLE_COUNT = 200;
const SAMPLE_SPACING_M = 25;
/** The moving average spans this many samples on each side. */
const SMOOTHING_RADIUS = 6;
// Altitude drifts for minutes, which smoothing cannot remove. A rise within this bound counts as drift.
const MIN_DRIFT_M = 10;
const MAX_DRIFT_M = 50;
const DRIFT_PER_ACCURACY = 4;
// What suppresses drift on a plain also removes small hills. So a section whose altitude range exceeds the drift
// gets less smoothing and less hysteresis.
const SECTION_SAMPLE_COUNT = 240;
const MIN_HILLY_RANGE_PER_DRIFT = 1.25;
const HILLY_SMOOTHING_RADIUS = 2;
const HILLY_HYSTERESIS_PER_DRIFT = 0.5;

/** Returns altitude by distance, one array per segment. A parked bike's repeated points add no samples. */
function sampleAltitudes(points: readonly TrackPoint[]): ElevationSample[][] {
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
  return segments;
}

function applyMovingAverage(samples: ElevationSample[], radius: number): ElevationSample[] {
  return samples.map(({ distanceM }, index) => {
    const window = samples.slice(Math.max(0, index - radius), index + radius + 1);
    return { distanceM, altM: window.reduce((sum, sample) => sum + sample.altM, 0) / window.length };
  });
}

function listClimbSamples(samples: ElevationSample[], driftM: number): ClimbSample[] {
  const smoothed = applyMovingAverage(samples, SMOOTHING_RADIUS);
  const detailed = applyMovingAverage(samples, HILLY_SMOOTHING_RADIUS);
  const climbSamples: ClimbSample[] = [];
  for (let startIndex = 0; startIndex < samples.length; startIndex += SECTION_SAMPLE_COUNT) {
    const endIndex = startIndex + SECTION_SAMPLE_COUNT;
    const altitudesM = smoothed.slice(startIndex, endIndex).map(({ altM }) => altM);
    const isHilly = Math.max(...altitudesM) - Math.min(...altitudesM) >= MIN_HILLY_RANGE_PER_DRIFT * driftM;
    const hysteresisM = isHilly ? HILLY_HYSTERESIS_PER_DRIFT * driftM : driftM;
    const section = (isHilly ? detailed : smoothed).slice(startIndex, endIndex);
    climbSamples.push(...section.map(({ altM }) => ({ altM, hysteresisM })));
  }
  return climbSamples;
}

/** Sums each ascent from a valley to the next peak. */
function sumAscentsM(samples: ClimbSample[]): number {
  let climbM = 0;
  let isAscending = false;
  let extremeAltM = Infinity;
  for (const { altM, hysteresisM } of samples) {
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
  const segments = sampleAltitudes(points);
  if (segments.every((samples) => samples.length === 0)) return null;
  const meanAccuracyM = points.reduce((sum, point) => sum + point.accuracyM, 0) / points.length;
  const driftM = clampNumber(DRIFT_PER_ACCURACY * meanAccuracyM, MIN_DRIFT_M, MAX_DRIFT_M);
  return Math.round(segments.reduce((climbM, samples) => climbM + sumAscentsM(listClimbSamples(samples, driftM)), 0));
}

/** Returns at most 200 samples of smoothed altitude, or null if there are too few altitudes to draw. */
export function computeElevationProfile(points: readonly TrackPoint[]): ElevationProfile | null {
  const samples = sampleAltitudes(points).flatMap((segment) => applyMovingAverage(segment, SMOOTHING_RADIUS));
  if (samples.length < 2) return null;
  const stride = Math.ceil((samples.length - 1) / (MAX_PROFILE_SAMPLE_COUNT - 1));
  return {
    samples: samples.filter((_, index) => index % stride === 0 || index === samples.length - 1),
    minAltM: samples.reduce((minAltM, sample) => Math.min(minAltM, sample.altM), Infinity),
    maxAltM: samples.reduce((maxAltM, sample) => Math.max(maxAltM, sample.altM), -Infinity),
  };
}
