import { RequestError, type RequestErrorKind } from "@gravelnote/sync";
import { z } from "zod";

export type ApiResponse = { status: number; body: string; etag?: string };

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** Throws a `RequestError` unless the status is 2xx or 304. */
export function throwIfFailed(response: ApiResponse): void {
  const { status, body } = response;
  if (status < 300 || status === 304) return;
  const errorBody = errorBodySchema.safeParse(parseJson(body));
  throw errorBody.success ? new RequestError(classifyStatus(status), errorBody.data) : createForeignError(response);
}

/** `expectedField` tells the API's response from another server's, such as a captive portal's. */
export function parseJsonBody<Body>(response: ApiResponse, expectedField: keyof Body): Body {
  const body = parseJson(response.body);
  if (typeof body !== "object" || body === null || !(expectedField in body)) throw createForeignError(response);
  // The OpenAPI file defines the rest of the shape, and the server's tests check responses against it.
  return body as Body;
}

export function expectNoContent(response: ApiResponse): void {
  if (response.status !== 204) throw createForeignError(response);
}

export function createForeignError({ status }: Pick<ApiResponse, "status">): RequestError {
  const message = `Response with status ${status} does not have the expected body`;
  return new RequestError(status >= 500 ? "unavailable" : "unreachable", { code: "unexpected_response", message });
}

function classifyStatus(status: number): RequestErrorKind {
  if (status === 401) return "unauthorized";
  if (status === 408 || status === 429 || status >= 500) return "unavailable";
  return "refused";
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
