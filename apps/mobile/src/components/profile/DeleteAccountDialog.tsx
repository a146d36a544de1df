import { currentPasswordSchema } from "@gravelnote/domain/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { describeError } from "../../api/describeError";
import { useSession } from "../../contexts/SessionContext";
import { CURRENT_PASSWORD_INPUT_PROPS } from "../auth/inputProps";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { FormTextField } from "../common/FormTextField";

const formSchema = z.object({ password: currentPasswordSchema });

export function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { deleteAccount } = useSession();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: "" } });
  const submitForm = form.handleSubmit(({ password }) =>
    deleteAccount(password).catch((error) => form.setError("password", { message: describeError(error) })),
  );
  return (
    <ConfirmDialog
      title="Delete your account?"
      message="This erases your rides, roadbooks, photos and results for good. Your events that others joined stay, closed."
      confirmLabel="Delete account"
      isDestructive
      isLoading={form.formState.isSubmitting}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextField control={form.control} name="password" {...CURRENT_PASSWORD_INPUT_PROPS} enterKeyHint="done" />
    </ConfirmDialog>
  );
}
