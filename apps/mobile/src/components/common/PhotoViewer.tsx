import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { Text } from "./Text";
import { ZoomablePhoto } from "./ZoomablePhoto";

type PhotoViewerProps = {
  /** `uri` is null while the file is not on this phone. */
  photos: readonly { uri: string | null; caption?: string }[];
  initialIndex?: number;
  /** Renders controls for the visible photo at the top right. */
  renderActions?(index: number): ReactNode;
  onClose(): void;
};

/** Full screen, and open while it is mounted. */
export function PhotoViewer({ photos, initialIndex = 0, renderActions, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const [requestedIndex, setIndex] = useState(initialIndex);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;
  const title = photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : "Photo";
  return (
    <ModalLayer accessibilityLabel="Photo viewer" onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-1 p-2">
          <IconButton icon={X} label="Close" color="on-hero" onPress={onClose} />
          <Text role="heading" variant="subheading" color="on-hero" className="flex-1">
            {title}
          </Text>
          {renderActions?.(index)}
        </View>
        <View className="flex-1 items-center justify-center gap-3 overflow-hidden px-8">
          {photo.uri ? (
            <ZoomablePhoto
              key={photo.uri}
              uri={photo.uri}
              accessibilityLabel={title}
              onSwipe={(step) => setIndex(Math.max(0, index + step))}
            />
          ) : (
            <>
              <Icon icon={CloudDownload} size={40} color="on-hero-muted" />
              <Text color="on-hero-muted" className="text-center">
                This photo isn't on this phone yet. It downloads when you're online.
              </Text>
            </>
          )}
        </View>
        <View className="min-h-16 flex-row items-center gap-2 p-2">
          {photos.length > 1 && (
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              color="on-hero"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Text color="on-hero" numberOfLines={4} className="flex-1 text-center">
            {photo.caption}
          </Text>
          {photos.length > 1 && (
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              color="on-hero"
              isDisabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          )}
        </View>
      </View>
    </ModalLayer>
  );
}
