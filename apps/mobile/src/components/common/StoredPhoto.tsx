import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { DOWNLOAD_TABLES } from "../../repositories/events/downloadRepository";
import { MEDIA_TABLES } from "../../repositories/mediaRepository";
import { Photo, type PhotoProps } from "./Photo";

/** Shows one of the account's photos, or one from a downloaded event, as soon as its file is on this phone. */
export function StoredPhoto({ mediaId, ...photoProps }: Omit<PhotoProps, "uri"> & { mediaId: string }) {
  const { media, downloads } = useAccount();
  const { data } = useDatabaseQuery({
    queryKey: ["storedPhoto", mediaId],
    tables: [...MEDIA_TABLES, ...DOWNLOAD_TABLES],
    queryFn: async () => (await media.getMedia(mediaId))?.photoUri ?? downloads.getPhotoUri(mediaId),
  });
  return <Photo uri={data ?? null} {...photoProps} />;
}
