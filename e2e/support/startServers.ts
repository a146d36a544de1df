import { execFile } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { promisify } from "node:util";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import getPort from "get-port";
import { Hono } from "hono";

import { startGoServer } from "../../test/goServer";

const PREVIEW_DIRECTORY = path.join(__dirname, "../../dev/preview");

async function startPreview(): Promise<{ url: string; stop(): void }> {
  await promisify(execFile)("npx", ["expo", "export", "--platform", "web", "--no-minify"], { cwd: PREVIEW_DIRECTORY });
  const port = await getPort();
  const app = new Hono().use(serveStatic({ root: path.join(PREVIEW_DIRECTORY, "dist") }));
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port });
  await once(server, "listening");
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}

/** Starts the Go server and a fresh build of the preview. Set PREVIEW_URL to use a running preview instead. */
export default async function startServers(): Promise<() => Promise<void>> {
  const preview = process.env.PREVIEW_URL ? { url: process.env.PREVIEW_URL, stop() {} } : await startPreview();
  const api = await startGoServer({ allowedOrigins: [preview.url] });
  process.env.PREVIEW_URL = preview.url;
  process.env.API_URL = api.url;
  process.env.API_DATABASE_URL = api.databaseUrl;
  return async () => {
    preview.stop();
    await api.stop();
  };
}
