import { excludeDowntime, openInterval } from "./recordingIntervals";
import { createTrackState, finishTrack, recordFixes } from "./trackRecorder";
import type { Fix, TrackPoint } from "./types";

/**
 * Records a complete GPS log as one ride, from its earliest fix to its last.
 * A log does not say whether its device was running, so each gap counts as downtime.
 */
export function recordLog(fixes: readonly Fix[]): TrackPoint[] {
  const times = fixes.map((fix) => Math.round(fix.t)).sort((first, second) => first - second);
  const intervals = times.reduce(
    (result, t, index) => excludeDowntime(result, times[index - 1] ?? t, t),
    openInterval([], times[0] ?? 0),
  );
  const { state, points } = recordFixes(createTrackState(), intervals, fixes);
  return points.concat(finishTrack(state).points);
}
