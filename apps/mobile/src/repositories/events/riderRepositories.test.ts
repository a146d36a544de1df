import { deriveCheckpointLogId } from "@gravelnote/domain/checkpoints";
import { HOUR_MS } from "@gravelnote/domain/durations";
import { offsetPosition } from "@gravelnote/domain/geometry";
import { describe, expect, it } from "vitest";

import { publishResults, reviewLogs } from "../../../../../dev/seed/seedEntry";
import { type EventOptions, postUpdate, seedEvent } from "../../../../../dev/seed/seedEvent";
import { editRecord } from "../../../../../test/apiRecords";
import { logIn } from "../../../../../test/httpSession";
import { saveTestRide } from "../../../../../test/memory/testRides";
import { setUpEventSuite } from "../../../../../test/sync/eventSuite";
import { eventDescriptor } from "../../sync/descriptors/event";

const { setUpEvent, setUpJoinedEvent, signUpPhone, getServer } = setUpEventSuite();

type Context = Awaited<ReturnType<typeof setUpEvent>>;

function logCheckpoint({ phone, event, checkpoint }: Context, distanceM = 0) {
  const position = offsetPosition(checkpoint.data, 90, distanceM);
  const motion = { altM: null, speedMs: 0, headingDeg: null };
  const fix = { ...position, ...motion, accuracyM: 5, t: phone.services.clock.now(), isMocked: false };
  const attempt = { eventId: event.id, checkpoint: { id: checkpoint.id, ...checkpoint.data }, fix };
  return phone.account.checkpointLogs.logCheckpoint(attempt);
}

async function finishTrack({ phone, event, track }: Context) {
  const { id: rideId } = await saveTestRide(phone);
  const run = { eventId: event.id, trackId: track.id, rideId, loggedCheckpointCount: 1 };
  const { database, completions } = phone.account;
  return {
    rideId,
    outcome: await database.runTransaction((transaction) => completions.completeTrack(transaction, run)),
  };
}

function cancelEvent({ organiser, event }: Context): Promise<void> {
  return organiser.storeRecords([editRecord(event.record, { publication: "cancelled" })]);
}

describe("joining", () => {
  it("counts as joined before the server has the join", async () => {
    const { phone, event, category } = await setUpEvent();

    await phone.account.participations.joinEvent(event.id, category.id);

    expect(await phone.account.events.getEvent(event.id)).toMatchObject({
      categoryId: category.id,
      isJoinUnsent: true,
    });
  });

  it("sends a change of category", async () => {
    const { phone, event, otherCategory } = await setUpJoinedEvent();

    await phone.account.participations.joinEvent(event.id, otherCategory.id);
    await phone.sync();

    expect(await phone.account.events.getEvent(event.id)).toMatchObject({ joinedCategoryId: otherCategory.id });
  });

  async function setUpRejectedJoin() {
    const context = await setUpEvent();
    const { phone, event, category } = context;
    await phone.account.participations.joinEvent(event.id, category.id);
    await cancelEvent(context);
    await phone.sync();
    return context;
  }

  it("does not count a join that the server rejected", async () => {
    const { phone } = await setUpRejectedJoin();

    expect(await phone.account.events.countJoinedEvents()).toBe(0);
  });

  it("keeps the reason for a rejected join", async () => {
    const { phone, event } = await setUpRejectedJoin();

    const rejection = { categoryId: null, joinRejectionCode: "event_cancelled" };
    expect(await phone.account.events.getEvent(event.id)).toMatchObject(rejection);
  });

  it("returns to the server's category when a rejected change is discarded", async () => {
    const { phone, event, category, otherCategory } = await setUpJoinedEvent();
    await phone.account.participations.joinEvent(event.id, otherCategory.id);
    await publishResults(event);
    await phone.sync();

    await phone.account.participations.discardRejectedJoin(event.id, category.id);

    const reverted = { categoryId: category.id, joinRejectionCode: null, isJoinUnsent: false };
    expect(await phone.account.events.getEvent(event.id)).toMatchObject(reverted);
  });

  it("adds the event's updates to the community updates", async () => {
    const { phone, event } = await setUpJoinedEvent();
    await postUpdate(event, { title: "Bridge open", body: "", postedAt: Date.now() });

    await phone.sync();

    expect(await phone.account.events.listCommunityUpdates()).toMatchObject([{ title: "Bridge open" }]);
  });
});

