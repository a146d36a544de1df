import { FlatList, Pressable, View } from "react-native";

import { Photo } from "../common/Photo";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import type { LocatedMedia } from "./rideMedia";

type MediaStripProps = { media: LocatedMedia[]; onPress(mediaId: string): void };

export function MediaStrip({ media, onPress }: MediaStripProps) {
  return (
    <View className="gap-2.5 pt-1">
      <SectionLabel title="Photos and notes" />
      {media.length === 0 ? (
        <Text color="text-muted">None on this ride. Tap Photo or Note while recording to mark a spot.</Text>
      ) : (
        <FlatList
          horizontal
          data={media}
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2.5 px-4"
          renderItem={({ item }) => <MediaTile item={item} onPress={() => onPress(item.id)} />}
        />
      )}
    </View>
  );
}

function MediaTile({ item, onPress }: { item: LocatedMedia; onPress(): void }) {
  const label = item.kind === "photo" ? `View photo, ${item.positionLabel}` : `Edit note, ${item.positionLabel}`;
  return (
    <Pressable
      role="button"
      aria-label={item.text ? `${label}: ${item.text}` : label}
      onPress={onPress}
      className="w-32 gap-1 active:opacity-70"
    >
      {item.kind === "photo" ? (
        <Photo uri={item.photoUri} accessibilityLabel={item.title} hasStatusText className="h-24" />
      ) : (
        <View className="h-24 overflow-hidden rounded-xl border border-border bg-surface px-2.5 py-2">
          <Text
            variant={item.text ? "caption" : "captionStrong"}
            color={item.text ? "text" : "accent-text"}
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {item.text ?? "Add text to this note"}
          </Text>
        </View>
      )}
      <Text variant="caption" color="text-muted">
        {item.positionLabel}
      </Text>
    </Pressable>
  );
}
