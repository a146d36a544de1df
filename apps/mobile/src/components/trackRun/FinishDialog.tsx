import { getFinishOutcome } from "@gravelnote/domain/events";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPinX from "lucide-react-native/icons/map-pin-x";

import { useAccount } from "../../contexts/AccountContext";
import { useServices } from "../../contexts/ServicesContext";
import { formatCount } from "../../formatting/quantities";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useRecording } from "../../hooks/useRecording";
import { canSaveRecording } from "../../recording/saveRecording";
import type { RunSummary } from "../../recording/trackRunner";
import type { TrackRun } from "../../recording/trackRunRepository";
import { Banner } from "../common/Banner";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { useAsyncAction } from "../common/useAsyncAction";
import { describeFinish, formatCheckpointCodes } from "./finishText";
import { useRunTally } from "./useRunTally";
import { useTrackRunner } from "./useTrackRunner";

type FinishDialogProps = { run: TrackRun; onFinished(summary: RunSummary): void; onCancel(): void };

export function FinishDialog({ run, onFinished, onCancel }: FinishDialogProps) {
  const { completions } = useAccount();
  const { haptics } = useServices();
  const runner = useTrackRunner();
  const tally = useRunTally(run);
  const { data: recording } = useRecording();
  const { data: hasCompletion } = useDatabaseQuery({
    queryKey: ["hasCompletion", run.trackId],
    // Not refreshed, so that the completion which Finish stores does not change the text of the open dialog.
    tables: [],
    queryFn: async () => (await completions.listCompletions()).some(({ trackId }) => trackId === run.trackId),
  });
  const finishing = useAsyncAction(async () => {
    const summary = await runner.finishRun(run);
    haptics.playFeedback("success");
    onFinished(summary);
  }, "Couldn't finish. Your ride and checkpoints are still here: free up space on your phone and try again.");

  if (!tally || hasCompletion === undefined) return null;
  const { loggedCount, unloggedCheckpoints } = tally;
  const outcome = getFinishOutcome({ loggedCheckpointCount: loggedCount, hasCompletion });
  return (
    <ConfirmDialog
      title={`Finish ${run.trackName}?`}
      message={describeFinish(outcome, !recording || canSaveRecording(recording))}
      confirmLabel="Finish track"
      cancelLabel="Keep riding"
      isLoading={finishing.isPending}
      onConfirm={finishing.run}
      onCancel={() => {
        if (!finishing.isPending) onCancel();
      }}
    >
      {unloggedCheckpoints.length > 0 ? (
        <Banner
          icon={MapPinX}
          title={`${formatCount(unloggedCheckpoints.length, "checkpoint")} not logged`}
          message={formatCheckpointCodes(unloggedCheckpoints)}
        />
      ) : (
        <Banner tone="success" icon={CircleCheck} title="Every checkpoint logged" />
      )}
    </ConfirmDialog>
  );
}
