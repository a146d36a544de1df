import { z } from "zod";

import { MINUTE_MS } from "../durations";

/** A longer time without the app running counts as a pause. */
const MAX_DOWNTIME_MS = 10 * MINUTE_MS;

export const recordingIntervalsSchema = z.array(
  z.object({
    startedAt: z.int(),
    endedAt: z.int().nullable(),
    /** True if the pause before this interval is downtime, not the rider's. */
    followsDowntime: z.boolean().optional(),
  }),
);

/** The periods from Start or Resume to Pause, in order, both ends inclusive. Only the last can be open. */
export type RecordingIntervals = z.infer<typeof recordingIntervalsSchema>;

export function hasOpenInterval(intervals: RecordingIntervals): boolean {
  return intervals[intervals.length - 1]?.endedAt === null;
}

/** Starts or resumes. It changes nothing if an interval is open. */
export function openInterval(intervals: RecordingIntervals, startedAt: number): RecordingIntervals {
  return hasOpenInterval(intervals) ? intervals : [...intervals, { startedAt, endedAt: null }];
}

/** Pauses. It changes nothing if no interval is open. */
export function closeInterval(intervals: RecordingIntervals, endedAt: number): RecordingIntervals {
  return intervals.map((interval) =>
    interval.endedAt === null ? { ...interval, endedAt: Math.max(interval.startedAt, endedAt) } : interval,
  );
}

export function shiftIntervals(intervals: RecordingIntervals, shiftMs: number): RecordingIntervals {
  return intervals.map((interval) => ({
    ...interval,
    startedAt: interval.startedAt + shiftMs,
    endedAt: interval.endedAt === null ? null : interval.endedAt + shiftMs,
  }));
}

/** Turns the time for which the app was not running into a pause, if it exceeds 10 minutes. */
export function excludeDowntime(
  intervals: RecordingIntervals,
  lastActiveAt: number,
  restartedAt: number,
): RecordingIntervals {
  if (!hasOpenInterval(intervals) || restartedAt - lastActiveAt <= MAX_DOWNTIME_MS) return intervals;
  return [...closeInterval(intervals, lastActiveAt), { startedAt: restartedAt, endedAt: null, followsDowntime: true }];
}

/** Revises the downtime that contains `activeAt`, the time of a delayed fix, as if that fix had arrived in order. */
export function shortenDowntime(intervals: RecordingIntervals, activeAt: number): RecordingIntervals {
  const nextIndex = intervals.findIndex(({ startedAt }) => startedAt > activeAt);
  const previous = intervals[nextIndex - 1];
  const next = intervals[nextIndex];
  if (!next?.followsDowntime || !previous || previous.endedAt === null || activeAt <= previous.endedAt)
    return intervals;

  const untilActive = excludeDowntime([{ ...previous, endedAt: null }], previous.endedAt, activeAt);
  const untilNext = excludeDowntime(untilActive, activeAt, next.startedAt);
  const revised = next.endedAt === null ? untilNext : closeInterval(untilNext, next.endedAt);
  return [...intervals.slice(0, nextIndex - 1), ...revised, ...intervals.slice(nextIndex + 1)];
}

/** Returns the index of the interval that contains `t`, or -1 if the ride was paused or not yet started. */
export function findIntervalIndex(intervals: RecordingIntervals, t: number): number {
  return intervals.findLastIndex(({ startedAt, endedAt }) => t >= startedAt && (endedAt === null || t <= endedAt));
}

/** Returns the whole seconds recorded up to `now`, without pauses. */
export function computeDurationS(intervals: RecordingIntervals, now: number): number {
  const durationMs = intervals.reduce(
    (sum, { startedAt, endedAt }) => sum + Math.max(0, (endedAt ?? now) - startedAt),
    0,
  );
  return Math.floor(durationMs / 1000);
}
