import { isTrackVisibleToRiders } from "@gravelnote/domain/events";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import EyeOff from "lucide-react-native/icons/eye-off";
import { View } from "react-native";

import { formatCount, getDistanceQuantity } from "../../../formatting/quantities";
import { Banner } from "../../common/Banner";
import { Figure } from "../../common/Figure";
import { ListRow } from "../../common/ListRow";
import { SectionLabel } from "../../common/SectionLabel";
import { DifficultyMeter } from "../../events/DifficultyMeter";
import { RowGroup } from "../shared/RowGroup";
import { RouteMapCard } from "./RouteMapCard";
import { useRoadbookRoute } from "./useRoadbookRoute";
import type { TrackPlan } from "./useTrackPlan";

export function TrackOverview({ plan: { event, track, checkpoints } }: { plan: TrackPlan }) {
  const navigation = useNavigation();
  const { roadbookId } = track;
  const route = useRoadbookRoute(roadbookId).data;
  const totalPoints = checkpoints.reduce((sum, { points }) => sum + points, 0);
  return (
    <View className="gap-3">
      <RouteMapCard route={route} checkpoints={checkpoints} />
      <RowGroup>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2.5">
          <DifficultyMeter difficulty={track.difficulty} />
          {roadbookId !== null && <Figure size="small" {...getDistanceQuantity(track.distanceM)} />}
        </View>
        {roadbookId !== null && (
          <ListRow
            title={track.roadbookTitle ?? "Roadbook"}
            subtitle="See what riders receive, or change it"
            icon={BookOpen}
            hasChevron
            onPress={() => navigation.navigate("RoadbookPreview", { eventId: event.id, trackId: track.id, roadbookId })}
          />
        )}
      </RowGroup>
      {!isTrackVisibleToRiders(track) && (
        <Banner
          icon={EyeOff}
          message={`Riders won't see this track until it has ${roadbookId === null ? "a roadbook" : "a checkpoint"}.`}
        />
      )}
      {checkpoints.length > 0 && (
        <SectionLabel title="Checkpoints" detail={formatCount(totalPoints, "point")} className="mt-2" />
      )}
    </View>
  );
}
