import type { SyncStep } from "./types";

/** Runs every step in order, even after a failure, then rejects with the first error. An abort ends it at once. */
export async function runAllSteps(steps: readonly SyncStep[], signal: AbortSignal): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    signal.throwIfAborted();
    await runStep(signal).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
