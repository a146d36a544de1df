import { CircleLayer, FillLayer, LineLayer, ShapeSource } from "@rnmapbox/maps";
import { memo } from "react";

import { DOT_STYLE, LINE_STYLES, POSITION_HALO_OPACITY, RADIUS_STYLE } from "../../components/map/mapStyles";
import type { ProjectedMarker } from "../../components/map/markerLayout";
import { useThemeColors } from "../../theme/colors";
import type { MapLine, MapViewProps } from "../viewTypes";
import { createCircleShape, createLineShape, createPointShape } from "./geoJson";

// Each component is memoized, because every render of a ShapeSource serializes its shape. No layer has text:
// without cached glyphs, Mapbox would hide the features of its source.

const DOT_LAYER_ID = "marker-dots";
const ACCURACY_LAYER_ID = "accuracy-fill";
const ROUND_LINE = { lineCap: "round", lineJoin: "round" } as const;

export const RadiusLayer = memo(function RadiusLayer({ circles = [] }: Pick<MapViewProps, "circles">) {
  const color = useThemeColors()[RADIUS_STYLE.color];
  return (
    <ShapeSource id="radii" shape={createCircleShape(circles)}>
      <FillLayer id="radius-fills" style={{ fillColor: color, fillOpacity: RADIUS_STYLE.fillOpacity }} />
      <LineLayer id="radius-outlines" style={{ lineColor: color, lineWidth: RADIUS_STYLE.outlineWidth }} />
    </ShapeSource>
  );
});

export const AccuracyLayer = memo(function AccuracyLayer({ position }: Pick<MapViewProps, "position">) {
  const colors = useThemeColors();
  const circles = position ? [{ ...position, radiusM: position.accuracyM }] : [];
  return (
    <ShapeSource id="accuracy" shape={createCircleShape(circles)}>
      <FillLayer id={ACCURACY_LAYER_ID} style={{ fillColor: colors.route, fillOpacity: POSITION_HALO_OPACITY }} />
    </ShapeSource>
  );
});

export const DotLayer = memo(function DotLayer({ dots }: { dots: ProjectedMarker[] }) {
  const colors = useThemeColors();
  const style = {
    circleColor: colors[DOT_STYLE.color],
    circleRadius: DOT_STYLE.diameter / 2,
    circleStrokeColor: colors["track-casing"],
    circleStrokeWidth: (DOT_STYLE.casingDiameter - DOT_STYLE.diameter) / 2,
  };
  return (
    <ShapeSource id="dots" shape={createPointShape(dots.map((dot) => dot.marker))}>
      <CircleLayer id={DOT_LAYER_ID} style={style} />
    </ShapeSource>
  );
});

/**
 * Mount after AccuracyLayer and DotLayer, below which it inserts its casing and its stroke.
 * Every casing is thus below every stroke, and lines that join end to end show no seam.
 */
export const MapLineLayer = memo(function MapLineLayer({ id, segments, variant }: MapLine) {
  const colors = useThemeColors();
  const { color, width, casingWidth, opacity, dashPattern } = LINE_STYLES[variant];
  const casingStyle = { ...ROUND_LINE, lineColor: colors["track-casing"], lineWidth: casingWidth };
  const strokeStyle = {
    ...ROUND_LINE,
    lineColor: colors[color],
    lineWidth: width,
    lineOpacity: opacity,
    ...(dashPattern && { lineDasharray: dashPattern }),
  };
  return (
    <ShapeSource id={`line-${id}`} shape={createLineShape(segments)}>
      <LineLayer id={`line-${id}-casing`} belowLayerID={ACCURACY_LAYER_ID} style={casingStyle} />
      <LineLayer id={`line-${id}-stroke`} belowLayerID={DOT_LAYER_ID} style={strokeStyle} />
    </ShapeSource>
  );
});
