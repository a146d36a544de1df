import { describe, expect, it } from "vitest";

import { createTrackPoints, TRACK_START, TRACK_STARTED_AT } from "../../../../test/roadbookTracks";
import { measurePolyline, offsetPosition } from "../geometry";
import { buildRideTrack } from "./roadbookTrack";
import { locateByTime, snapToTrack } from "./trackPasses";

const outAndBack = buildRideTrack(createTrackPoints([0, 1000], [180, 1000]));
const positionAt400M = offsetPosition(TRACK_START, 0, 400);

describe("snapToTrack", () => {
  const { line } = buildRideTrack(createTrackPoints([0, 1000]));

  it("snaps a tap beside the track to the nearest point", () => {
    expect(snapToTrack(line, offsetPosition(positionAt400M, 90, 60), 100)).toEqual([expect.closeTo(400, 0)]);
  });

  it("finds nothing beyond toleranceM", () => {
    expect(snapToTrack(line, offsetPosition(positionAt400M, 90, 120), 100)).toEqual([]);
  });

  it("returns both passes of a road ridden twice", () => {
    const distancesM = snapToTrack(outAndBack.line, offsetPosition(positionAt400M, 90, 60), 100);
    expect(distancesM).toEqual([expect.closeTo(400, 0), expect.closeTo(1600, 0)]);
  });

  it("returns both passes when each is a single long segment", () => {
    const sparseLine = measurePolyline([TRACK_START, offsetPosition(TRACK_START, 0, 1000), TRACK_START]);
    expect(snapToTrack(sparseLine, positionAt400M, 50)).toHaveLength(2);
  });

  it("ignores a parallel road within toleranceM", () => {
    const parallelRoads = buildRideTrack(createTrackPoints([0, 1000], [90, 80], [180, 1000]));
    expect(snapToTrack(parallelRoads.line, positionAt400M, 200)).toEqual([expect.closeTo(400, 0)]);
  });
});

describe("locateByTime", () => {
  it.each([
    { pass: "outward", elapsedS: 40, expectedM: 400 },
    { pass: "return", elapsedS: 160, expectedM: 1600 },
  ])("selects the $pass pass of a road ridden twice", ({ elapsedS, expectedM }) => {
    expect(locateByTime(outAndBack, positionAt400M, TRACK_STARTED_AT + elapsedS * 1000)).toBeCloseTo(expectedM, 0);
  });

  it("selects the pass nearest in time when the phone's clock is 30 s ahead", () => {
    expect(locateByTime(outAndBack, positionAt400M, TRACK_STARTED_AT + 190_000)).toBeCloseTo(1600, 0);
  });

  it("locates a photo taken far from the track at the rider's last position", () => {
    const lookout = offsetPosition(positionAt400M, 90, 300);
    expect(locateByTime(outAndBack, lookout, TRACK_STARTED_AT + 40_500)).toBeCloseTo(400, 0);
  });
});
