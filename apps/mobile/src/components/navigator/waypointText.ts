import type { RoadbookRow, Waypoint } from "@gravelnote/domain/roadbook";

import { formatHazardMarks, formatRoadbookKm, INSTRUCTION_LABELS, SURFACE_LABELS } from "../roadbook/waypointLabels";

/** "!! Washout", or null without a hazard. */
export function formatHazard({ hazardLevel, hazardText }: Waypoint): string | null {
  return hazardLevel > 0 ? `${formatHazardMarks(hazardLevel)} ${hazardText ?? "Hazard"}` : null;
}

/** "Fork right · Dirt", followed by "Gap" if part of the leg was not recorded. */
export function formatDirections({ waypoint, hasGap }: RoadbookRow): string {
  const surface = waypoint.surface !== "unknown" && SURFACE_LABELS[waypoint.surface];
  return [INSTRUCTION_LABELS[waypoint.instruction], surface, hasGap && "Gap"].filter(Boolean).join(" · ");
}

/** Everything on a tile, as one sentence for a screen reader. */
export function describeWaypoint(row: RoadbookRow): string {
  const { hazardLevel, hazardText, note } = row.waypoint;
  return [
    `Waypoint ${row.number}`,
    `${formatRoadbookKm(row.totalM)} km`,
    formatDirections(row),
    hazardLevel > 0 && `Hazard level ${hazardLevel}`,
    hazardLevel > 0 && hazardText,
    note,
  ]
    .filter(Boolean)
    .join(", ");
}
