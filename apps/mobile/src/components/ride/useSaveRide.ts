import { titleSchema } from "@gravelnote/domain/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useServices } from "../../contexts/ServicesContext";
import { useRecorder } from "../../hooks/useRecorder";
import type { Recording } from "../../recording/recordingRepository";
import { useAsyncAction } from "../common/useAsyncAction";
import { formatDefaultRideTitle } from "./rideTitle";

const saveRideSchema = z.object({ title: titleSchema });

export function useSaveRide(recording: Recording, onSaved: (rideId: string) => void) {
  const { haptics } = useServices();
  const recorder = useRecorder();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(saveRideSchema),
    defaultValues: { title: recording.draftTitle ?? formatDefaultRideTitle(recording.startedAt) },
  });

  // The stored draft only matters after a kill. If its write fails, the form still holds the title.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => recorder.setDraftTitle(values.title).catch(() => undefined),
      }),
    [subscribe, recorder],
  );

  const saving = useAsyncAction(async (title: string) => {
    const rideId = await recorder.save({ title });
    haptics.playFeedback("success");
    onSaved(rideId);
  }, "Couldn't save. Your ride is still here: free up space on your phone and try again.");

  return { control, isSaving: saving.isPending, save: handleSubmit(({ title }) => saving.run(title)) };
}
