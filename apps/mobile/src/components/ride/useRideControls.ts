import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useRecorder } from "../../hooks/useRecorder";
import type { Recording } from "../../recording/recordingRepository";
import { canSaveRecording } from "../../recording/saveRecording";
import { useAsyncAction } from "../common/useAsyncAction";

/** Start, Pause and Resume replace each other on screen, so the second press of a double tap would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 700;

export function useRideControls(recording: Recording | null) {
  const navigation = useNavigation();
  const { clock, haptics } = useServices();
  const recorder = useRecorder();
  const [isOfferingDiscard, setIsOfferingDiscard] = useState(false);
  const lastToggledAt = useRef(-Infinity);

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

  function toggleRecording(): void {
    const now = clock.now();
    if (Math.abs(now - lastToggledAt.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastToggledAt.current = now;
    if (recording?.status === "recording") pausing.run();
    else starting.run();
  }

  return {
    isStarting: starting.isPending,
    isOfferingDiscard,
    toggleRecording,
    stop: () => (recording && canSaveRecording(recording) ? stopping.run() : setIsOfferingDiscard(true)),
    closeDiscardOffer: () => setIsOfferingDiscard(false),
  };
}
