import { z } from "zod";

import {
  createNumberSchema,
  createRequiredTextSchema,
  MAX_CHECKPOINT_CODE_LENGTH,
  MAX_CHECKPOINT_POINTS,
  MAX_CHECKPOINT_RADIUS_M,
  MIN_CHECKPOINT_RADIUS_M,
} from "../limits";

export const checkpointRadiusSchema = createNumberSchema({
  min: MIN_CHECKPOINT_RADIUS_M,
  max: MAX_CHECKPOINT_RADIUS_M,
  isInteger: true,
});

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
    points: createNumberSchema({ min: 0, max: MAX_CHECKPOINT_POINTS, isInteger: true }),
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
