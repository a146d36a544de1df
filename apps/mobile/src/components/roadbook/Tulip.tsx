import {
  layOutTulip,
  TULIP_DOT_RADIUS,
  TULIP_ROAD_WIDTH,
  TULIP_ROUTE_WIDTH,
  TULIP_SIZE,
  type TulipPoint,
  type TulipShape,
} from "@gravelnote/domain/roadbook";
import { useMemo } from "react";
import Svg, { Circle, G, Polygon, Polyline } from "react-native-svg";

import { useThemeColors } from "../../theme/colors";

type TulipProps = {
  shape: TulipShape;
  size: number;
  routeColor?: string;
  roadColor?: string;
};

/** Draws a waypoint's junction diagram. It is decorative: the row beside it names the instruction. */
export function Tulip({ shape, size, routeColor, roadColor }: TulipProps) {
  const colors = useThemeColors();
  const { route, arrowhead, otherRoads, stopMark } = useMemo(() => layOutTulip(shape), [shape]);
  const routePaint = routeColor ?? colors.route;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${TULIP_SIZE} ${TULIP_SIZE}`} aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {otherRoads.length > 0 && (
          <Polyline
            points={formatPoints(otherRoads.flat())}
            stroke={roadColor ?? colors.text}
            strokeWidth={TULIP_ROAD_WIDTH}
          />
        )}
        <Polyline points={formatPoints(route)} stroke={routePaint} strokeWidth={TULIP_ROUTE_WIDTH} />
        <Circle cx={route[0]?.x} cy={route[0]?.y} r={TULIP_DOT_RADIUS} fill={routePaint} />
        {arrowhead.length > 0 && (
          <Polygon points={formatPoints(arrowhead)} fill={routePaint} stroke={routePaint} strokeWidth={2} />
        )}
        {stopMark.length > 0 && (
          <Polygon
            points={formatPoints(stopMark)}
            fill={colors["navigator-hazard"]}
            stroke={colors["navigator-on-hazard"]}
            strokeWidth={3}
          />
        )}
      </G>
    </Svg>
  );
}

function formatPoints(points: readonly TulipPoint[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
}
