import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { IconButton } from "../common/IconButton";
import { PhotoViewer } from "../common/PhotoViewer";
import { DeleteMediaDialog } from "./DeleteMediaDialog";
import type { LocatedMedia } from "./rideMedia";

type RidePhotoViewerProps = { media: LocatedMedia[]; initialId: string; onClose(): void };

export function RidePhotoViewer({ media, initialId, onClose }: RidePhotoViewerProps) {
  const [photoToDelete, setPhotoToDelete] = useState<LocatedMedia>();
  const photos = media.filter(({ kind }) => kind === "photo");
  return (
    <PhotoViewer
      photos={photos.map(({ photoUri, text, positionLabel }) => ({
        uri: photoUri,
        caption: text ? `${positionLabel} · ${text}` : positionLabel,
      }))}
      initialIndex={photos.findIndex(({ id }) => id === initialId)}
      renderActions={(index) => (
        <>
          <IconButton
            icon={Trash}
            label="Delete photo"
            color="on-hero"
            onPress={() => setPhotoToDelete(photos[index])}
          />
          {photoToDelete && <DeleteMediaDialog item={photoToDelete} onClose={() => setPhotoToDelete(undefined)} />}
        </>
      )}
      onClose={onClose}
    />
  );
}
