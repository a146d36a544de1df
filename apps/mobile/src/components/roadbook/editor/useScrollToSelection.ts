import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";

/** Keeps the selected row in view. Pass `ref` and `onLoad` to the list; `selectedIndex` is -1 without a selection. */
export function useScrollToSelection<Item>(selectedIndex: number) {
  const ref = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    const list = ref.current;
    if (!isLoaded || !list || selectedIndex < 0) return;
    const row = list.getLayout(selectedIndex);
    if (!row) return;
    const top = list.getFirstItemOffset() + row.y - list.getAbsoluteLastScrollOffset();
    const isInView = top >= 0 && top + row.height <= list.getWindowSize().height;
    if (!isInView) list.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: true });
  }, [isLoaded, selectedIndex]);
  return { ref, onLoad: () => setIsLoaded(true) };
}
