import BookOpen from "lucide-react-native/icons/book-open";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount, formatQuantity, getDistanceQuantity } from "../../../formatting/quantities";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import type { RootScreenProps } from "../../../navigation/rootStack";
import type { RoadbookSummary } from "../../../repositories/roadbooks/listRoadbooks";
import { ROADBOOK_LIST_TABLES } from "../../../repositories/roadbooks/roadbookRepository";
import { Badge } from "../../common/Badge";
import { Card } from "../../common/Card";
import { EmptyState } from "../../common/EmptyState";
import { Icon } from "../../common/Icon";
import { RouteThumbnail } from "../../common/RouteThumbnail";
import { StackScreen } from "../../common/StackScreen";
import { Text } from "../../common/Text";
import { CardList } from "../shared/CardList";
import { QueryScreen } from "../shared/QueryScreen";
import { useRoadbookPreview } from "../shared/useRoadbookPreview";

const TITLE = "Choose a roadbook";

export function RoadbookChoiceScreen({ navigation, route }: RootScreenProps<"RoadbookChoice">) {
  const { roadbooks } = useAccount();
  const query = useDatabaseQuery({
    queryKey: ["attachableRoadbooks"],
    tables: ROADBOOK_LIST_TABLES,
    queryFn: roadbooks.listRoadbooks,
  });
  return (
    <QueryScreen title={TITLE} query={query}>
      {(summaries) => (
        <StackScreen title={TITLE}>
          {summaries.length === 0 ? (
            <EmptyState
              icon={BookOpen}
              title="No roadbooks yet"
              message="Record the route, then open the ride in History and turn it into a roadbook. This event is saved."
              action={{
                label: "Open History",
                onPress: () => navigation.navigate("Tabs", { screen: "History" }, { pop: true }),
              }}
            />
          ) : (
            <CardList
              data={summaries}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <RoadbookOption
                  roadbook={item}
                  onPress={() => navigation.navigate("RoadbookPreview", { ...route.params, roadbookId: item.id })}
                />
              )}
            />
          )}
        </StackScreen>
      )}
    </QueryScreen>
  );
}

function RoadbookOption({ roadbook, onPress }: { roadbook: RoadbookSummary; onPress(): void }) {
  const distance = formatQuantity(getDistanceQuantity(roadbook.distanceM));
  return (
    <Card padding="compact" onPress={onPress} className="flex-row items-center gap-3.5">
      <RouteThumbnail segments={useRoadbookPreview(roadbook.id)} />
      <View className="flex-1 items-start">
        <Text variant="subheading" numberOfLines={2}>
          {roadbook.title}
        </Text>
        <Text
          variant="caption"
          color="text-muted"
        >{`${distance} · ${formatCount(roadbook.waypointCount, "waypoint")}`}</Text>
        {roadbook.hasUnsavedChanges && <Badge label="Unsaved changes aren't sent" tone="warning" className="mt-1" />}
      </View>
      <Icon icon={ChevronRight} color="text-muted" />
    </Card>
  );
}
