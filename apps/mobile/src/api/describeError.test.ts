import { RequestError } from "@gravelnote/sync";
import { expect, it } from "vitest";

import { describeError, UserFacingError } from "./describeError";

it("words a known code", () => {
  const error = new RequestError("refused", { code: "email_taken", message: "email is taken" });
  expect(describeError(error)).toMatch(/already has an account/);
});

it("says that a request without a response needs a connection", () => {
  const error = new RequestError("unreachable", { code: "no_response", message: "ERR_NETWORK" });
  expect(describeError(error)).toMatch(/connection/);
});

it("shows a UserFacingError as it is", () => {
  expect(describeError(new UserFacingError("Finish your ride first."))).toBe("Finish your ride first.");
});

it("hides a developer's message", () => {
  expect(describeError(new Error("SQLITE_FULL"))).not.toMatch(/SQLITE/);
});
