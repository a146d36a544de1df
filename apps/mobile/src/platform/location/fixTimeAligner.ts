import type { Fix } from "@gravelnote/domain/recording";

import type { Services } from "../services";

const STORAGE_KEY = "fix-clock-offset-ms";
/** A smaller difference between a live fix's time and the clock is delivery latency. */
const TOLERANCE_MS = 5_000;
const MAX_JITTER_MS = 1_000;
/** Longer than MAX_JITTER_MS, so that neither a cached fix nor a burst of delayed fixes passes as a steady offset. */
const MEASUREMENT_DURATION_MS = 3_000;

export type FixTimeAligner = ReturnType<typeof createFixTimeAligner>;

/**
 * Moves fix times onto the phone's clock. Android can date a fix by the satellites, so on a phone whose clock is wrong
 * every fix would seem to predate Start, or to be too old for a checkpoint.
 */
export function createFixTimeAligner({ clock, secureStorage }: Pick<Services, "clock" | "secureStorage">) {
  let offsetMs = 0;
  let measurement: { offsetMs: number; firstFixTime: number } | null = null;

  // The location task can start with no UI, and its batches are too delayed to measure the offset from.
  const offsetLoading = secureStorage.getItem(STORAGE_KEY).then(
    (text) => {
      offsetMs = Number(text ?? 0);
    },
    (error) => console.warn(`Reading ${STORAGE_KEY} failed`, error),
  );

  function measureOffset(fixTime: number): void {
    const differenceMs = clock.now() - fixTime;
    if (!measurement || Math.abs(differenceMs - measurement.offsetMs) > MAX_JITTER_MS) {
      measurement = { offsetMs: differenceMs, firstFixTime: fixTime };
    }
    const isSteady = fixTime - measurement.firstFixTime >= MEASUREMENT_DURATION_MS;
    if (!isSteady || Math.abs(differenceMs - offsetMs) <= TOLERANCE_MS) return;

    offsetMs = Math.abs(differenceMs) <= TOLERANCE_MS ? 0 : differenceMs;
    secureStorage
      .setItem(STORAGE_KEY, String(offsetMs))
      .catch((error) => console.warn(`Writing ${STORAGE_KEY} failed`, error));
  }

  function alignFix<AnyFix extends Fix>(fix: AnyFix): AnyFix {
    const t = fix.t + offsetMs;
    // A fix that the offset would move into the future came from Wi-Fi, and is already dated by the phone.
    return t > clock.now() + TOLERANCE_MS ? fix : { ...fix, t };
  }

  return {
    alignLiveFix<AnyFix extends Fix>(fix: AnyFix): AnyFix {
      measureOffset(fix.t);
      return alignFix(fix);
    },

    async alignBatch(fixes: readonly Fix[]): Promise<Fix[]> {
      await offsetLoading;
      return fixes.map(alignFix);
    },
  };
}
