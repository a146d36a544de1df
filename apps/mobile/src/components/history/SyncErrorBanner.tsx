import CloudAlert from "lucide-react-native/icons/cloud-alert";

import { Banner } from "../common/Banner";
import { useSyncNow } from "../common/useSyncNow";

export function SyncErrorBanner({
  subject = "ride",
  className,
}: {
  subject?: "ride" | "roadbook";
  className?: string;
}) {
  const { syncNow } = useSyncNow();
  return (
    <Banner
      tone="danger"
      icon={CloudAlert}
      message={`A ${subject} didn't reach your account. It's still safe on this phone.`}
      action={{ label: "Retry", onPress: syncNow }}
      className={className}
    />
  );
}
