import { describeError } from "../../api/describeError";
import { useSession } from "../../contexts/SessionContext";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { useAsyncAction } from "../common/useAsyncAction";
import { describeUnsentData } from "./syncDescription";

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { signOut } = useSession();
  const { summary } = useSyncStatus();
  const signingOut = useAsyncAction(() => signOut().finally(onClose), describeError);
  const unsentData = summary && describeUnsentData(summary);
  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        unsentData
          ? `${unsentData} will stay on this phone, unsynced, until you sign in here again.`
          : "You'll need a connection to sign in again."
      }
      confirmLabel="Sign out"
      isLoading={signingOut.isPending}
      onConfirm={signingOut.run}
      onCancel={onClose}
    />
  );
}
