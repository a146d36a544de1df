import { type TriggerSources, watchCycleTriggers } from "./cycleTriggers";
import { pullChanges } from "./pullChanges";
import { listPendingEntries, pushOutbox } from "./pushOutbox";
import { RequestError } from "./requestError";
import { createSerialTask } from "./serialTask";
import { runAllSteps } from "./steps";
import { createTransferRunner } from "./transferRunner";
import type { PageFetcher, PushRoute, SyncStep, SyncStore, TransferQueue } from "./types";

export type SyncServiceOptions = TriggerSources & {
  store: SyncStore;
  /** In order of urgency. */
  pushRoutes: readonly PushRoute[];
  fetchPage: PageFetcher;
  /** Run after the pull, to refresh cached data that other accounts own. */
  refreshSteps: readonly SyncStep[];
  /** Started after each cycle; the next cycle does not wait for them. */
  transferQueues: readonly TransferQueue[];
};

/** `error` is the first failure of the last cycle, or null if that cycle succeeded. */
export type SyncStatus = { isEnabled: boolean; isSyncing: boolean; error: unknown };

export type SyncService = {
  /** Runs a cycle now and on every later trigger. Idempotent. */
  start(): void;
  /** Cancels requests and resolves once nothing is left that could write. */
  stop(): Promise<void>;
  /** Resolves after a cycle that starts later than this call. A failure appears in the status. */
  syncNow(): Promise<void>;
  /** Syncs now, and resolves once the records of `types` are pushed. Rejects if one is pending after the cycle. */
  flushOutbox(types: readonly string[]): Promise<void>;
  /** Runs transfers at once, beside the queues, and rejects with the first failure. */
  transferNow(queue: TransferQueue): Promise<void>;
  /** Resolves when the cycles requested so far, and the transfers that they start, have settled. */
  waitUntilIdle(): Promise<void>;
  getStatus(): SyncStatus;
  subscribe(listener: () => void): () => void;
};

export function createSyncService(options: SyncServiceOptions): SyncService {
  const { store, network, pushRoutes, fetchPage, refreshSteps, transferQueues } = options;
  const listeners = new Set<() => void>();
  let status: SyncStatus = { isEnabled: false, isSyncing: false, error: null };
  // Aborted whenever the service is stopped, as it is initially.
  let controller = new AbortController();
  controller.abort();

  const transfers = createTransferRunner(transferQueues, () => controller.signal);
  const cycles = createSerialTask(runCycle);
  const pushSteps: SyncStep[] = pushRoutes.map((route) => (signal) => pushOutbox(store, route, signal));
  const pullSteps: SyncStep[] = [(signal) => pullChanges(store, fetchPage, signal), ...refreshSteps];
  /** Called after the push steps of the next cycle that starts. */
  const nextPushListeners: (() => void)[] = [];
  /** The push steps of the running cycle, until they settle. */
  let runningPush: Promise<void> | null = null;

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    for (const listener of listeners) listener();
  }

  function findBlockingError(): RequestError | null {
    if (!status.isEnabled) return new RequestError("unauthorized", { code: "stopped", message: "Sync is stopped" });
    if (!network.isOnline()) return new RequestError("unreachable", { code: "offline", message: "Device is offline" });
    return null;
  }

  function runPushSteps(signal: AbortSignal): Promise<void> {
    runningPush = runAllSteps(pushSteps, signal).finally(() => {
      runningPush = null;
    });
    return runningPush;
  }

  async function runCycle(): Promise<void> {
    const pushListeners = nextPushListeners.splice(0);
    async function notifyPushListeners(): Promise<void> {
      for (const listener of pushListeners) listener();
    }
    if (findBlockingError()) return;
    const { signal } = controller;
    updateStatus({ isSyncing: true });
    try {
      await runAllSteps([runPushSteps, notifyPushListeners, ...pullSteps], signal);
      updateStatus({ isSyncing: false, error: null });
    } catch (error) {
      updateStatus({ isSyncing: false, error: signal.aborted ? null : error });
    }
    transfers.startQueues();
  }

  async function waitUntilIdle(): Promise<void> {
    await cycles.waitUntilIdle();
    await transfers.waitUntilIdle();
  }

  return {
    start() {
      if (status.isEnabled) return;
      controller = new AbortController();
      updateStatus({ isEnabled: true, error: null });
      watchCycleTriggers(options, cycles.requestRun, controller.signal);
      cycles.requestRun();
    },
    stop() {
      controller.abort();
      updateStatus({ isEnabled: false });
      return waitUntilIdle();
    },
    syncNow: cycles.requestRun,
    async flushOutbox(types) {
      // If the running cycle sends these records, there is no need to wait for its pull and for another cycle.
      if (runningPush) {
        await runningPush.catch(() => undefined);
        if ((await listPendingEntries(store, types)).length === 0) return;
      }
      const pushed = new Promise<void>((resolve) => nextPushListeners.push(resolve));
      const cycle = cycles.requestRun();
      await Promise.race([pushed, cycle]);
      const pendingCount = (await listPendingEntries(store, types)).length;
      if (pendingCount === 0) return;
      await cycle;
      const message = `${pendingCount} records of types ${types.join(", ")} are still pending`;
      throw findBlockingError() ?? status.error ?? new RequestError("unavailable", { code: "deferred", message });
    },
    async transferNow(queue) {
      const blockingError = findBlockingError();
      if (blockingError) throw blockingError;
      await transfers.runQueue(queue);
    },
    waitUntilIdle,
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
