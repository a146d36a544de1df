import { memo } from "react";
import { Pressable, View } from "react-native";

import type { MapMarker } from "../../platform/viewTypes";
import { useThemeColors } from "../../theme/colors";
import { MarkerBadge } from "./MarkerBadge";
import { DOT_STYLE } from "./mapStyles";

type MapMarkerViewProps = { marker: MapMarker; isDot: boolean; onPress?: (markerId: string) => void };

/** Extends a 28 pt badge to a 48 pt touch target. */
const HIT_SLOP = 10;

export const MapMarkerView = memo(function MapMarkerView({ marker, isDot, onPress }: MapMarkerViewProps) {
  const content = isDot ? <MarkerDot /> : <MarkerBadge marker={marker} />;
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={marker.accessibilityLabel}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      aria-selected={marker.isSelected}
      hitSlop={HIT_SLOP}
      className="active:opacity-70"
      onPress={() => onPress(marker.id)}
    >
      {content}
    </Pressable>
  );
});

function MarkerDot() {
  const colors = useThemeColors();
  const { color, diameter, casingDiameter } = DOT_STYLE;
  return (
    <View
      className="rounded-full border-track-casing"
      style={{
        width: casingDiameter,
        height: casingDiameter,
        borderWidth: (casingDiameter - diameter) / 2,
        backgroundColor: colors[color],
      }}
    />
  );
}
