import { simplifyLine, slicePolyline } from "@gravelnote/domain/geometry";
import type { RoadbookRow, RoadbookTrack } from "@gravelnote/domain/roadbook";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Maximize from "lucide-react-native/icons/maximize";
import { useMemo } from "react";
import { View } from "react-native";

import { useServices } from "../../../contexts/ServicesContext";
import type { MapLine, MapMarker } from "../../../platform/viewTypes";
import { IconButton } from "../../common/IconButton";
import { StatusPill } from "../../common/StatusPill";
import { formatRoadbookKm, INSTRUCTION_LABELS } from "../waypointLabels";
import type { DraftEditing } from "./useDraftEditing";
import { type EditorView, getSuggestionId } from "./useEditorView";

const LINE_TOLERANCE_M = 2;
const MIN_DRAWN_LENGTH_M = 1;

export function EditorMap({ editing, view }: { editing: DraftEditing; view: EditorView }) {
  const { MapView } = useServices();
  const { track, rows, suggestions } = editing;
  const { mode, selectedId } = view;
  const lines = useTrackLines(track, rows);
  const markers = useMemo((): MapMarker[] => {
    const markers =
      mode === "review"
        ? suggestions.map((suggestion) => ({
            id: getSuggestionId(suggestion),
            kind: "suggestion" as const,
            lat: suggestion.lat,
            lon: suggestion.lon,
            accessibilityLabel: `Marker for ${INSTRUCTION_LABELS[suggestion.instruction]} at ${formatRoadbookKm(suggestion.distanceM)} km`,
          }))
        : rows.map(({ waypoint: { id, lat, lon }, number }) => ({
            id,
            kind: "waypoint" as const,
            lat,
            lon,
            text: String(number),
            accessibilityLabel: `Marker ${number}`,
          }));
    return markers.map((marker) => ({ ...marker, isSelected: marker.id === selectedId }));
  }, [mode, rows, suggestions, selectedId]);

  return (
    <>
      <MapView
        accessibilityLabel="Roadbook map"
        camera={view.camera}
        lines={lines}
        markers={markers}
        onPress={mode === "review" ? undefined : view.handleMapPress}
        onMarkerPress={mode === "add" ? undefined : view.handleMarkerPress}
        onUserMove={view.releaseCamera}
      />
      {mode === "add" && (
        <View className="absolute inset-x-16 top-3 items-center" style={{ pointerEvents: "none" }}>
          <StatusPill icon={MapPinPlus} label="Tap the track to add" />
        </View>
      )}
      {view.camera.mode !== "fit" && (
        <View className="absolute top-2 right-2">
          <IconButton icon={Maximize} label="Show the whole route" variant="floating" onPress={view.fitCamera} />
        </View>
      )}
    </>
  );
}

/** Draws the route between the outermost waypoints, and the rest of the ride muted. */
function useTrackLines({ line }: RoadbookTrack, rows: readonly RoadbookRow[]): MapLine[] {
  const distancesM = rows.map((row) => row.waypoint.routeDistanceM);
  const endM = Math.max(0, ...distancesM);
  const startM = Math.min(endM, ...distancesM);
  return useMemo(() => {
    function sliceSegments(fromM: number, toM: number) {
      return toM - fromM < MIN_DRAWN_LENGTH_M ? [] : [simplifyLine(slicePolyline(line, fromM, toM), LINE_TOLERANCE_M)];
    }
    return [
      { id: "ride", variant: "muted", segments: [...sliceSegments(0, startM), ...sliceSegments(endM, line.lengthM)] },
      { id: "route", variant: "track", segments: sliceSegments(startM, endM) },
    ];
  }, [line, startM, endM]);
}
