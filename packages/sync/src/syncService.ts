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
  /** Syncs now, and rejects if a record of `types` is still pending afterwards. */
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
  const cycleSteps: SyncStep[] = [
    ...pushRoutes.map((route) => (signal: AbortSignal) => pushOutbox(store, route, signal)),
    (signal) => pullChanges(store, fetchPage, signal),
    ...refreshSteps,
  ];

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    for (const listener of listeners) listener();
  }

  function findBlockingError(): RequestError | null {
    if (!status.isEnabled) return new RequestError("unauthorized", { code: "stopped", message: "Sync is stopped" });
    if (!network.isOnline()) return new RequestError("unreachable", { code: "offline", message: "Device is offline" });
    return null;
  }

  async function runCycle(): Promise<void> {
    if (findBlockingError()) return;
    const { signal } = controller;
    updateStatus({ isSyncing: true });
    try {
      await runAllSteps(cycleSteps, signal);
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
      await cycles.requestRun();
      const pendingCount = (await listPendingEntries(store, types)).length;
      if (pendingCount === 0) return;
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
