import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { clsx } from "clsx";
import { View } from "react-native";

import { Text } from "../common/Text";
import { formatRoadbookKm } from "../roadbook/waypointLabels";

// A total of 100 km or more has a sixth character, and takes the smaller size.
const SIZE_CLASSES = {
  large: {
    cell: "w-[36%] p-2",
    total: "text-[50px] leading-[62px]",
    longTotal: "text-[41px] leading-[62px]",
    leg: "text-[22px] leading-[28px]",
  },
  compact: {
    cell: "w-[29%] p-1.5",
    total: "text-[36px] leading-[42px]",
    longTotal: "text-[32px] leading-[42px]",
    leg: "text-[18px] leading-[22px]",
  },
};

type DistanceCellProps = { row: RoadbookRow; size: keyof typeof SIZE_CLASSES };

/** The left cell of a roadbook row: the total, the boxed leg and the waypoint's number. */
export function DistanceCell({ row, size }: DistanceCellProps) {
  const classes = SIZE_CLASSES[size];
  const total = formatRoadbookKm(row.totalM);
  return (
    <View
      className={clsx(
        "justify-between gap-1 border-navigator-text border-r-2",
        classes.cell,
        row.isShortLeg && "bg-navigator-short-leg",
      )}
    >
      <Text
        variant="display"
        color="navigator-text"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={clsx("text-center", total.length > 5 ? classes.longTotal : classes.total)}
      >
        {total}
      </Text>
      <View className="flex-row flex-wrap items-end justify-between gap-1">
        <View className="border-2 border-navigator-text px-1.5">
          <Text variant="display" color="navigator-text" className={classes.leg}>
            {formatRoadbookKm(row.legM)}
          </Text>
        </View>
        <View className="min-w-6 items-center bg-navigator-text px-1">
          <Text variant="display" color="navigator-background" className="text-[17px] leading-[24px]">
            {row.number}
          </Text>
        </View>
      </View>
    </View>
  );
}
