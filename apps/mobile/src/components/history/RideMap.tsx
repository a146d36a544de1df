import { computeDrawableSegments, decodePreviewLines, type TrackPoint } from "@gravelnote/domain/recording";
import Maximize from "lucide-react-native/icons/maximize-2";
import Minimize from "lucide-react-native/icons/minimize-2";
import { useMemo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../../contexts/ServicesContext";
import type { MapCamera, MapLine, MapMarker } from "../../platform/viewTypes";
import { IconButton } from "../common/IconButton";
import type { LocatedMedia } from "./rideMedia";

const FIT_CAMERA: MapCamera = { mode: "fit" };

type RideMapProps = {
  /** Drawn until `points` are on this phone. */
  previewLines: string[];
  points: TrackPoint[] | null;
  media: LocatedMedia[];
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  onMediaPress(mediaId: string): void;
};

function buildMarkers(segments: MapLine["segments"], media: LocatedMedia[]): MapMarker[] {
  const markers = media.map(
    ({ id, kind, lat, lon, title }): MapMarker => ({ id, kind, lat, lon, accessibilityLabel: title }),
  );
  const start = segments[0]?.[0];
  const finish = segments.at(-1)?.at(-1);
  if (start) markers.push({ id: "start", kind: "start", lat: start.lat, lon: start.lon, accessibilityLabel: "Start" });
  if (finish)
    markers.push({ id: "finish", kind: "finish", lat: finish.lat, lon: finish.lon, accessibilityLabel: "Finish" });
  return markers;
}

export function RideMap({ previewLines, points, media, isExpanded, onExpandedChange, onMediaPress }: RideMapProps) {
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const segments = useMemo(
    () => (points ? computeDrawableSegments(points) : decodePreviewLines(previewLines)),
    [points, previewLines],
  );
  const markers = useMemo(() => buildMarkers(segments, media), [segments, media]);
  return (
    <View style={{ height: isExpanded ? "100%" : "42%" }}>
      <MapView
        accessibilityLabel="Map of the ride"
        camera={FIT_CAMERA}
        lines={[{ id: "track", segments, variant: "track" }]}
        markers={markers}
        padding={{ top: insets.top, right: 48, bottom: 0, left: 48 }}
        onMarkerPress={onMediaPress}
      />
      <IconButton
        icon={isExpanded ? Minimize : Maximize}
        label={isExpanded ? "Shrink map" : "Expand map"}
        variant="floating"
        onPress={() => onExpandedChange(!isExpanded)}
        className="absolute right-4 bottom-4"
      />
    </View>
  );
}
