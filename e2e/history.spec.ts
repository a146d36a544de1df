import { createTestEmail, TEST_PASSWORD } from "../test/httpSession";
import { submitCredentials, syncNow } from "./support/account";
import { expect, test } from "./support/fixtures";
import { chooseRideOption, getRideCard, openRide, SHORT_RIDE_TITLE, seedShortRide } from "./support/history";

test("acceptance 1: a new account's History shows the empty state and no sample rides", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton("Create an account");
  await submitCredentials(phone, "Create account", { email: createTestEmail(), password: TEST_PASSWORD });

  await phone.openTab("History");

  await phone.expectText("No rides yet");
  await expect(phone.page.getByRole("button")).toHaveText(["Record a ride"]);
});

test("scrolling History reaches rides beyond the first page", async ({ openPhone, account }) => {
  for (let index = 1; index <= 25; index++) {
    const startedAt = Date.now() - index * 86_400_000;
    await seedShortRide(account, { title: `Ride ${index}`, startedAt, route: { seed: index, lengthM: 500 } });
  }
  const phone = await openPhone({ account });
  await phone.openTab("History");
  await getRideCard(phone, "Ride 1").hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 800);
    expect(await getRideCard(phone, "Ride 25").isVisible()).toBe(true);
  }).toPass({ timeout: 30_000 });
});

test("an edited note reaches another phone", async ({ openPhone, account }) => {
  await seedShortRide(account, { media: [{ kind: "note", text: null }] });
  const phone = await openPhone({ account });
  await openRide(phone, SHORT_RIDE_TITLE);

  await phone.pressButton(/^Edit note/);
  await phone.fillField("Note", "Gate is shut");
  await phone.pressButton("Save");
  await phone.pressButton("Back");
  await syncNow(phone);
  await phone.expectText("Everything synced");

  const otherPhone = await openPhone({ account });
  await openRide(otherPhone, SHORT_RIDE_TITLE);
  await otherPhone.expectText("Gate is shut");
});

test("a deleted ride disappears from another phone", async ({ openPhone, account }) => {
  await seedShortRide(account);
  const otherPhone = await openPhone({ account });
  await otherPhone.openTab("History");
  await otherPhone.expectText(SHORT_RIDE_TITLE);
  const phone = await openPhone({ account });
  await openRide(phone, SHORT_RIDE_TITLE);

  await chooseRideOption(phone, "Delete ride");
  await phone.pressDialogButton("Delete ride");
  await syncNow(phone);
  await phone.expectText("Everything synced");
  await syncNow(otherPhone);

  await otherPhone.openTab("History");
  await otherPhone.expectText("No rides yet");
});

test("a track that could not download arrives on Try again", async ({ openPhone, account }) => {
  await seedShortRide(account);
  const phone = await openPhone();
  await phone.page.route("**/track?*", (route) => route.abort());
  await phone.signIn(account);
  await openRide(phone, SHORT_RIDE_TITLE);
  await phone.expectText("Only the outline is here so far");
  await phone.page.unrouteAll();

  await phone.pressButton("Try again");

  await expect(phone.page.getByRole("button", { name: "Make a roadbook" })).toBeEnabled();
});

test("a swipe in the photo viewer shows the next photo", async ({ openPhone, account }) => {
  const photo = { kind: "photo", text: null } as const;
  await seedShortRide(account, { media: [photo, photo] });
  const phone = await openPhone({ account });
  await openRide(phone, SHORT_RIDE_TITLE);
  await phone.page
    .getByRole("button", { name: /^View photo/ })
    .first()
    .click();

  await phone.page.getByRole("img", { name: "Photo 1 of 2" }).hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(20, 420, { steps: 10 });
  await phone.page.mouse.up();

  await phone.expectText("Photo 2 of 2");
});

test("dragging down a sheet with typed text asks before discarding it", async ({ openPhone, account }) => {
  await seedShortRide(account);
  const phone = await openPhone({ account });
  await openRide(phone, SHORT_RIDE_TITLE);
  await chooseRideOption(phone, "Rename");
  await phone.fillField("Title", "Second attempt");

  await phone.page.getByRole("dialog").getByRole("heading").hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(190, 840, { steps: 10 });
  await phone.page.mouse.up();

  await expect(phone.page.getByRole("button", { name: "Discard", exact: true })).toBeVisible();
});
