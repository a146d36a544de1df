import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useThemeColors } from "../../theme/colors";
import { POSITION_HALO_OPACITY } from "./mapStyles";

export const POSITION_DOT_RADIUS = 26;

const DIAMETER = 2 * POSITION_DOT_RADIUS;
const VIEW_BOX = `${-POSITION_DOT_RADIUS} ${-POSITION_DOT_RADIUS} ${DIAMETER} ${DIAMETER}`;

/** The rider's position, with an arrowhead while the heading is known. Each map draws the accuracy to scale. */
export const PositionDot = memo(function PositionDot({ headingDeg }: { headingDeg: number | null }) {
  const colors = useThemeColors();
  const casing = colors["track-casing"];
  return (
    <View accessible role="img" aria-label="Your position">
      <Svg width={DIAMETER} height={DIAMETER} viewBox={VIEW_BOX}>
        <Circle r={POSITION_DOT_RADIUS} fill={colors.route} opacity={POSITION_HALO_OPACITY} />
        {headingDeg === null ? null : (
          <Path
            d="M0 -20L7.5 -10H-7.5Z"
            transform={`rotate(${headingDeg})`}
            fill={colors.route}
            stroke={casing}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        <Circle r={9.5} fill={colors.route} stroke={casing} strokeWidth={3} />
      </Svg>
    </View>
  );
});
