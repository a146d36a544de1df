import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { EVENT_TABLES } from "../../repositories/events/eventRepository";
import type { RiderEvent } from "../../repositories/events/riderEvent";

/** The event's hours and time zone are not part of a run's snapshot: the organiser can change them at any time. */
export function useRunEvent(eventId: string): RiderEvent | null {
  const { events } = useAccount();
  const { data } = useDatabaseQuery({
    queryKey: ["runEvent", eventId],
    tables: EVENT_TABLES,
    queryFn: () => events.getEvent(eventId),
  });
  return data ?? null;
}
