import { applyLogReviews } from "@gravelnote/domain/events";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { describeError } from "../../../api/describeError";
import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { CHECKPOINT_LABEL_TABLES, LOG_REVIEW_TABLES } from "../../../repositories/organiser/entryRepository";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { RESPONSE_CACHE_TABLES } from "../../../repositories/responseCache";
import { useAsyncAction } from "../../common/useAsyncAction";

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

/** Fetches entrants and logs when a screen opens and after a reconnection. Only a requested refresh reports failure. */
export function useEntriesRefresh({ id: eventId, publication }: OrganisedEvent) {
  const { id: accountId, organiser } = useAccount();
  const isOnline = useIsOnline();
  const { isFetching } = useQuery({
    queryKey: [accountId, "entriesRefresh", eventId],
    queryFn: () => organiser.refreshEntries(eventId).then(() => null),
    enabled: isOnline && publication !== "draft",
    staleTime: 0,
  });
  const refreshing = useAsyncAction(() => organiser.refreshEntries(eventId), describeError);
  return { isFetching, isRefreshing: refreshing.isPending, refreshEntries: () => refreshing.run() };
}
