import { useNavigation } from "@react-navigation/native";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";

import { useActiveRun } from "../../hooks/useActiveRun";
import type { Recording } from "../../recording/recordingRepository";
import { Button } from "../common/Button";
import { DiscardRideDialog } from "./DiscardRideDialog";
import { useRideControls } from "./useRideControls";

type RideControlsProps = { recording: Recording | null; isLocationBlocked: boolean };

/** Start, or Pause or Resume with Stop, for a parent that lays them out in a row. */
export function RideControls({ recording, isLocationBlocked }: RideControlsProps) {
  const navigation = useNavigation();
  const controls = useRideControls(recording);
  const { data: run } = useActiveRun();

  // A Track Run has no Stop: it ends only through Finish, which decides its completion.
  if (run) {
    const isRecording = recording?.status === "recording";
    return (
      <>
        <Button
          label={isRecording ? "Pause" : "Resume"}
          variant="secondary"
          size="large"
          isDisabled={!isRecording && isLocationBlocked}
          onPress={controls.toggleRecording}
          className="min-w-28"
        />
        <Button
          label="Back to track"
          size="large"
          onPress={() => navigation.navigate("TrackRun", { eventId: run.eventId, trackId: run.trackId })}
          className="flex-1"
        />
      </>
    );
  }
  return (
    <>
      {recording?.status === "recording" ? (
        <Button label="Pause" icon={Pause} size="large" onPress={controls.toggleRecording} className="flex-[2]" />
      ) : (
        <Button
          label={recording ? "Resume" : "Start"}
          icon={Play}
          size="large"
          isDisabled={isLocationBlocked}
          isLoading={controls.isStarting}
          onPress={controls.toggleRecording}
          className="flex-[2]"
        />
      )}
      {recording && (
        <Button label="Stop" icon={Square} variant="strong" size="large" onPress={controls.stop} className="min-w-28" />
      )}
      {controls.isOfferingDiscard && (
        <DiscardRideDialog
          title="Too short to save"
          message="This ride has no track yet. Keep it and ride on, or discard it with any photos and notes."
          onDiscarded={controls.closeDiscardOffer}
          onCancel={controls.closeDiscardOffer}
        />
      )}
    </>
  );
}
