import { MINUTE_MS } from "@gravelnote/domain/durations";
import type { Fix } from "@gravelnote/domain/recording";

import type { Services } from "../services";

const STORAGE_KEY = "fix-clock-offset-ms";
/** A smaller difference between a live fix's time and the clock is delivery latency. */
const TOLERANCE_MS = 5_000;
const MAX_JITTER_MS = 1_000;
/** Longer than MAX_JITTER_MS, so that neither a cached fix nor a burst of delayed fixes passes as a steady offset. */
const MEASUREMENT_DURATION_MS = 3_000;
/** Few batches are delayed for longer, so a larger offset can be told from a delay. */
const MAX_USUAL_DELAY_MS = 2 * MINUTE_MS;

export type FixTimeAligner = ReturnType<typeof createFixTimeAligner>;

/**
 * Moves fix times onto the phone's clock. Android can date a fix by the satellites, so on a phone whose clock is wrong
 * every fix would seem to predate Start, or to be too old for a checkpoint.
 */
export function createFixTimeAligner({ clock, secureStorage }: Pick<Services, "clock" | "secureStorage">) {
  let offsetMs = 0;
  let measurement: { offsetMs: number; firstFixTime: number } | null = null;

  // The location task can start with no UI, and a batch's delay looks like a clock that is ahead.
  const offsetLoading = secureStorage.getItem(STORAGE_KEY).then(
    (text) => {
      offsetMs = Number(text ?? 0);
    },
    (error) => console.warn(`Reading ${STORAGE_KEY} failed`, error),
  );

  function storeOffset(measuredMs: number): void {
    offsetMs = measuredMs;
    secureStorage
      .setItem(STORAGE_KEY, String(offsetMs))
      .catch((error) => console.warn(`Writing ${STORAGE_KEY} failed`, error));
  }

  function measureOffset(fixTime: number): void {
    const differenceMs = clock.now() - fixTime;
    if (!measurement || Math.abs(differenceMs - measurement.offsetMs) > MAX_JITTER_MS) {
      measurement = { offsetMs: differenceMs, firstFixTime: fixTime };
    }
    const isSteady = fixTime - measurement.firstFixTime >= MEASUREMENT_DURATION_MS;
    if (!isSteady || Math.abs(differenceMs - offsetMs) <= TOLERANCE_MS) return;
    storeOffset(Math.abs(differenceMs) <= TOLERANCE_MS ? 0 : differenceMs);
  }

  function isInFuture(t: number): boolean {
    return t > clock.now() + TOLERANCE_MS;
  }

  /** True for a fix from Wi-Fi, and for any fix once the clock has been corrected. */
  function isDatedByClock(fixTime: number): boolean {
    return offsetMs < -MAX_USUAL_DELAY_MS ? !isInFuture(fixTime) : isInFuture(fixTime + offsetMs);
  }

  function alignFix<AnyFix extends Fix>(fix: AnyFix): AnyFix {
    return isDatedByClock(fix.t) ? fix : { ...fix, t: fix.t + offsetMs };
  }

  /** Corrects an offset that `fixes` contradict. No live fix arrives while the screen is locked. */
  function reviseOffset(fixes: readonly Fix[]): void {
    // The clock has been corrected. A small offset would move only a batch's older fixes, past its newer ones.
    const isSlightlyAhead = offsetMs > 0 && offsetMs <= MAX_USUAL_DELAY_MS;
    if (isSlightlyAhead && fixes.some(({ t }) => isDatedByClock(t))) storeOffset(0);

    // The clock is behind. A batch stored in the future would follow the batches that are aligned later.
    const lastFix = fixes.at(-1);
    if (lastFix && fixes.every((fix) => isInFuture(alignFix(fix).t))) storeOffset(clock.now() - lastFix.t);
  }

  return {
    alignLiveFix<AnyFix extends Fix>(fix: AnyFix): AnyFix {
      measureOffset(fix.t);
      return alignFix(fix);
    },

    /** `fixes` are in time order. */
    async alignBatch(fixes: readonly Fix[]): Promise<Fix[]> {
      await offsetLoading;
      reviseOffset(fixes);
      return fixes.map(alignFix);
    },
  };
}
