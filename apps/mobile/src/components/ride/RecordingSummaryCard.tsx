import { computeDurationS } from "@gravelnote/domain/recording";
import { View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { formatNumber, getDistanceQuantity, getDurationQuantity } from "../../formatting/quantities";
import type { MapCamera } from "../../platform/viewTypes";
import type { Recording } from "../../recording/recordingRepository";
import { Card } from "../common/Card";
import { Figure } from "../common/Figure";
import { computeSavedDistanceM } from "./recordingDistance";
import { useLiveTrack } from "./useLiveTrack";
import { useRecordingMedia } from "./useRecordingMedia";

const FIT_CAMERA: MapCamera = { mode: "fit" };

export function RecordingSummaryCard({ recording }: { recording: Recording }) {
  const { MapView, clock } = useServices();
  const lines = useLiveTrack();
  const { markers } = useRecordingMedia();
  return (
    <Card padding="none">
      <View className="h-56">
        <MapView
          accessibilityLabel="Recorded route"
          camera={FIT_CAMERA}
          lines={lines}
          markers={markers}
          isInteractive={false}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 px-4 pt-3.5 pb-3">
        <Figure label="Distance" {...getDistanceQuantity(computeSavedDistanceM(recording))} />
        <Figure label="Time" {...getDurationQuantity(computeDurationS(recording.intervals, clock.now()))} />
        <Figure label="Photos, notes" value={formatNumber(markers.length)} />
      </View>
    </Card>
  );
}
