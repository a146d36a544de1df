import { expect, test } from "vitest";

import fixture from "../../../../test/fixtures/derivedIds.json";
import {
  deriveCheckpointLogId,
  deriveManualLogId,
  deriveParticipationId,
  derivePrizeId,
  deriveTrackCompletionId,
} from "./derivedIds";

test("derives the ids that the server expects", () => {
  const { subjectId, riderId, expectedIds } = fixture;

  expect({
    participation: deriveParticipationId(subjectId, riderId),
    checkpointLog: deriveCheckpointLogId(subjectId, riderId),
    trackCompletion: deriveTrackCompletionId(subjectId, riderId),
    manualLog: deriveManualLogId(subjectId, riderId),
    prize: derivePrizeId(subjectId, riderId),
  }).toEqual(expectedIds);
});
