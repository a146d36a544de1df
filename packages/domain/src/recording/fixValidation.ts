import { z } from "zod";

import { computeDistanceM } from "../geometry";
import type { Fix } from "./types";

export const MAX_ACCURACY_M = 30;
export const MAX_SPEED_MS = 70;
/** The speed assumed when the receiver reports none. */
const UNKNOWN_SPEED_MS = 20;
const MAX_ALTITUDE_M = 10_000;
const MAX_REPORTED_SPEED_MS = 200;

export const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  altM: z.number().nullable(),
  accuracyM: z.number(),
  speedMs: z.number().nullable(),
  t: z.number(),
}) satisfies z.ZodType<Fix>;

/** Tests the rules that need no other fix: a real position, and an accuracy in (0, 30] m. */
export function isValidFix({ lat, lon, accuracyM, t }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const isZeroPosition = lat === 0 && lon === 0;
  return isOnEarth && !isZeroPosition && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M && Number.isFinite(t);
}

/** Rounds the time, and replaces an impossible altitude or speed with null so that the position is still used. */
export function normalizeFix({ lat, lon, altM, accuracyM, speedMs, t }: Fix): Fix {
  return {
    lat,
    lon,
    altM: altM !== null && Math.abs(altM) <= MAX_ALTITUDE_M ? altM : null,
    accuracyM,
    speedMs: speedMs !== null && speedMs >= 0 && speedMs <= MAX_REPORTED_SPEED_MS ? speedMs : null,
    t: Math.round(t),
  };
}

export function computeElapsedS(from: { t: number }, to: { t: number }): number {
  return (to.t - from.t) / 1000;
}

export function computeStepSpeedMs(from: Fix, to: Fix): number {
  return computeDistanceM(from, to) / computeElapsedS(from, to);
}

/**
 * Tests whether the step is longer than both accuracies plus the distance that the bike can have covered.
 * `observedSpeedMs` is the speed of an adjacent step, which corrects a reported speed that is null or stuck at 0.
 */
export function isOutlierStep(from: Fix, to: Fix, observedSpeedMs: number): boolean {
  const speedMs = Math.max(to.speedMs ?? UNKNOWN_SPEED_MS, from.speedMs ?? 0, observedSpeedMs);
  return computeDistanceM(from, to) > from.accuracyM + to.accuracyM + speedMs * computeElapsedS(from, to);
}
