import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { BottomSheet } from "../../common/BottomSheet";
import { Icon } from "../../common/Icon";
import { ListRow } from "../../common/ListRow";
import { Text } from "../../common/Text";
import { SearchField } from "./SearchField";
import { createTextMatcher } from "./textSearch";

export type Option = { id: string; title: string; subtitle?: string };

export type OptionSheetProps = {
  title: string;
  searchLabel: string;
  options: readonly Option[];
  selectedId?: string;
  /** Renders the end of an option's row, for the visible rows only. */
  renderDetail?(id: string): ReactNode;
  onSelect(id: string): void;
  onClose(): void;
};

/** A searchable list of any length. Choosing an option calls `onClose`, then `onSelect`. */
export function OptionSheet(props: OptionSheetProps) {
  const { title, searchLabel, options, selectedId, renderDetail, onSelect, onClose } = props;
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState("");
  const matches = useMemo(() => {
    const isMatch = createTextMatcher(search);
    return options.filter((option) => isMatch(`${option.title} ${option.subtitle ?? ""}`));
  }, [options, search]);

  function renderOption({ item }: { item: Option }) {
    return (
      <ListRow
        title={item.title}
        subtitle={item.subtitle}
        trailing={
          <>
            {item.id === selectedId && <Icon icon={Check} color="accent-text" />}
            {renderDetail?.(item.id)}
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
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <View className="shrink gap-2 pt-2" style={{ height }}>
        <SearchField label={searchLabel} value={search} onChange={setSearch} className="mx-4" />
        <FlashList
          data={matches}
          keyExtractor={(option) => option.id}
          renderItem={renderOption}
          ListEmptyComponent={
            <Text color="text-muted" className="p-6 text-center">
              Nothing matches that search.
            </Text>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </BottomSheet>
  );
}
