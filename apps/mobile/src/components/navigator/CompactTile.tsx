import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { clsx } from "clsx";
import Camera from "lucide-react-native/icons/camera";
import { View } from "react-native";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { formatHazardMarks } from "../roadbook/waypointLabels";
import { DistanceCell } from "./DistanceCell";
import { HazardBand } from "./HazardBand";
import { HeadingTag } from "./HeadingTag";
import { NavigatorTulip } from "./NavigatorTulip";
import { formatDirections, formatHazard } from "./waypointText";

/** A longer hazard would wrap in the notes cell, so only its marks go there, and its text goes below. */
const MAX_INLINE_HAZARD_LENGTH = 16;

export function CompactTile({ row, isLast }: { row: RoadbookRow; isLast: boolean }) {
  const { waypoint } = row;
  const hazard = formatHazard(waypoint);
  const isHazardInline = hazard !== null && hazard.length <= MAX_INLINE_HAZARD_LENGTH;
  const hasHazardBand = hazard !== null && !isHazardInline;
  const isCompactLayout = useIsCompactLayout();
  const tulipSize = isCompactLayout ? 76 : 92;
  const directionsClasses = clsx(
    "uppercase",
    isCompactLayout ? "text-[16px] leading-[18px]" : "text-[19px] leading-[22px]",
  );
  return (
    // The wider border shows that the hazard band belongs to the tile above it.
    <View className={clsx("border-navigator-text", hasHazardBand ? "border-b-[6px]" : "border-b-2")}>
      <View className="flex-row">
        <DistanceCell row={row} size="compact" />
        <View className="items-center justify-center border-navigator-text border-r-2 p-1">
          <NavigatorTulip shape={row.tulip} size={tulipSize} />
        </View>
        <View className="flex-1 justify-between gap-0.5 py-1.5 pr-1.5 pl-2">
          <View>
            {isHazardInline && (
              <Text variant="display" color="navigator-hazard-text" className="text-[20px] uppercase leading-[23px]">
                {hazard}
              </Text>
            )}
            <Text variant="display" color="navigator-text" className={directionsClasses}>
              {hasHazardBand && (
                <Text variant="display" color="navigator-hazard-text" className={directionsClasses}>
                  {`${formatHazardMarks(waypoint.hazardLevel)} `}
                </Text>
              )}
              {formatDirections(row)}
            </Text>
            {waypoint.note !== null && (
              <Text variant="captionStrong" color="navigator-text" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {waypoint.note}
              </Text>
            )}
          </View>
          <View className="flex-row items-center">
            {waypoint.photoId !== null && <Icon icon={Camera} color="navigator-text" />}
            {!isLast && <HeadingTag headingDeg={row.exitHeadingDeg} className="ml-auto" />}
          </View>
        </View>
      </View>
      {hasHazardBand && <HazardBand hazard={hazard} />}
    </View>
  );
}
