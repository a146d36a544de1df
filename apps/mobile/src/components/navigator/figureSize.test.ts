import { expect, it } from "vitest";

import { selectFigureSize } from "./figureSize";

it.each([
  ["14.23", "620", "m", 390, 1, "hero"],
  ["120.50", "670", "m", 390, 1, "huge"],
  ["120.50", "670", "m", 430, 1, "hero"],
  ["14.23", "620", "m", 360, 1, "huge"],
  ["14.23", "620", "m", 360, 1.3, "large"],
  ["1200.50", "99.9", "km", 390, 1, "large"],
])("sets %s and %s %s, at width %i and fontScale %d, in size %s", (trip, target, unit, width, fontScale, expected) => {
  expect(selectFigureSize({ digits: trip + target, unit, width, fontScale })).toBe(expected);
});
