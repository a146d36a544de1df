import { useQuery } from "@tanstack/react-query";

import { useAccount } from "../../../contexts/AccountContext";
import { useIsOnline } from "../../../hooks/useIsOnline";

export type EventRefresh = ReturnType<typeof useEventRefresh>;

/** Refreshes the cached event when its screen opens, and again after a reconnection. */
export function useEventRefresh(eventId: string) {
  const { id, refreshEvent } = useAccount();
  const isOnline = useIsOnline();
  const { isFetching, error, refetch } = useQuery({
    queryKey: [id, "eventRefresh", eventId, isOnline],
    queryFn: ({ signal }) => refreshEvent(eventId, signal).then(() => null),
  });
  return { isFetching, error, retry: () => void refetch() };
}
