import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import Route from "lucide-react-native/icons/route";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState } from "react";
import { View } from "react-native";

import { useAccount } from "../../contexts/AccountContext";
import { formatCount } from "../../formatting/quantities";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { ROADBOOK_LIST_TABLES } from "../../repositories/roadbooks/roadbookRepository";
import { Banner } from "../common/Banner";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { SectionLabel } from "../common/SectionLabel";
import { useSyncNow } from "../common/useSyncNow";
import { SyncErrorBanner } from "../history/SyncErrorBanner";
import { RoadbookCard } from "./list/RoadbookCard";
import { RoadbookMenu } from "./list/RoadbookMenu";

export function RoadbookList({ onShowRides }: { onShowRides(): void }) {
  const navigation = useNavigation();
  const { roadbooks } = useAccount();
  const { syncNow, isSyncing } = useSyncNow();
  const [menuRoadbookId, setMenuRoadbookId] = useState<string | null>(null);
  const { data, isError, refetch } = useDatabaseQuery({
    queryKey: ["roadbooks"],
    tables: ROADBOOK_LIST_TABLES,
    queryFn: async () => ({ saved: await roadbooks.listRoadbooks(), newDrafts: await roadbooks.listNewDrafts() }),
  });

  if (isError) return <ErrorState title="Couldn't load your roadbooks" onRetry={refetch} />;
  if (!data) return <LoadingState label="Loading your roadbooks" />;
  const { saved, newDrafts } = data;
  if (saved.length + newDrafts.length === 0) {
    return (
      <EmptyState
        icon={ScrollText}
        title="No roadbooks yet"
        message="Open a ride and tap Make a roadbook. Its turns, photos and notes become the waypoints."
        action={{ label: "Choose a ride", icon: Route, onPress: onShowRides }}
      />
    );
  }

  const menuRoadbook = saved.find(({ id }) => id === menuRoadbookId);
  const header = (
    <View>
      {saved.some(({ syncState }) => syncState === "error") && (
        <SyncErrorBanner subject="A roadbook" className="mt-3" />
      )}
      {newDrafts.map(({ rideId, title }) => (
        <Banner
          key={rideId}
          icon={ScrollText}
          title={title}
          message="Not saved yet"
          action={{ label: "Continue", onPress: () => navigation.navigate("RoadbookEditor", { rideId }) }}
          className="mt-3"
        />
      ))}
      {saved.length > 0 && <SectionLabel title={formatCount(saved.length, "roadbook")} className="pt-4" />}
    </View>
  );
  return (
    <>
      <FlashList
        data={saved}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RoadbookCard roadbook={item} onOpenMenu={setMenuRoadbookId} />}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isSyncing}
        onRefresh={syncNow}
      />
      {menuRoadbook && <RoadbookMenu roadbook={menuRoadbook} onClose={() => setMenuRoadbookId(null)} />}
    </>
  );
}
