import { MINUTE_MS } from "@gravelnote/domain/durations";
import {
  closeInterval,
  createTrackState,
  type Fix,
  findIntervalIndex,
  isTrackFull,
  recordFixes,
  selectValidFixes,
  type TrackState,
} from "@gravelnote/domain/recording";

import type { Transaction } from "../db/database";
import { insertFixes, listFixesAfter } from "./fixRepository";
import { deletePointsFrom, insertPoints } from "./pointRepository";
import type { Recording } from "./recordingRepository";
import {
  deleteSnapshotsFrom,
  deleteSnapshotsWithPoint,
  findSnapshotBefore,
  insertSnapshot,
} from "./snapshotRepository";

const SNAPSHOT_INTERVAL_MS = MINUTE_MS;
/** Bounds the memory of a replay, and the time between its snapshots. */
const PAGE_FIX_COUNT = 300;

/**
 * Stores `fixes` and their points, and returns the updated recording.
 * A batch out of order replays the track from its first fix, so its cost depends on its delay, not on the ride's length.
 */
export async function appendFixBatch(
  transaction: Transaction,
  recording: Recording,
  fixes: readonly Fix[],
): Promise<Recording> {
  const rideFixes = fixes.filter(({ t }) => findIntervalIndex(recording.intervals, Math.round(t)) !== -1);
  if (rideFixes.length === 0 || isTrackFull(recording.trackState)) return recording;
  await insertFixes(transaction, selectValidFixes(rideFixes));

  // Invalid fixes count here, because they can have joined two intervals.
  const earliestT = rideFixes.reduce((minT, { t }) => Math.min(minT, Math.round(t)), Infinity);
  const updatedRecording = await applyStoredFixes(transaction, await rewindTrack(transaction, recording, earliestT));
  const { trackState, intervals } = updatedRecording;
  return isTrackFull(trackState)
    ? { ...updatedRecording, status: "stopped", intervals: closeInterval(intervals, trackState.lastFixT ?? 0) }
    : updatedRecording;
}

/** Builds the whole track again from the stored fixes. */
export async function replayTrack(transaction: Transaction, recording: Recording): Promise<Recording> {
  await deleteSnapshotsFrom(transaction, 0);
  await deletePointsFrom(transaction, 0);
  const rewriteCount = recording.rewriteCount + 1;
  return applyStoredFixes(transaction, { ...recording, trackState: createTrackState(), rewriteCount });
}

/** Returns the track to a state before `t`, if it has passed `t`. */
async function rewindTrack(transaction: Transaction, recording: Recording, t: number): Promise<Recording> {
  if (t >= (recording.trackState.lastFixT ?? 0)) return recording;
  const trackState = await findSnapshotBefore(transaction, t);
  // A ride that release 1.0.0 started has no snapshot from before the app's update.
  if (!trackState) return recording;
  await deleteSnapshotsFrom(transaction, t);
  await deletePointsFrom(transaction, trackState.pointCount);
  return { ...recording, trackState, rewriteCount: recording.rewriteCount + 1 };
}

/** Extends the track with every stored fix that follows it. */
async function applyStoredFixes(transaction: Transaction, recording: Recording): Promise<Recording> {
  let updatedRecording = recording;
  let cursorT: number | undefined = recording.trackState.lastFixT ?? 0;
  while (cursorT !== undefined) {
    const page = await listFixesAfter(transaction, cursorT, PAGE_FIX_COUNT);
    updatedRecording = await applyFixes(transaction, updatedRecording, page);
    cursorT = page[PAGE_FIX_COUNT - 1]?.t;
  }
  return updatedRecording;
}

async function applyFixes(transaction: Transaction, recording: Recording, fixes: Fix[]): Promise<Recording> {
  const { trackState: priorState, intervals, rewriteCount } = recording;
  const { state, points } = recordFixes(priorState, intervals, fixes);
  if (getSnapshotIndex(state) !== getSnapshotIndex(priorState)) await insertSnapshot(transaction, priorState);

  // A segment that restarts after a first fix that is an outlier replaces its stored points.
  const firstIndex = state.pointCount - points.length;
  const hasRestarted = firstIndex < priorState.pointCount;
  if (hasRestarted) {
    await deletePointsFrom(transaction, firstIndex);
    await deleteSnapshotsWithPoint(transaction, firstIndex);
  }
  await insertPoints(transaction, firstIndex, points);
  return { ...recording, trackState: state, rewriteCount: rewriteCount + Number(hasRestarted) };
}

function getSnapshotIndex({ lastFixT }: TrackState): number | null {
  return lastFixT === null ? null : Math.floor(lastFixT / SNAPSHOT_INTERVAL_MS);
}
