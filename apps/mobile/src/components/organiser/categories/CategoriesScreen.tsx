import { MAX_EVENT_CATEGORY_COUNT } from "@gravelnote/domain/limits";
import Tags from "lucide-react-native/icons/tags";
import { useState } from "react";
import { View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount } from "../../../formatting/quantities";
import type { RootScreenProps } from "../../../navigation/rootStack";
import type { Category, OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { EmptyState } from "../../common/EmptyState";
import { ListRow } from "../../common/ListRow";
import { ScrollContent } from "../../common/ScrollContent";
import { StackScreen } from "../../common/StackScreen";
import { Text } from "../../common/Text";
import { AddButton } from "../shared/AddButton";
import { ItemActions } from "../shared/ItemActions";
import { QueryScreen } from "../shared/QueryScreen";
import { RowGroup } from "../shared/RowGroup";
import { useEntrants } from "../shared/useEntries";
import { useOrganisedEvent } from "../shared/useOrganisedEvent";
import { CategorySheet } from "./CategorySheet";

const TITLE = "Categories";

export function CategoriesScreen({ route }: RootScreenProps<"EventCategories">) {
  return (
    <QueryScreen title={TITLE} query={useOrganisedEvent(route.params.eventId)}>
      {(event) => <CategoryList event={event} />}
    </QueryScreen>
  );
}

function CategoryList({ event }: { event: OrganisedEvent }) {
  const repository = useAccount().organiser.categories;
  const entrants = useEntrants(event.id).data ?? [];
  const [sheet, setSheet] = useState<{ category: Category | null } | null>(null);
  const { categories } = event;
  const isDraft = event.publication === "draft";

  function renderCategory(category: Category, index: number) {
    const entrantCount = entrants.filter(({ categoryId }) => categoryId === category.id).length;
    return (
      <View key={category.id} className="flex-row items-center pr-1">
        <View className="flex-1">
          <ListRow
            title={category.name}
            subtitle={isDraft ? undefined : formatCount(entrantCount, "entrant")}
            onPress={() => setSheet({ category })}
          />
        </View>
        <ItemActions
          name={category.name}
          onEdit={() => setSheet({ category })}
          ordering={{ index, count: categories.length, onMove: (offset) => repository.moveCategory(category, offset) }}
          removalMessage={
            isDraft
              ? "Riders won't be able to choose it."
              : "Riders can no longer choose it. Anyone who joins it before their phone finds out is flagged under Entrants."
          }
          removalBlocker={entrantCount > 0 ? "A category with entrants can't be removed." : undefined}
          onRemove={() => repository.archiveCategory(category)}
        />
      </View>
    );
  }

  return (
    <StackScreen
      title={TITLE}
      footer={
        <AddButton
          label="Add category"
          count={categories.length}
          maxCount={MAX_EVENT_CATEGORY_COUNT}
          onPress={() => setSheet({ category: null })}
        />
      }
    >
      {categories.length === 0 ? (
        <EmptyState
          icon={Tags}
          title="No categories yet"
          message="Each rider joins one and is ranked within it. A single open category is enough."
        />
      ) : (
        <ScrollContent>
          <Text variant="caption" color="text-muted">
            Each rider joins one category and is ranked within it.
          </Text>
          <RowGroup>{categories.map(renderCategory)}</RowGroup>
        </ScrollContent>
      )}
      {sheet && <CategorySheet event={event} category={sheet.category} onClose={() => setSheet(null)} />}
    </StackScreen>
  );
}
