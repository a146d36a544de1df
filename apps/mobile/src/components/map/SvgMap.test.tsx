import { act, fireEvent, render, screen } from "@testing-library/react-native";
import {
  GestureHandlerRootView,
  State,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import type { MapMarker, MapViewProps } from "../../platform/viewTypes";
import { SvgMap } from "./SvgMap";

// Spies, to reach the gestures that the map creates. Spreading the module would evaluate its deprecated exports.
jest.mock("react-native-gesture-handler", () => {
  const actual = jest.requireActual("react-native-gesture-handler");
  return Object.create(actual, {
    usePanGesture: { value: jest.fn(actual.usePanGesture) },
    usePinchGesture: { value: jest.fn(actual.usePinchGesture) },
    useTapGesture: { value: jest.fn(actual.useTapGesture) },
  });
});

const POSITION = { lat: -37, lon: 146, accuracyM: 4, headingDeg: null };
const MOVED_POSITION = { ...POSITION, lon: 147 };
const WAYPOINT: MapMarker = { ...POSITION, id: "w3", kind: "waypoint", text: "3", accessibilityLabel: "Waypoint 3" };
const onPress = jest.fn();

function createMap(props: Partial<MapViewProps>) {
  return (
    <GestureHandlerRootView>
      <SvgMap accessibilityLabel="Map" camera={{ mode: "follow" }} position={POSITION} onPress={onPress} {...props} />
    </GestureHandlerRootView>
  );
}

async function renderMap(props: Partial<MapViewProps> = {}): Promise<void> {
  await render(createMap(props));
  await fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout: { width: 400, height: 400 } } });
}

async function fireGesture(useGesture: unknown, events: object[]): Promise<void> {
  await act(() => fireGestureHandler((useGesture as jest.Mock).mock.results.at(-1)?.value, events));
}

async function panOffScreen(): Promise<void> {
  await fireGesture(usePanGesture, [{ translationX: 0 }, { translationX: 0 }, { translationX: 900 }]);
}

/** Presses the middle of the map, and returns the reported longitude and scale. */
async function pressCenter(): Promise<{ lon: number; metresPerPoint: number }> {
  await fireGesture(useTapGesture, [{ state: State.BEGAN }, { state: State.ACTIVE, x: 200, y: 200 }]);
  const [{ lon }, metresPerPoint] = onPress.mock.lastCall;
  return { lon, metresPerPoint };
}

beforeEach(() => onPress.mockClear());

test("reports a press with its position and scale", async () => {
  await renderMap();
  expect(await pressCenter()).toEqual({ lon: expect.closeTo(146), metresPerPoint: expect.closeTo(3.8, 1) });
});

test("shows a waypoint's number", async () => {
  await renderMap({ markers: [WAYPOINT] });
  expect(screen.getByRole("img", { name: "Waypoint 3" })).toHaveTextContent("3");
});

test("reports a press on a marker", async () => {
  const onMarkerPress = jest.fn();
  await renderMap({ markers: [WAYPOINT], onMarkerPress });
  await fireEvent.press(screen.getByRole("button", { name: "Waypoint 3" }));
  expect(onMarkerPress).toHaveBeenCalledWith("w3");
});

test("follows the position", async () => {
  await renderMap();
  await screen.rerender(createMap({ position: MOVED_POSITION }));
  expect((await pressCenter()).lon).toBeCloseTo(147);
});

test("stays where it is when the camera becomes free", async () => {
  await renderMap();
  await screen.rerender(createMap({ camera: { mode: "free" } }));
  await screen.rerender(createMap({ camera: { mode: "free" }, position: MOVED_POSITION }));
  expect((await pressCenter()).lon).toBeCloseTo(146);
});

test("pans away from the position and reports the move", async () => {
  const onUserMove = jest.fn();
  await renderMap({ onUserMove });
  await panOffScreen();
  expect(screen.queryByLabelText("Your position")).toBeNull();
  expect(onUserMove).toHaveBeenCalledTimes(1);
});

test("returns to the position when the camera follows again", async () => {
  await renderMap({ camera: { mode: "free" } });
  await panOffScreen();
  await screen.rerender(createMap({ camera: { mode: "follow" } }));
  expect(screen.getByLabelText("Your position")).toBeOnTheScreen();
});

test("keeps the pinched zoom when the camera follows again", async () => {
  await renderMap({ camera: { mode: "free" } });
  await fireGesture(usePinchGesture, [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);
  await screen.rerender(createMap({ camera: { mode: "follow" } }));
  expect((await pressCenter()).metresPerPoint).toBeCloseTo(1.9, 1);
});

test("ignores a pan when it is not interactive", async () => {
  await renderMap({ isInteractive: false });
  await panOffScreen();
  expect(screen.getByLabelText("Your position")).toBeOnTheScreen();
});
