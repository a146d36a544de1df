import { describe, expect, it } from "vitest";

import { createPath, simulateRide } from "../../test/navigationCourses";
import { parseRoadbookFile, replayRoadbook } from "./replayRoadbook";

const routeCoordinates = createPath([0, 0], [0, 2000]).map(({ lat, lon }) => [lat, lon]);
const route = parseRoadbookFile(JSON.stringify({ route: routeCoordinates, waypointDistancesM: [0, 505, 2000] }));

describe("replayRoadbook", () => {
  it("lists each waypoint with the time of the fix that passed it", () => {
    expect(
      replayRoadbook(
        route,
        simulateRide([
          [0, 0],
          [0, 600],
        ]),
      ),
    ).toEqual({
      passedWaypoints: [
        { index: 0, t: 0 },
        { index: 1, t: 51_000 },
      ],
      offRouteCount: 0,
    });
  });

  it("lists a waypoint once when the rider goes back and passes it again", () => {
    const { passedWaypoints } = replayRoadbook(
      route,
      simulateRide([
        [0, 0],
        [0, 600],
        [0, 300],
        [0, 600],
      ]),
    );
    expect(passedWaypoints.map(({ index }) => index)).toEqual([0, 1]);
  });
});

describe("parseRoadbookFile", () => {
  it("names a missing field", () => {
    expect(() => parseRoadbookFile(JSON.stringify({ route: routeCoordinates }))).toThrow(/^waypointDistancesM/);
  });
});
