import { useNavigation } from "@react-navigation/native";
import CheckCheck from "lucide-react-native/icons/check-check";
import ListFilter from "lucide-react-native/icons/list-filter";
import MapPin from "lucide-react-native/icons/map-pin";
import Trophy from "lucide-react-native/icons/trophy";

import { EmptyState } from "../../common/EmptyState";
import { createRefreshAction, type EntriesRefresh } from "../shared/useEntriesRefresh";
import { hasActiveFilter } from "./logFilter";
import type { LogReviewState } from "./useLogReview";

const SHOW_LABELS = {
  pending: "Show logs to review",
  accepted: "Show accepted logs",
  rejected: "Show rejected logs",
};

type EmptyLogListProps = { eventId: string; state: LogReviewState; refresh: EntriesRefresh };

export function EmptyLogList({ eventId, state, refresh }: EmptyLogListProps) {
  const navigation = useNavigation();
  const { allLogs, filter, review, matchingReview, setReview } = state;
  if (hasActiveFilter(filter)) {
    return matchingReview ? (
      <EmptyState
        icon={ListFilter}
        title={review === "pending" ? "None to review" : `None ${review}`}
        message="The logs that match are under another tab."
        action={{ label: SHOW_LABELS[matchingReview], variant: "strong", onPress: () => setReview(matchingReview) }}
      />
    ) : (
      <EmptyState
        icon={ListFilter}
        title="No logs match"
        message="Clear the filter, or check whether more have arrived."
        action={createRefreshAction("Check again", refresh)}
      />
    );
  }
  if (review !== "pending") {
    return (
      <EmptyState
        icon={MapPin}
        title={`Nothing ${review} yet`}
        message={`Logs that are ${review} show up here, where you can change your mind.`}
      />
    );
  }
  if (allLogs?.length === 0) {
    return (
      <EmptyState
        icon={MapPin}
        title="No logs yet"
        message="Logs arrive when riders get signal, which can be hours after they pass a checkpoint."
        action={createRefreshAction("Check again", refresh)}
      />
    );
  }
  return (
    <EmptyState
      icon={CheckCheck}
      title="All reviewed"
      message="Riders who are still out of range may send more later."
      action={{
        label: "Preview results",
        icon: Trophy,
        onPress: () => navigation.navigate("EventResults", { eventId }, { pop: true }),
      }}
    />
  );
}
