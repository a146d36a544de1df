import { screen, userEvent } from "@testing-library/react-native";

import { createLiveEventPhone, openConsole } from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton, pressLastButton } from "../../../../../../test/mobile/renderApp";

async function openLogs() {
  const phone = await createLiveEventPhone([{}, { flags: ["low_accuracy"] }, { flags: ["mocked_location"] }, {}]);
  await openConsole(phone, "Review 4 logs");
  return phone;
}

it("accepts only the unflagged logs in bulk", async () => {
  const { listReviews } = await openLogs();
  await pressButton("Accept 2 logs");
  await screen.findByText("2 logs accepted");
  expect(await listReviews()).toEqual(["accepted", "pending", "pending", "accepted"]);
});

it("accepts the remaining flagged logs only after a confirmation", async () => {
  const { listReviews } = await openLogs();
  await pressButton("Accept 2 logs");
  await pressButton("Accept 2 flagged logs");
  await screen.findByText("Accept 2 flagged logs?");
  expect(await listReviews()).toEqual(["accepted", "pending", "pending", "accepted"]);
  await pressButton("Accept");
  expect(await screen.findByText("All reviewed")).toBeOnTheScreen();
});

it("undoes the last decision", async () => {
  await openLogs();
  await pressButton("Accept 2 logs");
  await screen.findByRole("tab", { name: "To review 2" });
  await pressButton("Undo");
  expect(await screen.findByRole("tab", { name: "To review 4" })).toBeOnTheScreen();
});

it("accepts a filtered list in one action", async () => {
  const { listReviews } = await openLogs();
  await pressButton("Filter logs");
  await userEvent.press(await screen.findByRole("radio", { name: "Weak GPS" }));
  await pressButton("Show 1 log");
  await pressButton("More log actions");
  await pressButton("Accept 1 listed log");
  await screen.findByText("1 log accepted");
  expect(await listReviews()).toEqual(["pending", "accepted", "pending", "pending"]);
});

it("filters by a track that is chosen from a list", async () => {
  const { tracks, eventId } = await openLogs();
  await tracks.addTrack(eventId, { name: "Night", difficulty: "expert" });
  await pressButton("Filter logs");
  await pressButton("Track: Any");
  await pressButton("Night");
  expect(await screen.findByRole("button", { name: "Show 0 logs" })).toBeOnTheScreen();
});

it("stores the reason of a rejection", async () => {
  const { listReviews } = await openLogs();
  await pressButton("Reject: Rider 2, CP1");
  await fillField("Reason (optional)", "Seen in town");
  await pressLastButton("Reject");
  await screen.findByText("1 log rejected");
  expect((await listReviews())[2]).toBe("rejected: Seen in town");
});

it("accepts 10,000 logs with one press, and renders only those in view", async () => {
  const phone = await createLiveEventPhone(Array.from({ length: 10_000 }, () => ({})));
  await openConsole(phone, "Review 10,000 logs");
  expect((await screen.findAllByRole("button", { name: /^Accept: / })).length).toBeLessThan(50);
  await pressButton("Accept 10,000 logs");
  await screen.findByText("All reviewed");
  expect(new Set(await phone.listReviews())).toEqual(new Set(["accepted"]));
});
