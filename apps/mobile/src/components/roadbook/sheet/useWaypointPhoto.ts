import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { useState } from "react";

import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { MEDIA_TABLES } from "../../../repositories/mediaRepository";
import { useAsyncAction } from "../../common/useAsyncAction";

export type PhotoSource = "camera" | "library";

export function useWaypointPhoto(draftId: string, row: RoadbookRow, onChange: (photoId: string) => void) {
  const { photoId } = row.waypoint;
  const { camera, links } = useServices();
  const { roadbookDrafts } = useAccount();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const { data: uri } = useDatabaseQuery({
    queryKey: ["draftPhoto", draftId, photoId],
    tables: MEDIA_TABLES,
    queryFn: async () => (photoId === null ? null : roadbookDrafts.getPhotoUri(draftId, photoId)),
  });

  const adding = useAsyncAction(async (source: PhotoSource) => {
    await roadbookDrafts.storePhotoRequest(draftId, row.number - 1);
    const picking = source === "camera" ? camera.takePhoto() : camera.pickLibraryPhoto();
    const result = await picking.finally(() => roadbookDrafts.takePhotoRequest(draftId));
    setDeniedSource(result.status === "denied" ? source : null);
    if (result.status === "picked") onChange(await roadbookDrafts.importPhoto(draftId, result.uri));
  }, "Couldn't add the photo. Try again.");

  return { uri, deniedSource, isAdding: adding.isPending, addPhoto: adding.run, openSettings: links.openSettings };
}
