import CloudOff from "lucide-react-native/icons/cloud-off";

import { EmptyState } from "../../common/EmptyState";
import { LoadingState } from "../../common/LoadingState";
import type { useEntriesRefresh } from "./useEntriesRefresh";

/** Shown in place of entrants or logs that this phone has never fetched. */
export function EntriesUnavailable({
  subject,
  refresh,
}: {
  subject: string;
  refresh: ReturnType<typeof useEntriesRefresh>;
}) {
  if (refresh.isFetching) return <LoadingState label={`Loading ${subject}`} />;
  return (
    <EmptyState
      icon={CloudOff}
      title={`Connect to load ${subject}`}
      message="Once they're on this phone, you can work with them offline."
      action={{
        label: "Try again",
        variant: "strong",
        isLoading: refresh.isRefreshing,
        onPress: refresh.refreshEntries,
      }}
    />
  );
}
