import { HOUR_MS } from "@gravelnote/domain/durations";
import { screen } from "@testing-library/react-native";

import { chooseItemAction, createLiveEventPhone, openConsole } from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton, selectTab } from "../../../../../../test/mobile/renderApp";

/** Opens a list with one update, posted an hour ago. */
async function openUpdates() {
  const phone = await createLiveEventPhone();
  await phone.updates.postUpdate(phone.eventId, { title: "Bridge closed", body: "Use the ford." });
  phone.services.clock.advanceTime(HOUR_MS);
  await openConsole(phone, /^Updates/);
  return phone;
}

it("lists an update as soon as it is posted", async () => {
  await openUpdates();
  await pressButton("Write an update");
  await fillField("Title", "Storm due");
  await pressButton("Post update");
  expect(await screen.findByRole("heading", { name: "Storm due" })).toBeOnTheScreen();
});

it("changes only the edited text of an update", async () => {
  const { updates, eventId } = await openUpdates();
  const [original] = await updates.listUpdates(eventId);
  await chooseItemAction("Bridge closed", "Edit");
  await fillField("Title", "Bridge open");
  await pressButton("Save");
  await screen.findByRole("heading", { name: "Bridge open" });
  expect(await updates.listUpdates(eventId)).toEqual([{ ...original, title: "Bridge open" }]);
});

it("removes an update after a confirmation", async () => {
  await openUpdates();
  await chooseItemAction("Bridge closed", "Remove");
  await screen.findByText("Remove Bridge closed?");
  await pressButton("Remove");
  expect(await screen.findByText("No updates yet")).toBeOnTheScreen();
});

it("keeps an update when its removal is declined", async () => {
  const { updates, eventId } = await openUpdates();
  await chooseItemAction("Bridge closed", "Remove");
  await pressButton("Keep it");
  expect(await updates.listUpdates(eventId)).toHaveLength(1);
});

it("returns from the preview to the field that is invalid", async () => {
  await openUpdates();
  await pressButton("Write an update");
  await selectTab("Preview");
  await pressButton("Post update");
  expect(await screen.findByText("Enter a title")).toBeOnTheScreen();
});
