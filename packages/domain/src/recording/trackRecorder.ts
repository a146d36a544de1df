import { z } from "zod";

import { computeDistanceM } from "../geometry";
import { MAX_RIDE_POINT_COUNT } from "../limits";
import { fixSchema, isValidFix, normalizeFix } from "./fixValidation";
import { classifyFix, createOutlierFilter, outlierFilterSchema } from "./outlierFilter";
import { createPointSampler, pointSamplerSchema, samplePoint } from "./pointSampler";
import { createPositionSmoother, positionSmootherSchema, smoothPosition } from "./positionSmoother";
import { findIntervalIndex, type RecordingIntervals } from "./recordingIntervals";
import { quantizeFix } from "./trackChunk";
import type { Fix, TrackPoint } from "./types";

const MIN_RIDE_POINT_COUNT = 2;

const segmentSchema = z.object({
  intervalIndex: z.int(),
  /** The track's totals before this segment, to which a restart returns. */
  priorPointCount: z.int(),
  priorDistanceM: z.number(),
  outlierFilter: outlierFilterSchema,
  smoother: positionSmootherSchema,
  sampler: pointSamplerSchema,
});

/** Everything the recorder needs to process the next fix. Its size does not depend on the ride's length. */
export const trackStateSchema = z.object({
  pointCount: z.int(),
  distanceM: z.number(),
  lastPoint: fixSchema.nullable(),
  /** The time of the last processed fix. A fix at or before it is ignored. */
  lastFixT: z.number().nullable(),
  segment: segmentSchema.nullable(),
});

type Segment = z.infer<typeof segmentSchema>;
export type TrackState = z.infer<typeof trackStateSchema>;

/** `points` are the track's last points: they replace any stored from index `state.pointCount - points.length`. */
export type TrackUpdate = { state: TrackState; points: TrackPoint[] };

export function createTrackState(): TrackState {
  return { pointCount: 0, distanceM: 0, lastPoint: null, lastFixT: null, segment: null };
}

export function isTrackFull(state: TrackState): boolean {
  return state.pointCount >= MAX_RIDE_POINT_COUNT;
}

export function canSaveTrack(state: TrackState): boolean {
  return state.pointCount >= MIN_RIDE_POINT_COUNT;
}

/** Returns the valid fixes of a batch, normalized and in time order. */
export function selectValidFixes(fixes: readonly Fix[]): Fix[] {
  return fixes
    .filter(isValidFix)
    .map(normalizeFix)
    .sort((first, second) => first.t - second.t);
}

/** Runs a batch through the recording rules. The result depends on the fixes' times, not on how they are batched. */
export function recordFixes(state: TrackState, intervals: RecordingIntervals, fixes: readonly Fix[]): TrackUpdate {
  const update: TrackUpdate = { state: { ...state }, points: [] };
  for (const fix of selectValidFixes(fixes)) {
    if (isTrackFull(update.state)) break;
    const { lastFixT, segment } = update.state;
    const intervalIndex = findIntervalIndex(intervals, fix.t);
    if (intervalIndex === -1 || (lastFixT !== null && fix.t <= lastFixT)) continue;
    update.state.lastFixT = fix.t;
    if (segment?.intervalIndex === intervalIndex) {
      extendSegment(update, segment, fix);
    } else {
      endSegment(update);
      startSegment(update, intervalIndex, fix);
    }
  }
  return update;
}

/** Returns the track as it is saved: with the last position of a moving bike, which no interval has stored yet. */
export function finishTrack(state: TrackState): TrackUpdate {
  const update: TrackUpdate = { state: { ...state }, points: [] };
  endSegment(update);
  return update;
}

function startSegment(update: TrackUpdate, intervalIndex: number, firstFix: Fix): Segment {
  const segment = {
    intervalIndex,
    priorPointCount: update.state.pointCount,
    priorDistanceM: update.state.distanceM,
    outlierFilter: createOutlierFilter(firstFix),
    smoother: createPositionSmoother(firstFix),
    sampler: createPointSampler(firstFix),
  };
  update.state.segment = segment;
  appendPoint(update, firstFix, true);
  return segment;
}

function restartSegment(update: TrackUpdate, segment: Segment, firstFix: Fix): Segment {
  const discardedCount = update.state.pointCount - segment.priorPointCount;
  update.points.length = Math.max(0, update.points.length - discardedCount);
  update.state.pointCount = segment.priorPointCount;
  update.state.distanceM = segment.priorDistanceM;
  return startSegment(update, segment.intervalIndex, firstFix);
}

function extendSegment(update: TrackUpdate, currentSegment: Segment, fix: Fix): void {
  const verdict = classifyFix(currentSegment.outlierFilter, fix);
  if (verdict.action === "reject") {
    update.state.segment = { ...currentSegment, outlierFilter: verdict.filter };
    return;
  }
  const segment =
    verdict.action === "restart" ? restartSegment(update, currentSegment, verdict.firstFix) : currentSegment;
  const smoother = smoothPosition(segment.smoother, fix);
  const { sampler, point } = samplePoint(segment.sampler, smoother.smoothedFix);
  update.state.segment = { ...segment, outlierFilter: verdict.filter, smoother, sampler };
  if (point) appendPoint(update, point, false);
}

function endSegment(update: TrackUpdate): void {
  const { segment } = update.state;
  if (!segment) return;
  const { sampler, smoother } = segment;
  if (!sampler.isStationary && smoother.rawFix.t > sampler.lastPointT) appendPoint(update, smoother.rawFix, false);
  update.state.segment = null;
}

function appendPoint({ state, points }: TrackUpdate, fix: Fix, isSegmentStart: boolean): void {
  if (isTrackFull(state)) return;
  // Quantizing first makes the live distance equal to the distance computed from the saved chunks.
  const point = quantizeFix(fix);
  if (state.lastPoint && !isSegmentStart) state.distanceM += computeDistanceM(state.lastPoint, point);
  state.lastPoint = point;
  state.pointCount += 1;
  points.push({ ...point, isSegmentStart });
}
