import { createSerialTask, RequestError } from "@gravelnote/sync";
import { Mutex } from "async-mutex";
import { z } from "zod";

import { createApiClient } from "../api/apiClient";
import { createAuthApi } from "../api/authApi";
import { createJsonColumn } from "../db/parseRows";
import type { Unsubscribe } from "../platform/deviceTypes";
import type { Services } from "../platform/services";

/** Only this module reads the key, and it sends the tokens only to `POST /auth/logout`. */
const QUEUE_KEY = "tokens-to-revoke";

const queueSchema = createJsonColumn(z.array(z.string()));

type Dependencies = Pick<Services, "secureStorage" | "httpClient" | "files" | "network" | "appState">;

/** Keeps the tokens of ended sessions in the secure store until the server has revoked them. */
export function createTokenRevoker(services: Dependencies) {
  const { secureStorage, network, appState } = services;
  const queueMutex = new Mutex();
  const revocations = createSerialTask(revokeQueuedTokens);

  async function listTokens(): Promise<string[]> {
    return queueSchema.safeParse(await secureStorage.getItem(QUEUE_KEY)).data ?? [];
  }

  function updateQueue(getTokens: (tokens: string[]) => string[]): Promise<void> {
    return queueMutex.runExclusive(async () => {
      const tokens = getTokens(await listTokens());
      if (tokens.length > 0) await secureStorage.setItem(QUEUE_KEY, JSON.stringify(tokens));
      else await secureStorage.deleteItem(QUEUE_KEY);
    });
  }

  async function revokeToken(token: string): Promise<void> {
    const api = createApiClient(services, { getToken: async () => token, onTokenRejected: () => {} });
    try {
      await createAuthApi(api).logOut();
    } catch (error) {
      // A 401 means that the token is already invalid.
      if (!(error instanceof RequestError && error.kind === "unauthorized")) throw error;
    }
  }

  async function revokeQueuedTokens(): Promise<void> {
    if (!network.isOnline()) return;
    for (const token of await listTokens()) {
      await revokeToken(token);
      await updateQueue((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
    }
  }

  return {
    /** Resolves once `token` is stored, without waiting for the server. */
    async enqueueToken(token: string): Promise<void> {
      await updateQueue((tokens) => [...tokens, token]);
      revocations.requestRun();
    },

    /** Sends the queue now, on reconnection and on foreground. A failure leaves it for the next of these. */
    watchTriggers(): Unsubscribe {
      revocations.requestRun();
      const subscriptions = [network, appState].map((source) =>
        source.subscribe((isAvailable) => isAvailable && revocations.requestRun()),
      );
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },

    waitUntilIdle: revocations.waitUntilIdle,
  };
}
