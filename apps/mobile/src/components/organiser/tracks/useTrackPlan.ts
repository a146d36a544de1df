import { useId } from "react";

import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import {
  type Checkpoint,
  type EventTrack,
  ORGANISED_EVENT_TABLES,
  type OrganisedEvent,
} from "../../../repositories/organiser/organisedEvent";

export type TrackPlan = { event: OrganisedEvent; track: EventTrack; checkpoints: Checkpoint[] };

/** Its data is null if the event or the track was removed. */
export function useTrackPlan({ eventId, trackId }: { eventId: string; trackId: string }) {
  const { events, checkpoints } = useAccount().organiser;
  // Each screen reads its own copy. A shared one can predate the last save, and a form would suggest a used code from it.
  const observerId = useId();
  return useDatabaseQuery({
    queryKey: ["trackPlan", trackId, observerId],
    tables: ORGANISED_EVENT_TABLES,
    async queryFn(): Promise<TrackPlan | null> {
      const event = await events.getEvent(eventId);
      const track = event?.tracks.find(({ id }) => id === trackId);
      return event && track ? { event, track, checkpoints: await checkpoints.listCheckpoints(trackId) } : null;
    },
  });
}
