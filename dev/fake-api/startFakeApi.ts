import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as delay } from "node:timers/promises";

import { getRequestListener, type HttpBindings } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";

import { createAccountRoutes } from "./accountRoutes";
import { type Conditions, conditionsSchema, injectConditions } from "./conditions";
import { ApiError, createInvalidFieldError } from "./errors";
import { createEventRoutes } from "./eventRoutes";
import { createMediaRoutes } from "./mediaRoutes";
import { createFakeState } from "./state";
import { createSyncRoutes } from "./syncRoutes";
import { readJson } from "./validation";

type FakeApiOptions = { port?: number; host?: string; wait?(durationMs: number): Promise<void> };

export type FakeApi = {
  url: string;
  /** Replaces the injected faults. `PUT /_conditions` does the same from outside the process. */
  setConditions(conditions: Conditions): void;
  rotateSyncEpoch(): void;
  stop(): Promise<void>;
};

/** Starts an in-memory stand-in for the server, by default on a free loopback port. */
export async function startFakeApi({
  port = 0,
  host = "127.0.0.1",
  wait = delay,
}: FakeApiOptions = {}): Promise<FakeApi> {
  const state = createFakeState();
  let conditions: Conditions = {};

  const app = new Hono<{ Bindings: HttpBindings }>()
    .use(cors({ origin: "*", exposeHeaders: ["ETag"] }))
    .put("/_conditions", async (context) => {
      const { data, error } = conditionsSchema.safeParse(await readJson(context));
      if (error) throw createInvalidFieldError("conditions", error.message);
      conditions = data;
      return context.json(conditions);
    })
    .use(injectConditions(() => conditions, wait))
    .get("/healthz", (context) => context.json({ status: "ok" }))
    .route("/", createAccountRoutes(state))
    .route("/", createSyncRoutes(state))
    .route("/", createMediaRoutes(state))
    .route("/", createEventRoutes(state))
    .notFound((context) => context.json({ code: "not_found", message: "no route has this path" }, 404))
    .onError((error, context) => {
      if (error instanceof ApiError) return context.json(error.body, error.status);
      console.error(error);
      return context.json({ code: "internal", message: "internal server error" }, 500);
    });

  // By default the listener replaces the process's global Request and Response.
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false })).listen(port, host);
  await once(server, "listening");
  const address = server.address();

  return {
    url: `http://127.0.0.1:${typeof address === "object" ? address?.port : port}`,
    setConditions(nextConditions) {
      conditions = nextConditions;
    },
    rotateSyncEpoch() {
      state.epoch = randomUUID();
    },
    async stop() {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
}
