import { useMemo } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { formatTime } from "../../formatting/dates";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import type { MapMarker } from "../../platform/viewTypes";
import { listRecordingMedia, type RecordingMedia } from "../../recording/recordingMediaRepository";

/** "Photo at 8:12 am". */
export function formatMediaTitle({ kind, createdAt }: RecordingMedia): string {
  return `${kind === "photo" ? "Photo" : "Note"} at ${formatTime(createdAt)}`;
}

function buildMarker(media: RecordingMedia): MapMarker {
  const { id, kind, lat, lon } = media;
  return { id, kind, lat, lon, accessibilityLabel: formatMediaTitle(media) };
}

/** Returns the active recording's photos and notes, and their map markers. */
export function useRecordingMedia(): { media: RecordingMedia[]; markers: MapMarker[] } {
  const { database } = useAccount();
  const { data } = useDatabaseQuery({
    queryKey: ["recordingMedia"],
    tables: ["recording_media"],
    queryFn: () => listRecordingMedia(database),
  });
  return useMemo(() => ({ media: data ?? [], markers: (data ?? []).map(buildMarker) }), [data]);
}
