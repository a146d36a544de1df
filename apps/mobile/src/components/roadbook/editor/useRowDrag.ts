import { clampNumber } from "@gravelnote/domain/geometry";
import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { GestureStateManager, usePanGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { useServices } from "../../../contexts/ServicesContext";

/** The strip along the list's right edge that holds the rows' handles, in layout points. */
const HANDLE_STRIP_WIDTH = 60;
/** Below the scroll view's own threshold, so that a drag on a handle wins over scrolling. */
const ACTIVATION_DISTANCE = 3;
const AUTO_SCROLL_EDGE = 56;
const AUTO_SCROLL_INTERVAL_MS = 16;
const AUTO_SCROLL_SPEED_RATIO = 0.3;

type RowDragOptions = {
  listRef: RefObject<FlashListRef<RoadbookRow> | null>;
  rows: readonly RoadbookRow[];
  rowHeight: number;
  onReorder(waypointId: string, toIndex: number): void;
};

/**
 * Reorders rows of equal height by dragging. The gesture belongs to the list's container, not to a row, because the
 * list recycles a row that scrolls out of view during a long drag.
 */
export function useRowDrag({ listRef, rows, rowHeight, onReorder }: RowDragOptions) {
  const { haptics } = useServices();
  const [draggedRow, setDraggedRow] = useState<RoadbookRow | null>(null);
  const [targetIndex, setTargetIndex] = useState(0);
  const touchedRow = useRef<RoadbookRow | undefined>(undefined);
  const pointerY = useSharedValue(0);

  /** `y` is measured from the top of the list's container. The result can lie outside `rows`. */
  function getIndexAt(y: number): number {
    const list = listRef.current;
    return list ? Math.floor((y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset()) / rowHeight) : -1;
  }

  function getTargetIndex(y: number): number {
    return clampNumber(getIndexAt(y), 0, rows.length - 1);
  }

  function moveDrag(y: number): void {
    pointerY.set(y);
    setTargetIndex(getTargetIndex(y));
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    hitSlop: { right: 0, width: HANDLE_STRIP_WIDTH },
    minDistance: ACTIVATION_DISTANCE,
    onBegin: ({ y, handlerTag }) => {
      touchedRow.current = rows[getIndexAt(y)];
      // The strip also covers the header's buttons, and an active gesture would cancel a press on them.
      if (!touchedRow.current) GestureStateManager.fail(handlerTag);
    },
    onActivate: ({ y }) => {
      moveDrag(y);
      setDraggedRow(touchedRow.current ?? null);
    },
    onUpdate: ({ y }) => moveDrag(y),
    onDeactivate: ({ y, canceled }) => {
      const row = touchedRow.current;
      const toIndex = getTargetIndex(y);
      setDraggedRow(null);
      if (row && !canceled && toIndex !== row.number - 1) onReorder(row.waypoint.id, toIndex);
    },
  });

  const scrollNearEdge = useEffectEvent(() => {
    const list = listRef.current;
    if (!list) return;
    const y = pointerY.get();
    const overshoot =
      Math.min(0, y - AUTO_SCROLL_EDGE) + Math.max(0, y + AUTO_SCROLL_EDGE - list.getWindowSize().height);
    if (overshoot === 0) return;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + overshoot * AUTO_SCROLL_SPEED_RATIO);
    list.scrollToOffset({ offset, animated: false });
    setTargetIndex(getTargetIndex(y));
  });

  useEffect(() => {
    if (!draggedRow) return;
    const interval = setInterval(scrollNearEdge, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [draggedRow]);

  const dropIndex = draggedRow ? targetIndex : null;
  useEffect(() => {
    if (dropIndex !== null) haptics.playFeedback("selection");
  }, [dropIndex, haptics]);

  return {
    gesture,
    draggedRow,
    /** The rows in the order that dropping now would give. */
    displayedRows: draggedRow ? moveRow(rows, draggedRow, targetIndex) : rows,
    draggedRowStyle: useAnimatedStyle(() => ({ transform: [{ translateY: pointerY.get() - rowHeight / 2 }] })),
  };
}

function moveRow(rows: readonly RoadbookRow[], movedRow: RoadbookRow, toIndex: number): RoadbookRow[] {
  const movedRows = rows.filter((row) => row.waypoint.id !== movedRow.waypoint.id);
  movedRows.splice(toIndex, 0, movedRow);
  return movedRows;
}
