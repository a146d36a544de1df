import { describeError, UserFacingError } from "../../api/describeError";
import { useAccount } from "../../contexts/AccountContext";
import { useServices } from "../../contexts/ServicesContext";
import { useAsyncAction } from "./useAsyncAction";

/** A sync that the rider asked for: Sync now, Retry, or pull to refresh. Unlike an automatic one, it reports failure. */
export function useSyncNow() {
  const { retrySync, sync } = useAccount();
  const { network } = useServices();
  const { run, isPending } = useAsyncAction(async () => {
    await retrySync();
    const { isEnabled, error } = sync.getStatus();
    if (!isEnabled) throw new UserFacingError("Sign in again from Profile to sync.");
    if (!network.isOnline()) throw new UserFacingError("You're offline. Sync resumes when you're back in range.");
    if (error) throw error;
  }, describeError);
  return { syncNow: () => run(), isSyncing: isPending };
}
