import type { RecordVersion } from "./types";

/** An edit is newer than the version it replaces, even if that version came from a phone with a faster clock. */
export function getNextUpdatedAt(now: number, previous: RecordVersion | undefined): number {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}

/** Decides whether a version from the server replaces the local one. */
export function shouldAcceptRemote(
  local: (RecordVersion & { isUnsent: boolean }) | undefined,
  remote: RecordVersion,
): boolean {
  if (!local || remote.deleted) return true;
  if (local.deleted) return false;
  // The server breaks ties, so an unsent edit with an equal updatedAt stays until a push decides it.
  return local.isUnsent ? remote.updatedAt > local.updatedAt : remote.updatedAt >= local.updatedAt;
}
