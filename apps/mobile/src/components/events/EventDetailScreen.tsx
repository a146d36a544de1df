import FlagOff from "lucide-react-native/icons/flag-off";

import { describeError } from "../../api/describeError";
import type { RootScreenProps } from "../../navigation/rootStack";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { MapHeaderBar } from "../common/MapHeaderBar";
import { StackScreen } from "../common/StackScreen";
import { EventDetailView } from "./detail/EventDetailView";
import { useEventDetail } from "./detail/useEventDetail";
import { useEventRefresh } from "./detail/useEventRefresh";

export function EventDetailScreen({ navigation, route }: RootScreenProps<"EventDetail">) {
  const query = useEventDetail(route.params.eventId);
  const refresh = useEventRefresh(route.params.eventId, query.data === null);
  if (query.data) return <EventDetailView details={query.data} refresh={refresh} />;

  function renderState() {
    if (query.isPending || refresh.isFetching) return <LoadingState label="Opening the event" />;
    if (query.isError) return <ErrorState title="Couldn't open this event" onRetry={query.refetch} />;
    if (refresh.error) {
      const message = describeError(refresh.error);
      return <ErrorState title="Couldn't open this event" message={message} onRetry={refresh.retry} />;
    }
    return (
      <EmptyState
        icon={FlagOff}
        title="This event is gone"
        message="Its organiser has removed it."
        action={{ label: "Back to Events", variant: "strong", onPress: navigation.goBack }}
      />
    );
  }

  return (
    <StackScreen>
      {renderState()}
      <MapHeaderBar />
    </StackScreen>
  );
}
