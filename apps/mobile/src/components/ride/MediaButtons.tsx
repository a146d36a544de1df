import type { LatLon } from "@gravelnote/domain/geometry";
import Camera from "lucide-react-native/icons/camera";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { View } from "react-native";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Button } from "../common/Button";
import type { useMediaCapture } from "./useMediaCapture";

type MediaButtonsProps = { position: LatLon | null; capture: ReturnType<typeof useMediaCapture> };

export function MediaButtons({ position, capture }: MediaButtonsProps) {
  const isCompact = useIsCompactLayout();
  return (
    <View className="flex-row gap-2">
      <Button
        label="Photo"
        icon={isCompact ? undefined : Camera}
        variant="secondary"
        isDisabled={!position || capture.isCameraDenied}
        isLoading={capture.isAddingPhoto}
        onPress={() => position && capture.addPhoto(position)}
      />
      <Button
        label="Note"
        icon={isCompact ? undefined : StickyNote}
        variant="secondary"
        isDisabled={!position}
        onPress={() => position && capture.addNote(position)}
      />
    </View>
  );
}
