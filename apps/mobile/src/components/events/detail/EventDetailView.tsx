import { canJoinEvent } from "@gravelnote/domain/events";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { useNow } from "../../../hooks/useNow";
import { Button } from "../../common/Button";
import { MapHeaderBar } from "../../common/MapHeaderBar";
import { SegmentedControl } from "../../common/SegmentedControl";
import { StackScreen } from "../../common/StackScreen";
import { useSyncNow } from "../../common/useSyncNow";
import { STATUS_REFRESH_INTERVAL_MS } from "../eventStatusLabel";
import { AboutTab } from "./AboutTab";
import { DetailListRow } from "./DetailListRow";
import { buildDetailListItems, DETAIL_TABS, type DetailTab, getInitialTab } from "./detailTabs";
import { CollapsedTitleBar, EventHeader, TITLE_BAR_SCROLL_OFFSET } from "./EventHeader";
import { EventMenu } from "./EventMenu";
import { EventNotices } from "./EventNotices";
import { JoinSheet } from "./JoinSheet";
import { ResultsSummary } from "./ResultsSummary";
import { TracksTab } from "./TracksTab";
import { UpdatesNotice } from "./UpdatesNotice";
import type { EventDetails } from "./useEventDetail";
import type { EventRefresh } from "./useEventRefresh";

export function EventDetailView({ details, refresh }: { details: EventDetails; refresh: EventRefresh }) {
  const { event } = details;
  const navigation = useNavigation();
  const now = useNow(STATUS_REFRESH_INTERVAL_MS);
  const { syncNow, isSyncing } = useSyncNow();
  const [tab, setTab] = useState<DetailTab>(() => getInitialTab(event));
  const [isJoinOpen, setIsJoinOpen] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const items = useMemo(() => buildDetailListItems(tab, details), [tab, details]);
  const canJoin = event.categoryId === null && canJoinEvent(event, now);
  const openJoin = () => setIsJoinOpen(true);

  const footer = (canJoin || event.isOrganiser) && (
    <>
      {canJoin && (
        <Button
          label="Join"
          variant={event.isOrganiser ? "secondary" : "primary"}
          onPress={openJoin}
          className={event.isOrganiser ? "min-w-24" : "flex-1"}
        />
      )}
      {event.isOrganiser && (
        <Button
          label="Organiser Console"
          variant="strong"
          onPress={() => navigation.navigate("OrganiserConsole", { eventId: event.id })}
          className="flex-1"
        />
      )}
    </>
  );

  const header = (
    <>
      <EventHeader event={event} now={now} />
      <View className="gap-2.5 px-4 pb-2.5">
        <EventNotices event={event} />
        <SegmentedControl accessibilityLabel="Event sections" options={DETAIL_TABS} value={tab} onChange={setTab} />
        {tab === "tracks" && <TracksTab details={details} onJoin={canJoin ? openJoin : null} />}
        {tab === "about" && <AboutTab event={event} />}
        {tab === "updates" && <UpdatesNotice details={details} refresh={refresh} />}
        {tab === "results" && <ResultsSummary details={details} refresh={refresh} now={now} />}
      </View>
    </>
  );

  return (
    <StackScreen footer={footer}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <DetailListRow item={item} now={now} />}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: 12 }}
        // Anchoring would scroll the header when the tab changes.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_BAR_SCROLL_OFFSET)}
        refreshing={isSyncing}
        onRefresh={() => {
          syncNow();
          refresh.retry();
        }}
      />
      {isScrolled && <CollapsedTitleBar title={event.name} />}
      <MapHeaderBar>
        <EventMenu details={details} onChangeCategory={openJoin} />
      </MapHeaderBar>
      {isJoinOpen && <JoinSheet event={event} displayName={details.displayName} onClose={() => setIsJoinOpen(false)} />}
    </StackScreen>
  );
}
