import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import Camera from "lucide-react-native/icons/camera";
import { View } from "react-native";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { DistanceCell } from "./DistanceCell";
import { HeadingTag } from "./HeadingTag";
import { NavigatorTulip } from "./NavigatorTulip";
import { formatDirections, formatHazard } from "./waypointText";

export function CompactTile({ row, isLast }: { row: RoadbookRow; isLast: boolean }) {
  const { waypoint } = row;
  const hazard = formatHazard(waypoint);
  // In a compact layout the hazard has priority, and a taller tile would leave no room for the map.
  const directionsLineCount = useIsCompactLayout() && hazard !== null ? 1 : 2;
  return (
    <View className="min-h-[104px] flex-row border-navigator-text border-b-2">
      <DistanceCell row={row} size="compact" />
      <View className="w-[28%] items-center justify-center border-navigator-text border-r-2">
        <NavigatorTulip shape={row.tulip} size={92} />
      </View>
      <View className="flex-1 justify-between gap-0.5 py-1.5 pr-1.5 pl-2">
        <View>
          {hazard !== null && (
            <Text
              variant="display"
              color="navigator-hazard-text"
              numberOfLines={3}
              className="text-[20px] uppercase leading-[23px]"
            >
              {hazard}
            </Text>
          )}
          <Text
            variant="display"
            color="navigator-text"
            numberOfLines={directionsLineCount}
            className="text-[19px] uppercase leading-[22px]"
          >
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
  );
}
