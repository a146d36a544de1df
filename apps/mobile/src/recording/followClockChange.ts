import { type Fix, shiftIntervals } from "@gravelnote/domain/recording";

import type { Transaction } from "../db/database";
import { replayTrack } from "./appendFixBatch";
import { shiftFixTimes } from "./fixRepository";
import type { RecorderRuntime } from "./recorderRuntime";
import { shiftRecordingMediaTimes } from "./recordingMediaRepository";
import type { Recording } from "./recordingRepository";
import { findSnapshotBefore } from "./snapshotRepository";

/** A smaller change of the clock only reorders a few fixes, which the outlier filter rejects. */
const TOLERANCE_MS = 5_000;
/** The real time between the last activity and the first one after the change is unknown. */
const ASSUMED_GAP_MS = 1_000;

/**
 * If the clock has been set back, moves everything recorded so far to just before `fixes`, or before the present.
 * Otherwise the rest of the ride would fall before Start, or among the fixes that are already stored.
 */
export async function followClockChange(
  transaction: Transaction,
  runtime: RecorderRuntime,
  recording: Recording,
  fixes: readonly Fix[],
): Promise<{ recording: Recording; fixes: readonly Fix[] }> {
  const now = runtime.clock.now();
  if (now >= recording.lastActiveAt - TOLERANCE_MS) return { recording, fixes };
  // A ride that release 1.0.0 started has no snapshot of its start, and cannot be replayed.
  const canReplay = recording.trackState.lastFixT === null || (await findSnapshotBefore(transaction, 1)) !== null;
  if (!canReplay) return { recording, fixes };

  // The batch's last seconds from before the change are now dated in the future.
  const laterFixes = fixes.filter(({ t }) => t <= now + TOLERANCE_MS);
  const resumedAt = laterFixes.reduce((minT, { t }) => Math.min(minT, Math.round(t)), now);
  const shiftMs = resumedAt - ASSUMED_GAP_MS - recording.lastActiveAt;
  await shiftFixTimes(transaction, shiftMs);
  await shiftRecordingMediaTimes(transaction, shiftMs);
  runtime.startedAt = Math.min(runtime.startedAt, resumedAt);
  const shiftedRecording = {
    ...recording,
    startedAt: recording.startedAt + shiftMs,
    intervals: shiftIntervals(recording.intervals, shiftMs),
    lastActiveAt: recording.lastActiveAt + shiftMs,
  };
  return { recording: await replayTrack(transaction, shiftedRecording), fixes: laterFixes };
}
