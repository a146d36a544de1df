import { decodeTrack, type TrackPoint } from "@gravelnote/domain/recording";
import { z } from "zod";

import type { Database } from "../db/database";
import { createJsonColumn } from "../db/parseRows";
import { type RideData, rideDescriptor } from "../sync/descriptors/ride";
import { trackChunkDescriptor } from "../sync/descriptors/trackChunk";
import type { RecordStore } from "./records/recordStore";
import { SYNC_STATE_TABLES, type SyncState, type SyncStateRepository } from "./syncStateRepository";

export type Ride = RideData & { id: string; syncState: SyncState };

/** Every table that a `Ride` depends on, for `useDatabaseQuery`. */
export const RIDE_TABLES = ["rides", ...SYNC_STATE_TABLES];

export type RideRepository = ReturnType<typeof createRideRepository>;

const chunkRowSchema = z.object({ data: createJsonColumn(trackChunkDescriptor.schema) });

type Dependencies = { database: Database; records: RecordStore; syncStates: SyncStateRepository };

export function createRideRepository({ database, records, syncStates }: Dependencies) {
  async function hasCompleteTrack(rideId: string): Promise<boolean> {
    const row = await database.selectFirstRow(
      z.object({ id: z.string() }),
      "SELECT id FROM rides WHERE id = ?1 AND chunk_count <= (SELECT count(*) FROM track_chunks WHERE ride_id = ?1)",
      [rideId],
    );
    return row !== null;
  }

  return {
    async getRide(id: string): Promise<Ride | null> {
      const data = await records.getData(database, rideDescriptor, id);
      const [ride] = await syncStates.attachSyncStates(rideDescriptor.type, data ? [{ id, ...data }] : []);
      return ride ?? null;
    },

    hasCompleteTrack,

    /** Returns null until every chunk is on this phone. */
    async getTrack(rideId: string): Promise<TrackPoint[] | null> {
      if (!(await hasCompleteTrack(rideId))) return null;
      const sql = "SELECT data FROM track_chunks WHERE ride_id = ? ORDER BY chunk_index";
      const rows = await database.selectRows(chunkRowSchema, sql, [rideId]);
      return rows.length > 0 ? decodeTrack(rows.map(({ data }) => data)) : null;
    },

    renameRide: (id: string, title: string) =>
      database.runTransaction((transaction) => records.updateRecord(transaction, rideDescriptor, id, { title })),

    /** Also erases the ride's track, notes and photos. */
    deleteRide: (id: string) =>
      database.runTransaction((transaction) => records.deleteRecord(transaction, rideDescriptor, id)),
  };
}
