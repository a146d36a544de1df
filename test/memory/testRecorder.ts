import type { Fix } from "@gravelnote/domain/recording";

import type { SqliteDriver } from "../../apps/mobile/src/platform/deviceTypes";
import { createRecorder } from "../../apps/mobile/src/recording/recorder";
import { findRecording } from "../../apps/mobile/src/recording/recordingRepository";
import { storeLocationFixes } from "../../apps/mobile/src/recording/storeLocationFixes";
import { createNodeSqliteDriver } from "../nodeSqliteDriver";
import { RIDE_STARTED_AT } from "../trackFixtures";
import { createMemoryServices } from "./memoryServices";
import { openTestAccount } from "./testAccount";

/** Starts a signed-in process with no UI. Calling it again with the same `driver` models a launch after a kill. */
export async function launchRecorder({
  driver = createNodeSqliteDriver(),
  elapsedS = 0,
}: {
  driver?: SqliteDriver;
  elapsedS?: number;
} = {}) {
  const services = createMemoryServices({ driver });
  services.clock.setTime(RIDE_STARTED_AT + elapsedS * 1000);
  const account = await openTestAccount(services);
  return {
    driver,
    services,
    account,
    recorder: createRecorder({ account, services }),
    findRecording: () => findRecording(account.database),

    /** Advances the clock to the latest fix and delivers one batch. */
    deliverFixes(fixes: Fix[]): Promise<void> {
      services.clock.setTime(fixes.reduce((latestT, fix) => Math.max(latestT, fix.t), services.clock.now()));
      return storeLocationFixes(services, fixes);
    },
  };
}

export type TestRecorder = Awaited<ReturnType<typeof launchRecorder>>;

/** Launches a process and starts a recording in it. */
export async function startRecording(options?: Parameters<typeof launchRecorder>[0]): Promise<TestRecorder> {
  const phone = await launchRecorder(options);
  await phone.recorder.start();
  return phone;
}

/** Returns a driver whose writes fail as on a full disk, once `failAfter` more of them have succeeded. */
export function createFailingDriver() {
  const driver = createNodeSqliteDriver();
  let remainingWriteCount = Infinity;
  return {
    ...driver,
    failAfter(writeCount: number): void {
      remainingWriteCount = writeCount;
    },
    async openConnection(fileName: string) {
      const connection = await driver.openConnection(fileName);
      const runStatement: typeof connection.runStatement = (...statement) =>
        remainingWriteCount-- > 0
          ? connection.runStatement(...statement)
          : Promise.reject(new Error("database or disk is full"));
      return { ...connection, runStatement };
    },
  };
}
