import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { View } from "react-native";
import { useStore } from "zustand";

import { useAccount } from "../../../contexts/AccountContext";
import { formatByteCount, formatCount } from "../../../formatting/quantities";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Text } from "../../common/Text";
import { DOWNLOAD_NEEDED_MESSAGE } from "../eventMessages";
import { DownloadProgressCard } from "./DownloadProgressCard";
import type { EventDetails } from "./useEventDetail";

type DownloadPanelProps = {
  details: EventDetails;
  canJoin: boolean;
  /** True during a run of one of the event's tracks, when the download cannot be updated. */
  isRiding: boolean;
};

export function DownloadPanel({ details: { event, download }, canJoin, isRiding }: DownloadPanelProps) {
  const { downloader } = useAccount();
  const attempt = useStore(downloader.attempts, (attempts) => attempts[event.id]);
  const isOnline = useIsOnline();
  const startDownload = () => void downloader.downloadEvent(event.id);
  const trackCount = event.tracks.filter(({ hasRoadbook }) => hasRoadbook).length;
  const isJoined = event.categoryId !== null;
  const isDownloading = attempt?.status === "running";
  const isCancelledWithoutDownload = event.publication === "cancelled" && download.state === "none";

  if (trackCount === 0 || isCancelledWithoutDownload || !(isJoined || canJoin)) return null;
  if (!isOnline && download.trackIds.length === 0) return <Banner icon={CloudOff} message={DOWNLOAD_NEEDED_MESSAGE} />;
  if (!isJoined) {
    const message = "Join to download the roadbooks and checkpoints.";
    return event.isOrganiser ? null : <Banner tone="neutral" icon={Lock} message={message} />;
  }
  if (download.state === "complete" && !isDownloading) {
    const roadbooks = formatCount(download.trackIds.length, "roadbook");
    const { mapByteCount } = download;
    const message = mapByteCount === null ? roadbooks : `${roadbooks} and the map · ${formatByteCount(mapByteCount)}`;
    return <Banner tone="success" icon={CircleCheck} title="Ready to ride offline" message={message} />;
  }
  if (attempt || download.state === "interrupted" || download.state === "partial") {
    return (
      <DownloadProgressCard
        download={download}
        attempt={attempt}
        onPause={() => void downloader.pauseDownload(event.id)}
        onResume={startDownload}
      />
    );
  }
  if (download.state === "outdated") {
    return (
      <Banner
        tone="info"
        icon={RefreshCw}
        title="Update available"
        message={`The organiser changed the tracks. ${isRiding ? "Update once you finish this one." : "Your copy still works offline."}`}
        action={isRiding ? undefined : { label: "Update", onPress: startDownload }}
      />
    );
  }
  return (
    <Card className="gap-3">
      <View>
        <Text variant="subheading">Download before you leave coverage</Text>
        <Text variant="caption" color="text-muted">
          {`${formatCount(trackCount, "roadbook")}${download.isMapNeeded ? ", checkpoints and the map" : " and checkpoints"}`}
        </Text>
      </View>
      <Button label="Download" icon={Download} onPress={startDownload} />
    </Card>
  );
}
