import type { SyncStore } from "./types";

const CYCLE_INTERVAL_MS = 120_000;
/** Lets a burst of writes share one cycle. */
const WRITE_DELAY_MS = 1_000;

type BooleanSource = { subscribe(listener: (value: boolean) => void): () => void };

export type TriggerSources = {
  store: Pick<SyncStore, "subscribeToWrites">;
  network: BooleanSource & { isOnline(): boolean };
  appState: BooleanSource;
};

/** Calls `requestCycle` every 2 minutes, on reconnection, on foreground and after a write, until `signal` aborts. */
export function watchCycleTriggers(
  { store, network, appState }: TriggerSources,
  requestCycle: () => void,
  signal: AbortSignal,
): void {
  const intervalTimer = setInterval(requestCycle, CYCLE_INTERVAL_MS);
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const subscriptions = [
    network.subscribe((isOnline) => isOnline && requestCycle()),
    appState.subscribe((isActive) => isActive && requestCycle()),
    store.subscribeToWrites(() => {
      clearTimeout(writeTimer);
      if (!signal.aborted) writeTimer = setTimeout(requestCycle, WRITE_DELAY_MS);
    }),
  ];

  signal.addEventListener("abort", () => {
    clearInterval(intervalTimer);
    clearTimeout(writeTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  });
}
