import { hasErrorCode } from "@gravelnote/sync";
import pRetry from "p-retry";

import type { ApiClient } from "./apiClient";
import type { Schemas } from "./schemas";

export function createAuthApi(api: ApiClient) {
  function requestSession(url: string, body: unknown): Promise<Schemas["Session"]> {
    return retryWhileBusy(() => api.requestJson<Schemas["Session"]>({ method: "POST", url, body }, "token"));
  }

  return {
    signUp: (body: Schemas["SignUpRequest"]) => requestSession("/auth/signup", body),
    logIn: (body: Schemas["LogInRequest"]) => requestSession("/auth/login", body),
    logOut: () => api.requestNoContent({ method: "POST", url: "/auth/logout" }),
    deleteAccount: (body: Schemas["DeleteAccountRequest"]) =>
      retryWhileBusy(() => api.requestNoContent({ method: "DELETE", url: "/account", body })),
  };
}

/** The server throttles password hashing. Jitter spreads the retries of riders who all sign in at a venue. */
function retryWhileBusy<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return pRetry(sendRequest, {
    retries: 3,
    randomize: true,
    shouldRetry: ({ error }) => hasErrorCode(error, "server_busy"),
  });
}
