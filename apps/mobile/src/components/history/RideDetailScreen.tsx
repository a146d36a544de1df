import RouteOff from "lucide-react-native/icons/route-off";

import type { RootScreenProps } from "../../navigation/rootStack";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { MapHeaderBar } from "../common/MapHeaderBar";
import { StackScreen } from "../common/StackScreen";
import { RideDetail } from "./RideDetail";
import { useRideWithMedia } from "./useRideWithMedia";

export function RideDetailScreen({ navigation, route }: RootScreenProps<"RideDetail">) {
  const query = useRideWithMedia(route.params.rideId);
  if (query.data) return <RideDetail ride={query.data.ride} media={query.data.media} />;
  return (
    <StackScreen>
      {query.isPending && <LoadingState label="Opening the ride" />}
      {query.isError && <ErrorState title="Couldn't open this ride" onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon={RouteOff}
          title="This ride was deleted"
          message="Roadbooks made from it are still in History."
          action={{ label: "Back to History", variant: "strong", onPress: navigation.goBack }}
        />
      )}
      <MapHeaderBar />
    </StackScreen>
  );
}
