import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { createHttpCaller, createTestEmail, logIn, signUp, TEST_PASSWORD } from "../httpSession";
import { describeContract } from "./contractTarget";

describeContract((getTarget) => {
  function sendAnonymous(path: string, body: unknown) {
    return createHttpCaller(getTarget().url).sendJson("POST", path, body);
  }

  it("reports its health without a token", async () => {
    expect(await createHttpCaller(getTarget().url).sendJson("GET", "/healthz")).toEqual({
      status: 200,
      body: { status: "ok" },
    });
  });

  it("answers an unknown path in the error shape", async () => {
    expect(await sendAnonymous("/unknown", {})).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  it("starts an account with only its profile record", async () => {
    const { user, pullPage } = await signUp(getTarget().url, { displayName: "Sam" });

    expect((await pullPage()).records).toEqual([
      { type: "profile", id: user.id, updatedAt: 0, deleted: false, data: { displayName: "Sam" } },
    ]);
  });

  it("signs in with the email trimmed and in any case", async () => {
    const { user } = await signUp(getTarget().url);

    expect((await logIn(getTarget().url, ` ${user.email.toUpperCase()} `)).user).toEqual(user);
  });

  it("refuses a second account for one email", async () => {
    const { user } = await signUp(getTarget().url);

    const response = await sendAnonymous("/auth/signup", { email: user.email.toUpperCase(), password: TEST_PASSWORD });

    expect(response).toMatchObject({ status: 409, body: { code: "email_taken" } });
  });

  it("gives an account that a restored backup lost its previous id", async () => {
    const previousUserId = randomUUID();

    expect((await signUp(getTarget().url, { previousUserId })).user.id).toBe(previousUserId);
  });

  it("does not give out the id of an existing account", async () => {
    const previousUserId = (await signUp(getTarget().url)).user.id;

    expect((await signUp(getTarget().url, { previousUserId })).user.id).not.toBe(previousUserId);
  });

  it("does not give out the id of a deleted account", async () => {
    const { user, requestJson } = await signUp(getTarget().url);
    await requestJson("DELETE", "/account", { password: TEST_PASSWORD });

    expect((await signUp(getTarget().url, { previousUserId: user.id })).user.id).not.toBe(user.id);
  });

  it.each([
    { field: "email", value: "sam.example.com" },
    { field: "password", value: "1234567" },
    { field: "password", value: "é".repeat(37) },
    { field: "displayName", value: "a".repeat(121) },
  ])("names the invalid $field of a sign-up", async ({ field, value }) => {
    const response = await sendAnonymous("/auth/signup", {
      email: createTestEmail(),
      password: TEST_PASSWORD,
      [field]: value,
    });

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_request", field } });
  });

  it("answers a wrong password and an unknown email alike", async () => {
    const { user } = await signUp(getTarget().url);

    const wrongPassword = await sendAnonymous("/auth/login", { email: user.email, password: "wrong password" });
    const unknownEmail = await sendAnonymous("/auth/login", { email: createTestEmail(), password: TEST_PASSWORD });

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
    expect(unknownEmail).toEqual(wrongPassword);
  });

  it("ends only the session that signs out", async () => {
    const firstPhone = await signUp(getTarget().url);
    const secondPhone = await logIn(getTarget().url, firstPhone.user.email);

    await firstPhone.requestJson("POST", "/auth/logout");

    expect(await firstPhone.sendJson("GET", "/sync/pull")).toMatchObject({
      status: 401,
      body: { code: "unauthorized" },
    });
    expect(await secondPhone.sendJson("GET", "/sync/pull")).toMatchObject({ status: 200 });
  });

  it("keeps the account and the session when deletion has the wrong password", async () => {
    const phone = await signUp(getTarget().url);

    const response = await phone.sendJson("DELETE", "/account", { password: "wrong password" });

    expect(response).toMatchObject({ status: 403, body: { code: "wrong_password" } });
    expect(await phone.sendJson("GET", "/sync/pull")).toMatchObject({ status: 200 });
  });

  it("tells another phone that the account was deleted", async () => {
    const firstPhone = await signUp(getTarget().url);
    const secondPhone = await logIn(getTarget().url, firstPhone.user.email);

    await firstPhone.requestJson("DELETE", "/account", { password: TEST_PASSWORD });

    expect(await secondPhone.sendJson("GET", "/sync/pull")).toMatchObject({
      status: 401,
      body: { code: "account_deleted" },
    });
  });
});
