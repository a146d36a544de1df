import type { Schemas } from "../../../api/schemas";
import type { RiderLog } from "../../../repositories/events/checkpointLogRepository";

export type LogEntry = RiderLog & {
  /** "CP2 · Ridge Run". */
  title: string;
  /** The points in the published results, or null if the log did not score in them. */
  scoredPoints: number | null;
};

type LogSources = {
  logs: readonly RiderLog[];
  tracks: readonly Schemas["TrackSummary"][];
  downloadedTracks: readonly Schemas["TrackDownload"][];
  scoredCheckpoints: readonly Schemas["ScoredCheckpoint"][];
};

/** Lists the rider's logs, oldest first. Every scored checkpoint has an entry, so the points add up to the result. */
export function buildLogEntries({ logs, tracks, downloadedTracks, scoredCheckpoints }: LogSources): LogEntry[] {
  const titlesByCheckpointId = new Map<string, string>();
  for (const { id, checkpoints } of downloadedTracks) {
    const trackName = tracks.find((track) => track.id === id)?.name ?? "Removed track";
    for (const checkpoint of checkpoints) titlesByCheckpointId.set(checkpoint.id, `${checkpoint.code} · ${trackName}`);
  }

  const entriesByCheckpointId = new Map<string, LogEntry>();
  for (const log of logs) {
    const title = log.code
      ? `${log.code} · ${log.trackName}`
      : (titlesByCheckpointId.get(log.checkpointId) ?? "Checkpoint");
    entriesByCheckpointId.set(log.checkpointId, { ...log, title, scoredPoints: null });
  }
  for (const { checkpointId, code, trackName, points, loggedAt, isManual } of scoredCheckpoints) {
    const scoredLog: RiderLog = {
      checkpointId,
      loggedAt,
      isManual,
      review: "accepted",
      reason: null,
      syncState: "synced",
    };
    const log = entriesByCheckpointId.get(checkpointId) ?? scoredLog;
    entriesByCheckpointId.set(checkpointId, { ...log, title: `${code} · ${trackName}`, scoredPoints: points });
  }
  return [...entriesByCheckpointId.values()].sort((first, second) => first.loggedAt - second.loggedAt);
}
