import { parseArgs } from "node:util";

import { readGpsLog, readTextFile } from "./readGpsLog";
import { replayFixes } from "./replayFixes";
import { parseRoadbookFile, replayRoadbook } from "./replayRoadbook";

const USAGE = "Usage: npm run -s replay -- [--roadbook FILE] FILE...";

function reportError(subject: string, error: unknown): void {
  console.error(`${subject}: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}

function readRoadbookFile(path: string) {
  try {
    return parseRoadbookFile(readTextFile(path));
  } catch (error) {
    throw new Error(`--roadbook ${path}: ${error instanceof Error ? error.message : error}`);
  }
}

function runReplay(): void {
  const { positionals: files, values } = parseArgs({
    allowPositionals: true,
    options: { roadbook: { type: "string" } },
  });
  if (files.length === 0) throw new Error(`expected at least one file. ${USAGE}`);
  const route = values.roadbook === undefined ? null : readRoadbookFile(values.roadbook);
  for (const file of files) {
    try {
      const fixes = readGpsLog(file);
      console.log(JSON.stringify({ file, ...replayFixes(fixes), ...(route && replayRoadbook(route, fixes)) }));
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
