import type { generateSampleRoute } from "./sampleRoute";

/** The routes of the seeded rides and event tracks, by title. The preview's control panel can ride each of them. */
export const SAMPLE_ROUTE_OPTIONS = {
  "Fire trail shakedown": { seed: 11, lengthM: 6000, roadKind: "trail" },
  "Valley Cruise": { seed: 12, lengthM: 18_000, roadKind: "gravel" },
  "Ridge Run": { seed: 13, lengthM: 42_000, roadKind: "gravel", isLoop: true },
  "The Staircase": { seed: 14, lengthM: 24_000, roadKind: "mountain" },
  "Pine Ridge loop": { seed: 15, lengthM: 128_000, roadKind: "gravel", isLoop: true },
  "Old coach road": { seed: 16, lengthM: 64_000, roadKind: "highway" },
} satisfies Record<string, Parameters<typeof generateSampleRoute>[0]>;
