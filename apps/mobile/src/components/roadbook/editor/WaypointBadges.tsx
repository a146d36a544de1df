import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { clsx } from "clsx";
import Camera from "lucide-react-native/icons/camera";
import Undo2 from "lucide-react-native/icons/undo-2";
import Unlink from "lucide-react-native/icons/unlink";
import { View } from "react-native";

import { Icon, type IconGlyph } from "../../common/Icon";
import { Text } from "../../common/Text";
import { TONES, type Tone } from "../../common/tones";
import { SURFACE_LABELS } from "../waypointLabels";

type RowBadge = { key: string; tone: Tone; label?: string; icon?: IconGlyph };

function listBadges({ waypoint, isDoublingBack, hasGap }: RoadbookRow): RowBadge[] {
  const { surface, photoId } = waypoint;
  const badges: (RowBadge | false)[] = [
    isDoublingBack && { key: "back", tone: "warning", icon: Undo2, label: "Back" },
    hasGap && { key: "gap", tone: "warning", icon: Unlink, label: "Gap" },
    surface !== "unknown" && {
      key: "surface",
      tone: surface === "water_crossing" ? "info" : "neutral",
      label: SURFACE_LABELS[surface],
    },
    photoId !== null && { key: "photo", tone: "neutral", icon: Camera },
  ];
  return badges.filter((badge) => badge !== false);
}

export function WaypointBadges({ row }: { row: RoadbookRow }) {
  const badges = listBadges(row);
  if (badges.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {badges.map(({ key, tone, label, icon }) => (
        <View
          key={key}
          className={clsx(
            "min-h-6 min-w-7 max-w-full flex-row items-center gap-1 rounded-lg px-1.5",
            TONES[tone].background,
          )}
        >
          {icon && <Icon icon={icon} size={14} color={TONES[tone].color} />}
          {label !== undefined && (
            <Text variant="badge" color={TONES[tone].color} className="shrink">
              {label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
