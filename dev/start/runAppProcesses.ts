import { networkInterfaces } from "node:os";

import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

import { getLocalApiUrl, getRequiredVariable } from "./environment";

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost";
}

/** Runs Metro for the phone, the preview and `otherCommands` until one exits or Ctrl-C. Returns the exit code. */
export async function runAppProcesses(otherCommands: ConcurrentlyCommandInput[]): Promise<number> {
  const apiPort = getRequiredVariable("PORT");
  const lanAddress = findLanAddress();
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${lanAddress}:${apiPort}`;
  console.log(`
  Preview  ${PREVIEW_ORIGIN}
  API      ${getLocalApiUrl()}
  Phone    open http://${lanAddress}:${METRO_PORT} in the development build; it calls ${phoneApiUrl}
           Over USB, set EXPO_PUBLIC_API_URL=${getLocalApiUrl()} in .env and run:
           adb reverse tcp:${apiPort} tcp:${apiPort} && adb reverse tcp:${METRO_PORT} tcp:${METRO_PORT}
`);
  const { result } = concurrently(
    [
      ...otherCommands,
      {
        name: "phone",
        command: `expo start --dev-client --port ${METRO_PORT}`,
        cwd: "apps/mobile",
        env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
      },
      {
        name: "preview",
        command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
        cwd: "dev/preview",
        env: { EXPO_PUBLIC_API_URL: getLocalApiUrl(), BROWSER: "none" },
      },
    ],
    { prefix: "name", killOthersOn: ["failure", "success"] },
  );
  // concurrently has already printed the output of a process that failed.
  return result.then(
    () => 0,
    () => 1,
  );
}
