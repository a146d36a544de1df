import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { applyLogReviews, createLogReviews, type ReviewDecision, type ReviewedLog } from "./logReviews";

const acceptance: ReviewDecision = { review: "accepted", reason: null };
const rejection: ReviewDecision = { review: "rejected", reason: "Wrong gate" };

function createPendingLogs(count: number): ReviewedLog[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `log-${index}`,
    review: "pending",
    reason: null,
    decidedAt: null,
  }));
}

describe("createLogReviews", () => {
  test("splits a decision into records of at most 1,000 logs", () => {
    const reviews = createLogReviews(createPendingLogs(2500), acceptance, 1000);

    expect(reviews.map((review) => review.logIds.length)).toEqual([1000, 1000, 500]);
  });

  test("the last decision applies whatever the clocks were", async () => {
    await fc.assert(
      fc.property(fc.nat(), fc.nat(), (firstClock, secondClock) => {
        const pending = createPendingLogs(1);
        const accepted = applyLogReviews(pending, createLogReviews(pending, acceptance, firstClock));

        expect(applyLogReviews(accepted, createLogReviews(accepted, rejection, secondClock))).toMatchObject([
          rejection,
        ]);
      }),
    );
  });
});

describe("applyLogReviews", () => {
  test("changes only the logs that a review names", () => {
    const logs = applyLogReviews(createPendingLogs(2), [{ ...acceptance, decidedAt: 1, logIds: ["log-1", "unknown"] }]);

    expect(logs.map((log) => log.review)).toEqual(["pending", "accepted"]);
  });

  test("keeps a later decision that the server reported", () => {
    const logs = [{ id: "log-0", ...rejection, decidedAt: 2 }];

    expect(applyLogReviews(logs, [{ ...acceptance, decidedAt: 1, logIds: ["log-0"] }])).toEqual(logs);
  });
});
