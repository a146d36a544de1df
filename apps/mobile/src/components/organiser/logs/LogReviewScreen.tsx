import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListFilter from "lucide-react-native/icons/list-filter";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { View } from "react-native";

import { formatNumber } from "../../../formatting/quantities";
import type { RootScreenProps } from "../../../navigation/rootStack";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Button } from "../../common/Button";
import { IconButton } from "../../common/IconButton";
import { SegmentedControl } from "../../common/SegmentedControl";
import { StackScreen } from "../../common/StackScreen";
import { Text } from "../../common/Text";
import { QueryScreen } from "../shared/QueryScreen";
import { useOrganisedEvent } from "../shared/useOrganisedEvent";
import { ActiveFilterBanner } from "./ActiveFilterBanner";
import { LogFilterSheet } from "./LogFilterSheet";
import { LogList } from "./LogList";
import { LogMenu } from "./LogMenu";
import { hasActiveFilter } from "./logFilter";
import { RejectionSheet } from "./RejectionSheet";
import { useLogDecisions } from "./useLogDecisions";
import { useLogReview } from "./useLogReview";

const TITLE = "Checkpoint logs";

export function LogReviewScreen({ route }: RootScreenProps<"LogReview">) {
  return (
    <QueryScreen title={TITLE} query={useOrganisedEvent(route.params.eventId)}>
      {(event) => <LogReviewPage event={event} riderId={route.params.riderId} />}
    </QueryScreen>
  );
}

function LogReviewPage({ event, riderId }: { event: OrganisedEvent; riderId: string | undefined }) {
  const state = useLogReview(event.id, riderId);
  const decisions = useLogDecisions(event.id);
  const [sheet, setSheet] = useState<"filter" | "menu" | null>(null);
  const closeSheet = () => setSheet(null);
  const { logsToReject, lastDecision } = decisions;
  const tabs = [
    { value: "pending", label: state.pendingCount > 0 ? `To review ${formatNumber(state.pendingCount)}` : "To review" },
    { value: "accepted", label: "Accepted" },
    { value: "rejected", label: "Rejected" },
  ] as const;

  return (
    <StackScreen
      title={TITLE}
      footer={
        lastDecision && (
          <>
            <Text variant="bodyStrong" className="flex-1 self-center">
              {lastDecision.description}
            </Text>
            <Button label="Undo" icon={Undo2} variant="secondary" size="small" onPress={decisions.undoLastDecision} />
          </>
        )
      }
      headerRight={
        <View className="flex-row">
          <IconButton
            icon={ListFilter}
            label="Filter logs"
            color={hasActiveFilter(state.filter) ? "accent-text" : "text"}
            onPress={() => setSheet("filter")}
          />
          <IconButton icon={Ellipsis} label="More log actions" onPress={() => setSheet("menu")} />
        </View>
      }
    >
      <View className="gap-2 px-4 pt-2 pb-0.5">
        <SegmentedControl accessibilityLabel="Review" options={tabs} value={state.review} onChange={state.setReview} />
        {hasActiveFilter(state.filter) && <ActiveFilterBanner event={event} state={state} />}
      </View>
      <LogList event={event} state={state} decisions={decisions} />
      {sheet === "filter" && <LogFilterSheet event={event} state={state} onClose={closeSheet} />}
      {sheet === "menu" && <LogMenu eventId={event.id} state={state} decisions={decisions} onClose={closeSheet} />}
      {logsToReject && (
        <RejectionSheet
          logs={logsToReject}
          onReject={(reason) => decisions.saveDecision(logsToReject, { review: "rejected", reason })}
          onClose={decisions.cancelRejection}
        />
      )}
    </StackScreen>
  );
}
