import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import ImageOff from "lucide-react-native/icons/image-off";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";
import { Field } from "../../common/Field";
import { IconButton } from "../../common/IconButton";
import { Photo } from "../../common/Photo";
import { type PhotoSource, useWaypointPhoto } from "./useWaypointPhoto";

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: "Camera access is off. You can still write a note.",
  library: "Photo access is off. You can still write a note.",
};

type PhotoSectionProps = {
  draftId: string;
  row: RoadbookRow;
  onChange(photoId: string | null): void;
  /** The note field, shown beside the photo. */
  children: ReactNode;
};

export function PhotoSection({ draftId, row, onChange, children }: PhotoSectionProps) {
  const { uri, deniedSource, isAdding, addPhoto, openSettings } = useWaypointPhoto(draftId, row, onChange);
  const hasPhoto = row.waypoint.photoId !== null;
  return (
    <Field label="Photo and note">
      <View className="gap-2">
        <View className="flex-row gap-2">
          {hasPhoto && <Photo uri={uri ?? null} accessibilityLabel="Waypoint photo" className="h-[98px] w-[98px]" />}
          {children}
        </View>
        {deniedSource && (
          <Banner
            icon={CameraOff}
            message={DENIED_MESSAGES[deniedSource]}
            action={{ label: "Settings", onPress: openSettings }}
          />
        )}
        <View className="flex-row gap-2">
          <Button
            label="Camera"
            accessibilityLabel="Take a photo"
            icon={Camera}
            variant="secondary"
            size="small"
            isDisabled={isAdding}
            onPress={() => addPhoto("camera")}
            className="flex-1"
          />
          <Button
            label="Library"
            accessibilityLabel="Choose a photo"
            icon={Images}
            variant="secondary"
            size="small"
            isDisabled={isAdding}
            onPress={() => addPhoto("library")}
            className="flex-1"
          />
          {hasPhoto && (
            <IconButton
              icon={ImageOff}
              label="Remove photo"
              variant="filled"
              color="danger"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
    </Field>
  );
}
