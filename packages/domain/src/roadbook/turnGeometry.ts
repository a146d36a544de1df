import {
  computeBearingDeg,
  computeDistanceM,
  getPositionAtDistance,
  type LatLon,
  type MeasuredPolyline,
  wrapAngleDeg,
} from "../geometry";
import type { Instruction } from "./types";

// Chords start beyond the rounded part of a corner, and are long enough to average out GPS noise.
const NEAR_CHORD = { fromM: 6, toM: 36 };
const FAR_CHORD = { fromM: 36, toM: 86 };
const MIN_CHORD_M = 3;

export const MIN_TURN_ANGLE_DEG = 30;
const MIN_U_TURN_ANGLE_DEG = 150;
/** The two sides of a hairpin are further apart than this; the two passes of one road are not. */
const MAX_U_TURN_WIDTH_M = 18;

/** 1 is the direction in which the line was ridden, and -1 the opposite. */
export type TravelDirection = 1 | -1;

/** A direction is null at an end of the route, where there is no approach or no exit. */
export type TurnLocation = {
  distanceM: number;
  approachDirection: TravelDirection | null;
  exitDirection: TravelDirection | null;
};

/** Angles are positive to the right. */
export type TurnGeometry = {
  angleDeg: number;
  /** How the road bends before the turn. */
  approachBendDeg: number;
  /** How the road bends after the turn. */
  exitBendDeg: number;
  exitHeadingDeg: number;
};

/** Measures the line's shape around a position, as a rider travelling in the given directions meets it. */
export function measureTurn(line: MeasuredPolyline, location: TurnLocation): TurnGeometry {
  const { distanceM, approachDirection, exitDirection } = location;

  function measureChordDeg(direction: TravelDirection | null, fromOffsetM: number, toOffsetM: number): number | null {
    if (direction === null) return null;
    const from = getPositionAtDistance(line, distanceM + direction * fromOffsetM);
    const to = getPositionAtDistance(line, distanceM + direction * toOffsetM);
    return computeChordBearingDeg(from, to);
  }

  const nearApproachDeg = measureChordDeg(approachDirection, -NEAR_CHORD.toM, -NEAR_CHORD.fromM);
  const nearExitDeg = measureChordDeg(exitDirection, NEAR_CHORD.fromM, NEAR_CHORD.toM);
  const approachDeg = nearApproachDeg ?? nearExitDeg ?? 0;
  const exitDeg = nearExitDeg ?? approachDeg;
  const farApproachDeg = measureChordDeg(approachDirection, -FAR_CHORD.toM, -FAR_CHORD.fromM) ?? approachDeg;
  const farExitDeg = measureChordDeg(exitDirection, FAR_CHORD.fromM, FAR_CHORD.toM) ?? exitDeg;
  return {
    angleDeg: wrapAngleDeg(exitDeg - approachDeg),
    approachBendDeg: wrapAngleDeg(approachDeg - farApproachDeg),
    exitBendDeg: wrapAngleDeg(farExitDeg - exitDeg),
    exitHeadingDeg: Math.round(exitDeg) % 360,
  };
}

/** Measures the turn at `distanceM` in the direction in which the line was ridden. */
export function measureRiddenTurn(line: MeasuredPolyline, distanceM: number): TurnGeometry {
  return measureTurn(line, { distanceM, approachDirection: 1, exitDirection: 1 });
}

/** Returns the instruction that the line's shape implies at `distanceM`. Shape alone cannot show a fork or a stop. */
export function inferInstruction(line: MeasuredPolyline, distanceM: number): Instruction {
  const { angleDeg } = measureRiddenTurn(line, distanceM);
  if (Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG) return "straight";
  const widthM = computeDistanceM(
    getPositionAtDistance(line, distanceM - NEAR_CHORD.toM),
    getPositionAtDistance(line, distanceM + NEAR_CHORD.toM),
  );
  if (Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG && widthM <= MAX_U_TURN_WIDTH_M) return "u_turn";
  return angleDeg < 0 ? "left" : "right";
}

function computeChordBearingDeg(from: LatLon, to: LatLon): number | null {
  return computeDistanceM(from, to) < MIN_CHORD_M ? null : computeBearingDeg(from, to);
}
