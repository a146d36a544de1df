import { computeTrackDistanceM, type Fix, recordLog, type TrackPoint } from "@gravelnote/domain/recording";
import { buildRideTrack, roundPosition, suggestTurns } from "@gravelnote/domain/roadbook";

import { measureUploadBytes } from "./measureUploadBytes";

/** Returns the fields of a file's output line. */
export function replayFixes(fixes: readonly Fix[]) {
  const points = recordLog(fixes);
  return {
    distanceM: Math.round(computeTrackDistanceM(points) * 10) / 10,
    pointCount: points.length,
    uploadBytes: measureUploadBytes(points),
    turns: listTurns(points),
  };
}

function listTurns(points: readonly TrackPoint[]) {
  const suggestions = points.length === 0 ? [] : suggestTurns(buildRideTrack(points));
  return suggestions.map((suggestion) => ({ ...roundPosition(suggestion), instruction: suggestion.instruction }));
}
