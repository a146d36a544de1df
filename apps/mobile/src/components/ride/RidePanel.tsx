import { computeDurationS } from "@gravelnote/domain/recording";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatElapsedTime, getDistanceQuantity, getSpeedQuantity } from "../../formatting/quantities";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import type { Recording } from "../../recording/recordingRepository";
import { FLOATING_SHADOW } from "../../theme/shadows";
import { Divider } from "../common/Divider";
import { Figure } from "../common/Figure";
import { computeSavedDistanceM } from "./recordingDistance";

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
function getDisplayedDistanceM(recording: Recording): number {
  return recording.status === "recording" ? recording.trackState.distanceM : computeSavedDistanceM(recording);
}

export function RidePanel({ recording, speedMs, now, accessory, children }: RidePanelProps) {
  const isCompact = useIsCompactLayout();
  const isShortScreen = useIsShortScreen();
  const distanceM = recording ? getDisplayedDistanceM(recording) : 0;
  const durationS = recording ? computeDurationS(recording.intervals, now) : 0;
  return (
    <View
      style={FLOATING_SHADOW}
      className={clsx("rounded-t-3xl bg-surface px-4", isShortScreen ? "gap-2 py-3" : "gap-3 py-4")}
    >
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
      {!isShortScreen && <Divider />}
      <View className="min-h-14 flex-row items-center justify-between gap-2">
        <Figure label="Time" value={formatElapsedTime(durationS)} className="shrink" />
        {accessory}
      </View>
      <View className="flex-row gap-2.5">{children}</View>
    </View>
  );
}
