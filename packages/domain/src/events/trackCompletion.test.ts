import { expect, test } from "vitest";

import { getFinishOutcome } from "./trackCompletion";

test("completes a track with one logged checkpoint", () => {
  expect(getFinishOutcome({ loggedCheckpointCount: 1, hasCompletion: false })).toBe("completed");
});

test("does not complete a track without a log", () => {
  expect(getFinishOutcome({ loggedCheckpointCount: 0, hasCompletion: false })).toBe("noCheckpointLogged");
});

test("does not complete a track twice", () => {
  expect(getFinishOutcome({ loggedCheckpointCount: 3, hasCompletion: true })).toBe("alreadyCompleted");
});
