import { offsetPosition } from "@gravelnote/domain/geometry";
import { MAX_TRACK_CHECKPOINT_COUNT } from "@gravelnote/domain/limits";
import { screen, waitFor } from "@testing-library/react-native";

import { TEST_CHECKPOINT } from "../../../../../../test/memory/testOrganisedEvent";
import { getMapProps, pressMap } from "../../../../../../test/mobile/FakeMap";
import {
  chooseItemAction,
  createDraftPhone,
  createLiveEventPhone,
  listItemNames,
  openConsole,
} from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton } from "../../../../../../test/mobile/renderApp";
import { TRACK_START } from "../../../../../../test/roadbookTracks";

const TRACK_PATH = [/^Tracks and checkpoints/, /^Morning/];

describe("a track's checkpoints", () => {
  it("moves a checkpoint down", async () => {
    const phone = await createDraftPhone();
    await phone.checkpoints.addCheckpoint(phone.trackId, { ...TEST_CHECKPOINT, code: "CP2" });
    await openConsole(phone, ...TRACK_PATH);
    await chooseItemAction("CP1", "Move down");
    await waitFor(async () =>
      expect(await phone.checkpoints.listCheckpoints(phone.trackId)).toMatchObject([{ code: "CP2" }, { code: "CP1" }]),
    );
  });

  it("explains why a visible track keeps its last checkpoint", async () => {
    await openConsole(await createLiveEventPhone(), ...TRACK_PATH, "More actions for CP1");
    expect(await screen.findByText(/keeps its last checkpoint/)).toBeOnTheScreen();
  });

  it("renders only the rows in view of a full track", async () => {
    const phone = await createDraftPhone();
    for (let number = 2; number <= MAX_TRACK_CHECKPOINT_COUNT; number++) {
      await phone.checkpoints.addCheckpoint(phone.trackId, { ...TEST_CHECKPOINT, code: `CP${number}` });
    }
    await openConsole(phone, ...TRACK_PATH);
    await screen.findByText(/^Limit of 500 reached/);
    await screen.findByLabelText("More actions for CP1");
    expect(listItemNames().length).toBeLessThan(50);
  });
});

describe("the checkpoint form", () => {
  it("draws a new checkpoint's radius at the tapped position", async () => {
    await openConsole(await createDraftPhone(), ...TRACK_PATH, "Add checkpoint");
    await fillField("Radius in metres", "250");
    const { lat, lon } = offsetPosition(TRACK_START, 90, 1000);
    await pressMap("Checkpoint map", { lat, lon });

    await screen.findByText(/The route doesn't pass through this circle/);
    expect(getMapProps("Checkpoint map").circles?.at(-1)).toMatchObject({ lon: expect.closeTo(lon, 5), radiusM: 250 });
  });

  it("saves a new checkpoint when the edited one was removed meanwhile", async () => {
    const phone = await createDraftPhone();
    await openConsole(phone, ...TRACK_PATH, /^CP1,/);
    await fillField("Points", "40");
    await phone.checkpoints.archiveCheckpoint(phone.eventId, phone.checkpoint);
    await pressButton("Save checkpoint");
    expect(await screen.findByRole("button", { name: "CP1, 100 m radius, 40 points" })).toBeOnTheScreen();
  });
});
