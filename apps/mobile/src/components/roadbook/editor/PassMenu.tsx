import { measureRiddenTurn, type RoadbookTrack } from "@gravelnote/domain/roadbook";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";

import { ActionMenu } from "../../common/ActionMenu";
import type { IconGlyph } from "../../common/Icon";
import { type CompassPoint, formatRoadbookKm, getCompassPoint } from "../waypointLabels";

const COMPASS_ICONS: Record<CompassPoint, IconGlyph> = {
  north: ArrowUp,
  "north-east": ArrowUpRight,
  east: ArrowRight,
  "south-east": ArrowDownRight,
  south: ArrowDown,
  "south-west": ArrowDownLeft,
  west: ArrowLeft,
  "north-west": ArrowUpLeft,
};

type PassMenuProps = {
  track: RoadbookTrack;
  distancesM: readonly number[];
  onChoose(distanceM: number): void;
  onClose(): void;
};

/** Asks which pass the author meant, where the track goes through the tapped spot more than once. */
export function PassMenu({ track, distancesM, onChoose, onClose }: PassMenuProps) {
  const actions = distancesM.map((distanceM, index) => {
    const compassPoint = getCompassPoint(measureRiddenTurn(track.line, distanceM).exitHeadingDeg);
    return {
      label: `Pass ${index + 1}, heading ${compassPoint}`,
      description: `${formatRoadbookKm(distanceM)} km along the track`,
      icon: COMPASS_ICONS[compassPoint],
      onPress: () => onChoose(distanceM),
    };
  });
  return <ActionMenu title="Which pass?" actions={actions} onClose={onClose} />;
}
