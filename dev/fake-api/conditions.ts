import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import { z } from "zod";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { ApiError } from "./errors";

const REFUSAL_CODES = {
  400: "invalid_request",
  401: "unauthorized",
  403: "forbidden",
  429: "server_busy",
  500: "internal",
  503: "unavailable",
} as const satisfies Record<number, Schemas["ErrorCode"]>;

/** The faults to inject into every request. `{}` means none. */
export const conditionsSchema = z.strictObject({
  delayMs: z.int().nonnegative().optional(),
  /** Closes each connection without a response. */
  isOffline: z.boolean().optional(),
  refusalStatus: z.literal([400, 401, 403, 429, 500, 503]).optional(),
});

export type Conditions = z.infer<typeof conditionsSchema>;

export function injectConditions(
  getConditions: () => Conditions,
  wait: (durationMs: number) => Promise<void>,
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (context, next) => {
    const { delayMs, isOffline, refusalStatus } = getConditions();
    if (delayMs) await wait(delayMs);
    if (isOffline) {
      context.env.incoming.socket.destroy();
      return context.body(null);
    }
    if (refusalStatus)
      throw new ApiError(refusalStatus, { code: REFUSAL_CODES[refusalStatus], message: "injected refusal" });
    return next();
  };
}
