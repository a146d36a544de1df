import { useQuery } from "@tanstack/react-query";

import { useAccount } from "../../contexts/AccountContext";
import { useServices } from "../../contexts/ServicesContext";
import { getPhotoPath } from "../../repositories/photoPaths";
import { Photo } from "../common/Photo";

/** A photo of the active recording, which has a file but no media record yet. */
export function RecordingPhoto({ mediaId }: { mediaId: string }) {
  const { files } = useServices();
  const path = getPhotoPath(useAccount().id, mediaId);
  const { data: uri } = useQuery({ queryKey: ["fileUri", path], queryFn: () => files.resolveUri(path) });
  return uri ? <Photo uri={uri} accessibilityLabel="Your photo" className="h-44" /> : null;
}
