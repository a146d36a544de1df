import { isTrackFull } from "@gravelnote/domain/recording";
import { useEffect, useState } from "react";

import { useRecorder } from "../../hooks/useRecorder";
import type { Recording } from "../../recording/recordingRepository";
import { useAsyncAction } from "../common/useAsyncAction";
import { formatDefaultRideTitle } from "./rideTitle";

/** Saves a recording that the point limit stopped. Returns true from then until the next ride starts. */
export function useSaveAtPointLimit(recording: Recording | null): boolean {
  const recorder = useRecorder();
  const [hasSaved, setHasSaved] = useState(false);
  const { run: save } = useAsyncAction(async (title: string) => {
    await recorder.save({ title });
    setHasSaved(true);
  }, "This ride reached its longest length and couldn't be saved. Press Stop to try again.");
  const fullRideStartedAt = recording && isTrackFull(recording.trackState) ? recording.startedAt : null;

  useEffect(() => {
    if (fullRideStartedAt !== null) save(formatDefaultRideTitle(fullRideStartedAt));
  }, [fullRideStartedAt, save]);

  if (hasSaved && recording && fullRideStartedAt === null) setHasSaved(false);
  return hasSaved;
}
