import { canJoinEvent } from "@gravelnote/domain/events";
import { type Context, Hono } from "hono";
import { etag } from "hono/etag";

import { authenticateRequest } from "./accountRoutes";
import { ApiError } from "./errors";
import { listEventLogs, listRiderLogs } from "./eventLogs";
import { type FakeEvent, findEntry, findEvent, listEvents } from "./eventModel";
import { findEventRoadbook, listEntrants, listUpdates, toEventDetail, toEventDownload } from "./eventResponses";
import { listPublishedResults, previewResults, publishResults } from "./eventResults";
import { CHECKPOINT_LOGS_ROUTE, JOIN_ROUTE } from "./eventRules";
import { pushRecords } from "./pushRecords";
import type { FakeState } from "./state";
import { readJson } from "./validation";

type Role = "visitor" | "entrant" | "organiser";

/** The fake answers every list in one page. */
function toPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

function throwNotFound(): never {
  throw new ApiError(404, { code: "not_found", message: "no such event or roadbook" });
}

export function createEventRoutes(state: FakeState): Hono {
  function createPushHandler(route: string) {
    return async (context: Context) =>
      context.json(
        pushRecords({ state, userId: authenticateRequest(state, context).user.id, route }, await readJson(context)),
      );
  }

  /** Answers with `getBody` if the caller has at least `minimumRole` in the event of the path. */
  function createHandler(minimumRole: Role, getBody: (event: FakeEvent, userId: string, context: Context) => object) {
    return (context: Context) => {
      const userId = authenticateRequest(state, context).user.id;
      const event = findEvent(state, context.req.param("id") ?? "") ?? throwNotFound();
      if (event.ownerId !== userId) {
        if (!event.isListed) throwNotFound();
        if (minimumRole === "organiser" || (minimumRole === "entrant" && !findEntry(event, userId))) {
          throw new ApiError(403, { code: "forbidden", message: `the caller is not an ${minimumRole} of the event` });
        }
      }
      return context.json(getBody(event, userId, context));
    };
  }

  function getResultPage(event: FakeEvent) {
    const publishedAt = state.resultsByEventId.get(event.id)?.publishedAt ?? null;
    return { publishedAt, ...toPage(listPublishedResults(state, event).map(({ result }) => result)) };
  }

  function getRiderResult(event: FakeEvent, userId: string) {
    return listPublishedResults(state, event).find(({ result }) => result.riderId === userId) ?? { checkpoints: [] };
  }

  function getRoadbook(event: FakeEvent, _userId: string, context: Context) {
    return findEventRoadbook(event, context.req.param("roadbookId") ?? "") ?? throwNotFound();
  }

  return new Hono()
    .on("GET", ["/events/*", "/updates"], etag())
    .get("/events", (context) => {
      const userId = authenticateRequest(state, context).user.id;
      const scope = context.req.query("scope");
      const events = listEvents(state)
        .filter(
          (event) =>
            (scope !== "upcoming" && findEntry(event, userId)) ||
            (scope !== "joined" && event.isListed && canJoinEvent(event, Date.now())),
        )
        .sort((first, second) => Number(first.startsAt) - Number(second.startsAt));
      return context.json(toPage(events.map((event) => toEventDetail(state, event, userId))));
    })
    .get("/updates", (context) => {
      const userId = authenticateRequest(state, context).user.id;
      const joinedEvents = listEvents(state).filter((event) => findEntry(event, userId));
      return context.json(toPage(listUpdates(state, joinedEvents)));
    })
    .post(JOIN_ROUTE, createPushHandler(JOIN_ROUTE))
    .post(CHECKPOINT_LOGS_ROUTE, createPushHandler(CHECKPOINT_LOGS_ROUTE))
    .get(
      "/events/:id",
      createHandler("visitor", (event, userId) => toEventDetail(state, event, userId)),
    )
    .get(
      "/events/:id/updates",
      createHandler("visitor", (event) => toPage(listUpdates(state, [event]))),
    )
    .get("/events/:id/results", createHandler("visitor", getResultPage))
    .get("/events/:id/download", createHandler("entrant", toEventDownload))
    .get("/events/:id/roadbooks/:roadbookId", createHandler("entrant", getRoadbook))
    .get(
      "/events/:id/my-logs",
      createHandler("entrant", (event, userId) => toPage(listRiderLogs(state, event, userId))),
    )
    .get("/events/:id/my-result", createHandler("entrant", getRiderResult))
    .get(
      "/events/:id/entrants",
      createHandler("organiser", (event) => toPage(listEntrants(state, event))),
    )
    .get(
      "/events/:id/logs",
      createHandler("organiser", (event) => toPage(listEventLogs(state, event))),
    )
    .get(
      "/events/:id/results/preview",
      createHandler("organiser", (event) => previewResults(state, event)),
    )
    .post(
      "/events/:id/results/publish",
      createHandler("organiser", (event) => publishResults(state, event)),
    );
}
