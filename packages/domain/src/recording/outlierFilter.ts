import { z } from "zod";

import { computeElapsedS, computeStepSpeedMs, fixSchema, isOutlierStep, MAX_SPEED_MS } from "./fixValidation";
import type { Fix } from "./types";

/** A receiver's first fixes can be far off while they report a good accuracy. */
const WARM_UP_FIX_COUNT = 10;
const MAX_RESTART_COUNT = 2;
/** After a longer time an outlier is accepted. Otherwise one rejection could cause the next, without end. */
const MAX_REJECTION_TIME_S = 1.5;

export const outlierFilterSchema = z.object({
  /** The last accepted fix. The last stored point is no substitute: it can be minutes old. */
  acceptedFix: fixSchema,
  /** The speed of the step that ended at `acceptedFix`. */
  stepSpeedMs: z.number(),
  /** The last fix, if it was rejected. */
  rejectedFix: fixSchema.nullable(),
  acceptedCount: z.int(),
  restartCount: z.int(),
});

export type OutlierFilter = z.infer<typeof outlierFilterSchema>;

/** "restart" means that the segment so far is wrong, and begins again at `firstFix` followed by the tested fix. */
type OutlierVerdict =
  { action: "accept" | "reject"; filter: OutlierFilter } | { action: "restart"; filter: OutlierFilter; firstFix: Fix };

export function createOutlierFilter(firstFix: Fix): OutlierFilter {
  return { acceptedFix: firstFix, stepSpeedMs: 0, rejectedFix: null, acceptedCount: 1, restartCount: 0 };
}

export function classifyFix(filter: OutlierFilter, fix: Fix): OutlierVerdict {
  const { acceptedFix, rejectedFix, acceptedCount, restartCount } = filter;
  const stepSpeedMs = computeStepSpeedMs(acceptedFix, fix);
  const speedFromRejectedMs = rejectedFix ? computeStepSpeedMs(rejectedFix, fix) : Infinity;
  const confirmsRejectedFix = speedFromRejectedMs <= MAX_SPEED_MS;
  const observedSpeedMs = Math.max(filter.stepSpeedMs, confirmsRejectedFix ? speedFromRejectedMs : 0);
  const isJump = stepSpeedMs > MAX_SPEED_MS;
  const isOutlier = isJump || isOutlierStep(acceptedFix, fix, observedSpeedMs);
  const canRestart = acceptedCount < WARM_UP_FIX_COUNT && restartCount < MAX_RESTART_COUNT;

  // One outlier can be the wrong fix itself. Two that agree with each other show that the earlier fixes were wrong.
  if (isOutlier && canRestart && rejectedFix && confirmsRejectedFix) {
    const restartedFilter = {
      ...createOutlierFilter(fix),
      stepSpeedMs: speedFromRejectedMs,
      restartCount: restartCount + 1,
    };
    return { action: "restart", filter: restartedFilter, firstFix: rejectedFix };
  }
  if (isJump || (isOutlier && (canRestart || computeElapsedS(acceptedFix, fix) <= MAX_REJECTION_TIME_S))) {
    return { action: "reject", filter: { ...filter, rejectedFix: fix } };
  }
  return {
    action: "accept",
    filter: { acceptedFix: fix, stepSpeedMs, rejectedFix: null, acceptedCount: acceptedCount + 1, restartCount },
  };
}
