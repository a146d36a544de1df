import {
  computeDistanceM,
  decodePolyline,
  encodePolyline,
  type LatLon,
  measurePolyline,
  simplifyLinesToCount,
} from "../geometry";
import { MAX_ROUTE_POINT_COUNT } from "../limits";
import type { TrackPoint } from "../recording";
import type { Roadbook, RoadbookTrack, RouteGap } from "./types";

export const ROUTE_PRECISION = 6;

const MAX_UNMARKED_GAP_M = 100;
const SIGNAL_GAP_MS = 10_000;
/** Leaves the rest of MAX_ROADBOOK_BYTES to the waypoints. */
const MAX_ROUTE_BYTES = 600_000;
const PREVIEW_POINT_COUNT = 100;
const POINT_COUNT_REDUCTION_FACTOR = 0.8;

type TimedPosition = LatLon & { t: number };

/** `timesMs[i]` is the time at which the rider reached `line.positions[i]`. */
export type RideTrack = RoadbookTrack & { timesMs: readonly number[] };

/** Rounds to centimetres, which keeps stored distances short and sums free of floating-point residue. */
export function roundDistanceM(distanceM: number): number {
  return Math.round(distanceM * 100) / 100;
}

export function roundPosition({ lat, lon }: LatLon): LatLon {
  const scale = 10 ** ROUTE_PRECISION;
  return { lat: Math.round(lat * scale) / scale, lon: Math.round(lon * scale) / scale };
}

/** Joins a ride's points into one line within the route limits. The same points give the same line on every phone. */
export function buildRideTrack(points: readonly TrackPoint[]): RideTrack {
  if (points.length === 0) throw new RangeError("points must hold at least 1 point, got 0");
  const sections = simplifyToRouteLimits(splitAtGaps(points));
  const positions = sections.flat();
  const line = measurePolyline(positions);
  const gaps: RouteGap[] = [];
  let nextIndex = 0;
  for (const section of sections) {
    const startM = line.distancesM[nextIndex - 1];
    const endM = line.distancesM[nextIndex];
    if (startM !== undefined && endM !== undefined) gaps.push({ startM, endM });
    nextIndex += section.length;
  }
  return { line, gaps, sourceOffsetM: 0, timesMs: positions.map(({ t }) => t) };
}

/** Returns the roadbook's own copy of the route, along which its `routeDistanceM` values are measured. */
export function decodeRoadbookTrack({ route, gaps, sourceOffsetM }: Roadbook): RoadbookTrack {
  return { line: measurePolyline(decodePolyline(route, ROUTE_PRECISION)), gaps, sourceOffsetM };
}

/** Returns an encoded route with few enough points for a thumbnail. */
export function decodeRoutePreview(route: string): LatLon[] {
  const positions = decodePolyline(route, ROUTE_PRECISION);
  const stride = Math.ceil(positions.length / PREVIEW_POINT_COUNT);
  return positions.filter((_, index) => index % stride === 0 || index === positions.length - 1);
}

/** Returns the gaps between `fromM` and `toM`, measured from `fromM` in the direction of `toM`. */
export function sliceGaps(gaps: readonly RouteGap[], fromM: number, toM: number): RouteGap[] {
  const lowM = Math.min(fromM, toM);
  const highM = Math.max(fromM, toM);
  const overlaps = gaps
    .filter((gap) => Math.min(gap.endM, highM) - Math.max(gap.startM, lowM) >= 1)
    .map((gap) => ({ startM: Math.max(gap.startM, lowM), endM: Math.min(gap.endM, highM) }));
  const slicedGaps =
    fromM <= toM
      ? overlaps.map((gap) => ({ startM: gap.startM - fromM, endM: gap.endM - fromM }))
      : overlaps.map((gap) => ({ startM: fromM - gap.endM, endM: fromM - gap.startM })).reverse();
  return slicedGaps.map((gap) => ({ startM: roundDistanceM(gap.startM), endM: roundDistanceM(gap.endM) }));
}

/** Returns the intervals that were ridden with a signal: the complement of the track's gaps. */
export function listRiddenIntervals({ line, gaps }: RoadbookTrack): { startM: number; endM: number }[] {
  const startsM = [0, ...gaps.map((gap) => gap.endM)];
  return startsM.map((startM, index) => ({ startM, endM: gaps[index]?.startM ?? line.lengthM }));
}

/** Splits at every marked gap, and drops the repeated positions of a parked bike. */
function splitAtGaps(points: readonly TrackPoint[]): TimedPosition[][] {
  const sections: TimedPosition[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    const position = { ...roundPosition(point), t: point.t };
    if (!previous || isMarkedGap(previous, point)) sections.push([position]);
    else if (point.lat !== previous.lat || point.lon !== previous.lon) sections.at(-1)?.push(position);
  });
  return sections;
}

function isMarkedGap(previous: TrackPoint, point: TrackPoint): boolean {
  const isInterrupted = point.isSegmentStart || point.t - previous.t > SIGNAL_GAP_MS;
  return isInterrupted && computeDistanceM(previous, point) > MAX_UNMARKED_GAP_M;
}

function simplifyToRouteLimits(sections: TimedPosition[][]): TimedPosition[][] {
  let simplifiedSections = simplifyLinesToCount(sections, MAX_ROUTE_POINT_COUNT);
  let positions = simplifiedSections.flat();
  while (countRouteBytes(positions) > MAX_ROUTE_BYTES) {
    const maxPointCount = Math.floor(positions.length * POINT_COUNT_REDUCTION_FACTOR);
    simplifiedSections = simplifyLinesToCount(simplifiedSections, maxPointCount);
    positions = simplifiedSections.flat();
  }
  return simplifiedSections;
}

/** Returns the size of `positions` as a JSON string. An encoded polyline is ASCII. */
export function countRouteBytes(positions: readonly LatLon[]): number {
  return JSON.stringify(encodePolyline(positions, ROUTE_PRECISION)).length;
}
