import { randomUUID } from "node:crypto";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { ApiError } from "./errors";

export type SyncRecord = Schemas["SyncRecord"];
export type RecordType = SyncRecord["type"];
export type RecordKey = { type: RecordType; id: string };
export type RecordOfType<Type extends RecordType> = Extract<SyncRecord, { type: Type }>;
export type DataOfType<Type extends RecordType> = NonNullable<RecordOfType<Type>["data"]>;
export type OwnedData<Type extends RecordType> = DataOfType<Type> & { id: string; ownerId: string };

export type StoredRecord = { record: SyncRecord; ownerId: string; revision: number; parent: RecordKey | null };
export type Account = { user: Schemas["User"]; password: string };
export type FakeState = ReturnType<typeof createFakeState>;

/** Everything that the fake stores. */
export function createFakeState() {
  const records = new Map<string, StoredRecord>();
  let lastRevision = 0;

  function findRecord({ type, id }: RecordKey): StoredRecord | undefined {
    return records.get(`${type}/${id}`);
  }

  /** Returns the records of all users, by ascending revision. */
  function listRecords(): StoredRecord[] {
    return [...records.values()];
  }

  /** Returns the data of every live record of a type, with its id and owner. */
  function listData<Type extends RecordType>(type: Type): OwnedData<Type>[] {
    const liveRecords = listRecords().filter(({ record }) => record.type === type && !record.deleted);
    // TypeScript does not narrow a union by a generic discriminant.
    return liveRecords.map(({ record, ownerId }) => ({ ...record.data, id: record.id, ownerId }) as OwnedData<Type>);
  }

  function removeRecord({ type, id }: RecordKey): void {
    records.delete(`${type}/${id}`);
  }

  return {
    epoch: randomUUID(),
    accountsById: new Map<string, Account>(),
    userIdsByToken: new Map<string, string>(),
    photosById: new Map<string, ArrayBuffer>(),
    /** For participations and checkpoint logs. */
    receiveTimesById: new Map<string, number>(),
    resultsByEventId: new Map<string, { publishedAt: number; riderResults: Required<Schemas["RiderResult"]>[] }>(),
    findRecord,
    listRecords,
    listData,
    removeRecord,
    saveRecord(stored: Omit<StoredRecord, "revision">): void {
      // A Map keeps insertion order, which must be revision order.
      removeRecord(stored.record);
      records.set(`${stored.record.type}/${stored.record.id}`, { ...stored, revision: ++lastRevision });
    },
    /** Returns a live record of `ownerId`, or fails as the download routes do. */
    getOwnedRecord(ownerId: string, key: RecordKey): SyncRecord {
      const stored = findRecord(key);
      if (stored?.ownerId !== ownerId) throw new ApiError(404, { code: "not_found", message: `no such ${key.type}` });
      if (stored.record.deleted) throw new ApiError(410, { code: "record_deleted", message: `deleted ${key.type}` });
      return stored.record;
    },
  };
}
