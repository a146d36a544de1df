import { useState } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { useServices } from "../../contexts/ServicesContext";
import { formatCount } from "../../formatting/quantities";
import type { RunCheckpoint } from "../../recording/trackRunRepository";
import type { LogAttemptResult } from "../../repositories/events/checkpointLogRepository";
import { useShowToast } from "../common/ToastProvider";
import { useAsyncAction } from "../common/useAsyncAction";
import type { NavigatorStore } from "../navigator/navigatorStore";

export type LogAttempt = { checkpoint: RunCheckpoint; result: LogAttemptResult };

/** A new log is confirmed without interrupting the rider. A refusal or an existing log becomes `shownAttempt`. */
export function useCheckpointLogging(eventId: string, store: NavigatorStore) {
  const { checkpointLogs } = useAccount();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const [shownAttempt, setShownAttempt] = useState<LogAttempt | null>(null);

  const logging = useAsyncAction(async (checkpoint: RunCheckpoint) => {
    const result = await checkpointLogs.logCheckpoint({ eventId, checkpoint, fix: store.getState().latestFix });
    if (result.outcome === "logged") {
      haptics.playFeedback("success");
      showToast({ message: `${checkpoint.code} logged · ${formatCount(checkpoint.points, "point")}` });
      return;
    }
    if (result.outcome !== "alreadyLogged") haptics.playFeedback("warning");
    setShownAttempt({ checkpoint, result });
  }, "Couldn't log the checkpoint. Free up space on your phone and try again before you ride on.");

  return { logCheckpoint: logging.run, shownAttempt, dismissAttempt: () => setShownAttempt(null) };
}
