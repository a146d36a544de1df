import type { LatLon } from "../geometry";
import { MAX_WAYPOINT_COUNT } from "../limits";
import { addStartAndFinish } from "./roadbookRecord";
import type { RideTrack } from "./roadbookTrack";
import { locateByTime } from "./trackPasses";
import type { TurnSuggestion } from "./turnSuggestions";
import type { RoadbookTrack, Waypoint, WaypointDetails } from "./types";
import { createWaypoint, insertWaypoint, locateOnTrack, sortWaypointsByDistance } from "./waypoints";

export const MOVE_STEP_M = 10;
/** A suggestion this close to a waypoint is covered by it. Further away, the waypoint's tulip does not show the turn. */
const COVERED_SUGGESTION_RADIUS_M = 20;

/** What the editor changes. Distances are along the editor's track. */
export type RoadbookDraft = {
  title: string;
  waypoints: readonly Waypoint[];
  dismissedSuggestionDistancesM: readonly number[];
};

export type DraftEdit =
  | { type: "add"; waypoints: readonly Waypoint[] }
  | { type: "update"; waypointId: string; details: Partial<WaypointDetails> }
  | { type: "move"; waypointId: string; offsetM: number }
  | { type: "reorder"; waypointId: string; toIndex: number }
  | { type: "delete"; waypointId: string }
  | { type: "sort" }
  | { type: "rename"; title: string }
  | { type: "dismiss"; suggestions: readonly TurnSuggestion[] };

/** A photo or note of the ride. `createdAt` is in epoch milliseconds. */
export type RideAnnotation = LatLon & Pick<WaypointDetails, "note" | "photoId"> & { createdAt: number };

/** Starts a roadbook with a start, the ride's photos and notes, and a finish. */
export function createDraftFromRide(
  track: RideTrack,
  title: string,
  annotations: readonly RideAnnotation[],
): RoadbookDraft {
  const annotationInputs = annotations
    .slice(0, MAX_WAYPOINT_COUNT - 2)
    .map(({ note, photoId, createdAt, ...position }) => ({
      distanceM: locateByTime(track, position, createdAt),
      note,
      photoId,
    }));
  const waypoints = addStartAndFinish(track, annotationInputs).map((input) => createWaypoint(track, input));
  return { title, waypoints: sortWaypointsByDistance(waypoints), dismissedSuggestionDistancesM: [] };
}

/** Re-measures `draft` along `track`, from a line that started `sourceOffsetM` along the same ride. */
export function rebaseDraft(draft: RoadbookDraft, sourceOffsetM: number, track: RoadbookTrack): RoadbookDraft {
  const shiftM = sourceOffsetM - track.sourceOffsetM;
  return {
    title: draft.title,
    waypoints: draft.waypoints.map((waypoint) => ({
      ...waypoint,
      ...locateOnTrack(track, waypoint.routeDistanceM + shiftM),
    })),
    dismissedSuggestionDistancesM: draft.dismissedSuggestionDistancesM.map((distanceM) => distanceM + shiftM),
  };
}

/** Returns the edited draft. Waypoints that the edit leaves unchanged keep their identity. */
export function applyDraftEdit(track: RoadbookTrack, draft: RoadbookDraft, edit: DraftEdit): RoadbookDraft {
  if (edit.type === "rename") return { ...draft, title: edit.title };
  if (edit.type === "dismiss") {
    const distancesM = edit.suggestions.map((suggestion) => suggestion.distanceM);
    return { ...draft, dismissedSuggestionDistancesM: draft.dismissedSuggestionDistancesM.concat(distancesM) };
  }
  return { ...draft, waypoints: editWaypoints(track, draft.waypoints, edit) };
}

function editWaypoints(
  track: RoadbookTrack,
  waypoints: readonly Waypoint[],
  edit: Exclude<DraftEdit, { type: "rename" | "dismiss" }>,
): readonly Waypoint[] {
  if (edit.type === "add") return edit.waypoints.reduce(insertWaypoint, waypoints);
  if (edit.type === "sort") return sortWaypointsByDistance(waypoints);

  const target = waypoints.find((waypoint) => waypoint.id === edit.waypointId);
  if (!target) return waypoints;
  const others = waypoints.filter((waypoint) => waypoint !== target);
  const index = waypoints.indexOf(target);

  function insertAt(targetIndex: number, waypoint: Waypoint): Waypoint[] {
    return [...others.slice(0, targetIndex), waypoint, ...others.slice(targetIndex)];
  }

  switch (edit.type) {
    case "update":
      return insertAt(index, { ...target, ...edit.details });
    case "move":
      return insertAt(index, { ...target, ...locateOnTrack(track, target.routeDistanceM + edit.offsetM) });
    case "reorder":
      return insertAt(Math.max(0, edit.toIndex), target);
    case "delete":
      return others;
  }
}

/** Returns the suggestions that the author has neither dismissed nor covered with a waypoint. */
export function listOpenSuggestions(suggestions: readonly TurnSuggestion[], draft: RoadbookDraft): TurnSuggestion[] {
  const closedDistancesM = draft.waypoints
    .map((waypoint) => waypoint.routeDistanceM)
    .concat(draft.dismissedSuggestionDistancesM)
    .sort((first, second) => first - second);
  // Both lists are in ride order, so one index walks `closedDistancesM` once.
  let closedIndex = 0;
  return suggestions.filter(({ distanceM }) => {
    while ((closedDistancesM[closedIndex] ?? Infinity) < distanceM - COVERED_SUGGESTION_RADIUS_M) closedIndex++;
    return (closedDistancesM[closedIndex] ?? Infinity) > distanceM + COVERED_SUGGESTION_RADIUS_M;
  });
}
