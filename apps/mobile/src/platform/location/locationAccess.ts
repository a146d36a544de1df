import * as Location from "expo-location";
// biome-ignore lint/correctness/useReactNativePlatformComponents: PermissionsAndroid is called only on Android.
import { PermissionsAndroid, Platform } from "react-native";

import type { LocationAccess } from "../deviceTypes";

const ANDROID_13_API_LEVEL = 33;

export async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    isPrecise: foreground.android?.accuracy !== "coarse" && foreground.ios?.accuracy !== "reduced",
    areServicesEnabled,
  };
}

export async function requestForegroundPermission(): Promise<LocationAccess> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  // Asked here because the dialog pauses the activity, and the recording service starts only in the foreground.
  // A denial only hides the service's notification.
  if (granted && Platform.OS === "android" && Platform.Version >= ANDROID_13_API_LEVEL) {
    await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
  }
  return getAccess();
}

export async function requestBackgroundPermission(): Promise<LocationAccess> {
  await Location.requestBackgroundPermissionsAsync();
  return getAccess();
}
