import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Schemas } from "../../../api/schemas";
import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { PRIZE_TABLES } from "../../../repositories/organiser/prizeRepository";
import { usePublishedResults } from "./usePublishedResults";

export type ResultWithChange = Schemas["Result"] & {
  /** The published rank of a prize winner, if publishing would change it. */
  previousRank: number | null;
};

export type ResultsState = ReturnType<typeof useResults>;

function haveStandingsChanged(published: readonly Schemas["Result"][], preview: readonly Schemas["Result"][]): boolean {
  const serializeStanding = ({ riderId, rank, points, tracksCompleted }: Schemas["Result"]) =>
    `${riderId} ${rank} ${points} ${tracksCompleted}`;
  const publishedStandings = new Set(published.map(serializeStanding));
  return (
    published.length !== preview.length || preview.some((result) => !publishedStandings.has(serializeStanding(result)))
  );
}

/** A fresh preview while online, and otherwise the published results. Either carries this phone's prizes. */
export function useResults(eventId: string) {
  const { id: accountId, organiser, refreshEvent } = useAccount();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const published = usePublishedResults(eventId).data;
  const preview = useQuery({
    queryKey: [accountId, "resultsPreview", eventId],
    async queryFn() {
      const page = await organiser.previewResults(eventId);
      // Keeps the published results on this phone, so that prizes can be awarded offline.
      await refreshEvent(eventId);
      return page;
    },
    // Returning from the logs, or reconnecting, computes the preview again.
    enabled: isOnline && isFocused,
    staleTime: 0,
  });
  const { data: prizes } = useDatabaseQuery({
    queryKey: ["prizes", eventId],
    tables: PRIZE_TABLES,
    queryFn: () => organiser.prizes.listPrizes(eventId),
  });

  const previewPage = isOnline && !preview.isError ? preview.data : undefined;
  const isPreviewUnavailable = !isOnline || preview.isError;
  const publishedResults = isPreviewUnavailable ? published?.results : undefined;
  const rows = useMemo(() => {
    const prizesByRiderId = new Map(prizes?.map(({ riderId, name }) => [riderId, name]));
    const items =
      previewPage?.items ??
      publishedResults?.map((result) => ({ result, publishedRank: null, isPrizeRankChanged: false }));
    return items?.map(({ result, publishedRank, isPrizeRankChanged }): ResultWithChange => {
      const localPrize = prizesByRiderId.get(result.riderId);
      const prize = localPrize === undefined ? result.prize : localPrize;
      return { ...result, prize, previousRank: isPrizeRankChanged && prize !== null ? publishedRank : null };
    });
  }, [previewPage, publishedResults, prizes]);

  return {
    hasUnpublishedChanges: Boolean(rows && published?.results && haveStandingsChanged(published.results, rows)),
    /** Undefined while there is nothing to show. */
    rows,
    isOnline,
    isPreview: previewPage !== undefined,
    isComputing: preview.isFetching,
    error: preview.error,
    pendingLogCount: previewPage?.pendingLogCount ?? 0,
    publishedAt: published?.publishedAt ?? null,
    recomputePreview: () => void preview.refetch(),
  };
}
