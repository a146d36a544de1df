import { useQuery } from "@tanstack/react-query";

import { useAccount } from "../../../contexts/AccountContext";
import { useIsOnline } from "../../../hooks/useIsOnline";

export type EventRefresh = ReturnType<typeof useEventRefresh>;

/**
 * Refreshes the cached event when its screen opens, after a reconnection, and when `isMissing` changes:
 * an event that ends or is cancelled leaves the cached list of upcoming events.
 */
export function useEventRefresh(eventId: string, isMissing: boolean) {
  const { id, refreshEvent } = useAccount();
  const isOnline = useIsOnline();
  const { isFetching, error, refetch } = useQuery({
    queryKey: [id, "eventRefresh", eventId, isOnline, isMissing],
    queryFn: ({ signal }) => refreshEvent(eventId, signal).then(() => null),
  });
  return { isFetching, error, retry: () => void refetch() };
}
