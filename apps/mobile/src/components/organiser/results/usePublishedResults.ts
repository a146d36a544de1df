import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { RESPONSE_CACHE_TABLES } from "../../../repositories/responseCache";

/** The results that riders see, as last fetched. */
export function usePublishedResults(eventId: string) {
  const { events } = useAccount();
  return useDatabaseQuery({
    queryKey: ["publishedResults", eventId],
    tables: RESPONSE_CACHE_TABLES,
    queryFn: async () => ({
      publishedAt: (await events.getEvent(eventId))?.resultsPublishedAt ?? null,
      results: await events.listResults(eventId),
    }),
  });
}
