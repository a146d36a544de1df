import { createSession } from "../../apps/mobile/src/auth/session";
import { selectSessionStatus } from "../../apps/mobile/src/auth/sessionState";
import type { Account } from "../../apps/mobile/src/openAccount";
import { createTestEmail } from "../httpSession";
import { createMemoryServices } from "../memory/memoryServices";
import { createNodeSqliteDriver } from "../nodeSqliteDriver";
import { createKillableProcess } from "./killableProcess";
import { createTestNetwork } from "./testNetwork";

export type TestPhone = Awaited<ReturnType<typeof launchPhone>>;

export function createCredentials() {
  return { email: createTestEmail(), password: "gravel-road", displayName: "" };
}

/** The app without its screens: the real session, sync engine and SQLite, against the server at `serverUrl`. */
export async function launchPhone(serverUrl: string) {
  const driver = createNodeSqliteDriver();
  const network = createTestNetwork(serverUrl);
  const services = createMemoryServices({ httpClient: network.httpClient, driver });
  let process = createKillableProcess(services, driver);
  let session = createSession(process.services);

  function findAccount(): Account | undefined {
    return session.store.getState().current?.account;
  }

  async function waitUntilIdle(): Promise<void> {
    await session.waitUntilIdle();
    await findAccount()?.sync.waitUntilIdle();
    await session.waitUntilIdle();
  }

  async function kill(): Promise<void> {
    process.killAfterSteps(0);
    session.stop();
    await session.waitUntilIdle();
  }

  session.start();
  await waitUntilIdle();

  return {
    services,
    network,
    waitUntilIdle,
    kill,
    get session() {
      return session;
    },
    get account(): Account {
      const account = findAccount();
      if (!account) throw new Error("The phone has no current account");
      return account;
    },
    getStatus: () => selectSessionStatus(session.store.getState()),
    killAfterSteps: (stepCount: number) => process.killAfterSteps(stepCount),
    isKilled: () => process.isKilled(),

    /** Runs one cycle and the transfers that follow it. */
    async sync(): Promise<void> {
      await findAccount()?.sync.syncNow();
      await waitUntilIdle();
    },

    /** Kills the app and opens it again, which starts a cycle if the phone is online. */
    async relaunch(): Promise<void> {
      await kill();
      process = createKillableProcess(services, driver);
      session = createSession(process.services);
      session.start();
      await waitUntilIdle();
    },
  };
}
