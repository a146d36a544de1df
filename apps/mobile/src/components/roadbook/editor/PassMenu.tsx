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
import { formatRoadbookKm } from "../waypointLabels";

const NORTH = { name: "north", icon: ArrowUp };
const COMPASS_POINTS = [
  NORTH,
  { name: "north-east", icon: ArrowUpRight },
  { name: "east", icon: ArrowRight },
  { name: "south-east", icon: ArrowDownRight },
  { name: "south", icon: ArrowDown },
  { name: "south-west", icon: ArrowDownLeft },
  { name: "west", icon: ArrowLeft },
  { name: "north-west", icon: ArrowUpLeft },
];

type PassMenuProps = {
  track: RoadbookTrack;
  distancesM: readonly number[];
  onChoose(distanceM: number): void;
  onClose(): void;
};

/** Asks which pass the author meant, where the track goes through the tapped spot more than once. */
export function PassMenu({ track, distancesM, onChoose, onClose }: PassMenuProps) {
  const actions = distancesM.map((distanceM, index) => {
    const { exitHeadingDeg } = measureRiddenTurn(track.line, distanceM);
    const { name, icon } = COMPASS_POINTS[Math.round(exitHeadingDeg / 45)] ?? NORTH;
    return {
      label: `Pass ${index + 1}, heading ${name}`,
      description: `${formatRoadbookKm(distanceM)} km along the track`,
      icon,
      onPress: () => onChoose(distanceM),
    };
  });
  return <ActionMenu title="Which pass?" actions={actions} onClose={onClose} />;
}
