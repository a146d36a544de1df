import { createStore } from "zustand/vanilla";

import { getEventDirectory } from "../repositories/photoPaths";
import { createDownloadWriter } from "./downloadWriter";
import { getMapPackName } from "./mapPacks";
import { type DownloadDependencies, type DownloadProgress, runDownload } from "./runDownload";

/** The current attempt, or the failure of the last one. What has been stored is in the database. */
export type DownloadAttempt = ({ status: "running" } & DownloadProgress) | { status: "failed"; error: unknown };

type Dependencies = DownloadDependencies & {
  /** Delivers unsent joins, because the server sends roadbooks only to joined riders. */
  flushJoins(): Promise<void>;
};

/** Runs downloads independently of any screen, at most one for each event. */
export function createEventDownloader({ flushJoins, ...dependencies }: Dependencies) {
  const { accountId, database, files, offlineMaps, downloads } = dependencies;
  const attempts = createStore<Partial<Record<string, DownloadAttempt>>>(() => ({}));
  const tasksByEventId = new Map<string, { controller: AbortController; settled: Promise<void> }>();

  async function runAttempt(eventId: string, signal: AbortSignal): Promise<void> {
    const setAttempt = (attempt: DownloadAttempt | undefined) => attempts.setState({ [eventId]: attempt });
    const onProgress = (progress: DownloadProgress) => setAttempt({ status: "running", ...progress });
    try {
      onProgress({ stage: "roadbooks", fraction: 0 });
      await flushJoins();
      await runDownload(dependencies, { eventId, signal, onProgress });
      setAttempt(undefined);
    } catch (error) {
      setAttempt(signal.aborted ? undefined : { status: "failed", error });
    } finally {
      tasksByEventId.delete(eventId);
    }
  }

  async function pauseDownload(eventId: string): Promise<void> {
    const task = tasksByEventId.get(eventId);
    task?.controller.abort();
    await task?.settled;
  }

  return {
    attempts,
    pauseDownload,

    /** Starts, resumes or updates a download. It never rejects: a failure appears in `attempts`. */
    downloadEvent(eventId: string): Promise<void> {
      const runningTask = tasksByEventId.get(eventId);
      if (runningTask) return runningTask.settled;
      const controller = new AbortController();
      const settled = runAttempt(eventId, controller.signal);
      tasksByEventId.set(eventId, { controller, settled });
      return settled;
    },

    /** Deletes the roadbooks, photos and map. Logs and completions stay. Rejects during a run of one of its tracks. */
    async removeDownload(eventId: string): Promise<void> {
      await pauseDownload(eventId);
      const writer = createDownloadWriter(database, eventId);
      await writer.clearContent((await downloads.getDownload(eventId))?.manifest ?? null);
      await files.deleteDirectory(getEventDirectory(accountId, eventId));
      await offlineMaps.deletePack(getMapPackName(accountId, eventId));
      await writer.deleteDownload();
      attempts.setState({ [eventId]: undefined });
    },

    /** Resolves once no download can write any more. */
    async close(): Promise<void> {
      await Promise.all([...tasksByEventId.keys()].map(pauseDownload));
    },
  };
}
