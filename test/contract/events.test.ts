import { beforeEach, expect, it } from "vitest";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { buildCompletion, buildLog, buildParticipation, joinEvent } from "../../dev/seed/seedEntry";
import { postUpdate, type SeededEvent, seedEvent } from "../../dev/seed/seedEvent";
import { buildTombstone, editRecord } from "../apiRecords";
import { type HttpSession, signUp, TEST_PASSWORD } from "../httpSession";
import { describeContract } from "./contractTarget";

describeContract((getTarget) => {
  let organiser: HttpSession;
  let rider: HttpSession;
  let event: SeededEvent;

  beforeEach(async () => {
    [organiser, rider] = await Promise.all([signUp(getTarget().url), signUp(getTarget().url)]);
    event = await seedEvent(organiser);
  });

  function getDetail(): Promise<Schemas["EventDetail"]> {
    return rider.requestJson("GET", `/events/${event.id}`);
  }

  async function listEventIds(scope: Schemas["EventScope"]): Promise<string[]> {
    return (await rider.requestJson<Schemas["EventPage"]>("GET", `/events?scope=${scope}`)).items.map(({ id }) => id);
  }

  it("shows an unjoined event without its route", async () => {
    expect(await getDetail()).toEqual({
      ...event.record.data,
      id: event.id,
      organiserName: null,
      isOrganiser: false,
      joinedCategoryId: null,
      downloadVersion: null,
      resultsPublishedAt: null,
      categories: event.categories.map(({ id, data }) => ({ id, name: data.name, archived: false, entrantCount: 0 })),
      tracks: event.tracks.map(({ id, data: { name, difficulty }, roadbook }) => {
        const { distanceM } = roadbook.data;
        return { id, name, difficulty, distanceM, checkpointCount: 2, hasRoadbook: true, previewLine: null };
      }),
    });
  });

  it("hides a draft from other accounts", async () => {
    const draft = await seedEvent(organiser, { publication: "draft" });

    expect((await rider.sendJson("GET", `/events/${draft.id}`)).status).toBe(404);
  });

  it("lists a live event as upcoming", async () => {
    expect(await listEventIds("upcoming")).toContain(event.id);
  });

  it("lists only joined events as joined", async () => {
    await joinEvent(event, rider);

    expect(await listEventIds("joined")).toEqual([event.id]);
  });

  it.each(["/events", "/updates"])("answers 304 for an unchanged %s", async (path) => {
    const etag = (await rider.sendRequest(path)).headers.get("ETag") ?? "";

    expect((await rider.sendRequest(path, { headers: { "If-None-Match": etag } })).status).toBe(304);
  });

  it.each(["download", "my-logs", "my-result"])("refuses %s before a join", async (route) => {
    expect((await rider.sendJson("GET", `/events/${event.id}/${route}`)).status).toBe(403);
  });

  it.each(["entrants", "logs", "results/preview"])("refuses %s to a joined rider", async (route) => {
    await joinEvent(event, rider);

    expect((await rider.sendJson("GET", `/events/${event.id}/${route}`)).status).toBe(403);
  });

  it("serves a joined rider everything that the manifest names", async () => {
    await joinEvent(event, rider);

    const { tracks } = await rider.requestJson<Schemas["EventDownload"]>("GET", `/events/${event.id}/download`);

    const paths = tracks.flatMap(({ roadbookId, photoIds }) => [
      `/events/${event.id}/roadbooks/${roadbookId}`,
      ...photoIds.map((id) => `/media/${id}`),
    ]);
    expect(await Promise.all(paths.map(async (path) => (await rider.sendRequest(path)).status))).toEqual([200, 200]);
  });

  it("changes the download version when checkpoints change", async () => {
    await joinEvent(event, rider);
    const { downloadVersion } = await getDetail();

    await organiser.storeRecords(event.checkpoints.map((checkpoint) => editRecord(checkpoint, { radiusM: 50 })));

    expect((await getDetail()).downloadVersion).not.toBe(downloadVersion);
  });

  it("shows a joined event's update as a community update", async () => {
    await joinEvent(event, rider);
    const update = { title: "Bridge closed", body: "Use the **ford**", postedAt: 1000 };

    await postUpdate(event, update);

    expect(await rider.requestJson("GET", "/updates")).toEqual({
      items: [{ ...update, id: expect.any(String), eventId: event.id, eventName: event.record.data.name }],
      nextCursor: null,
    });
  });

  it("rejects a join to a cancelled event", async () => {
    await organiser.storeRecords([editRecord(event.record, { publication: "cancelled" })]);

    const results = await rider.pushRecords([buildParticipation(event, rider)], `/events/${event.id}/join`);

    expect(results).toMatchObject([{ status: "rejected", error: { code: "event_cancelled" } }]);
  });

  it("rejects a join whose id is derived from another rider", async () => {
    const results = await rider.pushRecords([buildParticipation(event, organiser)], `/events/${event.id}/join`);

    expect(results).toMatchObject([{ status: "rejected", error: { field: "id" } }]);
  });

  it("defers logs until the rider has joined", async () => {
    const logs = event.checkpoints.map((checkpoint) => buildLog(event, rider, checkpoint));

    expect(await rider.pushRecords(logs, "/checkpoint-logs")).toMatchObject([
      { status: "deferred" },
      { status: "deferred" },
    ]);
  });

  it("defers a completion until its track has a log", async () => {
    await joinEvent(event, rider);

    const results = await rider.pushRecords(event.tracks.map(({ id }) => buildCompletion(event, rider, id)));

    expect(results).toMatchObject([{ status: "deferred" }]);
  });

  it("supersedes the deletion of a published event", async () => {
    expect(await organiser.pushRecords([buildTombstone(event.record)])).toMatchObject([
      { status: "superseded", record: event.record },
    ]);
  });

  it("rejects the removal of a category with entrants", async () => {
    await joinEvent(event, rider);

    const results = await organiser.pushRecords(event.categories.map((item) => editRecord(item, { archived: true })));

    expect(results).toMatchObject([{ error: { code: "category_has_entrants" } }, { status: "applied" }]);
  });

  it("rejects the removal of a visible track's last checkpoint", async () => {
    const results = await organiser.pushRecords(event.checkpoints.map((item) => editRecord(item, { archived: true })));

    expect(results).toMatchObject([{ status: "applied" }, { error: { code: "last_checkpoint" } }]);
  });

  it("rejects the deletion of an attached roadbook", async () => {
    const results = await organiser.pushRecords(event.tracks.map(({ roadbook }) => buildTombstone(roadbook)));

    expect(results).toMatchObject([{ error: { code: "roadbook_attached" } }]);
  });

  it("keeps a joined event without its roadbooks after the organiser's account is deleted", async () => {
    await joinEvent(event, rider);

    await organiser.requestJson("DELETE", "/account", { password: TEST_PASSWORD });

    expect((await getDetail()).tracks).toMatchObject([{ hasRoadbook: false, previewLine: null }]);
  });
});
