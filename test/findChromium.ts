import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell starts a browser context about twice as fast as the full browser.
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; set CHROMIUM_PATH to its executable");
  return executablePath;
}
