import { useRecorder } from "../../hooks/useRecorder";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { useAsyncAction } from "../common/useAsyncAction";

type DiscardRideDialogProps = { title: string; message: string; onDiscarded(): void; onCancel(): void };

export function DiscardRideDialog({ title, message, onDiscarded, onCancel }: DiscardRideDialogProps) {
  const recorder = useRecorder();
  const discarding = useAsyncAction(async () => {
    await recorder.discard();
    onDiscarded();
  }, "Couldn't discard the ride. Try again.");
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel="Discard ride"
      cancelLabel="Keep ride"
      isDestructive
      isLoading={discarding.isPending}
      onConfirm={discarding.run}
      onCancel={onCancel}
    />
  );
}
