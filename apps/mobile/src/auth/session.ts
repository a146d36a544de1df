import type { SignInInput, SignUpInput } from "@gravelnote/domain/limits";
import { hasErrorCode } from "@gravelnote/sync";

import { createApiClient } from "../api/apiClient";
import { createAuthApi } from "../api/authApi";
import { UserFacingError } from "../api/describeError";
import type { Schemas } from "../api/schemas";
import type { Account, HeadlessServices } from "../openAccount";
import { hasActiveRecording } from "../recording/hasActiveRecording";
import { createAccountLifecycle } from "./accountLifecycle";
import { createTokenRevoker } from "./tokenRevoker";

export type Session = ReturnType<typeof createSession>;

export function createSession(services: HeadlessServices) {
  const lifecycle = createAccountLifecycle(services);
  const { store, storage, mutex } = lifecycle;
  const authApi = createAuthApi(createApiClient(services));
  const revoker = createTokenRevoker(services);
  let stopRevoking = () => {};

  /** Callers ignore a failure: the token is unused without an account, and the next signed-out launch tries again. */
  async function moveTokenToRevoker(): Promise<void> {
    const stored = await storage.getStoredToken();
    if (stored) await revoker.enqueueToken(stored.token);
    await storage.deleteToken();
  }

  async function restoreAccount(): Promise<void> {
    const stored = await storage.getAccount();
    if (stored) {
      await lifecycle.openCurrent(stored);
      await lifecycle.followRecording();
    } else {
      // A kill can interrupt a sign-out, and iOS can keep a token across a reinstall.
      await moveTokenToRevoker().catch(() => undefined);
      store.setState({ isLoaded: true, wasAccountDeleted: await storage.hasDeletionNotice() });
    }
  }

  function startSession({ token, user }: Schemas["Session"]): Promise<void> {
    return mutex.runExclusive(async () => {
      const stored = { id: user.id, email: user.email, status: "active" } as const;
      await storage.clearDeletionNotice();
      await storage.setToken(user.id, token);
      await storage.setAccount(stored);
      const account = await lifecycle.openCurrent(stored);
      await account.profile.seedDisplayName(user.displayName);
    });
  }

  /** Rejects while the account is recording. `action` completes the message for the rider. */
  async function getIdleAccount(action: string): Promise<Account> {
    const account = store.getState().current?.account;
    if (!account) throw new Error(`Cannot ${action} without a current account`);
    if (await hasActiveRecording(account.database)) throw new UserFacingError(`Finish your ride before you ${action}.`);
    return account;
  }

  const actions = {
    signIn: async (input: SignInInput) => startSession(await authApi.logIn(input)),

    async signUp({ email, password, displayName }: SignUpInput): Promise<void> {
      // A restored backup can lack the expired account. Recreating it under its old id keeps this phone's data.
      const stored = await storage.getAccount();
      const isSameAccount = stored?.status === "expired" && stored.email === email.toLowerCase();
      const previousUserId = isSameAccount ? stored.id : undefined;
      await startSession(await authApi.signUp({ email, password, displayName: displayName || null, previousUserId }));
    },

    /** Works offline. The account's data stays on this phone for its next sign-in. */
    signOut: () =>
      mutex.runExclusive(async () => {
        await getIdleAccount("sign out");
        await storage.clearAccount();
        await lifecycle.closeCurrent();
        await moveTokenToRevoker().catch(() => undefined);
      }),

    async deleteAccount(password: string): Promise<void> {
      const account = await getIdleAccount("delete your account");
      try {
        await createAuthApi(account.api).deleteAccount({ password });
      } catch (error) {
        if (!hasErrorCode(error, "account_deleted")) throw error;
      }
      await mutex.runExclusive(async () => {
        if (store.getState().current?.account === account) await lifecycle.invalidateToken("deleted");
      });
    },

    /** Uses the expired account without sync. */
    continueOffline: () => store.setState({ isContinuingOffline: true }),

    /** Returns from `continueOffline` to the sign-in screen. */
    async requestSignIn(): Promise<void> {
      await getIdleAccount("sign in");
      store.setState({ isContinuingOffline: false });
    },
  };

  return {
    store,
    actions,
    /** Opens the stored account, without the network or the token. */
    start(): void {
      stopRevoking = revoker.watchTriggers();
      lifecycle.runInBackground(restoreAccount);
    },
    /** Stops sync and leaves the stored session as it is. */
    stop(): void {
      stopRevoking();
      lifecycle.runInBackground(lifecycle.closeCurrent);
    },
    /** Resolves when the transitions and revocations requested so far have finished. */
    waitUntilIdle: () => mutex.runExclusive(() => {}).then(revoker.waitUntilIdle),
  };
}
