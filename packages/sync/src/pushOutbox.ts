import { splitIntoBatches } from "./batches";
import { isRefusal } from "./requestError";
import { runAllSteps } from "./steps";
import type { OutboxEntry, PushRoute, RecordKey, SyncStore } from "./types";

/** Lists edits with parents first, then deletions with children first, so a reference never outlives its target. */
export async function listPendingEntries(store: SyncStore, types: readonly string[]): Promise<OutboxEntry[]> {
  const entries = (await Promise.all(types.map((type) => store.listPendingEntries(type)))).flat();
  return [...entries.filter(({ deleted }) => !deleted), ...entries.filter(({ deleted }) => deleted).reverse()];
}

/** Sends each pending entry of `route` once. A failing batch stays pending and does not hold back later ones. */
export async function pushOutbox(store: SyncStore, route: PushRoute, signal: AbortSignal): Promise<void> {
  function pushBatches(batches: RecordKey[][]): Promise<void> {
    return runAllSteps(
      batches.map((batch) => () => pushBatch(batch)),
      signal,
    );
  }

  async function pushBatch(keys: RecordKey[]): Promise<void> {
    const records = await store.loadPendingRecords(keys);
    if (records.length === 0) return;
    try {
      const { epoch, results } = await route.sendRecords(records, signal);
      signal.throwIfAborted();
      if (epoch !== undefined) await store.adoptEpoch(epoch);
      await store.applyPushResults(records, results);
    } catch (error) {
      signal.throwIfAborted();
      if (!isRefusal(error)) throw error;
      if (keys.length > 1) {
        // The server refused the request as a whole. Bisect it, so that only the record at fault is rejected.
        const middleIndex = Math.ceil(keys.length / 2);
        return pushBatches([keys.slice(0, middleIndex), keys.slice(middleIndex)]);
      }
      await store.applyPushResults(
        records,
        records.map(({ type, id }) => ({ type, id, status: "rejected", error })),
      );
    }
  }

  await pushBatches(splitIntoBatches(await listPendingEntries(store, route.types), route.maxRecordCount));
}
