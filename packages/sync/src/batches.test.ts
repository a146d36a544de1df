import * as fc from "fast-check";
import { expect, it } from "vitest";

import { splitIntoBatches } from "./batches";

function buildEntries(byteCounts: number[]) {
  return byteCounts.map((byteCount, index) => ({ type: "ride", id: String(index), deleted: false, byteCount }));
}

const anyEntries = fc.array(fc.nat(90_000), { maxLength: 50 }).map(buildEntries);

it("keeps every entry once, in order", () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      expect(splitIntoBatches(entries).flat()).toEqual(entries);
    }),
  );
});

it("exceeds 64 kB only with a single entry", () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      for (const batch of splitIntoBatches(entries).filter(({ length }) => length !== 1)) {
        expect(batch.reduce((sum, { byteCount }) => sum + byteCount, 0)).toBeLessThanOrEqual(64_000);
      }
    }),
  );
});

it("holds at most 100 entries in a batch", () => {
  const batches = splitIntoBatches(buildEntries(Array(250).fill(10)));
  expect(batches.map(({ length }) => length)).toEqual([100, 100, 50]);
});
