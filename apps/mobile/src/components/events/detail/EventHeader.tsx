import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatEventHours } from "../../../formatting/eventHours";
import type { RiderEvent } from "../../../repositories/events/riderEvent";
import { Badge } from "../../common/Badge";
import { ContentTitle } from "../../common/ContentTitle";
import { SyncBadge } from "../../common/SyncBadge";
import { Text } from "../../common/Text";
import { EventArtwork } from "../EventArtwork";
import { EventStatusBadge } from "../EventStatusBadge";

const ARTWORK_HEIGHT = 128;
const TITLE_BAR_HEIGHT = 64;
const ROUTE_SIZE = { width: 210, height: ARTWORK_HEIGHT - 4 };

/** Past this scroll offset, text would pass under the floating buttons. */
export const TITLE_BAR_SCROLL_OFFSET = ARTWORK_HEIGHT - TITLE_BAR_HEIGHT;

export function EventHeader({ event, now }: { event: RiderEvent; now: number }) {
  const insets = useSafeAreaInsets();
  const categoryName = event.categories.find(({ id }) => id === event.categoryId)?.name;
  return (
    <>
      <View style={{ height: insets.top + ARTWORK_HEIGHT }}>
        <EventArtwork
          event={event}
          routeSize={ROUTE_SIZE}
          routeClassName="absolute inset-x-0 bottom-1.5 items-center"
        />
      </View>
      <View className="px-4 pt-3.5 pb-2.5">
        <View className="mb-1 flex-row flex-wrap gap-1.5">
          <EventStatusBadge event={event} now={now} isCompact={event.categoryId !== null} />
          {event.categoryId !== null && <Badge label={categoryName ? `Joined · ${categoryName}` : "Joined"} />}
          {event.isJoinUnsent && <SyncBadge state="pending" />}
        </View>
        <ContentTitle title={event.name} />
        <Text variant="caption" color="text-muted">
          {formatEventHours(event)}
        </Text>
      </View>
    </>
  );
}

/** Covers the status bar and backs the floating buttons once the artwork has scrolled away. */
export function CollapsedTitleBar({ title }: { title: string }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 top-0 justify-center border-border border-b bg-background px-[76px]"
      style={{ height: insets.top + TITLE_BAR_HEIGHT, paddingTop: insets.top }}
    >
      <Text aria-hidden variant="subheading" numberOfLines={1} className="text-center">
        {title}
      </Text>
    </View>
  );
}
