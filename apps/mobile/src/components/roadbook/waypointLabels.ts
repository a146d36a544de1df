import type { Instruction, Surface } from "@gravelnote/domain/roadbook";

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

export function formatHazardMarks(hazardLevel: number): string {
  return "!".repeat(hazardLevel);
}

/** Formats whole degrees as three digits: "037°". */
export function formatHeading(headingDeg: number): string {
  return `${String(headingDeg).padStart(3, "0")}°`;
}

/** Formats kilometres with two decimals and no unit: "14.85". */
export function formatRoadbookKm(distanceM: number): string {
  return (distanceM / 1000).toFixed(2);
}
