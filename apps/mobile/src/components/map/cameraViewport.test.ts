import { type LatLon, wrapAngleDeg } from "@gravelnote/domain/geometry";
import * as fc from "fast-check";
import { expect, test } from "vitest";

import { computeCameraViewport, DEFAULT_TRACKING_ZOOM, type MapScene } from "./cameraViewport";
import { convertWorldToScreen, getMetresPerPoint, projectToWorld } from "./mapProjection";

const SIZE = { width: 390, height: 600 };
const PADDING = { top: 100, right: 0, bottom: 300, left: 0 };
const POSITION = { lat: -37, lon: 146, accuracyM: 4, headingDeg: null };

function getViewport(scene: Partial<MapScene>) {
  return computeCameraViewport({ camera: { mode: "fit" }, ...scene }, SIZE, DEFAULT_TRACKING_ZOOM);
}

function getScreenPoint(position: LatLon, scene: Partial<MapScene>) {
  return convertWorldToScreen(projectToWorld(position), getViewport(scene), SIZE);
}

function createLines(positions: LatLon[]): MapScene["lines"] {
  return [{ id: "ride", variant: "track", segments: [positions] }];
}

test("fit shows every point of a line inside the padding, also across the antimeridian", () => {
  const offset = fc.double({ min: -1, max: 1, noNaN: true });
  const offsets = fc.array(fc.tuple(offset, offset), { minLength: 1 });
  fc.assert(
    fc.property(fc.constantFrom(0, 146, 180), offsets, (centerLon, pairs) => {
      const positions = pairs.map(([lat, lon]) => ({ lat: lat - 37, lon: wrapAngleDeg(centerLon + lon) }));
      const scene = { lines: createLines(positions), padding: PADDING };
      const outside = positions
        .map((position) => getScreenPoint(position, scene))
        .filter(({ x, y }) => !(x > 0 && x < 390 && y > 100 && y < 300));
      expect(outside).toEqual([]);
    }),
  );
});

test("fit fills the view with a line across the antimeridian", () => {
  const start = { lat: -17, lon: 179.9 };
  expect(getScreenPoint(start, { lines: createLines([start, { lat: -17, lon: -179.9 }]) }).x).toBeCloseTo(28);
});

test("fit includes the whole radius of a circle", () => {
  const { zoom } = getViewport({ circles: [{ ...POSITION, id: "cp1", radiusM: 500 }] });
  expect(1000 / getMetresPerPoint(POSITION.lat, zoom)).toBeCloseTo(390 - 2 * 28);
});

test("fit uses a street-level zoom for a single point", () => {
  expect(getViewport({ lines: createLines([POSITION]) }).zoom).toBe(16);
});

test("follow puts the position at the middle of the area inside the padding", () => {
  const screenPoint = getScreenPoint(POSITION, { camera: { mode: "follow" }, position: POSITION, padding: PADDING });
  expect(screenPoint).toEqual({ x: expect.closeTo(195), y: expect.closeTo(200) });
});

test("follow fits the content while there is no position", () => {
  const lines = createLines([POSITION, { lat: -37.5, lon: 146.5 }]);
  expect(getViewport({ camera: { mode: "follow" }, lines })).toEqual(getViewport({ lines }));
});
