import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { type ColorToken, useThemeColors } from "../../theme/colors";
import { CONTOUR_FIELD_SIZE, INDEX_CONTOUR_PATH, INTERMEDIATE_CONTOUR_PATH } from "./contourPaths.gen";

// Contours close along the field's edge, so the viewport stays inside it.
const FIELD_MARGIN = 20;

type ContourBackgroundProps = {
  /** Chooses the region that is drawn, so that each card has its own pattern. */
  seed?: string;
  /** The side of that region in field units, at most 560. A smaller region has wider spacing. */
  regionSize?: number;
  backgroundColor?: ColorToken;
  lineColor?: ColorToken;
};

function computeSeedHash(seed: string): number {
  return Array.from(seed).reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003, 7);
}

/** Decorative contour lines that fill the parent. They are not terrain, so they never go under a real map. */
export const ContourBackground = memo(function ContourBackground(props: ContourBackgroundProps) {
  const { seed = "", regionSize = 380, backgroundColor = "map-background", lineColor = "contour" } = props;
  const colors = useThemeColors();
  const offsetRange = CONTOUR_FIELD_SIZE - 2 * FIELD_MARGIN - regionSize + 1;
  const hash = computeSeedHash(seed);
  const x = FIELD_MARGIN + (hash % offsetRange);
  const y = FIELD_MARGIN + (Math.floor(hash / offsetRange) % offsetRange);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors[backgroundColor] }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${regionSize} ${regionSize}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path
          d={INTERMEDIATE_CONTOUR_PATH}
          fill="none"
          stroke={colors[lineColor]}
          strokeWidth={0.6}
          strokeOpacity={0.75}
        />
        <Path d={INDEX_CONTOUR_PATH} fill="none" stroke={colors[lineColor]} strokeWidth={1.1} />
      </Svg>
    </View>
  );
});
