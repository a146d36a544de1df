import type { Review } from "@gravelnote/domain/events";
import Check from "lucide-react-native/icons/check";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { formatWeekdayTime } from "../../../formatting/dates";
import { formatQuantity, getMetreQuantity, getProximityQuantity } from "../../../formatting/quantities";
import type { EventLog } from "../../../repositories/organiser/entryRepository";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Badge } from "../../common/Badge";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Text } from "../../common/Text";
import { formatRiderName } from "../../events/ResultRow";
import { LogHeading } from "./LogHeading";
import type { LogLookups } from "./logFilter";
import { listFlagBadges } from "./logFlags";

const BUTTONS = {
  pending: { label: "Reopen", icon: Undo2, variant: "secondary" },
  rejected: { label: "Reject", icon: X, variant: "secondary" },
  accepted: { label: "Accept", icon: Check, variant: "strong" },
} as const;

const REVIEWS = ["pending", "rejected", "accepted"] as const;

type LogCardProps = { event: OrganisedEvent; log: EventLog; lookups: LogLookups; onDecide(review: Review): void };

export function LogCard({ event, log, lookups, onDecide }: LogCardProps) {
  const riderName = formatRiderName(log.displayName);
  const checkpoint = lookups.checkpointsById.get(log.checkpointId);
  const badges = listFlagBadges(log, event.endsAt);
  const details = [
    formatWeekdayTime(log.loggedAt, event.timezone),
    `${formatQuantity(getProximityQuantity(log.distanceM))} away`,
    `GPS ±${formatQuantity(getMetreQuantity(log.accuracyM))}`,
  ];
  return (
    <Card padding="none" className="gap-2.5 p-3.5">
      <LogHeading riderName={riderName} checkpoint={checkpoint} details={details} />
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
      {log.reason ? <Text>{`“${log.reason}”`}</Text> : null}
      <View className="flex-row gap-2">
        {REVIEWS.filter((review) => review !== log.review).map((review) => (
          <Button
            key={review}
            {...BUTTONS[review]}
            accessibilityLabel={`${BUTTONS[review].label}: ${riderName}, ${checkpoint?.code ?? "checkpoint"}`}
            size="small"
            onPress={() => onDecide(review)}
            className="flex-1"
          />
        ))}
      </View>
    </Card>
  );
}
