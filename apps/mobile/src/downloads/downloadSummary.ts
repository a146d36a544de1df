import type { StoredDownload } from "../repositories/events/downloadRepository";
import { listPhotoIds } from "./runDownload";

export type DownloadSummary = {
  /**
   * - `none`: never started. `interrupted`: started, but no track can be ridden yet.
   * - `outdated`: the organiser has changed the event since. `partial`: photos or the map are missing.
   */
  state: "none" | "interrupted" | "outdated" | "partial" | "complete";
  /** The tracks that can be ridden offline. */
  trackIds: string[];
  missingPhotoCount: number;
  isMapNeeded: boolean;
  mapByteCount: number | null;
};

type SummaryContext = { downloadVersion: string | null; isMapAvailable: boolean };

export function summarizeDownload(stored: StoredDownload | null, context: SummaryContext): DownloadSummary {
  const { downloadVersion, isMapAvailable } = context;
  if (!stored?.manifest) {
    const state = stored ? "interrupted" : "none";
    return { state, trackIds: [], missingPhotoCount: 0, isMapNeeded: isMapAvailable, mapByteCount: null };
  }
  const { manifest, mapByteCount } = stored;
  const storedPhotoIds = new Set(stored.photoIds);
  const missingPhotoCount = listPhotoIds(manifest).filter((id) => !storedPhotoIds.has(id)).length;
  const isMapNeeded = isMapAvailable && manifest.tracks.length > 0;
  const details = { trackIds: manifest.tracks.map(({ id }) => id), missingPhotoCount, isMapNeeded, mapByteCount };
  if (downloadVersion !== null && downloadVersion !== manifest.version) return { state: "outdated", ...details };
  const isPartial = missingPhotoCount > 0 || (isMapNeeded && mapByteCount === null);
  return { state: isPartial ? "partial" : "complete", ...details };
}
