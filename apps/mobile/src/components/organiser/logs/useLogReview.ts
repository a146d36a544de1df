import type { Review } from "@gravelnote/domain/events";
import { useMemo, useState } from "react";

import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { MANUAL_LOG_TABLES } from "../../../repositories/organiser/entryRepository";
import { useCheckpointLabels, useEntrants, useEventLogs } from "../shared/useEntries";
import { EMPTY_LOG_FILTER, filterLogs, type LogFilter, type LogLookups } from "./logFilter";
import { buildLogListItems } from "./logListItems";

export type LogReviewState = ReturnType<typeof useLogReview>;

/** The logs of the selected review that pass the filter. */
export function useLogReview(eventId: string, initialRiderId: string | undefined) {
  const { entries } = useAccount().organiser;
  const [review, setReview] = useState<Review>("pending");
  const [filter, setFilter] = useState<LogFilter>({ ...EMPTY_LOG_FILTER, riderId: initialRiderId ?? null });
  const { logs: allLogs, isError, reloadLogs } = useEventLogs(eventId);
  const entrants = useEntrants(eventId).data;
  const checkpoints = useCheckpointLabels(eventId).data;
  const { data: manualLogs } = useDatabaseQuery({
    queryKey: ["manualLogs", eventId],
    tables: MANUAL_LOG_TABLES,
    queryFn: () => entries.listManualLogs(eventId),
  });

  const lookups = useMemo(
    (): LogLookups => ({
      entrantsById: new Map(entrants?.map((entrant) => [entrant.riderId, entrant])),
      checkpointsById: new Map(checkpoints?.map((checkpoint) => [checkpoint.id, checkpoint])),
    }),
    [entrants, checkpoints],
  );
  const listing = useMemo(() => {
    const matchingLogs = filterLogs(allLogs ?? [], filter, lookups);
    const matchingManualLogs = filterLogs(manualLogs ?? [], filter, lookups);
    const logs = matchingLogs.filter((log) => log.review === review);
    return {
      logs,
      items: buildLogListItems(review, logs, matchingManualLogs),
      /** A review whose tab has a match, if there is one. */
      matchingReview: matchingManualLogs.length > 0 ? "accepted" : matchingLogs[0]?.review,
      pendingCount: matchingLogs.filter((log) => log.review === "pending").length,
    };
  }, [allLogs, manualLogs, filter, lookups, review]);

  return { ...listing, allLogs, isError, reloadLogs, lookups, review, setReview, filter, setFilter };
}
