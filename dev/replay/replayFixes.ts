import { computeTrackDistanceM, type Fix, recordLog } from "@gravelnote/domain/recording";

import { measureUploadBytes } from "./measureUploadBytes";

/** Returns the fields of a file's output line. */
export function replayFixes(fixes: readonly Fix[]) {
  const points = recordLog(fixes);
  return {
    distanceM: Math.round(computeTrackDistanceM(points) * 10) / 10,
    pointCount: points.length,
    uploadBytes: measureUploadBytes(points),
  };
}
