import type { TrackPoint } from "@gravelnote/domain/recording";

import { useAccount } from "../contexts/AccountContext";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDownloadOnOpen } from "./useDownloadOnOpen";

type RideTrack = { retry(): void } & (
  | { status: "ready"; points: TrackPoint[] }
  // `unavailable`: the track is not on this phone, and could not be downloaded.
  | { status: "loading" | "unavailable" | "error"; points: null }
);

/** Reads a ride's points, downloading them and the ride's photos first if another phone recorded it. */
export function useRideTrack(rideId: string): RideTrack {
  const { rides } = useAccount();
  const { isDownloading, retryDownload } = useDownloadOnOpen(rideId);
  const isComplete = useDatabaseQuery({
    queryKey: ["hasCompleteTrack", rideId],
    tables: ["rides", "track_chunks"],
    queryFn: () => rides.hasCompleteTrack(rideId),
  });
  // A complete track never changes, so other rides' chunks must not cause it to be decoded again.
  const track = useDatabaseQuery({
    queryKey: ["track", rideId],
    tables: [],
    queryFn: () => rides.getTrack(rideId),
    enabled: isComplete.data === true,
  });

  function retry(): void {
    retryDownload();
    if (isComplete.isError) isComplete.refetch();
    if (track.isError) track.refetch();
  }

  if (track.data) return { status: "ready", points: track.data, retry };
  if (track.isError || isComplete.isError) return { status: "error", points: null, retry };
  const isLoading = isDownloading || isComplete.isFetching || isComplete.data !== false;
  return { status: isLoading ? "loading" : "unavailable", points: null, retry };
}
