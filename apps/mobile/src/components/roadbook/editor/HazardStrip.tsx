import type { Waypoint } from "@gravelnote/domain/roadbook";
import { View } from "react-native";

import { Text } from "../../common/Text";
import { formatHazardMarks } from "../waypointLabels";

/** A row's hazard has a line of its own, which extends under the drag handle's column. */
export function HazardStrip({ waypoint }: { waypoint: Waypoint }) {
  return (
    <View className="-mr-12 bg-danger-muted px-3 pt-0.5 pb-1">
      <Text variant="badge" color="danger" numberOfLines={1}>
        {`${formatHazardMarks(waypoint.hazardLevel)} ${waypoint.hazardText ?? ""}`.trim()}
      </Text>
    </View>
  );
}
