import { type TrackState, trackStateSchema } from "@gravelnote/domain/recording";
import { z } from "zod";

import type { Reader, Transaction } from "../db/database";
import { createJsonColumn } from "../db/parseRows";

const snapshotSchema = z.object({ trackState: createJsonColumn(trackStateSchema) });

export async function insertSnapshot(transaction: Transaction, trackState: TrackState): Promise<void> {
  await transaction.runStatement(
    "INSERT INTO recording_snapshots (last_fix_t, track_state) VALUES (?, ?) ON CONFLICT DO NOTHING",
    [trackState.lastFixT ?? 0, JSON.stringify(trackState)],
  );
}

/** Returns the latest track state whose fixes all precede `t`. */
export async function findSnapshotBefore(reader: Reader, t: number): Promise<TrackState | null> {
  const sql = "SELECT track_state FROM recording_snapshots WHERE last_fix_t < ? ORDER BY last_fix_t DESC LIMIT 1";
  return (await reader.selectFirstRow(snapshotSchema, sql, [t]))?.trackState ?? null;
}

export async function deleteSnapshotsFrom(transaction: Transaction, t: number): Promise<void> {
  await transaction.runStatement("DELETE FROM recording_snapshots WHERE last_fix_t >= ?", [t]);
}

/** Deletes the states that include the point at `pointIndex`. */
export async function deleteSnapshotsWithPoint(transaction: Transaction, pointIndex: number): Promise<void> {
  await transaction.runStatement("DELETE FROM recording_snapshots WHERE track_state ->> 'pointCount' > ?", [
    pointIndex,
  ]);
}
