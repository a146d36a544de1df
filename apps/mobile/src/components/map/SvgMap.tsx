import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { MapViewProps } from "../../platform/viewTypes";
import { MapMarkerView } from "./MapMarkerView";
import { convertWorldToScreen, isNearScreen, type Point, projectToWorld } from "./mapProjection";
import { POSITION_DOT_RADIUS, PositionDot } from "./PositionDot";
import { SvgMapShapes } from "./SvgMapShapes";
import { useMapGestures } from "./useMapGestures";
import { useMapViewport } from "./useMapViewport";
import { useMarkerLayout } from "./useMarkerLayout";

type SvgMapProps = MapViewProps & { background?: ReactNode };

/** The map of a build without a Mapbox token: the same content and gestures, with no tiles. */
export function SvgMap({ background, ...props }: SvgMapProps) {
  const { accessibilityLabel, lines, markers, circles, position, onMarkerPress } = props;
  const control = useMapViewport(props);
  const { viewport, size, hasLayout } = control;
  const { moveGesture, tapGesture } = useMapGestures(props, control);
  const { views, overflow } = useMarkerLayout(hasLayout ? markers : undefined, viewport, size);
  const positionPoint = hasLayout && position ? convertWorldToScreen(projectToWorld(position), viewport, size) : null;

  return (
    <GestureDetector gesture={moveGesture}>
      <View className="flex-1 overflow-hidden bg-map-background">
        <View className="absolute inset-0">{background}</View>
        <GestureDetector gesture={tapGesture}>
          <View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            className="absolute inset-0"
            onLayout={control.handleLayout}
          >
            {hasLayout ? <SvgMapShapes {...{ lines, circles, position, viewport, size }} dots={overflow} /> : null}
          </View>
        </GestureDetector>
        {views.map(({ marker, isDot, screenPoint }) => (
          <ScreenAnchor key={marker.id} point={screenPoint} isTouchable={onMarkerPress !== undefined}>
            <MapMarkerView marker={marker} isDot={isDot} onPress={onMarkerPress} />
          </ScreenAnchor>
        ))}
        {position && positionPoint && isNearScreen(positionPoint, size, POSITION_DOT_RADIUS) ? (
          <ScreenAnchor point={positionPoint} isTouchable={false}>
            <PositionDot headingDeg={position.headingDeg} />
          </ScreenAnchor>
        ) : null}
      </View>
    </GestureDetector>
  );
}

/** Centres `children` on a screen point. It moves by a transform, so that panning needs no layout. */
function ScreenAnchor({ point, isTouchable, children }: { point: Point; isTouchable: boolean; children: ReactNode }) {
  const transform = [{ translateX: point.x }, { translateY: point.y }];
  return <View style={[styles.anchor, isTouchable ? styles.touchable : styles.inert, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  // Larger than any marker with its hit slop: a touch outside the parent's bounds does not reach a child.
  anchor: {
    position: "absolute",
    left: -64,
    top: -32,
    width: 128,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
  },
  touchable: { pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
});
