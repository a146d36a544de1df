import { randomUUID } from "node:crypto";

import type { Schemas } from "../apps/mobile/src/api/schemas";

export const TEST_PASSWORD = "correct horse";

export type JsonResponse<Body> = { status: number; body: Body };
export type HttpSession = ReturnType<typeof createHttpSession>;

/** Calls the API directly, with none of the app's retries or error handling. */
export function createHttpCaller(baseUrl: string, token?: string) {
  function sendRequest(path: string, init: RequestInit & { headers?: Record<string, string> } = {}): Promise<Response> {
    return fetch(baseUrl + path, {
      ...init,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...init.headers },
    });
  }

  async function sendJson<Body = Schemas["Error"]>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<JsonResponse<Body>> {
    const headers = { "Content-Type": "application/json" };
    return readJsonResponse(await sendRequest(path, { method, headers, body: JSON.stringify(body) }));
  }

  /** Returns the body of a 2xx response, and throws for any other. */
  async function requestJson<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await sendJson<Body>(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    return response.body;
  }

  return { sendRequest, sendJson, requestJson };
}

export async function readJsonResponse<Body = Schemas["Error"]>(response: Response): Promise<JsonResponse<Body>> {
  return { status: response.status, body: JSON.parse((await response.text()) || "null") };
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Signs up; by default a new account with a random email. */
export function signUp(baseUrl: string, request: Partial<Schemas["SignUpRequest"]> = {}): Promise<HttpSession> {
  return openHttpSession(baseUrl, "/auth/signup", { email: createTestEmail(), password: TEST_PASSWORD, ...request });
}

export function logIn(baseUrl: string, email: string, password = TEST_PASSWORD): Promise<HttpSession> {
  return openHttpSession(baseUrl, "/auth/login", { email, password });
}

async function openHttpSession(baseUrl: string, path: string, credentials: Schemas["SignUpRequest"]) {
  const session = await createHttpCaller(baseUrl).requestJson<Schemas["Session"]>("POST", path, credentials);
  return createHttpSession(baseUrl, session);
}

export function createHttpSession(baseUrl: string, { token, user }: Schemas["Session"]) {
  const caller = createHttpCaller(baseUrl, token);

  async function pushRecords(records: unknown[], route = "/sync/push"): Promise<Schemas["PushResult"][]> {
    return (await caller.requestJson<Schemas["PushResponse"]>("POST", route, { records })).results;
  }

  return {
    ...caller,
    token,
    user,
    pushRecords,
    /** Pushes at most 100 records, and throws unless each is applied. */
    async storeRecords(records: Schemas["SyncRecord"][], route?: string): Promise<void> {
      const failure = (await pushRecords(records, route)).find(({ status }) => status !== "applied");
      if (failure) throw new Error(`expected every record to be applied, got ${JSON.stringify(failure)}`);
    },
    pullPage(since = ""): Promise<Schemas["PullResponse"]> {
      return caller.requestJson("GET", `/sync/pull?since=${encodeURIComponent(since)}`);
    },
    async uploadPhoto(id: string, content: Uint8Array<ArrayBuffer>): Promise<JsonResponse<Schemas["Error"] | null>> {
      const headers = { "Content-Type": "image/jpeg" };
      return readJsonResponse(await caller.sendRequest(`/media?id=${id}`, { method: "POST", headers, body: content }));
    },
  };
}
