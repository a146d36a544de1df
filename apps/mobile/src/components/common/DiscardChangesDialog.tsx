import { ConfirmDialog } from "./ConfirmDialog";

type DiscardChangesDialogProps = { onDiscard(): void; onCancel(): void };

export function DiscardChangesDialog({ onDiscard, onCancel }: DiscardChangesDialogProps) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you typed hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
