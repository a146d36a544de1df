import { useAsyncAction } from "./useAsyncAction";

/** Runs any write to this phone's database, and reports a failure. */
export function useSaveAction() {
  const { run, isPending } = useAsyncAction(
    (save: () => Promise<unknown>) => save(),
    "Couldn't save. Nothing has been lost, so try again.",
  );
  return { runSave: run, isSaving: isPending };
}
