import { type LatLon, projectOntoSegment, RADIANS_PER_DEGREE } from "../geometry";
import type { IndexedRoute } from "./indexedRoute";

/** A point on the route, `distanceM` from the position that was searched for. */
export type RouteProjection = { progressM: number; distanceM: number };

/** A locally nearest point, with the extent of the unbroken run of segments around it that lie in the search radius. */
export type RoutePass = RouteProjection & { runStartM: number; runEndM: number };

type SegmentMatch = RouteProjection & { fraction: number; startM: number; endM: number };

// The index ranks bounding boxes, and the nearest box need not hold the nearest segment.
const NEAREST_BOX_COUNT = 16;

/** Returns each pass of the route within `radiusM` of `position`: two on a road ridden twice, for example. */
export function findPasses(route: IndexedRoute, position: LatLon, radiusM: number): RoutePass[] {
  const segments = searchSegmentIndex(route, position, radiusM)
    .sort((left, right) => left - right)
    .map((segmentIndex) => matchSegment(route, segmentIndex, position))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .map((segment) => clipSegment(segment, radiusM));
  return splitIntoRuns(segments).flatMap(findLocalMinima);
}

export function findNearestProjection(route: IndexedRoute, position: LatLon): RouteProjection {
  const { x, y } = route.projection.project(position);
  return route.segmentIndex
    .neighbors(x, y, NEAREST_BOX_COUNT)
    .map((segmentIndex) => matchSegment(route, segmentIndex, position))
    .reduce((nearest, match) => (match.distanceM < nearest.distanceM ? match : nearest));
}

function searchSegmentIndex({ projection, segmentIndex }: IndexedRoute, position: LatLon, radiusM: number): number[] {
  const { x, y } = projection.project(position);
  // The projection's east-west scale is exact only at the latitude of its origin.
  const originLat = projection.unproject({ x: 0, y: 0 }).lat;
  const halfWidth = (radiusM * Math.cos(originLat * RADIANS_PER_DEGREE)) / Math.cos(position.lat * RADIANS_PER_DEGREE);
  return segmentIndex.search(x - halfWidth, y - radiusM, x + halfWidth, y + radiusM);
}

function matchSegment({ line }: IndexedRoute, segmentIndex: number, position: LatLon): SegmentMatch {
  const start = line.positions[segmentIndex];
  const end = line.positions[segmentIndex + 1];
  const startM = line.distancesM[segmentIndex];
  const endM = line.distancesM[segmentIndex + 1];
  if (!start || !end || startM === undefined || endM === undefined) {
    throw new RangeError(`segmentIndex must be below ${line.positions.length - 1}, got ${segmentIndex}`);
  }
  const { fraction, distanceM } = projectOntoSegment(position, start, end);
  return { fraction, startM, endM, distanceM, progressM: startM + (endM - startM) * fraction };
}

function clipSegment(segment: SegmentMatch, radiusM: number): SegmentMatch {
  const { startM, endM, progressM } = segment;
  return { ...segment, startM: Math.max(startM, progressM - radiusM), endM: Math.min(endM, progressM + radiusM) };
}

function splitIntoRuns(segments: readonly SegmentMatch[]): SegmentMatch[][] {
  const runs: SegmentMatch[][] = [];
  for (const segment of segments) {
    const run = runs.at(-1);
    if (run?.at(-1)?.endM === segment.startM) run.push(segment);
    else runs.push([segment]);
  }
  return runs;
}

function findLocalMinima(run: readonly SegmentMatch[]): RoutePass[] {
  const runStartM = run[0]?.startM ?? 0;
  const runEndM = run.at(-1)?.endM ?? 0;
  // Repeated positions give segments of zero length, which have no direction.
  const directedSegments = run.filter(({ startM, endM }) => endM > startM);
  return (directedSegments.length > 0 ? directedSegments : run.slice(0, 1))
    .filter(({ fraction }, index, segments) => {
      // A shared endpoint is a minimum only if it is nearest on both segments, and it is counted with the first.
      if (fraction === 0) return index === 0;
      return fraction < 1 || (segments[index + 1]?.fraction ?? 0) === 0;
    })
    .map(({ progressM, distanceM }) => ({ progressM, distanceM, runStartM, runEndM }));
}
