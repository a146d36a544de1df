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
const MIN_SHARP_ANGLE_DEG = 60;
/** The corner chords' angle divided by the turn chords' is 1 at a vertex and 0.67 on an arc. */
const MIN_SHARP_RATIO = 0.85;
/** Near 180°, noise decides the angle's sign. */
const MIN_REVERSAL_ANGLE_DEG = 135;

/** `index` is that of the sample. Angles are positive to the right. */
type Corner = { index: number; cornerAngleDeg: number; turnAngleDeg: number; isSharp: boolean };

export type TurnSuggestion = LatLon & { distanceM: number; instruction: Instruction };

/** Returns the likely junctions in ride order. A bridged gap has no shape, so it yields none. */
export function suggestTurns(track: RoadbookTrack): TurnSuggestion[] {
  return listRiddenIntervals(track).flatMap(({ startM, endM }) => suggestTurnsBetween(track.line, startM, endM));
}

function suggestTurnsBetween(line: MeasuredPolyline, startM: number, endM: number): TurnSuggestion[] {
  const samples = Array.from({ length: countSamples(endM - startM) + 1 }, (_, index) =>
    getPositionAtDistance(line, startM + index * SAMPLE_SPACING_M),
  );
  const turnAnglesDeg = computeChordAnglesDeg(samples, TURN_CHORD_M);
  const corners = findCorners(computeChordAnglesDeg(samples, CORNER_CHORD_M), turnAnglesDeg);
  const bendAnglesDeg = removeSharpCorners(turnAnglesDeg, corners);
  return corners.flatMap(({ index, cornerAngleDeg, turnAngleDeg }) => {
    const distanceM = roundDistanceM(startM + index * SAMPLE_SPACING_M);
    // A junction turns all at once, so its spread is near 1. A bend keeps turning, and reaches 3.5 on a long arc.
    const spread = measureSweepDeg(line, distanceM) / Math.abs(cornerAngleDeg);
    const thresholdDeg =
      MIN_SUGGESTED_ANGLE_DEG + WINDING_WEIGHT * measureWindingDeg(bendAnglesDeg, index) * spread ** 2;
    if (Math.abs(turnAngleDeg) < thresholdDeg) return [];
    const side = turnAngleDeg < 0 ? "left" : "right";
    const instruction = inferInstruction(line, distanceM) === "u_turn" ? "u_turn" : side;
    return { ...getPositionAtDistance(line, distanceM), distanceM, instruction };
  });
}

/** Returns the samples whose angle is the largest within PEAK_RADIUS_M. */
function findCorners(cornerAnglesDeg: readonly number[], turnAnglesDeg: readonly number[]): Corner[] {
  const corners: Corner[] = [];
  cornerAnglesDeg.forEach((cornerAngleDeg, index) => {
    const magnitudeDeg = Math.abs(cornerAngleDeg);
    if (magnitudeDeg < MIN_CORNER_ANGLE_DEG) return;
    const turnAngleDeg = turnAnglesDeg[index] ?? 0;
    const isSharp = magnitudeDeg >= Math.max(MIN_SHARP_ANGLE_DEG, MIN_SHARP_RATIO * Math.abs(turnAngleDeg));
    // A sharp corner competes only with angles to its own side, so a staggered junction yields both of its turns.
    const isSideCompared = isSharp && magnitudeDeg < MIN_REVERSAL_ANGLE_DEG;
    const nearbyAnglesDeg = sliceAround(cornerAnglesDeg, index, PEAK_RADIUS_M).map((angleDeg) =>
      isSideCompared ? angleDeg * Math.sign(cornerAngleDeg) : Math.abs(angleDeg),
    );
    // Of equal angles, only the first is a peak.
    const peakIndex = Math.max(0, index - countSamples(PEAK_RADIUS_M)) + findMaxIndex(nearbyAnglesDeg);
    if (peakIndex === index) corners.push({ index, cornerAngleDeg, turnAngleDeg, isSharp });
  });
  return corners;
}

/** Returns the absolute angles with 0 around each sharp corner, so that short town blocks do not count as winding. */
function removeSharpCorners(turnAnglesDeg: readonly number[], corners: readonly Corner[]): number[] {
  const bendAnglesDeg = turnAnglesDeg.map(Math.abs);
  const radius = countSamples(TURN_CHORD_M);
  for (const { index, isSharp } of corners) {
    if (isSharp) bendAnglesDeg.fill(0, Math.max(0, index - radius), index + radius + 1);
  }
  return bendAnglesDeg;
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
  const sortedAnglesDeg = sliceAround(anglesDeg, index, SURROUNDINGS_RADIUS_M).sort((first, second) => first - second);
  return sortedAnglesDeg[Math.floor(sortedAnglesDeg.length / 2)] ?? 0;
}

function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

function sliceAround(values: readonly number[], index: number, radiusM: number): number[] {
  const radius = countSamples(radiusM);
  return values.slice(Math.max(0, index - radius), index + radius + 1);
}

function countSamples(distanceM: number): number {
  return Math.floor(distanceM / SAMPLE_SPACING_M);
}
