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
import { createSpacingGrid } from "./spacingGrid";

export type DeclutteredMarker = { marker: MapMarker; worldPoint: Point; isDot: boolean };

export type ProjectedMarker = DeclutteredMarker & { screenPoint: Point };

export type MarkerLayout = {
  /** Markers that get a view of their own, in drawing order. */
  views: ProjectedMarker[];
  /** The remaining visible markers, which the map draws together as dots. */
  overflow: ProjectedMarker[];
};

/** The least distance between the centres of two badges, in layout points. */
export const BADGE_SPACING = 30;
/** With more than MAX_MARKER_VIEWS markers, badges and dots are thinned so that the track shows between them. */
const DENSE_BADGE_SPACING = 64;
const DENSE_DOT_SPACING = 14;
/** Mapbox recommends at most 100 marker views. */
export const MAX_MARKER_VIEWS = 80;
const VISIBLE_MARGIN = 40;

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
  const isDense = markers.length > MAX_MARKER_VIEWS;
  const worldSize = getWorldSize(zoom);
  const badgeGrid = createSpacingGrid((isDense ? DENSE_BADGE_SPACING : BADGE_SPACING) / worldSize);
  const dotGrid = createSpacingGrid(DENSE_DOT_SPACING / worldSize);

  const decluttered: DeclutteredMarker[] = [];
  for (const marker of [...markers].sort((first, second) => getPriority(second) - getPriority(first))) {
    const worldPoint = projectToWorld(marker);
    if (badgeGrid.tryAddPoint(worldPoint) || marker.isSelected) {
      decluttered.push({ marker, worldPoint, isDot: false });
    } else if (!isDense || dotGrid.tryAddPoint(worldPoint)) {
      decluttered.push({ marker, worldPoint, isDot: true });
    }
  }
  return decluttered;
}

/** Drops the markers outside the view, and gives the limited number of views to badges before dots. */
export function projectMarkers(markers: readonly DeclutteredMarker[], viewport: Viewport, size: Size): MarkerLayout {
  const badges: ProjectedMarker[] = [];
  const dots: ProjectedMarker[] = [];
  for (const { marker, worldPoint, isDot } of markers) {
    const screenPoint = convertWorldToScreen(worldPoint, viewport, size);
    if (!isNearScreen(screenPoint, size, VISIBLE_MARGIN)) continue;
    (isDot ? dots : badges).push({ marker, worldPoint, isDot, screenPoint });
  }
  const visible = badges.concat(dots);
  const viewCount = visible.length <= MAX_MARKER_VIEWS ? visible.length : Math.min(badges.length, MAX_MARKER_VIEWS);
  return { views: visible.slice(0, viewCount).reverse(), overflow: visible.slice(viewCount) };
}
