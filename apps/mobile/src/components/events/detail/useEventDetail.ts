import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import { summarizeDownload } from "../../../downloads/downloadSummary";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import type { Account } from "../../../openAccount";
import { CHECKPOINT_LOG_TABLES } from "../../../repositories/events/checkpointLogRepository";
import { COMPLETION_TABLES } from "../../../repositories/events/completionRepository";
import { DOWNLOAD_TABLES } from "../../../repositories/events/downloadRepository";
import { EVENT_TABLES } from "../../../repositories/events/eventRepository";
import { EVENT_UPDATE_TABLES } from "../../../repositories/organiser/updateRepository";
import { buildLogEntries } from "./logEntries";

export type EventDetails = NonNullable<Awaited<ReturnType<typeof loadEventDetails>>>;

async function loadEventDetails(account: Account, eventId: string, isMapAvailable: boolean) {
  const { events, downloads, checkpointLogs, completions, profile, organiser } = account;
  const event = await events.getEvent(eventId);
  if (!event) return null;
  const stored = await downloads.getDownload(eventId);
  const riderResult = await events.getRiderResult(eventId);
  return {
    event,
    download: summarizeDownload(stored, { downloadVersion: event.downloadVersion, isMapAvailable }),
    displayName: await profile.getDisplayName(),
    completedTrackIds: (await completions.listCompletions()).map(({ trackId }) => trackId),
    logEntries: buildLogEntries({
      logs: await checkpointLogs.listLogs(eventId),
      tracks: event.tracks,
      downloadedTracks: stored?.manifest?.tracks ?? [],
      scoredCheckpoints: riderResult?.checkpoints ?? [],
    }),
    updates: await (event.isOrganiser ? organiser.updates : events).listUpdates(eventId),
    results: await events.listResults(eventId),
    ownResult: riderResult?.result ?? null,
  };
}

/** All that this phone has stored about an event. `data` is null if the event is unknown. */
export function useEventDetail(eventId: string) {
  const account = useAccount();
  const { offlineMaps } = useServices();
  return useDatabaseQuery({
    queryKey: ["eventDetail", eventId],
    tables: [
      ...EVENT_TABLES,
      ...DOWNLOAD_TABLES,
      ...CHECKPOINT_LOG_TABLES,
      ...COMPLETION_TABLES,
      ...EVENT_UPDATE_TABLES,
      "profiles",
    ],
    queryFn: () => loadEventDetails(account, eventId, offlineMaps.isAvailable),
  });
}
