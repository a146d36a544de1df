import type { Services } from "../platform/services";
import { createDownloadRepository } from "../repositories/events/downloadRepository";

/** Packs belong to the device, so the name includes the account. */
export function getMapPackName(accountId: string, eventId: string): string {
  return `${accountId}/${eventId}`;
}

/** Must run before the account's database is deleted, because that lists the packs. */
export async function deleteAccountMapPacks(
  { databases, files, offlineMaps }: Pick<Services, "databases" | "files" | "offlineMaps">,
  accountId: string,
): Promise<void> {
  const database = await databases.openAccountDatabase(accountId);
  const downloads = await createDownloadRepository({ accountId, database, files }).listDownloads();
  // A pack holds only public tiles, so one that cannot be deleted must not prevent the erasure of personal data.
  await Promise.allSettled(downloads.map(({ eventId }) => offlineMaps.deletePack(getMapPackName(accountId, eventId))));
}
