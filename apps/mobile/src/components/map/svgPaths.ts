import type { MapLine } from "../../platform/viewTypes";
import { getLineChunks, type LineChunk } from "./lineChunks";
import { convertWorldToScreen, getWorldSize, type Point, type Size, type Viewport } from "./mapProjection";

/** Points that together span less than this many layout points are drawn as one edge. */
const MIN_EDGE_LENGTH = 2;
const CLIP_MARGIN = 16;

/** Returns SVG path data whose size depends on what is visible, not on the number of points in `segments`. */
export function buildLinePath(segments: MapLine["segments"], viewport: Viewport, size: Size): string {
  const commands: string[] = [];
  let penPosition = "";
  for (const chunk of getLineChunks(segments)) {
    let previous: Point | undefined;
    for (const point of sampleChunk(chunk, viewport, size)) {
      const edge = previous && clipEdge(previous, point, size);
      previous = point;
      if (!edge) continue;
      const start = formatPoint(edge.start);
      if (start !== penPosition) commands.push(`M${start}`);
      penPosition = formatPoint(edge.end);
      commands.push(`L${penPosition}`);
    }
  }
  return commands.join("");
}

/** Returns SVG path data that a round line cap draws as one dot for each screen point. */
export function buildDotsPath(points: readonly Point[]): string {
  return points.map((point) => `M${formatPoint(point)}h0.1`).join("");
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns the chunk's screen points at the resolution of the view, or none if the chunk is outside it. */
function sampleChunk(chunk: LineChunk, viewport: Viewport, size: Size): Point[] {
  const worldSize = getWorldSize(viewport.zoom);
  const { x: left, y: top } = convertWorldToScreen({ x: chunk.minX, y: chunk.minY }, viewport, size);
  const right = left + (chunk.maxX - chunk.minX) * worldSize;
  const bottom = top + (chunk.maxY - chunk.minY) * worldSize;
  if (Math.max(left - size.width, top - size.height, -right, -bottom) > CLIP_MARGIN) return [];

  const stride = Math.max(1, Math.floor(MIN_EDGE_LENGTH / (chunk.maxEdgeLength * worldSize)));
  const lastIndex = chunk.points.length - 1;
  const samples: (Point | undefined)[] = [];
  for (let index = 0; index < lastIndex; index += stride) samples.push(chunk.points[index]);
  samples.push(chunk.points[lastIndex]);
  return samples
    .filter((point) => point !== undefined)
    .map(({ x, y }) => ({ x: left + (x - chunk.minX) * worldSize, y: top + (y - chunk.minY) * worldSize }));
}

/** Liang–Barsky clipping. Unclipped, a long dashed edge at high zoom has millions of dashes. */
function clipEdge(from: Point, to: Point, size: Size): { start: Point; end: Point } | null {
  const [enterX, exitX] = findVisibleInterval(from.x, to.x, size.width);
  const [enterY, exitY] = findVisibleInterval(from.y, to.y, size.height);
  const enter = Math.max(0, enterX, enterY);
  const exit = Math.min(1, exitX, exitY);
  return enter <= exit ? { start: interpolatePoint(from, to, enter), end: interpolatePoint(from, to, exit) } : null;
}

/** Returns the fractions of an edge between which one coordinate is inside the view. */
function findVisibleInterval(from: number, to: number, extent: number): [number, number] {
  const first = (-CLIP_MARGIN - from) / (to - from);
  const second = (extent + CLIP_MARGIN - from) / (to - from);
  return [Math.min(first, second), Math.max(first, second)];
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}
