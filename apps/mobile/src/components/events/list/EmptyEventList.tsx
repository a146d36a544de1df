import CloudOff from "lucide-react-native/icons/cloud-off";
import Flag from "lucide-react-native/icons/flag";
import LogIn from "lucide-react-native/icons/log-in";

import { describeError } from "../../../api/describeError";
import { useSession } from "../../../contexts/SessionContext";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import { EmptyState } from "../../common/EmptyState";
import { ErrorState } from "../../common/ErrorState";
import { LoadingState } from "../../common/LoadingState";
import { useAsyncAction } from "../../common/useAsyncAction";

type EmptyEventListProps = { hasFetched: boolean; onCreate(): void; onRetry(): void };

/** Tells "there are no events" apart from "this phone has not received the list yet". */
export function EmptyEventList({ hasFetched, onCreate, onRetry }: EmptyEventListProps) {
  const isOnline = useIsOnline();
  const { isSyncing, error } = useSyncStatus();
  const { expiredEmail, requestSignIn } = useSession();
  const signInRequest = useAsyncAction(requestSignIn, describeError);
  if (!hasFetched && !isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You're offline"
        message="Connect once to see what's coming up. After that, events are here even with no signal."
      />
    );
  }
  if (!hasFetched && expiredEmail !== null) {
    return (
      <EmptyState
        icon={LogIn}
        title="Sign in to see events"
        message="Your session has ended. Your rides are safe on this phone."
        action={{ label: "Sign in", onPress: signInRequest.run }}
      />
    );
  }
  if (!hasFetched && isSyncing) return <LoadingState label="Looking for events" />;
  if (!hasFetched && error) {
    return <ErrorState title="Couldn't get events" message={describeError(error)} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={Flag}
      title="No events yet"
      message="Rallies show up here as soon as an organiser publishes one. You can also run your own."
      action={{ label: "Create an event", onPress: onCreate }}
    />
  );
}
