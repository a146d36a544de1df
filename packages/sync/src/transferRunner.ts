import { createSerialTask } from "./serialTask";
import { runAllSteps } from "./steps";
import type { Transfer, TransferQueue } from "./types";

/** Drains the queues. They run side by side, so a long download delays no upload. */
export function createTransferRunner(queues: readonly TransferQueue[], getSignal: () => AbortSignal) {
  const activeRunsByKey = new Map<string, Promise<void>>();

  function runTransfer({ key, run }: Transfer, signal: AbortSignal): Promise<void> {
    const activeRun = activeRunsByKey.get(key) ?? run(signal).finally(() => activeRunsByKey.delete(key));
    activeRunsByKey.set(key, activeRun);
    return activeRun;
  }

  async function runQueue({ listTransfers, concurrency = 1 }: TransferQueue): Promise<void> {
    const signal = getSignal();
    if (signal.aborted) return;
    const steps = (await listTransfers()).map((transfer) => () => runTransfer(transfer, signal));
    const workers = Array.from({ length: concurrency }, (_, workerIndex) =>
      runAllSteps(
        steps.filter((_step, index) => index % concurrency === workerIndex),
        signal,
      ),
    );
    // Every worker ends before the first failure is reported, so that nothing writes after the queue is idle.
    await Promise.allSettled(workers);
    await Promise.all(workers);
  }

  const tasks = queues.map((queue) => createSerialTask(() => runQueue(queue)));

  return {
    runQueue,
    /** A failed transfer stays in its queue, and the next call tries it again. */
    startQueues(): void {
      for (const task of tasks) task.requestRun();
    },
    async waitUntilIdle(): Promise<void> {
      await Promise.allSettled([...tasks.map((task) => task.waitUntilIdle()), ...activeRunsByKey.values()]);
    },
  };
}
