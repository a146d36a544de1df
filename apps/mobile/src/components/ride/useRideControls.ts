import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useRecorder } from "../../hooks/useRecorder";
import type { Recording } from "../../recording/recordingRepository";
import { canSaveRecording } from "../../recording/saveRecording";
import { useAsyncAction } from "../common/useAsyncAction";

export function useRideControls(recording: Recording | null) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const recorder = useRecorder();
  const [isOfferingDiscard, setIsOfferingDiscard] = useState(false);

  const starting = useAsyncAction(async () => {
    await (recording ? recorder.resume() : recorder.start());
    haptics.playFeedback("success");
  }, "Couldn't start recording. Check that location is on and your phone has free space.");

  const pausing = useAsyncAction(async () => {
    await recorder.pause();
    haptics.playFeedback("impact");
  }, "Couldn't pause. Free up space on your phone and try again.");

  const stopping = useAsyncAction(async () => {
    await recorder.stop();
    haptics.playFeedback("impact");
    navigation.navigate("SaveRide");
  }, "Couldn't stop. Free up space on your phone and try again.");

  return {
    isStarting: starting.isPending,
    isOfferingDiscard,
    startOrResume: starting.run,
    pause: pausing.run,
    stop: () => (recording && canSaveRecording(recording) ? stopping.run() : setIsOfferingDiscard(true)),
    closeDiscardOffer: () => setIsOfferingDiscard(false),
  };
}
