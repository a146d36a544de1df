import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Instruments } from "./Instruments";
import { NavigatorControls } from "./NavigatorControls";
import { NavigatorHeader } from "./NavigatorHeader";
import { type MapOverlay, NavigatorMap } from "./NavigatorMap";
import { NavigatorStatus } from "./NavigatorStatus";
import { NavigatorToast } from "./NavigatorToast";
import type { NavigatorStore } from "./navigatorStore";
import { WaypointDetailsSheet } from "./WaypointDetailsSheet";
import { WaypointList } from "./WaypointList";
import { WaypointTile } from "./WaypointTile";

type NavigatorViewProps = {
  store: NavigatorStore;
  title: string;
  titleDetail?: string;
  onClose(): void;
  /** Shown in the bottom bar. It stays usable under the touch lock. */
  primaryAction?: ReactNode;
  /** Buttons in a row that replace the trip controls after the last waypoint. */
  finishActions: ReactNode;
  /** Explains `finishActions`. */
  finishMessage: string;
  /** A StatusBand, shown under the navigation status. */
  notice?: ReactNode;
  mapOverlay?: MapOverlay;
};

/** The full-screen instrument, shared by the Roadbook Navigator and Track Run. */
export function NavigatorView({
  store,
  title,
  titleDetail,
  onClose,
  primaryAction,
  finishActions,
  finishMessage,
  notice,
  mapOverlay,
}: NavigatorViewProps) {
  const insets = useSafeAreaInsets();
  const { rows, selectWaypoint, setTouchLocked } = store.getState();
  const currentRow = useStore(store, ({ readout }) => rows[readout.displayedWaypointIndex]);
  const isTouchLocked = useStore(store, (state) => state.isTouchLocked);
  const [isMapShown, setIsMapShown] = useState(false);
  const [openRow, setOpenRow] = useState<RoadbookRow | null>(null);

  // A tile without a note, a photo or hazard text already shows everything, so a stray tap covers nothing.
  const openDetails = useCallback((row: RoadbookRow) => {
    const { note, photoId, hazardText } = row.waypoint;
    if (note || photoId || hazardText) setOpenRow(row);
  }, []);

  return (
    <View className="flex-1 bg-navigator-background" style={{ paddingTop: insets.top }}>
      <View className="flex-1">
        <NavigatorHeader
          title={title}
          titleDetail={titleDetail}
          isMapShown={isMapShown}
          isTouchLocked={isTouchLocked}
          onClose={onClose}
          onLock={() => setTouchLocked(true)}
          onToggleMap={() => setIsMapShown(!isMapShown)}
        />
        <Instruments store={store} />
        <View className="flex-1 overflow-hidden" pointerEvents={isTouchLocked ? "none" : "auto"}>
          <NavigatorStatus store={store} finishMessage={finishMessage} />
          {notice}
          {isMapShown && currentRow ? (
            <View className="flex-1 border-navigator-text border-t-2">
              <WaypointTile
                row={currentRow}
                isCurrent
                isCompact
                isLast={currentRow === rows.at(-1)}
                onOpen={openDetails}
                onSelect={(row) => selectWaypoint(row.number - 1)}
              />
              <NavigatorMap store={store} overlay={mapOverlay} />
            </View>
          ) : (
            <WaypointList store={store} onOpen={openDetails} />
          )}
        </View>
        <NavigatorToast />
      </View>
      <NavigatorControls
        store={store}
        isMapShown={isMapShown}
        primaryAction={primaryAction}
        finishActions={finishActions}
      />
      {openRow && <WaypointDetailsSheet row={openRow} onClose={() => setOpenRow(null)} />}
    </View>
  );
}
