import { computeDistanceM } from "@gravelnote/domain/geometry";

import { convertFromCoordinates, createCircleShape, createLineShape } from "./geoJson";

function getLineCoordinates(...segments: [lon: number, lat: number][][]) {
  const shape = createLineShape(segments.map((segment) => segment.map(convertFromCoordinates)));
  return shape.features.map(({ geometry }) => (geometry.type === "LineString" ? geometry.coordinates.join(" ") : ""));
}

test("draws each segment as its own line", () => {
  expect(
    getLineCoordinates(
      [
        [1, 0],
        [2, 0],
      ],
      [
        [3, 0],
        [4, 0],
      ],
    ),
  ).toEqual(["1,0 2,0", "3,0 4,0"]);
});

test("omits a segment of one point, which is invalid GeoJSON", () => {
  expect(getLineCoordinates([[1, 0]])).toEqual([]);
});

test("crosses the antimeridian by the short way", () => {
  expect(
    getLineCoordinates([
      [179, 0],
      [-179, 0],
    ]),
  ).toEqual(["179,0 181,0"]);
});

test("draws a circle as a closed ring at its radius", () => {
  const circle = { lat: -37, lon: 146, radiusM: 100 };
  const geometry = createCircleShape([circle]).features[0]?.geometry;
  const ring = geometry?.type === "Polygon" ? (geometry.coordinates[0] ?? []) : [];
  const radiiM = ring.map((coordinates) => Math.round(computeDistanceM(circle, convertFromCoordinates(coordinates))));
  expect(new Set(radiiM)).toEqual(new Set([100]));
  expect(ring.at(-1)).toEqual(ring[0]);
});
