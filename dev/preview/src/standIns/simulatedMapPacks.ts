import type { OfflineMapService } from "@gravelnote/mobile/src/platform/deviceTypes";

import { assertOnline, type DeviceStore, waitForDelay } from "./deviceStore";

const STEP_COUNT = 10;
const STEP_DELAY_MS = 80;
const STEP_BYTE_COUNT = 8_400_000;

/** Reports the progress of a tile download, which fails or stalls halfway if `mapDownload` says so. */
export function createSimulatedMapPacks(device: DeviceStore): OfflineMapService {
  const completedStepCounts = new Map<string, number>();

  return {
    isAvailable: true,
    async downloadPack({ name, signal, onProgress }) {
      let stepCount = completedStepCounts.get(name) ?? 0;
      while (stepCount < STEP_COUNT) {
        await waitForDelay(STEP_DELAY_MS);
        signal.throwIfAborted();
        assertOnline(device);
        const outcome = stepCount >= STEP_COUNT / 2 ? device.getState().mapDownload : "succeed";
        if (outcome === "fail") throw new Error(`simulated failure of map pack ${name}`);
        if (outcome === "succeed") completedStepCounts.set(name, ++stepCount);
        onProgress({ fraction: stepCount / STEP_COUNT, byteCount: stepCount * STEP_BYTE_COUNT });
      }
      return { byteCount: STEP_COUNT * STEP_BYTE_COUNT };
    },
    async deletePack(name) {
      completedStepCounts.delete(name);
    },
  };
}
