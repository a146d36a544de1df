import { simplifyLineToCount } from "@gravelnote/domain/geometry";
import { isValidFix } from "@gravelnote/domain/recording";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../../contexts/ServicesContext";
import type { MapCamera, MapCircle, MapLine, MapMarker } from "../../platform/viewTypes";
import { IconButton } from "../common/IconButton";
import type { NavigatorStore } from "./navigatorStore";

const MAX_LINE_POINT_COUNT = 10_000;
const FOLLOW_CAMERA: MapCamera = { mode: "follow" };
const FREE_CAMERA: MapCamera = { mode: "free" };

/** Drawn in addition to the route and its waypoints. Memoize it. */
export type MapOverlay = { markers: readonly MapMarker[]; circles: readonly MapCircle[] };

export function NavigatorMap({ store, overlay }: { store: NavigatorStore; overlay?: MapOverlay }) {
  const { MapView } = useServices();
  const { route, rows } = store.getState();
  const currentIndex = useStore(store, (state) => state.readout.displayedWaypointIndex);
  const position = useStore(store, ({ latestFix }) => (latestFix && isValidFix(latestFix) ? latestFix : null));
  const guidanceTarget = useStore(store, (state) => state.readout.guidance?.target);
  const [camera, setCamera] = useState(FOLLOW_CAMERA);

  const routeLine = useMemo<MapLine>(
    () => ({
      id: "route",
      variant: "track",
      segments: [simplifyLineToCount(route.line.positions, MAX_LINE_POINT_COUNT)],
    }),
    [route],
  );
  const guidanceLines: MapLine[] =
    position && guidanceTarget ? [{ id: "guidance", variant: "guide", segments: [[position, guidanceTarget]] }] : [];
  const markers = useMemo(() => {
    const waypointMarkers = rows.map<MapMarker>(({ waypoint: { id, lat, lon }, number }, index) => ({
      id,
      lat,
      lon,
      kind: "waypoint",
      text: String(number),
      accessibilityLabel: `Waypoint ${number}`,
      isSelected: index === currentIndex,
    }));
    return waypointMarkers.concat(overlay?.markers ?? []);
  }, [rows, currentIndex, overlay]);

  return (
    <View className="flex-1">
      <MapView
        accessibilityLabel="Route map"
        camera={camera}
        lines={[routeLine, ...guidanceLines]}
        markers={markers}
        circles={overlay?.circles}
        position={position}
        onUserMove={() => setCamera(FREE_CAMERA)}
      />
      {camera === FREE_CAMERA && (
        <IconButton
          icon={LocateFixed}
          label="Follow my position"
          variant="floating"
          className="absolute right-3 bottom-9"
          onPress={() => setCamera(FOLLOW_CAMERA)}
        />
      )}
    </View>
  );
}
