import { expect, it } from "vitest";

import { buildRoutePath } from "./routePath";

const FRAME = { width: 100, height: 100, padding: 10 };
const SOUTH = { lat: -37.1, lon: 146 };
const NORTH = { lat: -37, lon: 146 };

it("draws north at the top, inside the padding", () => {
  expect(buildRoutePath([[SOUTH, NORTH]], FRAME)).toBe("M50.0 90.0L50.0 10.0");
});

it("draws no line between segments", () => {
  expect(buildRoutePath([[SOUTH], [NORTH]], FRAME)).toBe("M50.0 90.0M50.0 10.0");
});

it("centres a route with no extent", () => {
  expect(buildRoutePath([[SOUTH, SOUTH]], FRAME)).toBe("M50.0 50.0L50.0 50.0");
});

it("keeps a route that crosses the antimeridian in order", () => {
  const segment = [179.9, -179.9].map((lon) => ({ lat: -16.8, lon }));
  expect(buildRoutePath([segment], FRAME)).toBe("M10.0 50.0L90.0 50.0");
});
