import { z } from "zod";

/** Validates parsed JSON. The error names the first invalid field and its value. */
export function validateJson<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const value = typeof issue?.input === "object" ? "" : ` (${JSON.stringify(issue?.input)})`;
  throw new Error(`${z.core.toDotPath(issue?.path ?? []) || "document"}: ${issue?.message}${value}`);
}
