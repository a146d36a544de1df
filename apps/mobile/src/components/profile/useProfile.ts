import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { COMPLETION_TABLES } from "../../repositories/events/completionRepository";
import { EVENT_TABLES } from "../../repositories/events/eventRepository";

export function useProfile() {
  const { profile, history, events, completions } = useAccount();
  return useDatabaseQuery({
    queryKey: ["profileWithTotals"],
    tables: ["profiles", "rides", ...EVENT_TABLES, ...COMPLETION_TABLES],
    queryFn: async () => ({
      displayName: await profile.getDisplayName(),
      totals: {
        ...(await history.getTotals()),
        joinedEventCount: await events.countJoinedEvents(),
        completedTrackCount: (await completions.listCompletions()).length,
      },
    }),
  });
}
