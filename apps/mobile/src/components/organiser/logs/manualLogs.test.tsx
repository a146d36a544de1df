import { screen } from "@testing-library/react-native";

import { createLiveEventPhone, openConsole } from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton, selectTab } from "../../../../../../test/mobile/renderApp";

const WITHDRAW_LABEL = "Withdraw: Rider 0, CP1";

/** Records CP1 for Rider 0, and ends on the Accepted tab. */
async function recordCheckpoint() {
  const phone = await createLiveEventPhone([{ review: "rejected" }]);
  await openConsole(phone, /^Checkpoint logs/, "More log actions", /^Record a checkpoint/);
  await pressButton("Rider: Choose");
  await pressButton(/^Rider 0/);
  await pressButton("Checkpoint: Choose");
  await pressButton(/^CP1/);
  await fillField("Reason", "Flat battery");
  await pressButton("Record checkpoint");
  await selectTab("Accepted");
  return phone;
}

it("lists a recorded checkpoint under Accepted, with its reason", async () => {
  await recordCheckpoint();
  expect(await screen.findByText("“Flat battery”")).toBeOnTheScreen();
});

it("withdraws a recorded checkpoint", async () => {
  const { entries, eventId } = await recordCheckpoint();
  await pressButton(WITHDRAW_LABEL);
  await screen.findByText("Nothing accepted yet");
  expect(await entries.listManualLogs(eventId)).toEqual([]);
});

it("restores a withdrawn checkpoint on Undo", async () => {
  await recordCheckpoint();
  await pressButton(WITHDRAW_LABEL);
  await screen.findByText("Nothing accepted yet");
  await pressButton("Undo");
  expect(await screen.findByText("“Flat battery”")).toBeOnTheScreen();
});
