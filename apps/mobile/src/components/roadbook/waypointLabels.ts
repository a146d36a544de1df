import { type Instruction, type RoadbookRow, roundDistanceM, type Surface } from "@gravelnote/domain/roadbook";

export const INSTRUCTION_LABELS: Record<Instruction, string> = {
  left: "Left",
  straight: "Straight",
  right: "Right",
  u_turn: "U-turn",
  fork_left: "Fork left",
  fork_right: "Fork right",
  stop: "Stop",
};

export const SURFACE_LABELS: Record<Surface, string> = {
  sealed: "Sealed",
  gravel: "Gravel",
  dirt: "Dirt",
  sand: "Sand",
  rock: "Rock",
  mud: "Mud",
  water_crossing: "Water crossing",
  unknown: "Unknown",
};

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** The last digit of a roadbook distance. */
const DISTANCE_RESOLUTION_M = 10;

export function formatHazardMarks(hazardLevel: number): string {
  return "!".repeat(hazardLevel);
}

/** Formats whole degrees as three digits: "037°". */
export function formatHeading(headingDeg: number): string {
  return `${String(headingDeg).padStart(3, "0")}°`;
}

/** Returns the nearest of the eight compass points to `headingDeg`, which is in [0, 360]. */
export function getCompassPoint(headingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(headingDeg / 45)] ?? "north";
}

/** Formats kilometres with two decimals and no unit: "14.85". */
export function formatRoadbookKm(distanceM: number): string {
  return (roundToResolution(distanceM) / 1000).toFixed(2);
}

/** Formats the leg as the difference of the two rounded totals, so that the displayed legs sum to each displayed total. */
export function formatLegKm({ totalM, legM }: Pick<RoadbookRow, "totalM" | "legM">): string {
  return formatRoadbookKm(roundToResolution(totalM) - roundToResolution(roundDistanceM(totalM - legM)));
}

function roundToResolution(distanceM: number): number {
  return Math.round(distanceM / DISTANCE_RESOLUTION_M) * DISTANCE_RESOLUTION_M;
}
