import { useAccount } from "../contexts/AccountContext";
import { findRecording } from "../recording/recordingRepository";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** `data` is the active recording, or null. It changes with every batch of fixes. */
export function useRecording() {
  const { database } = useAccount();
  return useDatabaseQuery({
    queryKey: ["recording"],
    tables: ["active_recording"],
    queryFn: () => findRecording(database),
  });
}
