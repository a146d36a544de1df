import { useState } from "react";
import { View } from "react-native";

import { useNow } from "../../hooks/useNow";
import type { Recording } from "../../recording/recordingRepository";
import { Text } from "../common/Text";
import type { LocationBlocker } from "./locationBlockers";
import { MediaButtons } from "./MediaButtons";
import { RecordingMediaSheet } from "./RecordingMediaSheet";
import { RideControls } from "./RideControls";
import { RideMap } from "./RideMap";
import { RideNotices } from "./RideNotices";
import { RidePanel } from "./RidePanel";
import { RideStatusPills } from "./RideStatusPills";
import { useMediaCapture } from "./useMediaCapture";
import { useRecordingMedia } from "./useRecordingMedia";
import { useRecordingRecovery } from "./useRecordingRecovery";
import { useRidePosition } from "./useRidePosition";
import { useSaveAtPointLimit } from "./useSaveAtPointLimit";

const CLOCK_TICK_MS = 1000;

type RideDashboardProps = { recording: Recording | null; blocker: LocationBlocker | null };

export function RideDashboard({ recording, blocker }: RideDashboardProps) {
  const now = useNow(CLOCK_TICK_MS);
  const { signal, position, capturePosition, speedMs } = useRidePosition(recording, now);
  const isRecovered = useRecordingRecovery(recording, blocker === null);
  const hasSavedAtLimit = useSaveAtPointLimit(recording);
  const { media, markers } = useRecordingMedia();
  const [editedMediaId, setEditedMediaId] = useState<string | null>(null);
  const editedMedia = media.find(({ id }) => id === editedMediaId);
  const capture = useMediaCapture(setEditedMediaId);

  return (
    <View className="flex-1 bg-map-background">
      <RideMap
        position={position}
        markers={markers}
        hasTrack={recording !== null && recording.trackState.distanceM > 0}
        onMarkerPress={setEditedMediaId}
        pills={
          <RideStatusPills status={recording?.status ?? null} signal={signal} accuracyM={position?.accuracyM ?? 0} />
        }
        notices={
          <RideNotices
            // A notice dismissed on one ride shows again on the next.
            key={recording?.rideId}
            blocker={blocker}
            isSignalLost={signal === "lost" && recording?.status === "recording"}
            isCameraDenied={capture.isCameraDenied && recording !== null}
            isRecovered={isRecovered}
            hasSavedAtLimit={hasSavedAtLimit}
          />
        }
      />
      <RidePanel
        recording={recording}
        speedMs={speedMs}
        now={now}
        accessory={
          recording ? (
            <MediaButtons position={capturePosition} capture={capture} />
          ) : (
            <Text variant="caption" color="text-muted" className="max-w-44 shrink text-right">
              {signal === "good"
                ? "Ready to ride. No mobile coverage needed."
                : "You can start now. Your track begins when GPS is found."}
            </Text>
          )
        }
      >
        <RideControls recording={recording} isLocationBlocked={blocker !== null} />
      </RidePanel>
      {editedMedia && <RecordingMediaSheet media={editedMedia} onClose={() => setEditedMediaId(null)} />}
    </View>
  );
}
