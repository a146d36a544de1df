import { readFileSync } from "node:fs";
import path from "node:path";

import type { Context } from "hono";
import { parse as parseYaml } from "yaml";
import { z } from "zod";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { ApiError, createInvalidFieldError } from "./errors";

const specText = readFileSync(path.join(__dirname, "../../apps/server/api/openapi.yaml"), "utf8");
// zod resolves only references to `definitions`.
const definitions = parseYaml(specText.replaceAll("#/components/schemas/", "#/definitions/")).components.schemas;
const validators = new Map<string, z.ZodType>();

/** Checks `value` against a schema of the OpenAPI file, so that the fake declares no limit of its own. */
export function parseValue<Name extends keyof Schemas>(name: Name, value: unknown): Schemas[Name] {
  const validator =
    validators.get(name) ?? z.fromJSONSchema({ ...definitions[name], definitions }, { defaultTarget: "openapi-3.0" });
  validators.set(name, validator);
  const issue = validator.safeParse(value).error?.issues[0];
  if (issue) throw createInvalidFieldError(issue.path.join("."), issue.message);
  // The type is generated from the schema that the value has just passed.
  return value as Schemas[Name];
}

export async function readJson(context: Context): Promise<unknown> {
  const { body } = context.req.raw;
  const isGzipped = context.req.header("Content-Encoding") === "gzip";
  try {
    return await new Response(isGzipped ? body?.pipeThrough(new DecompressionStream("gzip")) : body).json();
  } catch {
    throw new ApiError(400, { code: "invalid_request", message: "the body is not valid JSON" });
  }
}
