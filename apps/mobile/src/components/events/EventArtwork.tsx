import { decodePolyline } from "@gravelnote/domain/geometry";
import { memo } from "react";
import { View } from "react-native";

import type { EventDetail } from "../../repositories/events/riderEvent";
import { ContourBackground } from "../common/ContourBackground";
import { RouteOutline } from "../common/RouteOutline";

const PREVIEW_LINE_PRECISION = 5;

export function decodeTrackPreview(previewLine: string) {
  return [decodePolyline(previewLine, PREVIEW_LINE_PRECISION)];
}

type EventArtworkProps = {
  event: Pick<EventDetail, "id" | "tracks">;
  routeSize: { width: number; height: number };
  /** Positions the route inside the parent. */
  routeClassName: string;
};

/** Fills its parent with contour lines and the longest route. A rider who has not joined receives no route. */
export const EventArtwork = memo(function EventArtwork({ event, routeSize, routeClassName }: EventArtworkProps) {
  const [longestTrack] = [...event.tracks].sort((first, second) => second.distanceM - first.distanceM);
  return (
    <>
      <ContourBackground seed={event.id} />
      {longestTrack?.previewLine && (
        <View className={routeClassName}>
          <RouteOutline segments={decodeTrackPreview(longestTrack.previewLine)} {...routeSize} hasCasing />
        </View>
      )}
    </>
  );
});
