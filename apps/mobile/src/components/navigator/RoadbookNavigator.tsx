import Bookmark from "lucide-react-native/icons/bookmark";
import CircleStop from "lucide-react-native/icons/circle-stop";
import { useStore } from "zustand";

import { ActionMenu } from "../common/ActionMenu";
import { Button } from "../common/Button";
import { NavigatorView } from "./NavigatorView";
import type { NavigatorSession } from "./openNavigatorSession";
import { useRoadbookNavigator } from "./useRoadbookNavigator";

export function RoadbookNavigator({ title, session }: { title: string; session: NavigatorSession }) {
  const { store } = session;
  const { rows, restartNavigation } = store.getState();
  const waypointNumber = useStore(store, ({ readout }) => readout.displayedWaypointIndex + 1);
  const { requestLeave, leavePrompt } = useRoadbookNavigator(session);

  return (
    <>
      <NavigatorView
        store={store}
        title={title}
        titleDetail={`${waypointNumber} of ${rows.length}`}
        onClose={requestLeave}
        finishMessage="That was the last waypoint."
        finishActions={
          <>
            <Button
              label="Start again"
              variant="secondary"
              size="large"
              className="flex-1"
              onPress={restartNavigation}
            />
            <Button label="Done" size="large" className="flex-1" onPress={requestLeave} />
          </>
        }
      />
      {leavePrompt && (
        <ActionMenu
          title="Leave the Navigator?"
          onClose={leavePrompt.cancel}
          actions={[
            {
              label: "Continue later",
              description: `Opens again at waypoint ${waypointNumber}`,
              icon: Bookmark,
              onPress: leavePrompt.suspend,
            },
            {
              label: "End navigation",
              description: "Opens again at the start",
              icon: CircleStop,
              onPress: leavePrompt.end,
            },
          ]}
        />
      )}
    </>
  );
}
