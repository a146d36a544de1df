import { slicePolyline } from "@gravelnote/domain/geometry";
import { MOVE_STEP_M, type RoadbookRow, roundDistanceM } from "@gravelnote/domain/roadbook";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useMemo } from "react";
import { View } from "react-native";

import { useServices } from "../../../contexts/ServicesContext";
import type { MapLine } from "../../../platform/viewTypes";
import { Button, type ButtonProps } from "../../common/Button";
import { Field } from "../../common/Field";
import type { DraftEditing } from "../editor/useDraftEditing";

/** The map shows this much track on either side of the waypoint. */
const MAP_RADIUS_M = 120;

/** Moves the waypoint along the track, and up or down the list. */
export function PositionSection({ row, editing }: { row: RoadbookRow; editing: DraftEditing }) {
  const { MapView } = useServices();
  const { track, rows, applyEdit, reorderWaypoint } = editing;
  const { id: waypointId, lat, lon, routeDistanceM } = row.waypoint;
  const index = row.number - 1;
  const lines = useMemo((): MapLine[] => {
    const nearbyTrack = slicePolyline(
      track.line,
      Math.max(0, routeDistanceM - MAP_RADIUS_M),
      routeDistanceM + MAP_RADIUS_M,
    );
    return [{ id: "nearby", variant: "track", segments: [nearbyTrack] }];
  }, [track, routeDistanceM]);

  return (
    <>
      <Field label="Position on the track">
        <View className="gap-2">
          <View className="h-36 overflow-hidden rounded-2xl">
            <MapView
              accessibilityLabel="Waypoint position"
              camera={{ mode: "fit" }}
              isInteractive={false}
              lines={lines}
              markers={[
                {
                  id: waypointId,
                  kind: "waypoint",
                  lat,
                  lon,
                  text: `${row.number}`,
                  isSelected: true,
                  accessibilityLabel: "This waypoint",
                },
              ]}
            />
          </View>
          <View className="flex-row gap-2">
            <MoveButton
              label={`Back ${MOVE_STEP_M} m`}
              icon={ChevronLeft}
              isDisabled={routeDistanceM === 0}
              onPress={() => applyEdit({ type: "move", waypointId, offsetM: -MOVE_STEP_M })}
            />
            <MoveButton
              label={`Forward ${MOVE_STEP_M} m`}
              icon={ChevronRight}
              isDisabled={routeDistanceM >= roundDistanceM(track.line.lengthM)}
              onPress={() => applyEdit({ type: "move", waypointId, offsetM: MOVE_STEP_M })}
            />
          </View>
        </View>
      </Field>
      <Field label="Order in the roadbook">
        <View className="flex-row gap-2">
          <MoveButton
            label="Move up"
            icon={ArrowUp}
            isDisabled={index === 0}
            onPress={() => reorderWaypoint(waypointId, index - 1)}
          />
          <MoveButton
            label="Move down"
            icon={ArrowDown}
            isDisabled={index === rows.length - 1}
            onPress={() => reorderWaypoint(waypointId, index + 1)}
          />
        </View>
      </Field>
    </>
  );
}

function MoveButton(props: Pick<ButtonProps, "label" | "icon" | "isDisabled" | "onPress">) {
  return <Button {...props} variant="secondary" size="small" className="flex-1" />;
}
