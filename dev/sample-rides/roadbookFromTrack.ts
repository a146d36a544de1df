import type { TrackPoint } from "@gravelnote/domain/recording";
import {
  addStartAndFinish,
  buildRideTrack,
  buildRoadbook,
  createWaypoint,
  type Roadbook,
  suggestTurns,
  type WaypointInput,
} from "@gravelnote/domain/roadbook";

type TrackRoadbookInput = Pick<Roadbook, "title" | "sourceRideId"> & {
  points: readonly TrackPoint[];
  /** In navigation order. Defaults to the start, every suggested turn and the finish. */
  waypoints?: readonly WaypointInput[];
};

/** Builds a finished roadbook without the editor. */
export function buildRoadbookFromTrack({ title, sourceRideId, points, waypoints }: TrackRoadbookInput): Roadbook {
  const track = buildRideTrack(points);
  const inputs =
    waypoints ??
    addStartAndFinish(
      track,
      suggestTurns(track).map(({ distanceM, instruction }) => ({ distanceM, instruction })),
    );
  return buildRoadbook(track, {
    title,
    status: "draft",
    sourceRideId,
    waypoints: inputs.map((input) => createWaypoint(track, input)),
  });
}
