import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { MEDIA_TABLES } from "../../repositories/mediaRepository";
import { Photo, type PhotoProps } from "./Photo";

/** Shows the photo of one of the account's media records, as soon as its file is on this phone. */
export function StoredPhoto({ mediaId, ...photoProps }: Omit<PhotoProps, "uri"> & { mediaId: string }) {
  const { media } = useAccount();
  const { data } = useDatabaseQuery({
    queryKey: ["storedPhoto", mediaId],
    tables: MEDIA_TABLES,
    queryFn: () => media.getMedia(mediaId),
  });
  return <Photo uri={data?.photoUri ?? null} {...photoProps} />;
}
