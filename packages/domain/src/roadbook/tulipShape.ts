import { clampNumber, wrapAngleDeg } from "../geometry";
import { MIN_TURN_ANGLE_DEG, type TurnGeometry } from "./turnGeometry";
import type { Instruction, WaypointDetails } from "./types";

/** What a tulip shows. Angles are whole degrees, clockwise from the direction of approach. */
export type TulipShape = {
  angleDeg: number;
  approachBendDeg: number;
  exitBendDeg: number;
  otherRoadAnglesDeg: number[];
  hasStopMark: boolean;
  /** False where the route ends at a stop. */
  hasExit: boolean;
};

type TulipDetails = Pick<WaypointDetails, "instruction" | "otherRoadAnglesDeg">;

type AngleRange = readonly [minDeg: number, maxDeg: number];

type InstructionAngles = {
  /** A measured angle outside this range contradicts the instruction. */
  consistentDeg: AngleRange;
  /** The exit is drawn within this range, so that instructions stay distinct at a small size. */
  drawnDeg: AngleRange;
  standardDeg: number;
};

const INSTRUCTION_ANGLES: Record<Instruction, InstructionAngles> = {
  left: { consistentDeg: [-180, -MIN_TURN_ANGLE_DEG], drawnDeg: [-140, -50], standardDeg: -90 },
  right: { consistentDeg: [MIN_TURN_ANGLE_DEG, 180], drawnDeg: [50, 140], standardDeg: 90 },
  straight: { consistentDeg: [-MIN_TURN_ANGLE_DEG, MIN_TURN_ANGLE_DEG], drawnDeg: [-15, 15], standardDeg: 0 },
  fork_left: { consistentDeg: [-70, -15], drawnDeg: [-55, -30], standardDeg: -35 },
  fork_right: { consistentDeg: [15, 70], drawnDeg: [30, 55], standardDeg: 35 },
  u_turn: { consistentDeg: [135, 170], drawnDeg: [180, 180], standardDeg: -180 },
  stop: { consistentDeg: [-180, 180], drawnDeg: [-180, 180], standardDeg: 0 },
};

/** A smaller angle is indistinguishable from GPS noise. */
const MIN_DRAWN_ANGLE_DEG = 12;
const MAX_BEND_DEG = 25;
/** A road closer than this to the route would be hidden beneath it. */
const MIN_ROAD_SEPARATION_DEG = 38;
const FORK_BRANCH_DEG = 28;

/** Reduces the measured track to the few angles that a tulip draws, or to the instruction's standard shape. */
export function buildTulipShape(turn: TurnGeometry, details: TulipDetails, isLast: boolean): TulipShape {
  const { instruction } = details;
  const { consistentDeg, drawnDeg, standardDeg } = INSTRUCTION_ANGLES[instruction];
  const isConsistent = turn.angleDeg >= consistentDeg[0] && turn.angleDeg <= consistentDeg[1];
  const angleDeg = isConsistent ? clampAngle(suppressNoise(turn.angleDeg), drawnDeg) : standardDeg;
  const hasBends = isConsistent && instruction !== "u_turn" && instruction !== "stop";
  const exitDeg = hasBends ? clampAngle(angleDeg + clampBendDeg(turn.exitBendDeg), drawnDeg) : angleDeg;
  return {
    angleDeg,
    approachBendDeg: hasBends ? clampBendDeg(turn.approachBendDeg) : 0,
    exitBendDeg: exitDeg - angleDeg,
    otherRoadAnglesDeg: listOtherRoadAngles(details).map((roadDeg) => separateFromRoute(roadDeg, angleDeg)),
    hasStopMark: instruction === "stop",
    hasExit: !(isLast && instruction === "stop"),
  };
}

/** A fork has a second branch even if the author has marked no other road. */
function listOtherRoadAngles({ instruction, otherRoadAnglesDeg }: TulipDetails): number[] {
  if (otherRoadAnglesDeg.length > 0) return otherRoadAnglesDeg.map(wrapAngleDeg);
  if (instruction === "fork_left") return [FORK_BRANCH_DEG];
  return instruction === "fork_right" ? [-FORK_BRANCH_DEG] : [];
}

function separateFromRoute(roadDeg: number, exitDeg: number): number {
  if (Math.abs(roadDeg) === 180) return (exitDeg > 0 ? -1 : 1) * (180 - MIN_ROAD_SEPARATION_DEG + 10);
  const offsetDeg = wrapAngleDeg(roadDeg - exitDeg);
  if (Math.abs(offsetDeg) >= MIN_ROAD_SEPARATION_DEG) return roadDeg;
  const side = Math.sign(offsetDeg) || (exitDeg > 0 ? -1 : 1);
  return exitDeg + side * MIN_ROAD_SEPARATION_DEG;
}

function clampBendDeg(bendDeg: number): number {
  return clampAngle(suppressNoise(bendDeg), [-MAX_BEND_DEG, MAX_BEND_DEG]);
}

function suppressNoise(angleDeg: number): number {
  return Math.abs(angleDeg) < MIN_DRAWN_ANGLE_DEG ? 0 : Math.round(angleDeg);
}

function clampAngle(angleDeg: number, [minDeg, maxDeg]: AngleRange): number {
  return clampNumber(angleDeg, minDeg, maxDeg);
}
