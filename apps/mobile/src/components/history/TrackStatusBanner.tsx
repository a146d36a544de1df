import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useState } from "react";

import { useIsOnline } from "../../hooks/useIsOnline";
import type { useRideTrack } from "../../hooks/useRideTrack";
import { Banner } from "../common/Banner";

/** A track that is already on this phone loads sooner than this, so its banner never flashes. */
const LOADING_BANNER_DELAY_MS = 500;

type TrackStatusBannerProps = { status: ReturnType<typeof useRideTrack>["status"]; onRetry(): void };

export function TrackStatusBanner({ status, onRetry }: TrackStatusBannerProps) {
  const isOnline = useIsOnline();
  const action = { label: "Try again", onPress: onRetry };
  if (status === "ready") return null;
  if (status === "loading") return <LoadingBanner />;
  if (status === "error")
    return <Banner tone="danger" icon={TriangleAlert} message="Couldn't read this ride's track." action={action} />;
  return (
    <Banner
      icon={isOnline ? CloudDownload : CloudOff}
      title="Only the outline is here so far"
      message={
        isOnline
          ? "The full track is still on its way from your other phone."
          : "The full track downloads when you're back in range."
      }
      action={isOnline ? action : undefined}
    />
  );
}

function LoadingBanner() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), LOADING_BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? <Banner tone="neutral" icon={CloudDownload} message="Getting the full track…" /> : null;
}
