import simplify from "simplify-js";

import type { LatLon } from "./coordinates";
import { createLocalProjection, type PlanarPoint } from "./localProjection";

// Douglas-Peucker is recursive, and quadratic in the worst case. Windows bound its depth and keep the cost linear.
const WINDOW_SEGMENT_COUNT = 500;
const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH_FACTOR = 1.4;

/** Returns the subset of `positions` that stays within `toleranceM` of the line. Both ends are kept. */
export function simplifyLine<T extends LatLon>(positions: readonly T[], toleranceM: number): T[] {
  const keptPositions = positions.slice(0, 1);
  for (let startIndex = 0; startIndex < positions.length - 1; startIndex += WINDOW_SEGMENT_COUNT) {
    const window = positions.slice(startIndex, startIndex + WINDOW_SEGMENT_COUNT + 1);
    keptPositions.push(...simplifyWindow(window, toleranceM).slice(1));
  }
  return keptPositions;
}

function simplifyWindow<T extends LatLon>(positions: T[], toleranceM: number): T[] {
  const origin = positions[0];
  if (!origin) return [];
  const points = positions.map(createLocalProjection(origin).project);
  const keptPoints = new Set<PlanarPoint | undefined>(simplify(points, toleranceM, true));
  return positions.filter((_, index) => keptPoints.has(points[index]));
}

/** Simplifies `lines` with one shared tolerance until they hold at most `maxPointCount` positions in total. */
export function simplifyLinesToCount<T extends LatLon>(lines: readonly (readonly T[])[], maxPointCount: number): T[][] {
  const endpointCount = lines.reduce((count, line) => count + Math.min(line.length, 2), 0);
  if (maxPointCount < endpointCount) {
    throw new RangeError(
      `maxPointCount must be at least ${endpointCount} (the lines' endpoints), got ${maxPointCount}`,
    );
  }
  let simplifiedLines = lines.map((line) => line.slice());
  let toleranceM = INITIAL_TOLERANCE_M;
  while (simplifiedLines.reduce((count, line) => count + line.length, 0) > maxPointCount) {
    simplifiedLines = simplifiedLines.map((line) => simplifyLine(line, toleranceM));
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  return simplifiedLines;
}

export function simplifyLineToCount<T extends LatLon>(positions: readonly T[], maxPointCount: number): T[] {
  return simplifyLinesToCount([positions], maxPointCount).flat();
}
