import CloudAlert from "lucide-react-native/icons/cloud-alert";

import { useAccount } from "../../../contexts/AccountContext";
import type { UnsentChange } from "../../../repositories/organiser/rejectionRepository";
import { Banner } from "../../common/Banner";
import { useSaveAction } from "../../common/useSaveAction";
import { useSyncNow } from "../../common/useSyncNow";

const SUBJECTS: Record<UnsentChange["type"], string> = {
  event: "the event",
  category: "a category",
  eventTrack: "a track",
  checkpoint: "a checkpoint",
  eventUpdate: "an update",
  logReview: "a review",
  manualLog: "a checkpoint you recorded",
  prize: "a prize",
};

/** The rejections of a removal, which the organiser resolves by keeping the record. */
const REMOVAL_REASONS: Partial<Record<string, string>> = {
  category_has_entrants: "A rider joined this category before your change arrived.",
  last_checkpoint: "It's the last checkpoint of a track that riders can see.",
};

const MAX_BANNER_COUNT = 3;

export function RejectedChanges({ changes = [] }: { changes: UnsentChange[] | undefined }) {
  const { rejections } = useAccount().organiser;
  const { runSave } = useSaveAction();
  const { syncNow } = useSyncNow();

  function describeRejection(change: UnsentChange) {
    const subject = change.name ?? SUBJECTS[change.type];
    const removalReason = REMOVAL_REASONS[change.errorCode ?? ""];
    if (removalReason) {
      const action = { label: "Keep it", onPress: () => runSave(() => rejections.restoreArchived(change)) };
      return { title: `Couldn't remove ${subject}`, message: removalReason, action };
    }
    const message =
      change.errorCode === "limit_exceeded"
        ? "The event has reached its limit. Remove another one, then retry."
        : "Riders don't see this change yet. Edit it, or retry.";
    return { title: `Couldn't sync ${subject}`, message, action: { label: "Retry", onPress: syncNow } };
  }

  return changes
    .filter(({ errorCode }) => errorCode !== null)
    .slice(0, MAX_BANNER_COUNT)
    .map((change) => <Banner key={change.id} tone="danger" icon={CloudAlert} {...describeRejection(change)} />);
}
