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
const CHORD_SAMPLE_COUNT = 4;
const PEAK_RADIUS_SAMPLE_COUNT = 6;
const CONTEXT_RADIUS_SAMPLE_COUNT = 50;
const MIN_CORNER_ANGLE_DEG = 35;
const CONTEXT_WEIGHT = 4;

export type TurnSuggestion = LatLon & { distanceM: number; instruction: Instruction };

export function suggestTurns(track: RoadbookTrack): TurnSuggestion[] {
  return listRiddenIntervals(track).flatMap(({ startM, endM }) => suggestTurnsBetween(track.line, startM, endM));
}

function suggestTurnsBetween(line: MeasuredPolyline, startM: number, endM: number): TurnSuggestion[] {
  const samples = Array.from({ length: Math.floor((endM - startM) / SAMPLE_SPACING_M) + 1 }, (_, index) =>
    getPositionAtDistance(line, startM + index * SAMPLE_SPACING_M),
  );
  const headings = samples.slice(CHORD_SAMPLE_COUNT).map((end, index) => computeBearingDeg(samples[index] ?? end, end));
  const angles = samples.map((_, index) => {
    const before = headings[index - CHORD_SAMPLE_COUNT];
    const after = headings[index];
    return before === undefined || after === undefined ? 0 : Math.abs(wrapAngleDeg(after - before));
  });
  return samples.flatMap((sample, index) => {
    const angle = angles[index] ?? 0;
    if (angle < MIN_CORNER_ANGLE_DEG) return [];
    const near = angles.slice(Math.max(0, index - PEAK_RADIUS_SAMPLE_COUNT), index + PEAK_RADIUS_SAMPLE_COUNT + 1);
    if (angle < Math.max(...near)) return [];
    const context = angles
      .slice(Math.max(0, index - CONTEXT_RADIUS_SAMPLE_COUNT), index + CONTEXT_RADIUS_SAMPLE_COUNT + 1)
      .sort((a, b) => a - b);
    if (angle < MIN_CORNER_ANGLE_DEG + CONTEXT_WEIGHT * (context[context.length >> 1] ?? 0)) return [];
    const distanceM = roundDistanceM(startM + index * SAMPLE_SPACING_M);
    return [{ ...sample, distanceM, instruction: inferInstruction(line, distanceM) }];
  });
}
