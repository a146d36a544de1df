import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { generateSampleRoute, simulateFixes } from "../../../../dev/sample-rides";
import { createFix, createStraightFixes, getGridPosition, RIDE_STARTED_AT } from "../../../../test/trackFixtures";
import { MAX_RIDE_POINT_COUNT } from "../limits";
import { openInterval, type RecordingIntervals } from "./recordingIntervals";
import { recordLog } from "./recordLog";
import { computeTrackDistanceM, splitIntoSegments } from "./rideSummary";
import { decodeTrack, encodeTrack } from "./trackChunk";
import { createTrackState, isTrackFull, recordFixes } from "./trackRecorder";
import type { Fix, TrackPoint } from "./types";

const OPEN_INTERVALS = openInterval([], RIDE_STARTED_AT);

function recordBatch(fixes: Fix[], intervals: RecordingIntervals = OPEN_INTERVALS) {
  return recordFixes(createTrackState(), intervals, fixes);
}

function listPointSeconds(points: TrackPoint[]): number[] {
  return points.map((point) => (point.t - RIDE_STARTED_AT) / 1000);
}

function measureLogM(fixes: Fix[]): number {
  return Math.round(computeTrackDistanceM(recordLog(fixes)));
}

describe("fix validation", () => {
  it.each<[string, Partial<Fix>]>([
    ["accuracyM above 30", { accuracyM: 30.1 }],
    ["accuracyM 0", { accuracyM: 0 }],
    ["a negative accuracyM", { accuracyM: -1 }],
    ["accuracyM NaN", { accuracyM: Number.NaN }],
    ["position 0,0", { lat: 0, lon: 0 }],
    ["lat above 90", { lat: 91 }],
    ["lon NaN", { lon: Number.NaN }],
    ["a time before Start", { t: RIDE_STARTED_AT - 1 }],
  ])("rejects a fix with %s", (_description, overrides) => {
    expect(recordBatch([createFix(0, 0, overrides)]).points).toEqual([]);
  });

  it("accepts a fix with accuracyM 30", () => {
    expect(recordBatch([createFix(0, 0, { accuracyM: 30 })]).points).toHaveLength(1);
  });

  it("rejects a fix that repeats a timestamp", () => {
    expect(recordBatch([createFix(0, 0), createFix(0, 15)]).points).toHaveLength(1);
  });

  it("stores a negative speed and an impossible altitude as unknown", () => {
    const { points } = recordBatch([createFix(0, 0, { speedMs: -1, altM: 1e9 })]);
    expect(points).toMatchObject([{ speedMs: null, altM: null }]);
  });
});

describe("sampling", () => {
  it("stores a point every 10 m when that comes first", () => {
    const { points } = recordBatch(createStraightFixes({ durationS: 9, speedMs: 4 }));
    expect(listPointSeconds(points)).toEqual([0, 3, 6, 9]);
  });

  it("stores a point every 5 s when that comes first", () => {
    const { points } = recordBatch(createStraightFixes({ durationS: 10, speedMs: 1.8 }));
    expect(listPointSeconds(points)).toEqual([0, 5, 10]);
  });

  it("repeats the held position while stationary", () => {
    const { points } = recordBatch([createFix(0, 0), createFix(5, 6), createFix(10, -9), createFix(60, 25)]);
    expect(points.map((point) => point.lat)).toEqual(Array(4).fill(points[0]?.lat));
  });

  it("widens the stationary radius to 4 × accuracyM", () => {
    expect(measureLogM([createFix(0, 0), createFix(120, 70, { accuracyM: 20 })])).toBe(0);
  });

  it("counts a bike that is pushed at walking pace", () => {
    expect(measureLogM(createStraightFixes({ durationS: 600, speedMs: 1 }))).toBeGreaterThan(560);
  });

  it("stores points within the stationary radius once the receiver reports movement", () => {
    const fixes = [createFix(0, 0), ...createStraightFixes({ fromS: 120, durationS: 2, speedMs: 6 })];
    expect(recordBatch(fixes).state.distanceM).toBeCloseTo(12, 0);
  });

  it("ends a moving track at its last fix", () => {
    expect(measureLogM(createStraightFixes({ durationS: 11, speedMs: 4 }))).toBe(44);
  });
});

