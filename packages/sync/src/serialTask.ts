export type SerialTask = {
  /** Settles with the outcome of a run that starts after this call. Requests during one run share the next. */
  requestRun(): Promise<void>;
  /** Resolves when every run requested so far has settled. */
  waitUntilIdle(): Promise<void>;
};

export function createSerialTask(run: () => Promise<void>): SerialTask {
  let lastRunSettled = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return {
    requestRun() {
      if (!queuedRun) {
        queuedRun = lastRunSettled.then(() => {
          queuedRun = null;
          return run();
        });
        // Handling the rejection here also lets a caller ignore the returned promise.
        lastRunSettled = queuedRun.catch(() => undefined);
      }
      return queuedRun;
    },
    waitUntilIdle: () => lastRunSettled,
  };
}
