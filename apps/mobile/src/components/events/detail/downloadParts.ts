import type { DownloadSummary } from "../../../downloads/downloadSummary";
import type { DownloadProgress } from "../../../downloads/runDownload";
import { formatByteCount, formatCount } from "../../../formatting/quantities";

export type DownloadPart = {
  name: "Roadbooks" | "Map";
  statusText: string;
  isReady: boolean;
  /** Non-null while this part is downloading. */
  fraction: number | null;
};

function describeActivePart(fraction: number): Omit<DownloadPart, "name"> {
  return { statusText: `${Math.round(fraction * 100)}%`, isReady: false, fraction };
}

function describeRoadbooks(download: DownloadSummary, progress: DownloadProgress | null): Omit<DownloadPart, "name"> {
  // Roadbooks and their photos each fill half of one bar.
  if (progress?.stage === "roadbooks") return describeActivePart(progress.fraction / 2);
  if (progress?.stage === "photos") return describeActivePart((1 + progress.fraction) / 2);
  if (download.trackIds.length === 0) return { statusText: "Not downloaded", isReady: false, fraction: null };
  if (download.state === "outdated") return { statusText: "Older version", isReady: true, fraction: null };
  const { missingPhotoCount } = download;
  const statusText = missingPhotoCount > 0 ? `Ready, ${formatCount(missingPhotoCount, "photo")} missing` : "Ready";
  return { statusText, isReady: true, fraction: null };
}

function describeMap({ mapByteCount }: DownloadSummary, progress: DownloadProgress | null): Omit<DownloadPart, "name"> {
  if (progress?.stage === "map") return describeActivePart(progress.fraction);
  if (mapByteCount === null)
    return { statusText: progress ? "Waiting" : "Not downloaded", isReady: false, fraction: null };
  return { statusText: `Ready, ${formatByteCount(mapByteCount)}`, isReady: true, fraction: null };
}

/** Reports the roadbooks and the map separately, because a track can be ridden without the map. */
export function listDownloadParts(download: DownloadSummary, progress: DownloadProgress | null): DownloadPart[] {
  const roadbooks: DownloadPart = { name: "Roadbooks", ...describeRoadbooks(download, progress) };
  return download.isMapNeeded ? [roadbooks, { name: "Map", ...describeMap(download, progress) }] : [roadbooks];
}
