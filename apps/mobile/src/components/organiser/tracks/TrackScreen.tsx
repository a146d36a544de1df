import { MAX_TRACK_CHECKPOINT_COUNT } from "@gravelnote/domain/limits";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";

import type { RootScreenProps } from "../../../navigation/rootStack";
import { Button } from "../../common/Button";
import { EmptyState } from "../../common/EmptyState";
import { IconButton } from "../../common/IconButton";
import { StackScreen } from "../../common/StackScreen";
import { CheckpointCard } from "../checkpoints/CheckpointCard";
import { AddButton } from "../shared/AddButton";
import { CardList } from "../shared/CardList";
import { QueryScreen } from "../shared/QueryScreen";
import { TrackOverview } from "./TrackOverview";
import { TrackSheet } from "./TrackSheet";
import { type TrackPlan, useTrackPlan } from "./useTrackPlan";

export function TrackScreen({ route }: RootScreenProps<"EventTrack">) {
  return (
    <QueryScreen title="Track" query={useTrackPlan(route.params)}>
      {(plan) => <TrackEditor plan={plan} />}
    </QueryScreen>
  );
}

function TrackEditor({ plan }: { plan: TrackPlan }) {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { event, track, checkpoints } = plan;
  const params = { eventId: event.id, trackId: track.id };
  const openRoadbooks = () => navigation.navigate("RoadbookChoice", params);

  return (
    <StackScreen
      title={track.name}
      headerRight={<IconButton icon={Pencil} label="Edit track" onPress={() => setIsEditing(true)} />}
      footer={
        track.roadbookId === null ? (
          <Button label="Choose a roadbook" icon={BookOpen} onPress={openRoadbooks} className="flex-1" />
        ) : (
          <AddButton
            label="Add checkpoint"
            count={checkpoints.length}
            maxCount={MAX_TRACK_CHECKPOINT_COUNT}
            onPress={() => navigation.navigate("CheckpointForm", params)}
          />
        )
      }
    >
      {track.roadbookId === null && checkpoints.length === 0 ? (
        <EmptyState
          icon={BookOpen}
          title="No roadbook yet"
          message="Attach the roadbook that riders will follow. Then place checkpoints along it."
        />
      ) : (
        <CardList
          data={checkpoints}
          keyExtractor={(checkpoint) => checkpoint.id}
          ListHeaderComponent={<TrackOverview plan={plan} />}
          renderItem={({ item, index }) => <CheckpointCard plan={plan} checkpoint={item} index={index} />}
        />
      )}
      {isEditing && <TrackSheet eventId={event.id} track={track} onClose={() => setIsEditing(false)} />}
    </StackScreen>
  );
}
