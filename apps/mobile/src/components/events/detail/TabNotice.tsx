import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";

import { describeError } from "../../../api/describeError";
import { Button } from "../../common/Button";
import { Icon, type IconGlyph } from "../../common/Icon";
import { LoadingState } from "../../common/LoadingState";
import { Text } from "../../common/Text";
import type { EventRefresh } from "./useEventRefresh";

type TabNoticeProps = { icon: IconGlyph; title: string; message: string; onRetry?(): void };

/** An empty state that fits under the event's header. */
export function TabNotice({ icon, title, message, onRetry }: TabNoticeProps) {
  return (
    <View className="items-center px-6 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-surface-muted">
        <Icon icon={icon} size={28} />
      </View>
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="text-muted" className="mt-1 text-center">
        {message}
      </Text>
      {onRetry && <Button label="Try again" variant="strong" size="small" onPress={onRetry} className="mt-4" />}
    </View>
  );
}

/** Stands in for content that this phone has not received. `subject` is a plural noun, such as "results". */
export function UnfetchedNotice({ subject, refresh }: { subject: string; refresh: EventRefresh }) {
  if (refresh.isFetching) return <LoadingState label={`Getting the ${subject}`} />;
  return (
    <TabNotice
      icon={CloudOff}
      title={`Couldn't get the ${subject}`}
      message={describeError(refresh.error)}
      onRetry={refresh.retry}
    />
  );
}
