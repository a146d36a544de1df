import { computeDistanceM } from "@gravelnote/domain/geometry";
import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  convertScreenToWorld,
  convertWorldToScreen,
  getMetresPerPoint,
  MAX_ZOOM,
  panViewport,
  projectToWorld,
  unprojectFromWorld,
  zoomViewport,
} from "./mapProjection";

const SIZE = { width: 390, height: 400 };
const VIEWPORT = { center: projectToWorld({ lat: -37, lon: 146 }), zoom: 14 };

test("unprojecting restores any position", () => {
  const lat = fc.double({ min: -85, max: 85, noNaN: true });
  const lon = fc.double({ min: -179.9, max: 179.9, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat, lon }), (position) => {
      expect(computeDistanceM(unprojectFromWorld(projectToWorld(position)), position)).toBeLessThan(0.001);
    }),
  );
});

test("the scale agrees with the ground distance between two screen points", () => {
  const left = unprojectFromWorld(convertScreenToWorld({ x: 100, y: 200 }, VIEWPORT, SIZE));
  const right = unprojectFromWorld(convertScreenToWorld({ x: 200, y: 200 }, VIEWPORT, SIZE));
  expect(100 * getMetresPerPoint(-37, 14)).toBeCloseTo(computeDistanceM(left, right));
});

test("panning moves the content with the finger", () => {
  const screenPoint = convertWorldToScreen(VIEWPORT.center, panViewport(VIEWPORT, { x: 30, y: -20 }), SIZE);
  expect(screenPoint).toEqual({ x: expect.closeTo(225), y: expect.closeTo(180) });
});

test("zooming keeps the point under the fingers in place", () => {
  const focus = { x: 50, y: 320 };
  const worldPoint = convertScreenToWorld(focus, VIEWPORT, SIZE);
  const screenPoint = convertWorldToScreen(worldPoint, zoomViewport(VIEWPORT, 3, focus, SIZE), SIZE);
  expect(screenPoint).toEqual({ x: expect.closeTo(50), y: expect.closeTo(320) });
});

test("zooming stops at MAX_ZOOM", () => {
  expect(zoomViewport(VIEWPORT, 1e6, { x: 0, y: 0 }, SIZE).zoom).toBe(MAX_ZOOM);
});