describe("checkpoint logs", () => {
  it("stores one log for two simultaneous attempts", async () => {
    const context = await setUpJoinedEvent();

    const results = await Promise.all([logCheckpoint(context), logCheckpoint(context)]);

    expect(results.map(({ outcome }) => outcome)).toEqual(["logged", "alreadyLogged"]);
  });

  it("stores no log out of range", async () => {
    const context = await setUpJoinedEvent();

    expect(await logCheckpoint(context, 400)).toMatchObject({ outcome: "outOfRange" });
    expect(await context.phone.account.checkpointLogs.listLogs(context.event.id)).toEqual([]);
  });

  it("refuses a rider who has not joined", async () => {
    expect(await logCheckpoint(await setUpEvent())).toEqual({ outcome: "notJoined" });
  });

  it("refuses a log once the event is cancelled", async () => {
    const context = await setUpJoinedEvent();
    await cancelEvent(context);
    await context.phone.sync();

    expect(await logCheckpoint(context)).toEqual({ outcome: "outsideHours" });
  });

  it("pushes the join and the log before any other record", async () => {
    const context = await setUpEvent();
    const { phone, event, category } = context;
    await saveTestRide(phone);
    await phone.account.participations.joinEvent(event.id, category.id);
    await logCheckpoint(context);

    await phone.sync();

    const routes = phone.network.listRequests("POST").map(({ route }) => route);
    expect(routes).toEqual([`POST /events/${event.id}/join`, "POST /checkpoint-logs", "POST /sync/push"]);
  });

  it("shows the organiser's rejection with its reason", async () => {
    const context = await setUpJoinedEvent();
    const { phone, event, checkpoint } = context;
    await logCheckpoint(context);
    await phone.sync();
    const decision = { review: "rejected", reason: "Wrong side of the river" } as const;
    await reviewLogs(event, [deriveCheckpointLogId(checkpoint.id, phone.account.id)], decision);

    await phone.sync();

    expect(await phone.account.checkpointLogs.listLogs(event.id)).toMatchObject([decision]);
  });
});

describe("completions", () => {
  it("completes a track only once", async () => {
    const context = await setUpJoinedEvent();
    await finishTrack(context);

    expect(await finishTrack(context)).toMatchObject({ outcome: "alreadyCompleted" });
  });

  it("keeps a completion whose ride is deleted, also on another phone", async () => {
    const context = await setUpJoinedEvent();
    await logCheckpoint(context);
    const { rideId } = await finishTrack(context);
    await context.phone.sync();

    await context.phone.account.rides.deleteRide(rideId);
    await context.phone.sync();

    for (const { account } of [context.phone, await context.addPhone()]) {
      expect(await account.completions.listCompletions()).toMatchObject([{ rideId }]);
    }
  });
});

describe("the account's own events", () => {
  async function setUpOwnEvent(options?: EventOptions) {
    const { phone, credentials } = await signUpPhone();
    const event = await seedEvent(await logIn(getServer().url, credentials.email, credentials.password), options);
    await phone.sync();
    return { account: phone.account, event };
  }

  it("lists a draft", async () => {
    const { account, event } = await setUpOwnEvent({ publication: "draft" });

    const draft = { id: event.id, publication: "draft", isOrganiser: true };
    expect(await account.events.listEvents()).toContainEqual(expect.objectContaining(draft));
  });

  it("shows an unsent edit over the cached event", async () => {
    const { account, event } = await setUpOwnEvent();

    await account.database.runTransaction((transaction) =>
      account.records.updateRecord(transaction, eventDescriptor, event.id, { name: "Renamed" }),
    );

    const merged = { name: "Renamed", tracks: [{ previewLine: expect.any(String) }] };
    expect(await account.events.getEvent(event.id)).toMatchObject(merged);
  });
});

it("makes no request for an event that ended more than 14 days ago", async () => {
  const { phone, event } = await setUpJoinedEvent();
  phone.services.clock.advanceTime(15 * 24 * HOUR_MS);

  await phone.sync();

  expect(phone.network.listRequests(`GET /events/${event.id}`)).toEqual([]);
});
