import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { convertToTrackPoints, generateSampleRoute, simulateFixes } from "../../../../dev/sample-rides";
import { CLIMB_SCENARIOS, measureMeanClimb } from "../../../../dev/sample-rides/climbScenarios";
import { createStraightFixes, getGridPosition } from "../../../../test/trackFixtures";
import { computeClimbM, computeElevationProfile } from "./elevation";
import { computeDrawableSegments, decodePreviewLines, summarizeTrack } from "./rideSummary";
import type { TrackPoint } from "./types";

function createTrack(durationS: number, getOverrides: (index: number) => Partial<TrackPoint>): TrackPoint[] {
  return convertToTrackPoints(createStraightFixes({ durationS })).map((point, index) => ({
    ...point,
    ...getOverrides(index),
  }));
}

describe("segments", () => {
  const pausedTrack = createTrack(20, (index) => ({ isSegmentStart: index === 0 || index === 11 }));

  it("sums distance within each segment only", () => {
    expect(summarizeTrack(pausedTrack).distanceM).toBeCloseTo(19 * 12, 0);
  });

  it("draws each segment as a simplified line of its own", () => {
    expect(computeDrawableSegments(pausedTrack)).toEqual([
      [pausedTrack[0], pausedTrack[10]],
      [pausedTrack[11], pausedTrack[20]],
    ]);
  });

  it("keeps the preview within 100 points for any number of pauses", () => {
    const route = generateSampleRoute({ seed: 2, lengthM: 15_000, roadKind: "mountain" });
    const track = convertToTrackPoints(simulateFixes(route, { speedMs: 12, startedAt: 0 }));
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1500 }), (segmentLength) => {
        const points = track.map((point, index) => ({ ...point, isSegmentStart: index % segmentLength === 0 }));
        expect(decodePreviewLines(summarizeTrack(points).previewLines).flat().length).toBeLessThanOrEqual(100);
      }),
      { numRuns: 25 },
    );
  });
});

describe("elevation", () => {
  const hillTrack = createTrack(2000, (index) => ({ altM: 900 - Math.abs(index - 1000) * 0.3 }));

  it("measures the climb of a 300 m hill within 5%", () => {
    expect(Math.abs((computeClimbM(hillTrack) ?? 0) - 300)).toBeLessThan(15);
  });

  it.each([3, 5, 8])("reports almost no climb for 20 km of flat road with noise of sigma %d m", (noiseSigmaM) => {
    const route = [0, 20_000].map((northM) => ({ ...getGridPosition(northM), altM: 100 }));
    const points = convertToTrackPoints(simulateFixes(route, { speedMs: 20, startedAt: 0, noiseSigmaM }));
    expect(computeClimbM(points)).toBeLessThan(30);
  });

  it.each(["rolling", "mountain"] as const)("measures the mean climb of %s roads within 16%", (name) => {
    const { trueM, recordedM } = measureMeanClimb(CLIMB_SCENARIOS[name], { noiseSigmaM: 5, seed: 1 }, 8);
    expect(Math.abs(recordedM / trueM - 1)).toBeLessThan(0.16);
  });

  it("does not count altitude gained while paused", () => {
    const points = createTrack(200, (index) => ({ altM: index < 100 ? 100 : 900, isSegmentStart: index % 100 === 0 }));
    expect(computeClimbM(points)).toBe(0);
  });

  it("has no climb and no profile without altitude", () => {
    const points = createTrack(100, () => ({ altM: null }));
    expect([computeClimbM(points), computeElevationProfile(points)]).toEqual([null, null]);
  });

  it("spans the ride with at most 200 profile samples", () => {
    const samples = computeElevationProfile(hillTrack)?.samples ?? [];
    expect(samples.length).toBeLessThanOrEqual(200);
    expect(samples.at(-1)?.distanceM).toBeGreaterThan(23_950);
  });
});
