import { isTrackFull } from "@gravelnote/domain/recording";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useIsAppActive } from "../../hooks/useIsVisible";
import { useRecorder } from "../../hooks/useRecorder";
import type { Recording } from "../../recording/recordingRepository";
import { useAsyncAction } from "../common/useAsyncAction";

/**
 * Restarts location updates on each foreground, and returns to Save Ride if the app was killed there.
 * Returns whether `recording` is one that an earlier launch started.
 */
export function useRecordingRecovery(recording: Recording | null, hasLocationAccess: boolean): boolean {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const isAppActive = useIsAppActive();
  const [recordingAtLaunch] = useState(recording);
  const { run: recover } = useAsyncAction(
    recorder.recover,
    "Couldn't restart GPS recording. Your ride so far is safe: pause it, then resume.",
  );

  useEffect(() => {
    if (isAppActive && hasLocationAccess) recover();
  }, [isAppActive, hasLocationAccess, recover]);

  useEffect(() => {
    if (recordingAtLaunch?.status === "stopped" && !isTrackFull(recordingAtLaunch.trackState)) {
      navigation.navigate("SaveRide");
    }
  }, [navigation, recordingAtLaunch]);

  return recording !== null && recording.rideId === recordingAtLaunch?.rideId;
}
