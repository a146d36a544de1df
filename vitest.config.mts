import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages,apps/mobile/src,dev,test}/**/*.test.ts"],
    // Jest runs the device adapters, which need the React Native presets.
    exclude: ["**/node_modules/**", "apps/mobile/src/platform/**"],
    setupFiles: ["test/configureFastCheck.ts"],
    testTimeout: 60_000,
    hookTimeout: 300_000,
  },
});
