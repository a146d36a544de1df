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
const PILL_ROW_HEIGHT = 48;
/** Keeps a fitted track clear of the camera button. */
const SIDE_PADDING = 36;
/** Leaves the camera some area on a small phone with several notices. */
const MAX_NOTICE_PADDING = 140;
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
  const [noticesHeight, setNoticesHeight] = useState(0);
  const noticePadding = camera.mode === "follow" ? Math.min(noticesHeight, MAX_NOTICE_PADDING) : 0;
  const topPadding = topInset + PILL_ROW_HEIGHT + noticePadding;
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
      <View className="absolute right-4" style={{ bottom: PANEL_OVERLAP + 16 }}>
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
      <View
        pointerEvents="box-none"
        className="flex-1 gap-2"
        style={{ paddingTop: topInset + 12, paddingBottom: PANEL_OVERLAP }}
      >
        {pills}
        <ScrollView
          className="grow-0"
          contentContainerClassName="gap-2 px-4"
          onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}
        >
          {notices}
        </ScrollView>
      </View>
    </View>
  );
}
