import { useMemo } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useIsVisible } from "../../hooks/useIsVisible";
import type { MapLine } from "../../platform/viewTypes";
import { createLiveTrackReader } from "../../recording/liveTrackReader";

/** Returns the active recording's track as map lines. It is read only while the screen is visible. */
export function useLiveTrack(): MapLine[] {
  const { database } = useAccount();
  const readLiveTrack = useMemo(() => createLiveTrackReader(database), [database]);
  const { data: track } = useDatabaseQuery({
    queryKey: ["liveTrack"],
    tables: ["recording_points"],
    queryFn: readLiveTrack,
    enabled: useIsVisible(),
    structuralSharing: false,
  });
  return useMemo(
    () =>
      track
        ? [
            { id: "settledTrack", variant: "track", segments: track.settledSegments },
            { id: "recentTrack", variant: "track", segments: track.recentSegments },
          ]
        : [],
    [track],
  );
}
