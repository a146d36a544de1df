import { countUtf8Bytes, MAX_ROADBOOK_BYTES, MAX_WAYPOINT_COUNT } from "../limits";
import type { RoadbookDraft } from "./roadbookDraft";
import { countRouteBytes } from "./roadbookTrack";
import type { RoadbookTrack } from "./types";

/** Covers the record's remaining fields, a title of MAX_TITLE_LENGTH emoji included. */
const RECORD_OVERHEAD_BYTES = 2_000;

export type DraftLimit = "waypointCount" | "byteCount";

/** Returns an upper bound of the bytes that a record built on `track` needs besides its waypoints. */
export function countTrackBytes({ line, gaps }: RoadbookTrack): number {
  return countRouteBytes(line.positions) + JSON.stringify(gaps).length + RECORD_OVERHEAD_BYTES;
}

/** Returns the limit that `draft` exceeds, or null. `trackBytes` is the result of `countTrackBytes`. */
export function findExceededLimit(draft: RoadbookDraft, trackBytes: number): DraftLimit | null {
  if (draft.waypoints.length > MAX_WAYPOINT_COUNT) return "waypointCount";
  return trackBytes + countWaypointBytes(draft) > MAX_ROADBOOK_BYTES ? "byteCount" : null;
}

export function countWaypointBytes({ waypoints }: RoadbookDraft): number {
  return countUtf8Bytes(JSON.stringify(waypoints));
}
