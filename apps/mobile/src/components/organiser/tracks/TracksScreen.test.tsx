import { MAX_EVENT_TRACK_COUNT } from "@gravelnote/domain/limits";
import { screen, waitFor } from "@testing-library/react-native";

import {
  chooseItemAction,
  createDraftPhone,
  createLiveEventPhone,
  listItemNames,
  openConsole,
} from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton } from "../../../../../../test/mobile/renderApp";

const TRACKS_LINK = /^Tracks and checkpoints/;

it("moves a track up", async () => {
  const phone = await createDraftPhone();
  await phone.tracks.addTrack(phone.eventId, { name: "Night", difficulty: "expert" });
  await openConsole(phone, TRACKS_LINK);
  await chooseItemAction("Night", "Move up");
  await waitFor(async () =>
    expect((await phone.getEvent()).tracks).toMatchObject([{ name: "Night" }, { name: "Morning" }]),
  );
});

it("lists a track's new name after an edit", async () => {
  await openConsole(await createDraftPhone(), TRACKS_LINK);
  await chooseItemAction("Morning", "Edit");
  await fillField("Track name", "Dawn");
  await pressButton("Save");
  await waitFor(() => expect(listItemNames()).toEqual(["Dawn"]));
});

it("asks before discarding a typed track name", async () => {
  await openConsole(await createDraftPhone(), TRACKS_LINK, "Add track");
  await fillField("Track name", "Afternoon");
  await pressButton("Close");
  await pressButton("Keep editing");
  expect(await screen.findByLabelText("Track name")).toHaveDisplayValue("Afternoon");
});

it("warns that a published track's checkpoints will not score before removing it", async () => {
  await openConsole(await createLiveEventPhone(), TRACKS_LINK);
  await chooseItemAction("Morning", "Remove");
  expect(await screen.findByText(/will score for nobody/)).toBeOnTheScreen();
});

it("names the limit once the list is full", async () => {
  const phone = await createDraftPhone();
  for (let count = 1; count < MAX_EVENT_TRACK_COUNT; count++) {
    await phone.tracks.addTrack(phone.eventId, { name: `Stage ${count}`, difficulty: "expert" });
  }
  await openConsole(phone, TRACKS_LINK);
  expect(await screen.findByText(/^Limit of 50 reached/)).toBeOnTheScreen();
});
