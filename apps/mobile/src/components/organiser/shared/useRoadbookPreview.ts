import type { LatLon } from "@gravelnote/domain/geometry";

import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";

export function useRoadbookPreview(roadbookId: string | null): LatLon[][] {
  const { roadbooks } = useAccount();
  const { data } = useDatabaseQuery({
    queryKey: ["roadbookPreview", roadbookId],
    tables: ["roadbooks"],
    queryFn: async () => (roadbookId === null ? [] : [await roadbooks.getPreviewLine(roadbookId)]),
  });
  return data ?? [];
}
