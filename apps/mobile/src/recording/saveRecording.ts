import { MAX_RIDE_POINT_COUNT } from "@gravelnote/domain/limits";
import {
  canSaveTrack,
  closeInterval,
  computeDurationS,
  encodeTrack,
  finishTrack,
  summarizeTrack,
} from "@gravelnote/domain/recording";

import type { Transaction } from "../db/database";
import { insertRide } from "../repositories/insertRide";
import type { RecordStore } from "../repositories/records/recordStore";
import { listPoints } from "./pointRepository";
import { listRecordingMedia } from "./recordingMediaRepository";
import { deleteRecording, type Recording } from "./recordingRepository";

export function canSaveRecording({ trackState }: Recording): boolean {
  return canSaveTrack(finishTrack(trackState).state);
}

/** Replaces the recording with a saved ride. In one transaction, a kill leaves exactly one of the two. */
export async function saveRecording(
  transaction: Transaction,
  records: RecordStore,
  recording: Recording,
  { title, now }: { title: string; now: number },
): Promise<void> {
  const { rideId, startedAt, eventTrackId, trackState } = recording;
  if (!canSaveRecording(recording)) throw new Error(`pointCount must be at least 2, got ${trackState.pointCount}`);

  const intervals = closeInterval(recording.intervals, now);
  const endedAt = intervals.reduce((latest, interval) => Math.max(latest, interval.endedAt ?? now), startedAt);
  const storedPoints = await listPoints(transaction, 0, MAX_RIDE_POINT_COUNT);
  const points = storedPoints.concat(finishTrack(trackState).points);
  await insertRide(transaction, records, {
    id: rideId,
    ride: {
      title,
      startedAt,
      endedAt,
      durationS: computeDurationS(intervals, now),
      eventTrackId,
      ...summarizeTrack(points),
    },
    chunks: encodeTrack(points),
    media: await listRecordingMedia(transaction),
  });
  await deleteRecording(transaction);
}
