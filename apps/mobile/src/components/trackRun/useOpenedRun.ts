import { useAccount } from "../../contexts/AccountContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { openNavigatorSession } from "../navigator/openNavigatorSession";
import { findLocationBlocker } from "../ride/locationBlockers";
import { useTrackRunner } from "./useTrackRunner";

/** Starts or resumes the track's run. `data` is the run with its session, or an obstacle: refetch once that is removed. */
export function useOpenedRun({ eventId, trackId }: { eventId: string; trackId: string }) {
  const { database } = useAccount();
  const { clock, location } = useServices();
  const runner = useTrackRunner();
  return useDatabaseQuery({
    queryKey: ["openedRun", trackId],
    // The run is a snapshot, so no table change reloads it.
    tables: [],
    async queryFn() {
      const isLocationBlocked = findLocationBlocker(await location.getAccess()) !== null;
      const result = await runner.openRun({ eventId, trackId, isLocationBlocked });
      if (result.status !== "running") return result;
      const { roadbook } = result.run;
      return { ...result, session: await openNavigatorSession({ database, clock, progressId: trackId, roadbook }) };
    },
  });
}
