import { derivePrizeId } from "@gravelnote/domain/checkpoints";

import { prizeDescriptor } from "../../sync/descriptors/prize";
import { createRecordRowSchema } from "../records/recordStore";
import type { OrganiserDependencies } from "./dependencies";

export const PRIZE_TABLES = ["prizes"];

const prizeRowSchema = createRecordRowSchema(prizeDescriptor);

export function createPrizeRepository({ database, records }: OrganiserDependencies) {
  return {
    /** A removed prize is listed with a null `name`. */
    listPrizes: (eventId: string) =>
      database.selectRows(prizeRowSchema, "SELECT id, data FROM prizes WHERE event_id = ?", [eventId]),

    /** A null `name` removes the prize. */
    setPrize: (eventId: string, riderId: string, name: string | null) =>
      database.runTransaction((transaction) =>
        records.saveRecords(transaction, prizeDescriptor, [
          { id: derivePrizeId(eventId, riderId), data: { eventId, riderId, name } },
        ]),
      ),
  };
}
