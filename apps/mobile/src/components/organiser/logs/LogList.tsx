import { formatNumber } from "../../../formatting/quantities";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { ErrorState } from "../../common/ErrorState";
import { LoadingState } from "../../common/LoadingState";
import { SectionLabel } from "../../common/SectionLabel";
import { CardList } from "../shared/CardList";
import { EntriesUnavailable } from "../shared/EntriesUnavailable";
import { useEntriesRefresh } from "../shared/useEntriesRefresh";
import { BulkAcceptCard } from "./BulkAcceptCard";
import { EmptyLogList } from "./EmptyLogList";
import { LogCard } from "./LogCard";
import type { LogListItem } from "./logListItems";
import { ManualLogCard } from "./ManualLogCard";
import type { LogDecisions } from "./useLogDecisions";
import type { LogReviewState } from "./useLogReview";

type LogListProps = { event: OrganisedEvent; state: LogReviewState; decisions: LogDecisions };

export function LogList({ event, state, decisions }: LogListProps) {
  const refresh = useEntriesRefresh(event);
  const { allLogs, items, lookups, review } = state;

  function renderItem({ item }: { item: LogListItem }) {
    if (item.kind === "section")
      return <SectionLabel title={item.title} detail={formatNumber(item.count)} className="pt-2" />;
    if (item.kind === "manual") return <ManualLogCard key={item.key} event={event} log={item.log} lookups={lookups} />;
    return (
      <LogCard
        event={event}
        log={item.log}
        lookups={lookups}
        onDecide={(decision) => decisions.decideLogs([item.log], decision)}
      />
    );
  }

  if (state.isError) return <ErrorState title="Couldn't load the logs" onRetry={state.reloadLogs} />;
  if (allLogs === undefined) return <LoadingState label="Loading logs" />;
  if (allLogs === null) return <EntriesUnavailable subject="logs" refresh={refresh} />;
  if (items.length === 0) return <EmptyLogList eventId={event.id} state={state} refresh={refresh} />;
  return (
    <CardList
      // Each tab starts at its top.
      key={review}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={
        review === "pending" ? (
          <BulkAcceptCard state={state} onAccept={(logs) => decisions.decideLogs(logs, "accepted")} />
        ) : null
      }
      renderItem={renderItem}
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.refreshEntries}
    />
  );
}
