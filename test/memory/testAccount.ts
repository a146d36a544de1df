import { createSessionStorage } from "../../apps/mobile/src/auth/sessionStorage";
import { type Account, type HeadlessServices, openAccount } from "../../apps/mobile/src/openAccount";

export const TEST_USER = { id: "00000000-0000-4000-8000-000000000001", email: "rider@example.com" };

const TEST_TOKEN = "test-token";

/** Stores a session, so that the app opens signed in, and returns its repositories. Their sync is not started. */
export async function openTestAccount(services: HeadlessServices): Promise<Account> {
  const storage = createSessionStorage(services);
  await storage.setToken(TEST_USER.id, TEST_TOKEN);
  await storage.setAccount({ ...TEST_USER, status: "active" });
  return openAccount(services, TEST_USER, { getToken: async () => TEST_TOKEN, onTokenRejected: () => {} });
}
