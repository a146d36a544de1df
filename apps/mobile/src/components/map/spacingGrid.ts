import type { Point } from "./mapProjection";

const CELL_OFFSETS = [-1, 0, 1];

/** A set of points that are at least `spacing` apart. Each point is listed in its own cell and the eight around it. */
export function createSpacingGrid(spacing: number) {
  const pointsByCell = new Map<string, Point[]>();

  /** Adds `point` and returns true, unless it is too close to a point that was added before. */
  function tryAddPoint(point: Point): boolean {
    const column = Math.floor(point.x / spacing);
    const row = Math.floor(point.y / spacing);
    const nearbyPoints = pointsByCell.get(`${column},${row}`) ?? [];
    if (nearbyPoints.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < spacing)) return false;

    for (const columnOffset of CELL_OFFSETS) {
      for (const rowOffset of CELL_OFFSETS) {
        const cell = `${column + columnOffset},${row + rowOffset}`;
        pointsByCell.set(cell, [...(pointsByCell.get(cell) ?? []), point]);
      }
    }
    return true;
  }

  return { tryAddPoint };
}
