import { getPositionAtDistance, type LatLon } from "@gravelnote/domain/geometry";
import { snapToTrack } from "@gravelnote/domain/roadbook";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Maximize from "lucide-react-native/icons/maximize";
import { useMemo } from "react";
import { View } from "react-native";

import { useServices } from "../../../contexts/ServicesContext";
import type { MapCamera } from "../../../platform/viewTypes";
import type { Checkpoint } from "../../../repositories/organiser/organisedEvent";
import { IconButton } from "../../common/IconButton";
import { StatusPill } from "../../common/StatusPill";
import { createCheckpointMarker, createEndMarkers, FIT_CAMERA } from "../tracks/mapMarkers";
import type { RoadbookRoute } from "../tracks/useRoadbookRoute";

/** A tap this close to the route, in layout points, lands on it. */
const SNAP_TOLERANCE = 14;
const EDITED_ID = "edited";
/** Keeps the route clear of the hint. */
const MAP_PADDING = { top: 40, right: 0, bottom: 0, left: 0 };

type CheckpointMapProps = {
  route: RoadbookRoute | null | undefined;
  others: readonly Checkpoint[];
  code: string;
  position: LatLon | null;
  /** Undefined while the typed radius is invalid. */
  radiusM: number | undefined;
  camera: MapCamera;
  onCameraChange(camera: MapCamera): void;
  onPlace(position: LatLon): void;
};

export function CheckpointMap(props: CheckpointMapProps) {
  const { route, others, code, position, radiusM, camera, onCameraChange, onPlace } = props;
  const { MapView, haptics } = useServices();
  const markers = useMemo(() => {
    const edited = position
      ? [{ ...createCheckpointMarker({ id: EDITED_ID, code, ...position }), isSelected: true }]
      : [];
    return [...createEndMarkers(route), ...others.map(createCheckpointMarker), ...edited];
  }, [route, others, code, position]);
  const circles = useMemo(
    () => (position && radiusM ? [...others, { id: EDITED_ID, ...position, radiusM }] : others),
    [others, position, radiusM],
  );

  function handlePress(pressed: LatLon, metresPerPoint: number): void {
    const [distanceM] = route ? snapToTrack(route.line, pressed, SNAP_TOLERANCE * metresPerPoint) : [];
    onPlace(route && distanceM !== undefined ? getPositionAtDistance(route.line, distanceM) : pressed);
    haptics.playFeedback("impact");
  }

  return (
    <View className="flex-[5] overflow-hidden border-border border-y">
      <MapView
        accessibilityLabel="Checkpoint map"
        camera={camera}
        lines={route?.mapLines}
        markers={markers}
        circles={circles}
        padding={MAP_PADDING}
        onPress={handlePress}
        onUserMove={() => onCameraChange({ mode: "free" })}
      />
      <View className="absolute top-3 right-16 left-3 items-start" style={{ pointerEvents: "none" }}>
        <StatusPill icon={MapPinPlus} label={position ? "Tap to move it" : "Tap the map to place it"} />
      </View>
      {camera.mode !== "fit" && (
        <IconButton
          icon={Maximize}
          label="Show the whole track"
          variant="floating"
          onPress={() => onCameraChange(FIT_CAMERA)}
          className="absolute top-2 right-2"
        />
      )}
    </View>
  );
}
