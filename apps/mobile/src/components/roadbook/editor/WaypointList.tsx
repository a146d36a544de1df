import type { RoadbookRow, Waypoint } from "@gravelnote/domain/roadbook";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { FLOATING_SHADOW } from "../../../theme/shadows";
import { useRowDrag } from "./useRowDrag";
import { useScrollToSelection } from "./useScrollToSelection";
import { WaypointRow } from "./WaypointRow";

const GUTTER = 16;
const ROW_GAP = 8;

type WaypointListProps = {
  rows: readonly RoadbookRow[];
  selectedId: string | null;
  header: ReactElement;
  onOpen(waypoint: Waypoint): void;
  onReorder(waypointId: string, toIndex: number): void;
};

export function WaypointList({ rows, selectedId, header, onOpen, onReorder }: WaypointListProps) {
  const list = useScrollToSelection<RoadbookRow>(rows.findIndex((row) => row.waypoint.id === selectedId));
  const drag = useRowDrag({ listRef: list.ref, rows, onReorder });

  function renderRow(row: RoadbookRow, isSelected: boolean) {
    const isLast = row.number === rows.length;
    return <WaypointRow row={row} isSelected={isSelected} isLast={isLast} onOpen={onOpen} onReorder={onReorder} />;
  }

  return (
    <GestureDetector gesture={drag.gesture} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        <FlashList
          ref={list.ref}
          onLoad={list.onLoad}
          data={drag.displayedRows}
          keyExtractor={(row) => row.waypoint.id}
          renderItem={({ item }) => (
            <View style={{ paddingBottom: ROW_GAP, opacity: item === drag.draggedRow ? 0.3 : 1 }}>
              {renderRow(item, item.waypoint.id === selectedId)}
            </View>
          )}
          ListHeaderComponent={header}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: ROW_GAP }}
          maintainVisibleContentPosition={{ disabled: true }}
        />
        {drag.draggedRow && (
          <Animated.View
            aria-hidden
            style={[
              { position: "absolute", top: 0, left: GUTTER / 2, right: GUTTER / 2 },
              { borderRadius: 16, pointerEvents: "none" },
              FLOATING_SHADOW,
              drag.draggedRowStyle,
            ]}
          >
            {renderRow(drag.draggedRow, true)}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}
