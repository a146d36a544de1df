import { createDatabaseRegistry } from "../../apps/mobile/src/db/databaseRegistry";
import type { HeadlessServices } from "../../apps/mobile/src/openAccount";
import type { SqliteDriver } from "../../apps/mobile/src/platform/deviceTypes";

/**
 * One run of the app on `device`. Every SQL statement, file operation, secure-store access and request is a step.
 * After the kill, each step fails without any effect, including the ROLLBACK of an open transaction.
 */
export function createKillableProcess(device: HeadlessServices, driver: SqliteDriver) {
  let remainingStepCount = Number.POSITIVE_INFINITY;

  function countSteps<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_target, name) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== "function" || name === "getUri") return member;
        return async (...parameters: unknown[]) => {
          if (--remainingStepCount < 0) throw new Error("Process was killed");
          return member.apply(target, parameters);
        };
      },
    });
  }

  const killableDriver = countSteps<SqliteDriver>({
    ...driver,
    openConnection: async (fileName) => countSteps(await driver.openConnection(fileName)),
  });

  const services: HeadlessServices = {
    ...device,
    databases: createDatabaseRegistry(killableDriver),
    httpClient: countSteps(device.httpClient),
    files: countSteps(device.files),
    secureStorage: countSteps(device.secureStorage),
  };

  return {
    services,
    killAfterSteps(stepCount: number): void {
      remainingStepCount = stepCount;
    },
    isKilled: () => remainingStepCount < 0,
  };
}
