import { useNavigation } from "@react-navigation/native";
import CheckCheck from "lucide-react-native/icons/check-check";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";

import { formatCount } from "../../../formatting/quantities";
import { ActionMenu } from "../../common/ActionMenu";
import type { LogDecisions } from "./useLogDecisions";
import type { LogReviewState } from "./useLogReview";

type LogMenuProps = { eventId: string; state: LogReviewState; decisions: LogDecisions; onClose(): void };

/** Decisions on every listed log, and recording a checkpoint by hand. */
export function LogMenu({ eventId, state: { logs, review, filter }, decisions, onClose }: LogMenuProps) {
  const navigation = useNavigation();
  const listedLogs = formatCount(logs.length, "listed log");
  const bulkDecisions = [
    { target: "accepted", label: `Accept ${listedLogs}`, icon: CheckCheck },
    { target: "rejected", label: `Reject ${listedLogs}`, icon: X, isDestructive: true },
    { target: "pending", label: `Reopen ${listedLogs}`, icon: Undo2 },
  ] as const;
  return (
    <ActionMenu
      title="Log actions"
      onClose={onClose}
      actions={[
        {
          label: "Record a checkpoint for a rider",
          description: "For a flat battery or a broken phone",
          icon: MapPinPlus,
          onPress: () => navigation.navigate("ManualLogForm", { eventId, riderId: filter.riderId ?? undefined }),
        },
        ...bulkDecisions
          .filter(({ target }) => target !== review && logs.length > 0)
          .map(({ target, ...action }) => ({ ...action, onPress: () => decisions.decideLogs(logs, target) })),
      ]}
    />
  );
}
