import { type LatLon, offsetPosition, simplifyLine, wrapAngleDeg } from "@gravelnote/domain/geometry";

import type { MapLine } from "../viewTypes";

/** Below GPS noise. Every update of a source serializes its whole shape. */
const LINE_TOLERANCE_M = 1.5;
const CIRCLE_EDGE_COUNT = 48;

export function convertToCoordinates({ lat, lon }: LatLon): GeoJSON.Position {
  return [lon, lat];
}

export function convertFromCoordinates([lon = 0, lat = 0]: GeoJSON.Position): LatLon {
  return { lat, lon: wrapAngleDeg(lon) };
}

/** Keeps each longitude within 180° of the first, so that a path across the antimeridian does not circle the globe. */
function convertPath(positions: readonly LatLon[]): GeoJSON.Position[] {
  const firstLon = positions[0]?.lon ?? 0;
  return positions.map(({ lat, lon }) => [lon + 360 * Math.round((firstLon - lon) / 360), lat]);
}

function createFeatureCollection(geometries: GeoJSON.Geometry[]): GeoJSON.FeatureCollection {
  return {
    type: "FeatureCollection",
    features: geometries.map((geometry) => ({ type: "Feature", properties: {}, geometry })),
  };
}

export function createLineShape(segments: MapLine["segments"]): GeoJSON.FeatureCollection {
  return createFeatureCollection(
    segments
      .map((segment) => convertPath(simplifyLine(segment, LINE_TOLERANCE_M)))
      .filter((coordinates) => coordinates.length >= 2)
      .map((coordinates) => ({ type: "LineString", coordinates })),
  );
}

export function createPointShape(positions: readonly LatLon[]): GeoJSON.FeatureCollection {
  return createFeatureCollection(
    positions.map((position) => ({ type: "Point", coordinates: convertToCoordinates(position) })),
  );
}

/** Polygons, because the radius of a Mapbox circle layer is in screen points. */
export function createCircleShape(circles: readonly (LatLon & { radiusM: number })[]): GeoJSON.FeatureCollection {
  return createFeatureCollection(
    circles.map((circle) => {
      const ring = Array.from({ length: CIRCLE_EDGE_COUNT + 1 }, (_, index) =>
        offsetPosition(circle, ((index % CIRCLE_EDGE_COUNT) * -360) / CIRCLE_EDGE_COUNT, circle.radiusM),
      );
      return { type: "Polygon", coordinates: [convertPath(ring)] };
    }),
  );
}
