import type { Review } from "@gravelnote/domain/events";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { Fragment, useState } from "react";
import { View } from "react-native";

import { formatTimeZone } from "../../../formatting/eventHours";
import { formatCount, formatNumber } from "../../../formatting/quantities";
import { Badge } from "../../common/Badge";
import { BottomSheet } from "../../common/BottomSheet";
import { Card } from "../../common/Card";
import { Divider } from "../../common/Divider";
import { ListRow } from "../../common/ListRow";
import { Text } from "../../common/Text";
import { LogEntryRow } from "./LogEntryRow";
import type { EventDetails } from "./useEventDetail";

/** Sums up the rider's logs, and opens a sheet with the review and points of each. */
export function OwnLogsRow({ details: { event, logEntries, ownResult } }: { details: EventDetails }) {
  const [isOpen, setIsOpen] = useState(false);
  if (logEntries.length === 0) return null;
  const countLogs = (review: Review) => logEntries.filter((entry) => entry.review === review).length;
  const rejectedCount = countLogs("rejected");
  const summary = ownResult
    ? `${formatCount(ownResult.points, "point")} from ${formatCount(ownResult.checkpointCount, "checkpoint")}`
    : `${formatNumber(logEntries.length)} logged · ${formatNumber(countLogs("accepted"))} accepted`;

  return (
    <Card padding="none">
      <ListRow
        title="Your checkpoints"
        subtitle={ownResult ? `${formatNumber(ownResult.checkpointCount)} scored` : summary}
        icon={MapPinCheck}
        trailing={rejectedCount > 0 && <Badge label={`${rejectedCount} rejected`} tone="danger" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Your checkpoints" onClose={() => setIsOpen(false)}>
          <Text variant="caption" color="text-muted">
            {`${summary}. Only accepted checkpoints score. Times are in ${formatTimeZone(event.timezone)}.`}
          </Text>
          <View className="gap-2.5">
            {logEntries.map((entry) => (
              <Fragment key={entry.checkpointId}>
                <Divider />
                <LogEntryRow entry={entry} timeZone={event.timezone} />
              </Fragment>
            ))}
          </View>
        </BottomSheet>
      )}
    </Card>
  );
}
