import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef } from "react";

/**
 * Keeps row `pinnedIndex` at the top of a FlashList, or nothing if it is null. Spread the result onto the list.
 * One `scrollToIndex` is not enough: rows differ in height, so the offset changes again as they are measured.
 */
export function usePinnedRow<Row>(pinnedIndex: number | null) {
  const ref = useRef<FlashListRef<Row>>(null);
  const appliedOffset = useRef<number | undefined>(undefined);

  const getRowOffset = useCallback(
    () => (pinnedIndex === null ? undefined : ref.current?.getLayout(pinnedIndex)?.y),
    [pinnedIndex],
  );
  const scrollToRow = useCallback(() => {
    const offset = getRowOffset();
    appliedOffset.current = offset;
    if (offset !== undefined) ref.current?.scrollToOffset({ offset, animated: false });
  }, [getRowOffset]);

  useEffect(scrollToRow, [scrollToRow]);

  return {
    ref,
    onLoad: scrollToRow,
    onContentSizeChange: scrollToRow,
    onCommitLayoutEffect() {
      if (getRowOffset() !== appliedOffset.current) scrollToRow();
    },
  };
}
