import type { PushRoute, SyncRecord } from "@gravelnote/sync";

import type { ApiClient } from "../api/apiClient";
import type { Schemas } from "../api/schemas";
import { checkpointLogDescriptor } from "./descriptors/checkpointLog";
import { participationDescriptor } from "./descriptors/participation";

/** Joins, then checkpoint logs. They precede rides, so a short spell of coverage delivers what scores. */
export function createEventPushRoutes(api: ApiClient): PushRoute[] {
  function postRecords(url: string, records: SyncRecord[], signal: AbortSignal) {
    return api.requestJson<Schemas["PushResponse"]>({ method: "POST", url, body: { records }, signal }, "results");
  }

  return [
    {
      types: [participationDescriptor.type],
      // The URL names one event.
      maxRecordCount: 1,
      sendRecords(records, signal) {
        const { eventId } = participationDescriptor.schema.parse(records[0]?.data);
        return postRecords(`/events/${eventId}/join`, records, signal);
      },
    },
    {
      types: [checkpointLogDescriptor.type],
      sendRecords: (records, signal) => postRecords("/checkpoint-logs", records, signal),
    },
  ];
}
