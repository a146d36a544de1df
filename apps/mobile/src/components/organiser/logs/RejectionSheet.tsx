import { noteSchema } from "@gravelnote/domain/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import { formatCount } from "../../../formatting/quantities";
import type { EventLog } from "../../../repositories/organiser/entryRepository";
import { ChoiceChips } from "../../common/ChoiceChips";
import { FormSheet } from "../../common/FormSheet";
import { FormTextField } from "../../common/FormTextField";
import { formatRiderName } from "../../events/ResultRow";

const rejectionSchema = z.object({ reason: noteSchema });

const COMMON_REASONS = ["Not at the checkpoint", "Outside event hours", "Sent too late", "Simulated location"];

type RejectionSheetProps = {
  logs: readonly EventLog[];
  onReject(reason: string | null): Promise<void>;
  onClose(): void;
};

export function RejectionSheet({ logs, onReject, onClose }: RejectionSheetProps) {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: "" },
  });
  const reason = useWatch({ control, name: "reason" });
  const onlyLog = logs.length === 1 ? logs[0] : undefined;
  // A common reason never replaces typed text.
  const isTyped = reason !== "" && !COMMON_REASONS.includes(reason);
  return (
    <FormSheet
      title={
        onlyLog ? `Reject ${formatRiderName(onlyLog.displayName)}'s log` : `Reject ${formatCount(logs.length, "log")}`
      }
      submitLabel="Reject"
      isDestructive
      hasChanges={formState.isDirty}
      onSubmit={handleSubmit((values) => onReject(values.reason === "" ? null : values.reason).then(onClose))}
      onClose={onClose}
    >
      {!isTyped && (
        <ChoiceChips
          label="Common reasons"
          options={COMMON_REASONS.map((value) => ({ value, label: value }))}
          value={reason}
          onChange={(value) => setValue("reason", value)}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason (optional)"
        hint={onlyLog ? "The rider sees this." : "Each rider sees this."}
        multiline
      />
    </FormSheet>
  );
}
