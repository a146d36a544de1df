import { randomUUID } from "node:crypto";

import type { Roadbook, WaypointDetails } from "@gravelnote/domain/roadbook";

import { buildPhotoRecord, buildRecord, editRecord } from "../../test/apiRecords";
import { convertToTrackPoints, type RoutePoint, simulateFixes } from "../sample-rides";
import { buildRoadbookFromTrack } from "../sample-rides/roadbookFromTrack";

/** Applied in rotation to the waypoints between the start and the finish. */
const WAYPOINT_DETAILS: Partial<WaypointDetails>[] = [
  { surface: "gravel", otherRoadAnglesDeg: [0], note: "Leave the main road at the letterboxes" },
  { surface: "gravel", hazardLevel: 1, hazardText: "Loose gravel on the exit" },
  { surface: "dirt", note: "Gate. Leave it as you find it." },
  { surface: "dirt", otherRoadAnglesDeg: [0] },
  { surface: "water_crossing", hazardLevel: 2, hazardText: "Slippery ford, stay upstream" },
  { surface: "gravel" },
  { surface: "rock", hazardLevel: 3, hazardText: "Washout, steep drop on the left" },
  { surface: "gravel", note: "Old stockyards" },
];

function annotateWaypoints(roadbook: Roadbook, photoId: string): Roadbook {
  const lastIndex = roadbook.waypoints.length - 1;
  const waypoints = roadbook.waypoints.map((waypoint, index) => {
    if (index === 0) return { ...waypoint, photoId };
    return index === lastIndex ? waypoint : { ...waypoint, ...WAYPOINT_DETAILS[(index - 1) % WAYPOINT_DETAILS.length] };
  });
  return { ...roadbook, waypoints };
}

/** Builds a roadbook with a waypoint at each turn of `route`, and the record of the photo at its start. */
export function buildSampleRoadbook(title: string, route: RoutePoint[]) {
  const id = randomUUID();
  const photo = editRecord(buildPhotoRecord({ type: "roadbook", id }), { lat: route[0]?.lat, lon: route[0]?.lon });
  const points = convertToTrackPoints(simulateFixes(route, { speedMs: 10, startedAt: 0, noiseSigmaM: 0 }));
  const roadbook = annotateWaypoints(buildRoadbookFromTrack({ title, sourceRideId: null, points }), photo.id);
  return { roadbook: buildRecord("roadbook", roadbook, id), photo };
}
