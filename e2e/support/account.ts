import type { Credentials, Phone } from "./phone";

export async function submitCredentials(phone: Phone, buttonName: string, { email, password }: Credentials) {
  await phone.fillField("Email", email);
  await phone.fillField("Password", password);
  await phone.pressButton(buttonName);
}

export async function signOut(phone: Phone): Promise<void> {
  await phone.openTab("Profile");
  await phone.pressButton("Sign out");
  await phone.pressDialogButton("Sign out");
}

export async function deleteAccount(phone: Phone, password: string): Promise<void> {
  await phone.openTab("Profile");
  await phone.pressButton("Delete account");
  await phone.fillField("Password", password);
  await phone.pressDialogButton("Delete account");
}

export async function syncNow(phone: Phone): Promise<void> {
  await phone.openTab("Profile");
  await phone.pressButton("Sync now");
}

/** Revokes the phone's token on the server, as a password reset does, and triggers the request that discovers it. */
export async function expireSession(phone: Phone): Promise<void> {
  const pullRequest = phone.page.waitForRequest(
    (request) => request.method() === "GET" && request.url().includes("/sync/pull"),
  );
  await syncNow(phone);
  const request = await pullRequest;
  const Authorization = (await request.headerValue("Authorization")) ?? "";
  await fetch(new URL("/auth/logout", request.url()), { method: "POST", headers: { Authorization } });
  await phone.launchApp();
  await phone.expectText("Sign in again to sync");
}
