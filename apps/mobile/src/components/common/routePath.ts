import { type LatLon, RADIANS_PER_DEGREE } from "@gravelnote/domain/geometry";

type Frame = { width: number; height: number; padding: number };

/** Returns SVG path data for `segments`, north up and centred in `frame`. */
export function buildRoutePath(segments: readonly (readonly LatLon[])[], frame: Frame): string {
  const origin = segments.flat()[0];
  if (!origin) return "";
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const lines = segments.map((segment) =>
    segment.map(({ lat, lon }) => ({
      // Wrapping the difference keeps a route that crosses the antimeridian in one piece.
      x: (((lon - origin.lon + 540) % 360) - 180) * lonScale,
      y: origin.lat - lat,
    })),
  );

  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const { x, y } of lines.flat()) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const degreesPerUnit = Math.max(
    (right - left) / (frame.width - 2 * frame.padding),
    (bottom - top) / (frame.height - 2 * frame.padding),
    1e-9,
  );
  const formatPoint = ({ x, y }: { x: number; y: number }) => {
    const frameX = frame.width / 2 + (x - (left + right) / 2) / degreesPerUnit;
    const frameY = frame.height / 2 + (y - (top + bottom) / 2) / degreesPerUnit;
    return `${frameX.toFixed(1)} ${frameY.toFixed(1)}`;
  };
  return lines
    .filter((line) => line.length > 0)
    .map((line) => `M${line.map(formatPoint).join("L")}`)
    .join("");
}
