import type { AxiosInstance } from "axios";
import type { ComponentType } from "react";

import type { DatabaseRegistry } from "../db/databaseRegistry";
import type {
  AppStateService,
  BatteryService,
  CameraService,
  Clock,
  FileService,
  HapticsService,
  KeepAwakeService,
  LinkService,
  LocationService,
  NetworkService,
  OfflineMapService,
  SecureStorage,
} from "./deviceTypes";
import type { DateTimeInputProps, MapViewProps } from "./viewTypes";

/** Everything the app needs from the device. An entry point creates one and passes it to `App`. */
export type Services = {
  /** Shared by the UI, sync and the location task, so that each database has one connection. */
  databases: DatabaseRegistry;
  /** Has the server's address as its `baseURL`. */
  httpClient: AxiosInstance;
  clock: Clock;
  location: LocationService;
  camera: CameraService;
  files: FileService;
  secureStorage: SecureStorage;
  network: NetworkService;
  appState: AppStateService;
  battery: BatteryService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  links: LinkService;
  offlineMaps: OfflineMapService;
  MapView: ComponentType<MapViewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};
