import { computeDistancesAtTimesM, type TrackPoint } from "@gravelnote/domain/recording";

import { formatTime } from "../../formatting/dates";
import { getDistanceQuantity } from "../../formatting/quantities";
import type { Media } from "../../repositories/mediaRepository";

export type LocatedMedia = Media & {
  /** "km 28.1", or the time of day while the track is not on this phone. */
  positionLabel: string;
  /** "Photo at km 28.1". */
  title: string;
};

/** `media` is ordered oldest first. */
export function locateMedia(media: readonly Media[], points: readonly TrackPoint[] | null): LocatedMedia[] {
  const times = media.map(({ createdAt }) => createdAt);
  const distancesM = points ? computeDistancesAtTimesM(points, times) : [];
  return media.map((item, index) => {
    const distanceM = distancesM[index];
    const positionLabel =
      distanceM === undefined ? formatTime(item.createdAt) : `km ${getDistanceQuantity(distanceM).value}`;
    return { ...item, positionLabel, title: `${item.kind === "photo" ? "Photo" : "Note"} at ${positionLabel}` };
  });
}
