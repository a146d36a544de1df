import { RequestError, type RequestErrorKind } from "@gravelnote/sync";

import type { Schemas } from "./schemas";

/** An error whose message is written for the rider. */
export class UserFacingError extends Error {}

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  invalid_credentials: "That email and password don't match. Check them and try again.",
  wrong_password: "That password isn't right. Try again.",
  email_taken: "That email already has an account. Sign in instead.",
  too_many_attempts: "Too many attempts. Wait a few minutes and try again.",
  event_not_published: "Publish the event first. Results follow once riders can see it.",
  event_cancelled: "This event was cancelled.",
} satisfies Partial<Record<Schemas["ErrorCode"], string>>;

const MESSAGES_BY_KIND: Record<RequestErrorKind, string> = {
  unreachable: "This needs a connection. Check your signal and try again.",
  unavailable: "Gravelnote isn't responding just now. Try again in a moment.",
  unauthorized: "Sign in again to do this.",
  refused: "Gravelnote couldn't accept that. Check the details and try again.",
};

/** Words any failure for the rider. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof RequestError) return MESSAGES_BY_CODE[error.code] ?? MESSAGES_BY_KIND[error.kind];
  return "Something went wrong. Try again.";
}
