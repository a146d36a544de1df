import type { ApiClient } from "../api/apiClient";
import type { Schemas } from "../api/schemas";
import type { UnsentChange } from "../repositories/organiser/rejectionRepository";

/** The record types from which the server computes results. */
const SCORING_TYPES = ["event", "category", "eventTrack", "checkpoint", "logReview", "manualLog", "prize"];

export type ResultsPreview = Omit<Schemas["ResultPreviewPage"], "nextCursor">;

type Dependencies = {
  api: ApiClient;
  sync: { flushOutbox(types: readonly string[]): Promise<void> };
  listUnsentChanges(eventId: string): Promise<UnsentChange[]>;
};

/** Both operations need a connection, and first push the organiser's unsent changes. */
export function createResultsPublisher({ api, sync, listUnsentChanges }: Dependencies) {
  /** A flush can wait for a running cycle to fetch every page of logs, so it runs only when needed. */
  async function pushPendingChanges(eventId: string): Promise<void> {
    const changes = await listUnsentChanges(eventId);
    if (changes.some(({ errorCode }) => errorCode === null)) await sync.flushOutbox(SCORING_TYPES);
  }

  function fetchPreviewPage(eventId: string, cursor: string | null) {
    const url = `/events/${eventId}/results/preview`;
    return api.requestJson<Schemas["ResultPreviewPage"]>({ method: "GET", url, params: { cursor } }, "items");
  }

  return {
    async previewResults(eventId: string): Promise<ResultsPreview> {
      await pushPendingChanges(eventId);
      let page = await fetchPreviewPage(eventId, null);
      const pages = [page];
      while (page.nextCursor !== null) {
        page = await fetchPreviewPage(eventId, page.nextCursor);
        pages.push(page);
      }
      return { pendingLogCount: page.pendingLogCount, items: pages.flatMap(({ items }) => items) };
    },

    async publishResults(eventId: string): Promise<Schemas["ResultPublication"]> {
      await pushPendingChanges(eventId);
      const url = `/events/${eventId}/results/publish`;
      return api.requestJson<Schemas["ResultPublication"]>({ method: "POST", url }, "publishedAt");
    },
  };
}
