import { wrapAngleDeg } from "@gravelnote/domain/geometry";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Flag from "lucide-react-native/icons/flag";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useServices } from "../../contexts/ServicesContext";
import { useLocationAccess } from "../../hooks/useLocationAccess";
import { useAsyncAction } from "../common/useAsyncAction";
import { findLocationBlocker } from "../ride/locationBlockers";
import { formatHeading, getCompassPoint } from "../roadbook/waypointLabels";
import type { NavigatorState, NavigatorStore } from "./navigatorStore";
import { StatusBand } from "./StatusBand";

const SIGNAL_TITLES = { searching: "Finding GPS", weak: "Weak GPS", lost: "No GPS" };
const GUIDANCE_BANDS = {
  beforeStart: { tone: "neutral", title: "Ride to the start" },
  offRoute: { tone: "danger", title: "Off route" },
  inGap: { tone: "neutral", title: "Unrecorded section" },
} as const;

function selectStatus({ navigation: { phase }, readout: { guidance }, signalStatus, latestFix }: NavigatorState) {
  const bearingDeg = Math.round(guidance?.bearingDeg ?? 0) % 360;
  // The arrow is relative to the direction of travel, and north-up while that is unknown.
  const arrowDeg = guidance ? Math.round(wrapAngleDeg(bearingDeg - (latestFix?.headingDeg ?? 0))) : 0;
  return { phase, signalStatus, bearingDeg, arrowDeg };
}

/** Shows the most urgent thing that the rider needs to know, and nothing while all is well. */
export function NavigatorStatus({ store, finishMessage }: { store: NavigatorStore; finishMessage: string }) {
  const { links } = useServices();
  const { access, requestPermission } = useLocationAccess();
  const settings = useAsyncAction(() => links.openSettings(), "Couldn't open Settings. Open it from your home screen.");
  const { phase, signalStatus, bearingDeg, arrowDeg } = useStore(store, useShallow(selectStatus));
  const blocker = access && findLocationBlocker(access);

  if (phase === "finished") {
    return <StatusBand tone="success" icon={Flag} title="Finish reached" message={finishMessage} />;
  }
  if (blocker) {
    const canPrompt = blocker.remedy === "prompt";
    return (
      <StatusBand
        tone="caution"
        title={canPrompt ? "Location needed" : blocker.title}
        message="Until it's on, hold a tile to move on."
        action={
          canPrompt
            ? { label: "Allow", onPress: () => requestPermission("foreground") }
            : { label: "Settings", onPress: settings.run }
        }
      />
    );
  }
  if (signalStatus !== "good") {
    return (
      <StatusBand
        tone="caution"
        icon={SatelliteDish}
        title={SIGNAL_TITLES[signalStatus]}
        message="Hold a tile to move on by hand."
      />
    );
  }
  if (phase === "onRoute") return null;
  return (
    <StatusBand
      {...GUIDANCE_BANDS[phase]}
      icon={ArrowUp}
      iconRotationDeg={arrowDeg}
      message={`Head ${getCompassPoint(bearingDeg)} · ${formatHeading(bearingDeg)}`}
    />
  );
}
