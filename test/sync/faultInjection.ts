import { buildErrorResponse, CAPTIVE_PORTAL_PAGE, type Interceptor, type TestResponse } from "./testNetwork";

export type RandomPicker = {
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
};

const FAULT_PERCENT = 25;

/** Disturbs a quarter of all requests. `interleave` runs while half of the push and pull responses are in flight. */
export function createFaultInterceptor(picker: RandomPicker, interleave: () => Promise<void>): Interceptor {
  const delayedCopies: (() => Promise<TestResponse>)[] = [];

  const faults: Record<string, Interceptor> = {
    loseRequest: () => Promise.reject(new Error("Request was lost")),
    loseResponse: (_request, forward) => forward().then(() => Promise.reject(new Error("Response was lost"))),
    failBeforeServer: async () => buildErrorResponse(503, "unavailable"),
    failAfterServer: (_request, forward) => forward().then(() => buildErrorResponse(500, "internal")),
    showCaptivePortal: async () => CAPTIVE_PORTAL_PAGE,
    rejectToken: async () => buildErrorResponse(401, "unauthorized"),
    duplicateRequest: (_request, forward) => forward().then(forward),
    duplicateRequestLater(_request, forward) {
      delayedCopies.push(forward);
      return forward();
    },
  };

  return async (request, forward) => {
    if (picker.pickInteger(1, 10) === 1) await delayedCopies.shift()?.();
    const fault = picker.pickInteger(1, 100) <= FAULT_PERCENT ? picker.pickItem(Object.values(faults)) : undefined;
    const response = await (fault ? fault(request, forward) : forward());
    if (request.route.includes("/sync/") && picker.pickInteger(1, 2) === 1) await interleave();
    return response;
  };
}
