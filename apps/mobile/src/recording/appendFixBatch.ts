import { MINUTE_MS } from "@gravelnote/domain/durations";
import {
  closeInterval,
  type Fix,
  findIntervalIndex,
  isTrackFull,
  recordFixes,
  type TrackState,
} from "@gravelnote/domain/recording";

import type { Transaction } from "../db/database";
import { deleteBatchesBefore, insertBatch, takeBatchesAfter } from "./batchRepository";
import { deletePointsFrom, insertPoints } from "./pointRepository";
import type { Recording } from "./recordingRepository";

/** How long after newer fixes an out-of-order fix is still merged. It bounds the cost of a merge. */
const REORDER_WINDOW_MS = 15 * MINUTE_MS;

/** Returns the state to continue from and the fixes to apply, undoing any stored batch that `fixes` should precede. */
async function rewindTrack(transaction: Transaction, trackState: TrackState, fixes: Fix[], earliestT: number) {
  const isOutOfOrder = trackState.lastFixT !== null && earliestT < trackState.lastFixT;
  const undoneBatches = isOutOfOrder ? await takeBatchesAfter(transaction, earliestT) : [];
  return {
    priorTrackState: undoneBatches[0]?.priorTrackState ?? trackState,
    fixes: undoneBatches.flatMap((batch) => batch.fixes).concat(fixes),
  };
}

/** Stores the points of `validFixes`, which are in time order, and returns the updated recording. */
export async function appendFixBatch(
  transaction: Transaction,
  recording: Recording,
  validFixes: Fix[],
): Promise<Recording> {
  const { trackState, intervals } = recording;
  const windowStartT = (trackState.lastFixT ?? 0) - REORDER_WINDOW_MS;
  const usableFixes = validFixes.filter(({ t }) => t >= windowStartT && findIntervalIndex(intervals, t) !== -1);
  const [earliestFix] = usableFixes;
  if (!earliestFix || isTrackFull(trackState)) return recording;

  const batch = await rewindTrack(transaction, trackState, usableFixes, earliestFix.t);
  const { state, points } = recordFixes(batch.priorTrackState, intervals, batch.fixes);
  const { lastFixT } = state;
  if (lastFixT === null || lastFixT === batch.priorTrackState.lastFixT) return recording;

  const firstIndex = state.pointCount - points.length;
  const isRewrite = firstIndex < trackState.pointCount;
  if (isRewrite) await deletePointsFrom(transaction, firstIndex);
  await insertPoints(transaction, firstIndex, points);

  // A restart after a first fix that is an outlier deletes points that the earlier states refer to, so none of them can be restored.
  const hasRestarted = firstIndex < batch.priorTrackState.pointCount;
  await deleteBatchesBefore(transaction, hasRestarted ? lastFixT : lastFixT - REORDER_WINDOW_MS);
  if (!hasRestarted) await insertBatch(transaction, { ...batch, lastFixT });

  const updatedRecording = {
    ...recording,
    trackState: state,
    rewriteCount: recording.rewriteCount + Number(isRewrite),
  };
  return isTrackFull(state)
    ? { ...updatedRecording, status: "stopped", intervals: closeInterval(intervals, lastFixT) }
    : updatedRecording;
}
