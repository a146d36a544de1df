import { useMemo } from "react";

import type { Schemas } from "../../../api/schemas";
import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { PRIZE_TABLES } from "../../../repositories/organiser/prizeRepository";
import { usePublishedResults } from "./usePublishedResults";
import { useResultsPreview } from "./useResultsPreview";

export type ResultWithChange = Schemas["Result"] & {
  /** The published rank of a prize winner, if publishing would change it. */
  previousRank: number | null;
};

export type ResultsState = ReturnType<typeof useResults>;

/** A fresh preview while online, and otherwise the published results. Either carries this phone's prizes. */
export function useResults(eventId: string) {
  const { organiser } = useAccount();
  const isOnline = useIsOnline();
  const published = usePublishedResults(eventId).data;
  const { query: preview, publishResults } = useResultsPreview(eventId);
  const { data: prizes } = useDatabaseQuery({
    queryKey: ["prizes", eventId],
    tables: PRIZE_TABLES,
    queryFn: () => organiser.prizes.listPrizes(eventId),
  });

  const isPreviewUnavailable = !isOnline || preview.isError;
  const previewPage = isPreviewUnavailable ? undefined : preview.data;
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
    hasUnpublishedChanges: previewPage?.hasUnpublishedChanges ?? false,
    /** Undefined while there is nothing to show. */
    rows,
    isOnline,
    isPreview: previewPage !== undefined,
    isComputing: preview.isFetching,
    error: preview.error,
    pendingLogCount: previewPage?.pendingLogCount ?? 0,
    publishedAt: (previewPage ?? published)?.publishedAt ?? null,
    publishResults,
    recomputePreview: () => void preview.refetch(),
  };
}
