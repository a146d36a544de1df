import { INITIAL_NAVIGATION_STATE, selectWaypoint } from "@gravelnote/domain/routeMatching";
import { describe, expect, it } from "vitest";

import { generateSampleRoute } from "../../../../dev/sample-rides";
import { buildSampleRoadbook } from "../../../../dev/seed/sampleRoadbook";
import { createMemoryServices } from "../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../test/memory/testAccount";
import { type Corner, createRoute } from "../../../../test/navigationCourses";
import { deleteTrackRun, replaceTrackRun } from "../recording/trackRunRepository";
import { roadbookDescriptor } from "../sync/descriptors/roadbook";
import { createNavigationProgressRepository } from "./navigationProgressRepository";

const CORNERS: Corner[] = [
  [0, 0],
  [0, 2000],
];
const route = createRoute(CORNERS, [0, 500, 2000]);
const state = selectWaypoint(route, INITIAL_NAVIGATION_STATE, 2);

async function createRepositoryWithProgress() {
  const { database } = await openTestAccount(createMemoryServices());
  const repository = createNavigationProgressRepository(database);
  await repository.saveProgress("roadbook-1", route, state);
  return repository;
}

describe("navigationProgressRepository", () => {
  it("returns the saved state", async () => {
    const repository = await createRepositoryWithProgress();
    expect(await repository.getProgress("roadbook-1", route)).toEqual(state);
  });

  it("ignores progress saved before a waypoint was moved", async () => {
    const repository = await createRepositoryWithProgress();
    expect(await repository.getProgress("roadbook-1", createRoute(CORNERS, [0, 510, 2000]))).toBeNull();
  });

  it("does not reopen a roadbook that no longer exists", async () => {
    const repository = await createRepositoryWithProgress();
    expect(await repository.findOpenRoadbookId()).toBeNull();
  });

  it("deletes progress with its roadbook", async () => {
    const { database, records, roadbooks } = await openTestAccount(createMemoryServices());
    const repository = createNavigationProgressRepository(database);
    const { id, data } = buildSampleRoadbook("Pine Ridge", generateSampleRoute({ seed: 1, lengthM: 500 })).roadbook;
    await database.runTransaction((transaction) =>
      records.saveRecords(transaction, roadbookDescriptor, [{ id, data }]),
    );
    await repository.saveProgress(id, route, state);

    await roadbooks.deleteRoadbook(id);
    expect(await repository.getProgress(id, route)).toBeNull();
  });

  it("deletes progress with its Track Run", async () => {
    const { database } = await openTestAccount(createMemoryServices());
    const repository = createNavigationProgressRepository(database);
    const roadbook = buildSampleRoadbook("Pine Ridge", generateSampleRoute({ seed: 1, lengthM: 500 })).roadbook.data;
    await replaceTrackRun(database, {
      eventId: "event-1",
      trackId: "track-1",
      trackName: "",
      checkpoints: [],
      roadbook,
    });
    await repository.saveProgress("track-1", route, state);

    await deleteTrackRun(database);
    expect(await repository.getProgress("track-1", route)).toBeNull();
  });
});
