import { fixSchema, trackStateSchema } from "@gravelnote/domain/recording";
import { z } from "zod";

import type { Transaction } from "../db/database";
import { createJsonColumn } from "../db/parseRows";

const batchSchema = z.object({
  lastFixT: z.int(),
  priorTrackState: createJsonColumn(trackStateSchema),
  fixes: createJsonColumn(z.array(fixSchema)),
});

type FixBatch = z.infer<typeof batchSchema>;

export async function insertBatch(transaction: Transaction, batch: FixBatch): Promise<void> {
  await transaction.runStatement(
    "INSERT INTO recording_batches (last_fix_t, prior_track_state, fixes) VALUES (?, ?, ?)",
    [batch.lastFixT, JSON.stringify(batch.priorTrackState), JSON.stringify(batch.fixes)],
  );
}

/** Removes and returns, oldest first, the batches that end after `t`. */
export async function takeBatchesAfter(transaction: Transaction, t: number): Promise<FixBatch[]> {
  const batches = await transaction.selectRows(
    batchSchema,
    "SELECT * FROM recording_batches WHERE last_fix_t > ? ORDER BY last_fix_t",
    [t],
  );
  await transaction.runStatement("DELETE FROM recording_batches WHERE last_fix_t > ?", [t]);
  return batches;
}

export async function deleteBatchesBefore(transaction: Transaction, t: number): Promise<void> {
  await transaction.runStatement("DELETE FROM recording_batches WHERE last_fix_t < ?", [t]);
}
