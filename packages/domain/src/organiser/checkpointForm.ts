import { z } from "zod";

import {
  createNumberSchema,
  createRequiredTextSchema,
  MAX_CHECKPOINT_CODE_LENGTH,
  MAX_CHECKPOINT_POINTS,
  MAX_CHECKPOINT_RADIUS_M,
  MIN_CHECKPOINT_RADIUS_M,
} from "../limits";

const GROUPED_THOUSANDS_PATTERN = /^\d{1,3}([,.\s]\d{3})+$/;

/** Reads "1,000" as a thousand. As a decimal it would be the valid integer 1. */
function createIntegerSchema(min: number, max: number) {
  return z
    .string()
    .trim()
    .transform((text) => (GROUPED_THOUSANDS_PATTERN.test(text) ? text.replace(/\D/g, "") : text))
    .pipe(createNumberSchema({ min, max, isInteger: true }));
}

export const checkpointRadiusSchema = createIntegerSchema(MIN_CHECKPOINT_RADIUS_M, MAX_CHECKPOINT_RADIUS_M);

function isCodeUsed(code: string, usedCodes: readonly string[]): boolean {
  return usedCodes.some((usedCode) => usedCode.toUpperCase() === code.toUpperCase());
}

/** `usedCodes` are the codes of the track's other checkpoints. */
export function createCheckpointFormSchema(usedCodes: readonly string[]) {
  return z.object({
    code: createRequiredTextSchema(MAX_CHECKPOINT_CODE_LENGTH, "Enter a code").refine(
      (code) => !isCodeUsed(code, usedCodes),
      "Already used on this track",
    ),
    points: createIntegerSchema(0, MAX_CHECKPOINT_POINTS),
    radiusM: checkpointRadiusSchema,
    position: z
      .object({ lat: z.number(), lon: z.number() })
      .nullable()
      .refine((position) => position !== null, "Tap the map or choose a waypoint"),
  });
}

export function suggestCheckpointCode(usedCodes: readonly string[]): string {
  let number = usedCodes.length + 1;
  while (isCodeUsed(`CP${number}`, usedCodes)) number++;
  return `CP${number}`;
}
