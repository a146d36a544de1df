import { useQuery } from "@tanstack/react-query";

import { describeError } from "../../../api/describeError";
import { useAccount } from "../../../contexts/AccountContext";
import { useIsOnline } from "../../../hooks/useIsOnline";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import type { ButtonProps } from "../../common/Button";
import { useAsyncAction } from "../../common/useAsyncAction";

export type EntriesRefresh = ReturnType<typeof useEntriesRefresh>;

/** Fetches entrants and logs when a screen opens and after a reconnection. Only a requested refresh shows a toast. */
export function useEntriesRefresh({ id: eventId, publication }: OrganisedEvent) {
  const { id: accountId, organiser } = useAccount();
  const isOnline = useIsOnline();
  const { isFetching, error } = useQuery({
    queryKey: [accountId, "entriesRefresh", eventId],
    queryFn: () => organiser.refreshEntries(eventId).then(() => null),
    enabled: isOnline && publication !== "draft",
    staleTime: 0,
  });
  const refreshing = useAsyncAction(() => organiser.refreshEntries(eventId), describeError);
  return {
    isFetching,
    error: isOnline ? error : null,
    isRefreshing: refreshing.isPending,
    refreshEntries: () => refreshing.run(),
  };
}

/** The button of an empty state, which has no list to pull. */
export function createRefreshAction(label: string, { isRefreshing, refreshEntries }: EntriesRefresh): ButtonProps {
  return { label, variant: "strong", isLoading: isRefreshing, onPress: refreshEntries };
}
