import { TEST_USER } from "../memory/testAccount";
import { buildErrorResponse, buildJsonResponse, createTestNetwork, type TestResponse } from "../sync/testNetwork";

const EPOCH = "test-epoch";

/** A network for screen tests. It stores nothing: it accepts every sign-in and push, and has no other data. */
export function createStubServer() {
  const network = createTestNetwork("https://api.example.com");
  const stubResponse = (route: string, response: TestResponse) => network.intercept(route, async () => response);
  const stubPushResults = (result: object) =>
    network.intercept("POST /sync/push", async ({ records }) =>
      buildJsonResponse({ epoch: EPOCH, results: records.map(({ type, id }) => ({ type, id, ...result })) }),
    );

  const session = buildJsonResponse({ token: "stub-token", user: { ...TEST_USER, displayName: null, createdAt: 0 } });
  stubResponse("", buildErrorResponse(404, "not_found"));
  stubResponse("POST /auth/login", session);
  stubResponse("POST /auth/signup", session);
  stubResponse("DELETE /account", { status: 204, data: "" });
  stubResponse("GET /sync/pull", buildJsonResponse({ epoch: EPOCH, records: [], cursor: "0", hasMore: false }));
  stubPushResults({ status: "applied" });

  // Each of these methods applies until the function that it returns is called.
  return {
    ...network,
    stubError: (route: string, status: number, code: string) => stubResponse(route, buildErrorResponse(status, code)),
    rejectPushedRecords: () => stubPushResults({ status: "rejected", error: { code: "invalid_record", message: "" } }),
  };
}
