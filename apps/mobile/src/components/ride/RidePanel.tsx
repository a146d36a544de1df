import { computeDurationS, finishTrack } from "@gravelnote/domain/recording";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatElapsedTime, getDistanceQuantity, getSpeedQuantity } from "../../formatting/quantities";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import type { Recording } from "../../recording/recordingRepository";
import { FLOATING_SHADOW } from "../../theme/shadows";
import { Divider } from "../common/Divider";
import { Figure } from "../common/Figure";

type RidePanelProps = {
  recording: Recording | null;
  speedMs: number | null;
  now: number;
  /** Shown beside the elapsed time. */
  accessory: ReactNode;
  /** The main controls, in a row. */
  children: ReactNode;
};

/** A paused ride shows the distance that it would be saved with. */
function getDisplayedDistanceM({ status, trackState }: Recording): number {
  return status === "recording" ? trackState.distanceM : finishTrack(trackState).state.distanceM;
}

export function RidePanel({ recording, speedMs, now, accessory, children }: RidePanelProps) {
  const isCompact = useIsCompactLayout();
  const distanceM = recording ? getDisplayedDistanceM(recording) : 0;
  const durationS = recording ? computeDurationS(recording.intervals, now) : 0;
  return (
    <View style={FLOATING_SHADOW} className="gap-3 rounded-t-3xl bg-surface p-4">
      <View className="-mb-2 flex-row items-end justify-between gap-3">
        <Figure
          label="Distance"
          {...getDistanceQuantity(distanceM)}
          size={isCompact ? "large" : "hero"}
          className="shrink"
        />
        <Figure
          label="Speed"
          {...getSpeedQuantity(speedMs)}
          size="large"
          align="end"
          className={isCompact ? undefined : "pb-1.5"}
        />
      </View>
      <Divider />
      <View className="min-h-14 flex-row items-center justify-between gap-2">
        <Figure label="Time" value={formatElapsedTime(durationS)} className="shrink" />
        {accessory}
      </View>
      <View className="flex-row gap-2.5">{children}</View>
    </View>
  );
}
