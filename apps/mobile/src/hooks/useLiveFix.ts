import { estimateSpeedMs } from "@gravelnote/domain/recording";
import { useEffect, useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import type { LiveFix } from "../platform/deviceTypes";

/** Returns the latest foreground fix with its speed estimated, or null until one arrives. */
export function useLiveFix(isEnabled: boolean): LiveFix | null {
  const { location } = useServices();
  const [fix, setFix] = useState<LiveFix | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = location.watchPosition((nextFix) =>
      setFix((previousFix) => ({ ...nextFix, speedMs: estimateSpeedMs(previousFix, nextFix) })),
    );
    return () => {
      unsubscribe();
      setFix(null);
    };
  }, [location, isEnabled]);

  return fix;
}
