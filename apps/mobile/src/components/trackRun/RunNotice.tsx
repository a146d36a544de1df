import { isTrackFull } from "@gravelnote/domain/recording";
import { useState } from "react";

import { useLocationAccess } from "../../hooks/useLocationAccess";
import { useRecorder } from "../../hooks/useRecorder";
import { useRecording } from "../../hooks/useRecording";
import { useAsyncAction } from "../common/useAsyncAction";
import { StatusBand } from "../navigator/StatusBand";
import { findLocationBlocker } from "../ride/locationBlockers";
import { useDeviceResources } from "../ride/useDeviceResources";

type Notice = { title: string; message: string; action?: { label: string; onPress(): void } };

function useRecordingNotices(): Notice[] {
  const recorder = useRecorder();
  const { data: recording } = useRecording();
  const { access, requestPermission } = useLocationAccess();
  const { lowBatteryLevel, isStorageFull } = useDeviceResources();
  const resuming = useAsyncAction(recorder.resume, "Couldn't resume recording. Check that location is on.");
  // Without location access, the Navigator's own status has the remedy.
  const background = access && !findLocationBlocker(access) ? access.background : null;
  // The Ride tab saves a full recording, which then no longer exists.
  const [hasReachedLimit, setHasReachedLimit] = useState(false);
  if (!hasReachedLimit && recording && isTrackFull(recording.trackState)) setHasReachedLimit(true);

  const notices: (Notice | false)[] = [
    isStorageFull && { title: "Storage is full", message: "Free up space without closing Gravelnote." },
    hasReachedLimit &&
      recording === null && { title: "Ride full and saved", message: "Recording stopped. Checkpoints still count." },
    recording?.status === "paused" && {
      title: "Recording paused",
      message: "Your ride so far is safe.",
      action: { label: "Resume", onPress: resuming.run },
    },
    lowBatteryLevel !== null && { title: "Battery low", message: "Plug in if you can. Your run is safe." },
    background === "undetermined" && {
      title: "Record when locked",
      message: "Allow location all the time.",
      action: { label: "Allow", onPress: () => requestPermission("background") },
    },
    background === "denied" && {
      title: "Keep Gravelnote open",
      message: "Recording will stop when you leave the app.",
    },
  ];
  return notices.filter((notice) => notice !== false);
}

/** Shows the most urgent warning about the recording, which the Ride tab cannot show from under this screen. */
export function RunNotice() {
  const [dismissedTitles, setDismissedTitles] = useState<string[]>([]);
  const notice = useRecordingNotices().find(({ title }) => !dismissedTitles.includes(title));
  if (!notice) return null;
  const dismissAction = { label: "OK", onPress: () => setDismissedTitles([...dismissedTitles, notice.title]) };
  return <StatusBand tone="caution" action={dismissAction} {...notice} />;
}
