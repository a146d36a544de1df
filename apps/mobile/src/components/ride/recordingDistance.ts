import { finishTrack } from "@gravelnote/domain/recording";

import type { Recording } from "../../recording/recordingRepository";

/** Returns the distance that `recording` would be saved with now, which includes the last fix. */
export function computeSavedDistanceM({ trackState }: Recording): number {
  return finishTrack(trackState).state.distanceM;
}
