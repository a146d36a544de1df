import { type LatLon, simplifyLinesToCount } from "@gravelnote/domain/geometry";
import { computeDrawableSegments, splitIntoSegments, type TrackPoint } from "@gravelnote/domain/recording";
import { Mutex } from "async-mutex";

import type { Reader } from "../db/database";
import { listPoints } from "./pointRepository";
import { findRecording } from "./recordingRepository";

const BLOCK_POINT_COUNT = 200;
const MAX_SETTLED_POINT_COUNT = 6_000;

/** `settledSegments` keeps its identity for 200 points, so a map serializes only the short recent part on each fix. */
export type LiveTrack = { settledSegments: LatLon[][]; recentSegments: LatLon[][] };

type SettledTrack = {
  version: string;
  segments: LatLon[][];
  /** The index of the last settled point, which the next block repeats to join the line. */
  endIndex: number;
};

function appendBlock(segments: LatLon[][], block: TrackPoint[]): LatLon[][] {
  const [firstSegment = [], ...laterSegments] = computeDrawableSegments(block);
  const lastSegment = segments[segments.length - 1] ?? [];
  return [...segments.slice(0, -1), lastSegment.slice(0, -1).concat(firstSegment), ...laterSegments];
}

function limitPointCount(segments: LatLon[][]): LatLon[][] {
  return simplifyLinesToCount(segments, MAX_SETTLED_POINT_COUNT + 2 * segments.length);
}

/** Returns a function that reads the active recording's line. After the first call it reads at most one new block. */
export function createLiveTrackReader(reader: Reader): () => Promise<LiveTrack> {
  const mutex = new Mutex();
  let settled: SettledTrack = { version: "", segments: [], endIndex: 0 };

  async function readLiveTrack(): Promise<LiveTrack> {
    const recording = await findRecording(reader);
    const version = `${recording?.rideId}/${recording?.rewriteCount}`;
    if (version !== settled.version) settled = { version, segments: [], endIndex: 0 };

    let { segments, endIndex } = settled;
    let block = await listPoints(reader, endIndex, BLOCK_POINT_COUNT + 1);
    while (block.length > BLOCK_POINT_COUNT) {
      segments = appendBlock(segments, block);
      endIndex += BLOCK_POINT_COUNT;
      block = await listPoints(reader, endIndex, BLOCK_POINT_COUNT + 1);
    }
    if (endIndex !== settled.endIndex) settled = { version, segments: limitPointCount(segments), endIndex };
    return { settledSegments: settled.segments, recentSegments: splitIntoSegments(block) };
  }

  return () => mutex.runExclusive(readLiveTrack);
}
