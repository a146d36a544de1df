import { computeDistanceM } from "../geometry";
import type { TrackPoint } from "./types";

/** Returns the distance ridden by each of `ascendingTimes`, in one pass over `points`. */
export function computeDistancesAtTimesM(points: readonly TrackPoint[], ascendingTimes: readonly number[]): number[] {
  let distanceM = 0;
  let index = 1;
  return ascendingTimes.map((time) => {
    for (let point = points[index]; point && point.t <= time; point = points[++index]) {
      const previous = points[index - 1];
      if (previous && !point.isSegmentStart) distanceM += computeDistanceM(previous, point);
    }
    return distanceM;
  });
}
