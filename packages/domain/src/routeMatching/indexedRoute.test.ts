import { describe, expect, it } from "vitest";

import { createRoute } from "../../../../test/navigationCourses";
import { STRAIGHT_CORNERS } from "../../../../test/navigationFixtures";

describe("indexRoute", () => {
  it("rejects a route of one point", () => {
    expect(() => createRoute([[0, 0]], [0])).toThrow("points must have at least 2 items, got 1");
  });

  it("rejects decreasing waypoint distances", () => {
    expect(() => createRoute(STRAIGHT_CORNERS, [0, 900, 400])).toThrow(
      "waypointDistancesM[2] must be at least 900, got 400",
    );
  });
});
