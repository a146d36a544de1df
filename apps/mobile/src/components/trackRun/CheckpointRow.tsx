import { findCheckpointInRange } from "@gravelnote/domain/checkpoints";
import { computeDistanceM } from "@gravelnote/domain/geometry";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { formatTime } from "../../formatting/dates";
import { formatCount, formatQuantity, getProximityQuantity } from "../../formatting/quantities";
import type { RunCheckpoint } from "../../recording/trackRunRepository";
import type { RiderLog } from "../../repositories/events/checkpointLogRepository";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { ReviewBadge } from "../events/ReviewBadge";
import type { NavigatorState, NavigatorStore } from "../navigator/navigatorStore";

const ACTION_CLASSES = "min-h-16 w-[45%]";
const IN_RANGE_TEXT = "In range";

function describeProximity({ latestFix, signalStatus }: NavigatorState, checkpoint: RunCheckpoint): string {
  if (!latestFix || signalStatus === "lost") return "No GPS position";
  if (findCheckpointInRange([checkpoint], latestFix)) return IN_RANGE_TEXT;
  return `${formatQuantity(getProximityQuantity(computeDistanceM(latestFix, checkpoint)))} away`;
}

type CheckpointRowProps = {
  checkpoint: RunCheckpoint;
  log: RiderLog | undefined;
  store: NavigatorStore;
  timeZone: string | undefined;
  onLog(): void;
};

export function CheckpointRow({ checkpoint, log, store, timeZone, onLog }: CheckpointRowProps) {
  const { code, points } = checkpoint;
  const proximityText = useStore(store, (state) => (log ? null : describeProximity(state, checkpoint)));
  const isInRange = proximityText === IN_RANGE_TEXT;
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <View className="flex-1 items-start gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="heading">{code}</Text>
          <Text variant="caption" color="text-muted">
            {formatCount(points, "point")}
          </Text>
        </View>
        {log ? (
          <ReviewBadge review={log.review} />
        ) : (
          <Text variant="bodyStrong" color={isInRange ? "accent-text" : "text-muted"}>
            {proximityText}
          </Text>
        )}
      </View>
      {log ? (
        <Pressable
          role="button"
          aria-label={`Show log of ${code}`}
          onPress={() => onLog()}
          className={`${ACTION_CLASSES} flex-row items-center justify-center gap-2 rounded-2xl bg-success-muted active:opacity-70`}
        >
          <Icon icon={CircleCheck} color="success" />
          <Text variant="bodyHeavy" color="success" maxFontSizeMultiplier={1.4}>
            {formatTime(log.loggedAt, timeZone)}
          </Text>
        </Pressable>
      ) : (
        <Button
          label="Log Checkpoint"
          accessibilityLabel={`Log Checkpoint ${code}`}
          variant={isInRange ? "primary" : "secondary"}
          className={ACTION_CLASSES}
          onPress={onLog}
        />
      )}
    </View>
  );
}
