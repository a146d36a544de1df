import { type MeasuredPolyline, simplifyLine } from "@gravelnote/domain/geometry";
import { buildRoadbookRows, decodeRoadbookTrack, type Roadbook, type RoadbookRow } from "@gravelnote/domain/roadbook";

import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import type { MapLine } from "../../../platform/viewTypes";

const LINE_TOLERANCE_M = 2;

export type RoadbookRoute = { roadbook: Roadbook; rows: RoadbookRow[]; line: MeasuredPolyline; mapLines: MapLine[] };

/** A roadbook, decoded once for lists and maps. Its data is null if there is no such roadbook. */
export function useRoadbookRoute(roadbookId: string | null) {
  const { roadbooks } = useAccount();
  return useDatabaseQuery({
    queryKey: ["roadbookRoute", roadbookId],
    tables: ["roadbooks"],
    structuralSharing: false,
    async queryFn(): Promise<RoadbookRoute | null> {
      const roadbook = roadbookId === null ? null : await roadbooks.getRoadbook(roadbookId);
      if (!roadbook) return null;
      const { line } = decodeRoadbookTrack(roadbook);
      const segments = [simplifyLine(line.positions, LINE_TOLERANCE_M)];
      return {
        roadbook,
        rows: buildRoadbookRows(roadbook),
        line,
        mapLines: [{ id: "route", variant: "track", segments }],
      };
    },
  });
}
