import CloudAlert from "lucide-react-native/icons/cloud-alert";

import { Banner } from "../common/Banner";
import { useSyncNow } from "../common/useSyncNow";

type SyncErrorBannerProps = { subject: "A ride" | "This ride" | "A roadbook"; className?: string };

export function SyncErrorBanner({ subject, className }: SyncErrorBannerProps) {
  const { syncNow } = useSyncNow();
  return (
    <Banner
      tone="danger"
      icon={CloudAlert}
      message={`${subject} didn't reach your account. It's still safe on this phone.`}
      action={{ label: "Retry", onPress: syncNow }}
      className={className}
    />
  );
}
