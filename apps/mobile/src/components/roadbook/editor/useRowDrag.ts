import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { GestureStateManager, usePanGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { useServices } from "../../../contexts/ServicesContext";
import { findDropIndex, type RowLayout } from "./dropIndex";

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
  onReorder(waypointId: string, toIndex: number): void;
};

/**
 * Reorders rows by dragging. The gesture belongs to the list's container, not to a row, because the
 * list recycles a row that scrolls out of view during a long drag.
 */
export function useRowDrag({ listRef, rows, onReorder }: RowDragOptions) {
  const { haptics } = useServices();
  const [draggedRow, setDraggedRow] = useState<RoadbookRow | null>(null);
  const [targetIndex, setTargetIndex] = useState(0);
  const touchedRow = useRef<RoadbookRow | undefined>(undefined);
  const pointerY = useSharedValue(0);
  /** The distance from the touched row's top edge to the pointer. */
  const grabOffset = useSharedValue(0);

  /** Returns the displayed rows' layouts. Like the pointer, they are measured from the top of the list's container. */
  function listRowLayouts(): RowLayout[] {
    const list = listRef.current;
    if (!list) return [];
    const firstRowY = list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    return rows.map((_, index) => {
      const { y = 0, height = 0 } = list.getLayout(index) ?? {};
      return { y: firstRowY + y, height };
    });
  }

  function getTargetIndex(y: number): number {
    const displayedIndex = draggedRow ? targetIndex : (touchedRow.current?.number ?? 1) - 1;
    return findDropIndex(listRowLayouts(), displayedIndex, y - grabOffset.get());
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
      const layouts = listRowLayouts();
      const touchedIndex = layouts.findIndex((layout) => y >= layout.y && y < layout.y + layout.height);
      touchedRow.current = rows[touchedIndex];
      grabOffset.set(y - (layouts[touchedIndex]?.y ?? y));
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
    draggedRowStyle: useAnimatedStyle(() => ({ transform: [{ translateY: pointerY.get() - grabOffset.get() }] })),
  };
}

function moveRow(rows: readonly RoadbookRow[], movedRow: RoadbookRow, toIndex: number): RoadbookRow[] {
  const movedRows = rows.filter((row) => row.waypoint.id !== movedRow.waypoint.id);
  movedRows.splice(toIndex, 0, movedRow);
  return movedRows;
}
