import { DIFFICULTIES } from "@gravelnote/domain/events";
import { nameSchema } from "@gravelnote/domain/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { useAccount } from "../../../contexts/AccountContext";
import type { EventTrack } from "../../../repositories/organiser/organisedEvent";
import type { TrackFields } from "../../../repositories/organiser/trackRepository";
import { Chip } from "../../common/Chip";
import { Field } from "../../common/Field";
import { FormSheet } from "../../common/FormSheet";
import { FormTextField } from "../../common/FormTextField";
import { DIFFICULTY_LABELS } from "../../events/DifficultyMeter";

const trackSchema = z.object({ name: nameSchema, difficulty: z.enum(DIFFICULTIES) });

type TrackSheetProps = { eventId: string; track: EventTrack | null; onClose(): void };

/** Edits `track`, or adds a track and opens it. */
export function TrackSheet({ eventId, track, onClose }: TrackSheetProps) {
  const navigation = useNavigation();
  const { tracks } = useAccount().organiser;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(trackSchema),
    defaultValues: { name: track?.name ?? "", difficulty: track?.difficulty ?? "intermediate" },
  });
  const { field: difficulty } = useController({ control, name: "difficulty" });

  async function saveTrack(fields: TrackFields): Promise<void> {
    if (track) await tracks.updateTrack(track.id, fields);
    else navigation.navigate("EventTrack", { eventId, trackId: await tracks.addTrack(eventId, fields) });
    onClose();
  }

  return (
    <FormSheet
      title={track ? "Edit track" : "New track"}
      submitLabel={track ? "Save" : "Continue"}
      hasChanges={formState.isDirty}
      onSubmit={handleSubmit(saveTrack)}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Track name" autoCapitalize="words" autoFocus={!track} />
      <Field label="Difficulty">
        <View role="radiogroup" aria-label="Difficulty" className="flex-row flex-wrap gap-2">
          {DIFFICULTIES.map((value) => (
            <Chip
              key={value}
              label={DIFFICULTY_LABELS[value]}
              isSelected={value === difficulty.value}
              onPress={() => difficulty.onChange(value)}
              className="grow basis-2/5"
            />
          ))}
        </View>
      </Field>
    </FormSheet>
  );
}
