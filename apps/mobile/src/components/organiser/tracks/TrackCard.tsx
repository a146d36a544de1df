import { isTrackVisibleToRiders } from "@gravelnote/domain/events";
import { useNavigation } from "@react-navigation/native";
import EyeOff from "lucide-react-native/icons/eye-off";
import { Pressable, View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount, formatQuantity, getTotalDistanceQuantity } from "../../../formatting/quantities";
import type { EventTrack, OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Badge } from "../../common/Badge";
import { Card } from "../../common/Card";
import { RouteThumbnail } from "../../common/RouteThumbnail";
import { Text } from "../../common/Text";
import { DifficultyMeter } from "../../events/DifficultyMeter";
import { ItemActions } from "../shared/ItemActions";
import { useRoadbookPreview } from "../shared/useRoadbookPreview";

type TrackCardProps = { event: OrganisedEvent; track: EventTrack; index: number; onEdit(): void };

export function TrackCard({ event, track, index, onEdit }: TrackCardProps) {
  const navigation = useNavigation();
  const { tracks } = useAccount().organiser;
  const segments = useRoadbookPreview(track.roadbookId);
  const hasRoadbook = track.roadbookId !== null;
  const distance = formatQuantity(getTotalDistanceQuantity(track.distanceM));
  return (
    <Card padding="none" className="flex-row items-center pr-1">
      <Pressable
        role="button"
        onPress={() => navigation.navigate("EventTrack", { eventId: event.id, trackId: track.id })}
        className="flex-1 flex-row items-center gap-3.5 py-3 pl-3 active:opacity-70"
      >
        <RouteThumbnail segments={segments} />
        <View className="flex-1 items-start">
          <Text variant="subheading" numberOfLines={2}>
            {track.name}
          </Text>
          <DifficultyMeter difficulty={track.difficulty} />
          {isTrackVisibleToRiders(track) ? (
            <Text
              variant="caption"
              color="text-muted"
            >{`${distance} · ${formatCount(track.checkpointCount, "checkpoint")}`}</Text>
          ) : (
            <Badge
              tone="warning"
              icon={EyeOff}
              label={hasRoadbook ? "Needs a checkpoint" : "Needs a roadbook"}
              className="mt-1"
            />
          )}
        </View>
      </Pressable>
      <ItemActions
        key={track.id}
        name={track.name}
        onEdit={onEdit}
        ordering={{ index, count: event.tracks.length, onMove: (offset) => tracks.moveTrack(track, offset) }}
        removalMessage={
          event.publication === "draft"
            ? "Its checkpoints go with it. The roadbook stays in History."
            : "Riders will no longer see it, and its checkpoints will score for nobody, even riders who already logged them."
        }
        onRemove={() => tracks.archiveTrack(track.id)}
      />
    </Card>
  );
}
