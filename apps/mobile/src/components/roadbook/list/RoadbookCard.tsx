import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Navigation from "lucide-react-native/icons/navigation";
import { memo } from "react";
import { Pressable, View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount, formatQuantity, getDistanceQuantity } from "../../../formatting/quantities";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import type { RoadbookSummary } from "../../../repositories/roadbooks/listRoadbooks";
import { Badge } from "../../common/Badge";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Figure } from "../../common/Figure";
import { IconButton } from "../../common/IconButton";
import { RouteThumbnail } from "../../common/RouteThumbnail";
import { SYNC_STATE_DISPLAYS, SyncBadge } from "../../common/SyncBadge";
import { Text } from "../../common/Text";

type RoadbookCardProps = { roadbook: RoadbookSummary; onOpenMenu(roadbookId: string): void };

export const RoadbookCard = memo(function RoadbookCard({ roadbook, onOpenMenu }: RoadbookCardProps) {
  const { id: roadbookId, title, attachment, syncState } = roadbook;
  const navigation = useNavigation();
  const { roadbooks } = useAccount();
  // The key holds the version, so that a change to another roadbook does not decode this route again.
  const { data: previewLine } = useDatabaseQuery({
    queryKey: ["roadbookPreviewLine", roadbookId, roadbook.updatedAt],
    tables: [],
    queryFn: () => roadbooks.getPreviewLine(roadbookId),
  });
  const distance = getDistanceQuantity(roadbook.distanceM);
  const waypointCount = formatCount(roadbook.waypointCount, "waypoint");
  const status = attachment?.isPublished ? "Published" : "Draft";
  const syncLabel = SYNC_STATE_DISPLAYS[syncState].label;

  return (
    <Card padding="compact" className="mt-2.5 gap-2.5">
      <Pressable
        role="button"
        aria-label={[title, status, waypointCount, formatQuantity(distance), syncLabel].join(", ")}
        onPress={() => navigation.navigate("RoadbookEditor", { roadbookId })}
        className="flex-row items-center gap-3.5 active:opacity-70"
      >
        <RouteThumbnail segments={previewLine ? [previewLine] : []} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="text-muted">{`${status} · ${waypointCount}`}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <Figure size="small" {...distance} />
            <SyncBadge state={syncState} isCompact />
          </View>
        </View>
      </Pressable>
      {(attachment || roadbook.hasUnsavedChanges) && (
        <View className="flex-row flex-wrap gap-1.5">
          {attachment && <Badge icon={Flag} label={attachment.eventName} tone="info" />}
          {roadbook.hasUnsavedChanges && <Badge label="Unsaved changes" tone="warning" />}
        </View>
      )}
      <View className="flex-row gap-2">
        <Button
          label="Navigate"
          accessibilityLabel={`Navigate ${title}`}
          icon={Navigation}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate("RoadbookNavigator", { roadbookId })}
          className="flex-1"
        />
        <IconButton
          icon={Ellipsis}
          label={`More actions for ${title}`}
          variant="filled"
          onPress={() => onOpenMenu(roadbookId)}
        />
      </View>
    </Card>
  );
});
