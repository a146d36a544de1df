import { useEffect, useState } from "react";

import { useServices } from "../contexts/ServicesContext";

/** Returns the clock's current time, and renders the caller again every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [, setRenderedAt] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setRenderedAt(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return clock.now();
}
