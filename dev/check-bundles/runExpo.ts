import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

const MOBILE_DIRECTORY = path.resolve(__dirname, "../../apps/mobile");
const EXPO_CLI = createRequire(path.join(MOBILE_DIRECTORY, "package.json")).resolve("expo/bin/cli");

/** The settings of a release. The address is only inlined; nothing connects to it. */
export const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.gravelnote.invalid",
  EXPO_PUBLIC_MAPBOX_TOKEN: "pk.bundle-check",
};

/** Runs the Expo CLI in apps/mobile and returns its standard output. Throws with its error output on failure. */
export function runExpo(cliArguments: string[], settings: Record<string, string> = RELEASE_SETTINGS): string {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_NO_DOTENV: "1", EXPO_NO_TELEMETRY: "1", ...settings },
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`expo ${cliArguments.join(" ")} exited with ${status}:\n${stdout}${stderr}`);
  return stdout;
}
