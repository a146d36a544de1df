import type { SignalStatus } from "@gravelnote/domain/recording";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Flag from "lucide-react-native/icons/flag";
import Pause from "lucide-react-native/icons/pause";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import { View } from "react-native";

import { useActiveRun } from "../../hooks/useActiveRun";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Recording } from "../../recording/recordingRepository";
import type { IconGlyph } from "../common/Icon";
import { StatusPill } from "../common/StatusPill";

const SIGNAL_LABELS = { searching: "Searching for GPS", weak: "Weak GPS", lost: "No GPS" };

type RideStatusPillsProps = { status: Recording["status"] | null; signal: SignalStatus; accuracyM: number };

export function RideStatusPills({ status, signal, accuracyM }: RideStatusPillsProps) {
  const isOnline = useIsOnline();
  const { data: run } = useActiveRun();
  // Without their icons, three pills fit on one line of a compact layout.
  const isCompactLayout = useIsCompactLayout();
  const getIcon = (icon: IconGlyph) => (isCompactLayout ? undefined : icon);
  return (
    <View pointerEvents="none" className="flex-row flex-wrap gap-2 px-4">
      {status === "recording" && <StatusPill label="Recording" dotColor="danger" />}
      {status !== null && status !== "recording" && <StatusPill label="Paused" icon={Pause} />}
      {signal === "good" ? (
        <StatusPill label={`GPS ±${Math.round(accuracyM)} m`} icon={getIcon(SatelliteDish)} />
      ) : (
        <StatusPill label={SIGNAL_LABELS[signal]} icon={getIcon(SatelliteDish)} color="warning" />
      )}
      {!isOnline && (
        <View className="ml-auto">
          <StatusPill label="Offline" icon={getIcon(CloudOff)} />
        </View>
      )}
      {run && <StatusPill label={run.trackName} icon={Flag} />}
    </View>
  );
}
