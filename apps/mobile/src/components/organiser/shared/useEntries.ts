import { applyLogReviews } from "@gravelnote/domain/events";
import { useMemo } from "react";

import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { CHECKPOINT_LABEL_TABLES, LOG_REVIEW_TABLES } from "../../../repositories/organiser/entryRepository";
import { RESPONSE_CACHE_TABLES } from "../../../repositories/responseCache";

/** Its data is null until the entrants have been fetched once. */
export function useEntrants(eventId: string) {
  const { organiser } = useAccount();
  return useDatabaseQuery({
    queryKey: ["entrants", eventId],
    tables: RESPONSE_CACHE_TABLES,
    queryFn: () => organiser.entries.listEntrants(eventId),
  });
}

export function useCheckpointLabels(eventId: string) {
  const { organiser } = useAccount();
  return useDatabaseQuery({
    queryKey: ["checkpointLabels", eventId],
    tables: CHECKPOINT_LABEL_TABLES,
    queryFn: () => organiser.entries.listCheckpointLabels(eventId),
  });
}

/** The riders' logs with this phone's reviews applied: undefined while loading, and null until the first fetch. */
export function useEventLogs(eventId: string) {
  const { entries } = useAccount().organiser;
  // A deep comparison of 10,000 logs costs more than the render that it could save.
  const logsQuery = useDatabaseQuery({
    queryKey: ["eventLogs", eventId],
    tables: RESPONSE_CACHE_TABLES,
    queryFn: () => entries.listFetchedLogs(eventId),
    structuralSharing: false,
  });
  const reviewsQuery = useDatabaseQuery({
    queryKey: ["logReviews", eventId],
    tables: LOG_REVIEW_TABLES,
    queryFn: () => entries.listReviews(eventId),
    structuralSharing: false,
  });
  const [fetchedLogs, reviews] = [logsQuery.data, reviewsQuery.data];
  const logs = useMemo(() => fetchedLogs && reviews && applyLogReviews(fetchedLogs, reviews), [fetchedLogs, reviews]);
  return {
    logs,
    isError: logsQuery.isError || reviewsQuery.isError,
    reloadLogs: () => void Promise.all([logsQuery.refetch(), reviewsQuery.refetch()]),
  };
}
