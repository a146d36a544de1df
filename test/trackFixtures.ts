import { createLocalProjection, type LatLon } from "@gravelnote/domain/geometry";
import type { Fix } from "@gravelnote/domain/recording";

import { SAMPLE_START } from "../dev/sample-rides";

export const RIDE_STARTED_AT = Date.UTC(2026, 2, 14, 9, 30);

const projection = createLocalProjection(SAMPLE_START);

/** Returns a position on a test grid, in metres from its origin. */
export function getGridPosition(northM: number, eastM = 0): LatLon {
  return projection.unproject({ x: eastM, y: northM });
}

/** Returns an exact fix `elapsedS` after `RIDE_STARTED_AT` and `northM` north of the grid's origin. */
export function createFix(elapsedS: number, northM: number, overrides: Partial<Fix> = {}): Fix {
  const t = RIDE_STARTED_AT + elapsedS * 1000;
  return { ...getGridPosition(northM), altM: 600, accuracyM: 5, speedMs: null, t, ...overrides };
}

type StraightRideOptions = { durationS: number; speedMs?: number; fromS?: number; fromM?: number };

/** Returns exact fixes, one a second with both ends included, heading north. The default speed is 12 m/s. */
export function createStraightFixes({ durationS, speedMs = 12, fromS = 0, fromM = 0 }: StraightRideOptions): Fix[] {
  return Array.from({ length: durationS + 1 }, (_, index) =>
    createFix(fromS + index, fromM + index * speedMs, { speedMs }),
  );
}
