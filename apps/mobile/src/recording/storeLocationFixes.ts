import { HOUR_MS, MINUTE_MS } from "@gravelnote/domain/durations";
import { type Fix, isTrackFull } from "@gravelnote/domain/recording";

import type { Services } from "../platform/services";
import { appendFixBatch } from "./appendFixBatch";
import { followClockChange } from "./followClockChange";
import { getRecorderRuntime, type RecorderRuntime, registerActivity } from "./recorderRuntime";
import { findRecording, type Recording, upsertRecording } from "./recordingRepository";

/** A fix dated further ahead has a corrupt timestamp, and would make every later fix look out of order. */
const MAX_CLOCK_SKEW_MS = 24 * HOUR_MS;
/** Updates continue this long into a pause, so that delayed batches from before it still arrive. */
const PAUSED_UPDATES_DURATION_MS = 2 * MINUTE_MS;

/**
 * Stores a batch from the location task, with or without a UI.
 * If the write fails, this rejects and keeps the batch in memory for the next call.
 */
export async function storeLocationFixes(
  services: Pick<Services, "databases" | "clock" | "location">,
  fixes: Fix[],
): Promise<void> {
  const { databases, clock, location } = services;
  const database = await databases.openCurrentAccountDatabase();
  if (!database) return location.stopRecordingUpdates();

  const runtime = getRecorderRuntime(database, clock);
  runtime.unstoredBatches.push(fixes.filter((fix) => fix.t <= clock.now() + MAX_CLOCK_SKEW_MS));
  await runtime.mutex.runExclusive(async () => {
    await flushUnstoredBatches(runtime);
    if (!needsLocationUpdates(await findRecording(database))) await location.stopRecordingUpdates();
  });
}

function needsLocationUpdates(recording: Recording | null): boolean {
  if (!recording || isTrackFull(recording.trackState)) return false;
  const pausedAt = recording.intervals[recording.intervals.length - 1]?.endedAt ?? Infinity;
  return recording.lastActiveAt < pausedAt + PAUSED_UPDATES_DURATION_MS;
}

/**
 * Writes each waiting batch in a transaction of its own. The caller holds `runtime.mutex`.
 * A batch that arrives meanwhile is left to its own call, so that a stream of batches cannot starve a command.
 */
export async function flushUnstoredBatches(runtime: RecorderRuntime): Promise<void> {
  const { unstoredBatches, writeStatus } = runtime;
  try {
    for (const batch of [...unstoredBatches]) {
      await storeBatch(runtime, batch);
      unstoredBatches.shift();
    }
    writeStatus.setState({ hasFailed: false });
  } catch (error) {
    writeStatus.setState({ hasFailed: true });
    throw error;
  }
}

function storeBatch(runtime: RecorderRuntime, batch: readonly Fix[]): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    const storedRecording = await findRecording(transaction);
    if (!storedRecording) return;
    const { recording, fixes } = await followClockChange(transaction, runtime, storedRecording, batch);
    // An inaccurate fix adds no point, but it shows that the app was running.
    const deliveredTimes = fixes.map((fix) => Math.round(fix.t)).sort((first, second) => first - second);
    const activeRecording = deliveredTimes.reduce((result, t) => registerActivity(runtime, result, t), recording);
    await upsertRecording(transaction, await appendFixBatch(transaction, activeRecording, fixes));
  });
}
