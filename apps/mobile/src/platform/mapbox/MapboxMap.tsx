import { BackgroundLayer, Camera, MapView, MarkerView } from "@rnmapbox/maps";
import { StyleSheet, View } from "react-native";

import { MapMarkerView } from "../../components/map/MapMarkerView";
import { MAX_ZOOM, MIN_ZOOM } from "../../components/map/mapProjection";
import { PositionDot } from "../../components/map/PositionDot";
import { SvgMap } from "../../components/map/SvgMap";
import { useMapViewport } from "../../components/map/useMapViewport";
import { useMarkerLayout } from "../../components/map/useMarkerLayout";
import { useIsDarkScheme, useThemeColors } from "../../theme/colors";
import type { MapViewProps } from "../viewTypes";
import { convertToCoordinates } from "./geoJson";
import { AccuracyLayer, DotLayer, MapLineLayer, RadiusLayer } from "./MapboxLayers";
import { MAP_STYLE_URL } from "./mapboxSetup";
import { useMapboxCamera } from "./useMapboxCamera";
import { type MapboxDependencies, useMapboxStatus } from "./useMapboxStatus";

const CAMERA_ANIMATION_MS = 500;
const NIGHT_DIMMING_OPACITY = 0.55;
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 92;

export function MapboxMap({ initializeMapbox, network, ...props }: MapViewProps & MapboxDependencies) {
  const { accessibilityLabel, lines, circles, position, padding, isInteractive = true, onMarkerPress } = props;
  const backgroundColor = useThemeColors()["map-background"];
  const isDarkScheme = useIsDarkScheme();
  const { status, handleStyleLoaded } = useMapboxStatus({ initializeMapbox, network });
  const control = useMapViewport(props);
  const { cameraStop, handleCameraChanged, handlePress } = useMapboxCamera(props, control);
  const { views, overflow } = useMarkerLayout(props.markers, control.viewport, control.size);

  if (status === "unavailable") return <SvgMap {...props} />;

  const hasTiles = status !== "styleTimedOut";
  // styleURL takes precedence over styleJSON, so only one of them is passed.
  const styleProps = hasTiles ? { styleURL: MAP_STYLE_URL } : { styleJSON: createPlainStyle(backgroundColor) };
  // Mapbox's terms require the logo and attribution, so they stay clear of the caller's overlays.
  const logoPosition = {
    left: (padding?.left ?? 0) + ORNAMENT_MARGIN,
    bottom: (padding?.bottom ?? 0) + ORNAMENT_MARGIN,
  };

  return (
    <View aria-label={accessibilityLabel} className="flex-1 bg-map-background" onLayout={control.handleLayout}>
      {status !== "initializing" && control.hasLayout ? (
        <MapView
          key={hasTiles ? "tiles" : "plain"}
          {...styleProps}
          style={StyleSheet.absoluteFill}
          projection="mercator"
          // A SurfaceView ignores rounded corners and screen transitions on Android.
          surfaceView={false}
          requestDisallowInterceptTouchEvent={isInteractive}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={logoPosition}
          attributionPosition={{ ...logoPosition, left: logoPosition.left + LOGO_WIDTH }}
          onDidFinishLoadingStyle={handleStyleLoaded}
          onCameraChanged={handleCameraChanged}
          onPress={isInteractive ? handlePress : undefined}
        >
          <Camera
            defaultSettings={cameraStop}
            {...(!control.isUserControlled && cameraStop)}
            animationDuration={CAMERA_ANIMATION_MS}
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
          />
          <BackgroundLayer
            id="night-dimming"
            style={{ backgroundColor, backgroundOpacity: isDarkScheme ? NIGHT_DIMMING_OPACITY : 0 }}
          />
          <RadiusLayer circles={circles} />
          <AccuracyLayer position={position} />
          <DotLayer dots={overflow} />
          {lines?.map((line) => (
            <MapLineLayer key={line.id} {...line} />
          ))}
          {views.map(({ marker, isDot }) => (
            <MarkerView
              key={marker.id}
              coordinate={convertToCoordinates(marker)}
              allowOverlap
              isSelected={marker.isSelected}
              pointerEvents={onMarkerPress ? "auto" : "none"}
            >
              <MapMarkerView marker={marker} isDot={isDot} onPress={onMarkerPress} />
            </MarkerView>
          ))}
          {position ? (
            <MarkerView coordinate={convertToCoordinates(position)} allowOverlap isSelected pointerEvents="none">
              <PositionDot headingDeg={position.headingDeg} />
            </MarkerView>
          ) : null}
        </MapView>
      ) : null}
    </View>
  );
}

/** A style with no sources, which loads without a connection. */
function createPlainStyle(backgroundColor: string): string {
  const background = { id: "background", type: "background", paint: { "background-color": backgroundColor } };
  return JSON.stringify({ version: 8, sources: {}, layers: [background] });
}
