import type { ContentfulStatusCode } from "hono/utils/http-status";

import type { Schemas } from "../../apps/mobile/src/api/schemas";

/** A refusal. In a push it becomes the record's result, and `status` is unused. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly body: Schemas["Error"],
  ) {
    super(body.message);
  }
}

export function createInvalidFieldError(field: string, reason: string): ApiError {
  return new ApiError(400, { code: "invalid_request", message: `${field}: ${reason}`, field: field || undefined });
}

export function createConflictError(code: Schemas["ErrorCode"]): ApiError {
  return new ApiError(409, { code, message: code.replaceAll("_", " ") });
}
