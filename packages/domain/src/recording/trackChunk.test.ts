import * as fc from "fast-check";
import { expect, it } from "vitest";

import { convertToTrackPoints } from "../../../../dev/sample-rides";
import { createStraightFixes } from "../../../../test/trackFixtures";
import { decodeTrack, decodeTrackChunk, encodeTrack, encodeTrackChunk, quantizeFix } from "./trackChunk";

const pointArbitrary = fc
  .record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    altM: fc.option(fc.double({ min: -400, max: 9000, noNaN: true })),
    accuracyM: fc.double({ min: 0, max: 30, noNaN: true }),
    speedMs: fc.option(fc.double({ min: 0, max: 70, noNaN: true })),
    t: fc.integer({ min: 0, max: 4e12 }),
    isSegmentStart: fc.boolean(),
  })
  .map((point) => ({ ...quantizeFix(point), isSegmentStart: point.isSegmentStart }));

it("restores quantized points exactly, through JSON", () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary), (points) => {
      expect(decodeTrack(JSON.parse(JSON.stringify(encodeTrack(points))))).toEqual(points);
    }),
  );
});

it("encodes each field as integer deltas that skip unknown values", () => {
  const chunk = encodeTrackChunk([
    { t: 5000, lat: -37.1, lon: 146.4, altM: 600, accuracyM: 5, speedMs: null, isSegmentStart: true },
    { t: 6000, lat: -37.100_01, lon: 146.4, altM: null, accuracyM: 4, speedMs: 9, isSegmentStart: false },
    { t: 9000, lat: -37.100_03, lon: 146.400_002, altM: 603, accuracyM: 4, speedMs: 7, isSegmentStart: true },
  ]);
  expect(chunk).toEqual({
    t: [5000, 1000, 3000],
    lat: [-37_100_000, -10, -20],
    lon: [146_400_000, 0, 2],
    altM: [600, null, 3],
    accuracyM: [5, -1, 0],
    speedMs: [null, 9, -2],
    segmentStarts: [0, 2],
  });
});

it("splits a track into chunks of at most 1,000 points", () => {
  const points = convertToTrackPoints(createStraightFixes({ durationS: 2000 }));
  expect(encodeTrack(points).map((chunk) => chunk.t.length)).toEqual([1000, 1000, 1]);
});

it("rejects an empty chunk", () => {
  expect(() => encodeTrackChunk([])).toThrow("points.length must be between 1 and 1000, got 0");
});

it("rejects a chunk whose arrays differ in length", () => {
  const chunk = encodeTrackChunk(convertToTrackPoints(createStraightFixes({ durationS: 2 })));
  expect(() => decodeTrackChunk({ ...chunk, lon: [1] })).toThrow("must have 3 elements");
});
