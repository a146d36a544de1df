import { expect, it } from "vitest";

import { findDropIndex, type RowLayout } from "./dropIndex";

function stackRows(...heights: number[]): RowLayout[] {
  return heights.map((height, index) => ({ height, y: heights.slice(0, index).reduce((sum, next) => sum + next, 0) }));
}

it.each([
  [-500, 0],
  [49, 0],
  [51, 1],
  [249, 1],
  [251, 2],
  [5000, 3],
])("drops a row dragged from 100 to %i, above a tall row, at index %i", (top, expectedIndex) => {
  expect(findDropIndex(stackRows(100, 100, 300, 100), 1, top)).toBe(expectedIndex);
});

it("keeps the index once the row is displayed beyond the tall row", () => {
  expect(findDropIndex(stackRows(100, 300, 100, 100), 2, 251)).toBe(2);
});
