import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";

import { useIsOnline } from "../../hooks/useIsOnline";
import { useNow } from "../../hooks/useNow";
import { Banner } from "../common/Banner";
import { ErrorState } from "../common/ErrorState";
import { IconButton } from "../common/IconButton";
import { LoadingState } from "../common/LoadingState";
import { SectionLabel } from "../common/SectionLabel";
import { TabScreen } from "../common/TabScreen";
import { useSyncNow } from "../common/useSyncNow";
import { STATUS_REFRESH_INTERVAL_MS } from "./eventStatusLabel";
import { EmptyEventList } from "./list/EmptyEventList";
import { EventCard } from "./list/EventCard";
import { buildEventListItems } from "./list/eventListItems";
import { useEventList } from "./list/useEventList";

export function EventsScreen() {
  const navigation = useNavigation();
  const query = useEventList();
  const now = useNow(STATUS_REFRESH_INTERVAL_MS);
  const isOnline = useIsOnline();
  const { syncNow, isSyncing } = useSyncNow();
  const items = buildEventListItems(query.data?.events ?? [], now);
  const createEvent = () => navigation.navigate("EventForm", {});

  return (
    <TabScreen
      title="Events"
      action={<IconButton icon={Plus} label="Create event" variant="floating" onPress={createEvent} />}
    >
      {query.isPending && <LoadingState label="Loading events" />}
      {query.isError && <ErrorState title="Couldn't load events" onRetry={query.refetch} />}
      {query.isSuccess && items.length === 0 && (
        <EmptyEventList hasFetched={query.data.hasFetched} onCreate={createEvent} onRetry={syncNow} />
      )}
      {query.isSuccess && items.length > 0 && (
        <FlashList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          renderItem={({ item }) =>
            item.kind === "section" ? (
              <SectionLabel title={item.key} className="pt-1.5 pb-2.5" />
            ) : (
              <EventCard event={item.event} now={now} />
            )
          }
          ListHeaderComponent={
            isOnline ? null : (
              <Banner tone="neutral" icon={CloudOff} message="You're offline. Showing saved events." className="mb-2" />
            )
          }
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
          // Anchoring would leave a newly joined event above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isSyncing}
          onRefresh={syncNow}
        />
      )}
    </TabScreen>
  );
}
