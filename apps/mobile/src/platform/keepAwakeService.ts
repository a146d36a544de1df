import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwakeService } from "./deviceTypes";

export function createKeepAwakeService(): KeepAwakeService {
  let lockCount = 0;

  return {
    acquireLock(tag) {
      // Native tags are a set, so two locks with one tag would end together.
      lockCount += 1;
      const uniqueTag = `${tag}-${lockCount}`;

      // Android rejects both calls while the app has no activity.
      function logFailure(error: unknown): void {
        console.warn(`Changing the keep-awake lock ${uniqueTag} failed`, error);
      }

      activateKeepAwakeAsync(uniqueTag).catch(logFailure);
      return () => {
        deactivateKeepAwake(uniqueTag).catch(logFailure);
      };
    },
  };
}
