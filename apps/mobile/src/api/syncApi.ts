import type { SyncRecord } from "@gravelnote/sync";

import type { ApiClient } from "./apiClient";
import type { Schemas } from "./schemas";

export type SyncApi = ReturnType<typeof createSyncApi>;

export function createSyncApi(api: ApiClient) {
  return {
    pushRecords: (records: SyncRecord[], signal: AbortSignal) =>
      api.requestJson<Schemas["PushResponse"]>(
        { method: "POST", url: "/sync/push", body: { records }, signal },
        "results",
      ),
    pullRecords: (since: string | null, signal: AbortSignal) =>
      api.requestJson<Schemas["PullResponse"]>(
        { method: "GET", url: "/sync/pull", params: { since }, signal },
        "cursor",
      ),
    getTrackPage: (rideId: string, fromChunkIndex: number, signal: AbortSignal) =>
      api.requestJson<Schemas["TrackPage"]>(
        { method: "GET", url: `/rides/${rideId}/track`, params: { fromChunkIndex }, signal },
        "chunks",
      ),
    uploadPhoto: (mediaId: string, path: string, signal: AbortSignal) =>
      api.uploadPhoto({ url: `/media?id=${mediaId}`, path, signal }),
    downloadPhoto: (mediaId: string, path: string, signal: AbortSignal) =>
      api.downloadPhoto({ url: `/media/${mediaId}`, path, signal }),
  };
}
