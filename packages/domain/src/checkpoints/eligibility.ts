import { computeDistanceM, type LatLon } from "../geometry";
import type { Fix } from "../recording";

const MAX_ACCURACY_ALLOWANCE_M = 50;
const MAX_FIX_AGE_MS = 15_000;

export type CheckpointArea = LatLon & { radiusM: number };

export type CheckpointFix = Pick<Fix, "lat" | "lon" | "accuracyM" | "t">;

/** Both instants are epoch milliseconds, so no time zone takes part in a comparison. */
export type EventHours = { startsAt: number; endsAt: number };

export type CheckpointAttempt = {
  isJoined: boolean;
  hours: EventHours;
  checkpoint: CheckpointArea;
  /** The most recent fix, or null before the first. */
  fix: CheckpointFix | null;
  /** The device clock. */
  now: number;
};

export type CheckpointEligibility =
  | { outcome: "eligible"; distanceM: number }
  | { outcome: "notJoined" }
  | { outcome: "outsideHours" }
  | { outcome: "noRecentFix" }
  | { outcome: "outOfRange"; distanceM: number };

export const CHECKPOINT_REFUSAL_MESSAGES = {
  notJoined: "Join this event first",
  outsideHours: "Outside event hours",
  noRecentFix: "Waiting for a GPS position",
  outOfRange: "Not within checkpoint range",
} satisfies Record<Exclude<CheckpointEligibility["outcome"], "eligible">, string>;

/** Decides whether a rider can log a checkpoint. Refusals are tested in the order join, hours, range. */
export function evaluateCheckpointAttempt(attempt: CheckpointAttempt): CheckpointEligibility {
  const { isJoined, hours, checkpoint, fix, now } = attempt;
  if (!isJoined) return { outcome: "notJoined" };
  if (now < hours.startsAt || now > hours.endsAt) return { outcome: "outsideHours" };
  if (fix === null || now - fix.t >= MAX_FIX_AGE_MS) return { outcome: "noRecentFix" };

  const distanceM = computeDistanceM(fix, checkpoint);
  return { outcome: distanceM <= computeRangeM(checkpoint, fix) ? "eligible" : "outOfRange", distanceM };
}

/** Returns the nearest of the checkpoints whose range contains the fix, or null if none does. */
export function findCheckpointInRange<Checkpoint extends CheckpointArea>(
  checkpoints: readonly Checkpoint[],
  fix: CheckpointFix,
): Checkpoint | null {
  let nearest: Checkpoint | null = null;
  let nearestDistanceM = Number.POSITIVE_INFINITY;
  for (const checkpoint of checkpoints) {
    const distanceM = computeDistanceM(fix, checkpoint);
    if (distanceM <= computeRangeM(checkpoint, fix) && distanceM < nearestDistanceM) {
      nearest = checkpoint;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}

function computeRangeM(checkpoint: CheckpointArea, fix: CheckpointFix): number {
  return checkpoint.radiusM + Math.min(fix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
}
