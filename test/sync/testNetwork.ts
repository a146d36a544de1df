import axios, { type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

type TestRequest = {
  /** Method and path without the query, such as `POST /sync/push`. */
  route: string;
  url: URL;
  /** The records of a push; empty for other requests. */
  records: { type: string; id: string; deleted: boolean }[];
  config: InternalAxiosRequestConfig;
};

export type TestResponse = { status: number; data: unknown; headers?: Record<string, string> };

/** Answers a request. `forward` sends it to the server; a rejection is a request without a response. */
export type Interceptor = (request: TestRequest, forward: () => Promise<TestResponse>) => Promise<TestResponse>;

export const CAPTIVE_PORTAL_PAGE: TestResponse = {
  status: 200,
  data: "<html>Accept the terms to use this Wi-Fi</html>",
  headers: { "content-type": "text/html" },
};

export function buildJsonResponse(body: unknown): TestResponse {
  return { status: 200, data: JSON.stringify(body) };
}

export function buildErrorResponse(status: number, code: string): TestResponse {
  return { status, data: JSON.stringify({ code, message: `Injected ${code}` }) };
}

/** An HTTP client that logs requests and lets a test answer, delay or drop them. */
export function createTestNetwork(baseURL: string) {
  const requests: TestRequest[] = [];
  const interceptors = new Set<Interceptor>();

  const adapter: AxiosAdapter = async (config) => {
    const url = new URL(httpClient.getUri(config));
    const records = typeof config.data === "string" ? (JSON.parse(config.data).records ?? []) : [];
    const request = { route: `${config.method?.toUpperCase()} ${url.pathname}`, url, records, config };
    requests.push(request);

    let send = () => sendToServer(config);
    for (const intercept of interceptors) {
      const forward = send;
      send = () => intercept(request, forward);
    }
    return { statusText: "", headers: {}, ...(await send()), config };
  };
  const httpClient = axios.create({ baseURL, adapter, proxy: false });

  function interceptAll(interceptor: Interceptor): () => void {
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  /** Intercepts requests whose route starts with `routePrefix`, until the returned function is called. */
  function intercept(routePrefix: string, interceptor: Interceptor): () => void {
    return interceptAll((request, forward) =>
      request.route.startsWith(routePrefix) ? interceptor(request, forward) : forward(),
    );
  }

  function interceptOnce(routePrefix: string, interceptor: Interceptor): void {
    const remove = intercept(routePrefix, (request, forward) => {
      remove();
      return interceptor(request, forward);
    });
  }

  return {
    httpClient,
    intercept,
    interceptOnce,
    listRequests: (routePrefix = "") => requests.filter(({ route }) => route.startsWith(routePrefix)),
    clearRequests: () => requests.splice(0),

    /** Lets the next matching request reach the server, and withholds its response until `release`. */
    holdResponse(routePrefix: string) {
      const held = Promise.withResolvers<void>();
      const released = Promise.withResolvers<void>();
      interceptOnce(routePrefix, async (_request, forward) => {
        const response = await forward();
        held.resolve();
        await released.promise;
        return response;
      });
      return { waitUntilHeld: () => held.promise, release: () => released.resolve() };
    },
  };
}

// Without the signal, as on a network: a request that has left the phone still reaches the server.
async function sendToServer(config: InternalAxiosRequestConfig): Promise<TestResponse> {
  const { status, data, headers } = await axios.getAdapter("http")({ ...config, signal: undefined });
  const stringHeaders = Object.entries(headers).map(([name, value]) => [name, String(value)]);
  return { status, data, headers: Object.fromEntries(stringHeaders) };
}
