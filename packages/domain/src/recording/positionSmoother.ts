import { z } from "zod";

import { clampNumber, computeDistanceM, createLocalProjection, interpolatePosition } from "../geometry";
import { computeElapsedS, fixSchema } from "./fixValidation";
import type { Fix } from "./types";

// Jitter makes a slow track zigzag, which adds distance; smoothing removes it but cuts corners. So the smoothing is
// proportional to the jitter that the fixes show, and a receiver that already filters its output is left alone.

/** Fixes further apart than this cannot tell jitter from manoeuvres. */
const MAX_JITTER_INTERVAL_S = 2.5;
const JITTER_WINDOW_FIX_COUNT = 60;
/** Bounds the influence of one spike on the estimate. */
const MAX_JITTER_SAMPLE = 50;
const SMOOTHING_M_PER_JITTER = 3;
const MAX_SMOOTHING_PER_ACCURACY = 1.5;

const vectorSchema = z.object({ x: z.number(), y: z.number() });

export const positionSmootherSchema = z.object({
  rawFix: fixSchema,
  smoothedFix: fixSchema,
  velocity: vectorSchema.nullable(),
  velocityChange: vectorSchema.nullable(),
  /** The variance that noise adds to each axis of the velocity, in m²/s². */
  jitter: z.number(),
  jitterSampleCount: z.int(),
});

export type PositionSmoother = z.infer<typeof positionSmootherSchema>;

export function createPositionSmoother(firstFix: Fix): PositionSmoother {
  return {
    rawFix: firstFix,
    smoothedFix: firstFix,
    velocity: null,
    velocityChange: null,
    jitter: 0,
    jitterSampleCount: 0,
  };
}

/** Noise reverses the velocity change from one fix to the next; braking and steering sustain it. */
function estimateJitter(smoother: PositionSmoother, fix: Fix): Omit<PositionSmoother, "rawFix" | "smoothedFix"> {
  const { jitter, jitterSampleCount, velocityChange: previousChange } = smoother;
  const elapsedS = computeElapsedS(smoother.rawFix, fix);
  if (elapsedS > MAX_JITTER_INTERVAL_S) return { velocity: null, velocityChange: null, jitter, jitterSampleCount };

  const step = createLocalProjection(smoother.rawFix).project(fix);
  const velocity = { x: step.x / elapsedS, y: step.y / elapsedS };
  const change = smoother.velocity && { x: velocity.x - smoother.velocity.x, y: velocity.y - smoother.velocity.y };
  if (!change || !previousChange) return { velocity, velocityChange: change, jitter, jitterSampleCount };

  const reversal = -(change.x * previousChange.x + change.y * previousChange.y) / 2;
  const sample = clampNumber(reversal, -MAX_JITTER_SAMPLE, MAX_JITTER_SAMPLE);
  const sampleCount = Math.min(jitterSampleCount + 1, JITTER_WINDOW_FIX_COUNT);
  return {
    velocity,
    velocityChange: change,
    jitter: jitter + (sample - jitter) / sampleCount,
    jitterSampleCount: sampleCount,
  };
}

/** Moves the smoothed position towards `fix`: almost all the way for a long step, and little for a step within the jitter. */
export function smoothPosition(smoother: PositionSmoother, fix: Fix): PositionSmoother {
  const estimate = estimateJitter(smoother, fix);
  const smoothingM = Math.min(SMOOTHING_M_PER_JITTER * estimate.jitter, MAX_SMOOTHING_PER_ACCURACY * fix.accuracyM);
  const stepM = computeDistanceM(smoother.smoothedFix, fix);
  const gain = smoothingM > 0 ? stepM ** 2 / (stepM ** 2 + smoothingM ** 2) : 1;
  return { ...estimate, rawFix: fix, smoothedFix: { ...fix, ...interpolatePosition(smoother.smoothedFix, fix, gain) } };
}
