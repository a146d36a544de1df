import type { Database } from "../db/database";
import { profileDescriptor } from "../sync/descriptors/profile";
import type { RecordStore } from "./records/recordStore";
import { mergeRemoteRecords } from "./records/remoteRecords";

type Dependencies = { accountId: string; database: Database; records: RecordStore };

export function createProfileRepository({ accountId, database, records }: Dependencies) {
  return {
    async getDisplayName(): Promise<string | null> {
      return (await records.getData(database, profileDescriptor, accountId))?.displayName ?? null;
    },

    /** An empty `displayName` removes the name. */
    setDisplayName: (displayName: string) =>
      database.runTransaction((transaction) =>
        records.saveRecords(transaction, profileDescriptor, [
          { id: accountId, data: { displayName: displayName || null } },
        ]),
      ),

    /** Stores the name from a sign-in response as the oldest possible version, so it shows before the first pull. */
    seedDisplayName: (displayName: string | null) =>
      database.runTransaction((transaction) =>
        mergeRemoteRecords(transaction, [
          { type: profileDescriptor.type, id: accountId, updatedAt: 0, deleted: false, data: { displayName } },
        ]),
      ),
  };
}
