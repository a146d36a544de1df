import { deriveParticipationId } from "@gravelnote/domain/checkpoints";
import { z } from "zod";

import type { Database } from "../../db/database";
import { booleanColumn, createJsonColumn } from "../../db/parseRows";
import type { Clock } from "../../platform/deviceTypes";
import { participationDescriptor } from "../../sync/descriptors/participation";
import type { RecordStore } from "../records/recordStore";
import { checkRecord, deleteVersions, writeVersions } from "../records/recordTables";

export const PARTICIPATION_TABLES = ["participations", "outbox"];

const participationRowSchema = z
  .object({
    data: createJsonColumn(participationDescriptor.schema),
    isUnsent: booleanColumn,
    rejectionCode: z.string().nullable(),
  })
  .transform(({ data, ...state }) => ({ ...data, ...state }));

export type Participation = z.output<typeof participationRowSchema>;

export type ParticipationRepository = ReturnType<typeof createParticipationRepository>;

type Dependencies = { accountId: string; database: Database; records: RecordStore; clock: Clock };

export function createParticipationRepository({ accountId, database, records, clock }: Dependencies) {
  const { type } = participationDescriptor;

  return {
    listParticipations: (): Promise<Participation[]> =>
      database.selectRows(
        participationRowSchema,
        `SELECT data, sequence IS NOT NULL AS is_unsent, error_code AS rejection_code
         FROM participations LEFT JOIN outbox ON type = ? AND outbox.id = participations.id`,
        [type],
      ),

    /** Joins the event, or changes the category of an existing participation. Works offline. */
    joinEvent: (eventId: string, categoryId: string) =>
      database.runTransaction(async (transaction) => {
        const id = deriveParticipationId(eventId, accountId);
        const joinedAt = (await records.getData(transaction, participationDescriptor, id))?.joinedAt ?? clock.now();
        await records.saveRecords(transaction, participationDescriptor, [
          { id, data: { eventId, categoryId, joinedAt } },
        ]);
      }),

    /** Reverts a rejected write to the server's state. `serverCategoryId` is null if the rider never joined. */
    discardRejectedJoin: (eventId: string, serverCategoryId: string | null) =>
      database.runTransaction(async (transaction) => {
        const id = deriveParticipationId(eventId, accountId);
        const rejected = await records.getData(transaction, participationDescriptor, id);
        if (rejected && serverCategoryId) {
          const data = { ...rejected, categoryId: serverCategoryId };
          const record = checkRecord(participationDescriptor, { type, id, updatedAt: 0, deleted: false, data });
          await writeVersions(transaction, participationDescriptor, [record]);
        } else {
          await transaction.runStatement("DELETE FROM participations WHERE id = ?", [id]);
          await deleteVersions(transaction, [{ type, id }]);
        }
      }),
  };
}
