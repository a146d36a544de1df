import { randomUUID } from "node:crypto";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { ApiError } from "./errors";

export type SyncRecord = Schemas["SyncRecord"];
export type RecordType = SyncRecord["type"];
export type RecordKey = { type: RecordType; id: string };
export type RecordOfType<Type extends RecordType> = Extract<SyncRecord, { type: Type }>;
export type DataOfType<Type extends RecordType> = NonNullable<RecordOfType<Type>["data"]>;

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

  function removeRecord({ type, id }: RecordKey): void {
    records.delete(`${type}/${id}`);
  }

  return {
    epoch: randomUUID(),
    accountsById: new Map<string, Account>(),
    userIdsByToken: new Map<string, string>(),
    photosById: new Map<string, ArrayBuffer>(),
    findRecord,
    listRecords,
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
