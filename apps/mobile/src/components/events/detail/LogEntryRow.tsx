import { View } from "react-native";

import { formatShortDateTime } from "../../../formatting/dates";
import { formatNumber } from "../../../formatting/quantities";
import { Figure } from "../../common/Figure";
import { SyncBadge } from "../../common/SyncBadge";
import { Text } from "../../common/Text";
import { ReviewBadge } from "../ReviewBadge";
import type { LogEntry } from "./logEntries";

export function LogEntryRow({ entry, timeZone }: { entry: LogEntry; timeZone: string }) {
  const { review, reason, scoredPoints, syncState } = entry;
  const time = formatShortDateTime(entry.loggedAt, timeZone);
  const isScoredAsAccepted = scoredPoints !== null && review === "accepted";
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong">{entry.title}</Text>
          <Text variant="caption" color="text-muted">
            {entry.isManual ? `${time} · Recorded by the organiser` : time}
          </Text>
        </View>
        {syncState !== "synced" && <SyncBadge state={syncState} />}
        {syncState === "synced" && !isScoredAsAccepted && <ReviewBadge review={review} />}
        {scoredPoints !== null && <Figure size="small" value={`+${formatNumber(scoredPoints)}`} unit="pts" />}
      </View>
      {review === "rejected" && Boolean(reason) && (
        <Text variant="captionStrong" color="danger">
          {reason}
        </Text>
      )}
    </View>
  );
}
