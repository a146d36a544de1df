import { getSignalStatus } from "@gravelnote/domain/recording";

import { useIsVisible } from "../../hooks/useIsVisible";
import { useLiveFix } from "../../hooks/useLiveFix";
import type { MapPosition } from "../../platform/viewTypes";
import type { Recording } from "../../recording/recordingRepository";

/** Returns the GPS status and the best known position: the live fix if it is usable, else the last recorded point. */
export function useRidePosition(recording: Recording | null, now: number) {
  const fix = useLiveFix(useIsVisible());
  const signal = getSignalStatus(fix, now);
  const lastPoint = recording?.trackState.lastPoint;
  const position: MapPosition | null = signal !== "good" && lastPoint ? { ...lastPoint, headingDeg: null } : fix;
  return {
    signal,
    position,
    /** A position good enough for a photo or a note. */
    capturePosition: signal === "good" || lastPoint ? position : null,
    speedMs: signal === "good" ? (fix?.speedMs ?? null) : null,
  };
}
