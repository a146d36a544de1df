import { decodePreviewLines } from "@gravelnote/domain/recording";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { formatShortDateTime } from "../../formatting/dates";
import { formatQuantity, getDistanceQuantity, getDurationQuantity } from "../../formatting/quantities";
import type { Ride } from "../../repositories/rideRepository";
import { Card } from "../common/Card";
import { Figure } from "../common/Figure";
import { RouteThumbnail } from "../common/RouteThumbnail";
import { SYNC_STATE_DISPLAYS, SyncBadge } from "../common/SyncBadge";
import { Text } from "../common/Text";

export const RideCard = memo(function RideCard({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const date = formatShortDateTime(ride.startedAt);
  const distance = getDistanceQuantity(ride.distanceM);
  const duration = getDurationQuantity(ride.durationS);
  const syncLabel = SYNC_STATE_DISPLAYS[ride.syncState].label;
  return (
    <Card
      padding="compact"
      accessibilityLabel={[ride.title, date, formatQuantity(distance), formatQuantity(duration), syncLabel].join(", ")}
      onPress={() => navigation.navigate("RideDetail", { rideId: ride.id })}
      className="mt-2.5 flex-row items-center gap-3.5"
    >
      <RouteThumbnail segments={decodePreviewLines(ride.previewLines)} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {ride.title}
        </Text>
        <Text variant="caption" color="text-muted">
          {date}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-1">
          <View className="flex-row gap-2.5">
            <Figure size="small" {...distance} />
            <Figure size="small" {...duration} />
          </View>
          <SyncBadge state={ride.syncState} isCompact />
        </View>
      </View>
    </Card>
  );
});
