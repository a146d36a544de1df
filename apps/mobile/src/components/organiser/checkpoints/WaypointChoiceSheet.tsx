import type { LatLon } from "@gravelnote/domain/geometry";
import type { RoadbookRow } from "@gravelnote/domain/roadbook";

import { TulipTile } from "../../roadbook/TulipTile";
import { formatRoadbookKm, INSTRUCTION_LABELS } from "../../roadbook/waypointLabels";
import { OptionSheet } from "../shared/OptionSheet";

type WaypointChoiceSheetProps = { rows: readonly RoadbookRow[]; onSelect(position: LatLon): void; onClose(): void };

export function WaypointChoiceSheet({ rows, onSelect, onClose }: WaypointChoiceSheetProps) {
  const options = rows.map(({ waypoint, number, totalM }) => ({
    id: waypoint.id,
    title: `Waypoint ${number} · ${formatRoadbookKm(totalM)} km`,
    subtitle: [INSTRUCTION_LABELS[waypoint.instruction], waypoint.note?.split("\n")[0]].filter(Boolean).join(" · "),
  }));
  const rowsById = new Map(rows.map((row) => [row.waypoint.id, row]));

  function renderTulip(id: string) {
    const row = rowsById.get(id);
    return row && <TulipTile shape={row.tulip} tulipSize={36} />;
  }

  function selectWaypoint(id: string): void {
    const row = rowsById.get(id);
    if (row) onSelect(row.waypoint);
  }

  return (
    <OptionSheet
      title="Choose a waypoint"
      searchLabel="Search by number or note"
      options={options}
      renderDetail={renderTulip}
      onSelect={selectWaypoint}
      onClose={onClose}
    />
  );
}
