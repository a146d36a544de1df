import { View } from "react-native";

import { formatEventHours } from "../../../formatting/eventHours";
import { useIsCompactLayout } from "../../../hooks/useIsCompactLayout";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import type { UnsentChange } from "../../../repositories/organiser/rejectionRepository";
import { Card } from "../../common/Card";
import { ContentTitle } from "../../common/ContentTitle";
import { ContourBackground } from "../../common/ContourBackground";
import { RouteOutline } from "../../common/RouteOutline";
import { SyncBadge } from "../../common/SyncBadge";
import { Text } from "../../common/Text";
import { EventStatusBadge } from "../../events/EventStatusBadge";
import { useRoadbookPreview } from "../shared/useRoadbookPreview";

type EventHeaderCardProps = { event: OrganisedEvent; now: number; unsentChanges: UnsentChange[] | undefined };

export function EventHeaderCard({ event, now, unsentChanges }: EventHeaderCardProps) {
  const segments = useRoadbookPreview(event.tracks.find((track) => track.roadbookId !== null)?.roadbookId ?? null);
  const isCompact = useIsCompactLayout();
  const { isEnabled } = useSyncStatus();

  function getSyncState(changes: UnsentChange[]) {
    if (changes.length === 0) return "synced";
    if (changes.some(({ errorCode }) => errorCode !== null)) return "error";
    return isEnabled ? "pending" : "local";
  }

  return (
    <Card padding="none">
      <View className="min-h-[88px] flex-row justify-between gap-2 px-3">
        <ContourBackground seed={event.id} />
        <View className="shrink items-start justify-center gap-1.5 py-3">
          <EventStatusBadge event={event} now={now} />
          {unsentChanges && <SyncBadge state={getSyncState(unsentChanges)} />}
        </View>
        {segments.length > 0 && (
          <View>
            <RouteOutline segments={segments} width={isCompact ? 64 : 112} height={88} hasCasing />
          </View>
        )}
      </View>
      <View className="px-4 pt-3 pb-3.5">
        <ContentTitle title={event.name} />
        <Text variant="caption" color="text-muted">
          {formatEventHours(event)}
        </Text>
      </View>
    </Card>
  );
}
