import type { ExpoConfig } from "expo/config";

import palette from "./src/theme/palette.json";

const APPLICATION_ID = "app.gravelnote";

/** Expo sets NODE_ENV to "production" when it bundles a release, so a bad setting fails the build. */
function validateReleaseSettings(apiUrl = "", mapboxToken = ""): void {
  if (URL.parse(apiUrl)?.protocol !== "https:") {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address in a release build, got "${apiUrl}"`);
  }
  if (mapboxToken !== "" && !mapboxToken.startsWith("pk.")) {
    throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN must be a public token, starting with "pk.": it ships inside the app');
  }
}

if (process.env.NODE_ENV === "production") {
  validateReleaseSettings(process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
}

const config: ExpoConfig = {
  name: "Gravelnote",
  slug: "gravelnote",
  version: "1.0.1",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP reaches only a development server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: palette.light.accent },
    // A backup would restore the location task's registration without the database or the session.
    allowBackup: false,
    // The libraries' own manifests add these too. Listing them shows the full set in the introspected manifest.
    permissions: ["android.permission.ACCESS_NETWORK_STATE", "android.permission.CAMERA"],
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Gravelnote uses your location to record your rides, follow roadbooks and log checkpoints.",
        locationAlwaysAndWhenInUsePermission:
          "Gravelnote keeps recording your ride while the screen is locked or you use another app.",
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Gravelnote uses the camera to add photos to your rides and roadbooks.",
        photosPermission: "Gravelnote adds the photos you choose to your roadbooks.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: palette.light.background,
        dark: { image: "./assets/splash-icon.png", backgroundColor: palette.dark.background },
      },
    ],
    "@rnmapbox/maps",
    "./plugins/withMapboxProguardFile",
  ],
};

export default config;
