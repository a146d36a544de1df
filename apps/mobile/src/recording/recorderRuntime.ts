import { excludeDowntime, type Fix, shortenDowntime } from "@gravelnote/domain/recording";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Database } from "../db/database";
import type { Clock } from "../platform/deviceTypes";
import type { Recording } from "./recordingRepository";

/** The recorder's state that ends with the process. The location task and the UI share it. */
export type RecorderRuntime = {
  database: Database;
  clock: Clock;
  startedAt: number;
  /** Orders each change of the recording with the start or stop of location updates that follows it. */
  mutex: Mutex;
  /** Delivered batches that are not in SQLite yet, oldest first. They accumulate while storage is full. */
  unstoredBatches: (readonly Fix[])[];
  writeStatus: StoreApi<{ hasFailed: boolean }>;
};

// Keyed by connection, the one object that the location task and the UI have in common.
const runtimesByDatabase = new WeakMap<Database, RecorderRuntime>();

export function getRecorderRuntime(database: Database, clock: Clock): RecorderRuntime {
  const runtime = runtimesByDatabase.get(database) ?? {
    database,
    clock,
    startedAt: clock.now(),
    mutex: new Mutex(),
    unstoredBatches: [],
    writeStatus: createStore(() => ({ hasFailed: false })),
  };
  runtimesByDatabase.set(database, runtime);
  return runtime;
}

/** Notes that the app ran at `activeAt`. Silence before this process started is downtime; later, it is a signal gap. */
export function registerActivity(runtime: RecorderRuntime, recording: Recording, activeAt: number): Recording {
  const intervals = shortenDowntime(recording.intervals, activeAt);
  return {
    ...recording,
    intervals: excludeDowntime(intervals, recording.lastActiveAt, Math.min(activeAt, runtime.startedAt)),
    // Never in the future, so that a clock before lastActiveAt is known to have been set back.
    lastActiveAt: Math.max(recording.lastActiveAt, Math.min(activeAt, runtime.clock.now())),
  };
}
