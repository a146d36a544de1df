import { screen, waitFor } from "@testing-library/react-native";

import { createDraftPhone, createLiveEventPhone, openConsole } from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton, pressLastButton } from "../../../../../../test/mobile/renderApp";

describe("a draft", () => {
  it("lists what it lacks, and disables Publish", async () => {
    await openConsole(await createDraftPhone(), "Create another event");
    await fillField("Event name", "Winter Trial");
    await pressButton("Create draft");

    expect(await screen.findByRole("button", { name: "Add a category, to do" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Publish event" })).toBeDisabled();
  });

  it("returns to the Events tab after its deletion", async () => {
    await openConsole(await createDraftPhone(), "Delete draft", "Delete");
    expect(await screen.findByRole("tab", { name: "Events", selected: true })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Club Rally")).toBeNull());
  });
});

describe("a live event", () => {
  it("is cancelled only after a confirmation", async () => {
    const phone = await createLiveEventPhone();
    await openConsole(phone, "Cancel event");
    await screen.findByText("Cancel this event?");
    expect((await phone.getEvent()).publication).toBe("published");
    await pressLastButton("Cancel event");
    await waitFor(async () => expect((await phone.getEvent()).publication).toBe("cancelled"));
  });

  it("is finished as soon as Close early is confirmed", async () => {
    await openConsole(await createLiveEventPhone(), "Close early", "Close now");
    expect(await screen.findByText("Finished")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Close early" })).toBeNull();
  });

  it("keeps its hours when Close early is declined", async () => {
    const phone = await createLiveEventPhone();
    const { endsAt } = await phone.getEvent();
    await openConsole(phone, "Close early", "Keep it open");
    expect((await phone.getEvent()).endsAt).toBe(endsAt);
  });

  it("does not report zero entrants before they are fetched", async () => {
    const phone = await createDraftPhone();
    await phone.events.publishEvent(phone.eventId);
    await openConsole(phone);
    expect(await screen.findByRole("button", { name: /^Entrants/ })).toHaveTextContent(/Not loaded yet/);
  });
});
