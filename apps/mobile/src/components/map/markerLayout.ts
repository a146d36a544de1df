import type { MapMarker, MapMarkerKind } from "../../platform/viewTypes";
import {
  convertWorldToScreen,
  getWorldSize,
  isNearScreen,
  type Point,
  projectToWorld,
  type Size,
  type Viewport,
} from "./mapProjection";

export type DeclutteredMarker = { marker: MapMarker; worldPoint: Point; isDot: boolean };

export type PlacedMarker = DeclutteredMarker & { screenPoint: Point };

export type MarkerLayout = {
  /** Markers that get a view of their own, in drawing order. */
  views: PlacedMarker[];
  /** The remaining visible markers, which the map draws together as dots. */
  overflow: PlacedMarker[];
};

/** The least distance between the centres of two badges, in layout points. */
export const BADGE_SPACING = 30;
/** Mapbox recommends at most 100 marker views. */
export const MAX_MARKER_VIEWS = 80;
const VISIBLE_MARGIN = 40;
const CELL_OFFSETS = [-1, 0, 1];

const KIND_PRIORITY: Record<MapMarkerKind, number> = {
  checkpoint: 4,
  waypoint: 3,
  photo: 3,
  note: 3,
  start: 2,
  finish: 2,
  suggestion: 1,
};

function getPriority(marker: MapMarker): number {
  return marker.isSelected ? Number.MAX_SAFE_INTEGER : KIND_PRIORITY[marker.kind];
}

/**
 * Returns the markers by descending priority. One whose badge would overlap an earlier badge becomes a dot.
 * The result does not depend on the map's centre, so panning changes no marker.
 */
export function declutterMarkers(markers: readonly MapMarker[], zoom: number): DeclutteredMarker[] {
  const spacing = BADGE_SPACING / getWorldSize(zoom);
  const badgesByCell = new Map<string, Point[]>();

  return [...markers]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .map((marker) => {
      const worldPoint = projectToWorld(marker);
      const column = Math.floor(worldPoint.x / spacing);
      const row = Math.floor(worldPoint.y / spacing);
      const nearbyBadges = badgesByCell.get(`${column},${row}`) ?? [];
      const overlaps = nearbyBadges.some(({ x, y }) => Math.hypot(x - worldPoint.x, y - worldPoint.y) < spacing);
      const isDot = overlaps && !marker.isSelected;
      if (!isDot) addToAdjacentCells(badgesByCell, column, row, worldPoint);
      return { marker, worldPoint, isDot };
    });
}

function addToAdjacentCells(pointsByCell: Map<string, Point[]>, column: number, row: number, point: Point): void {
  for (const columnOffset of CELL_OFFSETS) {
    for (const rowOffset of CELL_OFFSETS) {
      const cell = `${column + columnOffset},${row + rowOffset}`;
      pointsByCell.set(cell, [...(pointsByCell.get(cell) ?? []), point]);
    }
  }
}

/** Drops the markers outside the view, and gives the limited number of views to badges before dots. */
export function placeMarkers(markers: readonly DeclutteredMarker[], viewport: Viewport, size: Size): MarkerLayout {
  const badges: PlacedMarker[] = [];
  const dots: PlacedMarker[] = [];
  for (const { marker, worldPoint, isDot } of markers) {
    const screenPoint = convertWorldToScreen(worldPoint, viewport, size);
    if (!isNearScreen(screenPoint, size, VISIBLE_MARGIN)) continue;
    (isDot ? dots : badges).push({ marker, worldPoint, isDot, screenPoint });
  }
  const visible = badges.concat(dots);
  const viewCount = visible.length <= MAX_MARKER_VIEWS ? visible.length : Math.min(badges.length, MAX_MARKER_VIEWS);
  return { views: visible.slice(0, viewCount).reverse(), overflow: visible.slice(viewCount) };
}
