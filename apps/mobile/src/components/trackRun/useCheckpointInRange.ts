import { findCheckpointInRange } from "@gravelnote/domain/checkpoints";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";

import { useServices } from "../../contexts/ServicesContext";
import type { RunTally } from "../../recording/runTally";
import type { RunCheckpoint } from "../../recording/trackRunRepository";
import type { NavigatorStore } from "../navigator/navigatorStore";

/** Returns the nearest checkpoint in range, preferring an unlogged one, and announces that with a haptic. */
export function useCheckpointInRange(
  store: NavigatorStore,
  checkpoints: readonly RunCheckpoint[],
  tally: RunTally | null,
): RunCheckpoint | null {
  const { haptics } = useServices();
  const announcedId = useRef<string | null>(null);
  const checkpoint = useStore(store, ({ latestFix, signalStatus }) => {
    if (!tally || !latestFix || signalStatus === "lost") return null;
    return findCheckpointInRange(tally.unloggedCheckpoints, latestFix) ?? findCheckpointInRange(checkpoints, latestFix);
  });
  const unloggedId = checkpoint && !tally?.logsByCheckpointId.has(checkpoint.id) ? checkpoint.id : null;

  useEffect(() => {
    // GPS noise at the edge of the range must not repeat the haptic.
    if (unloggedId === null || unloggedId === announcedId.current) return;
    announcedId.current = unloggedId;
    haptics.playFeedback("success");
  }, [unloggedId, haptics]);

  return checkpoint;
}
