import * as Location from "expo-location";

import type { LiveFix, Unsubscribe } from "../deviceTypes";
import { convertToLiveFix } from "./convertLocation";

export const WATCH_RETRY_DELAY_MS = 2_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  // Otherwise Android asks to turn on network location, and rejects the watch when the user declines.
  mayShowUserSettingsDialog: false,
};

/** Retries until unsubscribed: a watch rejects without permission, and on iOS an error ends it. */
export function watchPosition(onFix: (fix: LiveFix) => void): Unsubscribe {
  let isWatching = true;
  let subscription: Location.LocationSubscription | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleLocation(location: Location.LocationObject): void {
    const fix = convertToLiveFix(location);
    if (fix && isWatching) onFix(fix);
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (isWatching) retryTimer = setTimeout(startWatch, WATCH_RETRY_DELAY_MS);
  }

  function removeSubscription(): void {
    subscription?.remove();
    subscription = undefined;
  }

  function startWatch(): void {
    removeSubscription();
    Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, scheduleRetry).then((started) => {
      subscription = started;
      if (!isWatching) removeSubscription();
    }, scheduleRetry);
  }

  startWatch();
  return () => {
    isWatching = false;
    clearTimeout(retryTimer);
    removeSubscription();
  };
}
