import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createTrackPoints } from "../../../../test/roadbookTracks";
import { buildRideTrack } from "./roadbookTrack";
import { layOutTulip, TULIP_DOT_RADIUS, TULIP_ROUTE_WIDTH, TULIP_SIZE } from "./tulipLayout";
import { buildTulipShape } from "./tulipShape";
import type { TurnGeometry } from "./turnGeometry";
import { INSTRUCTIONS, OTHER_ROAD_ANGLES_DEG, type WaypointDetails } from "./types";
import { createWaypoint } from "./waypoints";

const defaultDetails = createWaypoint(buildRideTrack(createTrackPoints([0, 100])), { distanceM: 0 });

function buildShape(turn: Partial<TurnGeometry>, details: Partial<WaypointDetails>, isLast = false) {
  const straightTurn = { angleDeg: 0, approachBendDeg: 0, exitBendDeg: 0, exitHeadingDeg: 0 };
  return buildTulipShape({ ...straightTurn, ...turn }, { ...defaultDetails, ...details }, isLast);
}

const angleArbitrary = fc.integer({ min: -180, max: 179 });
const layoutArbitrary = fc
  .tuple(
    fc.record({ angleDeg: angleArbitrary, approachBendDeg: angleArbitrary, exitBendDeg: angleArbitrary }),
    fc.record({
      instruction: fc.constantFrom(...INSTRUCTIONS),
      otherRoadAnglesDeg: fc.subarray([...OTHER_ROAD_ANGLES_DEG]),
    }),
    fc.boolean(),
  )
  .map(([turn, details, isLast]) => layOutTulip(buildShape(turn, details, isLast)));

describe("buildTulipShape", () => {
  it("follows the track where it agrees with the instruction", () => {
    const shape = buildShape({ angleDeg: -70, exitBendDeg: -20 }, { instruction: "left" });
    expect(shape).toMatchObject({ angleDeg: -70, exitBendDeg: -20 });
  });

  it("draws the standard shape where the track contradicts the instruction", () => {
    const shape = buildShape({ angleDeg: -70, exitBendDeg: -20 }, { instruction: "right" });
    expect(shape).toMatchObject({ angleDeg: 90, exitBendDeg: 0 });
  });

  it("draws noise on a straight road as a straight line", () => {
    const shape = buildShape({ angleDeg: 8, approachBendDeg: -9, exitBendDeg: 6 }, { instruction: "straight" });
    expect(shape).toMatchObject({ angleDeg: 0, approachBendDeg: 0, exitBendDeg: 0 });
  });

  it("gives a fork its other branch", () => {
    expect(buildShape({}, { instruction: "fork_right" }).otherRoadAnglesDeg).toEqual([-28]);
  });

  it("moves a road that the route would hide", () => {
    const shape = buildShape({ angleDeg: 80 }, { instruction: "right", otherRoadAnglesDeg: [90] });
    expect(shape.otherRoadAnglesDeg).toEqual([118]);
  });

  it("ends the route at a final stop", () => {
    expect(buildShape({}, { instruction: "stop" }, true)).toMatchObject({ hasStopMark: true, hasExit: false });
  });
});

describe("layOutTulip", () => {
  it("keeps every part inside the square", async () => {
    await fc.assert(
      fc.property(layoutArbitrary, ({ route, arrowhead, otherRoads, stopMark }) => {
        const coordinates = [route, arrowhead, stopMark, ...otherRoads].flat().flatMap(({ x, y }) => [x, y]);
        expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(TULIP_DOT_RADIUS);
        expect(Math.max(...coordinates)).toBeLessThanOrEqual(TULIP_SIZE - TULIP_DOT_RADIUS);
      }),
    );
  });

  it("puts the dot below the rest of the route", async () => {
    await fc.assert(
      fc.property(layoutArbitrary, ({ route, arrowhead }) => {
        expect(route[0]?.y).toBe(Math.max(...[...route, ...arrowhead].map(({ y }) => y)));
      }),
    );
  });

  it("keeps the arrowhead clear of the approach", async () => {
    await fc.assert(
      fc.property(layoutArbitrary, ({ route, arrowhead }) => {
        const distances = route
          .slice(0, 8)
          .flatMap((point) => arrowhead.map(({ x, y }) => Math.hypot(x - point.x, y - point.y)));
        expect(Math.min(...distances)).toBeGreaterThan(TULIP_ROUTE_WIDTH);
      }),
    );
  });
});
