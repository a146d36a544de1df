import type { LatLon } from "@gravelnote/domain/geometry";

import type { MapCamera, MapMarker } from "../../../platform/viewTypes";
import type { RoadbookRoute } from "./useRoadbookRoute";

export const FIT_CAMERA: MapCamera = { mode: "fit" };

export function createEndMarkers(route: RoadbookRoute | null | undefined): MapMarker[] {
  const [start, finish] = [route?.roadbook.waypoints[0], route?.roadbook.waypoints.at(-1)];
  if (!start || !finish) return [];
  return [
    { id: "start", kind: "start", lat: start.lat, lon: start.lon, accessibilityLabel: "Start" },
    { id: "finish", kind: "finish", lat: finish.lat, lon: finish.lon, accessibilityLabel: "Finish" },
  ];
}

export function createCheckpointMarker({ id, code, lat, lon }: LatLon & { id: string; code: string }): MapMarker {
  return { id, kind: "checkpoint", lat, lon, text: code, accessibilityLabel: `Marker ${code}` };
}
