import { createDatabaseRegistry } from "../db/databaseRegistry";
import { createAppStateService } from "./appStateService";
import { createBatteryService } from "./batteryService";
import { createCameraService } from "./cameraService";
import { DateTimeInput } from "./DateTimeInput";
import { createFileService } from "./fileService";
import { createHapticsService } from "./hapticsService";
import { createHttpClient } from "./httpClient";
import { createKeepAwakeService } from "./keepAwakeService";
import { createLinkService } from "./linkService";
import { createFixTimeAligner, type FixTimeAligner } from "./location/fixTimeAligner";
import { createLocationService } from "./location/locationService";
import { createMapServices } from "./mapbox/mapServices";
import { createNetworkService } from "./networkService";
import { createSecureStorage } from "./secureStorage";
import type { Services } from "./services";
import { createSqliteDriver } from "./sqliteDriver";

type BuildSettings = { apiUrl: string | undefined; mapboxToken: string | undefined };

type DeviceServices = Services & { fixTimeAligner: FixTimeAligner };

export function createDeviceServices({ apiUrl, mapboxToken }: BuildSettings): DeviceServices {
  if (!apiUrl) {
    throw new Error(
      "EXPO_PUBLIC_API_URL is not set. Set it to the server's address, or start Metro with `npm run dev`.",
    );
  }
  const appState = createAppStateService();
  const network = createNetworkService({ appState });
  const clock = { now: () => Date.now() };
  const secureStorage = createSecureStorage();
  const fixTimeAligner = createFixTimeAligner({ clock, secureStorage });

  return {
    databases: createDatabaseRegistry(createSqliteDriver()),
    httpClient: createHttpClient(apiUrl),
    clock,
    fixTimeAligner,
    location: createLocationService({ appState, fixTimeAligner }),
    camera: createCameraService(),
    files: createFileService(),
    secureStorage,
    network,
    appState,
    battery: createBatteryService(),
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    links: createLinkService(),
    ...createMapServices({ mapboxToken, network }),
    DateTimeInput,
  };
}
