import { type RoadbookRow, SURFACES } from "@gravelnote/domain/roadbook";
import Trash2 from "lucide-react-native/icons/trash-2";
import { View } from "react-native";

import { BottomSheet } from "../../common/BottomSheet";
import { Button } from "../../common/Button";
import { ChoiceChips } from "../../common/ChoiceChips";
import { Field } from "../../common/Field";
import { FormTextField } from "../../common/FormTextField";
import { IconButton } from "../../common/IconButton";
import { SegmentedControl } from "../../common/SegmentedControl";
import { Text } from "../../common/Text";
import type { DraftEditing } from "../editor/useDraftEditing";
import { TulipTile } from "../TulipTile";
import { formatHazardMarks, formatHeading, formatLegKm, formatRoadbookKm, SURFACE_LABELS } from "../waypointLabels";
import { InstructionPicker } from "./InstructionPicker";
import { PhotoSection } from "./PhotoSection";
import { PositionSection } from "./PositionSection";
import { useWaypointForm } from "./useWaypointForm";

const SURFACE_OPTIONS = SURFACES.map((value) => ({ value, label: SURFACE_LABELS[value] }));
const HAZARD_OPTIONS = [
  { value: 0, label: "None", accessibilityLabel: "No hazard" },
  ...[1, 2, 3].map((value) => ({
    value,
    label: formatHazardMarks(value),
    accessibilityLabel: `Hazard level ${value}`,
    selectedColor: "danger" as const,
  })),
];

type WaypointSheetProps = {
  row: RoadbookRow;
  editing: DraftEditing;
  onDelete(waypointId: string): void;
  onClose(): void;
};

/** Every change applies to the draft at once, so closing the sheet loses nothing. */
export function WaypointSheet({ row, editing, onDelete, onClose }: WaypointSheetProps) {
  const { waypoint } = row;
  const form = useWaypointForm(waypoint, editing);
  const closeIfValid = form.handleSubmit(onClose);
  const title = `Waypoint ${row.number}`;

  const header = (
    <View className="flex-row items-center gap-3.5 pt-1 pr-2 pb-2 pl-4">
      <TulipTile shape={row.tulip} tulipSize={68} />
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="text-muted" aria-live="polite">
          {`${formatRoadbookKm(row.totalM)} km · +${formatLegKm(row)} km · heading ${formatHeading(row.exitHeadingDeg)}`}
        </Text>
      </View>
      <IconButton icon={Trash2} label="Delete waypoint" color="danger" onPress={() => onDelete(waypoint.id)} />
    </View>
  );

  return (
    <BottomSheet
      title={title}
      header={header}
      footer={<Button label="Done" onPress={closeIfValid} className="flex-1" />}
      onClose={() => closeIfValid()}
    >
      <InstructionPicker row={row} onChange={form.updateDetails} />
      <Field label="Hazard">
        <View className="gap-2">
          <SegmentedControl
            accessibilityLabel="Hazard"
            options={HAZARD_OPTIONS}
            value={waypoint.hazardLevel}
            onChange={form.setHazardLevel}
          />
          {waypoint.hazardLevel > 0 && (
            <FormTextField
              control={form.control}
              name="hazardText"
              label="Hazard text"
              isLabelHidden
              placeholder="What to look out for"
              onChangeText={(text) => form.setText("hazardText", text)}
            />
          )}
        </View>
      </Field>
      <ChoiceChips
        label="Surface"
        options={SURFACE_OPTIONS}
        value={waypoint.surface}
        onChange={(surface) => form.updateDetails({ surface })}
      />
      <PhotoSection draftId={editing.draftId} row={row} onChange={(photoId) => form.updateDetails({ photoId })}>
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          isLabelHidden
          multiline
          placeholder="A note for the rider"
          onChangeText={(text) => form.setText("note", text)}
          className="flex-1"
        />
      </PhotoSection>
      <PositionSection row={row} editing={editing} />
    </BottomSheet>
  );
}
