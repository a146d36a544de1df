import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { ORGANISED_EVENT_TABLES } from "../../../repositories/organiser/organisedEvent";

export function useOrganisedEvent(eventId: string) {
  const { organiser } = useAccount();
  return useDatabaseQuery({
    queryKey: ["organisedEvent", eventId],
    tables: ORGANISED_EVENT_TABLES,
    queryFn: () => organiser.events.getEvent(eventId),
  });
}