describe("outliers", () => {
  const ride = createStraightFixes({ durationS: 40 });

  function displaceFixes(indexes: number[], eastM: number): Fix[] {
    return ride.map((fix, index) =>
      indexes.includes(index) ? { ...fix, ...getGridPosition(index * 12, eastM) } : fix,
    );
  }

  it("restarts the track after a first fix that is an outlier", () => {
    expect(measureLogM(displaceFixes([0], 500))).toBe(39 * 12);
  });

  it("restarts the track after several initial outliers", () => {
    expect(measureLogM(displaceFixes([0, 1, 2, 3], 60))).toBe(36 * 12);
  });

  it("restarts the track at most twice", () => {
    const fixes = [0, 0, 900, 900, 1800, 1800, 2700, 2700].map((northM, index) => createFix(index, northM));
    expect(listPointSeconds(recordBatch(fixes).points)).toEqual([4]);
  });

  it("keeps the first fixes when a single spike follows them", () => {
    expect(measureLogM(displaceFixes([4], 500))).toBe(480);
  });

  it("rejects a later step longer than both accuracies plus the reported speed", () => {
    expect(measureLogM(displaceFixes([20], 40))).toBe(480);
  });

  it("rejects every fix of a jump above 70 m/s", () => {
    expect(measureLogM(displaceFixes([20, 21, 22], 900))).toBe(480);
  });

  it("accepts an outlier more than 1.5 s after the previous accepted fix", () => {
    const shiftedRide = displaceFixes([38, 39, 40], 60);
    expect(listPointSeconds(recordBatch(shiftedRide).points).slice(-3)).toEqual([37, 39, 40]);
  });

  it.each([null, 0])("loses no distance at highway speed when speedMs is %s", (speedMs) => {
    const fixes = createStraightFixes({ durationS: 30, speedMs: 35 }).map((fix) => ({ ...fix, speedMs }));
    expect(measureLogM(fixes)).toBe(1050);
  });
});

describe("pauses and gaps", () => {
  const intervals = [
    { startedAt: RIDE_STARTED_AT, endedAt: RIDE_STARTED_AT + 20_000 },
    { startedAt: RIDE_STARTED_AT + 50_000, endedAt: null },
  ];

  it("does not count travel while paused", () => {
    expect(recordBatch(createStraightFixes({ durationS: 60 }), intervals).state.distanceM).toBeCloseTo(30 * 12, 0);
  });

  it("starts a new segment at Resume", () => {
    const { points } = recordBatch(createStraightFixes({ durationS: 60 }), intervals);
    expect(splitIntoSegments(points).map((segment) => listPointSeconds(segment)[0])).toEqual([0, 50]);
  });

  it("keeps the earlier segment when the first fix after Resume is an outlier", () => {
    const fixes = createStraightFixes({ durationS: 60 }).with(50, createFix(50, 5000));
    expect(recordBatch(fixes, intervals).state.distanceM).toBeCloseTo(29 * 12, 0);
  });

  it("bridges a signal gap and counts it", () => {
    const fixes = createStraightFixes({ durationS: 220 }).toSpliced(20, 180);
    expect(measureLogM(fixes)).toBe(220 * 12);
  });

  it("treats more than 10 minutes of downtime in a log as a pause", () => {
    const fixes = createStraightFixes({ durationS: 641 }).toSpliced(21, 600);
    expect(measureLogM(fixes)).toBe(40 * 12);
  });
});

describe("batches", () => {
  const route = generateSampleRoute({ seed: 7, lengthM: 600, roadKind: "trail" });
  const fixes = simulateFixes(route, { speedMs: 5, startedAt: RIDE_STARTED_AT, durationS: 180, noiseSigmaM: 6 }).with(
    0,
    createFix(0, 500),
  );

  it("gives the same track for any batch size", () => {
    const expected = recordBatch(fixes);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60 }), (batchSize) => {
        let state = createTrackState();
        let points: TrackPoint[] = [];
        for (let index = 0; index < fixes.length; index += batchSize) {
          const update = recordFixes(state, OPEN_INTERVALS, fixes.slice(index, index + batchSize));
          state = update.state;
          points = points.slice(0, state.pointCount - update.points.length).concat(update.points);
        }
        expect({ state, points }).toEqual(expected);
      }),
    );
  });

  it("sorts a batch by time", () => {
    expect(recordBatch(fixes.toReversed())).toEqual(recordBatch(fixes));
  });

  it("reports the distance that the saved chunks give", () => {
    const { state, points } = recordBatch(fixes);
    expect(computeTrackDistanceM(decodeTrack(encodeTrack(points)))).toBe(state.distanceM);
  });

  it("stores no point beyond the ride limit", () => {
    const almostFullState = { ...createTrackState(), pointCount: MAX_RIDE_POINT_COUNT - 3 };
    const { state, points } = recordFixes(almostFullState, OPEN_INTERVALS, createStraightFixes({ durationS: 20 }));
    expect(points).toHaveLength(3);
    expect(isTrackFull(state)).toBe(true);
  });
});
