import { DEFAULT_CHECKPOINT_RADIUS_M } from "@gravelnote/domain/limits";
import { createCheckpointFormSchema, suggestCheckpointCode } from "@gravelnote/domain/organiser";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useForm } from "react-hook-form";

import { useAccount } from "../../../contexts/AccountContext";
import type { TrackPlan } from "../tracks/useTrackPlan";

const DEFAULT_POINTS = 10;

/** Edits the checkpoint with `checkpointId`. If there is none, or another phone removes it, saving adds one. */
export function useCheckpointForm({ track, checkpoints }: TrackPlan, checkpointId: string | undefined) {
  const navigation = useNavigation();
  const repository = useAccount().organiser.checkpoints;
  const saved = checkpoints.find(({ id }) => id === checkpointId);
  const others = useMemo(() => checkpoints.filter(({ id }) => id !== checkpointId), [checkpoints, checkpointId]);
  const usedCodes = others.map(({ code }) => code);
  const form = useForm({
    resolver: zodResolver(createCheckpointFormSchema(usedCodes)),
    defaultValues: {
      code: saved?.code ?? suggestCheckpointCode(usedCodes),
      points: String((saved ?? others.at(-1))?.points ?? DEFAULT_POINTS),
      radiusM: String(saved?.radiusM ?? DEFAULT_CHECKPOINT_RADIUS_M),
      position: saved ? { lat: saved.lat, lon: saved.lon } : null,
    },
  });

  return {
    form,
    others,
    submitForm: (allowLeaving: () => void) =>
      form.handleSubmit(async ({ position, ...values }) => {
        const fields = { ...values, ...position };
        await (saved ? repository.updateCheckpoint(saved.id, fields) : repository.addCheckpoint(track.id, fields));
        allowLeaving();
        navigation.goBack();
      })(),
  };
}
