import type { Route } from "@playwright/test";

import { seedHistory } from "../dev/seed/seedHistory";
import { captureScreen } from "./support/captureScreen";
import { injectDatabaseFault } from "./support/databaseFaults";
import { expect, test } from "./support/fixtures";
import { chooseRideOption, openRide, renameRide, SHORT_RIDE_TITLE, seedShortRide } from "./support/history";

const LONG_TITLE = "Mansfield to Dargo the long way, over Billy Goat Bluff and back by the Wonnangatta valley 🏍️";

/** Forwards a push with every title over the limit, which the server rejects. */
function sendInvalidPush(route: Route): Promise<void> {
  const postData = route.request().postData() ?? "";
  return route.continue({ postData: postData.replaceAll('"title":"', `"title":"${"x".repeat(120)}`) });
}

test("loading and empty history", async ({ openPhone, account }) => {
  const phone = await openPhone();
  const pullRelease = Promise.withResolvers<void>();
  await phone.page.route("**/sync/pull*", (route) => pullRelease.promise.then(() => route.continue()));
  await phone.signIn(account);
  await phone.openTab("History");
  await phone.expectText("Loading your rides");
  await captureScreen(phone.page, "history-loading");

  pullRelease.resolve();
  await phone.expectText("No rides yet");
  await captureScreen(phone.page, "history-empty");
});

test("history and ride detail", async ({ openPhone, account }) => {
  await seedHistory(account.session);
  const phone = await openPhone({ account });
  await openRide(phone, "Pine Ridge loop");
  await expect(phone.page.getByRole("img", { name: /^Elevation profile/ })).toBeVisible();
  await expect(phone.page.getByText("Not downloaded yet")).toHaveCount(0);
  await captureScreen(phone.page, "ride-detail");

  await phone.page
    .getByRole("button", { name: /^View photo/ })
    .last()
    .click();
  await captureScreen(phone.page, "ride-detail-photo");
  await phone.pressDialogButton("Close");

  await phone.pressButton(/^Edit note/);
  await captureScreen(phone.page, "ride-detail-note");
  await phone.fillField("Note", "Gate is locked now");
  await phone.pressDialogButton("Close");
  await captureScreen(phone.page, "ride-detail-note-discard");
  await phone.pressDialogButton("Discard");

  await phone.pressButton("Ride options");
  await captureScreen(phone.page, "ride-detail-menu");
  await phone.pressDialogButton("Close");

  await chooseRideOption(phone, "Delete ride");
  await captureScreen(phone.page, "ride-detail-delete");
  await phone.pressDialogButton("Cancel");

  await phone.pressButton("Expand map");
  await captureScreen(phone.page, "ride-detail-map");

  await phone.setDeviceState({ isOnline: false });
  await renameRide(phone, "Pine Ridge circuit");
  await phone.expectText("Waiting to sync");
  await captureScreen(phone.page, "history");
});

test("a rejected ride with a long title", async ({ openPhone, account }) => {
  await seedShortRide(account);
  const phone = await openPhone({ account });
  await phone.page.route("**/sync/push", sendInvalidPush);
  await openRide(phone, SHORT_RIDE_TITLE);
  await renameRide(phone, LONG_TITLE);
  await phone.expectText("Couldn't sync");
  await captureScreen(phone.page, "history-sync-error");

  await openRide(phone, LONG_TITLE);
  await phone.expectText("None on this ride");
  await captureScreen(phone.page, "ride-detail-sync-error");
});

test("a ride whose track and photo have not downloaded", async ({ openPhone, account }) => {
  await seedShortRide(account, {
    media: [
      { kind: "photo", text: null },
      { kind: "note", text: null },
    ],
  });
  const phone = await openPhone();
  await phone.page.route(/\/(track|media)\b/, (route) => route.abort());
  await phone.signIn(account);
  await openRide(phone, SHORT_RIDE_TITLE);
  await phone.expectText("Only the outline is here so far");
  await captureScreen(phone.page, "ride-detail-not-downloaded");
});

test("a history that cannot be read", async ({ phone }) => {
  await injectDatabaseFault(phone.page, "id DESC LIMIT ?", "fail");
  await phone.openTab("History");
  await phone.expectText("Couldn't load your rides");
  await captureScreen(phone.page, "history-error");
});

test("a ride that cannot be read", async ({ openPhone, account }) => {
  await seedShortRide(account);
  const phone = await openPhone({ account });
  await injectDatabaseFault(phone.page, "WHERE parent_id = ? ORDER BY created_at, id", "fail");
  await openRide(phone, SHORT_RIDE_TITLE);
  await phone.expectText("Couldn't open this ride");
  await captureScreen(phone.page, "ride-detail-error");
});
