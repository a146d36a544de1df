import type { LatLon } from "@gravelnote/domain/geometry";
import { checkpointRadiusSchema } from "@gravelnote/domain/organiser";
import { roundPosition, snapToTrack } from "@gravelnote/domain/roadbook";
import Signpost from "lucide-react-native/icons/signpost";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useMemo, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import type { RootScreenProps } from "../../../navigation/rootStack";
import type { MapCamera } from "../../../platform/viewTypes";
import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";
import { Chip } from "../../common/Chip";
import { Field } from "../../common/Field";
import { FormTextField } from "../../common/FormTextField";
import { ScrollContent } from "../../common/ScrollContent";
import { Text } from "../../common/Text";
import { FormScreen } from "../shared/FormScreen";
import { QueryScreen } from "../shared/QueryScreen";
import { FIT_CAMERA } from "../tracks/mapMarkers";
import { useRoadbookRoute } from "../tracks/useRoadbookRoute";
import { type TrackPlan, useTrackPlan } from "../tracks/useTrackPlan";
import { CheckpointMap } from "./CheckpointMap";
import { useCheckpointForm } from "./useCheckpointForm";
import { WaypointChoiceSheet } from "./WaypointChoiceSheet";

const RADIUS_PRESETS_M = [25, 50, 100, 250, 500];

export function CheckpointFormScreen({ route }: RootScreenProps<"CheckpointForm">) {
  return (
    <QueryScreen title="Checkpoint" query={useTrackPlan(route.params)}>
      {(plan) => <CheckpointForm plan={plan} checkpointId={route.params.checkpointId} />}
    </QueryScreen>
  );
}

function CheckpointForm({ plan, checkpointId }: { plan: TrackPlan; checkpointId: string | undefined }) {
  const { form, others, submitForm } = useCheckpointForm(plan, checkpointId);
  const { control } = form;
  const route = useRoadbookRoute(plan.track.roadbookId).data;
  const { field: positionField, fieldState: positionState } = useController({ control, name: "position" });
  const position = positionField.value;
  const [code, radiusText] = useWatch({ control, name: ["code", "radiusM"] });
  const radiusM = checkpointRadiusSchema.safeParse(radiusText).data;
  const [camera, setCamera] = useState<MapCamera>(position ? { mode: "center", center: position } : FIT_CAMERA);
  const [isChoosingWaypoint, setIsChoosingWaypoint] = useState(false);
  const isOffRoute = useMemo(
    () => Boolean(route && position && radiusM && snapToTrack(route.line, position, radiusM).length === 0),
    [route, position, radiusM],
  );

  function placeCheckpoint(target: LatLon): void {
    const center = roundPosition(target);
    positionField.onChange(center);
    setCamera({ mode: "center", center });
  }

  return (
    <FormScreen
      title={checkpointId ? "Edit checkpoint" : "New checkpoint"}
      submitLabel="Save checkpoint"
      hasChanges={form.formState.isDirty}
      onSubmit={submitForm}
    >
      <CheckpointMap
        route={route}
        others={others}
        code={code}
        position={position}
        radiusM={radiusM}
        camera={camera}
        onCameraChange={setCamera}
        onPlace={placeCheckpoint}
      />
      {/* With the keyboard open on a small phone, the map shrinks so that a field and its error stay in view. */}
      <View className="min-h-32 flex-[6] pt-1">
        <ScrollContent>
          {isOffRoute && (
            <Banner
              icon={TriangleAlert}
              message="The route doesn't pass through this circle, so riders must leave it to log here."
            />
          )}
          <Field error={positionState.error?.message}>
            {route && (
              <Button
                label="Place at a waypoint"
                icon={Signpost}
                variant="secondary"
                size="small"
                onPress={() => setIsChoosingWaypoint(true)}
              />
            )}
          </Field>
          <View className="flex-row gap-2.5">
            <FormTextField
              control={control}
              name="code"
              label="Code"
              autoCapitalize="characters"
              autoCorrect={false}
              className="flex-1"
            />
            <FormTextField
              control={control}
              name="points"
              label="Points"
              inputMode="numeric"
              selectTextOnFocus
              className="flex-1"
            />
          </View>
          <FormTextField
            control={control}
            name="radiusM"
            label="Radius in metres"
            inputMode="numeric"
            selectTextOnFocus
          />
          <View role="radiogroup" aria-label="Common radii" className="flex-row flex-wrap gap-1.5">
            {RADIUS_PRESETS_M.map((presetM) => (
              <Chip
                key={presetM}
                label={`${presetM} m`}
                isSelected={presetM === radiusM}
                onPress={() => form.setValue("radiusM", String(presetM), { shouldDirty: true, shouldValidate: true })}
                className="grow"
              />
            ))}
          </View>
          {checkpointId !== undefined && plan.event.publication !== "draft" && (
            <Text variant="caption" color="text-muted">
              Riders who are offline keep the old position and radius. Their logs are flagged if they fall outside the
              new circle.
            </Text>
          )}
        </ScrollContent>
      </View>
      {isChoosingWaypoint && route && (
        <WaypointChoiceSheet
          rows={route.rows}
          onSelect={placeCheckpoint}
          onClose={() => setIsChoosingWaypoint(false)}
        />
      )}
    </FormScreen>
  );
}
