import { screen, userEvent } from "@testing-library/react-native";

import { buildRoadbookFromTrack } from "../../../../../dev/sample-rides/roadbookFromTrack";
import {
  createSignedInPhone,
  fillField,
  pressButton,
  renderApp,
  selectTab,
} from "../../../../../test/mobile/renderApp";
import { createTrackPoints } from "../../../../../test/roadbookTracks";
import { roadbookDescriptor } from "../../sync/descriptors/roadbook";

async function openRoadbookList(titles: string[]) {
  const { services, account } = await createSignedInPhone();
  const points = createTrackPoints([0, 1000], [90, 1500]);
  const records = titles.map((title) => ({
    id: title,
    data: buildRoadbookFromTrack({ title, sourceRideId: null, points }),
  }));
  await account.database.runTransaction((transaction) =>
    account.records.saveRecords(transaction, roadbookDescriptor, records),
  );
  await renderApp(services);
  await selectTab("History");
  await selectTab("Roadbooks");
  return account;
}

it("leads from the empty state to the rides", async () => {
  await openRoadbookList([]);
  await pressButton("Choose a ride");
  expect(await screen.findByText("No rides yet")).toBeOnTheScreen();
});

it("opens a roadbook that has no ride in the editor", async () => {
  await openRoadbookList(["Ridge"]);
  await pressButton("Ridge, Draft, 3 waypoints, 2.5 km, Waiting to sync");
  expect(await screen.findByRole("button", { name: /^Waypoint 2, Right, total 1.00 km/ })).toBeOnTheScreen();
});

it("renames a roadbook", async () => {
  await openRoadbookList(["Ridge"]);
  await pressButton("More actions for Ridge");
  await pressButton("Rename");
  await fillField("Title", "High plains");
  await pressButton("Save");
  expect(await screen.findByRole("button", { name: /^High plains, Draft/ })).toBeOnTheScreen();
});

it("deletes a roadbook after confirmation", async () => {
  await openRoadbookList(["Ridge"]);
  await pressButton("More actions for Ridge");
  await pressButton("Delete roadbook");
  expect(screen.getByText("Delete this roadbook?")).toBeOnTheScreen();
  await pressButton("Delete roadbook");
  expect(await screen.findByText("No roadbooks yet")).toBeOnTheScreen();
});

it("offers to try again when the editor cannot read the roadbook", async () => {
  const { database } = await openRoadbookList(["Ridge"]);
  const card = await screen.findByRole("button", { name: /^Ridge, Draft/ });
  jest.spyOn(database, "selectFirstRow").mockRejectedValue(new Error("disk I/O error"));
  await userEvent.press(card);
  await screen.findByText("Couldn't open this roadbook");
  jest.mocked(database.selectFirstRow).mockRestore();
  await pressButton("Try again");
  expect(await screen.findByRole("button", { name: /^Waypoint 1,/ })).toBeOnTheScreen();
});
