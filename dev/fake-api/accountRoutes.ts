import { randomUUID } from "node:crypto";

import { countUtf8Bytes, MAX_PASSWORD_BYTES, signUpSchema } from "@gravelnote/domain/limits";
import { type Context, Hono } from "hono";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { ApiError, createInvalidFieldError } from "./errors";
import { releaseOrganisedEvents } from "./eventModel";
import type { Account, FakeState } from "./state";
import { parseValue, readJson } from "./validation";

/** Returns the caller's account, or fails with a 401. */
export function authenticateRequest(state: FakeState, context: Context): Account {
  const userId = state.userIdsByToken.get(getToken(context));
  if (!userId) throw new ApiError(401, { code: "unauthorized", message: "the bearer token is absent or unknown" });
  const account = state.accountsById.get(userId);
  if (!account) throw new ApiError(401, { code: "account_deleted", message: "the account has been deleted" });
  return account;
}

export function createAccountRoutes(state: FakeState): Hono {
  function findAccount(email: string): Account | undefined {
    return [...state.accountsById.values()].find(({ user }) => user.email === normalizeEmail(email));
  }

  function createSession({ user }: Account): Schemas["Session"] {
    const token = randomUUID();
    state.userIdsByToken.set(token, user.id);
    return { token, user };
  }

  return new Hono()
    .post("/auth/signup", async (context) => {
      const request = parseValue("SignUpRequest", await readJson(context));
      if (!signUpSchema.shape.email.safeParse(request.email).success) {
        throw createInvalidFieldError("email", "must have the form name@example.com");
      }
      if (countUtf8Bytes(request.password) > MAX_PASSWORD_BYTES) {
        throw createInvalidFieldError("password", `must be at most ${MAX_PASSWORD_BYTES} bytes`);
      }
      if (findAccount(request.email)) throw new ApiError(409, { code: "email_taken", message: "the email is in use" });

      const id = chooseUserId(state, request.previousUserId);
      const displayName = request.displayName?.trim() || null;
      const user = { id, email: normalizeEmail(request.email), displayName, createdAt: Date.now() };
      const account = { user, password: request.password };
      state.accountsById.set(id, account);
      const record = { type: "profile", id, updatedAt: 0, deleted: false, data: { displayName } } as const;
      state.saveRecord({ record, ownerId: id, parent: null });
      return context.json(createSession(account), 201);
    })
    .post("/auth/login", async (context) => {
      const { email, password } = parseValue("LogInRequest", await readJson(context));
      const account = findAccount(email);
      if (account?.password !== password) {
        throw new ApiError(401, { code: "invalid_credentials", message: "the email or the password is incorrect" });
      }
      return context.json(createSession(account));
    })
    .post("/auth/logout", (context) => {
      authenticateRequest(state, context);
      state.userIdsByToken.delete(getToken(context));
      return context.body(null, 204);
    })
    .delete("/account", async (context) => {
      const { user, password } = authenticateRequest(state, context);
      if (parseValue("DeleteAccountRequest", await readJson(context)).password !== password) {
        throw new ApiError(403, { code: "wrong_password", message: "the password is incorrect" });
      }
      eraseAccount(state, user.id);
      return context.body(null, 204);
    });
}

function chooseUserId(state: FakeState, previousId: string | undefined): string {
  // The tokens of a deleted account remain.
  const takenIds = new Set([...state.accountsById.keys(), ...state.userIdsByToken.values()]);
  return previousId && !takenIds.has(previousId) ? previousId : randomUUID();
}

function eraseAccount(state: FakeState, userId: string): void {
  state.accountsById.delete(userId);
  releaseOrganisedEvents(state, userId);
  for (const { record } of state.listRecords().filter(({ ownerId }) => ownerId === userId)) {
    state.removeRecord(record);
    if (record.type === "media") state.photosById.delete(record.id);
  }
}

function getToken(context: Context): string {
  return context.req.header("Authorization")?.replace(/^Bearer /, "") ?? "";
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}
