import { type Rejection, RequestError } from "@gravelnote/sync";

import type { Services } from "../platform/services";
import { type ApiResponse, createForeignError, expectNoContent, parseJsonBody, throwIfFailed } from "./responses";

const REQUEST_TIMEOUT_MS = 15_000;

// A file download yields only a status, so these stand for its error body.
const PHOTO_ERRORS_BY_STATUS: Partial<Record<number, Rejection>> = {
  404: { code: "not_found", message: "The server has no file for this photo" },
  410: { code: "record_deleted", message: "The photo has been deleted" },
};

export type Credentials = {
  getToken(): Promise<string>;
  /** Called after a 401, with the token that the request carried. */
  onTokenRejected(token: string, code: string): void;
};

type ApiRequest = {
  method: "GET" | "POST" | "PUT" | "DELETE";
  url: string;
  params?: Record<string, string | number | null | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
};

type FileRequest = { url: string; path: string; signal?: AbortSignal };

type RequestSender = (headers: Record<string, string>, signal: AbortSignal) => Promise<ApiResponse>;

export type ApiClient = ReturnType<typeof createApiClient>;

/** Every request times out after 15 s and fails with a `RequestError`. Without `credentials` it sends no token. */
export function createApiClient(
  { httpClient, files }: Pick<Services, "httpClient" | "files">,
  credentials?: Credentials,
) {
  async function sendAuthorized(send: RequestSender, callerSignal: AbortSignal | undefined): Promise<ApiResponse> {
    const token = await credentials?.getToken();
    const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await runWithTimeout((signal) => send(headers, signal), callerSignal);
    try {
      throwIfFailed(response);
      return response;
    } catch (error) {
      if (token && error instanceof RequestError && error.kind === "unauthorized") {
        credentials?.onTokenRejected(token, error.code);
      }
      throw error;
    }
  }

  /** Resolves for 2xx and 304. */
  function sendRequest({ body, headers, signal, ...request }: ApiRequest): Promise<ApiResponse> {
    return sendAuthorized(async (authorization, requestSignal) => {
      const response = await httpClient.request<string>({
        ...request,
        data: body,
        headers: { ...headers, ...authorization },
        signal: requestSignal,
        responseType: "text",
        validateStatus: null,
      });
      return { status: response.status, body: response.data, etag: response.headers.etag };
    }, signal);
  }

  return {
    sendRequest,
    async requestJson<Body>(request: ApiRequest, expectedField: keyof Body): Promise<Body> {
      return parseJsonBody(await sendRequest(request), expectedField);
    },
    async requestNoContent(request: ApiRequest): Promise<void> {
      expectNoContent(await sendRequest(request));
    },
    async uploadPhoto({ url, path, signal }: FileRequest): Promise<void> {
      const send: RequestSender = (authorization, requestSignal) => {
        const headers = { ...authorization, "Content-Type": "image/jpeg" };
        return files.uploadFile({ url: httpClient.getUri({ url }), path, headers, signal: requestSignal });
      };
      expectNoContent(await sendAuthorized(send, signal));
    },
    /** Resolves only once the file exists at `path`. */
    async downloadPhoto({ url, path, signal }: FileRequest): Promise<void> {
      const response = await sendAuthorized(async (headers, requestSignal) => {
        const fullUrl = httpClient.getUri({ url });
        const { status } = await files.downloadFile({ url: fullUrl, path, headers, signal: requestSignal });
        return { status, body: JSON.stringify(PHOTO_ERRORS_BY_STATUS[status] ?? null) };
      }, signal);
      if (!(await files.hasFile(path))) throw createForeignError(response);
    },
  };
}

// axios's own timeout covers only inactivity on iOS, and file transfers have none.
async function runWithTimeout(
  send: (signal: AbortSignal) => Promise<ApiResponse>,
  callerSignal: AbortSignal | undefined,
): Promise<ApiResponse> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener("abort", abort);
  if (callerSignal?.aborted) abort();
  try {
    const response = await send(controller.signal);
    if (callerSignal?.aborted) throw new Error("Response arrived after the request was cancelled");
    return response;
  } catch (cause) {
    throw new RequestError("unreachable", { code: "no_response", message: `Request failed: ${cause}` }, { cause });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener("abort", abort);
  }
}
