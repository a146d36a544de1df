import { z } from "zod";

import type { Account } from "../../apps/mobile/src/openAccount";
import { recordDescriptors } from "../../apps/mobile/src/sync/descriptors";
import type { TestPhone } from "./testPhone";

const rowSchema = z.object({ id: z.string(), updatedAt: z.int(), data: z.string() });

export type LiveRecord = z.output<typeof rowSchema> & { type: string };

export async function listLiveRecords(account: Account): Promise<LiveRecord[]> {
  const records = [];
  for (const { type, table } of recordDescriptors) {
    const rows = await account.database.selectRows(
      rowSchema,
      `SELECT live.id, versions.updated_at, live.data FROM ${table} AS live
       JOIN record_versions AS versions ON versions.type = ? AND versions.id = live.id ORDER BY live.id`,
      [type],
    );
    records.push(...rows.map((row) => ({ type, ...row })));
  }
  return records;
}

/** Everything on a phone that sync must make equal: live records with their versions, and files. */
export async function takeSnapshot({ account, services }: TestPhone) {
  const records = await listLiveRecords(account);
  const files = Object.fromEntries([...services.files.contents].map(([path, file]) => [path, file.toString("base64")]));
  return { records, files };
}

export async function getSyncState({ account }: TestPhone, rideId: string) {
  return (await account.rides.getRide(rideId))?.syncState;
}

export async function getTitle({ account }: TestPhone, rideId: string) {
  return (await account.rides.getRide(rideId))?.title;
}
