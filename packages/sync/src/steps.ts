import type { SyncStep } from "./types";

/** React Native's `AbortSignal` lacks this method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("Sync was cancelled");
}

/** Runs every step in order, even after a failure, then rejects with the first error. An abort ends it at once. */
export async function runAllSteps(steps: readonly SyncStep[], signal: AbortSignal): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    throwIfAborted(signal);
    await runStep(signal).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
