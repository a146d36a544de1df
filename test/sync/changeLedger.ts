import { z } from "zod";

import { type LiveRecord, listLiveRecords } from "./phoneSnapshot";
import type { TestPhone } from "./testPhone";

const outboxRowSchema = z.object({ id: z.string(), parentId: z.string().nullable() });

export type ChangeLedger = ReturnType<typeof createChangeLedger>;

function getPublication({ data }: LiveRecord): string | undefined {
  return JSON.parse(data).publication;
}

/** Records the changes made on every phone, to derive what all of them must hold once sync has settled. */
export function createChangeLedger() {
  const versionsById = new Map<string, LiveRecord[]>();
  const parentIdsById = new Map<string, string | null>();
  const deletedIds = new Set<string>();
  const protectedIds = new Set<string>();

  function listLineage(id: string): string[] {
    const parentId = parentIdsById.get(id);
    return parentId ? [id, ...listLineage(parentId)] : [id];
  }

  return {
    /** Call after each change, before the phone can push it. */
    async recordWrites({ account }: TestPhone): Promise<void> {
      const sql = "SELECT id, parent_id FROM outbox JOIN record_versions USING (type, id)";
      const entries = await account.database.selectRows(outboxRowSchema, sql);
      for (const record of await listLiveRecords(account)) {
        const entry = entries.find(({ id }) => id === record.id);
        if (!entry) continue;
        parentIdsById.set(record.id, entry.parentId);
        versionsById.set(record.id, [...(versionsById.get(record.id) ?? []), record]);
      }
    },

    /** Notes a deletion that the user asked for. Any other record that disappears is lost. */
    recordDeletion: (id: string) => void deletedIds.add(id),

    /** Notes an attached roadbook or a published event, whose deletion the server can refuse. */
    recordProtection: (id: string) => void protectedIds.add(id),

    /** False if the record's existence depends on whether its deletion reached the server before its protection. */
    isPredictable: (id: string) => !listLineage(id).some((key) => deletedIds.has(key) && protectedIds.has(key)),

    listExpectedIds: () => [...versionsById.keys()].filter((id) => !listLineage(id).some((key) => deletedIds.has(key))),

    /**
     * The versions of `record` with the highest `updatedAt`. There are several after a tie, which the server decides.
     * An event's versions compete only within one publication, because the server never moves that back.
     */
    listWinningVersions(record: LiveRecord): LiveRecord[] {
      const versions = (versionsById.get(record.id) ?? []).filter(
        (version) => getPublication(version) === getPublication(record),
      );
      const latestUpdatedAt = Math.max(...versions.map(({ updatedAt }) => updatedAt));
      return versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
    },
  };
}
