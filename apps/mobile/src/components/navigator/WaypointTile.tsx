import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { memo } from "react";

import { CompactTile } from "./CompactTile";
import { CurrentTile } from "./CurrentTile";
import { HoldPressable } from "./HoldPressable";
import { describeWaypoint } from "./waypointText";

type WaypointTileProps = {
  row: RoadbookRow;
  isCurrent: boolean;
  isLast: boolean;
  /** Draws the current waypoint at the size of the others. */
  isCompact?: boolean;
  onOpen(row: RoadbookRow): void;
  onSelect(row: RoadbookRow): void;
};

export const WaypointTile = memo(function WaypointTile({
  row,
  isCurrent,
  isLast,
  isCompact,
  onOpen,
  onSelect,
}: WaypointTileProps) {
  const Tile = isCurrent && !isCompact ? CurrentTile : CompactTile;
  return (
    <HoldPressable
      label={`${isCurrent ? "Current: " : ""}${describeWaypoint(row)}`}
      holdLabel="Make current"
      onPress={() => onOpen(row)}
      onHold={() => onSelect(row)}
    >
      <Tile row={row} isLast={isLast} />
    </HoldPressable>
  );
});
