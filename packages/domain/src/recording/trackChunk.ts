import type { Fix, TrackPoint } from "./types";

export const MAX_CHUNK_POINT_COUNT = 1_000;
const UNITS_PER_DEGREE = 1e6;

/** Up to 1,000 points, as one array of delta-encoded integers per field. A null element leaves the sum unchanged. */
export type TrackChunk = {
  /** Milliseconds. */
  t: number[];
  /** 1e-6 degrees. */
  lat: number[];
  lon: number[];
  altM: (number | null)[];
  accuracyM: number[];
  speedMs: (number | null)[];
  /** The indexes, within this chunk, of the points that start a segment. */
  segmentStarts: number[];
};

/** Rounds a fix to the precision of a chunk, so that encoding it loses nothing. */
export function quantizeFix(fix: Fix): Fix {
  return {
    lat: roundToInteger(fix.lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lon: roundToInteger(fix.lon * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    altM: fix.altM === null ? null : roundToInteger(fix.altM),
    accuracyM: roundToInteger(fix.accuracyM),
    speedMs: fix.speedMs === null ? null : roundToInteger(fix.speedMs),
    t: roundToInteger(fix.t),
  };
}

/** Unlike `Math.round`, never returns -0, which JSON and SQLite do not preserve. */
function roundToInteger(value: number): number {
  return Math.round(value) + 0;
}

function createDeltaEncoder(): (value: number) => number {
  let sum = 0;
  return (value) => {
    const delta = roundToInteger(value) - sum;
    sum += delta;
    return delta;
  };
}

function encodeNullableDeltas(values: (number | null)[]): (number | null)[] {
  const encodeDelta = createDeltaEncoder();
  return values.map((value) => (value === null ? null : encodeDelta(value)));
}

export function encodeTrackChunk(points: readonly TrackPoint[]): TrackChunk {
  if (points.length < 1 || points.length > MAX_CHUNK_POINT_COUNT) {
    throw new RangeError(`points.length must be between 1 and ${MAX_CHUNK_POINT_COUNT}, got ${points.length}`);
  }
  return {
    t: points.map((point) => point.t).map(createDeltaEncoder()),
    lat: points.map((point) => point.lat * UNITS_PER_DEGREE).map(createDeltaEncoder()),
    lon: points.map((point) => point.lon * UNITS_PER_DEGREE).map(createDeltaEncoder()),
    altM: encodeNullableDeltas(points.map((point) => point.altM)),
    accuracyM: points.map((point) => point.accuracyM).map(createDeltaEncoder()),
    speedMs: encodeNullableDeltas(points.map((point) => point.speedMs)),
    segmentStarts: points.flatMap((point, index) => (point.isSegmentStart ? [index] : [])),
  };
}

/** Splits a track into chunks. The array index is the `chunkIndex`. */
export function encodeTrack(points: readonly TrackPoint[]): TrackChunk[] {
  return Array.from({ length: Math.ceil(points.length / MAX_CHUNK_POINT_COUNT) }, (_, chunkIndex) =>
    encodeTrackChunk(points.slice(chunkIndex * MAX_CHUNK_POINT_COUNT, (chunkIndex + 1) * MAX_CHUNK_POINT_COUNT)),
  );
}

export function decodeTrackChunk(chunk: TrackChunk): TrackPoint[] {
  const segmentStarts = new Set(chunk.segmentStarts);
  const sums = { t: 0, lat: 0, lon: 0, altM: 0, accuracyM: 0, speedMs: 0 };
  return chunk.t.map((timeDelta, index) => {
    const lat = chunk.lat[index];
    const lon = chunk.lon[index];
    const altM = chunk.altM[index];
    const accuracyM = chunk.accuracyM[index];
    const speedMs = chunk.speedMs[index];
    if (
      lat === undefined ||
      lon === undefined ||
      altM === undefined ||
      accuracyM === undefined ||
      speedMs === undefined
    ) {
      throw new RangeError(`every chunk field must have ${chunk.t.length} elements, but one ends at index ${index}`);
    }
    sums.t += timeDelta;
    sums.lat += lat;
    sums.lon += lon;
    sums.altM += altM ?? 0;
    sums.accuracyM += accuracyM;
    sums.speedMs += speedMs ?? 0;
    return {
      lat: sums.lat / UNITS_PER_DEGREE,
      lon: sums.lon / UNITS_PER_DEGREE,
      altM: altM === null ? null : sums.altM,
      accuracyM: sums.accuracyM,
      speedMs: speedMs === null ? null : sums.speedMs,
      t: sums.t,
      isSegmentStart: segmentStarts.has(index),
    };
  });
}

/** Decodes a ride's chunks, given in `chunkIndex` order. */
export function decodeTrack(chunks: readonly TrackChunk[]): TrackPoint[] {
  return chunks.flatMap(decodeTrackChunk);
}
