import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { View } from "react-native";

function Separator() {
  return <View className="h-2.5" />;
}

/** A virtualized list of cards with the standard gutters and spacing. */
export function CardList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={{ paddingBottom: 10 }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 24 }}
      // Anchoring would leave a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
