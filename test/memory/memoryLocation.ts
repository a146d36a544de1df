import type { LiveFix, LocationAccess, LocationService } from "../../apps/mobile/src/platform/deviceTypes";

/** Access is granted until `setAccess`. A permission request grants what is undetermined. */
export function createMemoryLocation() {
  const watchers = new Set<(fix: LiveFix) => void>();
  let access: LocationAccess = {
    foreground: "granted",
    background: "granted",
    isPrecise: true,
    areServicesEnabled: true,
  };
  let isRecording = false;

  async function requestPermission(scope: "foreground" | "background"): Promise<LocationAccess> {
    if (access[scope] === "undetermined") access = { ...access, [scope]: "granted" };
    return access;
  }

  const service: LocationService = {
    getAccess: async () => access,
    requestForegroundPermission: () => requestPermission("foreground"),
    requestBackgroundPermission: () => requestPermission("background"),
    watchPosition(onFix) {
      watchers.add(onFix);
      return () => watchers.delete(onFix);
    },
    async startRecordingUpdates() {
      isRecording = true;
    },
    async stopRecordingUpdates() {
      isRecording = false;
    },
  };

  return {
    ...service,
    setAccess(changes: Partial<LocationAccess>): void {
      access = { ...access, ...changes };
    },
    /** Reaches `watchPosition` only. Pass fixes for the recorder to `storeLocationFixes`. */
    emitFix(fix: LiveFix): void {
      for (const onFix of watchers) onFix(fix);
    },
    hasRecordingUpdates: () => isRecording,
  };
}
