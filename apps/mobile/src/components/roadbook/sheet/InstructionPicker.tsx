import { INSTRUCTIONS, type Instruction, type RoadbookRow, type WaypointDetails } from "@gravelnote/domain/roadbook";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Asterisk from "lucide-react-native/icons/asterisk";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import CornerUpRight from "lucide-react-native/icons/corner-up-right";
import Octagon from "lucide-react-native/icons/octagon";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { View } from "react-native";

import { Chip } from "../../common/Chip";
import { Field } from "../../common/Field";
import type { IconGlyph } from "../../common/Icon";
import { INSTRUCTION_LABELS } from "../waypointLabels";
import { OtherRoadsPicker } from "./OtherRoadsPicker";

const INSTRUCTION_ICONS: Record<Instruction, IconGlyph> = {
  left: CornerUpLeft,
  straight: ArrowUp,
  right: CornerUpRight,
  u_turn: Undo2,
  fork_left: ArrowUpLeft,
  fork_right: ArrowUpRight,
  stop: Octagon,
};

const TILE_CLASSES = "grow basis-[22%]";

type InstructionPickerProps = { row: RoadbookRow; onChange(details: Partial<WaypointDetails>): void };

export function InstructionPicker({ row, onChange }: InstructionPickerProps) {
  const [areRoadsShown, setAreRoadsShown] = useState(false);
  return (
    <Field label="Instruction">
      <View role="radiogroup" aria-label="Instruction" className="flex-row flex-wrap gap-1.5">
        {INSTRUCTIONS.map((instruction) => (
          <Chip
            key={instruction}
            layout="tile"
            label={INSTRUCTION_LABELS[instruction]}
            icon={INSTRUCTION_ICONS[instruction]}
            isSelected={instruction === row.waypoint.instruction}
            onPress={() => onChange({ instruction })}
            className={TILE_CLASSES}
          />
        ))}
        <Chip
          layout="tile"
          role="checkbox"
          label="Other roads"
          icon={Asterisk}
          isSelected={areRoadsShown}
          onPress={() => setAreRoadsShown(!areRoadsShown)}
          className={TILE_CLASSES}
        />
      </View>
      {areRoadsShown && (
        <OtherRoadsPicker row={row} onChange={(otherRoadAnglesDeg) => onChange({ otherRoadAnglesDeg })} />
      )}
    </Field>
  );
}
