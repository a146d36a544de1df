import { RADIANS_PER_DEGREE } from "@gravelnote/domain/geometry";
import { OTHER_ROAD_ANGLES_DEG, type RoadbookRow } from "@gravelnote/domain/roadbook";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { Pressable, View } from "react-native";

import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";
import { Tulip } from "../Tulip";

const DIAL_RADIUS = 78;
const BUTTON_SIZE = 48;
const DIAL_SIZE = 2 * DIAL_RADIUS + BUTTON_SIZE;

const ROAD_LABELS: Record<(typeof OTHER_ROAD_ANGLES_DEG)[number], string> = {
  0: "Road ahead",
  45: "Road ahead right",
  90: "Road to the right",
  135: "Road behind right",
  180: "Road behind",
  225: "Road behind left",
  270: "Road to the left",
  315: "Road ahead left",
};

type OtherRoadsPickerProps = { row: RoadbookRow; onChange(anglesDeg: number[]): void };

/** A dial of eight directions around the tulip, as the approaching rider sees them. */
export function OtherRoadsPicker({ row, onChange }: OtherRoadsPickerProps) {
  const selectedAnglesDeg = row.waypoint.otherRoadAnglesDeg;

  function toggleRoad(toggledDeg: number): void {
    onChange(
      OTHER_ROAD_ANGLES_DEG.filter((angleDeg) => selectedAnglesDeg.includes(angleDeg) !== (angleDeg === toggledDeg)),
    );
  }

  return (
    <View className="mt-1 items-center gap-2 rounded-2xl border border-border p-3">
      <View className="items-center justify-center" style={{ width: DIAL_SIZE, height: DIAL_SIZE }}>
        <Tulip shape={row.tulip} size={92} />
        {OTHER_ROAD_ANGLES_DEG.map((angleDeg) => {
          const isSelected = selectedAnglesDeg.includes(angleDeg);
          const angleRad = angleDeg * RADIANS_PER_DEGREE;
          return (
            <Pressable
              key={angleDeg}
              role="checkbox"
              aria-label={ROAD_LABELS[angleDeg]}
              aria-checked={isSelected}
              onPress={() => toggleRoad(angleDeg)}
              style={{ left: DIAL_RADIUS * (1 + Math.sin(angleRad)), top: DIAL_RADIUS * (1 - Math.cos(angleRad)) }}
              className={clsx(
                "absolute h-12 w-12 items-center justify-center rounded-full active:opacity-70",
                isSelected ? "bg-text" : "bg-surface-muted",
              )}
            >
              <Icon icon={isSelected ? Check : Plus} size={20} color={isSelected ? "text-inverse" : "text"} />
            </Pressable>
          );
        })}
      </View>
      <Text variant="caption" color="text-muted" className="text-center">
        Mark the roads that the rider doesn't take.
      </Text>
    </View>
  );
}
