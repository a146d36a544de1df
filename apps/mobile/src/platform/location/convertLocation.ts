import type { Fix } from "@gravelnote/domain/recording";
import type { LocationObject } from "expo-location";

import type { LiveFix } from "../deviceTypes";

// An unknown accuracy, speed or heading is negative on iOS and 0 on Android.

function isKnown(measurement: number | null): measurement is number {
  return measurement !== null && measurement > 0;
}

/** Returns null for a location without a valid accuracy. */
function convertToFix({ coords, timestamp }: LocationObject): Fix | null {
  if (!isKnown(coords.accuracy)) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altM: isKnown(coords.altitudeAccuracy) ? coords.altitude : null,
    accuracyM: coords.accuracy,
    // 0 is kept: it is also the speed of a parked bike.
    speedMs: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    t: Math.round(timestamp),
  };
}

export function convertToLiveFix(location: LocationObject): LiveFix | null {
  const fix = convertToFix(location);
  const { heading } = location.coords;
  return fix && { ...fix, headingDeg: isKnown(heading) ? heading : null, isMocked: location.mocked === true };
}

/** Returns the valid fixes of a batch in time order, one for each timestamp. */
export function convertToFixBatch(locations: readonly LocationObject[]): Fix[] {
  return locations
    .flatMap((location) => convertToFix(location) ?? [])
    .sort((first, second) => first.t - second.t)
    .filter((fix, index, fixes) => fix.t !== fixes[index - 1]?.t);
}
