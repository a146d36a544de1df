import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import type { MapMarker } from "../../platform/viewTypes";
import { convertScreenToWorld, projectToWorld, unprojectFromWorld } from "./mapProjection";
import { BADGE_SPACING, declutterMarkers, MAX_MARKER_VIEWS, projectMarkers } from "./markerLayout";

const SIZE = { width: 400, height: 400 };
const VIEWPORT = { center: projectToWorld({ lat: -37, lon: 146 }), zoom: 12 };

function createMarker(id: string, x: number, y: number, details: Partial<MapMarker> = {}): MapMarker {
  const position = unprojectFromWorld(convertScreenToWorld({ x, y }, VIEWPORT, SIZE));
  return { ...position, id, kind: "waypoint", accessibilityLabel: id, ...details };
}

function layOutMarkers(markers: MapMarker[], zoom = VIEWPORT.zoom) {
  return projectMarkers(declutterMarkers(markers, zoom), { ...VIEWPORT, zoom }, SIZE);
}

function getBadgeIds(markers: MapMarker[], zoom?: number): string[] {
  return layOutMarkers(markers, zoom).views.flatMap(({ marker, isDot }) => (isDot ? [] : [marker.id]));
}

test("no two badges overlap", () => {
  const coordinate = fc.integer({ min: 100, max: 250 });
  fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate), { maxLength: 60 }), (points) => {
      const { views } = layOutMarkers(points.map(([x, y], index) => createMarker(`${index}`, x, y)));
      const badges = views.filter((view) => !view.isDot).map((view) => view.screenPoint);
      const distances = badges.flatMap((a, index) =>
        badges.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      expect(Math.min(...distances)).toBeGreaterThan(BADGE_SPACING - 0.01);
    }),
  );
});

test("the selected marker keeps its badge", () => {
  const markers = [createMarker("a", 200, 200), createMarker("b", 205, 200, { isSelected: true })];
  expect(getBadgeIds(markers)).toEqual(["b"]);
});

test("a waypoint takes precedence over a suggestion", () => {
  const markers = [createMarker("a", 200, 200, { kind: "suggestion" }), createMarker("b", 205, 200)];
  expect(getBadgeIds(markers)).toEqual(["b"]);
});

test("zooming in turns a dot into a badge", () => {
  expect(getBadgeIds([createMarker("a", 200, 200), createMarker("b", 220, 200)], 13)).toHaveLength(2);
});

test("a marker outside the view is left out", () => {
  expect(layOutMarkers([createMarker("a", 900, 200)])).toEqual({ views: [], overflow: [] });
});

test("two markers at one position both keep a view", () => {
  expect(layOutMarkers([createMarker("a", 200, 200), createMarker("b", 200, 200)]).views).toHaveLength(2);
});

describe("with 1,000 markers on a line", () => {
  const markers = Array.from({ length: 1000 }, (_, index) =>
    createMarker(`${index}`, index * 0.4, 200, { isSelected: index === 999 }),
  );

  test("the selected one is drawn on top", () => {
    expect(layOutMarkers(markers).views.at(-1)?.marker.id).toBe("999");
  });

  test("the dots are thinned until the track shows between them", () => {
    const { views, overflow } = layOutMarkers(markers);
    expect(views.length + overflow.length).toBeLessThan(SIZE.width / 10);
  });
});

test("markers beyond MAX_MARKER_VIEWS are drawn as dots without a view", () => {
  const markers = Array.from({ length: 400 }, (_, index) =>
    createMarker(`${index}`, (index % 20) * 20, Math.floor(index / 20) * 20),
  );
  const { views, overflow } = layOutMarkers(markers);
  expect(views.length).toBeLessThanOrEqual(MAX_MARKER_VIEWS);
  expect(views.length + overflow.length).toBe(400);
});
