import { MAX_EVENT_CATEGORY_COUNT } from "@gravelnote/domain/limits";
import { v4 as createUuid } from "uuid";

import { categoryDescriptor } from "../../sync/descriptors/category";
import type { OrganiserDependencies } from "./dependencies";
import { getAppendOrder, type MoveOffset, moveRecord } from "./orderedRecords";
import { type Category, readCategories } from "./organisedEvent";
import { getEntryResources } from "./organiserResources";

export function createCategoryRepository({ database, records, cache }: OrganiserDependencies) {
  return {
    addCategory: (eventId: string, name: string) =>
      database.runTransaction(async (transaction) => {
        const order = getAppendOrder(await readCategories(transaction, eventId), MAX_EVENT_CATEGORY_COUNT);
        const data = { eventId, name, order, archived: false };
        await records.saveRecords(transaction, categoryDescriptor, [{ id: createUuid(), data }]);
      }),

    renameCategory: (id: string, name: string) =>
      database.runTransaction((transaction) => records.updateRecord(transaction, categoryDescriptor, id, { name })),

    moveCategory: ({ id, eventId }: Category, offset: MoveOffset) =>
      database.runTransaction(async (transaction) => {
        const siblings = await readCategories(transaction, eventId);
        await moveRecord(transaction, records, categoryDescriptor, { siblings, id, offset });
      }),

    /** Rejects if this phone knows of an entrant in the category. The server checks again. */
    async archiveCategory({ id, eventId }: Category): Promise<void> {
      const entrants = await cache.readItems(getEntryResources(eventId).entrants);
      if (entrants?.some(({ categoryId }) => categoryId === id)) throw new Error(`Category ${id} has entrants`);
      await database.runTransaction((transaction) =>
        records.updateRecord(transaction, categoryDescriptor, id, { archived: true }),
      );
    },
  };
}
