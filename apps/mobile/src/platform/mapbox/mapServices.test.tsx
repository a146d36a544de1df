import * as Mapbox from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { SvgMap } from "../../components/map/SvgMap";
import type { MapViewProps } from "../viewTypes";
import { MAP_STYLE_URL } from "./mapboxSetup";
import { createMapServices } from "./mapServices";
import { STYLE_TIMEOUT_MS } from "./useMapboxStatus";

jest.mock("@rnmapbox/maps", () => {
  const components = [
    "MapView",
    "Camera",
    "MarkerView",
    "ShapeSource",
    "BackgroundLayer",
    "CircleLayer",
    "FillLayer",
    "LineLayer",
  ];
  return {
    ...Object.fromEntries(components.map((name) => [name, jest.fn(({ children }) => children ?? null)])),
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
  };
});

const POSITION = { lat: -37, lon: 146, accuracyM: 4, headingDeg: null };
const SEGMENTS = [[POSITION, { lat: -37.01, lon: 146.01 }]];
const network = { isOnline: () => false, subscribe: jest.fn((_onChange: (isOnline: boolean) => void) => () => {}) };

function getLastProps(component: unknown) {
  return (component as jest.Mock).mock.lastCall?.[0];
}

function GestureRoot({ children }: { children: ReactNode }) {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

async function renderMap(initialProps: Partial<MapViewProps> = {}) {
  const { MapView } = createMapServices({ mapboxToken: "pk.test", network });
  function createMap(props: Partial<MapViewProps>) {
    const lines = [{ id: "ride", variant: "track", segments: SEGMENTS } as const];
    return (
      <MapView accessibilityLabel="Map" camera={{ mode: "follow" }} position={POSITION} lines={lines} {...props} />
    );
  }
  await render(createMap(initialProps), { wrapper: GestureRoot });
  await fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout: { width: 390, height: 400 } } });
  return (props: Partial<MapViewProps>) => screen.rerender(createMap(props));
}

async function reportCamera(isGestureActive: boolean): Promise<void> {
  const state = { properties: { center: [146.2, -37], zoom: 13 }, gestures: { isGestureActive } };
  await act(() => getLastProps(Mapbox.MapView).onCameraChanged(state));
}

async function advancePastStyleTimeout(): Promise<void> {
  await act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(Mapbox.setAccessToken).mockResolvedValue("pk.test");
});

describe("initialization", () => {
  test.each([undefined, ""])("with the token %j, gives the SVG map and no offline packs", (mapboxToken) => {
    const services = createMapServices({ mapboxToken, network });
    expect(services).toMatchObject({ MapView: SvgMap, offlineMaps: { isAvailable: false } });
  });

  test("does not load Mapbox until a map is shown", () => {
    createMapServices({ mapboxToken: "pk.test", network });
    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  });

  test("constructs no native map view until the token is set", async () => {
    jest.mocked(Mapbox.setAccessToken).mockReturnValue(new Promise(() => {}));
    await renderMap();
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(Mapbox.MapView).not.toHaveBeenCalled();
  });

  test("disables telemetry", async () => {
    await renderMap();
    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test("shows the SVG map after a failure", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest.mocked(Mapbox.setAccessToken).mockRejectedValue(new Error("Native failure"));
    await renderMap();
    expect(screen.getByRole("img", { name: "Map" })).toBeOnTheScreen();
  });
});

describe("the style", () => {
  test("stays once it has loaded", async () => {
    await renderMap();
    await act(() => getLastProps(Mapbox.MapView).onDidFinishLoadingStyle());
    await advancePastStyleTimeout();
    expect(getLastProps(Mapbox.MapView).styleURL).toBe(MAP_STYLE_URL);
  });

  test("becomes a plain background after the timeout", async () => {
    await renderMap();
    await advancePastStyleTimeout();
    const { styleURL, styleJSON } = getLastProps(Mapbox.MapView);
    expect(styleURL).toBeUndefined();
    expect(JSON.parse(styleJSON)).toMatchObject({ sources: {}, layers: [{ type: "background" }] });
  });

  test("is requested again on reconnection", async () => {
    await renderMap();
    await advancePastStyleTimeout();
    await act(() => network.subscribe.mock.lastCall?.[0](true));
    expect(getLastProps(Mapbox.MapView).styleURL).toBe(MAP_STYLE_URL);
  });
});

describe("the camera", () => {
  test("follows the position", async () => {
    const rerenderMap = await renderMap();
    await rerenderMap({ position: { ...POSITION, lon: 146.1 } });
    expect(getLastProps(Mapbox.Camera).centerCoordinate).toEqual([expect.closeTo(146.1), expect.closeTo(-37)]);
  });

  test("stops following during a gesture", async () => {
    await renderMap();
    await reportCamera(true);
    expect(getLastProps(Mapbox.Camera).centerCoordinate).toBeUndefined();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])("with isGestureActive %s, calls onUserMove %i times over two frames", async (isGestureActive, expectedCount) => {
    const onUserMove = jest.fn();
    await renderMap({ onUserMove });
    await reportCamera(isGestureActive);
    await reportCamera(isGestureActive);
    expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
  });
});

test("reports a press with its position and the current scale", async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });
  await reportCamera(false);
  getLastProps(Mapbox.MapView).onPress({ geometry: { coordinates: [146, -37] } });
  expect(onPress).toHaveBeenCalledWith({ lat: -37, lon: 146 }, expect.closeTo(7.6, 1));
});

test("reports a press on a marker", async () => {
  const onMarkerPress = jest.fn();
  await renderMap({ onMarkerPress, markers: [{ ...POSITION, id: "n1", kind: "note", accessibilityLabel: "Note" }] });
  await fireEvent.press(screen.getByRole("button", { name: "Note" }));
  expect(onMarkerPress).toHaveBeenCalledWith("n1");
});

test("keeps the logo above the caller's overlays", async () => {
  await renderMap({ padding: { top: 0, right: 0, bottom: 120, left: 0 } });
  expect(getLastProps(Mapbox.MapView).logoPosition.bottom).toBeGreaterThan(120);
});

test("does not serialize the track again when only the position changes", async () => {
  const rerenderMap = await renderMap();
  jest.mocked(Mapbox.ShapeSource).mockClear();
  await rerenderMap({ position: { ...POSITION, lon: 146.1 } });
  expect(jest.mocked(Mapbox.ShapeSource).mock.calls.map(([{ id }]) => id)).not.toContain("line-ride");
});
