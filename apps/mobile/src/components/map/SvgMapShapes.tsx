import type { LatLon } from "@gravelnote/domain/geometry";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { MapLine, MapViewProps } from "../../platform/viewTypes";
import { useThemeColors } from "../../theme/colors";
import {
  convertWorldToScreen,
  getMetresPerPoint,
  isNearScreen,
  projectToWorld,
  type Size,
  type Viewport,
} from "./mapProjection";
import { DOT_STYLE, LINE_STYLES, POSITION_HALO_OPACITY, RADIUS_STYLE } from "./mapStyles";
import type { ProjectedMarker } from "./markerLayout";
import { POSITION_DOT_RADIUS } from "./PositionDot";
import { buildDotsPath, buildLinePath } from "./svgPaths";

type MapFrame = { viewport: Viewport; size: Size };

type SvgMapShapesProps = Pick<MapViewProps, "lines" | "circles" | "position"> & MapFrame & { dots: ProjectedMarker[] };

/** A smaller circle is hidden under its marker. */
const MIN_CIRCLE_RADIUS = 8;

/** Everything on the SVG map that is drawn to scale, and the markers that have no view. */
export function SvgMapShapes({ lines = [], circles = [], position, dots, viewport, size }: SvgMapShapesProps) {
  const colors = useThemeColors();
  const frame = { viewport, size };
  const accuracyCircle = position && projectCircle(position, position.accuracyM, POSITION_DOT_RADIUS, frame);
  const dotsPath = buildDotsPath(dots.map((dot) => dot.screenPoint));

  return (
    <Svg width={size.width} height={size.height}>
      <G
        fill={colors[RADIUS_STYLE.color]}
        fillOpacity={RADIUS_STYLE.fillOpacity}
        stroke={colors[RADIUS_STYLE.color]}
        strokeWidth={RADIUS_STYLE.outlineWidth}
      >
        {circles.map((circle) => {
          const placement = projectCircle(circle, circle.radiusM, MIN_CIRCLE_RADIUS, frame);
          return placement && <Circle key={circle.id} {...placement} />;
        })}
      </G>
      {accuracyCircle ? <Circle {...accuracyCircle} fill={colors.route} opacity={POSITION_HALO_OPACITY} /> : null}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <SvgLines lines={lines} {...frame} />
        <Path d={dotsPath} stroke={colors["track-casing"]} strokeWidth={DOT_STYLE.casingDiameter} />
        <Path d={dotsPath} stroke={colors[DOT_STYLE.color]} strokeWidth={DOT_STYLE.diameter} />
      </G>
    </Svg>
  );
}

/** Draws every casing below every stroke, so that lines which join end to end show no seam. */
function SvgLines({ lines, viewport, size }: MapFrame & { lines: readonly MapLine[] }) {
  const colors = useThemeColors();
  const shapes = lines.map(({ id, variant, segments }) => ({
    id,
    path: buildLinePath(segments, viewport, size),
    ...LINE_STYLES[variant],
  }));
  return (
    <>
      {shapes.map(({ id, path, casingWidth }) =>
        casingWidth > 0 ? <Path key={id} d={path} stroke={colors["track-casing"]} strokeWidth={casingWidth} /> : null,
      )}
      {shapes.map(({ id, path, color, width, opacity, dashPattern }) => (
        <Path
          key={id}
          d={path}
          stroke={colors[color]}
          strokeWidth={width}
          strokeOpacity={opacity}
          strokeDasharray={dashPattern?.map((length) => length * width)}
        />
      ))}
    </>
  );
}

/** Returns null for a circle that is outside the view or smaller than `minRadius` layout points. */
function projectCircle(center: LatLon, radiusM: number, minRadius: number, { viewport, size }: MapFrame) {
  const radius = radiusM / getMetresPerPoint(center.lat, viewport.zoom);
  if (radius < minRadius) return null;
  const screenPoint = convertWorldToScreen(projectToWorld(center), viewport, size);
  return isNearScreen(screenPoint, size, radius) ? { cx: screenPoint.x, cy: screenPoint.y, r: radius } : null;
}
