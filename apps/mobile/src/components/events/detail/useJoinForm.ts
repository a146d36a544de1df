import { displayNameSchema } from "@gravelnote/domain/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import type { RiderEvent } from "../../../repositories/events/riderEvent";

const joinSchema = z.object({
  categoryId: z.string().min(1, "Choose a category"),
  displayName: displayNameSchema.min(1, "Enter the name to show in the results"),
});

export type JoinFormOptions = { event: RiderEvent; displayName: string | null; onClose(): void };

export function useJoinForm({ event, displayName, onClose }: JoinFormOptions) {
  const { participations, profile } = useAccount();
  const { haptics } = useServices();
  const categories = event.categories.filter(({ archived }) => !archived);
  const initialCategory = categories.find(({ id }) => id === event.categoryId || categories.length === 1);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { categoryId: initialCategory?.id ?? "", displayName: displayName ?? "" },
  });

  async function saveEntry(values: z.output<typeof joinSchema>): Promise<void> {
    if (displayName === null) await profile.setDisplayName(values.displayName);
    if (values.categoryId !== event.categoryId) await participations.joinEvent(event.id, values.categoryId);
    haptics.playFeedback("success");
    onClose();
  }

  return {
    control,
    categories,
    hasTypedName: Boolean(formState.dirtyFields.displayName),
    submitForm: handleSubmit(saveEntry),
  };
}
