import type { FinishOutcome } from "@gravelnote/domain/events";

import type { RunCheckpoint } from "../../recording/trackRunRepository";

const MAX_NAMED_CHECKPOINT_COUNT = 30;

export const FINISH_OUTCOME_TITLES: Record<FinishOutcome, string> = {
  completed: "Track completed",
  alreadyCompleted: "Track ridden again",
  noCheckpointLogged: "Track not completed",
};

const FINISH_FORECASTS: Record<FinishOutcome, string> = {
  completed: "The track will count as completed.",
  alreadyCompleted: "You've already completed this track, and it counts once. New checkpoints still score.",
  noCheckpointLogged: "With no checkpoint logged, the track won't count as completed.",
};

/** Says what Finish is about to do. */
export function describeFinish(outcome: FinishOutcome, canSaveRide: boolean): string {
  const rideText = canSaveRide ? "Your ride will be saved." : "Your ride is too short to save, and will be discarded.";
  return `${FINISH_FORECASTS[outcome]} ${rideText}`;
}

/** "CP2, CP5", or the first codes followed by "and 12 more". */
export function formatCheckpointCodes(checkpoints: readonly RunCheckpoint[]): string {
  const codes = checkpoints.slice(0, MAX_NAMED_CHECKPOINT_COUNT).map(({ code }) => code);
  const omittedCount = checkpoints.length - codes.length;
  return omittedCount > 0 ? `${codes.join(", ")} and ${omittedCount} more` : codes.join(", ");
}
