import { clsx } from "clsx";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";

import { describeError } from "../../api/describeError";
import { useSession } from "../../contexts/SessionContext";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNow } from "../../hooks/useNow";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { SYNC_STATE_DISPLAYS } from "../common/SyncBadge";
import { Text } from "../common/Text";
import { TONES } from "../common/tones";
import { useAsyncAction } from "../common/useAsyncAction";
import { useSyncNow } from "../common/useSyncNow";
import { describeSyncStatus } from "./syncDescription";

const AGE_REFRESH_INTERVAL_MS = 30_000;

export function SyncCard() {
  const { expiredEmail, isErasurePending, requestSignIn } = useSession();
  const { summary, error } = useSyncStatus();
  const isCompact = useIsCompactLayout();
  const isOnline = useIsOnline();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const { syncNow, isSyncing } = useSyncNow();
  const signInRequest = useAsyncAction(requestSignIn, describeError);
  if (isErasurePending) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title="This account was deleted"
        message="When this ride ends, it's erased from this phone with the rest of the account."
      />
    );
  }
  if (!summary) return null;

  const isExpired = expiredEmail !== null;
  const { state, title, detail } = describeSyncStatus(summary, { isExpired, isOnline, hasFailed: Boolean(error), now });
  const { icon, tone } = SYNC_STATE_DISPLAYS[state];
  return (
    <Card padding="compact" className="flex-row items-center gap-3">
      {!isCompact && (
        <View className={clsx("h-10 w-10 items-center justify-center rounded-full", TONES[tone].background)}>
          <Icon icon={icon} color={TONES[tone].color} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="text-muted">
          {detail}
        </Text>
      </View>
      {isExpired ? (
        <Button label="Sign in" size="small" onPress={signInRequest.run} />
      ) : (
        <Button label="Sync now" variant="secondary" size="small" isLoading={isSyncing} onPress={syncNow} />
      )}
    </Card>
  );
}
