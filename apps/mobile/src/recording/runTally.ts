import type { RiderLog } from "../repositories/events/checkpointLogRepository";
import type { RunCheckpoint } from "./trackRunRepository";

export type RunTally = ReturnType<typeof computeRunTally>;

/** Matches the rider's `logs` in an event to the `checkpoints` of one of its tracks. */
export function computeRunTally(checkpoints: readonly RunCheckpoint[], logs: readonly RiderLog[]) {
  const logsByCheckpointId = new Map(logs.map((log) => [log.checkpointId, log]));
  const loggedCheckpoints = checkpoints.filter(({ id }) => logsByCheckpointId.has(id));
  return {
    logsByCheckpointId,
    loggedCount: loggedCheckpoints.length,
    unloggedCheckpoints: checkpoints.filter(({ id }) => !logsByCheckpointId.has(id)),
    /** What the rider scores if the organiser accepts every pending log. */
    points: loggedCheckpoints
      .filter(({ id }) => logsByCheckpointId.get(id)?.review !== "rejected")
      .reduce((sum, { points }) => sum + points, 0),
  };
}
