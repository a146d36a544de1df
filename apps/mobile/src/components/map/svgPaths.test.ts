import { expect, test } from "vitest";

import { convertScreenToWorld, projectToWorld, unprojectFromWorld } from "./mapProjection";
import { buildLinePath } from "./svgPaths";

const SIZE = { width: 400, height: 400 };
const VIEWPORT = { center: projectToWorld({ lat: -37, lon: 146 }), zoom: 12 };

function getPosition(x: number, y: number) {
  return unprojectFromWorld(convertScreenToWorld({ x, y }, VIEWPORT, SIZE));
}

/** A wave of 36,000 points across the whole view. */
const LARGE_RIDE = [
  Array.from({ length: 36_000 }, (_, index) => getPosition(index / 90, 200 + 50 * Math.sin(index / 2000))),
];

test("draws nothing between segments", () => {
  const segments = [
    [getPosition(10, 10), getPosition(50, 10)],
    [getPosition(90, 10), getPosition(90, 70)],
  ];
  expect(buildLinePath(segments, VIEWPORT, SIZE)).toBe("M10 10L50 10M90 10L90 70");
});

test("clips an edge whose ends are both far outside the view", () => {
  const segments = [[getPosition(-50_000, 200), getPosition(50_000, 200)]];
  expect(buildLinePath(segments, VIEWPORT, SIZE)).toBe("M-16 200L416 200");
});

test("draws nothing for a line outside the view", () => {
  expect(buildLinePath([[getPosition(500, 0), getPosition(600, 400)]], VIEWPORT, SIZE)).toBe("");
});

test("draws a large ride as one unbroken line", () => {
  expect(buildLinePath(LARGE_RIDE, VIEWPORT, SIZE)).toMatch(/^M0 200[^M]+L400 [\d.]+$/);
});

test.each([8, 12, 15, 19])("draws a large ride with fewer than 1,000 edges at zoom %i", (zoom) => {
  expect(buildLinePath(LARGE_RIDE, { ...VIEWPORT, zoom }, SIZE).split("L").length).toBeLessThan(1000);
});
