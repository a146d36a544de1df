import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import Route from "lucide-react-native/icons/route";

import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { SectionLabel } from "../common/SectionLabel";
import { useSyncNow } from "../common/useSyncNow";
import { RideCard } from "./RideCard";
import { SyncErrorBanner } from "./SyncErrorBanner";
import { useRideList } from "./useRideList";

export function RideList() {
  const navigation = useNavigation();
  const { status, items, hasSyncError, loadOlderRides, reloadRides } = useRideList();
  const { syncNow, isSyncing } = useSyncNow();

  if (status === "loading") return <LoadingState label="Loading your rides" />;
  if (status === "error") return <ErrorState title="Couldn't load your rides" onRetry={reloadRides} />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon={Route}
        title="No rides yet"
        message="Your rides show up here, even the ones you record with no signal."
        action={{ label: "Record a ride", onPress: () => navigation.navigate("Tabs", { screen: "Ride" }) }}
      />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === "month" ? (
          <SectionLabel title={item.title} detail={item.totals} className="pt-4" />
        ) : (
          <RideCard ride={item.ride} />
        )
      }
      ListHeaderComponent={hasSyncError ? <SyncErrorBanner subject="A ride" className="mt-3" /> : null}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      // Anchoring would leave a newly saved ride above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isSyncing}
      onRefresh={syncNow}
      onEndReached={loadOlderRides}
      onEndReachedThreshold={1}
    />
  );
}
