import type { TurnSuggestion } from "@gravelnote/domain/roadbook";
import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import { formatCount } from "../../../formatting/quantities";
import { Button } from "../../common/Button";
import { SectionLabel } from "../../common/SectionLabel";
import { Text } from "../../common/Text";
import { SuggestionRow } from "./SuggestionRow";
import type { DraftEditing } from "./useDraftEditing";
import { type EditorView, getSuggestionId } from "./useEditorView";
import { useScrollToSelection } from "./useScrollToSelection";

export function SuggestionReview({ editing, view }: { editing: DraftEditing; view: EditorView }) {
  const { track, suggestions } = editing;
  const selectedIndex = suggestions.findIndex((suggestion) => getSuggestionId(suggestion) === view.selectedId);
  const list = useScrollToSelection<TurnSuggestion>(selectedIndex);
  return (
    <FlashList
      ref={list.ref}
      onLoad={list.onLoad}
      data={suggestions}
      keyExtractor={getSuggestionId}
      renderItem={({ item, index }) => (
        <SuggestionRow
          track={track}
          suggestion={item}
          isSelected={index === selectedIndex}
          onSelect={() => view.selectSuggestion(item)}
          onAccept={() => view.acceptSuggestions([item])}
          onDismiss={() => view.dismissSuggestions([item])}
        />
      )}
      ListHeaderComponent={
        <View className="pb-2.5">
          <View className="-mr-3.5 flex-row items-center">
            <SectionLabel title={formatCount(suggestions.length, "suggested turn")} className="flex-1" />
            <Button
              label="Dismiss all"
              variant="plain"
              size="small"
              onPress={() => view.dismissSuggestions(suggestions)}
            />
          </View>
          <Text variant="caption" color="text-muted" className="-mt-2">
            A sharp bend can look like a junction. Tap a turn to see it on the map.
          </Text>
        </View>
      }
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
