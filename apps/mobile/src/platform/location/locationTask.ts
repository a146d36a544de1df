import type { Fix } from "@gravelnote/domain/recording";
import { Mutex } from "async-mutex";
import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";

import { convertToFixBatch } from "./convertLocation";

/** The system stores registrations under this name. Renaming it stops a ride that spans an app update. */
export const LOCATION_TASK_NAME = "record-ride";

/** Call at the entry file's module scope: the system can start the app for a batch without mounting any UI. */
export function defineLocationTask(storeFixes: (fixes: Fix[]) => Promise<void>): void {
  // Invocations can overlap. The mutex stores the batches in order of arrival.
  const mutex = new Mutex();

  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    if (error) {
      console.warn(`The location task received an error instead of fixes: ${error.message}`);
      return;
    }
    await mutex.runExclusive(() => storeFixes(convertToFixBatch(data.locations)));
  });
}
