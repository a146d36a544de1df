import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkBundle, checkReleaseSettingsValidation } from "./checkBundle";
import { checkNativeConfig } from "./checkNativeConfig";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "gravelnote-bundles-"));

try {
  checkNativeConfig();
  console.log("The Android manifest and Info.plist declare the expected permissions.");

  checkReleaseSettingsValidation(outputDirectory);
  console.log("A release build rejects a missing or plain HTTP address, and a secret Mapbox token.");

  // One at a time: NativeWind empties a shared cache whenever a Metro configuration loads.
  for (const platform of ["android", "ios"]) {
    const byteCount = checkBundle(platform, path.join(outputDirectory, platform));
    console.log(`The ${platform} bundle (${(byteCount / 1e6).toFixed(1)} MB) holds only product code.`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
