import Flag from "lucide-react-native/icons/flag";
import ListChecks from "lucide-react-native/icons/list-checks";
import LogOut from "lucide-react-native/icons/log-out";
import { useMemo, useState } from "react";

import { formatCount } from "../../formatting/quantities";
import type { TrackRun } from "../../recording/trackRunRepository";
import { ActionMenu } from "../common/ActionMenu";
import { Button } from "../common/Button";
import { NavigatorView } from "../navigator/NavigatorView";
import type { NavigatorSession } from "../navigator/openNavigatorSession";
import { CheckpointButton } from "./CheckpointButton";
import { CheckpointSheet } from "./CheckpointSheet";
import { buildCheckpointOverlay } from "./checkpointOverlay";
import { FinishDialog } from "./FinishDialog";
import { LogAttemptSheet } from "./LogAttemptSheet";
import { RunNotice } from "./RunNotice";
import { useCheckpointInRange } from "./useCheckpointInRange";
import { useCheckpointLogging } from "./useCheckpointLogging";
import { useRunEvent } from "./useRunEvent";
import { useRunExits } from "./useRunExits";
import { useRunTally } from "./useRunTally";

export function TrackRunView({ run, session }: { run: TrackRun; session: NavigatorSession }) {
  const { store } = session;
  const { eventId, trackName, checkpoints } = run;
  const [openLayer, setOpenLayer] = useState<"menu" | "checkpoints" | "finish" | null>(null);
  const { leaveRun, showSummary } = useRunExits(session, () => setOpenLayer("menu"));
  const event = useRunEvent(eventId);
  const tally = useRunTally(run);
  const checkpointInRange = useCheckpointInRange(store, checkpoints, tally);
  const { logCheckpoint, shownAttempt, dismissAttempt } = useCheckpointLogging(eventId, store);
  const mapOverlay = useMemo(() => buildCheckpointOverlay(checkpoints, tally), [checkpoints, tally]);

  const logInRange = checkpointInRange && tally?.logsByCheckpointId.get(checkpointInRange.id);
  const progressText = `${tally?.loggedCount ?? 0} of ${formatCount(checkpoints.length, "checkpoint")}`;
  const attemptSheet = shownAttempt && <LogAttemptSheet {...shownAttempt} event={event} onClose={dismissAttempt} />;
  const closeLayer = () => setOpenLayer(null);
  const openCheckpoints = () => setOpenLayer("checkpoints");
  const openFinish = () => setOpenLayer("finish");

  return (
    <>
      <NavigatorView
        store={store}
        title={progressText}
        onClose={() => setOpenLayer("menu")}
        notice={<RunNotice />}
        mapOverlay={mapOverlay}
        primaryAction={
          checkpointInRange && (
            <CheckpointButton
              code={checkpointInRange.code}
              isLogged={Boolean(logInRange)}
              onPress={() => logCheckpoint(checkpointInRange)}
            />
          )
        }
        finishMessage="Press Finish to end your run."
        finishActions={
          <>
            <Button label="Checkpoints" variant="secondary" size="large" className="grow" onPress={openCheckpoints} />
            <Button
              label="Finish"
              icon={Flag}
              variant={checkpointInRange && !logInRange ? "strong" : "primary"}
              size="large"
              className="grow"
              onPress={openFinish}
            />
          </>
        }
      />
      {openLayer === "menu" && (
        <ActionMenu
          title={trackName}
          onClose={closeLayer}
          actions={[
            { label: "Checkpoints", description: `${progressText} logged`, icon: ListChecks, onPress: openCheckpoints },
            { label: "Finish", description: "End this run and save the ride", icon: Flag, onPress: openFinish },
            { label: "Leave", description: "Recording continues. Resume any time.", icon: LogOut, onPress: leaveRun },
          ]}
        />
      )}
      {openLayer === "checkpoints" && tally ? (
        <CheckpointSheet
          checkpoints={checkpoints}
          tally={tally}
          store={store}
          timeZone={event?.timezone}
          onLog={logCheckpoint}
          onClose={closeLayer}
        >
          {attemptSheet}
        </CheckpointSheet>
      ) : (
        attemptSheet
      )}
      {openLayer === "finish" && <FinishDialog run={run} onFinished={showSummary} onCancel={closeLayer} />}
    </>
  );
}
