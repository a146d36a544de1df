import { MAX_EVENT_TRACK_COUNT } from "@gravelnote/domain/limits";
import Route from "lucide-react-native/icons/route";
import { useState } from "react";

import type { RootScreenProps } from "../../../navigation/rootStack";
import type { EventTrack, OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { EmptyState } from "../../common/EmptyState";
import { StackScreen } from "../../common/StackScreen";
import { AddButton } from "../shared/AddButton";
import { CardList } from "../shared/CardList";
import { QueryScreen } from "../shared/QueryScreen";
import { useOrganisedEvent } from "../shared/useOrganisedEvent";
import { TrackCard } from "./TrackCard";
import { TrackSheet } from "./TrackSheet";

const TITLE = "Tracks";

export function TracksScreen({ route }: RootScreenProps<"EventTracks">) {
  return (
    <QueryScreen title={TITLE} query={useOrganisedEvent(route.params.eventId)}>
      {(event) => <TrackList event={event} />}
    </QueryScreen>
  );
}

function TrackList({ event }: { event: OrganisedEvent }) {
  const [sheet, setSheet] = useState<{ track: EventTrack | null } | null>(null);
  const { tracks } = event;
  return (
    <StackScreen
      title={TITLE}
      footer={
        <AddButton
          label="Add track"
          count={tracks.length}
          maxCount={MAX_EVENT_TRACK_COUNT}
          onPress={() => setSheet({ track: null })}
        />
      }
    >
      {tracks.length === 0 ? (
        <EmptyState
          icon={Route}
          title="No tracks yet"
          message="A track is one of your roadbooks, with checkpoints along it. Riders can ride as many as they like."
        />
      ) : (
        <CardList
          data={tracks}
          keyExtractor={(track) => track.id}
          renderItem={({ item, index }) => (
            <TrackCard event={event} track={item} index={index} onEdit={() => setSheet({ track: item })} />
          )}
        />
      )}
      {sheet && <TrackSheet eventId={event.id} track={sheet.track} onClose={() => setSheet(null)} />}
    </StackScreen>
  );
}
