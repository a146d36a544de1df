import { seedHistory } from "../dev/seed/seedHistory";
import { deleteAccount, expireSession, submitCredentials } from "./support/account";
import { captureScreen } from "./support/captureScreen";
import { injectDatabaseFault } from "./support/databaseFaults";
import { createAccount, test } from "./support/fixtures";
import { openRide, renameRide } from "./support/history";

test("sign in and sign up", async ({ openPhone, account }) => {
  const phone = await openPhone();
  await phone.expectText("New here?");
  await captureScreen(phone.page, "sign-in");

  await submitCredentials(phone, "Sign in", { ...account, password: "not the password" });
  await phone.expectText("don't match");
  await captureScreen(phone.page, "sign-in-refused");

  await phone.pressButton("Create an account");
  await phone.expectText("Name (optional)");
  await captureScreen(phone.page, "sign-up");

  await submitCredentials(phone, "Create account", { email: "dana", password: "short" });
  await phone.expectText("Use at least 8 characters");
  await captureScreen(phone.page, "sign-up-invalid");
});

test("expired session", async ({ phone }) => {
  await expireSession(phone);
  await captureScreen(phone.page, "sign-in-again");

  await phone.pressButton("Continue offline");
  await phone.openTab("Profile");
  await phone.expectText("Sign in again to sync");
  await captureScreen(phone.page, "profile-expired");
});

test("profile", async ({ openPhone, account }) => {
  await seedHistory(account.session);
  const phone = await openPhone({ account });
  await phone.openTab("Profile");
  await phone.expectText("Everything synced");
  await captureScreen(phone.page, "profile");

  await phone.setDeviceState({ isOnline: false });
  await openRide(phone, "Pine Ridge loop");
  await renameRide(phone, "Pine Ridge");
  await phone.openTab("Profile");
  await phone.pressButton("Edit name");
  await phone.fillField("Name", "Maximiliana Wolkenstein-Rodenegg of the High Country Riders");
  await captureScreen(phone.page, "profile-edit-name");

  await phone.pressButton("Save");
  await phone.expectText("1 other change");
  await captureScreen(phone.page, "profile-unsynced-long-name");

  await phone.pressButton("Sign out");
  await phone.expectText("will stay on this phone");
  await captureScreen(phone.page, "profile-sign-out");
});

test("a profile that cannot be read", async ({ phone }) => {
  await injectDatabaseFault(phone.page, "started_at >= ? AND started_at < ?", "fail");
  await phone.openTab("Profile");
  await phone.expectText("Couldn't load your profile");
  await captureScreen(phone.page, "profile-error");
});

test("account deletion", async ({ openPhone }) => {
  const account = await createAccount(null);
  const phone = await openPhone({ account });
  await phone.openTab("Profile");
  await phone.expectText("Everything synced");
  await captureScreen(phone.page, "profile-new-account");

  await deleteAccount(phone, "not the password");
  await phone.expectText("That password isn't right");
  await captureScreen(phone.page, "profile-delete-account");

  await phone.fillField("Password", account.password);
  await phone.pressDialogButton("Delete account");
  await phone.expectText("have been deleted");
  await captureScreen(phone.page, "sign-in-account-deleted");
});

test("root error", async ({ openPhone }) => {
  const phone = await openPhone();
  // The preview's SQLite runs in a worker, so without one no database opens.
  await phone.page.addInitScript(() => Object.assign(window, { Worker: undefined }));
  await phone.launchApp();
  await phone.expectText("Something went wrong");
  await captureScreen(phone.page, "root-error");
});
