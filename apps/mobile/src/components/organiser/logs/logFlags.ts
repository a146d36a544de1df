import { HOUR_MS } from "@gravelnote/domain/durations";
import Archive from "lucide-react-native/icons/archive";
import CalendarX from "lucide-react-native/icons/calendar-x";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import ClockArrowUp from "lucide-react-native/icons/clock-arrow-up";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { formatNumber } from "../../../formatting/quantities";
import type { EventLog } from "../../../repositories/organiser/entryRepository";
import type { IconGlyph } from "../../common/Icon";
import type { Tone } from "../../common/tones";
import type { LogFlag } from "./logFilter";

/** Most serious first. `name` labels the filter, and `label` the badge on a log. */
export const LOG_FLAGS: { flag: LogFlag; name: string; label: string; tone: Tone; icon: IconGlyph }[] = [
  {
    flag: "mocked_location",
    name: "Simulated location",
    label: "Phone reported a simulated location",
    tone: "danger",
    icon: TriangleAlert,
  },
  {
    flag: "out_of_range",
    name: "Out of range",
    label: "Outside the checkpoint's radius",
    tone: "danger",
    icon: MapPinOff,
  },
  {
    flag: "outside_hours",
    name: "Outside hours",
    label: "Logged outside event hours",
    tone: "danger",
    icon: CalendarX,
  },
  {
    flag: "archived_checkpoint",
    name: "Removed checkpoint",
    label: "Removed checkpoint, scores nothing",
    tone: "neutral",
    icon: Archive,
  },
  {
    flag: "logged_in_future",
    name: "Clock ahead",
    label: "Phone's clock was ahead",
    tone: "warning",
    icon: ClockArrowUp,
  },
  { flag: "received_late", name: "Arrived late", label: "Arrived late", tone: "warning", icon: ClockAlert },
  { flag: "low_accuracy", name: "Weak GPS", label: "Weak GPS signal", tone: "warning", icon: SatelliteDish },
];

export function listFlagBadges({ flags, receivedAt }: EventLog, endsAt: number | null) {
  return LOG_FLAGS.filter(({ flag }) => flags.includes(flag)).map(({ flag, label, tone, icon }) => {
    if (flag !== "received_late" || endsAt === null || receivedAt < endsAt) return { label, tone, icon };
    return {
      label: `Arrived ${formatNumber(Math.floor((receivedAt - endsAt) / HOUR_MS))} h after the event ended`,
      tone,
      icon,
    };
  });
}
