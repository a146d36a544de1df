import { useAccount } from "../../contexts/AccountContext";
import type { Media } from "../../repositories/mediaRepository";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { useAsyncAction } from "../common/useAsyncAction";

export function DeleteMediaDialog({ item, onClose }: { item: Media; onClose(): void }) {
  const { media } = useAccount();
  const deletion = useAsyncAction(async () => {
    await media.deleteMedia(item.id);
    onClose();
  }, `Couldn't delete the ${item.kind}. Try again.`);
  return (
    <ConfirmDialog
      title={`Delete this ${item.kind}?`}
      message="It's removed from this ride on all your phones. Roadbooks keep their own copy."
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}
