import type { Waypoint } from "@gravelnote/domain/roadbook";
import { View } from "react-native";

import { Text } from "../../common/Text";
import { formatHazardMarks } from "../waypointLabels";

/** A row's hazard, in full: it is safety information. */
export function HazardStrip({ waypoint }: { waypoint: Waypoint }) {
  return (
    <View className="bg-danger-muted px-3 py-1.5">
      <Text variant="badge" color="danger">
        {`${formatHazardMarks(waypoint.hazardLevel)} ${waypoint.hazardText ?? ""}`.trim()}
      </Text>
    </View>
  );
}
