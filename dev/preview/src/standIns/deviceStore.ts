import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceState } from "../controls";

export type DeviceStore = StoreApi<DeviceState>;

const NEW_DEVICE_STATE: DeviceState = {
  foreground: "undetermined",
  background: "undetermined",
  isPrecise: true,
  areServicesEnabled: true,
  promptAnswer: "granted",
  isCameraAllowed: true,
  isOnline: true,
  isAppActive: true,
  batteryLevel: 0.8,
  availableBytes: 8e9,
  clockOffsetMs: 0,
  position: null,
  accuracyM: 4,
  isLocationMocked: false,
  isRecordingTaskStarted: false,
  mapDownload: "succeed",
  hasMapTiles: true,
};

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>()(persist(() => NEW_DEVICE_STATE, { name: "device" }));
}

export function subscribeToFlag(
  device: DeviceStore,
  flag: "isOnline" | "isAppActive",
  onChange: (value: boolean) => void,
): () => void {
  return device.subscribe((state, previousState) => {
    if (state[flag] !== previousState[flag]) onChange(state[flag]);
  });
}

/** Throws as a request does on a phone with no connection. */
export function assertOnline(device: DeviceStore): void {
  if (!device.getState().isOnline) throw new Error("the simulated phone is offline");
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
