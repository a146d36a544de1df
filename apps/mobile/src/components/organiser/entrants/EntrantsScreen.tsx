import Users from "lucide-react-native/icons/users";
import { useMemo, useState } from "react";

import { formatCount } from "../../../formatting/quantities";
import type { RootScreenProps } from "../../../navigation/rootStack";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { EmptyState } from "../../common/EmptyState";
import { ErrorState } from "../../common/ErrorState";
import { LoadingState } from "../../common/LoadingState";
import { SectionLabel } from "../../common/SectionLabel";
import { StackScreen } from "../../common/StackScreen";
import { Text } from "../../common/Text";
import { formatRiderName } from "../../events/ResultRow";
import { CardList } from "../shared/CardList";
import { EntriesUnavailable } from "../shared/EntriesUnavailable";
import { QueryScreen } from "../shared/QueryScreen";
import { SearchField } from "../shared/SearchField";
import { createTextMatcher } from "../shared/textSearch";
import { useEntrants } from "../shared/useEntries";
import { createRefreshAction, useEntriesRefresh } from "../shared/useEntriesRefresh";
import { useOrganisedEvent } from "../shared/useOrganisedEvent";
import { EntrantCard } from "./EntrantCard";
import { buildEntrantListItems, sortEntrants } from "./entrantListItems";

const TITLE = "Entrants";

export function EntrantsScreen({ route }: RootScreenProps<"EventEntrants">) {
  return (
    <QueryScreen title={TITLE} query={useOrganisedEvent(route.params.eventId)}>
      {(event) => (
        <StackScreen title={TITLE}>
          <EntrantList event={event} />
        </StackScreen>
      )}
    </QueryScreen>
  );
}

function EntrantList({ event }: { event: OrganisedEvent }) {
  const refresh = useEntriesRefresh(event);
  const { data: entrants, isError, refetch } = useEntrants(event.id);
  const [search, setSearch] = useState("");
  const sortedEntrants = useMemo(() => sortEntrants(entrants ?? []), [entrants]);
  const items = useMemo(() => {
    const isMatch = createTextMatcher(search);
    const matches = sortedEntrants.filter(({ displayName }) => isMatch(formatRiderName(displayName)));
    return buildEntrantListItems(event.categories, matches);
  }, [event.categories, sortedEntrants, search]);

  if (isError) return <ErrorState title="Couldn't load the entrants" onRetry={refetch} />;
  if (entrants === undefined) return <LoadingState label="Loading entrants" />;
  if (entrants === null) return <EntriesUnavailable subject="entrants" refresh={refresh} />;
  if (entrants.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="No entrants yet"
        message="Riders show up here, by category, once they join and their phones have signal."
        action={createRefreshAction("Check again", refresh)}
      />
    );
  }
  return (
    <>
      <SearchField
        label={`Search ${formatCount(entrants.length, "rider")}`}
        value={search}
        onChange={setSearch}
        className="mx-4 mt-2 mb-1"
      />
      <CardList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === "category" ? (
            <SectionLabel title={item.name} detail={formatCount(item.entrantCount, "rider")} className="pt-2" />
          ) : (
            <EntrantCard event={event} entrant={item.entrant} />
          )
        }
        ListEmptyComponent={
          <Text color="text-muted" className="p-6 text-center">
            No rider has that name.
          </Text>
        }
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.refreshEntries}
      />
    </>
  );
}
