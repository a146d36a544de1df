import { applyLogReviews } from "@gravelnote/domain/events";
import { offsetPosition } from "@gravelnote/domain/geometry";
import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { saveTestDraft } from "../../../../../test/memory/testOrganisedEvent";
import { getMapProps, pressMap } from "../../../../../test/mobile/FakeMap";
import {
  createSignedInPhone,
  fillField,
  pressButton,
  pressLastButton,
  renderApp,
  selectTab,
} from "../../../../../test/mobile/renderApp";
import { TRACK_START } from "../../../../../test/roadbookTracks";
import type { EventLog } from "../../repositories/organiser/entryRepository";
import { getEntryResources } from "../../repositories/organiser/organiserResources";

/** Opens the Console of a draft, offline. With `logFields`, the event is published and has one log for each. */
async function openConsole(logFields?: Partial<EventLog>[]) {
  const phone = await createSignedInPhone();
  const { services, account } = phone;
  const draft = await saveTestDraft(phone);
  const { eventId, checkpoint } = draft;
  const now = services.clock.now();
  const logs = (logFields ?? []).map(
    (fields, index): EventLog => ({
      ...TRACK_START,
      id: `log-${index}`,
      checkpointId: checkpoint.id,
      riderId: `rider-${index}`,
      displayName: `Rider ${index}`,
      loggedAt: now,
      receivedAt: now,
      accuracyM: 5,
      distanceM: 10,
      flags: [],
      review: "pending",
      reason: null,
      decidedAt: null,
      ...fields,
    }),
  );
  if (logFields) {
    await account.organiser.events.publishEvent(eventId);
    await account.database.runTransaction((transaction) =>
      transaction.runStatement("INSERT INTO cached_pages (url, page_index, body) VALUES (?, 0, ?)", [
        getEntryResources(eventId).logs.url,
        JSON.stringify({ items: logs, nextCursor: null }),
      ]),
    );
  }
  services.network.setOnline(false);
  await renderApp(services);
  await selectTab("Events");
  await pressButton(/^Club Rally/);
  await pressButton("Organiser Console");

  async function listReviews() {
    const reviewedLogs = applyLogReviews(logs, await account.organiser.entries.listReviews(eventId));
    return reviewedLogs.map(({ review, reason }) => (reason ? `${review}: ${reason}` : review));
  }

  return { ...draft, listReviews };
}

describe("setting up an event", () => {
  it("lists what a new draft lacks, and disables Publish", async () => {
    await openConsole();
    await pressButton("Create another event");
    await fillField("Event name", "Winter Trial");
    await pressButton("Create draft");

    expect(await screen.findByRole("button", { name: "Add a category, to do" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Publish event" })).toBeDisabled();
  });

  it("moves the end date with the start date", async () => {
    await openConsole();
    await pressButton("Create another event");
    await fillField("Start date", "2035-03-10");
    await waitFor(() => expect(screen.getByLabelText("End date")).toHaveDisplayValue("2035-03-10"));
  });

  it("asks before discarding a typed track name", async () => {
    await openConsole();
    await pressButton(/^Tracks and checkpoints/);
    await pressButton("Add track");
    await fillField("Track name", "Afternoon");
    await pressButton("Close");
    await pressButton("Keep editing");
    expect(await screen.findByLabelText("Track name")).toHaveDisplayValue("Afternoon");
  });

  it("draws a new checkpoint's radius at the tapped position", async () => {
    await openConsole();
    await pressButton(/^Tracks and checkpoints/);
    await pressButton(/^Morning/);
    await pressButton("Add checkpoint");
    await fillField("Radius in metres", "250");
    const { lat, lon } = offsetPosition(TRACK_START, 90, 1000);
    await pressMap("Checkpoint map", { lat, lon });

    await screen.findByText(/The route doesn't pass through this circle/);
    expect(getMapProps("Checkpoint map").circles?.at(-1)).toMatchObject({ lon: expect.closeTo(lon, 5), radiusM: 250 });
  });

  it("lists an update as soon as it is posted", async () => {
    await openConsole();
    await pressButton(/^Updates/);
    await pressButton("Write an update");
    await fillField("Title", "Bridge closed");
    await pressButton("Post update");
    expect(await screen.findByRole("heading", { name: "Bridge closed" })).toBeOnTheScreen();
  });

  it("returns to the Events tab after deleting a draft", async () => {
    await openConsole();
    await pressButton("Delete draft");
    await pressButton("Delete");
    expect(await screen.findByRole("tab", { name: "Events", selected: true })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Club Rally")).toBeNull());
  });

  it("cancels an event only after a confirmation", async () => {
    const { getEvent } = await openConsole([]);
    await pressButton("Cancel event");
    await screen.findByText("Cancel this event?");
    expect((await getEvent()).publication).toBe("published");
    await pressLastButton("Cancel event");
    await waitFor(async () => expect((await getEvent()).publication).toBe("cancelled"));
  });
});

describe("reviewing logs", () => {
  async function openLogs() {
    const context = await openConsole([{}, { flags: ["low_accuracy"] }, { flags: ["mocked_location"] }, {}]);
    await pressButton("Review 4 logs");
    return context;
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

  it("stores the reason of a rejection", async () => {
    const { listReviews } = await openLogs();
    await pressButton("Reject: Rider 2, CP1");
    await fillField("Reason (optional)", "Seen in town");
    await pressLastButton("Reject");
    await screen.findByText("1 log rejected");
    expect((await listReviews())[2]).toBe("rejected: Seen in town");
  });

  it("accepts 10,000 logs with one press, and renders only those in view", async () => {
    const { listReviews } = await openConsole(Array.from({ length: 10_000 }, () => ({})));
    await pressButton("Review 10,000 logs");
    expect((await screen.findAllByRole("button", { name: /^Accept: / })).length).toBeLessThan(50);
    await pressButton("Accept 10,000 logs");
    await screen.findByText("All reviewed");
    expect(new Set(await listReviews())).toEqual(new Set(["accepted"]));
  });

  it("says that results need a connection", async () => {
    await openConsole([]);
    await pressButton(/^Results and prizes/);
    expect(await screen.findByText("Results need a connection")).toBeOnTheScreen();
  });
});
