import { beforeEach, expect, it } from "vitest";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import {
  awardPrize,
  joinEvent,
  logCheckpoints,
  publishResults,
  recordManualLog,
  reviewLogs,
} from "../../dev/seed/seedEntry";
import { type SeededEvent, seedEvent } from "../../dev/seed/seedEvent";
import { seedSampleEvents } from "../../dev/seed/seedSampleEvents";
import { type HttpSession, signUp } from "../httpSession";
import { describeContract } from "./contractTarget";

describeContract((getTarget) => {
  let event: SeededEvent;
  let rider: HttpSession;

  async function addRider(displayName: string): Promise<HttpSession> {
    const session = await signUp(getTarget().url, { displayName });
    await joinEvent(event, session);
    return session;
  }

  async function listLogs({ id, organiser }: SeededEvent): Promise<Schemas["EventLog"][]> {
    return (await organiser.requestJson<Schemas["EventLogPage"]>("GET", `/events/${id}/logs`)).items;
  }

  beforeEach(async () => {
    event = await seedEvent(await signUp(getTarget().url));
    rider = await addRider("Mia");
  });

  it("lists entrants with their names and categories", async () => {
    expect(await event.organiser.requestJson("GET", `/events/${event.id}/entrants`)).toMatchObject({
      items: [{ riderId: rider.user.id, displayName: "Mia", categoryId: event.categories[0]?.id, flags: [] }],
    });
  });

  it("flags a log for each of its faults", async () => {
    await logCheckpoints(event, rider, event.checkpoints.slice(0, 1), () => ({
      lat: 0,
      accuracyM: 31,
      loggedAt: 1,
      mocked: true,
    }));

    expect(await listLogs(event)).toMatchObject([
      { review: "pending", flags: ["mocked_location", "out_of_range", "outside_hours", "low_accuracy"] },
    ]);
  });

  it("shows a rider the reason for a rejection", async () => {
    const rejection = { review: "rejected", reason: "Wrong gate" } as const;

    await reviewLogs(event, await logCheckpoints(event, rider, event.checkpoints.slice(0, 1)), rejection);

    expect(await rider.requestJson("GET", `/events/${event.id}/my-logs`)).toMatchObject({ items: [rejection] });
  });

  it("ranks by accepted points, and shares a rank on a full tie", async () => {
    const [tiedRider, lastRider] = [await addRider("Tom"), await addRider("Hana")];
    for (const session of [rider, tiedRider])
      await reviewLogs(event, await logCheckpoints(event, session, event.checkpoints));
    await logCheckpoints(event, lastRider, event.checkpoints);

    expect(await publishResults(event)).toMatchObject([
      { rank: 1, points: 30 },
      { rank: 1, points: 30 },
      { rank: 3, points: 0, displayName: "Hana" },
    ]);
  });

  it("explains a rider's points, with manual logs", async () => {
    await reviewLogs(event, await logCheckpoints(event, rider, event.checkpoints.slice(0, 1)));
    for (const checkpoint of event.checkpoints.slice(1)) await recordManualLog(event, rider, checkpoint);

    await publishResults(event);

    expect(await rider.requestJson("GET", `/events/${event.id}/my-result`)).toMatchObject({
      result: { points: 30 },
      checkpoints: [
        { code: "CP1", points: 10, isManual: false },
        { code: "CP2", points: 20, isManual: true },
      ],
    });
  });

  it("marks a prize winner whose rank changed in the preview", async () => {
    await publishResults(event);
    await awardPrize(event, rider.user.id, "Tyres");

    await reviewLogs(event, await logCheckpoints(event, await addRider("Tom"), event.checkpoints));

    expect(await event.organiser.requestJson("GET", `/events/${event.id}/results/preview`)).toMatchObject({
      items: [
        { publishedRank: null, isPrizeRankChanged: false },
        { result: { rank: 2, prize: "Tyres" }, publishedRank: 1, isPrizeRankChanged: true },
      ],
    });
  });

  it("accepts the sample events, whose only flags are the deliberate ones", async () => {
    const { finished, live } = await seedSampleEvents(getTarget().url, { organiser: event.organiser, rider });

    const logs = [...(await listLogs(finished)), ...(await listLogs(live))];

    expect(logs.flatMap(({ flags }) => flags)).toEqual(["mocked_location", "low_accuracy", "out_of_range"]);
  });
});
