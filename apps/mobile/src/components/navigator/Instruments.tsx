import type { NavigationPhase } from "@gravelnote/domain/routeMatching";
import { clsx } from "clsx";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getDistanceQuantity, getProximityQuantity } from "../../formatting/quantities";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { Figure } from "../common/Figure";
import { ProgressBar } from "../common/ProgressBar";
import { formatRoadbookKm } from "../roadbook/waypointLabels";
import { selectFigureSize } from "./figureSize";
import type { NavigatorState, NavigatorStore } from "./navigatorStore";

const TARGET_LABELS: Record<NavigationPhase, string> = {
  beforeStart: "To start",
  onRoute: "Next in",
  offRoute: "To route",
  inGap: "To route",
  finished: "Next in",
};
/** A finer figure would only flicker. */
const TARGET_RESOLUTION_M = 10;

function selectInstruments({ navigation: { phase }, readout, signalStatus }: NavigatorState) {
  const guidanceM = signalStatus === "good" ? readout.guidance?.distanceM : undefined;
  const targetM = phase === "onRoute" || phase === "finished" ? readout.remainingM : guidanceM;
  return {
    trip: formatRoadbookKm(readout.tripM),
    targetLabel: TARGET_LABELS[phase],
    ...getTargetQuantity(targetM),
    legPercent: phase === "finished" ? 100 : Math.round(readout.legFraction * 100),
  };
}

function getTargetQuantity(targetM: number | undefined) {
  if (targetM === undefined) return { value: "–", unit: "km" };
  if (targetM >= 100_000) return getDistanceQuantity(targetM, 0);
  return getProximityQuantity(Math.round(targetM / TARGET_RESOLUTION_M) * TARGET_RESOLUTION_M);
}

export function Instruments({ store }: { store: NavigatorStore }) {
  const { trip, targetLabel, value, unit, legPercent } = useStore(store, useShallow(selectInstruments));
  const { width, fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const size = isShortScreen ? "large" : selectFigureSize({ digits: trip + value, unit, width, fontScale });
  const figureProps = { size, color: "navigator-text", detailColor: "navigator-text", className: "shrink" } as const;
  return (
    <View>
      <View className={clsx("flex-row justify-between gap-6 px-3.5", !isShortScreen && "min-h-[102px]")}>
        <Figure label="Trip km" value={trip} {...figureProps} />
        <Figure label={targetLabel} value={value} unit={unit} align="end" {...figureProps} />
      </View>
      <ProgressBar fraction={legPercent / 100} accessibilityLabel="Progress to the next waypoint" isSquare />
    </View>
  );
}
