export type RowLayout = { y: number; height: number };

/**
 * Returns the index at which to drop a row whose top edge has been dragged to `top`. `layouts` are the displayed rows,
 * with the dragged one at `draggedIndex`. The row passes another when its leading edge crosses that row's centre, so
 * moving it to the result does not change the result, whatever the rows' heights.
 */
export function findDropIndex(layouts: readonly RowLayout[], draggedIndex: number, top: number): number {
  const bottom = top + (layouts[draggedIndex]?.height ?? 0);
  const precedingRows = layouts.filter(
    ({ y, height }, index) => index !== draggedIndex && y + height / 2 < (index < draggedIndex ? top : bottom),
  );
  return precedingRows.length;
}
