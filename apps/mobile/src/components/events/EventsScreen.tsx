import Flag from "lucide-react-native/icons/flag";

import { EmptyState } from "../common/EmptyState";
import { TabScreen } from "../common/TabScreen";

export function EventsScreen() {
  return (
    <TabScreen title="Events">
      <EmptyState
        icon={Flag}
        title="No events yet"
        message="Rallies show up here as soon as an organiser publishes one."
      />
    </TabScreen>
  );
}
