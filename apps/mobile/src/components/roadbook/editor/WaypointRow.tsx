import type { RoadbookRow, Waypoint } from "@gravelnote/domain/roadbook";
import { replaceEqualDeep } from "@tanstack/react-query";
import { clsx } from "clsx";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { memo } from "react";
import { type AccessibilityActionEvent, Pressable, View } from "react-native";

import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";
import { TulipTile } from "../TulipTile";
import { formatHeading, formatLegKm, formatRoadbookKm, INSTRUCTION_LABELS, SURFACE_LABELS } from "../waypointLabels";
import { HazardStrip } from "./HazardStrip";
import { WaypointBadges } from "./WaypointBadges";

const MOVE_UP = { name: "moveUp", label: "Move up" };
const MOVE_DOWN = { name: "moveDown", label: "Move down" };

type WaypointRowProps = {
  row: RoadbookRow;
  isSelected: boolean;
  isLast: boolean;
  onOpen(waypoint: Waypoint): void;
  onReorder(waypointId: string, toIndex: number): void;
};

function describeRow({ waypoint, number, totalM, legM, exitHeadingDeg, isDoublingBack, hasGap }: RoadbookRow): string {
  const parts = [
    `Waypoint ${number}`,
    INSTRUCTION_LABELS[waypoint.instruction],
    `total ${formatRoadbookKm(totalM)} km`,
    `leg ${formatLegKm({ totalM, legM })} km`,
    `heading ${formatHeading(exitHeadingDeg)}`,
    isDoublingBack && "doubles back",
    hasGap && "gap in the track",
    waypoint.hazardLevel > 0 && `hazard level ${waypoint.hazardLevel}`,
    waypoint.hazardText,
    waypoint.surface !== "unknown" && SURFACE_LABELS[waypoint.surface],
    waypoint.photoId && "photo",
    waypoint.note,
  ];
  return parts.filter(Boolean).join(", ");
}

function WaypointRowContent({ row, isSelected, isLast, onOpen, onReorder }: WaypointRowProps) {
  const { waypoint, number } = row;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const index = number - 1;
    onReorder(waypoint.id, nativeEvent.actionName === MOVE_UP.name ? index - 1 : index + 1);
  }

  return (
    <View className="overflow-hidden rounded-2xl bg-surface">
      <Pressable
        role="button"
        aria-label={describeRow(row)}
        aria-selected={isSelected}
        accessibilityActions={[...(number > 1 ? [MOVE_UP] : []), ...(isLast ? [] : [MOVE_DOWN])]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onOpen(waypoint)}
        className="active:opacity-70"
      >
        <View className="min-h-[88px] flex-row items-center pr-12">
          <View
            className={clsx(
              "mr-1.5 min-w-[78px] items-start justify-center gap-0.5 self-stretch py-2 pr-1 pl-3",
              row.isShortLeg ? "bg-navigator-short-leg" : "bg-transparent",
            )}
          >
            <Text variant="heading">{formatRoadbookKm(row.totalM)}</Text>
            <View className="rounded border border-text-muted px-1">
              <Text variant="display" numberOfLines={1} className="text-[14px] leading-[18px]">
                {formatLegKm(row)}
              </Text>
            </View>
          </View>
          <TulipTile shape={row.tulip} />
          <View className="ml-2 flex-1 gap-0.5 py-2">
            <Text variant="subheading">
              <Text variant="subheading" color="text-muted">{`${number} `}</Text>
              {INSTRUCTION_LABELS[waypoint.instruction]}
            </Text>
            <WaypointBadges row={row} />
            {waypoint.note !== null && (
              <Text variant="caption" color="text-muted" numberOfLines={1}>
                {waypoint.note}
              </Text>
            )}
          </View>
        </View>
        {waypoint.hazardLevel > 0 && <HazardStrip waypoint={waypoint} />}
      </Pressable>
      <View aria-hidden className="absolute top-0 right-0 h-[88px] w-12 items-center justify-center">
        <Text
          variant="display"
          color="text-muted"
          maxFontSizeMultiplier={1.2}
          className="absolute top-2.5 text-[13px] leading-[17px]"
        >
          {formatHeading(row.exitHeadingDeg)}
        </Text>
        <Icon icon={GripVertical} size={20} color="text-muted" />
      </View>
      {/* The border is an overlay, so that selecting a row does not shift its content. */}
      <View
        style={{ pointerEvents: "none" }}
        className={clsx("absolute inset-0 rounded-2xl", isSelected ? "border-2 border-accent" : "border border-border")}
      />
    </View>
  );
}

/** Every edit rebuilds all rows, so they are compared by value: only a row whose content changed renders again. */
export const WaypointRow = memo(WaypointRowContent, (previous, next) => replaceEqualDeep(previous, next) === previous);
