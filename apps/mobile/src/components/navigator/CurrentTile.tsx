import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { clsx } from "clsx";
import { View } from "react-native";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { StoredPhoto } from "../common/StoredPhoto";
import { Text } from "../common/Text";
import { DistanceCell } from "./DistanceCell";
import { HeadingTag } from "./HeadingTag";
import { NavigatorTulip } from "./NavigatorTulip";
import { formatDirections, formatHazard } from "./waypointText";

/** A longer hazard is set in smaller type, so that all of it shows. */
const MAX_LARGE_HAZARD_LENGTH = 40;

export function CurrentTile({ row, isLast }: { row: RoadbookRow; isLast: boolean }) {
  const { waypoint } = row;
  const hazard = formatHazard(waypoint);
  const isCompactLayout = useIsCompactLayout();
  return (
    <View className="border-[5px] border-navigator-text">
      <View className="flex-row">
        <DistanceCell row={row} size="large" />
        <View className="flex-1 items-center justify-center py-1 pr-16">
          <NavigatorTulip shape={row.tulip} size={isCompactLayout ? 112 : 172} />
          {!isLast && <HeadingTag headingDeg={row.exitHeadingDeg} isLarge className="absolute right-1.5 bottom-2" />}
        </View>
      </View>
      {hazard !== null && (
        <View className="bg-navigator-hazard px-3 py-1">
          <Text
            variant="display"
            color="navigator-on-hazard"
            className={clsx(
              "uppercase",
              hazard.length > MAX_LARGE_HAZARD_LENGTH ? "text-[20px] leading-[23px]" : "text-[28px] leading-[32px]",
            )}
          >
            {hazard}
          </Text>
        </View>
      )}
      <View
        className={clsx(
          "flex-row items-center gap-2 py-2 pr-2 pl-3",
          hazard === null && "border-navigator-text border-t-2",
        )}
      >
        <View className="flex-1">
          <Text variant="heading" color="navigator-text" className="uppercase">
            {formatDirections(row)}
          </Text>
          {waypoint.note !== null && (
            <Text
              variant="subheading"
              color="navigator-text"
              numberOfLines={isCompactLayout ? 2 : 3}
              maxFontSizeMultiplier={1.3}
            >
              {waypoint.note}
            </Text>
          )}
        </View>
        {waypoint.photoId !== null && (
          <StoredPhoto
            mediaId={waypoint.photoId}
            accessibilityLabel={`Photo of waypoint ${row.number}`}
            className="h-[60px] w-20 rounded-xl"
          />
        )}
      </View>
    </View>
  );
}
