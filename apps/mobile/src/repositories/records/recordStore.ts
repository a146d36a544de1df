import { getNextUpdatedAt, type SyncRecord } from "@gravelnote/sync";
import { z } from "zod";

import type { Reader, Transaction } from "../../db/database";
import { createJsonColumn } from "../../db/parseRows";
import type { Clock } from "../../platform/deviceTypes";
import type { RecordDescriptor } from "../../sync/descriptors/recordDescriptor";
import { checkRecord, formatKey, loadVersions, serializeKeys, writeVersions } from "./recordTables";

export type RecordStore = ReturnType<typeof createRecordStore>;

/** Parses rows of `SELECT id, data` into `{ id, ...data }`. Create it once for each descriptor. */
export function createRecordRowSchema<Data extends object>({ schema }: RecordDescriptor<Data>) {
  return z.object({ id: z.string(), data: createJsonColumn(schema) }).transform(({ id, data }) => ({ id, ...data }));
}

/** The only way to change a synced record locally: each write commits together with its outbox entry. */
export function createRecordStore({ clock }: { clock: Clock }) {
  async function writeLocally(
    transaction: Transaction,
    descriptor: RecordDescriptor,
    changes: readonly Pick<SyncRecord, "id" | "deleted" | "data">[],
  ): Promise<void> {
    const keyedChanges = changes.map((change) => ({ ...change, type: descriptor.type }));
    const getVersion = await loadVersions(transaction, keyedChanges);
    const now = clock.now();
    const records = keyedChanges.map((change) => {
      const previous = getVersion(change);
      if (previous?.deleted) throw new Error(`Record ${formatKey(change)} is deleted and cannot be saved again`);
      return checkRecord(descriptor, { ...change, updatedAt: getNextUpdatedAt(now, previous) });
    });
    await writeVersions(transaction, descriptor, records);
    await transaction.runStatement(
      "INSERT INTO outbox (type, id) SELECT value ->> 'type', value ->> 'id' FROM json_each(?) WHERE true ON CONFLICT DO NOTHING",
      [serializeKeys(records)],
    );
  }

  async function getData<Data>(reader: Reader, descriptor: RecordDescriptor<Data>, id: string): Promise<Data | null> {
    const rowSchema = z.object({ data: createJsonColumn(descriptor.schema) });
    const row = await reader.selectFirstRow(rowSchema, `SELECT data FROM ${descriptor.table} WHERE id = ?`, [id]);
    return row ? row.data : null;
  }

  return {
    /** Returns null if the record is unknown or deleted. */
    getData,

    /** Creates or replaces records. Rejects if one of them is deleted. */
    saveRecords<Data>(
      transaction: Transaction,
      descriptor: RecordDescriptor<Data>,
      records: readonly { id: string; data: NoInfer<Data> }[],
    ): Promise<void> {
      const changes = records.map(({ id, data }) => ({ id, deleted: false, data }));
      return writeLocally(transaction, descriptor, changes);
    },

    /** Changes some fields. Rejects if the record is unknown or deleted. */
    async updateRecord<Data>(
      transaction: Transaction,
      descriptor: RecordDescriptor<Data>,
      id: string,
      changedFields: Partial<NoInfer<Data>>,
    ): Promise<void> {
      const data = await getData(transaction, descriptor, id);
      if (data === null) throw new Error(`Record ${formatKey({ type: descriptor.type, id })} does not exist`);
      await writeLocally(transaction, descriptor, [{ id, deleted: false, data: { ...data, ...changedFields } }]);
    },

    /** Writes a tombstone and erases the record's descendants. An unknown or deleted record is not an error. */
    async deleteRecord(transaction: Transaction, descriptor: RecordDescriptor, id: string): Promise<void> {
      if ((await getData(transaction, descriptor, id)) === null) return;
      await writeLocally(transaction, descriptor, [{ id, deleted: true }]);
    },
  };
}
