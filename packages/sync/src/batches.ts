import type { OutboxEntry } from "./types";

const MAX_BATCH_RECORD_COUNT = 100;
const MAX_BATCH_BYTES = 64_000;
/** An upper bound on the JSON around a record's data: type, id, updatedAt and deleted. */
const ENVELOPE_BYTES = 150;

/** Splits `entries` in order. An entry larger than the byte limit gets a batch of its own. */
export function splitIntoBatches(
  entries: readonly OutboxEntry[],
  maxRecordCount = MAX_BATCH_RECORD_COUNT,
): OutboxEntry[][] {
  const batches: OutboxEntry[][] = [];
  let batchBytes = 0;
  for (const entry of entries) {
    const entryBytes = entry.byteCount + ENVELOPE_BYTES;
    const batch = batches.at(-1);
    if (batch && batch.length < maxRecordCount && batchBytes + entryBytes <= MAX_BATCH_BYTES) {
      batch.push(entry);
      batchBytes += entryBytes;
    } else {
      batches.push([entry]);
      batchBytes = entryBytes;
    }
  }
  return batches;
}
