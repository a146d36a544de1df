import { RequestError } from "@gravelnote/sync";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { Credentials } from "../api/apiClient";
import { deleteAccountMapPacks } from "../downloads/mapPacks";
import { type Account, type HeadlessServices, openAccount } from "../openAccount";
import { hasActiveRecording } from "../recording/hasActiveRecording";
import { getAccountDirectory } from "../repositories/photoPaths";
import { INITIAL_SESSION_STATE } from "./sessionState";
import { createSessionStorage, type StoredAccount } from "./sessionStorage";

/** Opens, expires, closes and erases the current account. Callers hold `mutex` around each transition. */
export function createAccountLifecycle(services: HeadlessServices) {
  const storage = createSessionStorage(services);
  const store = createStore(() => INITIAL_SESSION_STATE);
  const mutex = new Mutex();
  let stopWatchingRecording = () => {};

  function runInBackground(transition: () => Promise<void>): void {
    mutex.runExclusive(transition).catch((fatalError: unknown) => store.setState({ fatalError }));
  }

  function createCredentials(accountId: string): Credentials {
    function onTokenRejected(token: string | null, code: string): void {
      runInBackground(async () => {
        const { current } = store.getState();
        if (current?.account.id !== accountId || current.status !== "active") return;
        // If the secure store is unreadable now, the next request's 401 repeats this check.
        const currentToken = await storage.getToken(accountId).catch(() => undefined);
        if (currentToken === token) await invalidateToken(code === "account_deleted" ? "deleted" : "expired");
      });
    }

    // Read for each request, so a locked secure store fails that request and never the launch.
    async function getToken(): Promise<string> {
      const token = await storage.getToken(accountId);
      if (token) return token;
      onTokenRejected(null, "unauthorized");
      throw new RequestError("unauthorized", { code: "unauthorized", message: "No session token is stored" });
    }

    return { getToken, onTokenRejected };
  }

  async function openCurrent(stored: StoredAccount): Promise<Account> {
    await closeCurrent();
    const account = await openAccount(services, stored, createCredentials(stored.id));
    const isRecording = await hasActiveRecording(account.database);
    if (stored.status === "active") account.sync.start();
    store.setState({
      ...INITIAL_SESSION_STATE,
      isLoaded: true,
      current: { account, status: stored.status },
      isRecording,
    });
    stopWatchingRecording = account.database.subscribe(() => {
      if (store.getState().current?.status !== "active") runInBackground(followRecording);
    });
    return account;
  }

  async function closeCurrent(): Promise<void> {
    const { current } = store.getState();
    stopWatchingRecording();
    store.setState({ current: null });
    await Promise.all([current?.account.sync.close(), current?.account.downloader.close()]);
  }

  async function invalidateToken(status: "expired" | "deleted"): Promise<void> {
    const account = store.getState().current?.account;
    if (!account) return;
    await account.sync.stop();
    await storage.setAccount({ id: account.id, email: account.email, status });
    await storage.deleteToken();
    store.setState({ current: { account, status }, isRecording: await hasActiveRecording(account.database) });
    await followRecording();
  }

  /** Updates `isRecording`, and erases a deleted account once no recording is left. */
  async function followRecording(): Promise<void> {
    const { current } = store.getState();
    if (!current) return;
    const isRecording = await hasActiveRecording(current.account.database);
    if (isRecording !== store.getState().isRecording) store.setState({ isRecording });
    if (current.status === "deleted" && !isRecording) await eraseAccount(current.account.id);
  }

  // The stored account is cleared last, so the next launch finishes an erasure that a kill interrupted.
  async function eraseAccount(accountId: string): Promise<void> {
    store.setState({ wasAccountDeleted: true });
    await closeCurrent();
    await deleteAccountMapPacks(services, accountId);
    await services.files.deleteDirectory(getAccountDirectory(accountId));
    await services.databases.deleteAccountDatabase(accountId);
    await storage.setDeletionNotice();
    await storage.clearAccount();
  }

  return { store, storage, mutex, runInBackground, openCurrent, closeCurrent, invalidateToken, followRecording };
}
