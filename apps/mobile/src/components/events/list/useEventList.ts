import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import { type DownloadSummary, summarizeDownload } from "../../../downloads/downloadSummary";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { COMPLETION_TABLES } from "../../../repositories/events/completionRepository";
import { DOWNLOAD_TABLES } from "../../../repositories/events/downloadRepository";
import { EVENT_TABLES } from "../../../repositories/events/eventRepository";
import type { RiderEvent } from "../../../repositories/events/riderEvent";

export type ListedEvent = RiderEvent & { downloadState: DownloadSummary["state"]; completedTrackCount: number };

export function useEventList() {
  const { events, downloads, completions } = useAccount();
  const isMapAvailable = useServices().offlineMaps.isAvailable;

  async function listEvents(): Promise<ListedEvent[]> {
    const downloadsByEventId = new Map((await downloads.listDownloads()).map((stored) => [stored.eventId, stored]));
    const completedTrackIds = new Set((await completions.listCompletions()).map(({ trackId }) => trackId));
    return (await events.listEvents()).map((event) => {
      const context = { downloadVersion: event.downloadVersion, isMapAvailable };
      return {
        ...event,
        downloadState: summarizeDownload(downloadsByEventId.get(event.id) ?? null, context).state,
        completedTrackCount: event.tracks.filter(({ id }) => completedTrackIds.has(id)).length,
      };
    });
  }

  return useDatabaseQuery({
    queryKey: ["eventList"],
    tables: [...EVENT_TABLES, ...DOWNLOAD_TABLES, ...COMPLETION_TABLES],
    queryFn: async () => ({ events: await listEvents(), hasFetched: await events.hasFetchedEvents() }),
  });
}
