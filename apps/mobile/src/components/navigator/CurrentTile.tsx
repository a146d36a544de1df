import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { clsx } from "clsx";
import { View } from "react-native";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { StoredPhoto } from "../common/StoredPhoto";
import { Text } from "../common/Text";
import { DistanceCell } from "./DistanceCell";
import { HazardBand } from "./HazardBand";
import { HeadingTag } from "./HeadingTag";
import { NavigatorTulip } from "./NavigatorTulip";
import { formatDirections, formatHazard } from "./waypointText";

export function CurrentTile({ row, isLast }: { row: RoadbookRow; isLast: boolean }) {
  const { waypoint } = row;
  const hazard = formatHazard(waypoint);
  const isShortScreen = useIsShortScreen();
  return (
    <View className="border-[5px] border-navigator-text">
      <View className="flex-row">
        <DistanceCell row={row} size="large" />
        <View className="flex-1 items-center justify-center py-1 pr-16">
          <NavigatorTulip shape={row.tulip} size={isShortScreen ? 96 : 172} />
          {!isLast && <HeadingTag headingDeg={row.exitHeadingDeg} isLarge className="absolute right-1.5 bottom-2" />}
        </View>
      </View>
      {hazard !== null && <HazardBand hazard={hazard} isCurrent />}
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
              numberOfLines={isShortScreen ? 2 : 3}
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
