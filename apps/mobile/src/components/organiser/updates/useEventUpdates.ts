import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { EVENT_UPDATE_TABLES } from "../../../repositories/organiser/updateRepository";

export function useEventUpdates(eventId: string) {
  const { updates } = useAccount().organiser;
  return useDatabaseQuery({
    queryKey: ["organisedEventUpdates", eventId],
    tables: EVENT_UPDATE_TABLES,
    queryFn: () => updates.listUpdates(eventId),
  });
}
