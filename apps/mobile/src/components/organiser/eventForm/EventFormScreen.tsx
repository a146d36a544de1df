import type { RootScreenProps } from "../../../navigation/rootStack";
import { QueryScreen } from "../shared/QueryScreen";
import { useOrganisedEvent } from "../shared/useOrganisedEvent";
import { EventForm } from "./EventForm";

export function EventFormScreen({ route }: RootScreenProps<"EventForm">) {
  const { eventId } = route.params;
  return eventId === undefined ? <EventForm event={null} /> : <SavedEventForm eventId={eventId} />;
}

function SavedEventForm({ eventId }: { eventId: string }) {
  return (
    <QueryScreen title="Edit event" query={useOrganisedEvent(eventId)}>
      {(event) => <EventForm event={event} />}
    </QueryScreen>
  );
}
