import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Maximize from "lucide-react-native/icons/maximize";
import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../../contexts/ServicesContext";
import type { MapCamera, MapMarker, MapPosition } from "../../platform/viewTypes";
import { IconButton } from "../common/IconButton";
import { useLiveTrack } from "./useLiveTrack";

/** The height of the panel's rounded corners, under which the map continues. */
const PANEL_OVERLAP = 24;
/** Keeps a fitted track clear of the camera button. */
const SIDE_PADDING = 36;
const FOLLOW_CAMERA: MapCamera = { mode: "follow" };

type RideMapProps = {
  position: MapPosition | null;
  markers: MapMarker[];
  hasTrack: boolean;
  onMarkerPress(markerId: string): void;
  pills: ReactNode;
  notices: ReactNode;
};

export function RideMap({ position, markers, hasTrack, onMarkerPress, pills, notices }: RideMapProps) {
  const { MapView } = useServices();
  const { top: topInset } = useSafeAreaInsets();
  const lines = useLiveTrack();
  const [selectedCamera, setCamera] = useState(FOLLOW_CAMERA);
  const camera = selectedCamera.mode === "fit" && !hasTrack ? FOLLOW_CAMERA : selectedCamera;
  const [mapHeight, setMapHeight] = useState(0);
  const [unobstructedHeight, setClearHeight] = useState(0);
  const topPadding = Math.max(0, mapHeight - unobstructedHeight - PANEL_OVERLAP);
  const padding = useMemo(
    () => ({ top: topPadding, right: SIDE_PADDING, bottom: PANEL_OVERLAP, left: SIDE_PADDING }),
    [topPadding],
  );

  return (
    <View className="flex-1" style={{ marginBottom: -PANEL_OVERLAP }}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          accessibilityLabel="Ride map"
          camera={camera}
          lines={lines}
          markers={markers}
          position={position}
          padding={padding}
          onMarkerPress={onMarkerPress}
          onUserMove={() => setCamera({ mode: "free" })}
        />
      </View>
      <View
        pointerEvents="box-none"
        className="flex-1"
        onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
        style={{ paddingTop: topInset + 12, paddingBottom: PANEL_OVERLAP }}
      >
        {pills}
        <ScrollView className="mt-2 shrink grow-0" contentContainerClassName="gap-2 px-4">
          {notices}
        </ScrollView>
        {/* The part of the map that nothing covers. Notices scroll rather than take its minimum height. */}
        <View
          pointerEvents="box-none"
          className="min-h-[72px] grow items-end justify-end px-4 pb-3"
          onLayout={({ nativeEvent }) => setClearHeight(nativeEvent.layout.height)}
        >
          {camera.mode === "follow" && hasTrack ? (
            <IconButton
              icon={Maximize}
              label="Show whole ride"
              variant="floating"
              onPress={() => setCamera({ mode: "fit" })}
            />
          ) : (
            <IconButton
              icon={LocateFixed}
              label="Follow my position"
              variant="floating"
              onPress={() => setCamera(FOLLOW_CAMERA)}
            />
          )}
        </View>
      </View>
    </View>
  );
}
