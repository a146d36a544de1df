import CircleCheck from "lucide-react-native/icons/circle-check";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import UserPlus from "lucide-react-native/icons/user-plus";
import { View } from "react-native";

import type { RiderEvent } from "../../repositories/events/riderEvent";
import { Banner } from "../common/Banner";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { SyncBadge } from "../common/SyncBadge";
import { Text } from "../common/Text";
import { TONES } from "../common/tones";
import { ReviewBadge } from "../events/ReviewBadge";
import { describeAttempt } from "./attemptText";
import type { LogAttempt } from "./useCheckpointLogging";

const OUTCOME_ICONS = {
  logged: CircleCheck,
  alreadyLogged: CircleCheck,
  notJoined: UserPlus,
  outsideHours: ClockAlert,
  noRecentFix: SatelliteDish,
  outOfRange: MapPinOff,
};

type LogAttemptSheetProps = LogAttempt & { event: RiderEvent | null; onClose(): void };

/** Shows why Log Checkpoint was refused, or the log that already exists. */
export function LogAttemptSheet({ checkpoint, result, event, onClose }: LogAttemptSheetProps) {
  const { title, message } = describeAttempt({ checkpoint, result }, event);
  const log = "log" in result ? result.log : null;
  const { background, color } = log && log.review !== "rejected" ? TONES.success : TONES.warning;
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      header={
        <View className="flex-row items-center gap-3 px-4 pt-2 pb-1">
          <View className={`h-14 w-14 items-center justify-center rounded-2xl ${background}`}>
            <Icon icon={OUTCOME_ICONS[result.outcome]} size={28} color={color} />
          </View>
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
      }
      footer={<Button label="OK" variant="strong" size="large" className="flex-1" onPress={onClose} />}
    >
      <Text className="text-[18px] leading-[25px]">{message}</Text>
      {log && (
        <View className="flex-row flex-wrap gap-2">
          <ReviewBadge review={log.review} />
          <SyncBadge state={log.syncState} />
        </View>
      )}
      {log?.reason ? <Banner tone="neutral" title="From the organiser" message={log.reason} /> : null}
    </BottomSheet>
  );
}
