import { View } from "react-native";

import { formatNumber, getTotalDistanceQuantity } from "../../formatting/quantities";
import type { RideTotals } from "../../repositories/historyRepository";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { Figure } from "../common/Figure";

type Totals = RideTotals & { joinedEventCount: number; completedTrackCount: number };

export function StatisticsCard({ totals }: { totals: Totals }) {
  return (
    <Card className="gap-3">
      <Figure label="Total distance" size="huge" {...getTotalDistanceQuantity(totals.distanceM)} />
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Figure label="Rides" value={formatNumber(totals.rideCount)} />
        <Figure label="Events joined" value={formatNumber(totals.joinedEventCount)} />
        <Figure label="Tracks completed" value={formatNumber(totals.completedTrackCount)} />
      </View>
    </Card>
  );
}
