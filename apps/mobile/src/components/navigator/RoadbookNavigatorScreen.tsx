import { View } from "react-native";

import { useAccount } from "../../contexts/AccountContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDownloadOnOpen } from "../../hooks/useDownloadOnOpen";
import type { RootScreenProps } from "../../navigation/rootStack";
import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { MapHeaderBar } from "../common/MapHeaderBar";
import { DeletedRoadbookState } from "../roadbook/DeletedRoadbookState";
import { openNavigatorSession } from "./openNavigatorSession";
import { RoadbookNavigator } from "./RoadbookNavigator";

function useRoadbookSession(roadbookId: string) {
  const { database, roadbooks } = useAccount();
  const { clock } = useServices();
  return useDatabaseQuery({
    queryKey: ["navigatorSession", roadbookId],
    // The session is a snapshot, so no table change reloads it.
    tables: [],
    async queryFn() {
      const roadbook = await roadbooks.getRoadbook(roadbookId);
      if (!roadbook) return null;
      return {
        title: roadbook.title,
        session: await openNavigatorSession({ database, clock, progressId: roadbookId, roadbook }),
      };
    },
  });
}

export function RoadbookNavigatorScreen({ route }: RootScreenProps<"RoadbookNavigator">) {
  const query = useRoadbookSession(route.params.roadbookId);
  useDownloadOnOpen(route.params.roadbookId);
  if (query.data) return <RoadbookNavigator {...query.data} />;
  return (
    <View className="flex-1 bg-navigator-background">
      {query.isPending && <LoadingState label="Opening the roadbook" />}
      {query.isError && <ErrorState title="Couldn't open this roadbook" onRetry={query.refetch} />}
      {query.isSuccess && <DeletedRoadbookState />}
      <MapHeaderBar />
    </View>
  );
}
