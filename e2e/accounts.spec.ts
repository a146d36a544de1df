import { createTestEmail, TEST_PASSWORD } from "../test/httpSession";
import { deleteAccount, expireSession, signOut, submitCredentials, syncNow } from "./support/account";
import { createAccount, expect, test } from "./support/fixtures";
import { getRideCard, openRide, renameRide, SHORT_RIDE_TITLE, seedShortRide } from "./support/history";

test("sign-up stores the name that Profile shows", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton("Create an account");

  await phone.fillField("Name (optional)", "Dana Reyes");
  await submitCredentials(phone, "Create account", { email: createTestEmail(), password: TEST_PASSWORD });

  await phone.openTab("Profile");
  await phone.expectText("Dana Reyes");
});

test("sign-in refuses a wrong password", async ({ openPhone, account }) => {
  const phone = await openPhone();

  await submitCredentials(phone, "Sign in", { ...account, password: "not the password" });

  await phone.expectText("That email and password don't match");
});

test("a stored session opens the app offline", async ({ phone }) => {
  await phone.setDeviceState({ isOnline: false });

  await phone.launchApp();

  await expect(phone.page.getByRole("tab", { name: "Ride", selected: true })).toBeVisible();
});

test("an edit made before an offline sign-out syncs after the next sign-in", async ({ openPhone, account }) => {
  await seedShortRide(account);
  const phone = await openPhone({ account });
  await openRide(phone, SHORT_RIDE_TITLE);
  await phone.setDeviceState({ isOnline: false });
  await renameRide(phone, "Renamed offline");
  await signOut(phone);

  await phone.setDeviceState({ isOnline: true });
  await phone.signIn(account);

  await phone.openTab("History");
  await expect(getRideCard(phone, "Renamed offline")).toHaveAccessibleName(/Synced$/);
});

test("another account on the same phone sees none of the first account's rides", async ({ openPhone, account }) => {
  await seedShortRide(account);
  const phone = await openPhone({ account });
  await phone.openTab("History");
  await phone.expectText(SHORT_RIDE_TITLE);
  await signOut(phone);

  await phone.signIn(await createAccount());

  await phone.openTab("History");
  await phone.expectText("No rides yet");
});

test("a revoked session keeps its rides available offline", async ({ openPhone, account }) => {
  await seedShortRide(account);
  const phone = await openPhone({ account });
  await phone.openTab("History");
  await phone.expectText(SHORT_RIDE_TITLE);
  await expireSession(phone);

  await phone.pressButton("Continue offline");

  await phone.openTab("History");
  await phone.expectText(SHORT_RIDE_TITLE);
});

test("account deletion signs out the account's other phone", async ({ phone, openPhone, account }) => {
  const otherPhone = await openPhone({ account });

  await deleteAccount(phone, account.password);
  await phone.expectText("Your account and its data have been deleted.");
  await otherPhone.launchApp();

  await otherPhone.expectText("Your account and its data have been deleted.");
});

test("an edited name reaches another phone", async ({ phone, openPhone, account }) => {
  await phone.openTab("Profile");

  await phone.pressButton("Edit name");
  await phone.fillField("Name", "Dana Reyes");
  await phone.pressButton("Save");
  await syncNow(phone);
  await phone.expectText("Everything synced");

  const otherPhone = await openPhone({ account });
  await otherPhone.openTab("Profile");
  await otherPhone.expectText("Dana Reyes");
});
