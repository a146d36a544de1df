import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { View } from "react-native";

import { Card } from "../../common/Card";
import { Figure } from "../../common/Figure";
import { StoredPhoto } from "../../common/StoredPhoto";
import { Text } from "../../common/Text";
import { TulipTile } from "../../roadbook/TulipTile";
import { formatRoadbookKm } from "../../roadbook/waypointLabels";

type SharedWaypointCardProps = { row: RoadbookRow; waypointCount: number };

function getWaypointName(number: number, waypointCount: number): string {
  if (number === 1) return "Start";
  return number === waypointCount ? "Finish" : `Waypoint ${number}`;
}

export function SharedWaypointCard({ row, waypointCount }: SharedWaypointCardProps) {
  const { number, waypoint } = row;
  const name = getWaypointName(number, waypointCount);
  return (
    <Card padding="compact" className="gap-3">
      <View className="flex-row items-center gap-3">
        <TulipTile shape={row.tulip} tulipSize={40} />
        <View className="flex-1">
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" color="text-muted">{`${waypoint.lat.toFixed(4)}, ${waypoint.lon.toFixed(4)}`}</Text>
        </View>
        <Figure size="small" value={formatRoadbookKm(row.totalM)} unit="km" />
      </View>
      {waypoint.note && waypoint.note !== name ? <Text>{waypoint.note}</Text> : null}
      {waypoint.photoId !== null && (
        <StoredPhoto
          mediaId={waypoint.photoId}
          accessibilityLabel={`Photo at ${name}`}
          hasStatusText
          className="h-40 w-full rounded-xl"
        />
      )}
    </Card>
  );
}
