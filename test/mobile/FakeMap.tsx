import type { LatLon } from "@gravelnote/domain/geometry";
import { fireEvent, screen } from "@testing-library/react-native";
import { Pressable, View } from "react-native";

import type { MapViewProps } from "../../apps/mobile/src/platform/viewTypes";

/** Draws nothing. Each marker is a button with the marker's label. */
export function FakeMap(props: MapViewProps) {
  const hostProps = { "aria-label": props.accessibilityLabel, mapProps: props, onMapPress: props.onPress };
  return (
    <View {...hostProps}>
      {props.markers?.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          aria-selected={marker.isSelected}
          onPress={() => props.onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

/** Returns the current props of the map labelled `label`. */
export function getMapProps(label: string | RegExp): MapViewProps {
  return screen.getByLabelText(label).props.mapProps;
}

/** Presses the map labelled `label` at `position`. */
export async function pressMap(label: string | RegExp, position: LatLon, metresPerPoint = 2): Promise<void> {
  await fireEvent(screen.getByLabelText(label), "mapPress", position, metresPerPoint);
}
