import { z } from "zod";

import { computeDistanceM, interpolatePosition } from "../geometry";
import { computeElapsedS, fixSchema } from "./fixValidation";
import type { Fix } from "./types";

const POINT_INTERVAL_S = 5;
const POINT_SPACING_M = 10;
const STATIONARY_SPEED_MS = 1.5;
const MIN_STATIONARY_RADIUS_M = 30;
const STATIONARY_RADIUS_PER_ACCURACY = 4;
/** Two consecutive reported speeds at or above this show movement. A low one shows nothing: it can be stuck at 0. */
const MOVING_REPORTED_SPEED_MS = 2.5;
/** The held point counts as this many samples (one minute), so that the centre does not follow a creeping bike. */
const HELD_POINT_WEIGHT = 12;

export const pointSamplerSchema = z.object({
  /** The first stored point at the current position. Repeats never replace it. */
  heldPoint: fixSchema,
  /** The mean position during the stop. It is closer to the bike than `heldPoint`, which has one fix's error. */
  center: z.object({ lat: z.number(), lon: z.number() }),
  repeatCount: z.int(),
  lastPointT: z.number(),
  hasReportedMovement: z.boolean(),
  isStationary: z.boolean(),
});

export type PointSampler = z.infer<typeof pointSamplerSchema>;

export function createPointSampler(heldPoint: Fix): PointSampler {
  return {
    heldPoint,
    center: { lat: heldPoint.lat, lon: heldPoint.lon },
    repeatCount: 0,
    lastPointT: heldPoint.t,
    hasReportedMovement: reportsMovement(heldPoint),
    isStationary: false,
  };
}

function reportsMovement(fix: Fix): boolean {
  return fix.speedMs !== null && fix.speedMs >= MOVING_REPORTED_SPEED_MS;
}

function isStationaryFix({ heldPoint, center, hasReportedMovement }: PointSampler, fix: Fix): boolean {
  if (hasReportedMovement && reportsMovement(fix)) return false;
  const radiusM = Math.max(MIN_STATIONARY_RADIUS_M, STATIONARY_RADIUS_PER_ACCURACY * fix.accuracyM);
  const speedMs = computeDistanceM(heldPoint, fix) / computeElapsedS(heldPoint, fix);
  return speedMs < STATIONARY_SPEED_MS && computeDistanceM(center, fix) < radiusM;
}

/** Selects a point every 5 s or 10 m. While the bike is stationary, the 5 s point repeats the held position. */
export function samplePoint(sampler: PointSampler, fix: Fix): { sampler: PointSampler; point: Fix | null } {
  const { heldPoint, center, repeatCount } = sampler;
  const isStationary = isStationaryFix(sampler, fix);
  const isIntervalOver = fix.t - sampler.lastPointT >= POINT_INTERVAL_S * 1000;
  const observedSampler = { ...sampler, hasReportedMovement: reportsMovement(fix), isStationary };

  if (isStationary && isIntervalOver) {
    return {
      point: { ...fix, lat: heldPoint.lat, lon: heldPoint.lon, altM: heldPoint.altM },
      sampler: {
        ...observedSampler,
        center: interpolatePosition(center, fix, 1 / (HELD_POINT_WEIGHT + repeatCount + 1)),
        repeatCount: repeatCount + 1,
        lastPointT: fix.t,
      },
    };
  }
  if (!isStationary && (isIntervalOver || computeDistanceM(heldPoint, fix) >= POINT_SPACING_M)) {
    return { point: fix, sampler: createPointSampler(fix) };
  }
  return { point: null, sampler: observedSampler };
}
