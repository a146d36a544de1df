import { type ReactNode, useState } from "react";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { DiscardChangesDialog } from "./DiscardChangesDialog";
import { useSaveAction } from "./useSaveAction";

type FormSheetProps = {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  hasChanges: boolean;
  /** Validates the form, saves it and closes the sheet. */
  onSubmit(): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
};

/** A sheet with a submit button, which asks before unsaved changes are discarded. */
export function FormSheet(props: FormSheetProps) {
  const { title, submitLabel, isDestructive, hasChanges, onSubmit, onClose, children } = props;
  const { runSave, isSaving } = useSaveAction();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      title={title}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? "destructive" : "primary"}
          isLoading={isSaving}
          onPress={() => runSave(() => onSubmit())}
          className="flex-1"
        />
      }
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </BottomSheet>
  );
}
