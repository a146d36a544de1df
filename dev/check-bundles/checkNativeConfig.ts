import assert from "node:assert/strict";

import { runExpo } from "./runExpo";

type IntrospectedFiles = {
  android: {
    manifest: {
      manifest: {
        "uses-permission": { $: { "android:name": string; "tools:node"?: string } }[];
        application: { $: Record<string, string> }[];
      };
    };
    gradleProperties: { key?: string; value?: string }[];
  };
  ios: { infoPlist: { UIBackgroundModes: string[]; NSAppTransportSecurity: { NSAllowsArbitraryLoads: boolean } } };
};

// docs/phone-build.md gives the reason for each entry of these lists.

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const EXPECTED_IOS_BACKGROUND_MODES = ["fetch", "location"];

/** Asserts what the config plugins write into the Android manifest, gradle.properties and Info.plist. */
export function checkNativeConfig(): void {
  const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
  const { android, ios }: IntrospectedFiles = config._internal.modResults;
  checkAndroidConfig(android);
  checkIosConfig(ios);
}

function checkAndroidConfig({ manifest: { manifest }, gradleProperties }: IntrospectedFiles["android"]): void {
  const permissions = manifest["uses-permission"]
    .filter((element) => element.$["tools:node"] !== "remove")
    .map((element) => element.$["android:name"]);
  const proguardProperty = gradleProperties.find(({ key }) => key === "android.r8.proguardAndroidTxt.disallowed");

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0]?.$["android:allowBackup"], "false", "android:allowBackup must be false");
  assert.equal(proguardProperty?.value, "false", "android.r8.proguardAndroidTxt.disallowed must be false");
}

function checkIosConfig({ infoPlist }: IntrospectedFiles["ios"]): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.includes("UsageDescription"));

  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), EXPECTED_IOS_BACKGROUND_MODES);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false, "NSAllowsArbitraryLoads must be false");
}
