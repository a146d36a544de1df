import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

/** Jest's global setup: compiles global.css once a platform. Workers inherit the result through the environment. */
export default async function compileStyles(): Promise<void> {
  await Promise.all(["ios", "android"].map(compilePlatformStyles));
}

async function compilePlatformStyles(platform: string): Promise<void> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli.js"), "--input", "global.css"],
    { cwd: path.join(__dirname, "../../apps/mobile"), env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  process.env[`COMPILED_CSS_${platform}`] = stdout;
}
