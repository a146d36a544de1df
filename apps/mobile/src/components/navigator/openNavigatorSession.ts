import { buildNavigationRoute, buildRoadbookRows, type Roadbook } from "@gravelnote/domain/roadbook";
import { INITIAL_NAVIGATION_STATE, indexRoute } from "@gravelnote/domain/routeMatching";

import type { Database } from "../../db/database";
import type { Clock } from "../../platform/deviceTypes";
import {
  createNavigationProgressRepository,
  type NavigationProgressRepository,
} from "../../repositories/navigationProgressRepository";
import { createNavigatorStore, type NavigatorStore } from "./navigatorStore";

export type NavigatorSession = {
  /** The key of the saved progress: a roadbook id or an event track id. */
  progressId: string;
  store: NavigatorStore;
  repository: NavigationProgressRepository;
};

type SessionOptions = { database: Database; clock: Clock; progressId: string; roadbook: Roadbook };

/** Takes a snapshot of `roadbook`, so that an edit arriving by sync never changes a run, and restores its progress. */
export async function openNavigatorSession({
  database,
  clock,
  progressId,
  roadbook,
}: SessionOptions): Promise<NavigatorSession> {
  const repository = createNavigationProgressRepository(database);
  const route = indexRoute(buildNavigationRoute(roadbook));
  const initialNavigation = (await repository.getProgress(progressId, route)) ?? INITIAL_NAVIGATION_STATE;
  // Marks the run as open before it is shown. A failure must not block navigation: the next save reports it.
  await repository.saveProgress(progressId, route, initialNavigation).catch(() => undefined);
  const store = createNavigatorStore({ route, rows: buildRoadbookRows(roadbook), initialNavigation, clock });
  return { progressId, store, repository };
}
