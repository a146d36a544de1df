import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../../common/Icon";
import { IconButton } from "../../common/IconButton";
import { ListRow } from "../../common/ListRow";
import { Overlay } from "../../common/Overlay";
import { Text } from "../../common/Text";
import { SearchField } from "./SearchField";
import { createTextMatcher } from "./textSearch";

export type Option = { id: string; title: string; subtitle?: string };

export type OptionSheetProps = {
  title: string;
  searchLabel: string;
  options: readonly Option[];
  selectedId?: string;
  /** Computes an option's trailing text, for the visible rows only. */
  getDetail?(id: string): string;
  onSelect(id: string): void;
  onClose(): void;
};

/** A searchable list of any length. Choosing an option calls `onClose`, then `onSelect`. */
export function OptionSheet({
  title,
  searchLabel,
  options,
  selectedId,
  getDetail,
  onSelect,
  onClose,
}: OptionSheetProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState("");
  const isMatch = createTextMatcher(search);

  function renderOption({ item }: { item: Option }) {
    return (
      <ListRow
        title={item.title}
        subtitle={item.subtitle}
        trailing={
          <>
            {item.id === selectedId && <Icon icon={Check} color="accent-text" />}
            {getDetail && (
              <Text variant="caption" color="text-muted">
                {getDetail(item.id)}
              </Text>
            )}
          </>
        }
        onPress={() => {
          onClose();
          onSelect(item.id);
        }}
      />
    );
  }

  return (
    <Overlay accessibilityLabel={title} placement="bottom" onClose={onClose}>
      <View className="shrink gap-2 rounded-t-3xl bg-surface pt-3" style={{ height }}>
        <View className="flex-row items-center justify-between pr-2 pl-4">
          <Text role="heading" variant="heading" className="shrink">
            {title}
          </Text>
          <IconButton icon={X} label="Close" color="text-muted" onPress={onClose} />
        </View>
        <SearchField label={searchLabel} value={search} onChange={setSearch} className="mx-4" />
        <FlashList
          data={options.filter((option) => isMatch(`${option.title} ${option.subtitle ?? ""}`))}
          keyExtractor={(option) => option.id}
          renderItem={renderOption}
          ListEmptyComponent={
            <Text color="text-muted" className="p-6 text-center">
              Nothing matches that search.
            </Text>
          }
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </Overlay>
  );
}
