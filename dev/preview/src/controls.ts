import type { LatLon } from "@gravelnote/domain/geometry";
import type { Fix } from "@gravelnote/domain/recording";
import type { HapticKind, LocationAccess, PermissionStatus } from "@gravelnote/mobile/src/platform/deviceTypes";

/** The simulated phone's hardware and settings. It survives a reload, which stands for a kill. */
export type DeviceState = LocationAccess & {
  /** How the simulated rider answers a permission prompt. */
  promptAnswer: PermissionStatus;
  isCameraAllowed: boolean;
  isOnline: boolean;
  isAppActive: boolean;
  batteryLevel: number;
  availableBytes: number;
  clockOffsetMs: number;
  /** The receiver repeats this position every second. Null means no signal. */
  position: LatLon | null;
  accuracyM: number;
  isLocationMocked: boolean;
  isRecordingTaskStarted: boolean;
  mapDownload: "succeed" | "fail" | "stall";
  hasMapTiles: boolean;
};

/** What the app asked the device to do since the page loaded. */
export type DeviceActivity = { haptics: HapticKind[]; openedUrls: string[]; keepAwakeTags: string[] };

/** The control panel and the end-to-end tests both drive the simulated phone through this object. */
export type PreviewControls = {
  getDeviceState(): DeviceState;
  setDeviceState(change: Partial<DeviceState>): void;
  getActivity(): DeviceActivity;
  setClock(epochMs: number): void;
  /** Delivers `fixes` from the current time on, advancing the clock with them. `speedFactor` may be Infinity. */
  replayFixes(fixes: Fix[], speedFactor: number): Promise<void>;
  stopReplay(): void;
};

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
