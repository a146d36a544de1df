import { useAccount } from "../contexts/AccountContext";
import { findActiveRun, TRACK_RUN_TABLES } from "../recording/trackRunRepository";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** `data` is the Track Run in progress, open or left, or null. */
export function useActiveRun() {
  const { database } = useAccount();
  return useDatabaseQuery({
    queryKey: ["activeRun"],
    tables: TRACK_RUN_TABLES,
    queryFn: () => findActiveRun(database),
  });
}
