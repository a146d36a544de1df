import { type Bounds, computeBounds, type LatLon, padBounds } from "../geometry";

/** Keeps a rider who leaves the route on the map. */
const MAP_MARGIN_M = 3000;

type TrackArea = { bounds: Bounds; checkpoints: readonly LatLon[] };

/** Returns the bounds of the offline map pack: every route and checkpoint, with a margin. Null without tracks. */
export function computeDownloadArea(tracks: readonly TrackArea[]): Bounds | null {
  const positions = tracks.flatMap(({ bounds, checkpoints }) => [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
    ...checkpoints,
  ]);
  const bounds = computeBounds(positions);
  return bounds && padBounds(bounds, MAP_MARGIN_M);
}
