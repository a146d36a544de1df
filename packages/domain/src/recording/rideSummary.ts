import {
  decodePolyline,
  encodePolyline,
  type LatLon,
  measurePolyline,
  simplifyLine,
  simplifyLinesToCount,
} from "../geometry";
import { computeClimbM } from "./elevation";
import type { TrackPoint } from "./types";

export type TrackSummary = {
  distanceM: number;
  climbM: number | null;
  pointCount: number;
  /** One encoded polyline per segment. */
  previewLines: string[];
};

const MAX_PREVIEW_POINT_COUNT = 100;
const MAX_PREVIEW_SEGMENT_COUNT = 25;
const PREVIEW_PRECISION = 5;
export const DRAWING_TOLERANCE_M = 2;

export function splitIntoSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments[segments.length - 1];
    if (segment && !point.isSegmentStart) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Returns the haversine sum within each segment. */
export function computeTrackDistanceM(points: readonly TrackPoint[]): number {
  return splitIntoSegments(points).reduce((distanceM, segment) => distanceM + measurePolyline(segment).lengthM, 0);
}

/** Returns the track's segments, simplified for a map. */
export function computeDrawableSegments(points: readonly TrackPoint[]): LatLon[][] {
  return splitIntoSegments(points).map((segment) => simplifyLine(segment, DRAWING_TOLERANCE_M));
}

/** Keeps the longest segments, in ride order, so that a ride with many pauses still fits the preview's point limit. */
function selectPreviewSegments(segments: TrackPoint[][]): TrackPoint[][] {
  const longestFirst = [...segments].sort((first, second) => second.length - first.length);
  const selectedSegments = new Set(longestFirst.slice(0, MAX_PREVIEW_SEGMENT_COUNT));
  return segments.filter((segment) => selectedSegments.has(segment));
}

export function summarizeTrack(points: readonly TrackPoint[]): TrackSummary {
  const previewSegments = simplifyLinesToCount(
    selectPreviewSegments(splitIntoSegments(points)),
    MAX_PREVIEW_POINT_COUNT,
  );
  return {
    distanceM: computeTrackDistanceM(points),
    climbM: computeClimbM(points),
    pointCount: points.length,
    previewLines: previewSegments.map((segment) => encodePolyline(segment, PREVIEW_PRECISION)),
  };
}

export function decodePreviewLines(previewLines: readonly string[]): LatLon[][] {
  return previewLines.map((line) => decodePolyline(line, PREVIEW_PRECISION));
}
