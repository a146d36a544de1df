import {
  computeBearingDeg,
  getPositionAtDistance,
  type LatLon,
  type MeasuredPolyline,
  wrapAngleDeg,
} from "../geometry";
import { listRiddenIntervals, roundDistanceM } from "./roadbookTrack";
import { inferInstruction } from "./turnGeometry";
import type { Instruction, RoadbookTrack } from "./types";

const SAMPLE_SPACING_M = 5;
/** Short chords locate a corner. */
const CORNER_CHORD_M = 20;
/** Longer chords measure its angle with less noise. */
const TURN_CHORD_M = 30;
/** The sweep compares the roads between CORNER_CHORD_M and this distance from the corner. */
const SWEEP_RADIUS_M = 50;
const PEAK_RADIUS_M = 30;
const SURROUNDINGS_RADIUS_M = 250;
const MIN_CORNER_ANGLE_DEG = 20;
const MIN_SUGGESTED_ANGLE_DEG = 35;
const WINDING_WEIGHT = 1.25;

export type TurnSuggestion = LatLon & { distanceM: number; instruction: Instruction };

/** Returns the likely junctions in ride order. A bridged gap has no shape, so it yields none. */
export function suggestTurns(track: RoadbookTrack): TurnSuggestion[] {
  return listRiddenIntervals(track).flatMap(({ startM, endM }) => suggestTurnsBetween(track.line, startM, endM));
}

function suggestTurnsBetween(line: MeasuredPolyline, startM: number, endM: number): TurnSuggestion[] {
  const samples = Array.from({ length: countSamples(endM - startM) + 1 }, (_, index) =>
    getPositionAtDistance(line, startM + index * SAMPLE_SPACING_M),
  );
  const cornerAnglesDeg = computeChordAnglesDeg(samples, CORNER_CHORD_M).map(Math.abs);
  const turnAnglesDeg = computeChordAnglesDeg(samples, TURN_CHORD_M);
  const suggestions: TurnSuggestion[] = [];
  samples.forEach((position, index) => {
    const cornerAngleDeg = cornerAnglesDeg[index] ?? 0;
    if (cornerAngleDeg < MIN_CORNER_ANGLE_DEG || !isPeak(cornerAnglesDeg, index)) return;
    const distanceM = roundDistanceM(startM + index * SAMPLE_SPACING_M);
    const turnAngleDeg = turnAnglesDeg[index] ?? 0;
    // A junction turns all at once, so its spread is near 1. A bend keeps turning, and reaches 3.5 on a long arc.
    const spread = measureSweepDeg(line, distanceM) / cornerAngleDeg;
    const thresholdDeg =
      MIN_SUGGESTED_ANGLE_DEG + WINDING_WEIGHT * measureWindingDeg(turnAnglesDeg, index) * spread ** 2;
    if (Math.abs(turnAngleDeg) < thresholdDeg) return;
    const side = turnAngleDeg < 0 ? "left" : "right";
    const instruction = inferInstruction(line, distanceM) === "u_turn" ? "u_turn" : side;
    suggestions.push({ ...position, distanceM, instruction });
  });
  return suggestions;
}

/** Returns, for each sample, the signed angle between the chords that end and start there; 0 near the ends. */
function computeChordAnglesDeg(samples: readonly LatLon[], chordM: number): number[] {
  const chordSampleCount = countSamples(chordM);
  const bearingsDeg = samples
    .slice(chordSampleCount)
    .map((end, index) => computeBearingDeg(samples[index] ?? end, end));
  return samples.map((_, index) => {
    const beforeDeg = bearingsDeg[index - chordSampleCount];
    const afterDeg = bearingsDeg[index];
    return beforeDeg === undefined || afterDeg === undefined ? 0 : wrapAngleDeg(afterDeg - beforeDeg);
  });
}

/** Of equal values within PEAK_RADIUS_M, only the first is a peak. */
function isPeak(anglesDeg: readonly number[], index: number): boolean {
  const nearbyAnglesDeg = sliceAround(anglesDeg, index, PEAK_RADIUS_M);
  return nearbyAnglesDeg.indexOf(Math.max(...nearbyAnglesDeg)) === Math.min(index, countSamples(PEAK_RADIUS_M));
}

/** Returns the whole change of heading between the roads on either side of a corner. */
function measureSweepDeg(line: MeasuredPolyline, distanceM: number): number {
  function measureBearingDeg(fromOffsetM: number, toOffsetM: number): number {
    return computeBearingDeg(
      getPositionAtDistance(line, distanceM + fromOffsetM),
      getPositionAtDistance(line, distanceM + toOffsetM),
    );
  }
  const beforeDeg = measureBearingDeg(-SWEEP_RADIUS_M, -CORNER_CHORD_M);
  return Math.abs(wrapAngleDeg(measureBearingDeg(CORNER_CHORD_M, SWEEP_RADIUS_M) - beforeDeg));
}

/** Returns the median angle nearby: about 0 on straight roads, however many corners join them, and high among bends. */
function measureWindingDeg(anglesDeg: readonly number[], index: number): number {
  const sortedAnglesDeg = sliceAround(anglesDeg, index, SURROUNDINGS_RADIUS_M)
    .map(Math.abs)
    .sort((first, second) => first - second);
  return sortedAnglesDeg[Math.floor(sortedAnglesDeg.length / 2)] ?? 0;
}

function sliceAround(values: readonly number[], index: number, radiusM: number): number[] {
  const radius = countSamples(radiusM);
  return values.slice(Math.max(0, index - radius), index + radius + 1);
}

function countSamples(distanceM: number): number {
  return Math.floor(distanceM / SAMPLE_SPACING_M);
}
