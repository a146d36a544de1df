import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import { FlashList } from "@shopify/flash-list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useCallback, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../common/Button";
import type { NavigatorStore } from "./navigatorStore";
import { usePinnedRow } from "./usePinnedRow";
import { WaypointTile } from "./WaypointTile";

// Anchoring would shift the rows whenever the large tile moves.
const NO_SCROLL_ANCHORING = { disabled: true };

type WaypointListProps = { store: NavigatorStore; onOpen(row: RoadbookRow): void };

/** The roadbook's rows. The current one stays at the top until the rider scrolls by hand. */
export function WaypointList({ store, onOpen }: WaypointListProps) {
  const rows = useStore(store, (state) => state.rows);
  const currentIndex = useStore(store, (state) => state.readout.displayedWaypointIndex);
  const isTouchLocked = useStore(store, (state) => state.isTouchLocked);
  const [initialIndex] = useState(currentIndex);
  const [isScrolledByHand, setIsScrolledByHand] = useState(false);
  const { height } = useWindowDimensions();
  // A locked screen cannot reach the resume button, so it always follows.
  const isFollowing = !isScrolledByHand || isTouchLocked;
  const pinnedRowProps = usePinnedRow<RoadbookRow>(isFollowing ? currentIndex : null);

  const selectRow = useCallback(
    (row: RoadbookRow) => {
      store.getState().selectWaypoint(row.number - 1);
      setIsScrolledByHand(false);
    },
    [store],
  );

  return (
    <View className="flex-1">
      <FlashList
        {...pinnedRowProps}
        aria-label="Waypoints"
        data={rows}
        extraData={currentIndex}
        keyExtractor={(row) => row.waypoint.id}
        renderItem={({ item, index }) => (
          <WaypointTile
            row={item}
            isCurrent={index === currentIndex}
            isLast={index === rows.length - 1}
            onOpen={onOpen}
            onSelect={selectRow}
          />
        )}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        // The space lets the last tile reach the top.
        ListFooterComponent={<View style={{ height: height / 2 }} />}
        showsVerticalScrollIndicator={false}
        onScrollBeginDrag={() => setIsScrolledByHand(true)}
      />
      {!isFollowing && (
        <Button
          label={`Back to waypoint ${currentIndex + 1}`}
          icon={LocateFixed}
          variant="strong"
          size="large"
          className="absolute bottom-3 self-center"
          onPress={() => setIsScrolledByHand(false)}
        />
      )}
    </View>
  );
}
