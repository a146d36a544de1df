export type FinishOutcome = "completed" | "alreadyCompleted" | "noCheckpointLogged";

/** Decides what Finish does. The ride is saved in every case; only `completed` creates a completion. */
export function getFinishOutcome(track: { loggedCheckpointCount: number; hasCompletion: boolean }): FinishOutcome {
  if (track.hasCompletion) return "alreadyCompleted";
  return track.loggedCheckpointCount > 0 ? "completed" : "noCheckpointLogged";
}
