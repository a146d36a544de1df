import { useQuery } from "@tanstack/react-query";

import { describeError } from "../../../api/describeError";
import { useAccount } from "../../../contexts/AccountContext";
import { useIsOnline } from "../../../hooks/useIsOnline";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { useAsyncAction } from "../../common/useAsyncAction";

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
