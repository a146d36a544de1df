import type { PageFetcher, SyncStore } from "./types";

/** Pulls pages until the server has no more. An interrupted pull resumes after the last stored page. */
export async function pullChanges(store: SyncStore, fetchPage: PageFetcher, signal: AbortSignal): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await fetchPage(await store.getCursor(), signal);
    signal.throwIfAborted();
    await store.adoptEpoch(page.epoch);
    await store.applyPullPage(page);
    hasMore = page.hasMore;
  }
}
