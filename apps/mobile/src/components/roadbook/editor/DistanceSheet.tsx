import { createNumberSchema } from "@gravelnote/domain/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { BottomSheet } from "../../common/BottomSheet";
import { Button } from "../../common/Button";
import { FormTextField } from "../../common/FormTextField";
import { formatRoadbookKm } from "../waypointLabels";

type DistanceSheetProps = { lengthM: number; onAdd(distanceM: number): void; onClose(): void };

/** Adds a waypoint from an odometer reading. It is also the way to add one with a screen reader. */
export function DistanceSheet({ lengthM, onAdd, onClose }: DistanceSheetProps) {
  const lengthKm = formatRoadbookKm(lengthM);
  const form = useForm({
    resolver: zodResolver(z.object({ distanceKm: createNumberSchema({ min: 0, max: Number(lengthKm) }) })),
    defaultValues: { distanceKm: "" },
  });
  const submitForm = form.handleSubmit(({ distanceKm }) => onAdd(distanceKm * 1000));
  return (
    <BottomSheet
      title="Add a waypoint"
      onClose={onClose}
      footer={<Button label="Add waypoint" onPress={submitForm} className="flex-1" />}
    >
      <FormTextField
        control={form.control}
        name="distanceKm"
        label="Kilometres along the track"
        hint={`The track is ${lengthKm} km long.`}
        keyboardType="decimal-pad"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
