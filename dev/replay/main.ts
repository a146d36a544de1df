import { parseArgs } from "node:util";

import { readGpsLog } from "./readGpsLog";
import { replayFixes } from "./replayFixes";

const USAGE = "Usage: npm run -s replay -- FILE...";

function reportError(subject: string, error: unknown): void {
  console.error(`${subject}: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}

function runReplay(): void {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  if (files.length === 0) throw new Error(`expected at least one file. ${USAGE}`);
  for (const file of files) {
    try {
      console.log(JSON.stringify({ file, ...replayFixes(readGpsLog(file)) }));
    } catch (error) {
      reportError(file, error);
    }
  }
}

try {
  runReplay();
} catch (error) {
  reportError("replay", error);
}
