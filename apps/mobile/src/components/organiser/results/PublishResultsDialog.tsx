import { getEventStatus } from "@gravelnote/domain/events";
import ListChecks from "lucide-react-native/icons/list-checks";
import Timer from "lucide-react-native/icons/timer";

import { describeError } from "../../../api/describeError";
import { useServices } from "../../../contexts/ServicesContext";
import { formatCount } from "../../../formatting/quantities";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Banner } from "../../common/Banner";
import { ConfirmDialog } from "../../common/ConfirmDialog";
import { useShowToast } from "../../common/ToastProvider";
import { useAsyncAction } from "../../common/useAsyncAction";
import type { ResultsState } from "./useResults";

type PublishResultsDialogProps = { event: OrganisedEvent; state: ResultsState; onClose(): void };

export function PublishResultsDialog({ event, state, onClose }: PublishResultsDialogProps) {
  const showToast = useShowToast();
  const { clock } = useServices();
  const publishing = useAsyncAction(async () => {
    const { resultCount } = await state.publishResults();
    onClose();
    showToast({ message: `Results published for ${formatCount(resultCount, "rider")}` });
  }, describeError);

  return (
    <ConfirmDialog
      title={state.publishedAt === null ? "Publish the results?" : "Publish the results again?"}
      message="Everyone sees the standings, and riders can no longer change category. If late logs arrive, you can publish again and the prizes stay."
      confirmLabel="Publish"
      cancelLabel="Not yet"
      isLoading={publishing.isPending}
      onConfirm={() => publishing.run()}
      onCancel={onClose}
    >
      {state.pendingLogCount > 0 && (
        <Banner
          icon={ListChecks}
          message={`${formatCount(state.pendingLogCount, "log")} still to review won't score.`}
        />
      )}
      {getEventStatus(event, clock.now()) !== "closed" && <Banner icon={Timer} message="The event hasn't ended yet." />}
    </ConfirmDialog>
  );
}
