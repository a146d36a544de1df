import type { LatLon } from "@gravelnote/domain/geometry";

import type { MapLine } from "../../platform/viewTypes";
import { type Point, projectToWorld, unwrapX } from "./mapProjection";

/** A rectangle in world coordinates. */
export type WorldBox = { minX: number; minY: number; maxX: number; maxY: number };

/** A run of world points. Consecutive chunks of a segment share one point. */
export type LineChunk = WorldBox & { points: Point[]; maxEdgeLength: number };

const EDGES_PER_CHUNK = 256;

const chunkCache = new WeakMap<MapLine["segments"], LineChunk[]>();

/** Projects `segments` once, in chunks, so that drawing a frame can skip the chunks outside the view. */
export function getLineChunks(segments: MapLine["segments"]): LineChunk[] {
  const chunks = chunkCache.get(segments) ?? segments.flatMap(splitSegment);
  chunkCache.set(segments, chunks);
  return chunks;
}

function splitSegment(segment: readonly LatLon[]): LineChunk[] {
  const chunks: LineChunk[] = [];
  for (let startIndex = 0; startIndex < segment.length; startIndex += EDGES_PER_CHUNK) {
    chunks.push(projectChunk(segment.slice(startIndex, startIndex + EDGES_PER_CHUNK + 1)));
  }
  return chunks;
}

function projectChunk(positions: LatLon[]): LineChunk {
  const points = positions.map(projectToWorld);
  const chunk = { points, maxEdgeLength: 0, minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  let previous: Point | undefined;
  for (const point of points) {
    if (previous) {
      point.x = unwrapX(point.x, previous.x);
      chunk.maxEdgeLength = Math.max(chunk.maxEdgeLength, Math.hypot(point.x - previous.x, point.y - previous.y));
    }
    chunk.minX = Math.min(chunk.minX, point.x);
    chunk.minY = Math.min(chunk.minY, point.y);
    chunk.maxX = Math.max(chunk.maxX, point.x);
    chunk.maxY = Math.max(chunk.maxY, point.y);
    previous = point;
  }
  return chunk;
}
