import { formatTimeAgo } from "../../formatting/dates";
import { formatCount } from "../../formatting/quantities";
import type { SyncState, SyncSummary } from "../../repositories/syncStateRepository";

/** "2 rides and 1 photo", or null if everything has been sent. */
export function describeUnsentData({
  unsentRideCount,
  unsentPhotoCount,
  unsentOtherCount,
}: SyncSummary): string | null {
  const parts: string[] = [];
  if (unsentRideCount > 0) parts.push(formatCount(unsentRideCount, "ride"));
  if (unsentPhotoCount > 0) parts.push(formatCount(unsentPhotoCount, "photo"));
  if (unsentOtherCount > 0) parts.push(formatCount(unsentOtherCount, parts.length > 0 ? "other change" : "change"));
  const lastPart = parts.pop() ?? null;
  return parts.length > 0 ? `${parts.join(", ")} and ${lastPart}` : lastPart;
}

type SyncConditions = { isExpired: boolean; isOnline: boolean; hasFailed: boolean; now: number };

export function describeSyncStatus(
  summary: SyncSummary,
  { isExpired, isOnline, hasFailed, now }: SyncConditions,
): { state: SyncState; title: string; detail: string } {
  const unsentData = describeUnsentData(summary);
  const lastSync =
    summary.lastSyncedAt === null ? "Not synced yet" : `Last synced ${formatTimeAgo(summary.lastSyncedAt, now)}`;
  const detail = unsentData ? `${unsentData} only on this phone` : lastSync;
  if (isExpired) return { state: "local", title: "Sign in again to sync", detail };
  if (summary.errorCount > 0) return { state: "error", title: "Couldn't sync", detail };
  if (unsentData) return { state: "pending", title: "Waiting to sync", detail };
  if (!isOnline) return { state: "local", title: "You're offline", detail };
  if (hasFailed) return { state: "pending", title: "Can't reach Gravelnote", detail };
  if (summary.lastSyncedAt === null) return { state: "pending", title: "Waiting to sync", detail };
  return { state: "synced", title: "Everything synced", detail };
}
