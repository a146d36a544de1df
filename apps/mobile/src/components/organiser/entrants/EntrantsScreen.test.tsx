import { screen, waitFor } from "@testing-library/react-native";

import { createDraftPhone, createLiveEventPhone, openConsole } from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton } from "../../../../../../test/mobile/renderApp";

it("finds a rider whatever the case and accents", async () => {
  await openConsole(await createLiveEventPhone([{ displayName: "Zoë Müller" }, {}]), /^Entrants/);
  await fillField("Search 2 riders", "muller zoe");
  await waitFor(() => expect(screen.queryByText("Rider 1")).toBeNull());
  expect(screen.getByText("Zoë Müller")).toBeOnTheScreen();
});

it("takes the initial from the first letter of a name that starts with an emoji", async () => {
  await openConsole(await createLiveEventPhone([{ displayName: "🇦🇺 dave" }]), /^Entrants/);
  expect(await screen.findByText("D", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("leads to the logs of a rider who has none left to review", async () => {
  await openConsole(await createLiveEventPhone([{ review: "accepted" }, {}]), /^Entrants/, /Rider 0/);
  await pressButton("Show accepted logs");
  expect(await screen.findByRole("button", { name: "Reopen: Rider 0, CP1" })).toBeOnTheScreen();
});

describe("before the first fetch", () => {
  async function openEntrants(isOnline: boolean): Promise<void> {
    const phone = await createDraftPhone();
    await phone.events.publishEvent(phone.eventId);
    phone.services.network.setOnline(isOnline);
    await openConsole(phone, /^Entrants/);
  }

  it("asks an offline phone to connect", async () => {
    await openEntrants(false);
    expect(await screen.findByText("Connect to load entrants")).toBeOnTheScreen();
  });

  it("reports a failed request on an online phone", async () => {
    await openEntrants(true);
    expect(await screen.findByText("Couldn't load the entrants")).toBeOnTheScreen();
  });
});
