import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { Schemas } from "../../../api/schemas";
import { useAccount } from "../../../contexts/AccountContext";
import { useIsOnline } from "../../../hooks/useIsOnline";
import type { ResultsPreview } from "../../../sync/resultsPublisher";

type ComparedPreview = ResultsPreview & { publishedAt: number | null; hasUnpublishedChanges: boolean };

function haveStandingsChanged(published: readonly Schemas["Result"][], { items }: ResultsPreview): boolean {
  const serializeStanding = ({ riderId, rank, points, tracksCompleted }: Schemas["Result"]) =>
    `${riderId} ${rank} ${points} ${tracksCompleted}`;
  const publishedStandings = new Set(published.map(serializeStanding));
  return (
    published.length !== items.length || items.some(({ result }) => !publishedStandings.has(serializeStanding(result)))
  );
}

/** The server's preview, compared with what riders see. Returning to the screen, or reconnecting, computes it again. */
export function useResultsPreview(eventId: string) {
  const { id: accountId, organiser, events, refreshEvent } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const queryKey = [accountId, "resultsPreview", eventId];

  async function fetchPreview(): Promise<ComparedPreview> {
    // The refresh also keeps the published results on this phone, so that prizes can be awarded offline.
    const [preview] = await Promise.all([organiser.previewResults(eventId), refreshEvent(eventId)]);
    const publishedAt = (await events.getEvent(eventId))?.resultsPublishedAt ?? null;
    const published = await events.listResults(eventId);
    return {
      ...preview,
      publishedAt,
      hasUnpublishedChanges: published !== null && haveStandingsChanged(published, preview),
    };
  }

  const query = useQuery({ queryKey, queryFn: fetchPreview, enabled: isOnline && isFocused, staleTime: 0 });

  /** Marks the preview as published at once, and confirms it in the background. */
  async function publishResults(): Promise<Schemas["ResultPublication"]> {
    const publication = await organiser.publishResults(eventId);
    queryClient.setQueryData<ComparedPreview>(
      queryKey,
      (preview) => preview && { ...preview, publishedAt: publication.publishedAt, hasUnpublishedChanges: false },
    );
    query.refetch();
    return publication;
  }

  return { query, publishResults };
}
