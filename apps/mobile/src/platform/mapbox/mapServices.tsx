import { SvgMap } from "../../components/map/SvgMap";
import type { NetworkService, OfflineMapService } from "../deviceTypes";
import type { Services } from "../services";
import type { MapViewProps } from "../viewTypes";
import { MapboxMap } from "./MapboxMap";
import { createMapboxInitializer } from "./mapboxSetup";
import { createOfflineMapService } from "./offlineMapService";

type MapServiceDependencies = { mapboxToken: string | undefined; network: NetworkService };

const UNAVAILABLE_OFFLINE_MAPS: OfflineMapService = {
  isAvailable: false,
  downloadPack: ({ name }) => Promise.reject(new Error(`Map pack ${name} needs EXPO_PUBLIC_MAPBOX_TOKEN`)),
  deletePack: () => Promise.resolve(),
};

/** Without a token no Mapbox function is called, because its map view throws on Android. */
export function createMapServices({
  mapboxToken,
  network,
}: MapServiceDependencies): Pick<Services, "MapView" | "offlineMaps"> {
  if (!mapboxToken) return { MapView: SvgMap, offlineMaps: UNAVAILABLE_OFFLINE_MAPS };

  const initializeMapbox = createMapboxInitializer(mapboxToken);

  // biome-ignore lint/correctness/noComponentHookFactories: the factory runs once, at startup, so the type is stable.
  function MapView(props: MapViewProps) {
    return <MapboxMap {...props} initializeMapbox={initializeMapbox} network={network} />;
  }

  return { MapView, offlineMaps: createOfflineMapService(initializeMapbox) };
}
