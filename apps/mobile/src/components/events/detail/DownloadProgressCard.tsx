import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { View } from "react-native";

import { describeError } from "../../../api/describeError";
import type { DownloadSummary } from "../../../downloads/downloadSummary";
import type { DownloadAttempt } from "../../../downloads/eventDownloader";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { ProgressBar } from "../../common/ProgressBar";
import { Text } from "../../common/Text";
import { type DownloadPart, listDownloadParts } from "./downloadParts";

function DownloadPartRow({ part: { name, statusText, isReady, fraction } }: { part: DownloadPart }) {
  const color = isReady ? "success" : "text-muted";
  return (
    <View className="gap-1.5">
      <View accessible aria-label={`${name}: ${statusText}`} className="flex-row items-center gap-2">
        <Icon icon={isReady ? CircleCheck : CircleDashed} color={color} />
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="captionStrong" color={color} className="flex-1 text-right">
          {statusText}
        </Text>
      </View>
      {fraction !== null && <ProgressBar fraction={fraction} accessibilityLabel={`${name} download`} />}
    </View>
  );
}

type DownloadProgressCardProps = {
  download: DownloadSummary;
  attempt: DownloadAttempt | undefined;
  onPause(): void;
  onResume(): void;
};

/** A download that is running, paused or failed. */
export function DownloadProgressCard({ download, attempt, onPause, onResume }: DownloadProgressCardProps) {
  const progress = attempt?.status === "running" ? attempt : null;
  const stoppedTitle = attempt ? "Download stopped" : "Download not finished";
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" aria-live="polite" className="flex-1">
          {progress ? "Downloading" : stoppedTitle}
        </Text>
        <Button
          label={progress ? "Pause" : "Resume"}
          accessibilityLabel={progress ? "Pause download" : "Resume download"}
          variant={progress ? "secondary" : "strong"}
          size="small"
          onPress={progress ? onPause : onResume}
        />
      </View>
      {listDownloadParts(download, progress).map((part) => (
        <DownloadPartRow key={part.name} part={part} />
      ))}
      {attempt?.status === "failed" && (
        <Text role="alert" variant="captionStrong" color="danger">
          {describeError(attempt.error)}
        </Text>
      )}
    </Card>
  );
}
