import { useMemo } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { computeRunTally, type RunTally } from "../../recording/runTally";
import type { TrackRun } from "../../recording/trackRunRepository";
import { CHECKPOINT_LOG_TABLES } from "../../repositories/events/checkpointLogRepository";

/** Returns null until the logs have been read. */
export function useRunTally({ eventId, checkpoints }: TrackRun): RunTally | null {
  const { checkpointLogs } = useAccount();
  const { data: logs } = useDatabaseQuery({
    queryKey: ["runLogs", eventId],
    tables: CHECKPOINT_LOG_TABLES,
    queryFn: () => checkpointLogs.listLogs(eventId),
  });
  return useMemo(() => (logs ? computeRunTally(checkpoints, logs) : null), [checkpoints, logs]);
}
