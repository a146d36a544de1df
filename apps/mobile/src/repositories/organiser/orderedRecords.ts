import type { Transaction } from "../../db/database";
import type { RecordDescriptor } from "../../sync/descriptors/recordDescriptor";
import type { RecordStore } from "../records/recordStore";

type OrderedRecord = { id: string; order: number };

/** -1 moves a record one position earlier, and 1 one position later. */
export type MoveOffset = -1 | 1;

/** Returns the `order` of a record appended to the sorted `siblings`. Throws if they number `maxCount` already. */
export function getAppendOrder(siblings: readonly OrderedRecord[], maxCount: number): number {
  if (siblings.length >= maxCount) throw new RangeError(`The list holds at most ${maxCount} records, and is full`);
  return (siblings.at(-1)?.order ?? -1) + 1;
}

type RecordMove = { siblings: readonly OrderedRecord[]; id: string; offset: MoveOffset };

/** Swaps a record's `order` with its neighbour's. Other `siblings` change only where two phones wrote equal orders. */
export async function moveRecord(
  transaction: Transaction,
  records: RecordStore,
  descriptor: RecordDescriptor<{ order: number }>,
  { siblings, id, offset }: RecordMove,
): Promise<void> {
  const index = siblings.findIndex((sibling) => sibling.id === id);
  const [moved, neighbour] = [siblings[index], siblings[index + offset]];
  if (!moved || !neighbour) return;
  const reordered = [...siblings];
  reordered[index] = neighbour;
  reordered[index + offset] = moved;
  let order = -1;
  for (const [position, sibling] of reordered.entries()) {
    order = Math.max(order + 1, siblings[position]?.order ?? 0);
    if (sibling.order !== order) await records.updateRecord(transaction, descriptor, sibling.id, { order });
  }
}
