import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query";

import { useAccount } from "../contexts/AccountContext";
import type { HistoryCursor, HistoryMonth, HistoryPage } from "../repositories/historyRepository";
import { RIDE_TABLES } from "../repositories/rideRepository";

/** `data` lists the loaded months, newest first. `fetchNextPage` loads older rides. */
export function useRideHistory() {
  const { id, history } = useAccount();
  return useInfiniteQuery({
    queryKey: [id, "history"],
    meta: { tables: RIDE_TABLES },
    queryFn: ({ pageParam }: { pageParam: HistoryCursor | null }) => history.getPage(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergeMonths,
  });
}

function mergeMonths({ pages }: InfiniteData<HistoryPage>): HistoryMonth[] {
  const monthsByStart = new Map<number, HistoryMonth>();
  for (const month of pages.flatMap(({ months }) => months)) {
    const newerRides = monthsByStart.get(month.startsAt)?.rides ?? [];
    monthsByStart.set(month.startsAt, { ...month, rides: [...newerRides, ...month.rides] });
  }
  return [...monthsByStart.values()];
}
