import { computeDistanceM } from "../geometry";
import { computeElapsedS, isValidFix, MAX_SPEED_MS, normalizeFix } from "./fixValidation";
import type { Fix } from "./types";

const SIGNAL_TIMEOUT_MS = 10_000;
/** The longest step between two fixes from which a speed is derived. */
const MAX_SPEED_INTERVAL_S = 5;
/** A derived speed below this is indistinguishable from position noise. */
const MIN_DERIVED_SPEED_MS = 2.5;

/** "weak" means that fixes arrive, but the recorder rejects them. */
export type SignalStatus = "searching" | "good" | "weak" | "lost";

export function getSignalStatus(latestFix: Fix | null, now: number): SignalStatus {
  if (!latestFix) return "searching";
  if (now - latestFix.t > SIGNAL_TIMEOUT_MS) return "lost";
  return isValidFix(latestFix) ? "good" : "weak";
}

/** Returns the reported speed, or, where that is null or 0, the speed since the previous raw fix. */
export function estimateSpeedMs(previousFix: Fix | null, fix: Fix): number {
  const reportedSpeedMs = normalizeFix(fix).speedMs;
  if (reportedSpeedMs) return reportedSpeedMs;
  if (!previousFix || !isValidFix(previousFix) || !isValidFix(fix)) return 0;
  const elapsedS = computeElapsedS(previousFix, fix);
  if (elapsedS <= 0 || elapsedS > MAX_SPEED_INTERVAL_S) return 0;
  const speedMs = computeDistanceM(previousFix, fix) / elapsedS;
  return speedMs >= MIN_DERIVED_SPEED_MS && speedMs <= MAX_SPEED_MS ? speedMs : 0;
}
