import Check from "lucide-react-native/icons/check";
import Route from "lucide-react-native/icons/route";
import { View } from "react-native";

import type { Schemas } from "../../../api/schemas";
import { formatCount, formatQuantity, getTotalDistanceQuantity } from "../../../formatting/quantities";
import { useIsCompactLayout } from "../../../hooks/useIsCompactLayout";
import { Badge } from "../../common/Badge";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { RouteThumbnail } from "../../common/RouteThumbnail";
import { Text } from "../../common/Text";
import { DifficultyMeter } from "../DifficultyMeter";
import { decodeTrackPreview } from "../EventArtwork";

const THUMBNAIL_SIZE = 56;

type TrackCardProps = {
  track: Schemas["TrackSummary"];
  isCompleted: boolean;
  isRunning: boolean;
  /** The one track whose button is the screen's accent. */
  isSuggested: boolean;
  /** Null if the track cannot be ridden. */
  onStart: (() => void) | null;
};

export function TrackCard({ track, isCompleted, isRunning, isSuggested, onStart }: TrackCardProps) {
  const isCompact = useIsCompactLayout();
  const isDone = isCompleted && !isRunning;
  const startVariant = isSuggested ? "primary" : "secondary";
  const doneButtonClasses = isCompact ? "-my-2" : "-mt-1 -mb-3";
  const startLabel = isCompleted ? "Ride again" : "Start track";
  const buttonLabel = isRunning ? "Resume" : startLabel;
  const distance = track.hasRoadbook ? formatQuantity(getTotalDistanceQuantity(track.distanceM)) : "No roadbook";
  return (
    <Card padding="compact" className="flex-row flex-wrap items-center gap-3">
      {track.previewLine ? (
        <RouteThumbnail segments={decodeTrackPreview(track.previewLine)} size={THUMBNAIL_SIZE} />
      ) : (
        <View className="h-14 w-14 items-center justify-center rounded-xl bg-surface-muted">
          <Icon icon={Route} size={24} color="text-muted" />
        </View>
      )}
      <View className="min-w-[140px] flex-1">
        <Text variant="subheading">{track.name}</Text>
        <DifficultyMeter difficulty={track.difficulty} />
        <Text variant="caption" color="text-muted">
          {`${distance} · ${formatCount(track.checkpointCount, "checkpoint")}`}
        </Text>
      </View>
      {(isDone || onStart) && (
        <View className={isCompact ? "w-full flex-row items-center justify-between" : "ml-auto items-center"}>
          {isDone && <Badge label="Done" tone="success" icon={Check} />}
          {onStart && (
            <Button
              label={buttonLabel}
              accessibilityLabel={`${buttonLabel}, ${track.name}`}
              variant={isDone ? "plain" : startVariant}
              size="small"
              onPress={onStart}
              className={isDone ? doneButtonClasses : "grow"}
            />
          )}
        </View>
      )}
    </Card>
  );
}
