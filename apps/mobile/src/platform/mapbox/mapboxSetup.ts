import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";

/** The map and the offline packs share one style, so that downloaded tiles serve both colour schemes. */
export const MAP_STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";

export type InitializeMapbox = () => Promise<void>;

/** Returns a function that initializes Mapbox on first use, so that a headless start never loads it. */
export function createMapboxInitializer(accessToken: string): InitializeMapbox {
  let initialization: Promise<void> | undefined;
  // On Android the telemetry call constructs a map view, which throws unless the token is already set.
  return () => {
    initialization ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
    return initialization;
  };
}
