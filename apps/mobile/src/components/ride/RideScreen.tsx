import { View } from "react-native";

import { useLocationAccess } from "../../hooks/useLocationAccess";
import { useRecording } from "../../hooks/useRecording";
import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { TabScreen } from "../common/TabScreen";
import { LocationBlockedView } from "./LocationBlockedView";
import { findLocationBlocker } from "./locationBlockers";
import { RideControls } from "./RideControls";
import { RideDashboard } from "./RideDashboard";

export function RideScreen() {
  const { data: recording, isError: hasRecordingError, refetch: retryRecording } = useRecording();
  const { access, isError: hasAccessError, retry: retryAccess } = useLocationAccess();

  if (recording === undefined || access === null) {
    return (
      <TabScreen title="Ride">
        {hasRecordingError && <ErrorState title="Couldn't open your ride" onRetry={retryRecording} />}
        {!hasRecordingError && hasAccessError && (
          <ErrorState title="Couldn't check location access" onRetry={retryAccess} />
        )}
        {!hasRecordingError && !hasAccessError && <LoadingState label="Getting ready" />}
      </TabScreen>
    );
  }

  const blocker = findLocationBlocker(access);
  // A ride in progress stays on screen without location access, so that it can still be saved.
  if (!blocker || recording) return <RideDashboard recording={recording} blocker={blocker} />;
  return (
    <TabScreen title="Ride">
      <LocationBlockedView blocker={blocker} />
      <View className="flex-row p-4">
        <RideControls recording={null} isLocationBlocked />
      </View>
    </TabScreen>
  );
}
