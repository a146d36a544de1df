import { View } from "react-native";

import type { RootScreenProps } from "../../navigation/rootStack";
import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { MapHeaderBar } from "../common/MapHeaderBar";
import { RunObstacleView } from "./RunObstacleView";
import { TrackRunView } from "./TrackRunView";
import { useOpenedRun } from "./useOpenedRun";

export function TrackRunScreen({ route }: RootScreenProps<"TrackRun">) {
  const { data, isFetching, isError, refetch } = useOpenedRun(route.params);
  if (data?.status === "running") return <TrackRunView run={data.run} session={data.session} />;
  return (
    <View className="flex-1 bg-background">
      {isFetching && <LoadingState label="Opening the track" />}
      {!isFetching && isError && (
        <ErrorState
          title="Couldn't start this track"
          message="Check that location is on and that your phone has free space."
          onRetry={refetch}
        />
      )}
      {!isFetching && !isError && data && <RunObstacleView obstacle={data} onResolved={refetch} />}
      <MapHeaderBar />
    </View>
  );
}
