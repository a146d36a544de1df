import { describe, expect, it } from "vitest";

import { buildRoadbookFromTrack } from "../../../../dev/sample-rides/roadbookFromTrack";
import { createTrackPoints, removePointsBetween } from "../../../../test/roadbookTracks";
import { buildNavigationRoute } from "./navigationRoute";
import { buildRoadbookRows } from "./roadbookRows";
import { decodeRoadbookTrack } from "./roadbookTrack";

const northThenEast = createTrackPoints([0, 1000], [90, 1000]);

function buildRoadbookAt(distancesM: number[], points = northThenEast) {
  const waypoints = distancesM.map((distanceM) => ({ distanceM }));
  return buildRoadbookFromTrack({ title: "Ridge", sourceRideId: null, points, waypoints });
}

describe("buildRoadbookFromTrack", () => {
  it("defaults to a start, the suggested turns and a finish", () => {
    const { waypoints } = buildRoadbookFromTrack({ title: "Ridge", sourceRideId: null, points: northThenEast });
    expect(waypoints.map((waypoint) => waypoint.instruction)).toEqual(["straight", "right", "stop"]);
  });

  it("copies only the route between the outermost waypoints", () => {
    const roadbook = buildRoadbookAt([1500, 200, 900]);
    expect(roadbook.sourceOffsetM).toBe(200);
    expect(decodeRoadbookTrack(roadbook).line.lengthM).toBeCloseTo(1300, 0);
  });

  it("rejects fewer than two waypoints", () => {
    expect(() => buildRoadbookAt([100])).toThrow("waypoints must hold at least 2, got 1");
  });
});

describe("buildRoadbookRows", () => {
  it("starts the total at the first waypoint", () => {
    expect(buildRoadbookRows(buildRoadbookAt([200, 1000, 1500])).map((row) => row.totalM)).toEqual([0, 800, 1300]);
  });

  it("gives the exit heading, and the arrival heading at the last waypoint", () => {
    const rows = buildRoadbookRows(buildRoadbookAt([0, 1000, 2000]));
    expect(rows.map((row) => row.exitHeadingDeg)).toEqual([0, 90, 90]);
  });

  it("marks a leg as short between 0 and 300 m, exclusive", () => {
    const rows = buildRoadbookRows(buildRoadbookAt([0, 0, 299, 599]));
    expect(rows.map((row) => row.isShortLeg)).toEqual([false, false, true, false]);
  });

  it("marks a leg that doubles back", () => {
    const rows = buildRoadbookRows(buildRoadbookAt([0, 800, 500, 2000]));
    expect(rows.map((row) => row.isDoublingBack)).toEqual([false, false, true, false]);
  });

  it("reverses the exit heading before a leg that doubles back", () => {
    expect(buildRoadbookRows(buildRoadbookAt([0, 800, 500]))[1]?.exitHeadingDeg).toBe(180);
  });

  it("marks the leg that crosses a gap", () => {
    const rows = buildRoadbookRows(buildRoadbookAt([0, 200, 900], removePointsBetween(northThenEast, 300, 600)));
    expect(rows.map((row) => row.hasGap)).toEqual([false, false, true]);
  });
});

describe("buildNavigationRoute", () => {
  it("repeats a gap for each leg that crosses it", () => {
    const roadbook = buildRoadbookAt([100, 900, 200], removePointsBetween(northThenEast, 300, 600));
    expect(buildNavigationRoute(roadbook).gaps).toEqual([
      { startM: expect.closeTo(200, 0), endM: expect.closeTo(500, 0) },
      { startM: expect.closeTo(1100, 0), endM: expect.closeTo(1400, 0) },
    ]);
  });
});
