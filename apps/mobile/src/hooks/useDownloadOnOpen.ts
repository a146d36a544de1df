import { useQuery } from "@tanstack/react-query";

import { useAccount } from "../contexts/AccountContext";
import { useIsOnline } from "./useIsOnline";

/** Downloads what this phone lacks of a ride or a roadbook ahead of the queue, and again after a reconnection. */
export function useDownloadOnOpen(parentId: string) {
  const { id, sync } = useAccount();
  const isOnline = useIsOnline();
  const { isFetching, refetch } = useQuery({
    queryKey: [id, "download", parentId, isOnline],
    queryFn: () => sync.downloadNow(parentId).then(() => null),
  });
  return { isDownloading: isFetching, retryDownload: () => void refetch() };
}
