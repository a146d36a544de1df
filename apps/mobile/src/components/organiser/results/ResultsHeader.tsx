import { useNavigation } from "@react-navigation/native";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Eye from "lucide-react-native/icons/eye";
import ListChecks from "lucide-react-native/icons/list-checks";
import { View } from "react-native";

import { describeError } from "../../../api/describeError";
import { formatTimeAgo } from "../../../formatting/dates";
import { formatCount } from "../../../formatting/quantities";
import { useNow } from "../../../hooks/useNow";
import { Banner } from "../../common/Banner";
import { STATUS_REFRESH_INTERVAL_MS } from "../../events/eventStatusLabel";
import type { ResultsState } from "./useResults";

export function ResultsHeader({ eventId, state }: { eventId: string; state: ResultsState }) {
  const navigation = useNavigation();
  const now = useNow(STATUS_REFRESH_INTERVAL_MS);
  const { rows = [], isPreview, pendingLogCount, publishedAt, error } = state;
  const changedPrizeCount = rows.filter(({ previousRank }) => previousRank !== null).length;

  function renderStatus() {
    if (!isPreview) {
      const retry = state.isOnline ? { label: "Retry", onPress: state.recomputePreview } : undefined;
      const message = state.isOnline
        ? describeError(error)
        : "Previewing and publishing need a connection. You can still award prizes.";
      return (
        <Banner tone="neutral" icon={CloudOff} title="Showing the published results" message={message} action={retry} />
      );
    }
    if (state.hasUnpublishedChanges && publishedAt !== null) {
      return (
        <Banner
          tone="info"
          icon={Eye}
          title="Changed since you published"
          message="Riders see the earlier results until you publish again."
        />
      );
    }
    if (publishedAt === null) {
      return (
        <Banner tone="info" icon={Eye} title="Preview" message="Only you can see this. Tap a rider to award a prize." />
      );
    }
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title={`Published ${formatTimeAgo(publishedAt, now)}`}
        message="Tap a rider to award a prize."
      />
    );
  }

  return (
    <View className="gap-2.5">
      {renderStatus()}
      {pendingLogCount > 0 && (
        <Banner
          icon={ListChecks}
          title={`${formatCount(pendingLogCount, "log")} still to review`}
          message="Only accepted logs score."
          action={{ label: "Review", onPress: () => navigation.navigate("LogReview", { eventId }) }}
        />
      )}
      {changedPrizeCount > 0 && (
        <Banner
          icon={ArrowUpDown}
          title={`${formatCount(changedPrizeCount, "prize winner")} changed rank`}
          message="Prizes stay with their riders, so check them before you publish again."
        />
      )}
    </View>
  );
}
