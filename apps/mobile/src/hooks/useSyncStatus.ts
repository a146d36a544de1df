import { useSyncExternalStore } from "react";

import { useAccount } from "../contexts/AccountContext";
import { SYNC_STATE_TABLES } from "../repositories/syncStateRepository";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** The engine's status, and `summary` (undefined while loading): what is unsent and when the last sync finished. */
export function useSyncStatus() {
  const { sync, syncStates } = useAccount();
  const status = useSyncExternalStore(sync.subscribe, sync.getStatus);
  const summary = useDatabaseQuery({
    queryKey: ["syncSummary"],
    tables: [...SYNC_STATE_TABLES, "sync_progress"],
    queryFn: syncStates.getSummary,
  });
  return { ...status, summary: summary.data };
}
