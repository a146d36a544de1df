import { useDatabaseQuery } from "./useDatabaseQuery";
import { useRecorder } from "./useRecorder";

/** `data` is the active recording, or null. It changes with every batch of fixes. */
export function useRecording() {
  const { findRecording } = useRecorder();
  return useDatabaseQuery({ queryKey: ["recording"], tables: ["active_recording"], queryFn: findRecording });
}
