import * as Location from "expo-location";
// biome-ignore lint/correctness/useReactNativePlatformComponents: PermissionsAndroid is called only on Android.
import { PermissionsAndroid, Platform } from "react-native";

import { createMemoryServices } from "../../../../../test/memory/memoryServices";
import { createNativeLocation } from "../../../../../test/mobile/nativeLocations";
import { createFixTimeAligner } from "./fixTimeAligner";
import { createLocationService } from "./locationService";
import { LOCATION_TASK_NAME } from "./locationTask";
import { WATCH_RETRY_DELAY_MS } from "./watchPosition";

jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const GRANTED = { status: Location.PermissionStatus.GRANTED, granted: true, canAskAgain: true, expires: 0 };
const DENIED = { ...GRANTED, status: Location.PermissionStatus.DENIED, granted: false };

function setUpService() {
  const { appState, clock, secureStorage } = createMemoryServices();
  const fixTimeAligner = createFixTimeAligner({ clock, secureStorage });
  return { appState, clock, location: createLocationService({ appState, fixTimeAligner }) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  native.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  native.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);
  native.hasServicesEnabledAsync.mockResolvedValue(false);
});

describe("access", () => {
  test("combines both permissions with the state of location services", async () => {
    expect(await setUpService().location.getAccess()).toEqual({
      foreground: "granted",
      background: "denied",
      isPrecise: true,
      areServicesEnabled: false,
    });
  });

  test.each([{ android: { accuracy: "coarse" } }, { ios: { scope: "whenInUse", accuracy: "reduced" } }] as const)(
    "is not precise for %j",
    async (details) => {
      native.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });
      expect((await setUpService().location.getAccess()).isPrecise).toBe(false);
    },
  );

  test.each([
    { apiLevel: 33, response: GRANTED, androidRequestCount: 1 },
    { apiLevel: 32, response: GRANTED, androidRequestCount: 0 },
    { apiLevel: 33, response: DENIED, androidRequestCount: 0 },
  ])(
    "asks for notifications $androidRequestCount times at Android API $apiLevel once location is $response.status",
    async ({ apiLevel, response, androidRequestCount }) => {
      jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
      const requestPermission = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
      native.requestForegroundPermissionsAsync.mockResolvedValue(response);
      await setUpService().location.requestForegroundPermission();
      expect(requestPermission).toHaveBeenCalledTimes(Platform.OS === "android" ? androidRequestCount : 0);
    },
  );

  test("reports the background permission as it is after the request", async () => {
    native.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      native.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
      return GRANTED;
    });
    expect((await setUpService().location.requestBackgroundPermission()).background).toBe("granted");
  });
});

describe("recording updates", () => {
  test("run under a foreground service that outlives the activity", async () => {
    await setUpService().location.startRecordingUpdates();
    expect(native.startLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK_NAME,
      expect.objectContaining({ foregroundService: expect.objectContaining({ killServiceOnDestroy: false }) }),
    );
  });

  test("never pause automatically", async () => {
    await setUpService().location.startRecordingUpdates();
    expect(native.startLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK_NAME,
      expect.objectContaining({ pausesUpdatesAutomatically: false }),
    );
  });

  test("requested in the background start at the next foreground", async () => {
    const { appState, location } = setUpService();
    appState.setActive(false);
    await location.startRecordingUpdates();
    expect(native.startLocationUpdatesAsync).not.toHaveBeenCalled();

    appState.setActive(true);
    await jest.runAllTimersAsync();
    expect(native.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test("stopped before a deferred start never start", async () => {
    const { appState, location } = setUpService();
    appState.setActive(false);
    await location.startRecordingUpdates();
    await location.stopRecordingUpdates();
    appState.setActive(true);
    await jest.runAllTimersAsync();
    expect(native.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test("are not stopped while the task is unregistered", async () => {
    native.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await setUpService().location.stopRecordingUpdates();
    expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test("keep running after a stop that is followed at once by a start", async () => {
    const { location } = setUpService();
    native.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await Promise.all([location.stopRecordingUpdates(), location.startRecordingUpdates()]);
    const [stopOrder = Infinity] = native.stopLocationUpdatesAsync.mock.invocationCallOrder;
    expect(native.startLocationUpdatesAsync.mock.invocationCallOrder[0]).toBeGreaterThan(stopOrder);
  });
});

describe("the position watch", () => {
  const subscription = { remove: jest.fn() };

  beforeEach(() => native.watchPositionAsync.mockResolvedValue(subscription));

  test("delivers live fixes", () => {
    const onFix = jest.fn();
    setUpService().location.watchPosition(onFix);
    native.watchPositionAsync.mock.lastCall?.[1](createNativeLocation(1000));
    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ t: 1000, headingDeg: 90, isMocked: false }));
  });

  test("dates live fixes by the phone's clock", () => {
    const { clock, location } = setUpService();
    const onFix = jest.fn();
    location.watchPosition(onFix);

    for (let index = 0; index < 5; index++) {
      clock.advanceTime(1_000);
      native.watchPositionAsync.mock.lastCall?.[1](createNativeLocation(clock.now() - 3_600_000));
    }

    expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining({ t: clock.now() }));
  });

  test("never opens Android's network location dialog", () => {
    setUpService().location.watchPosition(jest.fn());
    expect(native.watchPositionAsync.mock.lastCall?.[0].mayShowUserSettingsDialog).toBe(false);
  });

  test("is removed when unsubscribed before it has started", async () => {
    const unsubscribe = setUpService().location.watchPosition(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test("starts again after a rejection", async () => {
    native.watchPositionAsync.mockRejectedValueOnce(new Error("Location permission is required"));
    setUpService().location.watchPosition(jest.fn());
    await jest.advanceTimersByTimeAsync(WATCH_RETRY_DELAY_MS);
    expect(native.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test("is replaced after an error event", async () => {
    setUpService().location.watchPosition(jest.fn());
    native.watchPositionAsync.mock.lastCall?.[2]?.("Location services are disabled");
    await jest.advanceTimersByTimeAsync(WATCH_RETRY_DELAY_MS);
    expect(subscription.remove).toHaveBeenCalledTimes(1);
    expect(native.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test("is not retried once unsubscribed", async () => {
    native.watchPositionAsync.mockRejectedValueOnce(new Error("Location permission is required"));
    const unsubscribe = setUpService().location.watchPosition(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();
    expect(native.watchPositionAsync).toHaveBeenCalledTimes(1);
  });
});
