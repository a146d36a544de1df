import type { LatLon } from "@gravelnote/domain/geometry";
import {
  decodeRoutePreview,
  listWaypointPhotoIds,
  omitDeletedPhotos,
  type Roadbook,
} from "@gravelnote/domain/roadbook";
import { z } from "zod";

import { createJsonColumn } from "../../db/parseRows";
import { mediaDescriptor } from "../../sync/descriptors/media";
import { roadbookDescriptor } from "../../sync/descriptors/roadbook";
import { loadVersions } from "../records/recordTables";
import { SYNC_STATE_TABLES, type SyncStateRepository } from "../syncStateRepository";
import { findAttachment, type ListAttachments, listNewDrafts, listRoadbooks } from "./listRoadbooks";
import { type SaveRoadbookDependencies, type SaveRoadbookInput, saveRoadbook } from "./saveRoadbook";

/** The tables that `listAttachments` reads. */
export const ROADBOOK_ATTACHMENT_TABLES: readonly string[] = ["event_tracks", "organised_events"];

/** Every table that a `RoadbookSummary` depends on, for `useDatabaseQuery`. */
export const ROADBOOK_LIST_TABLES = [
  "roadbooks",
  "roadbook_drafts",
  "rides",
  ...SYNC_STATE_TABLES,
  ...ROADBOOK_ATTACHMENT_TABLES,
];

export type RoadbookRepository = ReturnType<typeof createRoadbookRepository>;

type Dependencies = SaveRoadbookDependencies & { syncStates: SyncStateRepository; listAttachments: ListAttachments };

export function createRoadbookRepository(dependencies: Dependencies) {
  const { database, records, drafts, listAttachments } = dependencies;
  return {
    /** A waypoint can name a deleted photo, if another phone removed it in an edit that lost. It is left out. */
    async getRoadbook(id: string): Promise<Roadbook | null> {
      const roadbook = await records.getData(database, roadbookDescriptor, id);
      if (!roadbook) return null;
      const getKey = (photoId: string) => ({ type: mediaDescriptor.type, id: photoId });
      const getVersion = await loadVersions(database, listWaypointPhotoIds(roadbook.waypoints).map(getKey));
      return omitDeletedPhotos(roadbook, (photoId) => getVersion(getKey(photoId))?.deleted === true);
    },

    listRoadbooks: () => listRoadbooks(dependencies),

    listNewDrafts: () => listNewDrafts(database),

    getAttachment: async (id: string) => findAttachment(await listAttachments(database), id),

    /** Returns a simplified route for a thumbnail; empty for an unknown roadbook. */
    async getPreviewLine(id: string): Promise<LatLon[]> {
      const sql = "SELECT data ->> 'route' AS route FROM roadbooks WHERE id = ?";
      const row = await database.selectFirstRow(z.object({ route: z.string() }), sql, [id]);
      return row ? decodeRoutePreview(row.route) : [];
    },

    /** Returns the distances along the source ride of the suggestions that were dismissed on this phone. */
    async listDismissedDistancesM(id: string): Promise<number[]> {
      const row = await database.selectFirstRow(
        z.object({ distancesM: createJsonColumn(z.array(z.number())) }),
        "SELECT dismissed_suggestion_distances_m AS distances_m FROM roadbooks WHERE id = ?",
        [id],
      );
      return row?.distancesM ?? [];
    },

    saveRoadbook: (input: SaveRoadbookInput) => saveRoadbook(dependencies, input),

    /** Also renames the unsaved draft, so that saving it does not bring the old title back. */
    renameRoadbook: (id: string, title: string) =>
      database.runTransaction(async (transaction) => {
        await records.updateRecord(transaction, roadbookDescriptor, id, { title });
        const sql = "UPDATE roadbook_drafts SET data = json_set(data, '$.title', ?) WHERE id = ?";
        await transaction.runStatement(sql, [title, id]);
      }),

    /** Also erases the roadbook's photos and draft. Rejects while the roadbook is attached to an event track. */
    async deleteRoadbook(id: string): Promise<void> {
      await database.runTransaction(async (transaction) => {
        const attachment = findAttachment(await listAttachments(transaction), id);
        if (attachment) throw new Error(`Roadbook ${id} is attached to an event track and cannot be deleted`);
        await records.deleteRecord(transaction, roadbookDescriptor, id);
      });
      await drafts.discardDraft(id);
    },
  };
}
