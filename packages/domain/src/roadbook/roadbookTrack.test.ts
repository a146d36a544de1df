import { describe, expect, it } from "vitest";

import { createTrackPoints, removePointsBetween, type StraightRoad } from "../../../../test/roadbookTracks";
import { MAX_ROUTE_POINT_COUNT } from "../limits";
import { buildRideTrack, sliceGaps } from "./roadbookTrack";

describe("buildRideTrack", () => {
  it("marks a signal gap over 100 m", () => {
    const { gaps } = buildRideTrack(removePointsBetween(createTrackPoints([0, 1000]), 300, 500));
    expect(gaps).toEqual([{ startM: expect.closeTo(300, 0), endM: expect.closeTo(500, 0) }]);
  });

  it("marks a pause over 100 m, however brief", () => {
    const points = removePointsBetween(createTrackPoints([0, 1000]), 300, 500).map((point, index) => ({
      ...point,
      t: index * 1000,
      isSegmentStart: index === 0 || index === 31,
    }));
    expect(buildRideTrack(points).gaps).toHaveLength(1);
  });

  it("bridges a gap under 100 m without a mark", () => {
    const points = removePointsBetween(createTrackPoints([0, 1000]), 300, 390).map((point, index) => ({
      ...point,
      isSegmentStart: index === 0 || index === 31,
    }));
    const track = buildRideTrack(points);
    expect(track.gaps).toEqual([]);
    expect(track.line.lengthM).toBeCloseTo(1000, 0);
  });

  it("drops the repeated positions of a parked bike", () => {
    const points = createTrackPoints([0, 100]).flatMap((point) => [point, { ...point, isSegmentStart: false }]);
    expect(buildRideTrack(points).line.positions).toHaveLength(11);
  });

  it("simplifies a route over MAX_ROUTE_POINT_COUNT and keeps its length", () => {
    const roads = Array.from({ length: 2200 }, (_, index): StraightRoad => [index % 2 ? 60 : 120, 500]);
    const { line } = buildRideTrack(createTrackPoints(...roads));
    expect(line.positions.length).toBeLessThanOrEqual(MAX_ROUTE_POINT_COUNT);
    expect(line.lengthM / 1_100_000).toBeCloseTo(1, 3);
  });

  it("rejects a ride without points", () => {
    expect(() => buildRideTrack([])).toThrow("points must hold at least 1 point, got 0");
  });
});

describe("sliceGaps", () => {
  const gaps = [{ startM: 300, endM: 500 }];

  it("clips a gap to the interval", () => {
    expect(sliceGaps(gaps, 100, 400)).toEqual([{ startM: 200, endM: 300 }]);
  });

  it("measures from the far end when the interval runs backwards", () => {
    expect(sliceGaps(gaps, 600, 0)).toEqual([{ startM: 100, endM: 300 }]);
  });

  it("omits a gap that only touches the interval", () => {
    expect(sliceGaps(gaps, 0, 300)).toEqual([]);
  });
});
