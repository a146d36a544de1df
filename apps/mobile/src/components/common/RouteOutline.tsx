import type { LatLon } from "@gravelnote/domain/geometry";
import Svg, { G, Path } from "react-native-svg";

import { useThemeColors } from "../../theme/colors";
import { buildRoutePath } from "./routePath";

type RouteOutlineProps = {
  segments: readonly (readonly LatLon[])[];
  width: number;
  height: number;
  hasCasing?: boolean;
};

/** Draws the shape of a simplified route on a transparent background. */
export function RouteOutline({ segments, width, height, hasCasing }: RouteOutlineProps) {
  const colors = useThemeColors();
  const path = buildRoutePath(segments, { width, height, padding: 10 });
  return (
    <Svg aria-hidden width={width} height={height}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {hasCasing && <Path d={path} stroke={colors["track-casing"]} strokeWidth={6.5} />}
        <Path d={path} stroke={colors.track} strokeWidth={hasCasing ? 3.25 : 2.25} />
      </G>
    </Svg>
  );
}
