import { Mutex } from "async-mutex";
import * as Location from "expo-location";

import type { AppStateService, LocationService } from "../deviceTypes";
import type { FixTimeAligner } from "./fixTimeAligner";
import { getAccess, requestBackgroundPermission, requestForegroundPermission } from "./locationAccess";
import { LOCATION_TASK_NAME } from "./locationTask";
import { watchPosition } from "./watchPosition";

const RECORDING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  // Background fixes wait in memory for this long, so a kill loses at most 5 s. Android schedules a job per batch.
  deferredUpdatesInterval: 5_000,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Recording your ride",
    notificationBody: "Open Gravelnote to pause or stop.",
    killServiceOnDestroy: false,
  },
};

type Dependencies = { appState: AppStateService; fixTimeAligner: FixTimeAligner };

export function createLocationService({ appState, fixTimeAligner }: Dependencies): LocationService {
  // Keeps a quick stop and start in order, because stopping takes two native calls.
  const mutex = new Mutex();
  let isStartDeferred = false;

  function startRecordingUpdates(): Promise<void> {
    return mutex.runExclusive(async () => {
      // Android rejects the start of a foreground service from the background.
      isStartDeferred = !appState.isActive();
      if (!isStartDeferred) await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, RECORDING_OPTIONS);
    });
  }

  function stopRecordingUpdates(): Promise<void> {
    return mutex.runExclusive(async () => {
      isStartDeferred = false;
      // Stopping an unregistered task rejects.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    });
  }

  appState.subscribe((isActive) => {
    if (!isActive || !isStartDeferred) return;
    startRecordingUpdates().catch((error) => console.warn("The deferred start of location updates failed", error));
  });

  return {
    getAccess,
    requestForegroundPermission,
    requestBackgroundPermission,
    watchPosition: (onFix) => watchPosition((fix) => onFix(fixTimeAligner.alignLiveFix(fix))),
    startRecordingUpdates,
    stopRecordingUpdates,
  };
}
