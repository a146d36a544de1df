import { useEffect, useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import { useIsAppActive } from "./useIsVisible";

/** Returns the clock's current time, and renders the caller again every `intervalMs` in the foreground. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const isAppActive = useIsAppActive();
  const [, setRenderedAt] = useState(0);
  useEffect(() => {
    // On iOS a recording keeps timers running behind the lock screen, where rendering only drains the battery.
    if (!isAppActive) return;
    const timer = setInterval(() => setRenderedAt(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isAppActive]);
  return clock.now();
}
