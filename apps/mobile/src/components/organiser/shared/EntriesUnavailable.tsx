import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { describeError } from "../../../api/describeError";
import { EmptyState } from "../../common/EmptyState";
import { LoadingState } from "../../common/LoadingState";
import { createRefreshAction, type EntriesRefresh } from "./useEntriesRefresh";

/** Shown in place of entrants or logs that this phone has never fetched. */
export function EntriesUnavailable({ subject, refresh }: { subject: string; refresh: EntriesRefresh }) {
  if (refresh.isFetching) return <LoadingState label={`Loading ${subject}`} />;
  const action = createRefreshAction("Try again", refresh);
  if (refresh.error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={`Couldn't load the ${subject}`}
        message={describeError(refresh.error)}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={`Connect to load ${subject}`}
      message="Once they're on this phone, you can work with them offline."
      action={action}
    />
  );
}
