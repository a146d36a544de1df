import { MAX_RIDE_POINT_COUNT } from "@gravelnote/domain/limits";
import BatteryLow from "lucide-react-native/icons/battery-low";
import CameraOff from "lucide-react-native/icons/camera-off";
import CircleCheck from "lucide-react-native/icons/circle-check";
import HardDrive from "lucide-react-native/icons/hard-drive";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import { useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { formatNumber } from "../../formatting/quantities";
import { useLocationAccess } from "../../hooks/useLocationAccess";
import { Banner } from "../common/Banner";
import type { LocationBlocker } from "./locationBlockers";
import { useDeviceResources } from "./useDeviceResources";

type DismissibleNotice = "recovered" | "battery" | "pointLimit";

type RideNoticesProps = {
  blocker: LocationBlocker | null;
  isSignalLost: boolean;
  isCameraDenied: boolean;
  isRecovered: boolean;
  hasSavedAtLimit: boolean;
};

/** The banners over the map, most urgent first. */
export function RideNotices({ blocker, isSignalLost, isCameraDenied, isRecovered, hasSavedAtLimit }: RideNoticesProps) {
  const { links } = useServices();
  const { access, requestPermission } = useLocationAccess();
  const { lowBatteryLevel, isStorageLow, isStorageFull } = useDeviceResources();
  const [dismissedNotices, setDismissedNotices] = useState<DismissibleNotice[]>([]);
  const settingsAction = { label: "Settings", onPress: links.openSettings };

  function createDismissAction(notice: DismissibleNotice) {
    return { label: "OK", onPress: () => setDismissedNotices([...dismissedNotices, notice]) };
  }

  return (
    <>
      {blocker && (
        <Banner
          tone="danger"
          icon={blocker.icon}
          title={blocker.title}
          message="No track is added. Your ride so far is safe."
          action={
            blocker.remedy === "prompt"
              ? { label: "Allow", onPress: () => requestPermission("foreground") }
              : settingsAction
          }
        />
      )}
      {isStorageFull && (
        <Banner
          tone="danger"
          icon={HardDrive}
          title="Storage is full"
          message="Free up space without closing Gravelnote, and nothing is lost."
        />
      )}
      {isStorageLow && !isStorageFull && (
        <Banner
          icon={HardDrive}
          title="Storage is almost full"
          message="Free up space so that your ride and photos fit."
        />
      )}
      {isSignalLost && !blocker && (
        <Banner icon={SatelliteDish} title="GPS signal lost" message="Keep riding. The gap still counts." />
      )}
      {lowBatteryLevel !== null && !dismissedNotices.includes("battery") && (
        <Banner
          icon={BatteryLow}
          title={`Battery at ${Math.round(lowBatteryLevel * 100)}%`}
          message="Plug in if you can. Your ride is safe."
          action={createDismissAction("battery")}
        />
      )}
      {!blocker && access?.background === "undetermined" && (
        <Banner
          tone="surface"
          icon={LockKeyhole}
          title="Record when locked"
          message="Allow location all the time. It's only used during a ride."
          action={{ label: "Allow", onPress: () => requestPermission("background") }}
        />
      )}
      {!blocker && access?.background === "denied" && (
        <Banner
          icon={LockKeyhole}
          message="Recording will stop when you leave the app. Allow location all the time."
          action={settingsAction}
        />
      )}
      {isCameraDenied && (
        <Banner
          icon={CameraOff}
          message="The camera is off for Gravelnote. You can still add notes."
          action={settingsAction}
        />
      )}
      {isRecovered && !dismissedNotices.includes("recovered") && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title="Ride recovered"
          message="Everything recorded is still here."
          action={createDismissAction("recovered")}
        />
      )}
      {hasSavedAtLimit && !dismissedNotices.includes("pointLimit") && (
        <Banner
          icon={CircleCheck}
          title="Ride stopped and saved"
          message={`It reached the ${formatNumber(MAX_RIDE_POINT_COUNT)}-point limit and is in History. Start a new one to ride on.`}
          action={createDismissAction("pointLimit")}
        />
      )}
    </>
  );
}
