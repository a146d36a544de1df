import { getEventStatus } from "@gravelnote/domain/events";

import { Badge } from "../common/Badge";
import { getDetailedStatusLabel, STATUS_LABELS, type ZonedSchedule } from "./eventStatusLabel";

const STATUS_TONES = {
  draft: "warning",
  published: "surface",
  live: "strong",
  closed: "surface",
  cancelled: "danger",
} as const;

type EventStatusBadgeProps = { event: ZonedSchedule; now: number; isCompact?: boolean };

export function EventStatusBadge({ event, now, isCompact }: EventStatusBadgeProps) {
  const status = getEventStatus(event, now);
  const label = isCompact ? STATUS_LABELS[status] : getDetailedStatusLabel(event, now);
  return <Badge label={label} tone={STATUS_TONES[status]} hasDot={status === "live"} />;
}
