import { Hono } from "hono";

import { authenticateRequest } from "./accountRoutes";
import { ApiError } from "./errors";
import { findEntry, listEvents } from "./eventModel";
import type { FakeState } from "./state";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function createMediaRoutes(state: FakeState): Hono {
  return new Hono()
    .post("/media", async (context) => {
      const id = context.req.query("id") ?? "";
      const content = await context.req.arrayBuffer();
      state.getOwnedRecord(authenticateRequest(state, context).user.id, { type: "media", id });
      if (!JPEG_SIGNATURE.equals(Buffer.from(content.slice(0, JPEG_SIGNATURE.length)))) {
        throw new ApiError(415, { code: "unsupported_media_type", message: "the body must be a JPEG image" });
      }
      state.photosById.set(id, content);
      return context.body(null, 204);
    })
    .get("/media/:id", (context) => {
      const id = context.req.param("id");
      authorizeDownload(state, authenticateRequest(state, context).user.id, id);
      const content = state.photosById.get(id);
      if (!content) throw new ApiError(404, { code: "file_not_uploaded", message: "the file has not been uploaded" });
      return context.body(content, 200, { "Content-Type": "image/jpeg" });
    });
}

function authorizeDownload(state: FakeState, userId: string, id: string): void {
  const roadbookId = state.listData("media").find((media) => media.id === id)?.roadbookId;
  const isShared = listEvents(state).some(
    (event) => findEntry(event, userId) && event.visibleTracks.some((track) => track.roadbookId === roadbookId),
  );
  if (!isShared) state.getOwnedRecord(userId, { type: "media", id });
}
