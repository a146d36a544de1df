import { z } from "zod";

import { createJsonColumn } from "../db/parseRows";
import type { Services } from "../platform/services";

const TOKEN_KEY = "session-token";

const storedAccountSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** `expired` follows a 401. `deleted` follows `account_deleted` and lasts until the account's data is erased. */
  status: z.enum(["active", "expired", "deleted"]),
});

export type StoredAccount = z.output<typeof storedAccountSchema>;

const storedTokenSchema = createJsonColumn(z.object({ accountId: z.string(), token: z.string() }));

/** Keeps the current account in SQLite, where the location task can read it, and its token in the secure store. */
export function createSessionStorage({ databases, secureStorage }: Pick<Services, "databases" | "secureStorage">) {
  async function getStoredToken() {
    return storedTokenSchema.safeParse(await secureStorage.getItem(TOKEN_KEY)).data ?? null;
  }

  return {
    /** Returns the token of whichever account stored one last. */
    getStoredToken,

    async getAccount(): Promise<StoredAccount | null> {
      const device = await databases.openDeviceDatabase();
      return device.selectFirstRow(storedAccountSchema, "SELECT id, email, status FROM current_account");
    },

    async setAccount({ id, email, status }: StoredAccount): Promise<void> {
      const device = await databases.openDeviceDatabase();
      await device.runStatement(
        `INSERT INTO current_account (singleton, id, email, status) VALUES (1, ?, ?, ?)
         ON CONFLICT DO UPDATE SET id = excluded.id, email = excluded.email, status = excluded.status`,
        [id, email, status],
      );
    },

    async clearAccount(): Promise<void> {
      const device = await databases.openDeviceDatabase();
      await device.runStatement("DELETE FROM current_account");
    },

    /** An erasure can happen in the background, so its notice outlasts the process. */
    async hasDeletionNotice(): Promise<boolean> {
      const device = await databases.openDeviceDatabase();
      return (await device.selectFirstRow(z.object({}), "SELECT singleton FROM deletion_notice")) !== null;
    },

    async setDeletionNotice(): Promise<void> {
      const device = await databases.openDeviceDatabase();
      await device.runStatement("INSERT INTO deletion_notice (singleton) VALUES (1) ON CONFLICT DO NOTHING");
    },

    async clearDeletionNotice(): Promise<void> {
      const device = await databases.openDeviceDatabase();
      await device.runStatement("DELETE FROM deletion_notice");
    },

    /** The two stores share no transaction, so the token names its account: it is never sent for another. */
    async getToken(accountId: string): Promise<string | null> {
      const stored = await getStoredToken();
      return stored?.accountId === accountId ? stored.token : null;
    },

    setToken: (accountId: string, token: string) =>
      secureStorage.setItem(TOKEN_KEY, JSON.stringify({ accountId, token })),

    /** Never rejects: a token is unused without an active account, and the next signed-out launch deletes it. */
    deleteToken: () => secureStorage.deleteItem(TOKEN_KEY).catch(() => undefined),
  };
}
