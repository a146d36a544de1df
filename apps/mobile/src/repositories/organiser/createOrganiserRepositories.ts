import { createCategoryRepository } from "./categoryRepository";
import { createCheckpointRepository } from "./checkpointRepository";
import type { OrganiserDependencies } from "./dependencies";
import { createEntryRepository } from "./entryRepository";
import { createOrganisedEventRepository } from "./organisedEventRepository";
import { createPrizeRepository } from "./prizeRepository";
import { createRejectionRepository } from "./rejectionRepository";
import { createTrackRepository } from "./trackRepository";
import { createUpdateRepository } from "./updateRepository";

/** The repositories of the events that this account organises. None of them makes a request. */
export function createOrganiserRepositories(dependencies: OrganiserDependencies) {
  return {
    events: createOrganisedEventRepository(dependencies),
    categories: createCategoryRepository(dependencies),
    tracks: createTrackRepository(dependencies),
    checkpoints: createCheckpointRepository(dependencies),
    updates: createUpdateRepository(dependencies),
    entries: createEntryRepository(dependencies),
    prizes: createPrizeRepository(dependencies),
    rejections: createRejectionRepository(dependencies),
  };
}
