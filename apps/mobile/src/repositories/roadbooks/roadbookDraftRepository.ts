import { type RoadbookDraft, roadbookDraftSchema } from "@gravelnote/domain/roadbook";
import { v4 as createUuid } from "uuid";
import { z } from "zod";

import type { Database } from "../../db/database";
import { createJsonColumn } from "../../db/parseRows";
import type { Clock, FileService } from "../../platform/deviceTypes";
import { getAccountDirectory, getPhotoPath } from "../photoPaths";

/** `sourceOffsetM` is that of the track along which the draft's distances are measured. */
export type StoredDraft = { draft: RoadbookDraft; sourceOffsetM: number };

export type RoadbookDraftRepository = ReturnType<typeof createRoadbookDraftRepository>;

const draftRowSchema = z.object({ draft: createJsonColumn(roadbookDraftSchema), sourceOffsetM: z.number() });

type Dependencies = { accountId: string; database: Database; files: FileService; clock: Clock };

/** Keeps the editor's unsaved state. A `draftId` is the roadbook's id, or the ride's id until the first save. */
export function createRoadbookDraftRepository({ accountId, database, files, clock }: Dependencies) {
  function getDraftDirectory(draftId: string): string {
    return `${getAccountDirectory(accountId)}/roadbook-drafts/${draftId}`;
  }

  function getDraftPhotoPath(draftId: string, photoId: string): string {
    return `${getDraftDirectory(draftId)}/${photoId}.jpg`;
  }

  /** A draft's photo was added in the editor, or belongs to the ride or the saved roadbook. */
  async function findPhotoPath(draftId: string, photoId: string): Promise<string | null> {
    for (const path of [getDraftPhotoPath(draftId, photoId), getPhotoPath(accountId, photoId)]) {
      if (await files.hasFile(path)) return path;
    }
    return null;
  }

  async function discardDraft(draftId: string): Promise<void> {
    await database.runStatement("DELETE FROM roadbook_drafts WHERE id = ?", [draftId]);
    await files.deleteDirectory(getDraftDirectory(draftId));
  }

  return {
    getDraft: (draftId: string): Promise<StoredDraft | null> =>
      database.selectFirstRow(
        draftRowSchema,
        "SELECT data AS draft, source_offset_m FROM roadbook_drafts WHERE id = ?",
        [draftId],
      ),

    async hasDraft(draftId: string): Promise<boolean> {
      const sql = "SELECT id FROM roadbook_drafts WHERE id = ?";
      return (await database.selectFirstRow(z.object({ id: z.string() }), sql, [draftId])) !== null;
    },

    async storeDraft(draftId: string, { draft, sourceOffsetM }: StoredDraft): Promise<void> {
      await database.runStatement(
        `INSERT INTO roadbook_drafts (id, updated_at, source_offset_m, data) VALUES (?, ?, ?, ?)
         ON CONFLICT DO UPDATE
         SET updated_at = excluded.updated_at, source_offset_m = excluded.source_offset_m, data = excluded.data`,
        [draftId, clock.now(), sourceOffsetM, JSON.stringify(draft)],
      );
    },

    /** Also deletes the photos that were added in the editor. */
    discardDraft,

    /** Discards the drafts whose ride or roadbook has been deleted, on this phone or another. */
    async discardOrphanedDrafts(): Promise<void> {
      const rows = await database.selectRows(
        z.object({ id: z.string() }),
        "SELECT id FROM roadbook_drafts WHERE id NOT IN (SELECT id FROM rides) AND id NOT IN (SELECT id FROM roadbooks)",
      );
      for (const { id } of rows) await discardDraft(id);
    },

    /** Moves the temporary file at `uri` into the draft, and returns its photo id. */
    async importPhoto(draftId: string, uri: string): Promise<string> {
      const photoId = createUuid();
      await files.importFile(uri, getDraftPhotoPath(draftId, photoId));
      return photoId;
    },

    findPhotoPath,

    /** Returns null if the file is not on this phone. */
    async getPhotoUri(draftId: string, photoId: string): Promise<string | null> {
      const path = await findPhotoPath(draftId, photoId);
      return path === null ? null : files.resolveUri(path);
    },

    async storePhotoRequest(draftId: string, waypointIndex: number): Promise<void> {
      await database.runStatement(
        `INSERT INTO roadbook_photo_requests (draft_id, waypoint_index) VALUES (?, ?)
         ON CONFLICT DO UPDATE SET waypoint_index = excluded.waypoint_index`,
        [draftId, waypointIndex],
      );
    },

    /** Deletes the draft's photo request and returns its waypoint index, or null if there is none. */
    takePhotoRequest: (draftId: string): Promise<number | null> =>
      database.runTransaction(async (transaction) => {
        const row = await transaction.selectFirstRow(
          z.object({ waypointIndex: z.int() }),
          "SELECT waypoint_index FROM roadbook_photo_requests WHERE draft_id = ?",
          [draftId],
        );
        await transaction.runStatement("DELETE FROM roadbook_photo_requests WHERE draft_id = ?", [draftId]);
        return row?.waypointIndex ?? null;
      }),
  };
}
