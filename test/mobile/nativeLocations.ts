import type { LocationObject } from "expo-location";

/** A location as expo-location reports it, with every measurement known unless `coords` overrides it. */
export function createNativeLocation(
  timestamp: number,
  coords: Partial<LocationObject["coords"]> = {},
): LocationObject {
  return {
    timestamp,
    coords: {
      latitude: -37,
      longitude: 146,
      altitude: 420,
      altitudeAccuracy: 6,
      accuracy: 4,
      heading: 90,
      speed: 15,
      ...coords,
    },
  };
}
