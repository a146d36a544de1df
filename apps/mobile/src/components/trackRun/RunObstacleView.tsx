import { CHECKPOINT_REFUSAL_MESSAGES } from "@gravelnote/domain/checkpoints";
import { StackActions, useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Flag from "lucide-react-native/icons/flag";
import Motorbike from "lucide-react-native/icons/motorbike";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useEffect, useState } from "react";

import { formatQuantity, getDistanceQuantity } from "../../formatting/quantities";
import { useLocationAccess } from "../../hooks/useLocationAccess";
import { useRecorder } from "../../hooks/useRecorder";
import type { Recording } from "../../recording/recordingRepository";
import { canSaveRecording } from "../../recording/saveRecording";
import type { RunObstacle } from "../../recording/trackRunner";
import type { TrackRun } from "../../recording/trackRunRepository";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { useShowToast } from "../common/ToastProvider";
import { useAsyncAction } from "../common/useAsyncAction";
import { LocationBlockedView } from "../ride/LocationBlockedView";
import { findLocationBlocker } from "../ride/locationBlockers";
import { computeSavedDistanceM } from "../ride/recordingDistance";
import { formatDefaultRideTitle } from "../ride/rideTitle";
import { FinishDialog } from "./FinishDialog";
import { FINISH_OUTCOME_TITLES } from "./finishText";

type ResolutionProps = { onResolved(): void };

/** Explains why a track cannot start yet, and offers the remedy. */
export function RunObstacleView({ obstacle, onResolved }: { obstacle: RunObstacle } & ResolutionProps) {
  const navigation = useNavigation();
  const backAction = { label: "Back to the event", onPress: navigation.goBack };
  switch (obstacle.status) {
    case "notJoined":
      return (
        <EmptyState
          icon={UserPlus}
          title={CHECKPOINT_REFUSAL_MESSAGES.notJoined}
          message="Choose a category on the event's page, then start the track."
          action={backAction}
        />
      );
    case "notDownloaded":
      return (
        <EmptyState
          icon={Download}
          title="Download needed"
          message="Connect to get this roadbook. After that, the track needs no coverage."
          action={backAction}
        />
      );
    case "locationBlocked":
      return <LocationObstacle onResolved={onResolved} />;
    case "recordingRide":
      return <RecordingObstacle recording={obstacle.recording} onResolved={onResolved} />;
    case "runningOtherTrack":
      return <OtherRunObstacle otherRun={obstacle.otherRun} onResolved={onResolved} />;
  }
}

function LocationObstacle({ onResolved }: ResolutionProps) {
  const { access } = useLocationAccess();
  const blocker = access && findLocationBlocker(access);
  const hasAccess = access !== null && blocker === null;

  useEffect(() => {
    if (hasAccess) onResolved();
  }, [hasAccess, onResolved]);

  return blocker && <LocationBlockedView blocker={blocker} />;
}

function RecordingObstacle({ recording, onResolved }: { recording: Recording } & ResolutionProps) {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const canSave = canSaveRecording(recording);
  const title = formatDefaultRideTitle(recording.startedAt);
  const distanceText = formatQuantity(getDistanceQuantity(computeSavedDistanceM(recording)));
  const ending = useAsyncAction(async () => {
    await (canSave ? recorder.save({ title }) : recorder.discard());
    onResolved();
  }, "Couldn't end your ride. It is still here: free up space on your phone and try again.");

  return (
    <EmptyState
      icon={Motorbike}
      title={canSave ? "Save your ride first" : "A ride is being recorded"}
      message={
        canSave
          ? `You've recorded ${distanceText}. It goes to History as “${title}”, and the track starts a new ride.`
          : "It's too short to save. Starting the track discards it, with any photos and notes."
      }
      action={{
        label: canSave ? "Save ride and start" : "Discard ride and start",
        isLoading: ending.isPending,
        onPress: ending.run,
      }}
    >
      <Button label="Keep recording" variant="plain" className="mt-2" onPress={navigation.goBack} />
    </EmptyState>
  );
}

function OtherRunObstacle({ otherRun, onResolved }: { otherRun: TrackRun } & ResolutionProps) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isFinishing, setIsFinishing] = useState(false);
  const { eventId, trackId, trackName } = otherRun;

  return (
    <EmptyState
      icon={Flag}
      title="You're on another track"
      message={`${trackName} is still being recorded. Finish it to save that ride and start this track.`}
      action={{ label: "Finish that track", onPress: () => setIsFinishing(true) }}
    >
      <Button
        label="Resume that track"
        variant="plain"
        className="mt-2"
        onPress={() => navigation.dispatch(StackActions.replace("TrackRun", { eventId, trackId }))}
      />
      {isFinishing && (
        <FinishDialog
          run={otherRun}
          onCancel={() => setIsFinishing(false)}
          onFinished={({ outcome }) => {
            showToast({ message: `${trackName}: ${FINISH_OUTCOME_TITLES[outcome].toLowerCase()}` });
            onResolved();
          }}
        />
      )}
    </EmptyState>
  );
}
