import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { clsx } from "clsx";
import { View } from "react-native";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Text } from "../common/Text";
import { formatLegKm, formatRoadbookKm } from "../roadbook/waypointLabels";

const SIZES = {
  large: {
    cell: "w-[36%] px-2 pt-1 pb-2",
    leg: "text-[22px] leading-[28px]",
    totalFontSize: 50,
    compactTotalFontSize: 36,
  },
  compact: { cell: "w-[31%] p-1.5", leg: "text-[18px] leading-[22px]", totalFontSize: 37, compactTotalFontSize: 30 },
};
/** The font sizes fit "99.99", and a longer total shrinks in proportion. */
const FITTED_DIGIT_COUNT = 4;
const LINE_HEIGHT_RATIO = 1.2;

type DistanceCellProps = { row: RoadbookRow; size: keyof typeof SIZES };

/** The left cell of a roadbook row: the total, the boxed leg and the waypoint's number. */
export function DistanceCell({ row, size }: DistanceCellProps) {
  const { cell, leg, totalFontSize, compactTotalFontSize } = SIZES[size];
  const total = formatRoadbookKm(row.totalM);
  const fullFontSize = useIsCompactLayout() ? compactTotalFontSize : totalFontSize;
  const fontSize = fullFontSize * Math.min(1, FITTED_DIGIT_COUNT / total.replace(".", "").length);
  return (
    <View
      className={clsx(
        "justify-between border-navigator-text border-r-2",
        cell,
        row.isShortLeg && "bg-navigator-short-leg",
      )}
    >
      <Text
        variant="display"
        color="navigator-text"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
        style={{ fontSize, lineHeight: fullFontSize * LINE_HEIGHT_RATIO }}
      >
        {total}
      </Text>
      <View className="flex-row flex-wrap items-end justify-between gap-1">
        <View className="border-2 border-navigator-text px-1.5">
          <Text variant="display" color="navigator-text" className={leg}>
            {formatLegKm(row)}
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
