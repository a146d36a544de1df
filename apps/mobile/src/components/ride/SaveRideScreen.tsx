import { useEffect } from "react";

import { useRecorder } from "../../hooks/useRecorder";
import { useRecording } from "../../hooks/useRecording";
import type { RootScreenProps } from "../../navigation/rootStack";
import { LoadingState } from "../common/LoadingState";
import { useAsyncAction } from "../common/useAsyncAction";
import { SaveRideForm } from "./SaveRideForm";

export function SaveRideScreen({ navigation }: RootScreenProps<"SaveRide">) {
  const recorder = useRecorder();
  const { data: recording } = useRecording();
  const { run: pause } = useAsyncAction(recorder.pause, "Your phone is out of space. Free some up to keep recording.");

  // Going back returns to the paused ride. After Save or Discard there is none, and pausing does nothing.
  useEffect(() => navigation.addListener("beforeRemove", () => pause()), [navigation, pause]);

  // A save can end after Back, when `replace` would replace the tabs.
  function openSavedRide(rideId: string): void {
    if (navigation.isFocused()) navigation.replace("RideDetail", { rideId });
  }

  if (!recording) return <LoadingState label="Finishing your ride" />;
  return <SaveRideForm recording={recording} onSaved={openSavedRide} onDiscarded={navigation.goBack} />;
}
