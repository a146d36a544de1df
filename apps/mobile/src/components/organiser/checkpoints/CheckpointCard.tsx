import { canRemoveCheckpoint } from "@gravelnote/domain/events";
import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount, formatNumber } from "../../../formatting/quantities";
import type { Checkpoint } from "../../../repositories/organiser/organisedEvent";
import { Card } from "../../common/Card";
import { Figure } from "../../common/Figure";
import { Text } from "../../common/Text";
import { ItemActions } from "../shared/ItemActions";
import type { TrackPlan } from "../tracks/useTrackPlan";

type CheckpointCardProps = { plan: TrackPlan; checkpoint: Checkpoint; index: number };

export function CheckpointCard({ plan: { event, track }, checkpoint, index }: CheckpointCardProps) {
  const navigation = useNavigation();
  const { checkpoints } = useAccount().organiser;
  const { id, code, radiusM, points } = checkpoint;
  const openForm = () =>
    navigation.navigate("CheckpointForm", { eventId: event.id, trackId: track.id, checkpointId: id });
  return (
    <Card padding="none" className="flex-row items-center pr-1">
      <Pressable
        role="button"
        aria-label={`${code}, ${radiusM} m radius, ${formatCount(points, "point")}`}
        onPress={openForm}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-70"
      >
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="heading">{code}</Text>
          <Text variant="caption" color="text-muted">{`${radiusM} m radius`}</Text>
        </View>
        <Figure size="small" value={formatNumber(points)} unit="pts" />
      </Pressable>
      <ItemActions
        key={id}
        name={code}
        onEdit={openForm}
        ordering={{
          index,
          count: track.checkpointCount,
          onMove: (offset) => checkpoints.moveCheckpoint(checkpoint, offset),
        }}
        removalMessage={
          event.publication === "draft"
            ? "It comes off the track."
            : "It will score for nobody, even riders who already logged it. Their logs are kept and flagged."
        }
        removalBlocker={
          canRemoveCheckpoint(event.publication, track)
            ? undefined
            : "Riders can see this track, so it keeps its last checkpoint."
        }
        onRemove={() => checkpoints.archiveCheckpoint(event.id, checkpoint)}
      />
    </Card>
  );
}
