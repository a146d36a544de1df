import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { UNSENT_CHANGE_TABLES } from "../../../repositories/organiser/rejectionRepository";
import { usePublishedResults } from "../results/usePublishedResults";
import { useEntrants, useEventLogs } from "../shared/useEntries";
import { useEntriesRefresh } from "../shared/useEntriesRefresh";
import { useEventUpdates } from "../updates/useEventUpdates";

export type ConsoleSummary = ReturnType<typeof useConsoleSummary>;

/** The counts on the Console's home. A count is undefined until this phone knows it. */
export function useConsoleSummary(event: OrganisedEvent) {
  const { organiser } = useAccount();
  useEntriesRefresh(event);
  const { logs } = useEventLogs(event.id);
  const { data: unsentChanges } = useDatabaseQuery({
    queryKey: ["unsentChanges", event.id],
    tables: UNSENT_CHANGE_TABLES,
    queryFn: () => organiser.rejections.listUnsentChanges(event.id),
  });
  return {
    entrantCount: useEntrants(event.id).data?.length,
    logCount: logs?.length,
    pendingLogCount: logs?.filter(({ review }) => review === "pending").length,
    updateCount: useEventUpdates(event.id).data?.length,
    resultsPublishedAt: usePublishedResults(event.id).data?.publishedAt ?? null,
    unsentChanges,
  };
}
