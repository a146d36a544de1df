import type { FinishOutcome } from "@gravelnote/domain/events";
import { decodePreviewLines } from "@gravelnote/domain/recording";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAccount } from "../../contexts/AccountContext";
import { formatNumber, getDistanceQuantity, getDurationQuantity } from "../../formatting/quantities";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import type { RootScreenProps } from "../../navigation/rootStack";
import { RIDE_TABLES } from "../../repositories/rideRepository";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ContourBackground } from "../common/ContourBackground";
import { Divider } from "../common/Divider";
import { Figure } from "../common/Figure";
import { RouteOutline } from "../common/RouteOutline";
import { ScrollContent } from "../common/ScrollContent";
import { StackScreen } from "../common/StackScreen";
import { SyncBadge } from "../common/SyncBadge";
import { Text } from "../common/Text";
import { FINISH_OUTCOME_TITLES } from "./finishText";

const OUTLINE_HEIGHT = 190;
const OUTLINE_MARGIN = 16;
const GUTTER = 16;

const OUTCOME_BANNERS = {
  completed: {
    tone: "success",
    icon: CircleCheck,
    message: "Your points count once the organiser has accepted your checkpoints.",
  },
  alreadyCompleted: { tone: "neutral", icon: Info, message: "A track is completed once. New checkpoints still score." },
  noCheckpointLogged: {
    tone: "warning",
    icon: Info,
    message: "No checkpoint was logged. Start the track again and log one to complete it.",
  },
} as const satisfies Record<FinishOutcome, object>;

export function RunSummaryScreen({ navigation, route }: RootScreenProps<"RunSummary">) {
  const { eventId, trackName, rideId, outcome, checkpointCount, loggedCount, points } = route.params;
  const { rides } = useAccount();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { data: ride } = useDatabaseQuery({
    queryKey: ["runRide", rideId],
    tables: RIDE_TABLES,
    queryFn: () => rides.getRide(rideId),
  });

  return (
    <StackScreen
      footer={
        <>
          {ride && (
            <Button
              label="View ride"
              variant="secondary"
              className="flex-1"
              onPress={() => navigation.replace("RideDetail", { rideId })}
            />
          )}
          <Button label="Done" className="flex-1" onPress={() => navigation.popTo("EventDetail", { eventId })} />
        </>
      }
    >
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        <ScrollContent>
          <View className="pt-3">
            <Text variant="label" color="accent-text">
              {trackName}
            </Text>
            <Text role="heading" variant="largeTitle">
              {FINISH_OUTCOME_TITLES[outcome]}
            </Text>
          </View>
          <Banner {...OUTCOME_BANNERS[outcome]} />
          <Card className="flex-row">
            <Figure
              label="Checkpoints"
              value={`${loggedCount}`}
              unit={`of ${checkpointCount}`}
              size="large"
              className="flex-1"
            />
            <Figure label="Points" value={formatNumber(points)} size="large" className="flex-1" />
          </Card>
          {ride === null && <Banner tone="neutral" icon={Info} message="The ride was too short to save." />}
          {ride && (
            <Card padding="none" className="overflow-hidden">
              <View aria-hidden>
                <ContourBackground seed={rideId} />
                <View style={{ padding: OUTLINE_MARGIN }}>
                  <RouteOutline
                    segments={decodePreviewLines(ride.previewLines)}
                    width={width - 2 * (GUTTER + OUTLINE_MARGIN)}
                    height={OUTLINE_HEIGHT}
                    hasCasing
                  />
                </View>
              </View>
              <View className="gap-3 p-4">
                <View className="flex-row">
                  <Figure label="Distance" {...getDistanceQuantity(ride.distanceM)} className="flex-1" />
                  <Figure label="Time" {...getDurationQuantity(ride.durationS)} className="flex-1" />
                </View>
                <Divider />
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                  <Text variant="bodyStrong">Ride saved to History</Text>
                  <SyncBadge state={ride.syncState} />
                </View>
              </View>
            </Card>
          )}
        </ScrollContent>
      </View>
    </StackScreen>
  );
}
