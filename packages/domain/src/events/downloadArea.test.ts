import { expect, test } from "vitest";

import { computeDownloadArea } from "./downloadArea";

test("covers every route and checkpoint with a 3 km margin", () => {
  const area = computeDownloadArea([
    { bounds: { south: -1, west: 10, north: 0, east: 11 }, checkpoints: [] },
    { bounds: { south: 0, west: 11, north: 0.5, east: 12 }, checkpoints: [{ lat: 1, lon: 11 }] },
  ]);

  expect(area).toEqual({
    south: expect.closeTo(-1.027, 3),
    west: expect.closeTo(9.973, 3),
    north: expect.closeTo(1.027, 3),
    east: expect.closeTo(12.027, 3),
  });
});

test("returns null without tracks", () => {
  expect(computeDownloadArea([])).toBeNull();
});
