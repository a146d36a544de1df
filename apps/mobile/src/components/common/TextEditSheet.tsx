import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { DiscardChangesDialog } from "./DiscardChangesDialog";
import { FormTextField } from "./FormTextField";
import { useAsyncAction } from "./useAsyncAction";

type TextEditSheetProps = {
  title: string;
  label: string;
  initialText: string;
  schema: z.ZodType<string, string>;
  placeholder?: string;
  hint?: string;
  isMultiline?: boolean;
  /** The sheet closes when this resolves. After a rejection it stays open with the text. */
  onSave(text: string): Promise<unknown>;
  onClose(): void;
  /** Shown under the field. */
  children?: ReactNode;
};

/** Edits one text value, and asks before discarding typed changes. */
export function TextEditSheet(props: TextEditSheetProps) {
  const { title, label, initialText, schema, isMultiline, onSave, onClose } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({ resolver: zodResolver(z.object({ text: schema })), defaultValues: { text: initialText } });
  const saving = useAsyncAction(async (text: string) => {
    await onSave(text);
    onClose();
  }, "Couldn't save. Your text is still here, so try again.");
  const submitForm = form.handleSubmit(({ text }) => saving.run(text));

  function requestClose() {
    if (form.getValues("text") === initialText) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <BottomSheet
      title={title}
      onClose={requestClose}
      footer={<Button label="Save" isLoading={saving.isPending} onPress={submitForm} className="flex-1" />}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={label}
        placeholder={props.placeholder}
        hint={props.hint}
        multiline={isMultiline}
        autoFocus
        onSubmitEditing={isMultiline ? undefined : () => submitForm()}
      />
      {props.children}
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </BottomSheet>
  );
}
