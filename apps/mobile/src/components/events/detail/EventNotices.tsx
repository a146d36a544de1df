import Ban from "lucide-react-native/icons/ban";
import EyeOff from "lucide-react-native/icons/eye-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useAccount } from "../../../contexts/AccountContext";
import type { RiderEvent } from "../../../repositories/events/riderEvent";
import { Banner } from "../../common/Banner";
import { useAsyncAction } from "../../common/useAsyncAction";
import { describeJoinRejection } from "../eventMessages";

export function EventNotices({ event }: { event: RiderEvent }) {
  const { participations } = useAccount();
  const dismissal = useAsyncAction(
    () => participations.discardRejectedJoin(event.id, event.joinedCategoryId),
    "Couldn't dismiss that. Try again.",
  );
  return (
    <>
      {event.publication === "draft" && (
        <Banner tone="neutral" icon={EyeOff} message="Only you can see this draft until you publish it." />
      )}
      {event.publication === "cancelled" && event.joinRejectionCode === null && (
        <Banner tone="danger" icon={Ban} message="This event has been cancelled. Check Updates for any details." />
      )}
      {event.joinRejectionCode !== null && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={event.categoryId === null ? "Couldn't join" : "Category not changed"}
          message={describeJoinRejection(event.joinRejectionCode)}
          action={{ label: "Dismiss", onPress: dismissal.run }}
        />
      )}
    </>
  );
}
