import type { LatLon } from "@gravelnote/domain/geometry";
import { useEffect, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useRecorder } from "../../hooks/useRecorder";
import { useShowToast } from "../common/ToastProvider";
import { useAsyncAction } from "../common/useAsyncAction";

export function useMediaCapture(onEditMedia: (mediaId: string) => void) {
  const { appState, haptics } = useServices();
  const recorder = useRecorder();
  const showToast = useShowToast();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The rider can grant the permission in Settings, and only another attempt reveals it.
  useEffect(() => appState.subscribe((isActive) => isActive || setIsCameraDenied(false)), [appState]);

  const addingPhoto = useAsyncAction(async (position: LatLon) => {
    const status = await recorder.addPhoto(position);
    setIsCameraDenied(status === "denied");
    if (status === "picked") showToast({ message: "Photo added" });
  }, "Couldn't add the photo. Check that your phone has free space.");

  const addingNote = useAsyncAction(async (position: LatLon) => {
    const mediaId = await recorder.addNote(position);
    haptics.playFeedback("success");
    showToast({ message: "Note placed", action: { label: "Add text", onPress: () => onEditMedia(mediaId) } });
  }, "Couldn't place the note. Check that your phone has free space.");

  return { isCameraDenied, isAddingPhoto: addingPhoto.isPending, addPhoto: addingPhoto.run, addNote: addingNote.run };
}
