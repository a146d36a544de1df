import { computeElevationProfile, type TrackPoint } from "@gravelnote/domain/recording";
import { useMemo } from "react";
import { View } from "react-native";

import { getDistanceQuantity, getDurationQuantity, getMetreQuantity } from "../../formatting/quantities";
import type { Ride } from "../../repositories/rideRepository";
import { Card } from "../common/Card";
import { Figure } from "../common/Figure";
import { ElevationChart } from "./ElevationChart";

export function RideFigures({ ride, points }: { ride: Ride; points: TrackPoint[] | null }) {
  const profile = useMemo(() => points && computeElevationProfile(points), [points]);
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Figure label="Distance" {...getDistanceQuantity(ride.distanceM)} className="grow" />
        <Figure label="Time" {...getDurationQuantity(ride.durationS)} className="grow" />
        {ride.climbM !== null && <Figure label="Climb" {...getMetreQuantity(ride.climbM)} />}
      </View>
      {profile && <ElevationChart profile={profile} />}
    </Card>
  );
}
