import { hazardTextSchema, noteSchema } from "@gravelnote/domain/limits";
import type { Waypoint, WaypointDetails } from "@gravelnote/domain/roadbook";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import type { DraftEditing } from "../editor/useDraftEditing";

const textSchema = z.object({ hazardText: hazardTextSchema, note: noteSchema });

/** Applies the sheet's changes to the draft. Text over its limit stays in its field, with an error. */
export function useWaypointForm(waypoint: Waypoint, { applyEdit }: DraftEditing) {
  const form = useForm({
    resolver: zodResolver(textSchema),
    defaultValues: { hazardText: waypoint.hazardText ?? "", note: waypoint.note ?? "" },
  });

  function updateDetails(details: Partial<WaypointDetails>): boolean {
    return applyEdit({ type: "update", waypointId: waypoint.id, details });
  }

  function setText(name: "hazardText" | "note", text: string): void {
    const result = textSchema.shape[name].safeParse(text);
    const isRefused = result.success && !updateDetails({ [name]: result.data || null });
    if (!isRefused) form.setValue(name, text, { shouldValidate: true });
  }

  /** Without a hazard the text is not stored, but it returns if a level is chosen again. */
  function setHazardLevel(hazardLevel: number): void {
    const typedText = hazardTextSchema.safeParse(form.getValues("hazardText")).data ?? waypoint.hazardText;
    form.setValue("hazardText", typedText ?? "", { shouldValidate: true });
    updateDetails({ hazardLevel, hazardText: hazardLevel > 0 && typedText ? typedText : null });
  }

  return { control: form.control, handleSubmit: form.handleSubmit, updateDetails, setText, setHazardLevel };
}
