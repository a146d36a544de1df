import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { View } from "react-native";

import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { StoredPhoto } from "../common/StoredPhoto";
import { Text } from "../common/Text";
import { formatRoadbookKm } from "../roadbook/waypointLabels";
import { formatDirections, formatHazard } from "./waypointText";

type WaypointDetailsSheetProps = { row: RoadbookRow; onClose(): void };

/** The photo at full width, and the text that a tile truncates. */
export function WaypointDetailsSheet({ row, onClose }: WaypointDetailsSheetProps) {
  const { note, photoId } = row.waypoint;
  const hazard = formatHazard(row.waypoint);
  return (
    <BottomSheet
      title={`Waypoint ${row.number} · ${formatRoadbookKm(row.totalM)} km`}
      onClose={onClose}
      footer={<Button label="Back to roadbook" variant="strong" size="large" className="flex-1" onPress={onClose} />}
    >
      {photoId !== null && (
        <StoredPhoto
          mediaId={photoId}
          accessibilityLabel={`Photo of waypoint ${row.number}`}
          className="aspect-[4/3] w-full rounded-2xl"
        />
      )}
      <View className="gap-1">
        {hazard !== null && (
          <Text variant="heading" color="navigator-hazard-text" className="uppercase">
            {hazard}
          </Text>
        )}
        <Text variant="heading" className="uppercase">
          {formatDirections(row)}
        </Text>
        {note !== null && <Text variant="subheading">{note}</Text>}
      </View>
    </BottomSheet>
  );
}
