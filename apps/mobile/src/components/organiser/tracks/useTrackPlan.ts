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
  return useDatabaseQuery({
    queryKey: ["trackPlan", trackId],
    tables: ORGANISED_EVENT_TABLES,
    async queryFn(): Promise<TrackPlan | null> {
      const event = await events.getEvent(eventId);
      const track = event?.tracks.find(({ id }) => id === trackId);
      return event && track ? { event, track, checkpoints: await checkpoints.listCheckpoints(trackId) } : null;
    },
  });
}
