import type { Review, ReviewDecision } from "@gravelnote/domain/events";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import { formatCount } from "../../../formatting/quantities";
import type { EventLog } from "../../../repositories/organiser/entryRepository";
import { useSaveAction } from "../../common/useSaveAction";

const OUTCOMES: Record<Review, string> = {
  accepted: "accepted",
  rejected: "rejected",
  pending: "moved back to review",
};

type SavedDecision = { description: string; previousLogs: readonly EventLog[]; decidedAt: number };

export type LogDecisions = ReturnType<typeof useLogDecisions>;

/** Saves a decision on any number of logs, and can undo the last one. A rejection first asks for its reason. */
export function useLogDecisions(eventId: string) {
  const { haptics } = useServices();
  const { entries } = useAccount().organiser;
  const { runSave } = useSaveAction();
  const [logsToReject, setLogsToReject] = useState<readonly EventLog[] | null>(null);
  const [lastDecision, setLastDecision] = useState<SavedDecision | null>(null);

  async function saveDecision(logs: readonly EventLog[], decision: ReviewDecision): Promise<void> {
    const decidedAt = await entries.reviewLogs(eventId, logs, decision);
    const description = `${formatCount(logs.length, "log")} ${OUTCOMES[decision.review]}`;
    setLastDecision({ description, previousLogs: logs, decidedAt });
    haptics.playFeedback("impact");
    AccessibilityInfo.announceForAccessibility(description);
  }

  async function undoDecision({ previousLogs, decidedAt }: SavedDecision): Promise<void> {
    await entries.undoReview(eventId, previousLogs, decidedAt);
    setLastDecision(null);
  }

  return {
    logsToReject,
    lastDecision,
    saveDecision,
    undoLastDecision: () => lastDecision && runSave(() => undoDecision(lastDecision)),
    cancelRejection: () => setLogsToReject(null),
    decideLogs(logs: readonly EventLog[], review: Review): void {
      if (review === "rejected") setLogsToReject(logs);
      else runSave(() => saveDecision(logs, { review, reason: null }));
    },
  };
}
