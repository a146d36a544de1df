import type { Rejection } from "./types";

/**
 * - `unreachable`: no response, a timeout, or a body that is not the API's (a captive portal).
 * - `unavailable`: 408, 429 or 5xx. The same request can succeed later.
 * - `unauthorized`: 401, or no token to send.
 * - `refused`: any other 4xx. The same request will fail again.
 */
export type RequestErrorKind = "unreachable" | "unavailable" | "unauthorized" | "refused";

export class RequestError extends Error {
  readonly kind: RequestErrorKind;
  readonly code: string;

  constructor(kind: RequestErrorKind, { code, message }: Rejection, options?: ErrorOptions) {
    super(message, options);
    this.name = "RequestError";
    this.kind = kind;
    this.code = code;
  }
}

export function isRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && error.kind === "refused";
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}
