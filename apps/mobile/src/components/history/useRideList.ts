import { useMemo } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { formatMonth } from "../../formatting/dates";
import { formatCount, formatQuantity, getTotalDistanceQuantity } from "../../formatting/quantities";
import { useRideHistory } from "../../hooks/useRideHistory";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import type { HistoryMonth } from "../../repositories/historyRepository";
import type { Ride } from "../../repositories/rideRepository";

type RideListItem = { key: string } & ({ type: "month"; title: string; totals: string } | { type: "ride"; ride: Ride });

function buildMonthItems({ startsAt, rideCount, distanceM, rides }: HistoryMonth, now: number): RideListItem[] {
  const totals = `${formatCount(rideCount, "ride")} · ${formatQuantity(getTotalDistanceQuantity(distanceM))}`;
  return [
    { key: String(startsAt), type: "month", title: formatMonth(startsAt, now), totals },
    ...rides.map((ride): RideListItem => ({ key: ride.id, type: "ride", ride })),
  ];
}

export function useRideList() {
  const { clock } = useServices();
  const history = useRideHistory();
  const { isSyncing, summary } = useSyncStatus();
  const items = useMemo(
    () => (history.data ?? []).flatMap((month) => buildMonthItems(month, clock.now())),
    [history.data, clock],
  );

  function getStatus() {
    if (history.isError) return "error";
    // On a new phone, an empty list means nothing until the first pull has finished.
    const isFirstSyncRunning = isSyncing && summary?.lastSyncedAt === null;
    return history.isPending || (items.length === 0 && isFirstSyncRunning) ? "loading" : "ready";
  }

  return {
    status: getStatus(),
    items,
    hasSyncError: items.some((item) => item.type === "ride" && item.ride.syncState === "error"),
    loadOlderRides: history.loadOlderRides,
    reloadRides: () => history.refetch(),
  };
}
