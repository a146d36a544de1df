import { z } from "zod";

import type { Reader } from "../../db/database";
import { booleanColumn } from "../../db/parseRows";
import type { RoadbookAttachment } from "../roadbooks/listRoadbooks";

const attachmentRowSchema = z.object({ roadbookId: z.string(), eventName: z.string(), isPublished: booleanColumn });

export function listRoadbookAttachments(reader: Reader): Promise<RoadbookAttachment[]> {
  return reader.selectRows(
    attachmentRowSchema,
    `SELECT roadbook_id, event.data ->> 'name' AS event_name, event.data ->> 'publication' <> 'draft' AS is_published
     FROM event_tracks JOIN organised_events AS event ON event.id = event_id
     WHERE roadbook_id IS NOT NULL AND NOT is_archived`,
  );
}
