import Eye from "lucide-react-native/icons/eye";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount, formatQuantity, getDistanceQuantity } from "../../../formatting/quantities";
import { useDownloadOnOpen } from "../../../hooks/useDownloadOnOpen";
import type { RootScreenProps } from "../../../navigation/rootStack";
import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";
import { ContentTitle } from "../../common/ContentTitle";
import { IconButton } from "../../common/IconButton";
import { StackScreen } from "../../common/StackScreen";
import { Text } from "../../common/Text";
import { useSaveAction } from "../../common/useSaveAction";
import { CardList } from "../shared/CardList";
import { QueryScreen } from "../shared/QueryScreen";
import { RouteMapCard } from "./RouteMapCard";
import { SharedWaypointCard } from "./SharedWaypointCard";
import { type RoadbookRoute, useRoadbookRoute } from "./useRoadbookRoute";
import { useTrackPlan } from "./useTrackPlan";

const TITLE = "What riders receive";

export function RoadbookPreviewScreen({ navigation, route }: RootScreenProps<"RoadbookPreview">) {
  const { roadbookId, ...trackParams } = route.params;
  const { tracks } = useAccount().organiser;
  const { runSave, isSaving } = useSaveAction();
  const query = useRoadbookRoute(roadbookId);
  const plan = useTrackPlan(trackParams).data;
  useDownloadOnOpen(roadbookId);

  async function attachRoadbook(): Promise<void> {
    await tracks.setRoadbook(trackParams.trackId, roadbookId);
    navigation.popTo("EventTrack", trackParams);
  }

  const footer =
    plan?.track.roadbookId === roadbookId && !isSaving ? (
      <Button
        label="Choose another roadbook"
        variant="secondary"
        onPress={() => navigation.navigate("RoadbookChoice", trackParams, { pop: true })}
        className="flex-1"
      />
    ) : (
      <Button
        label="Attach roadbook"
        icon={Link}
        isLoading={isSaving}
        onPress={() => runSave(attachRoadbook)}
        className="flex-1"
      />
    );

  return (
    <QueryScreen title={TITLE} query={query}>
      {(roadbookRoute) => (
        <StackScreen
          title={TITLE}
          headerRight={
            <IconButton
              icon={Pencil}
              label="Edit roadbook"
              onPress={() => navigation.navigate("RoadbookEditor", { roadbookId })}
            />
          }
          footer={plan && footer}
        >
          <CardList
            data={roadbookRoute.rows.filter(
              ({ number, waypoint }) =>
                number === 1 || number === roadbookRoute.rows.length || waypoint.photoId || waypoint.note,
            )}
            keyExtractor={({ waypoint }) => waypoint.id}
            ListHeaderComponent={<PreviewHeader route={roadbookRoute} />}
            renderItem={({ item }) => <SharedWaypointCard row={item} waypointCount={roadbookRoute.rows.length} />}
          />
        </StackScreen>
      )}
    </QueryScreen>
  );
}

function PreviewHeader({ route }: { route: RoadbookRoute }) {
  const { title, distanceM, waypoints } = route.roadbook;
  const counts = [
    formatQuantity(getDistanceQuantity(distanceM)),
    formatCount(waypoints.length, "waypoint"),
    formatCount(waypoints.filter(({ photoId }) => photoId).length, "photo"),
    formatCount(waypoints.filter(({ note }) => note).length, "note"),
  ];
  return (
    <View className="gap-3">
      <View>
        <ContentTitle title={title} />
        <Text variant="caption" color="text-muted">
          {counts.join(" · ")}
        </Text>
      </View>
      <RouteMapCard route={route} />
      <Banner
        tone="info"
        icon={Eye}
        message="Everyone who joins gets the whole route, with these photos and notes. Check that it doesn't start or finish at your home."
      />
    </View>
  );
}
