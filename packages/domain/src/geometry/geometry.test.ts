import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { generateSampleRoute } from "../../../../dev/sample-rides";
import { getGridPosition } from "../../../../test/trackFixtures";
import {
  computeBearingDeg,
  computeBounds,
  computeDistanceM,
  decodePolyline,
  encodePolyline,
  getPositionAtDistance,
  interpolatePosition,
  measurePolyline,
  offsetPosition,
  padBounds,
  projectOntoSegment,
  simplifyLine,
  simplifyLineToCount,
  slicePolyline,
  wrapAngleDeg,
} from ".";

const WEST_OF_ANTIMERIDIAN = { lat: -16.8, lon: 179.999 };
const EAST_OF_ANTIMERIDIAN = { lat: -16.8, lon: -179.999 };
const road = generateSampleRoute({ seed: 5, lengthM: 6000, roadKind: "mountain" });

describe("local projection", () => {
  it("offsets a position by the given distance and bearing", () => {
    const originArbitrary = fc.record({
      lat: fc.integer({ min: -75, max: 75 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(originArbitrary, fc.integer({ min: 0, max: 359 }), (origin, bearingDeg) => {
        const position = offsetPosition(origin, bearingDeg, 500);
        expect(computeDistanceM(origin, position)).toBeCloseTo(500, 0);
        expect(wrapAngleDeg(computeBearingDeg(origin, position) - bearingDeg)).toBeCloseTo(0, 1);
      }),
    );
  });

  it("interpolates across the antimeridian the short way", () => {
    expect(interpolatePosition(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75).lon).toBeCloseTo(-179.9995, 6);
  });

  it.each([
    ["beside it", getGridPosition(25, 40), 0.25, 40],
    ["beyond its end", getGridPosition(130, 40), 1, 50],
  ])("projects a position %s onto a segment", (_description, position, fraction, distanceM) => {
    expect(projectOntoSegment(position, getGridPosition(0), getGridPosition(100))).toEqual({
      fraction: expect.closeTo(fraction, 3),
      distanceM: expect.closeTo(distanceM, 1),
    });
  });
});

describe("bounds", () => {
  it("is null without positions", () => {
    expect(computeBounds([])).toBeNull();
  });

  it("stays narrow across the antimeridian", () => {
    expect(computeBounds([WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN])).toMatchObject({
      west: 179.999,
      east: expect.closeTo(180.001, 6),
    });
  });

  it("pads each side by the margin in metres", () => {
    const { east, north } = padBounds({ south: 60, west: 10, north: 60, east: 10 }, 1000);
    expect(computeDistanceM({ lat: 60, lon: 10 }, { lat: 60, lon: east })).toBeCloseTo(1000, 0);
    expect(computeDistanceM({ lat: 60, lon: 10 }, { lat: north, lon: 10 })).toBeCloseTo(1000, 0);
  });
});

describe("measured polyline", () => {
  const line = measurePolyline(road);

  it("clamps a distance to the line's ends", () => {
    expect(road.at(0)).toMatchObject(getPositionAtDistance(line, -5));
    expect(road.at(-1)).toMatchObject(getPositionAtDistance(line, 1e6));
  });

  it("interpolates after repeated positions", () => {
    const stoppedLine = measurePolyline([0, 100, 100, 100, 200].map((northM) => getGridPosition(northM)));
    expect(computeDistanceM(getPositionAtDistance(stoppedLine, 150), getGridPosition(150))).toBeCloseTo(0);
  });

  it("slices between any two distances, in either direction", () => {
    const distanceArbitrary = fc.integer({ min: 0, max: 5900 });
    fc.assert(
      fc.property(distanceArbitrary, distanceArbitrary, (fromM, toM) => {
        const slice = slicePolyline(line, fromM, toM);
        expect(slice[0]).toEqual(getPositionAtDistance(line, fromM));
        expect(measurePolyline(slice).lengthM).toBeCloseTo(Math.abs(toM - fromM), 1);
      }),
    );
  });
});

describe("simplification", () => {
  it("keeps every position within the tolerance of the result", () => {
    const simplifiedRoad = simplifyLine(road, 5);
    const deviationsM = road.map((position) =>
      Math.min(
        ...simplifiedRoad.map(
          (end, index) => projectOntoSegment(position, simplifiedRoad[index - 1] ?? end, end).distanceM,
        ),
      ),
    );
    expect(simplifiedRoad.length).toBeLessThan(road.length / 5);
    expect(Math.max(...deviationsM)).toBeLessThan(5.01);
  });

  it("meets any maximum count and keeps both ends", () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 300 }), (maxPointCount) => {
        const simplifiedRoad = simplifyLineToCount(road, maxPointCount);
        expect(simplifiedRoad.length).toBeLessThanOrEqual(maxPointCount);
        expect([simplifiedRoad.at(0), simplifiedRoad.at(-1)]).toEqual([road.at(0), road.at(-1)]);
      }),
    );
  });

  it("rejects a maximum count below the number of ends", () => {
    expect(() => simplifyLineToCount(road, 1)).toThrow("maxPointCount must be at least 2");
  });
});

describe("encoded polyline", () => {
  it("encodes the format's reference example", () => {
    const positions = [
      { lat: 38.5, lon: -120.2 },
      { lat: 40.7, lon: -120.95 },
      { lat: 43.252, lon: -126.453 },
    ];
    expect(encodePolyline(positions, 5)).toBe("_p~iF~ps|U_ulLnnqC_mqNvxq`@");
  });

  it("restores a line across the antimeridian at precision 6", () => {
    const positions = [WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN];
    expect(decodePolyline(encodePolyline(positions, 6), 6)).toEqual(positions);
  });
});
