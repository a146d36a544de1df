import { createLocalProjection, type LatLon, measurePolyline, slicePolyline } from "@gravelnote/domain/geometry";
import type { Fix } from "@gravelnote/domain/recording";
import type { RouteGap } from "@gravelnote/domain/roadbook";
import { type IndexedRoute, indexRoute } from "@gravelnote/domain/routeMatching";

import { generateSampleRoute, SAMPLE_START, type SimulationOptions, simulateFixes } from "../dev/sample-rides";

/** Metres east and north of SAMPLE_START. */
export type Corner = readonly [x: number, y: number];

export function createPath(...corners: Corner[]): LatLon[] {
  const { unproject } = createLocalProjection(SAMPLE_START);
  return corners.map(([x, y]) => unproject({ x, y }));
}

export function createRoute(corners: Corner[], waypointDistancesM: number[], gaps: RouteGap[] = []): IndexedRoute {
  return indexRoute({ points: createPath(...corners), waypointDistancesM, gaps });
}

/** Returns exact fixes along `corners`, one a second at 10 m/s unless `options` differ. */
export function simulateRide(corners: Corner[], options: Partial<SimulationOptions> = {}): Fix[] {
  return simulateFixes(createPath(...corners), { speedMs: 10, startedAt: 0, ...options });
}

/** Concatenates `parts`, with one second between consecutive fixes. */
export function joinFixes(...parts: Fix[][]): Fix[] {
  return parts.flat().map((fix, index) => ({ ...fix, t: index * 1000 }));
}

function createOutAndBack(seed: number): LatLon[] {
  const line = measurePolyline(generateSampleRoute({ seed, lengthM: 2000, roadKind: "gravel" }));
  return [...line.positions, ...slicePolyline(line, line.lengthM, 0)];
}

function createFigureOfEight(): LatLon[] {
  const angles = Array.from({ length: 721 }, (_, index) => (index * Math.PI) / 360);
  return createPath(...angles.map((angle): Corner => [700 * Math.cos(angle), 300 * Math.sin(2 * angle)]));
}

/** Twelve straights of 300 m, 20 m apart. */
function createHairpins(): LatLon[] {
  const corners = Array.from(
    { length: 24 },
    (_, index): Corner => [index % 4 === 1 || index % 4 === 2 ? 300 : 0, 20 * Math.floor(index / 2)],
  );
  return createPath(...corners);
}

function createLoop(seed: number): LatLon[] {
  return generateSampleRoute({ seed, lengthM: 4000, roadKind: "gravel", isLoop: true });
}

/** The shapes on which the nearest point of the route is often the wrong one. */
export const AMBIGUOUS_COURSES: Record<string, (seed: number) => LatLon[]> = {
  "a loop": createLoop,
  "two laps of a loop": (seed) => [...createLoop(seed), ...createLoop(seed)],
  "an out-and-back road": createOutAndBack,
  "a figure of eight": createFigureOfEight,
  "stacked hairpins": createHairpins,
};
