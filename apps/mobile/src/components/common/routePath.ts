import { computeBounds, createLocalProjection, getBoundsCenter, type LatLon } from "@gravelnote/domain/geometry";

type PathFrame = { width: number; height: number; padding: number };

/** Returns SVG path data for `segments`, north up and centred in `frame`. */
export function buildRoutePath(segments: readonly (readonly LatLon[])[], frame: PathFrame): string {
  const bounds = computeBounds(segments.flat());
  if (!bounds) return "";
  const { project } = createLocalProjection(getBoundsCenter(bounds));
  const corner = project({ lat: bounds.north, lon: bounds.east });
  // The lower bound of 1 m keeps the scale finite for a route with no extent.
  const unitsPerMetre = Math.min(
    (frame.width / 2 - frame.padding) / Math.max(corner.x, 1),
    (frame.height / 2 - frame.padding) / Math.max(corner.y, 1),
  );

  function formatPosition(position: LatLon): string {
    const { x, y } = project(position);
    return `${(frame.width / 2 + x * unitsPerMetre).toFixed(1)} ${(frame.height / 2 - y * unitsPerMetre).toFixed(1)}`;
  }

  return segments
    .filter((segment) => segment.length > 0)
    .map((segment) => `M${segment.map(formatPosition).join("L")}`)
    .join("");
}
