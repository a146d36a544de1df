import { readFileSync } from "node:fs";

import type { Fix } from "@gravelnote/domain/recording";
import { z } from "zod";

import { simulateFixes } from "../sample-rides";
import { parseGpx } from "./parseGpx";
import { validateJson } from "./validateJson";

const CUE_SHEET_SPEED_MS = 30 / 3.6;
const CUE_SHEET_STARTED_AT = Date.UTC(2026, 0, 1);

const optionalNumberSchema = z.number().nullable().default(null);

// Values out of range pass, because rejecting them is the recorder's job.
const fixLogSchema = z.object({
  fixes: z.array(
    z.object({
      lat: z.number(),
      lon: z.number(),
      altM: optionalNumberSchema,
      accuracyM: z
        .number()
        .nullable()
        .transform((accuracyM) => accuracyM ?? 0),
      speedMs: optionalNumberSchema,
      t: z.number(),
    }),
  ),
});

const cueSheetSchema = z.object({
  track: z.array(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])).min(2),
});

/** Parses a GPX document, a JSON fix log or a JSON cue sheet, told apart by content. */
export function parseGpsLog(text: string): Fix[] {
  const firstCharacter = text.trimStart()[0];
  if (firstCharacter === "<") return parseGpx(text);
  if (firstCharacter !== "{") throw new Error('expected UTF-8 GPX, or a JSON object with "fixes" or "track"');

  const json: object = JSON.parse(text);
  if ("fixes" in json || !("track" in json)) return validateJson(fixLogSchema, json).fixes;
  const route = validateJson(cueSheetSchema, json).track.map(([lat, lon]) => ({ lat, lon }));
  return simulateFixes(route, { speedMs: CUE_SHEET_SPEED_MS, startedAt: CUE_SHEET_STARTED_AT });
}

export function readTextFile(path: string): string {
  return new TextDecoder().decode(readFileSync(path));
}

export function readGpsLog(path: string): Fix[] {
  return parseGpsLog(readTextFile(path));
}
