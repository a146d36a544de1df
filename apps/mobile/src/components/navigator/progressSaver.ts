import type { NavigationState } from "@gravelnote/domain/routeMatching";

import type { NavigationProgressRepository } from "../../repositories/navigationProgressRepository";
import type { NavigatorStore } from "./navigatorStore";

/** The first fix after a launch restores the exact position, so a write for every fix would only cost battery. */
const SAVE_INTERVAL_M = 100;

type ProgressSaverDependencies = {
  progressId: string;
  store: NavigatorStore;
  repository: NavigationProgressRepository;
  /** Called once for each unbroken series of failed writes. */
  onSaveError(): void;
};

export function createProgressSaver({ progressId, store, repository, onSaveError }: ProgressSaverDependencies) {
  let savedNavigation: NavigationState | null = null;
  let isFailing = false;
  let isEnded = false;
  let isSaving = false;

  async function runWrite(write: Promise<unknown>): Promise<void> {
    try {
      await write;
      isFailing = false;
    } catch {
      if (!isFailing) onSaveError();
      isFailing = true;
    }
  }

  function saveProgress(): Promise<void> {
    const { route, navigation } = store.getState();
    savedNavigation = navigation;
    return repository.saveProgress(progressId, route, navigation);
  }

  // One write at a time, of the latest state, so that a burst of fixes cannot fill the database's queue.
  async function saveChanges(): Promise<void> {
    if (isSaving) return;
    isSaving = true;
    while (!isEnded && (!savedNavigation || hasChanged(savedNavigation, store.getState().navigation))) {
      await runWrite(saveProgress());
    }
    isSaving = false;
  }

  return {
    startSaving() {
      void saveChanges();
      return store.subscribe(saveChanges);
    },
    /** Keeps the progress for the next time that the rider opens this roadbook. */
    suspendProgress() {
      isEnded = true;
      return runWrite(Promise.all([saveProgress(), repository.closeProgress(progressId)]));
    },
    discardProgress() {
      isEnded = true;
      return runWrite(repository.deleteProgress(progressId));
    },
  };
}

function hasChanged(saved: NavigationState, current: NavigationState): boolean {
  return (
    saved.phase !== current.phase ||
    saved.currentWaypointIndex !== current.currentWaypointIndex ||
    saved.tripOffsetM !== current.tripOffsetM ||
    Math.abs(saved.progressM - current.progressM) >= SAVE_INTERVAL_M ||
    Math.abs(saved.unmatchedDistanceM - current.unmatchedDistanceM) >= SAVE_INTERVAL_M
  );
}
