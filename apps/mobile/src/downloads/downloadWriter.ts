import { computeDownloadArea } from "@gravelnote/domain/events";
import { z } from "zod";

import { UserFacingError } from "../api/describeError";
import type { Schemas } from "../api/schemas";
import type { Database, Reader } from "../db/database";
import { findRecording } from "../recording/recordingRepository";
import { findDownload } from "../repositories/events/downloadRepository";

type Manifest = Schemas["EventDownload"];

const versionRowSchema = z.object({ id: z.string(), version: z.string() });

export function formatRoadbookKey(id: string, version: string): string {
  return `${id}/${version}`;
}

/** A run shows the download's photos and map, which therefore must not change until the run ends. */
async function throwIfRunUsesManifest(reader: Reader, manifest: Manifest | null): Promise<void> {
  const trackId = (await findRecording(reader))?.eventTrackId;
  if (manifest?.tracks.some(({ id }) => id === trackId)) {
    throw new UserFacingError("Finish the track you're riding first.");
  }
}

function hasSameArea(first: Manifest, second: Manifest): boolean {
  return JSON.stringify(computeDownloadArea(first.tracks)) === JSON.stringify(computeDownloadArea(second.tracks));
}

export type DownloadWriter = ReturnType<typeof createDownloadWriter>;

/** The writes of one event's download. Each commits on its own, so an interrupted download resumes after it. */
export function createDownloadWriter(database: Database, eventId: string) {
  return {
    insertDownload: () =>
      database.runStatement("INSERT INTO event_downloads (event_id) VALUES (?) ON CONFLICT DO NOTHING", [eventId]),

    async listRoadbookKeys(): Promise<Set<string>> {
      const sql = "SELECT id, version FROM event_roadbooks WHERE event_id = ?";
      const rows = await database.selectRows(versionRowSchema, sql, [eventId]);
      return new Set(rows.map(({ id, version }) => formatRoadbookKey(id, version)));
    },

    insertRoadbook: ({ id, version, data }: Schemas["EventRoadbook"]) =>
      database.runStatement(
        "INSERT INTO event_roadbooks (event_id, id, version, data) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING",
        [eventId, id, version, JSON.stringify(data)],
      ),

    /** Switches to `manifest`, whose roadbooks must be stored, and deletes the roadbooks that it does not use. */
    replaceManifest: (previous: Manifest | null, manifest: Manifest) =>
      database.runTransaction(async (transaction) => {
        await throwIfRunUsesManifest(transaction, previous);
        await transaction.runStatement(
          "UPDATE event_downloads SET manifest = ?, map_byte_count = iif(?, map_byte_count, NULL) WHERE event_id = ?",
          [JSON.stringify(manifest), Number(previous !== null && hasSameArea(previous, manifest)), eventId],
        );
        await transaction.runStatement(
          `DELETE FROM event_roadbooks WHERE event_id = ? AND (id, version) NOT IN
             (SELECT value ->> 'roadbookId', value ->> 'roadbookVersion' FROM json_each(?))`,
          [eventId, JSON.stringify(manifest.tracks)],
        );
      }),

    insertPhoto: (mediaId: string) =>
      database.runStatement("INSERT INTO event_photos (event_id, media_id) VALUES (?, ?)", [eventId, mediaId]),

    deletePhoto: (mediaId: string) =>
      database.runStatement("DELETE FROM event_photos WHERE event_id = ? AND media_id = ?", [eventId, mediaId]),

    /** A waypoint can name a deleted photo, which must not count as missing. */
    removeManifestPhoto: (mediaId: string) =>
      database.runTransaction(async (transaction) => {
        const manifest = (await findDownload(transaction, eventId))?.manifest;
        if (!manifest) return;
        const tracks = manifest.tracks.map((track) => ({
          ...track,
          photoIds: track.photoIds.filter((id) => id !== mediaId),
        }));
        const sql = "UPDATE event_downloads SET manifest = ? WHERE event_id = ?";
        await transaction.runStatement(sql, [JSON.stringify({ ...manifest, tracks }), eventId]);
      }),

    setMapByteCount: (byteCount: number) =>
      database.runStatement("UPDATE event_downloads SET map_byte_count = ? WHERE event_id = ?", [byteCount, eventId]),

    /** Marks everything as missing. The row remains to track the files and the map pack until they are deleted. */
    clearContent: (manifest: Manifest | null) =>
      database.runTransaction(async (transaction) => {
        await throwIfRunUsesManifest(transaction, manifest);
        await transaction.runStatement("DELETE FROM event_downloads WHERE event_id = ?", [eventId]);
        await transaction.runStatement("INSERT INTO event_downloads (event_id) VALUES (?)", [eventId]);
      }),

    deleteDownload: () => database.runStatement("DELETE FROM event_downloads WHERE event_id = ?", [eventId]),
  };
}
