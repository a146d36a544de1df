import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";

import { Badge } from "../common/Badge";

const REVIEW_BADGES = {
  pending: { label: "Awaiting review", tone: "neutral", icon: Clock },
  accepted: { label: "Accepted", tone: "success", icon: Check },
  rejected: { label: "Rejected", tone: "danger", icon: X },
} as const;

/** The review of a log, as its rider sees it. */
export function ReviewBadge({ review }: { review: keyof typeof REVIEW_BADGES }) {
  return <Badge {...REVIEW_BADGES[review]} />;
}
