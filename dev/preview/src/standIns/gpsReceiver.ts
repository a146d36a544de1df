import type { Fix } from "@gravelnote/domain/recording";
import type { Clock, LiveFix, LocationService } from "@gravelnote/mobile/src/platform/deviceTypes";

import type { PreviewControls } from "../controls";
import { type DeviceStore, waitForDelay } from "./deviceStore";

const FIX_INTERVAL_MS = 1000;
/** The most fixes that a replay delivers before the page can render. */
const MAX_BATCH_SIZE = 50;
const BATCH_INTERVAL_MS = 200;

type Dependencies = { device: DeviceStore; clock: Clock; onRecordingFixes(fixes: Fix[]): Promise<void> };
type GpsReceiver = { location: LocationService } & Pick<PreviewControls, "replayFixes" | "stopReplay">;

export function createGpsReceiver({ device, clock, onRecordingFixes }: Dependencies): GpsReceiver {
  const watchers = new Set<(fix: LiveFix) => void>();
  let activeReplay: symbol | null = null;

  async function deliverFixes(fixes: Fix[]): Promise<void> {
    const { foreground, areServicesEnabled, isLocationMocked } = device.getState();
    if (foreground !== "granted" || !areServicesEnabled) return;
    for (const fix of fixes) {
      device.setState({ position: { lat: fix.lat, lon: fix.lon } });
      if (fix.t > clock.now()) device.setState({ clockOffsetMs: fix.t - Date.now() });
      for (const onFix of watchers) onFix({ ...fix, headingDeg: null, isMocked: isLocationMocked });
    }
    if (device.getState().isRecordingTaskStarted) await onRecordingFixes(fixes);
  }

  async function replayFixes(fixes: Fix[], speedFactor: number): Promise<void> {
    const replay = Symbol("replay");
    activeReplay = replay;
    const timeShiftMs = clock.now() + FIX_INTERVAL_MS - (fixes[0]?.t ?? 0);
    const shiftedFixes = fixes.map((fix) => ({ ...fix, t: fix.t + timeShiftMs }));
    const batchSize = Math.min(MAX_BATCH_SIZE, Math.ceil((speedFactor * BATCH_INTERVAL_MS) / FIX_INTERVAL_MS));
    const startedAt = Date.now();
    for (let index = 0; index < fixes.length && activeReplay === replay; index += batchSize) {
      await deliverFixes(shiftedFixes.slice(index, index + batchSize));
      await waitForDelay(startedAt + ((index + batchSize) * FIX_INTERVAL_MS) / speedFactor - Date.now());
    }
    if (activeReplay === replay) activeReplay = null;
  }

  setInterval(() => {
    const { position, accuracyM } = device.getState();
    if (activeReplay || !position) return;
    void deliverFixes([{ ...position, altM: null, accuracyM, speedMs: 0, t: clock.now() }]);
  }, FIX_INTERVAL_MS);

  async function getAccess() {
    const { foreground, background, isPrecise, areServicesEnabled } = device.getState();
    return { foreground, background, isPrecise, areServicesEnabled };
  }

  function requestPermission(permission: "foreground" | "background") {
    const state = device.getState();
    if (state[permission] === "undetermined") device.setState({ [permission]: state.promptAnswer });
    return getAccess();
  }

  return {
    replayFixes,
    stopReplay() {
      activeReplay = null;
    },
    location: {
      getAccess,
      requestForegroundPermission: () => requestPermission("foreground"),
      requestBackgroundPermission: () => requestPermission("background"),
      watchPosition(onFix) {
        watchers.add(onFix);
        return () => watchers.delete(onFix);
      },
      async startRecordingUpdates() {
        const { foreground } = device.getState();
        if (foreground !== "granted") throw new Error(`foreground must be "granted", got "${foreground}"`);
        device.setState({ isRecordingTaskStarted: true });
      },
      stopRecordingUpdates: async () => device.setState({ isRecordingTaskStarted: false }),
    },
  };
}
