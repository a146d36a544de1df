import { deriveTrackCompletionId } from "@gravelnote/domain/checkpoints";
import { type FinishOutcome, getFinishOutcome } from "@gravelnote/domain/events";

import type { Database, Transaction } from "../../db/database";
import type { Clock } from "../../platform/deviceTypes";
import { trackCompletionDescriptor } from "../../sync/descriptors/trackCompletion";
import { createRecordRowSchema, type RecordStore } from "../records/recordStore";

export const COMPLETION_TABLES = ["track_completions"];

const completionRowSchema = createRecordRowSchema(trackCompletionDescriptor);

type FinishedRun = { eventId: string; trackId: string; rideId: string; loggedCheckpointCount: number };

type Dependencies = { accountId: string; database: Database; records: RecordStore; clock: Clock };

export function createCompletionRepository({ accountId, database, records, clock }: Dependencies) {
  return {
    listCompletions: () => database.selectRows(completionRowSchema, "SELECT id, data FROM track_completions"),

    /** Stores the completion if one is due. It takes a transaction, so that it commits together with the ride. */
    async completeTrack(transaction: Transaction, run: FinishedRun): Promise<FinishOutcome> {
      const { eventId, trackId, rideId, loggedCheckpointCount } = run;
      const id = deriveTrackCompletionId(trackId, accountId);
      const hasCompletion = (await records.getData(transaction, trackCompletionDescriptor, id)) !== null;
      const outcome = getFinishOutcome({ loggedCheckpointCount, hasCompletion });
      if (outcome === "completed") {
        const data = { eventId, trackId, rideId, completedAt: clock.now() };
        await records.saveRecords(transaction, trackCompletionDescriptor, [{ id, data }]);
      }
      return outcome;
    },
  };
}
