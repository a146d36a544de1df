import { type InfiniteData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";

import { useAccount } from "../contexts/AccountContext";
import type { HistoryCursor, HistoryMonth, HistoryPage } from "../repositories/historyRepository";
import { RIDE_TABLES } from "../repositories/rideRepository";

/** `data` lists the loaded months, newest first. */
export function useRideHistory() {
  const { id, history } = useAccount();
  const queryClient = useQueryClient();
  const queryKey = [id, "history"];
  const { data, isPending, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    meta: { tables: RIDE_TABLES },
    queryFn: ({ pageParam }: { pageParam: HistoryCursor | null }) => history.getPage(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergeMonths,
  });

  async function loadOlderRides(): Promise<void> {
    const state = queryClient.getQueryState(queryKey);
    const isLoadingOlderRides = state?.fetchStatus === "fetching" && state.fetchMeta?.fetchMore !== undefined;
    if (!hasNextPage || isLoadingOlderRides) return;
    await fetchNextPage();
    // fetchNextPage cancels a reload of the earlier pages, so that reload runs again.
    if (state?.isInvalidated) await queryClient.invalidateQueries({ queryKey });
  }

  return { data, isPending, isError, refetch, loadOlderRides };
}

function mergeMonths({ pages }: InfiniteData<HistoryPage>): HistoryMonth[] {
  const monthsByStart = new Map<number, HistoryMonth>();
  for (const month of pages.flatMap(({ months }) => months)) {
    const newerRides = monthsByStart.get(month.startsAt)?.rides ?? [];
    monthsByStart.set(month.startsAt, { ...month, rides: [...newerRides, ...month.rides] });
  }
  return [...monthsByStart.values()];
}
